// A reverb: all-pass diffusers into a feedback delay network of eight modulated, damped lines.
// Every delay is longer than a block, so each stage works on four consecutive frames at once.
#include "dsp/DelayLine.h"
#include "dsp/OnePoleFilter.h"
#include "effects/EffectFactories.h"
#include "effects/SmoothedEffect.h"

namespace tactus {
namespace {

class Reverb final : public SmoothedEffect {
 public:
  Reverb() : SmoothedEffect(listParameterNames(kNames)) {}

  int getMemoryFrames() const override {
    return static_cast<int>(convertMsToFrames(kMaximumPreDelayMs + 2 * kLineMs[kLineCount - 1]));
  }

 private:
  enum Parameter { kSize, kDecay, kDamping, kPreDelay, kLowCut, kWidth, kMix };
  static constexpr const char* kNames[] = {"size", "decay", "damping", "preDelay", "lowCut", "width", "mix"};
  static constexpr int kLineCount = 8;
  static constexpr int kDiffuserCount = 5;
  // At full size. No two lengths have a simple ratio.
  static constexpr float kLineMs[kLineCount] = {41.3f, 49.9f, 57.7f, 67.1f, 78.7f, 89.3f, 103.9f, 118.1f};
  static constexpr float kModulationHz[kLineCount] = {0.71f, 0.93f, 0.53f, 1.13f, 0.61f, 0.83f, 0.43f, 1.03f};
  static constexpr float kDiffuserMs[2][kDiffuserCount] = {{1.7f, 3.1f, 4.7f, 7.3f, 11.3f},
                                                           {1.9f, 2.9f, 5.3f, 7.9f, 10.7f}};
  static constexpr float kDiffusion = 0.62f;
  static constexpr float kSmallestSizeRatio = 0.22f;
  // Detunes each pass by about 2 cents, which blurs the network's modes without an audible vibrato.
  static constexpr float kModulationMs = 0.25f;
  static constexpr float kMaximumPreDelayMs = 200;
  // Per block. A moving delay bends the pitch, so size and pre-delay glide slowly.
  static constexpr float kMaximumGlideFrames = 16;
  // At full damping, this frequency decays 1 + kMaximumExtraDecay times as fast as the lows.
  static constexpr float kDampingHz = 6000;
  static constexpr float kMaximumExtraDecay = 4;
  // The diffused input fills the gap before the first line sounds.
  static constexpr float kEarlyGain = 0.3f;
  // 1 / sqrt(kLineCount), which makes the Hadamard matrix lossless.
  static constexpr float kMatrixGain = 0.35355339f;

  struct Input {
    BlockDelayLine preDelay;
    BlockDelayLine diffusers[kDiffuserCount];
    OnePoleFilter lowCut;
  };

  struct Line {
    BlockDelayLine delay;
    OnePoleFilter damping;
    float lengthFrames = 0;
    float delayFrames = 0;
    float gain = 0;
    float previousGain = 0;
    float phase = 0;
  };

  int getDiffuserFrames(int channel, int index) const {
    return static_cast<int>(maxFloat(kBlockFrames, convertMsToFrames(kDiffuserMs[channel][index])));
  }

  void allocateBuffers() override {
    for (int channel = 0; channel < 2; ++channel) {
      inputs_[channel].preDelay.allocateFrames(static_cast<int>(convertMsToFrames(kMaximumPreDelayMs)) +
                                               kBlockFrames);
      for (int index = 0; index < kDiffuserCount; ++index)
        inputs_[channel].diffusers[index].allocateFrames(getDiffuserFrames(channel, index));
    }
    for (int index = 0; index < kLineCount; ++index) {
      lines_[index].delay.allocateFrames(static_cast<int>(convertMsToFrames(kLineMs[index] + kModulationMs)));
    }
  }

  void clearState() override {
    for (Input& input : inputs_) {
      input.preDelay.clearSamples();
      input.lowCut.clearState();
      for (BlockDelayLine& diffuser : input.diffusers) diffuser.clearSamples();
    }
    for (Line& line : lines_) {
      line.delay.clearSamples();
      line.damping.clearState();
      line.phase = 0;
    }
  }

  void updateCoefficients() override {
    for (Input& input : inputs_) input.lowCut.setCutoff(parameters_[kLowCut] / sampleRate_);
    float meanPowerGain = 0;
    for (int index = 0; index < kLineCount; ++index) {
      Line& line = lines_[index];
      line.lengthFrames =
          convertMsToFrames(kLineMs[index]) * mixLinear(kSmallestSizeRatio, 1, parameters_[kSize]);
      const float lossDb = 60 * line.lengthFrames / (parameters_[kDecay] * sampleRate_);
      line.gain = convertDbToAmplitude(-lossDb);
      line.damping.setPole(OnePoleFilter::findPole(lossDb * kMaximumExtraDecay * parameters_[kDamping],
                                                   kDampingHz / sampleRate_));
      meanPowerGain += line.gain * line.gain / kLineCount;
      if (!parameters_.isFirstBlock()) continue;
      line.delayFrames = line.lengthFrames;
      line.previousGain = line.gain;
    }
    // An exponent of 0.5 would hold the tail's energy constant; less lets long tails grow a little.
    inputGain_ = std::pow(1 - meanPowerGain, 0.35f);
  }

  static float glideDelay(float currentFrames, float targetFrames) {
    return clampFloat(targetFrames, currentFrames - kMaximumGlideFrames, currentFrames + kMaximumGlideFrames);
  }

  static void diffuseBlock(BlockDelayLine& diffuser, int delayFrames, float* samples) {
    const float* delayed = diffuser.getDelayedFrames(delayFrames);
    float stored[kBlockFrames];
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 sum = flushToZero4(load4(samples + frame) + kDiffusion * load4(delayed + frame));
      store4(samples + frame, load4(delayed + frame) - kDiffusion * sum);
      store4(stored + frame, sum);
    }
    diffuser.writeBlock(stored);
  }

  void diffuseInput(const AudioBlock& block, AudioBlock& diffused) {
    const float targetFrames = std::floor(convertMsToFrames(parameters_[kPreDelay])) + kBlockFrames;
    const float startFrames = parameters_.isFirstBlock() ? targetFrames : preDelayFrames_;
    preDelayFrames_ = glideDelay(startFrames, targetFrames);
    for (int channel = 0; channel < 2; ++channel) {
      Input& input = inputs_[channel];
      float* samples = diffused.channels[channel];
      input.preDelay.writeBlock(block.channels[channel]);
      input.preDelay.readGliding(startFrames, preDelayFrames_, samples);
      for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
        store4(samples + frame, input.lowCut.filterHighPass(load4(samples + frame)));
      input.lowCut.flushState();
      for (int index = 0; index < kDiffuserCount; ++index)
        diffuseBlock(input.diffusers[index], getDiffuserFrames(channel, index), samples);
    }
  }

  void readLine(int index, float* samples) {
    Line& line = lines_[index];
    line.phase = getFraction(line.phase + kModulationHz[index] * kBlockFrames / sampleRate_);
    const float startFrames = line.delayFrames;
    line.delayFrames =
        glideDelay(startFrames, line.lengthFrames + convertMsToFrames(kModulationMs) * getSine(line.phase));
    line.delay.readGliding(startFrames, line.delayFrames, samples);
    OnePoleFilter damping = line.damping;
    Ramp4 gains(line.previousGain * kMatrixGain, line.gain * kMatrixGain, kBlockFrames);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      store4(samples + frame, damping.filterLowPass(load4(samples + frame)) * gains.getNextValues());
    }
    damping.flushState();
    line.damping = damping;
    line.previousGain = line.gain;
  }

  static void applyHadamardMatrix(Float4 (&values)[kLineCount]) {
    // Three rounds of the same butterfly, which mixes neighbours and sorts sums before differences.
    for (int round = 0; round < 3; ++round) {
      const Float4 mixed[kLineCount] = {values[0] + values[1], values[2] + values[3], values[4] + values[5],
                                        values[6] + values[7], values[0] - values[1], values[2] - values[3],
                                        values[4] - values[5], values[6] - values[7]};
      for (int index = 0; index < kLineCount; ++index) values[index] = mixed[index];
    }
  }

  void renderBlock(AudioBlock& block, const EffectContext& /*context*/) override {
    block.convertToStereo();
    diffuseInput(block, wet_);
    float lineSamples[kLineCount][kBlockFrames];
    for (int index = 0; index < kLineCount; ++index) readLine(index, lineSamples[index]);

    Ramp4 width = parameters_.getRamp(kWidth);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 inputs[2] = {load4(wet_.channels[0] + frame), load4(wet_.channels[1] + frame)};
      Float4 values[kLineCount];
      for (int index = 0; index < kLineCount; ++index) values[index] = load4(lineSamples[index] + frame);
      applyHadamardMatrix(values);
      // Two orthogonal rows of the matrix give two uncorrelated outputs, each with every line in it.
      const Float4 left = values[2] + kEarlyGain * inputs[0];
      const Float4 right = values[5] + kEarlyGain * inputs[1];
      const Float4 side = 0.5f * (left - right) * width.getNextValues();
      store4(wet_.channels[0] + frame, 0.5f * (left + right) + side);
      store4(wet_.channels[1] + frame, 0.5f * (left + right) - side);
      // Rotating the rows keeps the symmetric matrix from undoing itself on the next pass.
      for (int index = 0; index < kLineCount; ++index) {
        store4(lineSamples[index] + frame,
               flushToZero4(values[(index + 3) % kLineCount] + inputGain_ * inputs[index % 2]));
      }
    }
    for (int index = 0; index < kLineCount; ++index) lines_[index].delay.writeBlock(lineSamples[index]);
    for (int channel = 0; channel < 2; ++channel)
      mixWetSignal(block.channels[channel], wet_.channels[channel], kMix);
  }

  AudioBlock wet_;
  Input inputs_[2];
  Line lines_[kLineCount];
  float preDelayFrames_ = kBlockFrames;
  float inputGain_ = 0;
};

}  // namespace

std::unique_ptr<Effect> createReverb() { return std::unique_ptr<Effect>(new Reverb()); }

}  // namespace tactus
