// A peak limiter that looks one block ahead. Below its ceiling it only delays the signal.
// The readout is the gain reduction in dB.
#include "effects/EffectFactories.h"
#include "effects/GainSegments.h"
#include "effects/SmoothedEffect.h"

namespace tactus {
namespace {

class Limiter final : public SmoothedEffect {
 public:
  Limiter() : SmoothedEffect(listParameterNames(kNames)) {}

  int getLatencyFrames() const override { return kBlockFrames; }

  int getMemoryFrames() const override {
    return static_cast<int>(convertMsToFrames(kHoldMs + kSettlingTimeConstants * parameters_[kRelease]));
  }

  float getReadout() const override { return -kDbPerOctave * std::log2(gain_); }

 private:
  enum Parameter { kGain, kCeiling, kRelease };
  static constexpr const char* kNames[] = {"gain", "ceiling", "release"};
  static constexpr float kSettlingTimeConstants = 10;
  // The gain rests between the peaks of a 40 Hz tone, which it would otherwise distort.
  static constexpr float kHoldMs = 13;
  // Peaks within this factor of the ceiling restart the hold.
  static constexpr float kHoldTolerance = 1.02f;
  // The release aims slightly above 1, so that it arrives at exactly 1.
  static constexpr float kReleaseTarget = 1.001f;

  void clearState() override {
    delayedBlock_.clearSamples();
    delayedLimits_ = broadcast4(1);
    gain_ = 1;
    remainingHoldFrames_ = 0;
  }

  void updateCoefficients() override {
    inputGain_ = convertDbToAmplitude(parameters_[kGain]);
    if (parameters_.isFirstBlock()) previousInputGain_ = inputGain_;
    ceiling_ = convertDbToAmplitude(parameters_[kCeiling]);
    releaseRetention_ = getSegmentRetention(convertMsToFrames(parameters_[kRelease]));
  }

  // `limits` holds the highest allowed gain of the segment being played and of the four after it.
  void advanceGain(const float* limits) {
    if (limits[0] < 1 && limits[0] < gain_ * kHoldTolerance)
      remainingHoldFrames_ = convertMsToFrames(kHoldMs);
    remainingHoldFrames_ = maxFloat(0, remainingHoldFrames_ - kGainSegmentFrames);
    const float releasedGain =
        remainingHoldFrames_ > 0 ? gain_ : mixLinear(kReleaseTarget, gain_, releaseRetention_);
    // Each of these is one step of a line that reaches a later segment's limit by the start of that segment.
    const Float4 approaches = gain_ + (load4(limits + 1) - gain_) * Float4{1, 1.0f / 2, 1.0f / 3, 1.0f / 4};
    const Float4 bounds = load4(limits + 1) < 1.0f ? approaches : broadcast4(1);
    gain_ = minFloat(minFloat(releasedGain, limits[0]), -getMaximumLane(-bounds));
  }

  void exchangeWithDelayedBlock(AudioBlock& block) {
    delayedBlock_.channelCount = block.channelCount;
    for (int channel = 0; channel < block.channelCount; ++channel) {
      Ramp4 inputGains(previousInputGain_, inputGain_, kBlockFrames);
      for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
        const Float4 input = load4(block.channels[channel] + frame) * inputGains.getNextValues();
        store4(block.channels[channel] + frame, load4(delayedBlock_.channels[channel] + frame));
        store4(delayedBlock_.channels[channel] + frame, input);
      }
    }
    previousInputGain_ = inputGain_;
  }

  void renderBlock(AudioBlock& block, const EffectContext& /*context*/) override {
    exchangeWithDelayedBlock(block);
    float limits[2 * kLaneCount];
    store4(limits, delayedLimits_);
    delayedLimits_ = ceiling_ / max4(measureSegmentPeaks(delayedBlock_), broadcast4(ceiling_));
    store4(limits + kLaneCount, delayedLimits_);

    const float startGain = gain_;
    Float4 gains = {};
    for (int segment = 0; segment < kLaneCount; ++segment) {
      advanceGain(limits + segment);
      gains[segment] = gain_;
    }
    applySegmentGains(block, startGain, gains);

    // Catches rounding.
    for (int channel = 0; channel < block.channelCount; ++channel) {
      float* samples = block.channels[channel];
      for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
        store4(samples + frame, clamp4(load4(samples + frame), delayedCeiling_));
    }
    delayedCeiling_ = ceiling_;
  }

  AudioBlock delayedBlock_;
  Float4 delayedLimits_ = {};
  float inputGain_ = 1;
  float previousInputGain_ = 1;
  float ceiling_ = 1;
  // The ceiling that delayedBlock_ was measured against.
  float delayedCeiling_ = 1;
  float releaseRetention_ = 0;
  float remainingHoldFrames_ = 0;
  float gain_ = 1;
};

}  // namespace

std::unique_ptr<Effect> createLimiter() { return std::unique_ptr<Effect>(new Limiter()); }

}  // namespace tactus
