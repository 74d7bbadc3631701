// A file that appears under its name only once it is complete.
#pragma once

#include <string_view>

#include "files/FileSystem.h"

namespace tactus {

// Writes to a temporary name. Destroying it before commitFile removes what was written.
class AtomicFile {
 public:
  AtomicFile() = default;
  AtomicFile(const AtomicFile&) = delete;
  AtomicFile& operator=(const AtomicFile&) = delete;
  ~AtomicFile();

  ErrorCode createFile(FileSystem& files, const std::string& path, const char* temporarySuffix = ".partial");
  File& getFile() { return *file_; }
  // Syncs, closes and renames.
  ErrorCode commitFile();

 private:
  FileSystem* files_ = nullptr;
  std::unique_ptr<File> file_;
  std::string path_;
  std::string temporaryPath_;
};

ErrorCode readTextFile(FileSystem& files, const std::string& path, std::string& text);
ErrorCode writeTextFileAtomically(FileSystem& files, const std::string& path, std::string_view text);

}  // namespace tactus
