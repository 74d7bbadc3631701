// A queue of stereo frames from one thread to one other thread, without locks or allocation.
#pragma once

#include <algorithm>
#include <atomic>
#include <cstdint>
#include <vector>

namespace tactus {

class SampleRing {
 public:
  // `capacityFrames` is a power of two.
  explicit SampleRing(uint32_t capacityFrames) : capacity_(capacityFrames) {
    channels_[0] = channels_[1] = std::vector<float>(capacityFrames);
  }

  int getFrameCount() const {
    return static_cast<int>(writeIndex_.load(std::memory_order_acquire) -
                            readIndex_.load(std::memory_order_acquire));
  }

  // Producer. Writes all of the frames, or none when they do not fit.
  bool writeFrames(const float* left, const float* right, int frameCount) {
    if (static_cast<uint32_t>(getFrameCount() + frameCount) > capacity_) return false;
    const uint32_t start = writeIndex_.load(std::memory_order_relaxed);
    for (int frame = 0; frame < frameCount; ++frame) {
      channels_[0][(start + frame) & (capacity_ - 1)] = left[frame];
      channels_[1][(start + frame) & (capacity_ - 1)] = right[frame];
    }
    writeIndex_.store(start + frameCount, std::memory_order_release);
    return true;
  }

  // Consumer. `frameCount` is at most getFrameCount().
  void readFrames(float* left, float* right, int frameCount) {
    const uint32_t start = readIndex_.load(std::memory_order_relaxed);
    for (int frame = 0; frame < frameCount; ++frame) {
      left[frame] = channels_[0][(start + frame) & (capacity_ - 1)];
      right[frame] = channels_[1][(start + frame) & (capacity_ - 1)];
    }
    skipFrames(frameCount);
  }

  void skipFrames(int frameCount) { readIndex_.fetch_add(frameCount, std::memory_order_release); }

 private:
  uint32_t capacity_;
  std::vector<float> channels_[2];
  std::atomic<uint32_t> writeIndex_{0};
  std::atomic<uint32_t> readIndex_{0};
};

}  // namespace tactus
