// A tempo-synced stereo or ping-pong delay whose echoes pass through a low cut and a high cut.
#include "dsp/DelayLine.h"
#include "dsp/OnePoleFilter.h"
#include "effects/EffectFactories.h"
#include "effects/SmoothedEffect.h"

namespace tactus {
namespace {

class Delay final : public SmoothedEffect {
 public:
  Delay() : SmoothedEffect(listParameterNames(kNames)) {}

  int getMemoryFrames() const override { return delayFrames_ + nextDelayFrames_; }

 private:
  enum Parameter { kTime, kMode, kFeedback, kLowCut, kHighCut, kMix };
  static constexpr const char* kNames[] = {"time", "mode", "feedback", "lowCut", "highCut", "mix"};
  static constexpr double kDelayQuarters[] = {1.0 / 8, 1.0 / 6, 1.0 / 4, 1.0 / 3, 3.0 / 8, 1.0 / 2,
                                              2.0 / 3, 3.0 / 4, 1,       3.0 / 2, 2};
  // A half note at 40 BPM.
  static constexpr float kMaximumDelaySeconds = 3;
  // A new time is crossfaded in, so that echoes keep their pitch.
  static constexpr int kCrossfadeBlockCount = 24;

  struct Channel {
    BlockDelayLine line;
    OnePoleFilter lowCut;
    OnePoleFilter highCut;
  };

  void allocateBuffers() override {
    for (Channel& channel : channels_)
      channel.line.allocateFrames(static_cast<int>(kMaximumDelaySeconds * sampleRate_));
  }

  void clearState() override {
    for (Channel& channel : channels_) {
      channel.line.clearSamples();
      channel.lowCut.clearState();
      channel.highCut.clearState();
    }
    crossfadeBlockIndex_ = 0;
  }

  void updateCoefficients() override {
    for (Channel& channel : channels_) {
      channel.lowCut.setCutoff(parameters_[kLowCut] / sampleRate_);
      channel.highCut.setCutoff(parameters_[kHighCut] / sampleRate_);
    }
  }

  void advanceCrossfade(double tempoBpm) {
    if (delayFrames_ != nextDelayFrames_ && ++crossfadeBlockIndex_ < kCrossfadeBlockCount &&
        !parameters_.isFirstBlock())
      return;
    const auto seconds = static_cast<float>(kDelayQuarters[parameters_.getChoice(kTime)] * 60 / tempoBpm);
    const int targetFrames = static_cast<int>(
        clampFloat(seconds * sampleRate_ + 0.5f, kBlockFrames, kMaximumDelaySeconds * sampleRate_));
    delayFrames_ = parameters_.isFirstBlock() ? targetFrames : nextDelayFrames_;
    nextDelayFrames_ = targetFrames;
    crossfadeBlockIndex_ = 0;
  }

  void readEchoes(Channel& channel, float* echoes) const {
    const float* current = channel.line.getDelayedFrames(delayFrames_);
    const float* next = channel.line.getDelayedFrames(nextDelayFrames_);
    const auto blockIndex = static_cast<float>(crossfadeBlockIndex_);
    Ramp4 crossfade(blockIndex / kCrossfadeBlockCount, (blockIndex + 1) / kCrossfadeBlockCount, kBlockFrames);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 delayed =
          load4(current + frame) + (load4(next + frame) - load4(current + frame)) * crossfade.getNextValues();
      store4(echoes + frame, channel.highCut.filterLowPass(channel.lowCut.filterHighPass(delayed)));
    }
    channel.lowCut.flushState();
    channel.highCut.flushState();
  }

  void renderBlock(AudioBlock& block, const EffectContext& context) override {
    block.convertToStereo();
    advanceCrossfade(context.tempoBpm);
    float echoes[2][kBlockFrames];
    for (int channel = 0; channel < 2; ++channel) readEchoes(channels_[channel], echoes[channel]);

    float lineInputs[2][kBlockFrames];
    Ramp4 feedbackRamp = parameters_.getRamp(kFeedback);
    Ramp4 pingPongRamp = parameters_.getRamp(kMode);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 feedback = feedbackRamp.getNextValues();
      const Float4 pingPong = pingPongRamp.getNextValues();
      const Float4 left = load4(block.channels[0] + frame);
      const Float4 right = load4(block.channels[1] + frame);
      const Float4 leftEcho = load4(echoes[0] + frame) * feedback;
      const Float4 rightEcho = load4(echoes[1] + frame) * feedback;
      const Float4 crossedLeft = (left + right) * kMonoToStereoGain + rightEcho;
      store4(lineInputs[0] + frame,
             flushToZero4((left + leftEcho) * (1.0f - pingPong) + crossedLeft * pingPong));
      store4(lineInputs[1] + frame,
             flushToZero4((right + rightEcho) * (1.0f - pingPong) + leftEcho * pingPong));
    }
    for (int channel = 0; channel < 2; ++channel) {
      channels_[channel].line.writeBlock(lineInputs[channel]);
      mixWetSignal(block.channels[channel], echoes[channel], kMix);
    }
  }

  Channel channels_[2];
  int delayFrames_ = kBlockFrames;
  int nextDelayFrames_ = kBlockFrames;
  int crossfadeBlockIndex_ = 0;
};

}  // namespace

std::unique_ptr<Effect> createDelay() { return std::unique_ptr<Effect>(new Delay()); }

}  // namespace tactus
