// A feed-forward peak compressor with a soft knee and a sidechain. The readout is the gain reduction in dB.
#include "effects/EffectFactories.h"
#include "effects/GainSegments.h"
#include "effects/SmoothedEffect.h"

namespace tactus {
namespace {

class Compressor final : public SmoothedEffect {
 public:
  Compressor() : SmoothedEffect(listParameterNames(kNames)) {}

  int getMemoryFrames() const override {
    return static_cast<int>(kSettlingTimeConstants *
                            convertMsToFrames(parameters_[kAttack] + parameters_[kRelease]));
  }

  float getReadout() const override { return reductionDb_; }

 private:
  enum Parameter { kThreshold, kRatio, kAttack, kRelease, kKnee, kMakeup, kMix };
  static constexpr const char* kNames[] = {"threshold", "ratio",  "attack", "release",
                                           "knee",      "makeup", "mix"};
  static constexpr float kSettlingTimeConstants = 10;
  static constexpr float kHardKneeDb = 0.001f;

  void clearState() override { peakReductionDb_ = reductionDb_ = 0; }

  void updateCoefficients() override {
    attackRetention_ = getSegmentRetention(convertMsToFrames(parameters_[kAttack]));
    releaseRetention_ = getSegmentRetention(convertMsToFrames(parameters_[kRelease]));
    slope_ = 1 - 1 / parameters_[kRatio];
    kneeDb_ = maxFloat(parameters_[kKnee], kHardKneeDb);
    if (parameters_.isFirstBlock()) gain_ = convertReductionToGain(Float4{})[0];
  }

  Float4 getStaticReductionDb(Float4 peaks) const {
    const Float4 excessDb = getLogarithm4(peaks) * kDbPerOctave - parameters_[kThreshold];
    const Float4 kneeDepthDb = clamp4(excessDb, kneeDb_ / 2) + kneeDb_ / 2;
    return slope_ * (kneeDepthDb * kneeDepthDb * (0.5f / kneeDb_) + max4(excessDb - kneeDb_ / 2, Float4{}));
  }

  Float4 convertReductionToGain(Float4 reductionsDb) const {
    const Float4 wetGains = exponentiate4((parameters_[kMakeup] - reductionsDb) * (1 / kDbPerOctave));
    return wetGains * parameters_[kMix] + (1 - parameters_[kMix]);
  }

  void renderBlock(AudioBlock& block, const EffectContext& context) override {
    const Float4 targetsDb =
        getStaticReductionDb(measureSegmentPeaks(context.sidechain != nullptr ? *context.sidechain : block));
    // Release acts before attack, so that the troughs of a waveform do not weaken the ratio.
    const auto followTarget = [this](float targetDb) {
      peakReductionDb_ =
          maxFloat(targetDb, peakReductionDb_ * releaseRetention_ + targetDb * (1 - releaseRetention_));
      reductionDb_ = reductionDb_ * attackRetention_ + peakReductionDb_ * (1 - attackRetention_);
      return reductionDb_;
    };
    Float4 reductionsDb = {};
    for (int segment = 0; segment < kLaneCount; ++segment)
      reductionsDb[segment] = followTarget(targetsDb[segment]);
    peakReductionDb_ = flushToZero(peakReductionDb_);
    reductionDb_ = flushToZero(reductionDb_);

    const Float4 gains = convertReductionToGain(reductionsDb);
    applySegmentGains(block, gain_, gains);
    gain_ = gains[kLaneCount - 1];
  }

  float attackRetention_ = 0;
  float releaseRetention_ = 0;
  float slope_ = 0;
  float kneeDb_ = kHardKneeDb;
  float peakReductionDb_ = 0;
  float reductionDb_ = 0;
  float gain_ = 1;
};

}  // namespace

std::unique_ptr<Effect> createCompressor() { return std::unique_ptr<Effect>(new Compressor()); }

}  // namespace tactus
