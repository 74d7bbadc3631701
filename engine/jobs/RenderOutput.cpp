#include "jobs/RenderOutput.h"

#include <algorithm>
#include <cmath>

namespace tactus {
namespace {

constexpr float kAudibleTailLevel = 1e-4f;

// The wrapped tail is added after the master's limiter, so the sum can pass full scale.
float getGainToFullScale(const std::vector<float> (&channels)[2]) {
  constexpr float kLoopCeiling = 0.999f;
  float peak = kLoopCeiling;
  for (const std::vector<float>& channel : channels) {
    for (const float sample : channel) peak = std::max(peak, std::abs(sample));
  }
  return kLoopCeiling / peak;
}

}  // namespace

ErrorCode RenderOutput::createFile(FileSystem& files, const std::string& path, const WavSettings& settings,
                                   int latencyFrames, int64_t wrapFrames) {
  latencyFramesLeft_ = latencyFrames;
  wrapFrames_ = wrapFrames;
  isMono_ = settings.channelCount == 1;
  for (std::vector<float>& channel : loop_) channel.resize(static_cast<size_t>(wrapFrames));
  return output_.createFile(files, path, settings);
}

void RenderOutput::addBlock(const AudioBlock* block) {
  AudioBlock stereo = block != nullptr ? *block : AudioBlock();
  if (isMono_) std::copy_n(stereo.channels[0], kBlockFrames, stereo.channels[1]);
  if (!isMono_) stereo.convertToStereo();
  const int skippedFrames = std::min(latencyFramesLeft_, kBlockFrames);
  latencyFramesLeft_ -= skippedFrames;
  Float4 peaks = {};
  for (int channel = 0; channel < 2; ++channel) {
    const float* samples = stereo.channels[channel];
    pending_[channel].insert(pending_[channel].end(), samples + skippedFrames, samples + kBlockFrames);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
      peaks = max4(peaks, abs4(load4(samples + frame)));
  }
  if (getMaximumLane(peaks) > kAudibleTailLevel) audibleEndFrame_ = getAddedFrameCount();
}

ErrorCode RenderOutput::writeFramesUpTo(int64_t endFrame) {
  const int64_t frameCount = std::min(endFrame, getAddedFrameCount()) - firstPendingFrame_;
  if (frameCount <= 0) return ErrorCode::none;
  if (wrapFrames_ == 0)
    TACTUS_RETURN_ON_ERROR(output_.getWriter().writeFrames(pending_[0].data(), pending_[1].data(),
                                                           static_cast<int>(frameCount)));
  for (int channel = 0; channel < 2; ++channel) {
    for (int64_t frame = 0; frame < frameCount && wrapFrames_ > 0; ++frame)
      loop_[channel][(firstPendingFrame_ + frame) % wrapFrames_] += pending_[channel][frame];
    pending_[channel].erase(pending_[channel].begin(),
                            pending_[channel].begin() + static_cast<ptrdiff_t>(frameCount));
  }
  firstPendingFrame_ += frameCount;
  return ErrorCode::none;
}

ErrorCode RenderOutput::finishFile(int64_t endFrame, int64_t fadeFrames, std::optional<float>& loopGain) {
  for (std::vector<float>& channel : pending_) {
    for (int64_t frame = std::max(endFrame - fadeFrames, firstPendingFrame_); frame < endFrame; ++frame) {
      channel[frame - firstPendingFrame_] *=
          static_cast<float>(endFrame - 1 - frame) / static_cast<float>(fadeFrames);
    }
  }
  TACTUS_RETURN_ON_ERROR(writeFramesUpTo(endFrame));
  if (!loopGain) loopGain = getGainToFullScale(loop_);
  for (std::vector<float>& channel : loop_) {
    for (float& sample : channel) sample *= *loopGain;
  }
  TACTUS_RETURN_ON_ERROR(
      output_.getWriter().writeFrames(loop_[0].data(), loop_[1].data(), static_cast<int>(wrapFrames_)));
  return output_.getWriter().flushFile();
}

}  // namespace tactus
