// Why a file call or a job failed. The names match EngineErrorCode in TypeScript.
#pragma once

namespace tactus {

enum class ErrorCode {
  none,
  // The host does not have the bytes yet and the call may be repeated. Only the preview's audio worklet says
  // this.
  pending,
  cancelled,
  fileNotFound,
  readFailed,
  writeFailed,
  storageFull,
  emptyFile,
  truncatedFile,
  corruptFile,
  unsupportedFormat,
  tooLong,
  invalidRequest,
};

inline const char* getErrorName(ErrorCode code) {
  constexpr const char* kNames[] = {"none",          "pending",     "cancelled",         "fileNotFound",
                                    "readFailed",    "writeFailed", "storageFull",       "emptyFile",
                                    "truncatedFile", "corruptFile", "unsupportedFormat", "tooLong",
                                    "invalidRequest"};
  return kNames[static_cast<int>(code)];
}

}  // namespace tactus

// Returns from the calling function when `expression` gives an error.
#define TACTUS_RETURN_ON_ERROR(expression)                              \
  do {                                                                  \
    const tactus::ErrorCode returnedError = (expression);               \
    if (returnedError != tactus::ErrorCode::none) return returnedError; \
  } while (false)
