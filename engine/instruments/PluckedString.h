// A plucked or struck string, for the pluck engine and the modelled guitar and bass.
#pragma once

#include "dsp/NoiseSource.h"
#include "instruments/Waveguide.h"

namespace tactus {

enum class StringExciter { pick, noise, hammer };

struct StringStrike {
  StringExciter exciter = StringExciter::pick;
  // 0-1: how many harmonics the excitation has.
  float brightness = 0.5f;
  // Along the string, 0-0.5. Harmonics with a node there are missing.
  float position = 0.2f;
  // A tube closed at one end, which has only odd harmonics.
  bool isTube = false;
};

struct StringLoss {
  // Of the fundamental at middle C, to -60 dB. Higher notes are shorter.
  float decaySeconds = 2;
  // 0-1: how much faster the treble decays.
  float damping = 0.5f;
};

class PluckedString {
 public:
  void allocateFrames(float sampleRate);
  // `increment` is in cycles per frame.
  void startNote(const StringStrike& strike, float increment);
  // Adds one block to `output`.
  void renderBlock(float increment, const StringLoss& loss, float gain, NoiseSource& noise, float* output);

 private:
  void tuneLoop(float increment, const StringLoss& loss);
  float getExcitation(NoiseSource& noise);

  Waveguide waveguide_;
  StringStrike strike_;
  float sampleRate_ = 48000;
  float loopGain_ = 0;
  float pickupFrames_ = 0;
  // In cycles of the note. The excitation lasts for one.
  float excitationPhase_ = 0;
  float excitationIncrement_ = 0;
  float excitationPole_ = 0;
  float excitationStates_[2] = {};
};

}  // namespace tactus
