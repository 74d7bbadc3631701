#include "bindings/posix/PosixFileSystem.h"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

#include <cerrno>
#include <cstdio>

namespace tactus {
namespace {

ErrorCode getWriteError() {
  return errno == ENOSPC || errno == EDQUOT ? ErrorCode::storageFull : ErrorCode::writeFailed;
}

class PosixFile : public File {
 public:
  PosixFile(int descriptor, int64_t byteCount) : descriptor_(descriptor), byteCount_(byteCount) {}
  PosixFile(const PosixFile&) = delete;
  PosixFile& operator=(const PosixFile&) = delete;
  ~PosixFile() override { close(descriptor_); }

  int64_t getByteCount() const override { return byteCount_; }

  ErrorCode readBytes(int64_t offset, void* destination, size_t byteCount) override {
    for (size_t readCount = 0; readCount < byteCount;) {
      const ssize_t count = pread(descriptor_, static_cast<char*>(destination) + readCount,
                                  byteCount - readCount, static_cast<off_t>(offset + readCount));
      if (count == 0) return ErrorCode::truncatedFile;
      if (count < 0 && errno != EINTR) return ErrorCode::readFailed;
      if (count > 0) readCount += count;
    }
    return ErrorCode::none;
  }

  ErrorCode writeBytes(int64_t offset, const void* source, size_t byteCount) override {
    for (size_t writtenCount = 0; writtenCount < byteCount;) {
      const ssize_t count = pwrite(descriptor_, static_cast<const char*>(source) + writtenCount,
                                   byteCount - writtenCount, static_cast<off_t>(offset + writtenCount));
      if (count < 0 && errno != EINTR) return getWriteError();
      if (count > 0) writtenCount += count;
    }
    return ErrorCode::none;
  }

  ErrorCode syncToDisk() override {
#ifdef F_BARRIERFSYNC
    // On Apple systems, only this keeps the data ahead of a later rename on the storage itself.
    if (fcntl(descriptor_, F_BARRIERFSYNC) == 0) return ErrorCode::none;
#endif
    return fsync(descriptor_) == 0 ? ErrorCode::none : getWriteError();
  }

 private:
  int descriptor_;
  int64_t byteCount_;
};

}  // namespace

std::string PosixFileSystem::resolvePath(const std::string& path) const {
  const std::string relativePath = "/" + path + "/";
  return relativePath.find("/../") == std::string::npos ? rootDirectory_ + "/" + path : "";
}

ErrorCode PosixFileSystem::openFile(const std::string& path, std::unique_ptr<File>& file) {
  const int descriptor = open(resolvePath(path).c_str(), O_RDONLY | O_CLOEXEC);
  if (descriptor < 0) return errno == ENOENT ? ErrorCode::fileNotFound : ErrorCode::readFailed;
  struct stat status = {};
  const bool isRegularFile = fstat(descriptor, &status) == 0 && S_ISREG(status.st_mode);
  file = std::make_unique<PosixFile>(descriptor, status.st_size);
  return isRegularFile ? ErrorCode::none : ErrorCode::readFailed;
}

ErrorCode PosixFileSystem::createFile(const std::string& path, std::unique_ptr<File>& file) {
  const std::string fullPath = resolvePath(path);
  for (size_t end = fullPath.find('/', rootDirectory_.size()); end != std::string::npos;
       end = fullPath.find('/', end + 1)) {
    if (mkdir(fullPath.substr(0, end).c_str(), 0700) != 0 && errno != EEXIST) return getWriteError();
  }
  const int descriptor = open(fullPath.c_str(), O_WRONLY | O_CREAT | O_TRUNC | O_CLOEXEC, 0600);
  if (descriptor < 0) return getWriteError();
  file = std::make_unique<PosixFile>(descriptor, 0);
  return ErrorCode::none;
}

ErrorCode PosixFileSystem::renameFile(const std::string& sourcePath, const std::string& destinationPath) {
  return std::rename(resolvePath(sourcePath).c_str(), resolvePath(destinationPath).c_str()) == 0
             ? ErrorCode::none
             : getWriteError();
}

void PosixFileSystem::removeFile(const std::string& path) { unlink(resolvePath(path).c_str()); }

}  // namespace tactus
