// Sample-and-hold and quantization, with the aliasing and noise that are the point of it.
#include "effects/EffectFactories.h"
#include "effects/SmoothedEffect.h"

namespace tactus {
namespace {

class Bitcrusher final : public SmoothedEffect {
 public:
  Bitcrusher() : SmoothedEffect(listParameterNames(kNames)) {}

  int getMemoryFrames() const override {
    return static_cast<int>(sampleRate_ / parameters_.getTarget(kRate)) + 1;
  }

 private:
  enum Parameter { kBits, kRate, kMix };
  static constexpr const char* kNames[] = {"bits", "rate", "mix"};

  struct Channel {
    float phase = 1;
    float heldSample = 0;
  };

  void clearState() override { channels_[0] = channels_[1] = {}; }

  void renderBlock(AudioBlock& block, const EffectContext& /*context*/) override {
    const float increment = minFloat(1, parameters_[kRate] / sampleRate_);
    const float levelCount = std::exp2(parameters_[kBits] - 1);
    channels_[1].phase = channels_[0].phase;
    for (int index = 0; index < block.channelCount; ++index) {
      Channel& channel = channels_[index];
      float wet[kBlockFrames];
      for (int frame = 0; frame < kBlockFrames; ++frame) {
        if (channel.phase >= 1) {
          channel.phase -= 1;
          channel.heldSample = block.channels[index][frame];
        }
        channel.phase += increment;
        wet[frame] = channel.heldSample;
      }
      for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
        store4(wet + frame, round4(load4(wet + frame) * levelCount) / levelCount);
      mixWetSignal(block.channels[index], wet, kMix);
    }
  }

  Channel channels_[2];
};

}  // namespace

std::unique_ptr<Effect> createBitcrusher() { return std::unique_ptr<Effect>(new Bitcrusher()); }

}  // namespace tactus
