// The files that a host gives the engine. Paths are relative to the storage root. Never used on the audio
// thread.
#pragma once

#include <cstddef>
#include <cstdint>
#include <memory>
#include <string>

#include "files/ErrorCode.h"

namespace tactus {

class File {
 public:
  virtual ~File() = default;
  // As of opening.
  virtual int64_t getByteCount() const = 0;
  // Reads all `byteCount` bytes, or returns truncatedFile.
  virtual ErrorCode readBytes(int64_t offset, void* destination, size_t byteCount) = 0;
  virtual ErrorCode writeBytes(int64_t offset, const void* source, size_t byteCount) = 0;
  virtual ErrorCode syncToDisk() = 0;
};

// Several threads may call one FileSystem; a File belongs to one thread at a time.
class FileSystem {
 public:
  virtual ~FileSystem() = default;
  virtual ErrorCode openFile(const std::string& path, std::unique_ptr<File>& file) = 0;
  // Creates or empties the file, and creates its missing parent directories.
  virtual ErrorCode createFile(const std::string& path, std::unique_ptr<File>& file) = 0;
  // Replaces an existing destination.
  virtual ErrorCode renameFile(const std::string& sourcePath, const std::string& destinationPath) = 0;
  virtual void removeFile(const std::string& path) = 0;
};

}  // namespace tactus
