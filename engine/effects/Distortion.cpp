// A waveshaper at four times the sample rate. src/mixer/effects/transferCurves.ts repeats its shapes.
#include "dsp/OnePoleFilter.h"
#include "effects/EffectFactories.h"
#include "effects/SmoothedEffect.h"

namespace tactus {
namespace {

class Distortion final : public SmoothedEffect {
 public:
  Distortion() : SmoothedEffect(listParameterNames(kNames)) {}

  int getLatencyFrames() const override { return kTapCount; }
  int getMemoryFrames() const override { return 2 * kTapCount; }

 private:
  enum Parameter { kShape, kDrive, kTone, kOutput, kMix };
  enum class Shape { soft, tube, hard, fold };
  static constexpr const char* kNames[] = {"shape", "drive", "tone", "output", "mix"};
  // Of each resampling filter, in frames. The four oversampled values of a frame are the lanes of a vector.
  static constexpr int kTapCount = 32;
  // In cycles per frame.
  static constexpr float kResamplingCutoff = 0.45f;
  // The output is turned down as drive rises, so that a peak of this size keeps its level.
  static constexpr float kReferencePeak = 0.3f;
  static constexpr float kTubeBias = 0.4f;
  static constexpr float kDcCutoffHz = 5;

  // Each history holds kTapCount frames of the previous block, then the current block.
  struct Channel {
    float inputs[kTapCount + kBlockFrames] = {};
    Float4 shaped[kTapCount + kBlockFrames] = {};
    OnePoleFilter tone;
    OnePoleFilter dcBlocker;
  };

  // A Blackman-windowed sinc; `time` is in frames from its centre.
  static float getKernelValue(float time) {
    const float angle = kTurnRadians * time / kTapCount;
    const float window = 0.42f + 0.5f * std::cos(angle) + 0.08f * std::cos(2 * angle);
    return time == 0 ? 2 * kResamplingCutoff
                     : window * std::sin(kTurnRadians * kResamplingCutoff * time) / (kHalfTurnRadians * time);
  }

  static Float4 applyShape(Shape shape, Float4 values) {
    switch (shape) {
      case Shape::tube: return saturate4(values + kTubeBias) - saturateSample(kTubeBias);
      case Shape::fold: return getSine4(values * (1 / kTurnRadians));
      case Shape::hard: {
        // A clipper whose corner is rounded by a fifth-order term.
        const Float4 x = clamp4(values * 0.8f, 1);
        return x * (1.25f - 0.25f * (x * x) * (x * x));
      }
      default: return saturate4(values);
    }
  }

  static float getOutputGain(float driveDb, float outputDb) {
    return convertDbToAmplitude(outputDb) * kReferencePeak /
           saturateSample(kReferencePeak * convertDbToAmplitude(driveDb));
  }

  void allocateBuffers() override {
    for (int tap = 0; tap < kTapCount; ++tap) {
      for (int lane = 0; lane < kLaneCount; ++lane) {
        const float time = static_cast<float>(tap) - kTapCount / 2.0f;
        const float phase = static_cast<float>(lane) / kLaneCount;
        upsamplingKernel_[tap][lane] = getKernelValue(time + 1 - phase);
        downsamplingKernel_[tap][lane] = getKernelValue(time + phase) / kLaneCount;
      }
    }
  }

  void clearState() override { channels_[0] = channels_[1] = {}; }

  void updateCoefficients() override {
    for (Channel& channel : channels_) {
      channel.tone.setCutoff(parameters_[kTone] / sampleRate_);
      channel.dcBlocker.setCutoff(kDcCutoffHz / sampleRate_);
    }
  }

  void shapeBlock(Channel& channel) const {
    Ramp4 drives(convertDbToAmplitude(parameters_.getPrevious(kDrive)),
                 convertDbToAmplitude(parameters_[kDrive]), kBlockFrames);
    Ramp4 shapes = parameters_.getRamp(kShape);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      Float4 sums[kLaneCount] = {};
      for (int tap = 0; tap < kTapCount; ++tap) {
        for (int step = 0; step < kLaneCount; ++step)
          sums[step] += upsamplingKernel_[tap] * channel.inputs[frame + step + tap + 1];
      }
      const Float4 drive = drives.getNextValues();
      const Float4 shape = shapes.getNextValues();
      for (int step = 0; step < kLaneCount; ++step) {
        // While the choice is being smoothed it lies between two shapes, which are crossfaded.
        const int lowerShape = static_cast<int>(shape[step]);
        const float blend = shape[step] - static_cast<float>(lowerShape);
        Float4 shaped = applyShape(static_cast<Shape>(lowerShape), sums[step] * drive[step]);
        if (blend > 0)
          shaped +=
              blend * (applyShape(static_cast<Shape>(lowerShape + 1), sums[step] * drive[step]) - shaped);
        channel.shaped[kTapCount + frame + step] = shaped;
      }
    }
  }

  void downsampleBlock(Channel& channel, float* output) const {
    Ramp4 gains(getOutputGain(parameters_.getPrevious(kDrive), parameters_.getPrevious(kOutput)),
                getOutputGain(parameters_[kDrive], parameters_[kOutput]), kBlockFrames);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      Float4 sums[kLaneCount] = {};
      for (int tap = 0; tap < kTapCount; ++tap) {
        for (int step = 0; step < kLaneCount; ++step)
          sums[step] += downsamplingKernel_[tap] * channel.shaped[frame + step + tap];
      }
      const Float4 samples = sumLanesOfEach(sums[0], sums[1], sums[2], sums[3]) * gains.getNextValues();
      store4(output + frame, channel.tone.filterLowPass(channel.dcBlocker.filterHighPass(samples)));
    }
    channel.tone.flushState();
    channel.dcBlocker.flushState();
  }

  void renderBlock(AudioBlock& block, const EffectContext& /*context*/) override {
    for (int index = 0; index < block.channelCount; ++index) {
      Channel& channel = channels_[index];
      float* samples = block.channels[index];
      float wet[kBlockFrames];
      __builtin_memcpy(channel.inputs + kTapCount, samples, sizeof wet);
      shapeBlock(channel);
      downsampleBlock(channel, wet);
      // The dry signal is delayed as much as the two filters delay the wet one.
      __builtin_memcpy(samples, channel.inputs, sizeof wet);
      mixWetSignal(samples, wet, kMix);
      __builtin_memcpy(channel.inputs, channel.inputs + kBlockFrames, kTapCount * sizeof(float));
      __builtin_memcpy(channel.shaped, channel.shaped + kBlockFrames, kTapCount * sizeof(Float4));
    }
  }

  Float4 upsamplingKernel_[kTapCount] = {};
  Float4 downsamplingKernel_[kTapCount] = {};
  Channel channels_[2];
};

}  // namespace

std::unique_ptr<Effect> createDistortion() { return std::unique_ptr<Effect>(new Distortion()); }

}  // namespace tactus
