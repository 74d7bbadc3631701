#include "files/SampleBuffer.h"

#include <algorithm>
#include <cmath>

#include "dsp/LoopSeam.h"

namespace tactus {
namespace {

// Loading a long sample in parts lets clips keep streaming meanwhile.
constexpr int64_t kFramesPerLoad = 16384;
constexpr int kLoadsPerService = 32;
// 256 MB of floats, the pad audio limit of a whole project.
constexpr int64_t kMaximumSampleCount = int64_t{64} << 20;

}  // namespace

ErrorCode SampleBuffer::openRange(FileSystem& files) {
  AudioFileReader reader;
  TACTUS_RETURN_ON_ERROR(reader.openFile(files, getPath()));
  info_ = reader.getInfo();
  const auto convertToFrame = [this](double fraction) {
    return std::llround(std::clamp(fraction, 0.0, 1.0) * static_cast<double>(info_.frameCount));
  };
  startFrame_ = convertToFrame(range_.start);
  info_.frameCount = std::max<int64_t>(0, convertToFrame(range_.end) - startFrame_);
  if (info_.frameCount * info_.channelCount > kMaximumSampleCount) return ErrorCode::tooLong;
  for (int channel = 0; channel < info_.channelCount; ++channel) {
    channels_[channel].resize(static_cast<size_t>(info_.frameCount) + size_t{2} * kMarginFrames);
  }
  reader_ = std::move(reader);
  return ErrorCode::none;
}

ErrorCode SampleBuffer::serviceFile(FileSystem& files, uint32_t /*blockIndex*/) {
  if (isLoaded()) return ErrorCode::none;
  if (!reader_.isOpen()) TACTUS_RETURN_ON_ERROR(openRange(files));
  float* left = channels_[0].data() + kMarginFrames;
  float* right = channels_[info_.channelCount - 1].data() + kMarginFrames;
  for (int load = 0; loadedFrameCount_ < info_.frameCount; ++load) {
    if (load == kLoadsPerService) return ErrorCode::pending;
    const int64_t count = std::min(kFramesPerLoad, info_.frameCount - loadedFrameCount_);
    TACTUS_RETURN_ON_ERROR(reader_.readFrames(startFrame_ + loadedFrameCount_, count,
                                              left + loadedFrameCount_, right + loadedFrameCount_));
    loadedFrameCount_ += count;
  }
  finishChannel(left);
  if (info_.channelCount == 2) finishChannel(right);
  reader_ = {};
  isLoaded_.store(true, std::memory_order_release);
  return ErrorCode::none;
}

void SampleBuffer::finishChannel(float* samples) const {
  const int64_t frameCount = info_.frameCount;
  if (range_.isReversed) std::reverse(samples, samples + frameCount);
  if (!range_.isLooped || frameCount < 2) return;
  const float jump = measureLoopJump(samples[0], samples[frameCount - 1], samples[frameCount - 2]);
  for (int64_t frame = std::max<int64_t>(0, frameCount - kLoopSeamFrames); frame < frameCount; ++frame) {
    samples[frame] += jump * getLoopSeamWeight(frameCount - frame, frameCount);
  }
  for (int frame = 0; frame < kMarginFrames; ++frame) {
    samples[frameCount + frame] = samples[frame % frameCount];
    samples[-1 - frame] = samples[frameCount - 1 - frame % frameCount];
  }
}

}  // namespace tactus
