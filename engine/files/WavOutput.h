// A WAV file that appears under its name only once it is complete.
#pragma once

#include "files/AtomicFile.h"
#include "files/WavWriter.h"

namespace tactus {

class WavOutput {
 public:
  ErrorCode createFile(FileSystem& files, const std::string& path, const WavSettings& settings) {
    TACTUS_RETURN_ON_ERROR(file_.createFile(files, path));
    writer_ = std::make_unique<WavWriter>(file_.getFile(), settings);
    return ErrorCode::none;
  }

  WavWriter& getWriter() { return *writer_; }

  ErrorCode commitFile() {
    TACTUS_RETURN_ON_ERROR(writer_->flushFile());
    return file_.commitFile();
  }

 private:
  AtomicFile file_;
  std::unique_ptr<WavWriter> writer_;
};

}  // namespace tactus
