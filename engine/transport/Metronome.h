// The click, which goes to the output after the master and so is never in an export or a resample.
#pragma once

#include "transport/Transport.h"

namespace tactus {

class Metronome {
 public:
  explicit Metronome(float sampleRate) : sampleRate_(sampleRate) {}

  void setEnabled(bool isEnabled) { isEnabled_ = isEnabled; }

  // Adds to the stereo `output`. Clicks are delayed by `latencyFrames` to line up with the graph.
  // A count-in always clicks.
  void addClicks(const Transport& transport, const Timing& timing, int latencyFrames, AudioBlock& output);

 private:
  void startClick(bool isDownbeat, int delayFrames);

  float sampleRate_;
  bool isEnabled_ = false;
  int framesUntilClick_ = 0;
  int remainingFrames_ = 0;
  // A two-pole resonator: a decaying sine.
  float feedback_[2] = {};
  float state_[2] = {};
};

}  // namespace tactus
