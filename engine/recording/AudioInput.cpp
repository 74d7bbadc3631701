#include "recording/AudioInput.h"

#include <cmath>

namespace tactus {
namespace {

// A backlog past this is stale: the output stalled, or the input's clock runs fast.
constexpr int kLargestInputBacklogFrames = 4096;
constexpr int kRecentPeakBlocks = 16;

}  // namespace

AudioInput::AudioInput(float sampleRate) : sampleRate_(sampleRate), meter_(sampleRate) {
  prepareInterpolator();
}

void AudioInput::pushFrames(const InputFrames& frames) {
  if (!(frames.sampleRate >= 1000)) return;
  const float* const sources[2] = {frames.left, frames.right};
  for (int start = 0; start < frames.frameCount; start += kChunkFrames) {
    const int frameCount = std::min(kChunkFrames, frames.frameCount - start);
    for (int channel = 0; channel < 2; ++channel) {
      for (ptrdiff_t frame = 0; frame < frameCount; ++frame) {
        const float sample = sources[channel][(start + frame) * frames.stride];
        chunk_[channel][kHistoryFrames + frame] = std::isfinite(sample) ? sample : 0;
      }
    }
    pushChunk(frameCount, static_cast<double>(frames.sampleRate) / sampleRate_);
  }
}

void AudioInput::pushChunk(int frameCount, double rate) {
  if (rate == 1) {
    ring_.writeFrames(chunk_[0] + kHistoryFrames, chunk_[1] + kHistoryFrames, frameCount);
    return;
  }
  const int endPosition = kHistoryFrames + frameCount - kInterpolatorMarginFrames;
  while (chunkPosition_ < endPosition) {
    const int count =
        std::min(kChunkFrames, static_cast<int>(std::ceil((endPosition - chunkPosition_) / rate)));
    float resampled[2][kChunkFrames];
    for (int channel = 0; channel < 2; ++channel) {
      interpolateFrames(InterpolationQuality::clip, chunk_[channel],
                        static_cast<FixedFrames>(chunkPosition_ * kFixedFrameScale),
                        static_cast<FixedFrames>(rate * kFixedFrameScale), count, resampled[channel]);
    }
    ring_.writeFrames(resampled[0], resampled[1], count);
    chunkPosition_ += count * rate;
  }
  chunkPosition_ -= frameCount;
  for (float* samples : chunk_)
    std::copy(samples + frameCount, samples + frameCount + kHistoryFrames, samples);
}

// A buffer that the input cannot fill is silent. The input then resumes from its newest frames with the same
// jitter buffer as before, so whatever follows a dropout is still in time.
void AudioInput::startBuffer(int frameCount) {
  const int availableFrames = ring_.getFrameCount();
  const int nominalFrames = frameCount + jitterBufferFrames_.load();
  if (availableFrames < frameCount || availableFrames > nominalFrames + kLargestInputBacklogFrames)
    isFlowing_ = false;
  if (isFlowing_ || availableFrames < nominalFrames) return;
  ring_.skipFrames(availableFrames - nominalFrames);
  isFlowing_ = true;
}

void AudioInput::takeFrames(int blockOffset, int frameCount) {
  if (!isFlowing_) return;
  ring_.readFrames(gathered_.channels[0] + blockOffset, gathered_.channels[1] + blockOffset, frameCount);
  blockHasInput_ = true;
}

const AudioBlock* AudioInput::finishBlock() {
  if (++peakBlockCount_ == kRecentPeakBlocks) {
    recentPeak_.store(runningPeak_, std::memory_order_relaxed);
    runningPeak_ = 0;
    peakBlockCount_ = 0;
  }
  if (!blockHasInput_) {
    meter_.addSilence();
    return nullptr;
  }
  const InputChannels channels = channels_.load();
  block_ = gathered_;
  if (channels == InputChannels::second) std::copy_n(gathered_.channels[1], kBlockFrames, block_.channels[0]);
  // Metered as stereo, so that a mono input at full scale reads 0 dB.
  if (channels != InputChannels::stereo) std::copy_n(block_.channels[0], kBlockFrames, block_.channels[1]);
  block_.channelCount = 2;
  meter_.addBlock(block_);
  block_.channelCount = channels == InputChannels::stereo ? 2 : 1;
  for (const float* samples : block_.channels) {
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
      runningPeak_ = std::max(runningPeak_, getMaximumLane(abs4(load4(samples + frame))));
  }
  gathered_.clearSamples();
  blockHasInput_ = false;
  return &block_;
}

}  // namespace tactus
