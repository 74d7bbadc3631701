// A noise gate with hysteresis, hold and a sidechain. The readout is the gain reduction in dB.
#include "effects/EffectFactories.h"
#include "effects/GainSegments.h"
#include "effects/SmoothedEffect.h"

namespace tactus {
namespace {

class Gate final : public SmoothedEffect {
 public:
  Gate() : SmoothedEffect(listParameterNames(kNames)) {}

  int getMemoryFrames() const override {
    return static_cast<int>(holdFrames_ + convertMsToFrames(parameters_[kRelease])) + kBlockFrames;
  }

  float getReadout() const override { return -kDbPerOctave * std::log2(gain_); }

 private:
  enum Parameter { kThreshold, kRange, kAttack, kHold, kRelease };
  static constexpr const char* kNames[] = {"threshold", "range", "attack", "hold", "release"};
  // An open gate stays open down to 3 dB below its threshold.
  static constexpr float kHysteresisGain = 0.708f;
  // Bridges the zero crossings of a 50 Hz tone.
  static constexpr float kMinimumHoldMs = 10;
  // The release covers the whole range in its time, and at least this much.
  static constexpr float kMinimumReleaseRangeDb = 6;

  void clearState() override { remainingHoldFrames_ = 0; }

  void updateCoefficients() override {
    threshold_ = convertDbToAmplitude(parameters_[kThreshold]);
    closedGain_ = convertDbToAmplitude(parameters_[kRange]);
    holdFrames_ = convertMsToFrames(maxFloat(parameters_[kHold], kMinimumHoldMs));
    attackIncrement_ = kGainSegmentFrames / convertMsToFrames(parameters_[kAttack]);
    const float releaseRangeDb = minFloat(parameters_[kRange], -kMinimumReleaseRangeDb);
    releaseFactor_ =
        convertDbToAmplitude(releaseRangeDb * kGainSegmentFrames / convertMsToFrames(parameters_[kRelease]));
    if (parameters_.isFirstBlock()) gain_ = closedGain_;
  }

  void renderBlock(AudioBlock& block, const EffectContext& context) override {
    const Float4 peaks = measureSegmentPeaks(context.sidechain != nullptr ? *context.sidechain : block);
    const float startGain = gain_;
    Float4 gains = {};
    for (int segment = 0; segment < kLaneCount; ++segment) {
      const float threshold = remainingHoldFrames_ > 0 ? threshold_ * kHysteresisGain : threshold_;
      remainingHoldFrames_ =
          peaks[segment] > threshold ? holdFrames_ : maxFloat(0, remainingHoldFrames_ - kGainSegmentFrames);
      gain_ = clampFloat(remainingHoldFrames_ > 0 ? gain_ + attackIncrement_ : gain_ * releaseFactor_,
                         closedGain_, 1);
      gains[segment] = gain_;
    }
    applySegmentGains(block, startGain, gains);
  }

  float threshold_ = 0;
  float closedGain_ = 0;
  float holdFrames_ = 0;
  float attackIncrement_ = 0;
  float releaseFactor_ = 0;
  float remainingHoldFrames_ = 0;
  float gain_ = 1;
};

}  // namespace

std::unique_ptr<Effect> createGate() { return std::unique_ptr<Effect>(new Gate()); }

}  // namespace tactus
