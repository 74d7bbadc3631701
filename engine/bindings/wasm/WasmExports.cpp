// The engine's WebAssembly interface. dev/engine/WasmEngine.ts is the other side.
#include <cstdlib>
#include <map>

#include "api/Engine.h"
#include "files/AtomicFile.h"
#include "jobs/JobRunner.h"

#define WASM_IMPORT(name) __attribute__((import_module("host"), import_name(#name)))
#define WASM_EXPORT(name) __attribute__((export_name(#name)))

using tactus::ErrorCode;

// Files are named by path on every call. Each returns an ErrorCode.
extern "C" {
WASM_IMPORT(openFile) int hostOpenFile(const char* path, double* byteCount);
WASM_IMPORT(createFile) int hostCreateFile(const char* path);
WASM_IMPORT(readBytes)
int hostReadBytes(const char* path, double offset, void* destination, size_t byteCount);
WASM_IMPORT(writeBytes)
int hostWriteBytes(const char* path, double offset, const void* source, size_t byteCount);
WASM_IMPORT(renameFile) int hostRenameFile(const char* sourcePath, const char* destinationPath);
WASM_IMPORT(removeFile) int hostRemoveFile(const char* path);
WASM_IMPORT(postNotification)
void hostPostNotification(const char* json, const float* values, size_t valueCount);
}

namespace {

class HostFile : public tactus::File {
 public:
  HostFile(std::string path, double byteCount)
      : path_(std::move(path)), byteCount_(static_cast<int64_t>(byteCount)) {}

  int64_t getByteCount() const override { return byteCount_; }
  ErrorCode readBytes(int64_t offset, void* destination, size_t byteCount) override {
    return ErrorCode{hostReadBytes(path_.c_str(), static_cast<double>(offset), destination, byteCount)};
  }
  ErrorCode writeBytes(int64_t offset, const void* source, size_t byteCount) override {
    return ErrorCode{hostWriteBytes(path_.c_str(), static_cast<double>(offset), source, byteCount)};
  }
  // The WebAssembly hosts write through at once.
  ErrorCode syncToDisk() override { return ErrorCode::none; }

 private:
  std::string path_;
  int64_t byteCount_;
};

class WasmHost : public tactus::FileSystem, public tactus::NotificationSink {
 public:
  ErrorCode openFile(const std::string& path, std::unique_ptr<tactus::File>& file) override {
    double byteCount = 0;
    TACTUS_RETURN_ON_ERROR(ErrorCode{hostOpenFile(path.c_str(), &byteCount)});
    file = std::make_unique<HostFile>(path, byteCount);
    return ErrorCode::none;
  }
  ErrorCode createFile(const std::string& path, std::unique_ptr<tactus::File>& file) override {
    TACTUS_RETURN_ON_ERROR(ErrorCode{hostCreateFile(path.c_str())});
    file = std::make_unique<HostFile>(path, 0);
    return ErrorCode::none;
  }
  ErrorCode renameFile(const std::string& sourcePath, const std::string& destinationPath) override {
    return ErrorCode{hostRenameFile(sourcePath.c_str(), destinationPath.c_str())};
  }
  void removeFile(const std::string& path) override { hostRemoveFile(path.c_str()); }
  void postNotification(const std::string& json, const std::vector<float>& values) override {
    hostPostNotification(json.c_str(), values.data(), values.size());
  }
};

WasmHost host;
std::unique_ptr<tactus::Engine> engine;
std::map<int, std::unique_ptr<tactus::JobRunner>> jobs;
std::string readText;
size_t statusLength = 0;

}  // namespace

extern "C" {

WASM_EXPORT(allocateBytes) void* allocateBytes(size_t byteCount) { return std::malloc(byteCount); }
WASM_EXPORT(freeBytes) void freeBytes(void* bytes) { std::free(bytes); }

WASM_EXPORT(createEngine) void createEngine(float sampleRate) {
  engine = std::make_unique<tactus::Engine>(sampleRate, host, host);
}
WASM_EXPORT(sendCommand) void sendCommand(const char* json) { engine->sendCommand(json); }
WASM_EXPORT(sendEvent) void sendEvent(int type, int handle, double first, double second) {
  engine->sendEvent(type, handle, first, second);
}
WASM_EXPORT(setOutputLatency) void setOutputLatency(double seconds) { engine->setOutputLatency(seconds); }
WASM_EXPORT(serviceStreams) void serviceStreams() { engine->serviceStreams(); }
WASM_EXPORT(renderAudio) void renderAudio(float* left, float* right, int frameCount) {
  engine->renderAudio({left, right, 1}, frameCount);
}

WASM_EXPORT(pushInput)
void pushInput(const float* left, const float* right, int frameCount, float sampleRate) {
  engine->pushInput({left, right, 1, frameCount, sampleRate});
}

WASM_EXPORT(readStatus) const double* readStatus() {
  const std::vector<double>& values = engine->readStatus();
  statusLength = values.size();
  return values.data();
}
WASM_EXPORT(getStatusLength) size_t getStatusLength() { return statusLength; }

WASM_EXPORT(startJob) void startJob(int jobId, const char* json) {
  jobs[jobId] = std::make_unique<tactus::JobRunner>(jobId, json, host, host);
}

// Returns true while the job has more steps.
WASM_EXPORT(runJobStep) bool runJobStep(int jobId) {
  if (jobs.contains(jobId) && jobs[jobId]->runJobStep()) return true;
  jobs.erase(jobId);
  return false;
}

WASM_EXPORT(cancelJob) void cancelJob(int jobId) {
  if (auto job = jobs.extract(jobId)) job.mapped()->cancelJob();
}

WASM_EXPORT(readTextFile) int readTextFile(const char* path) {
  return static_cast<int>(tactus::readTextFile(host, path, readText));
}
WASM_EXPORT(getReadText) const char* getReadText() { return readText.data(); }
WASM_EXPORT(getReadTextLength) size_t getReadTextLength() { return readText.size(); }
WASM_EXPORT(writeTextFileAtomically) int writeTextFileAtomically(const char* path, const char* text) {
  return static_cast<int>(tactus::writeTextFileAtomically(host, path, text));
}
}
