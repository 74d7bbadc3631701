// An audio file of any length, of which only the pages that the audio thread asks for are in memory.
#pragma once

#include "api/SpscQueue.h"
#include "files/AudioFileReader.h"
#include "files/StreamTask.h"

namespace tactus {

class StreamedFile : public StreamTask {
 public:
  static constexpr int64_t kPageFrames = 16384;

  explicit StreamedFile(std::string path) : StreamTask(std::move(path)) {}

  // Any thread. The calls below are valid only once this is true.
  bool isOpen() const { return isOpen_.load(std::memory_order_acquire); }
  const AudioFileInfo& getInfo() const { return info_; }

  // Audio thread. Asks for the frames and keeps them loaded for a while. Returns true when all are loaded.
  bool requestFrames(int64_t startFrame, int64_t endFrame, uint32_t blockIndex);
  // Audio thread. Frames outside the file, or not loaded, read as silence.
  void copyFrames(int channel, int64_t startFrame, int frameCount, float* destination) const;

 protected:
  ErrorCode serviceFile(FileSystem& files, uint32_t blockIndex) override;

 private:
  struct PageSlot {
    std::atomic<const float*> samples{nullptr};
    std::atomic<uint32_t> requestBlockIndex{0};
    std::atomic<bool> isRequested{false};
  };

  struct Page {
    int index = 0;
    std::vector<float> samples;
    bool isEvicted = false;
    uint32_t evictionBlockIndex = 0;
  };

  ErrorCode loadPage(FileSystem& files, int pageIndex);
  void evictUnusedPages(uint32_t blockIndex);

  AudioFileInfo info_;
  std::unique_ptr<PageSlot[]> slots_;
  std::atomic<bool> isOpen_{false};
  SpscQueue<int, 64> requests_;

  // Stream thread only.
  AudioFileReader reader_;
  std::vector<int> missingPages_;
  std::vector<Page> pages_;
};

}  // namespace tactus
