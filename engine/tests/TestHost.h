// Files in memory, collected notifications, and the graph that dev/native/writeTestGraph.ts writes.
#pragma once

#include <algorithm>
#include <cmath>
#include <cstdlib>
#include <cstring>
#include <fstream>
#include <map>
#include <mutex>
#include <sstream>

#include "api/NotificationSink.h"
#include "files/WavOutput.h"

namespace tactus {

using Bytes = std::vector<uint8_t>;

class MemoryFile : public File {
 public:
  explicit MemoryFile(std::shared_ptr<Bytes> bytes) : bytes_(std::move(bytes)) {}

  int64_t getByteCount() const override { return static_cast<int64_t>(bytes_->size()); }

  ErrorCode readBytes(int64_t offset, void* destination, size_t byteCount) override {
    if (offset < 0 || offset + static_cast<int64_t>(byteCount) > getByteCount())
      return ErrorCode::truncatedFile;
    std::copy_n(bytes_->begin() + offset, byteCount, static_cast<uint8_t*>(destination));
    return ErrorCode::none;
  }

  ErrorCode writeBytes(int64_t offset, const void* source, size_t byteCount) override {
    bytes_->resize(std::max(bytes_->size(), static_cast<size_t>(offset) + byteCount));
    std::copy_n(static_cast<const uint8_t*>(source), byteCount, bytes_->begin() + offset);
    return ErrorCode::none;
  }

  ErrorCode syncToDisk() override { return ErrorCode::none; }

 private:
  std::shared_ptr<Bytes> bytes_;
};

class TestHost : public FileSystem, public NotificationSink {
 public:
  ErrorCode openFile(const std::string& path, std::unique_ptr<File>& file) override {
    const std::lock_guard lock(mutex_);
    if (!files_.contains(path)) return ErrorCode::fileNotFound;
    file = std::make_unique<MemoryFile>(files_[path]);
    return ErrorCode::none;
  }

  ErrorCode createFile(const std::string& path, std::unique_ptr<File>& file) override {
    setBytes(path, {});
    return openFile(path, file);
  }

  ErrorCode renameFile(const std::string& sourcePath, const std::string& destinationPath) override {
    setBytes(destinationPath, getBytes(sourcePath));
    removeFile(sourcePath);
    return ErrorCode::none;
  }

  void removeFile(const std::string& path) override {
    const std::lock_guard lock(mutex_);
    files_.erase(path);
  }

  void postNotification(const std::string& json, const std::vector<float>& /*values*/) override {
    const std::lock_guard lock(mutex_);
    ++notificationCounts_[Json::parse(json)["type"].getString()];
  }

  void setBytes(const std::string& path, Bytes bytes) {
    const std::lock_guard lock(mutex_);
    files_[path] = std::make_shared<Bytes>(std::move(bytes));
  }

  Bytes getBytes(const std::string& path) {
    const std::lock_guard lock(mutex_);
    return *files_.at(path);
  }

  int countNotifications(const std::string& type) {
    const std::lock_guard lock(mutex_);
    return notificationCounts_[type];
  }

  // Writes the audio that the test graph plays, and returns {commands, renderRequest, sourceHandles}.
  Json loadTestGraph() {
    std::vector<float> tone(44100 * 4);
    for (size_t frame = 0; frame < tone.size(); ++frame)
      tone[frame] = 0.2f * std::sin(0.031f * static_cast<float>(frame));
    WavOutput output;
    output.createFile(*this, "audio/tone.wav", {2, 44100, 24});
    output.getWriter().writeFrames(tone.data(), tone.data(), static_cast<int>(tone.size()));
    output.commitFile();
    std::stringstream text;
    text << std::ifstream(std::getenv("TACTUS_TEST_GRAPH")).rdbuf();
    return Json::parse(text.str());
  }

 private:
  std::mutex mutex_;
  std::map<std::string, std::shared_ptr<Bytes>> files_;
  std::map<std::string, int> notificationCounts_;
};

}  // namespace tactus
