// What the effects share: smoothed parameters and the dry and wet mix.
#pragma once

#include "dsp/FastMath.h"
#include "dsp/SmoothedParameters.h"
#include "effects/Effect.h"

namespace tactus {

class SmoothedEffect : public Effect {
 public:
  ParameterNames getParameterNames() const final { return parameters_.getNames(); }
  void setParameters(const float* values) final { parameters_.setTargets(values); }

  void prepareBuffers(float sampleRate, uint32_t /*seed*/) final {
    sampleRate_ = sampleRate;
    allocateBuffers();
    resetState();
  }

  void resetState() final {
    parameters_.skipSmoothing();
    clearState();
  }

  void processBlock(AudioBlock& block, const EffectContext& context) final {
    isChanging_ = parameters_.advanceBlock();
    if (isChanging_) updateCoefficients();
    renderBlock(block, context);
  }

 protected:
  explicit SmoothedEffect(ParameterNames names) { parameters_.addNames(names); }

  virtual void allocateBuffers() {}
  virtual void clearState() = 0;
  // Runs before the first block and before each block in which a parameter moves.
  virtual void updateCoefficients() {}
  virtual void renderBlock(AudioBlock& block, const EffectContext& context) = 0;

  float convertMsToFrames(float milliseconds) const { return milliseconds * 0.001f * sampleRate_; }

  // Crossfades `samples` toward `wetSamples` by the parameter at `mixIndex`.
  void mixWetSignal(float* samples, const float* wetSamples, int mixIndex) const {
    Ramp4 mix = parameters_.getRamp(mixIndex);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 wetGains = mix.getNextValues();
      store4(samples + frame,
             load4(samples + frame) * (1.0f - wetGains) + load4(wetSamples + frame) * wetGains);
    }
  }

  SmoothedParameters parameters_;
  float sampleRate_ = 48000;
  bool isChanging_ = false;
};

}  // namespace tactus
