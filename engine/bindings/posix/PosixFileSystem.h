// The engine's files on Android, iOS and Linux.
#pragma once

#include "files/FileSystem.h"

namespace tactus {

class PosixFileSystem : public FileSystem {
 public:
  // `rootDirectory` is absolute. A path that would leave it is refused.
  explicit PosixFileSystem(std::string rootDirectory) : rootDirectory_(std::move(rootDirectory)) {}

  ErrorCode openFile(const std::string& path, std::unique_ptr<File>& file) override;
  ErrorCode createFile(const std::string& path, std::unique_ptr<File>& file) override;
  ErrorCode renameFile(const std::string& sourcePath, const std::string& destinationPath) override;
  void removeFile(const std::string& path) override;

 private:
  // Empty, which every system call refuses, for a path outside the root.
  std::string resolvePath(const std::string& path) const;

  std::string rootDirectory_;
};

}  // namespace tactus
