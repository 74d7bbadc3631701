// A stereo chorus, which becomes a flanger with a short delay and feedback.
#include "dsp/DelayLine.h"
#include "effects/EffectFactories.h"
#include "effects/SmoothedEffect.h"

namespace tactus {
namespace {

class Chorus final : public SmoothedEffect {
 public:
  Chorus() : SmoothedEffect(listParameterNames(kNames)) {}

  int getMemoryFrames() const override {
    return static_cast<int>(convertMsToFrames(kMaximumDelayMs + kMaximumSwingMs)) + 1;
  }

 private:
  enum Parameter { kRate, kDepth, kDelay, kFeedback, kWidth, kMix };
  static constexpr const char* kNames[] = {"rate", "depth", "delay", "feedback", "width", "mix"};
  static constexpr float kMaximumDelayMs = 30;
  static constexpr float kMaximumSwingMs = 5;
  // The swing is also limited to this share of the delay, which keeps the delay positive.
  static constexpr float kMaximumSwingRatio = 0.8f;
  // Per block. A moving delay bends the pitch, so a jump of the knobs is spread out further than usual.
  static constexpr float kMaximumGlideFrames = 24;

  void allocateBuffers() override {
    for (SampleDelayLine& line : lines_) line.allocateFrames(getMemoryFrames());
  }

  void clearState() override {
    for (SampleDelayLine& line : lines_) line.clearSamples();
    phase_ = 0;
  }

  float getTargetDelayFrames(int channel) const {
    const float swingMs =
        parameters_[kDepth] * minFloat(kMaximumSwingMs, kMaximumSwingRatio * parameters_[kDelay]);
    const float phase = phase_ + (channel == 0 ? 0 : 0.5f * parameters_[kWidth]);
    return maxFloat(SampleDelayLine::kMinimumTapFrames + 1,
                    convertMsToFrames(parameters_[kDelay] + swingMs * getSine(phase)));
  }

  void renderChannel(float* samples, int channel) {
    const float targetDelay = getTargetDelayFrames(channel);
    const float startDelay = parameters_.isFirstBlock() ? targetDelay : delayFrames_[channel];
    delayFrames_[channel] =
        clampFloat(targetDelay, startDelay - kMaximumGlideFrames, startDelay + kMaximumGlideFrames);
    float wet[kBlockFrames];
    for (int frame = 0; frame < kBlockFrames; ++frame) {
      const float ratio = static_cast<float>(frame + 1) / kBlockFrames;
      const float feedback = mixLinear(parameters_.getPrevious(kFeedback), parameters_[kFeedback], ratio);
      wet[frame] = lines_[channel].readTap(
          SampleDelayLine::createTap(mixLinear(startDelay, delayFrames_[channel], ratio)));
      // The input is turned down as feedback rises, to limit the comb's peaks.
      lines_[channel].writeSample(
          flushToZero(samples[frame] * (1 - 0.5f * feedback) + wet[frame] * feedback));
    }
    mixWetSignal(samples, wet, kMix);
  }

  void renderBlock(AudioBlock& block, const EffectContext& /*context*/) override {
    block.convertToStereo();
    phase_ = getFraction(phase_ + parameters_[kRate] * kBlockFrames / sampleRate_);
    for (int channel = 0; channel < 2; ++channel) renderChannel(block.channels[channel], channel);
  }

  SampleDelayLine lines_[2];
  float delayFrames_[2] = {};
  float phase_ = 0;
};

}  // namespace

std::unique_ptr<Effect> createChorus() { return std::unique_ptr<Effect>(new Chorus()); }

}  // namespace tactus
