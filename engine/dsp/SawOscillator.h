// A band-limited saw: a plain ramp, plus a tabulated correction around each of its edges. At musical pitches
// edges are rare, so this costs a third of a wavetable lookup.
#pragma once

#include "dsp/Wavetable.h"

namespace tactus {

class SawOscillator {
 public:
  // The first call builds the table, so make it off the audio thread.
  static const SawOscillator& getInstance();

  // Adds one block of a saw that falls from 1 to -1, with a gain that moves from `startGain` to `endGain`.
  void addBlock(PhaseCursor cursor, float startGain, float endGain, float* output) const {
    addCycles(cursor.getPhase(), cursor.getIncrement(), startGain, endGain, output);
  }

 private:
  // A correction reaches this far to each side of its edge.
  static constexpr int kReachFrames = 16;
  // Positions of an edge between two frames.
  static constexpr int kFractionCount = 128;
  // Zeros on both sides let a row be read in whole vectors from any frame.
  static constexpr int kRowCentre = kReachFrames + kLaneCount;

  SawOscillator();

  // `edgeFrame` is the first frame after the edge, and `fraction` the time from the edge to that frame.
  void addCycles(uint32_t phase, uint32_t increment, float startGain, float endGain, float* output) const;
  void addCorrection(int edgeFrame, float fraction, float gain, float* output) const;

  float corrections_[kFractionCount + 1][2 * kRowCentre] = {};
};

}  // namespace tactus
