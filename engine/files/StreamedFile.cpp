#include "files/StreamedFile.h"

#include <algorithm>

namespace tactus {
namespace {

// About a third of a second after its last request, a page is dropped.
constexpr int32_t kPageRetentionBlocks = 256;

// Correct across the wrap of the counter, and negative when `earlier` is in fact newer.
int32_t countBlocksSince(uint32_t earlier, uint32_t blockIndex) {
  return static_cast<int32_t>(blockIndex - earlier);
}

}  // namespace

bool StreamedFile::requestFrames(int64_t startFrame, int64_t endFrame, uint32_t blockIndex) {
  startFrame = std::max<int64_t>(startFrame, 0);
  endFrame = std::min(endFrame, info_.frameCount);
  if (startFrame >= endFrame) return true;
  bool isLoaded = true;
  for (int64_t page = startFrame / kPageFrames; page * kPageFrames < endFrame; ++page) {
    PageSlot& slot = slots_[page];
    slot.requestBlockIndex.store(blockIndex);
    if (slot.samples.load() != nullptr) continue;
    isLoaded = false;
    if (!requests_.isFull() && !slot.isRequested.exchange(true)) requests_.pushItem(static_cast<int>(page));
  }
  return isLoaded;
}

void StreamedFile::copyFrames(int channel, int64_t startFrame, int frameCount, float* destination) const {
  std::fill_n(destination, frameCount, 0.0f);
  const int64_t endFrame = std::min(startFrame + frameCount, info_.frameCount);
  for (int64_t frame = std::max<int64_t>(startFrame, 0); frame < endFrame;) {
    const int64_t pageOffset = frame % kPageFrames;
    const int64_t count = std::min(kPageFrames - pageOffset, endFrame - frame);
    if (const float* samples = slots_[frame / kPageFrames].samples.load()) {
      std::copy_n(samples + channel * kPageFrames + pageOffset, count, destination + (frame - startFrame));
    }
    frame += count;
  }
}

ErrorCode StreamedFile::serviceFile(FileSystem& files, uint32_t blockIndex) {
  if (!isOpen()) {
    TACTUS_RETURN_ON_ERROR(reader_.openFile(files, getPath()));
    info_ = reader_.getInfo();
    slots_ = std::make_unique<PageSlot[]>(static_cast<size_t>(info_.frameCount / kPageFrames + 1));
    isOpen_.store(true, std::memory_order_release);
  }
  for (int pageIndex = 0; requests_.popItem(pageIndex);) missingPages_.push_back(pageIndex);
  while (!missingPages_.empty()) {
    TACTUS_RETURN_ON_ERROR(loadPage(files, missingPages_.front()));
    missingPages_.erase(missingPages_.begin());
  }
  evictUnusedPages(blockIndex);
  // A song may use more files than a process may keep open.
  if (pages_.empty() && reader_.isOpen()) reader_ = {};
  return ErrorCode::none;
}

ErrorCode StreamedFile::loadPage(FileSystem& files, int pageIndex) {
  if (!reader_.isOpen()) TACTUS_RETURN_ON_ERROR(reader_.openFile(files, getPath()));
  if (reader_.getInfo().channelCount != info_.channelCount) return ErrorCode::corruptFile;
  Page page{pageIndex, std::vector<float>(kPageFrames * info_.channelCount)};
  float* left = page.samples.data();
  TACTUS_RETURN_ON_ERROR(reader_.readFrames(pageIndex * kPageFrames, kPageFrames, left, left + kPageFrames));
  pages_.push_back(std::move(page));
  slots_[pageIndex].samples.store(left);
  return ErrorCode::none;
}

// A page is unpublished first, and freed only once the audio thread has left every block that could have seen
// it. `blockIndex` was read before this call, so the count starts on the next call.
void StreamedFile::evictUnusedPages(uint32_t blockIndex) {
  for (Page& page : pages_) {
    PageSlot& slot = slots_[page.index];
    if (page.isEvicted) {
      if (page.evictionBlockIndex == 0) page.evictionBlockIndex = blockIndex;
    } else if (countBlocksSince(slot.requestBlockIndex.load(), blockIndex) > kPageRetentionBlocks) {
      slot.samples.store(nullptr);
      slot.isRequested.store(false);
      page.isEvicted = true;
    }
  }
  std::erase_if(pages_, [blockIndex](const Page& page) {
    return page.evictionBlockIndex != 0 && countBlocksSince(page.evictionBlockIndex, blockIndex) > 0;
  });
}

}  // namespace tactus
