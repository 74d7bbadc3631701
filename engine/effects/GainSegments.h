// The control rate of the dynamics effects: a block is four segments, each with one peak and one gain ramp.
#pragma once

#include "dsp/AudioBlock.h"
#include "dsp/FastMath.h"

namespace tactus {

constexpr int kGainSegmentFrames = kBlockFrames / kLaneCount;

// Lane n is the largest magnitude of segment n in any channel.
inline Float4 measureSegmentPeaks(const AudioBlock& block) {
  Float4 peaks[kLaneCount] = {};
  for (int channel = 0; channel < block.channelCount; ++channel) {
    const float* samples = block.channels[channel];
    for (Float4& peak : peaks) {
      for (int frame = 0; frame < kGainSegmentFrames; frame += kLaneCount)
        peak = max4(peak, abs4(load4(samples + frame)));
      samples += kGainSegmentFrames;
    }
  }
  transposeRows(peaks);
  return max4(max4(peaks[0], peaks[1]), max4(peaks[2], peaks[3]));
}

// The gain moves linearly from `startGain` through `endGains`, one for the end of each segment.
inline void applySegmentGains(AudioBlock& block, float startGain, Float4 endGains) {
  if (startGain == 1 && getMaximumLane(abs4(endGains - 1.0f)) == 0) return;
  for (int channel = 0; channel < block.channelCount; ++channel) {
    float* samples = block.channels[channel];
    for (int segment = 0; segment < kLaneCount; ++segment) {
      Ramp4 gains(segment == 0 ? startGain : endGains[segment - 1], endGains[segment], kGainSegmentFrames);
      for (int frame = 0; frame < kGainSegmentFrames; frame += kLaneCount)
        store4(samples + frame, load4(samples + frame) * gains.getNextValues());
      samples += kGainSegmentFrames;
    }
  }
}

// The share of a distance that is left after one segment, for a time constant in frames.
inline float getSegmentRetention(float timeConstantFrames) {
  return std::exp(-kGainSegmentFrames / timeConstantFrames);
}

}  // namespace tactus
