// The short knock of a hammer, a mallet or a finger at the start of a modelled note.
#pragma once

#include "dsp/AudioBlock.h"
#include "dsp/NoiseSource.h"
#include "dsp/OnePoleFilter.h"

namespace tactus {

class AttackNoise {
 public:
  // `level` and `force` are 0-1. A harder blow is brighter.
  void startNote(float level, float force, float sampleRate) {
    for (OnePoleFilter& filter : filters_) {
      filter.clearState();
      filter.setCutoff(mixLinear(kSoftCutoffHz, kHardCutoffHz, force) / sampleRate);
    }
    gain_ = kFullGain * level;
    retention_ = getDecayFactor(kDecaySeconds * sampleRate / kBlockFrames);
  }

  void addBlock(NoiseSource& noise, float* output) {
    if (gain_ == 0) return;
    Ramp4 gains(gain_, gain_ * retention_, kBlockFrames);
    gain_ = flushToZero(gain_ * retention_);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 knock = filters_[1].filterLowPass(filters_[0].filterLowPass(noise.getNextSamples()));
      store4(output + frame, load4(output + frame) + knock * gains.getNextValues());
    }
  }

 private:
  static constexpr float kSoftCutoffHz = 350;
  static constexpr float kHardCutoffHz = 1500;
  static constexpr float kDecaySeconds = 0.09f;
  static constexpr float kFullGain = 4;

  OnePoleFilter filters_[2];
  float gain_ = 0;
  float retention_ = 0;
};

}  // namespace tactus
