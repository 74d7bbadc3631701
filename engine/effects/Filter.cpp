// A resonant multimode filter with an LFO that is locked to the transport. The readout is the cutoff in Hz.
#include "dsp/StateVariableFilter.h"
#include "effects/EffectFactories.h"
#include "effects/SmoothedEffect.h"

namespace tactus {
namespace {

class Filter final : public SmoothedEffect {
 public:
  Filter() : SmoothedEffect(listParameterNames(kNames)) { parameters_.smoothByRatio(kCutoff); }

  float getReadout() const override { return cutoffHz_; }

 private:
  enum Parameter { kMode, kCutoff, kResonance, kLfoDepth, kLfoRate, kLfoShape, kMix };
  enum class LfoShape { sine, triangle, ramp, square };
  static constexpr const char* kNames[] = {"mode",    "cutoff",   "resonance", "lfoDepth",
                                           "lfoRate", "lfoShape", "mix"};
  static constexpr double kLfoQuarters[] = {32, 16, 8, 4, 2, 1, 1.0 / 2, 1.0 / 3, 1.0 / 4};
  // Per block. Rounds the jumps of the ramp, the square and a seek over about 4 ms.
  static constexpr float kLfoSlewRatio = 0.3f;
  static constexpr int kStageCount = 2;

  void clearState() override {
    for (auto& states : states_) states[0] = states[1] = {};
  }

  float getLfoValue(double positionTick) const {
    const double cycles = positionTick / (kTicksPerQuarter * kLfoQuarters[parameters_.getChoice(kLfoRate)]);
    const auto phase = static_cast<float>(cycles - std::floor(cycles));
    switch (static_cast<LfoShape>(parameters_.getChoice(kLfoShape))) {
      case LfoShape::triangle: return 1 - 4 * std::fabs(phase - 0.5f);
      case LfoShape::ramp: return 1 - 2 * phase;
      case LfoShape::square: return phase < 0.5f ? 1 : -1;
      default: return getSine(phase);
    }
  }

  void renderBlock(AudioBlock& block, const EffectContext& context) override {
    const bool isFirstBlock = parameters_.isFirstBlock();
    lfoValue_ = mixLinear(getLfoValue(context.positionTick), lfoValue_, isFirstBlock ? 0 : 1 - kLfoSlewRatio);
    cutoffHz_ = parameters_[kCutoff] * std::exp2(lfoValue_ * parameters_[kLfoDepth]);
    const auto mode = static_cast<FilterMode>(parameters_.getChoice(kMode));
    const SvfCoefficients targets[kStageCount] = {
        designResonantStage(mode, parameters_.getTarget(kResonance)),
        mode == FilterMode::lowPass24 ? designLowPass(0, kSecondStageQ) : SvfCoefficients{}};

    AudioBlock wet = block;
    for (int stage = 0; stage < kStageCount; ++stage) {
      const SvfCoefficients previous = stages_[stage];
      stages_[stage].moveToward(targets[stage], parameters_.getStepRatio());
      stages_[stage].warpedCutoff = warpCutoff(cutoffHz_ / sampleRate_);
      filterChannels(wet, states_[stage], isFirstBlock ? stages_[stage] : previous, stages_[stage]);
    }
    for (int channel = 0; channel < block.channelCount; ++channel)
      mixWetSignal(block.channels[channel], wet.channels[channel], kMix);
  }

  SvfCoefficients stages_[kStageCount];
  SvfState states_[kStageCount][2];
  float lfoValue_ = 0;
  float cutoffHz_ = 0;
};

}  // namespace

std::unique_ptr<Effect> createFilter() { return std::unique_ptr<Effect>(new Filter()); }

}  // namespace tactus
