#include "files/AtomicFile.h"

namespace tactus {

AtomicFile::~AtomicFile() {
  file_.reset();
  if (!temporaryPath_.empty()) files_->removeFile(temporaryPath_);
}

ErrorCode AtomicFile::createFile(FileSystem& files, const std::string& path, const char* temporarySuffix) {
  files_ = &files;
  path_ = path;
  temporaryPath_ = path + temporarySuffix;
  return files.createFile(temporaryPath_, file_);
}

ErrorCode AtomicFile::commitFile() {
  TACTUS_RETURN_ON_ERROR(file_->syncToDisk());
  file_.reset();
  TACTUS_RETURN_ON_ERROR(files_->renameFile(temporaryPath_, path_));
  temporaryPath_.clear();
  return ErrorCode::none;
}

ErrorCode readTextFile(FileSystem& files, const std::string& path, std::string& text) {
  // Far above any document; it keeps a stray huge file from exhausting memory.
  constexpr int64_t kMaximumTextBytes = int64_t{256} << 20;
  std::unique_ptr<File> file;
  TACTUS_RETURN_ON_ERROR(files.openFile(path, file));
  if (file->getByteCount() > kMaximumTextBytes) return ErrorCode::tooLong;
  text.resize(static_cast<size_t>(file->getByteCount()));
  return file->readBytes(0, text.data(), text.size());
}

ErrorCode writeTextFileAtomically(FileSystem& files, const std::string& path, std::string_view text) {
  AtomicFile file;
  TACTUS_RETURN_ON_ERROR(file.createFile(files, path, ".tmp"));
  TACTUS_RETURN_ON_ERROR(file.getFile().writeBytes(0, text.data(), text.size()));
  return file.commitFile();
}

}  // namespace tactus
