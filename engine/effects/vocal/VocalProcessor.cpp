// A vocal chain: high-pass, gate and de-esser; then formant shift, robot, harmony, doubler and telephone.
// The readout is the de-esser's cut in dB.
#include "dsp/StereoGain.h"
#include "effects/EffectFactories.h"
#include "effects/SmoothedEffect.h"
#include "effects/vocal/GrainShifter.h"
#include "effects/vocal/ScaleSnapper.h"

namespace tactus {
namespace {

// One filter over both channels, whose coefficients glide from block to block.
class GlidingFilter {
 public:
  void filterBlock(AudioBlock& block, const SvfCoefficients& coefficients) {
    filterChannels(block, states_, hasRun_ ? previous_ : coefficients, coefficients);
    previous_ = coefficients;
    hasRun_ = true;
  }

 private:
  SvfState states_[2];
  SvfCoefficients previous_;
  bool hasRun_ = false;
};

float measureBlockPower(const AudioBlock& block) {
  Float4 squares = {};
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
    squares += load4(block.channels[0] + frame) * load4(block.channels[0] + frame);
  return sumLanes(squares);
}

class VocalProcessor final : public SmoothedEffect {
 public:
  VocalProcessor() : SmoothedEffect(listParameterNames(kNames)) {
    parameters_.addNames(listParameterNames(ScaleSnapper::kNames));
    parameters_.smoothByRatio(kHighPass);
  }

  int getLatencyFrames() const override { return history_.getLatencyFrames(); }
  int getMemoryFrames() const override { return 2 * history_.getLatencyFrames() + gate_->getMemoryFrames(); }
  float getReadout() const override { return deEssDb_; }

 private:
  enum Parameter {
    kHighPass,
    kGate,
    kDeEss,
    kFormant,
    kRobot,
    kHarmony,
    kInterval,
    kDoubler,
    kTelephone,
    kFirstScaleParameter
  };
  static constexpr const char* kNames[] = {"highPass", "gate",     "deEss",   "formant",  "robot",
                                           "harmony",  "interval", "doubler", "telephone"};
  // For each choice of `interval`: the semitones that it has in a major scale, and the other size that it may
  // take.
  static constexpr int kIntervalSemitones[][2] = {{4, 3}, {7, 6}, {12, 12}, {-3, -4}, {-5, -6}, {-12, -12}};
  static constexpr float kSibilanceHz = 5000;
  static constexpr float kDeEssCentreHz = 7500;
  static constexpr float kLargestDeEssDb = 15;
  static constexpr float kDoublerDelaysMs[] = {17, 26};
  static constexpr float kDoublerRatesHz[] = {0.53f, 0.79f};
  static constexpr float kDoublerDepthMs = 1.4f;

  void allocateBuffers() override {
    history_.prepareBuffers(sampleRate_);
    gate_->prepareBuffers(sampleRate_, 0);
  }

  void clearState() override {
    history_.resetState();
    lead_.resetState(history_);
    harmony_.resetState(history_);
    snapper_.forgetNote();
    gate_->resetState();
    highPass_ = sibilance_ = deEsser_ = telephoneLow_ = telephoneHigh_ = {};
    deEssDb_ = sibilantPower_ = totalPower_ = doublerPhases_[0] = doublerPhases_[1] = 0;
  }

  void updateCoefficients() override {
    snapper_.updateScale(parameters_, kFirstScaleParameter);
    // Threshold, range, attack, hold and release.
    const float gateValues[] = {parameters_[kGate], -40, 1, 120, 150};
    gate_->setParameters(gateValues);
  }

  void renderBlock(AudioBlock& block, const EffectContext& context) override {
    highPass_.filterBlock(block, designHighPass(parameters_[kHighPass] / sampleRate_, 0.7071f));
    gate_->processBlock(block, context);
    reduceSibilance(block);
    history_.addBlock(block);
    lead_.renderBlock(history_, convertSemitonesToRatio(parameters_[kFormant]), block,
                      [this](float pitch, float) { return getRobotShift(pitch); });
    if (parameters_.isAboveZero(kHarmony)) addHarmony(block);
    if (parameters_.isAboveZero(kDoubler)) addDoubles(block);
    if (parameters_.isAboveZero(kTelephone)) applyTelephone(block);
  }

  // The cut follows the share of the voice's power that is sibilant, so it needs no threshold.
  void reduceSibilance(AudioBlock& block) {
    AudioBlock highs = block;
    highs.channelCount = 1;
    sibilance_.filterBlock(highs, designHighPass(kSibilanceHz / sampleRate_, 0.7071f));
    sibilantPower_ = flushToZero(mixLinear(sibilantPower_, measureBlockPower(highs), 0.4f));
    totalPower_ = flushToZero(mixLinear(totalPower_, measureBlockPower(block), 0.4f));
    const float share = totalPower_ > 0 ? sibilantPower_ / totalPower_ : 0;
    const float targetDb = kLargestDeEssDb * parameters_[kDeEss] * clampFloat((share - 0.15f) / 0.45f, 0, 1);
    deEssDb_ = flushToZero(mixLinear(deEssDb_, targetDb, targetDb > deEssDb_ ? 0.6f : 0.08f));
    deEsser_.filterBlock(block, designBell(kDeEssCentreHz / sampleRate_, 0.7f, -deEssDb_));
  }

  // At full strength, every note becomes the key's root between C3 and B3.
  float getRobotShift(float pitch) const {
    constexpr int kLowestRobotPitch = 48;
    return pitch < 0 ? 0
                     : (static_cast<float>(kLowestRobotPitch + parameters_.getChoice(kFirstScaleParameter)) -
                        pitch) *
                           parameters_[kRobot];
  }

  void addHarmony(AudioBlock& block) {
    AudioBlock voice;
    harmony_.renderBlock(history_, 1, voice, [this](float pitch, float) {
      if (pitch < 0) {
        snapper_.forgetNote();
        return 0.0f;
      }
      const int note = snapper_.snapPitch(pitch);
      const int* sizes = kIntervalSemitones[parameters_.getChoice(kInterval)];
      if (snapper_.containsNote(note + sizes[0])) return static_cast<float>(sizes[0]);
      if (snapper_.containsNote(note + sizes[1])) return static_cast<float>(sizes[1]);
      return static_cast<float>(snapper_.moveByDegrees(note + sizes[0], sizes[0] > 0 ? 1 : -1) - note);
    });
    addScaledBlock(voice, parameters_.getPrevious(kHarmony), parameters_[kHarmony], block);
  }

  // One copy on each side, each a little late and slowly drifting in pitch.
  void addDoubles(AudioBlock& block) {
    const float upmixGain = block.channelCount == 1 ? kMonoToStereoGain : 1;
    block.convertToStereo();
    for (int side = 0; side < 2; ++side) {
      const auto getDelay = [&] {
        return static_cast<float>(history_.getLatencyFrames()) +
               convertMsToFrames(kDoublerDelaysMs[side] + kDoublerDepthMs * getSine(doublerPhases_[side]));
      };
      const float startDelay = getDelay();
      doublerPhases_[side] =
          getFraction(doublerPhases_[side] + kDoublerRatesHz[side] * kBlockFrames / sampleRate_);
      const float delayStep = (getDelay() - startDelay) / kBlockFrames;
      float samples[kBlockFrames];
      for (int frame = 0; frame < kBlockFrames; ++frame) {
        samples[frame] = history_.readSample(std::min(side, history_.getChannelCount() - 1), frame,
                                             startDelay + delayStep * static_cast<float>(frame));
      }
      addScaledSamples(samples, parameters_.getPrevious(kDoubler) * upmixGain,
                       parameters_[kDoubler] * upmixGain, block.channels[side]);
    }
  }

  // The band of a telephone line, 400 Hz to 3 kHz, lightly overdriven.
  void applyTelephone(AudioBlock& block) {
    AudioBlock wet = block;
    telephoneLow_.filterBlock(wet, designHighPass(450 / sampleRate_, 1));
    for (float* samples : wet.channels) {
      for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
        store4(samples + frame, 0.4f * saturate4(3 * load4(samples + frame)));
    }
    telephoneHigh_.filterBlock(wet, designLowPass(2800 / sampleRate_, 1.2f));
    for (int channel = 0; channel < block.channelCount; ++channel)
      mixWetSignal(block.channels[channel], wet.channels[channel], kTelephone);
  }

  std::unique_ptr<Effect> gate_ = createGate();
  VoiceHistory history_;
  GrainShifter lead_;
  GrainShifter harmony_;
  ScaleSnapper snapper_;
  GlidingFilter highPass_;
  GlidingFilter sibilance_;
  GlidingFilter deEsser_;
  GlidingFilter telephoneLow_;
  GlidingFilter telephoneHigh_;
  float sibilantPower_ = 0;
  float totalPower_ = 0;
  float deEssDb_ = 0;
  float doublerPhases_[2] = {};
};

}  // namespace

std::unique_ptr<Effect> createVocalProcessor() { return std::unique_ptr<Effect>(new VocalProcessor()); }

}  // namespace tactus
