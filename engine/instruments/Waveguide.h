// A tuned, damped delay: one round trip of a wave along a string or a tube.
#pragma once

#include "dsp/DelayLine.h"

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

 private:
  SampleDelayLine line_;
  SampleDelayLine::Tap tap_;
  float longestFrames_ = 0;
  float frames_ = 0;
  float pole_ = 0;
  float lowPassed_ = frames_ = 0;
};

}  // namespace tactus
