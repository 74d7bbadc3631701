// Smoothed gain and equal-power pan, and the block arithmetic of mixing.
#pragma once

#include <algorithm>
#include <cmath>

#include "dsp/AudioBlock.h"

namespace tactus {

// SILENCE_DB in TypeScript: the level that stands for minus infinity.
constexpr float kSilentLevelDb = -96;

inline float convertLevelToGain(float levelDb) {
  return levelDb <= kSilentLevelDb ? 0 : std::exp2(levelDb * 0.16609640f);
}

// destination = source * gain, with the gain moving linearly across the block. The two may be the same.
inline void scaleSamples(const float* source, float startGain, float endGain, float* destination) {
  if (startGain == endGain) {
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
      store4(destination + frame, load4(source + frame) * endGain);
    return;
  }
  Ramp4 gains(startGain, endGain, kBlockFrames);
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
    store4(destination + frame, load4(source + frame) * gains.getNextValues());
}

// destination += source * gain.
inline void addScaledSamples(const float* source, float startGain, float endGain, float* destination) {
  if (startGain == endGain) {
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
      store4(destination + frame, load4(destination + frame) + load4(source + frame) * endGain);
    return;
  }
  Ramp4 gains(startGain, endGain, kBlockFrames);
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
    store4(destination + frame, load4(destination + frame) + load4(source + frame) * gains.getNextValues());
  }
}

// destination += source * gain. The sum is stereo when either block is.
inline void addScaledBlock(const AudioBlock& source, float startGain, float endGain,
                           AudioBlock& destination) {
  if (source.channelCount == 2) destination.convertToStereo();
  const float upmixGain = source.channelCount < destination.channelCount ? kMonoToStereoGain : 1;
  for (int channel = 0; channel < destination.channelCount; ++channel) {
    addScaledSamples(source.channels[std::min(channel, source.channelCount - 1)], startGain * upmixGain,
                     endGain * upmixGain, destination.channels[channel]);
  }
}

// A gain that covers a fifth of the way to its target each block (about 6 ms), then lands on it exactly.
class BlockGain {
 public:
  void setTarget(float target) { target_ = target; }
  void jumpToTarget() { current_ = target_; }
  float getCurrent() const { return current_; }
  bool isSettledAt(float value) const { return current_ == value && target_ == value; }

  // Returns the gain at the end of the next block.
  float advanceBlock() {
    const float distance = target_ - current_;
    return current_ = std::abs(distance) < 1e-5f ? target_ : current_ + 0.2f * distance;
  }

 private:
  float current_ = 1;
  float target_ = 1;
};

// At the centre, a mono signal is at -3 dB on each side and a stereo signal is unchanged.
class StereoGain {
 public:
  void setTarget(float gain, float pan) {
    const float angle = (std::clamp(pan, -1.0f, 1.0f) + 1) * static_cast<float>(M_PI / 4);
    sides_[0].setTarget(pan == 0 ? gain : pan >= 1 ? 0 : gain * std::cos(angle) / kMonoToStereoGain);
    sides_[1].setTarget(pan == 0 ? gain : gain * std::sin(angle) / kMonoToStereoGain);
  }

  void jumpToTarget() {
    for (BlockGain& side : sides_) side.jumpToTarget();
  }

  bool isUnity() const { return sides_[0].isSettledAt(1) && sides_[1].isSettledAt(1); }

  // `output` may be `input`. With `keepsMono`, a centred mono signal stays mono.
  void applyGain(const AudioBlock& input, AudioBlock& output, bool keepsMono) {
    const float starts[2] = {sides_[0].getCurrent(), sides_[1].getCurrent()};
    const float ends[2] = {sides_[0].advanceBlock(), sides_[1].advanceBlock()};
    const bool isMono = input.channelCount == 1;
    const bool staysMono = isMono && keepsMono && starts[0] == starts[1] && ends[0] == ends[1];
    const float upmixGain = isMono && !staysMono ? kMonoToStereoGain : 1;
    output.channelCount = staysMono ? 1 : 2;
    // Right first: in place, a mono input is overwritten by the left side.
    for (int channel = output.channelCount - 1; channel >= 0; --channel) {
      scaleSamples(input.channels[isMono ? 0 : channel], starts[channel] * upmixGain,
                   ends[channel] * upmixGain, output.channels[channel]);
    }
  }

 private:
  BlockGain sides_[2];
};

}  // namespace tactus
