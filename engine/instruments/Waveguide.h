// A tuned, damped delay: one round trip of a wave along a string or a tube.
#pragma once

#include "dsp/DelayLine.h"
#include "dsp/OnePoleFilter.h"

namespace tactus {

class Waveguide {
 public:
  // Lower pitches play at this one.
  static constexpr float kLowestHz = 16;

  void allocateFrames(float sampleRate) {
    longestFrames_ = sampleRate / kLowestHz;
    line_.allocateFrames(static_cast<int>(longestFrames_));
  }

  void clearState() {
    line_.clearSamples();
    lowPassed_ = frames_ = 0;
  }

  // Makes the delay and its one-pole low-pass together `frames` long for a tone of `increment` cycles per
  // frame.
  void tuneDelay(float frames, float increment, float pole) {
    lowPassed_ = flushToZero(lowPassed_);
    if (frames == frames_ && pole == pole_) return;
    frames_ = frames;
    const float radians = kTurnRadians * minFloat(increment, 0.25f);
    const float filterFrames =
        pole == 0 ? 0 : std::atan2(pole * std::sin(radians), 1 - pole * std::cos(radians)) / radians;
    tap_ = SampleDelayLine::createTap(
        clampFloat(frames - filterFrames, SampleDelayLine::kMinimumTapFrames, longestFrames_));
    pole_ = pole;
  }

  // Call once a frame, before writeSample.
  float readDamped() {
    lowPassed_ = line_.readTap(tap_) * (1 - pole_) + lowPassed_ * pole_;
    return lowPassed_;
  }

  // The wave part of the way along.
  float readAt(float frames) const {
    return line_.readSample(1 + static_cast<uint32_t>(minFloat(frames, longestFrames_)));
  }

  void writeSample(float sample) { line_.writeSample(flushToZero(sample)); }

  // True when no frame of a group of four depends on another through the delay.
  bool canRingFreely() const { return tap_.oldestDelay >= 2 * kLaneCount; }

  // One block with no input, four frames at a time. Adds `gain` times the difference between the wave and the
  // wave `pickupFrames` along to `output`.
  void ringFreely(float loopGain, float pickupFrames, float gain, float* output) {
    const uint32_t pickupDelay =
        1 + kLaneCount + static_cast<uint32_t>(minFloat(pickupFrames, longestFrames_));
    const SampleDelayLine::Tap tap = tap_;
    OnePoleFilter damping;
    damping.setPole(pole_);
    damping.setLastOutput(lowPassed_);
    Float4 damped = {};
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      damped = damping.filterLowPass(line_.readTaps(tap));
      const Float4 waves = flushToZero4(loopGain * damped);
      line_.writeSamples(waves);
      store4(output + frame, load4(output + frame) + gain * (waves - line_.readSamples(pickupDelay)));
    }
    lowPassed_ = damped[kLaneCount - 1];
  }

 private:
  SampleDelayLine line_;
  SampleDelayLine::Tap tap_;
  float longestFrames_ = 0;
  float frames_ = 0;
  float pole_ = 0;
  float lowPassed_ = 0;
};

}  // namespace tactus
