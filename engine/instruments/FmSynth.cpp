// The FM engine: four sine operators in eight algorithms, each with its own envelope, and feedback on the
// fourth.
#include "dsp/OnePoleFilter.h"
#include "dsp/Wavetable.h"
#include "instruments/Synth.h"
#include "instruments/SynthFactories.h"

namespace tactus {
namespace {

class FmSynth final : public Synth {
 public:
  FmSynth() : Synth(VoiceLayout::mono) { parameters_.addNames(listParameterNames(kNames)); }

 private:
  enum Parameter {
    kAlgorithm = kSynthParameterCount,
    kDepth,
    kFeedback,
    kDetune,
    kModulatorAttack,
    kFirstOperatorParameter
  };
  enum OperatorParameter { kRatio, kOperatorLevel, kOperatorDecay, kOperatorSustain, kParametersPerOperator };
  static constexpr const char* kNames[] = {
      "algorithm", "depth",      "feedback",   "detune",   "modulatorAttack", "op1Ratio",   "op1Level",
      "op1Decay",  "op1Sustain", "op2Ratio",   "op2Level", "op2Decay",        "op2Sustain", "op3Ratio",
      "op3Level",  "op3Decay",   "op3Sustain", "op4Ratio", "op4Level",        "op4Decay",   "op4Sustain"};
  static constexpr int kOperatorCount = 4;
  // Bit n of an entry: that operator modulates operator n + 1. An operator with no target is a carrier.
  static constexpr int kTargets[][kOperatorCount] = {
      {0, 0b001, 0b010, 0b100},  // 4 > 3 > 2 > 1
      {0, 0b001, 0b010, 0b010},  // (3 + 4) > 2 > 1
      {0, 0b001, 0b001, 0b100},  // (2 + (4 > 3)) > 1
      {0, 0b001, 0, 0b100},      // 2 > 1, 4 > 3
      {0, 0b001, 0b001, 0b001},  // (2 + 3 + 4) > 1
      {0, 0, 0, 0b111},          // 4 > each of 1, 2, 3
      {0, 0, 0, 0b100},          // 1, 2, 4 > 3
      {0, 0, 0, 0},              // 1, 2, 3, 4
  };
  static constexpr float kDetuneDirections[kOperatorCount] = {0, 1, -0.5f, 0.5f};
  // The modulation index in radians at full level and the default depth of 50%.
  static constexpr float kFullIndex = 8;
  static constexpr float kFullFeedbackRadians = 1.4f;
  static constexpr int kFeedbackIterationCount = 4;
  // Modulators and feedback are turned down where their sidebands would pass this many cycles per frame.
  static constexpr float kSidebandLimit = 0.35f;
  static constexpr float kDcCutoffHz = 12;

  struct Operator {
    uint32_t phase = 0;
    Envelope envelope;
    float gain = 0;
  };

  struct Operators {
    int algorithm = 0;
    Operator operators[kOperatorCount];
    OnePoleFilter dcBlocker;
  };

  float getOperatorValue(int index, OperatorParameter parameter) const {
    return parameters_[kFirstOperatorParameter + index * kParametersPerOperator + parameter];
  }

  void startVoice(SynthVoice& voice) override {
    Operators& state = states_[voice.index];
    state = {};
    state.algorithm = parameters_.getChoice(kAlgorithm);
    state.dcBlocker.setCutoff(kDcCutoffHz / sampleRate_);
  }

  // A carrier's amplitude, or a modulator's phase deviation in turns.
  float advanceOperatorGain(const SynthVoice& voice, int index, bool isCarrier, float increment) {
    const EnvelopeShape shape = EnvelopeShape::create(
        isCarrier ? 0 : parameters_[kModulatorAttack], getOperatorValue(index, kOperatorDecay),
        getOperatorValue(index, kOperatorSustain), 0, sampleRate_);
    const float envelope = states_[voice.index].operators[index].envelope.advanceBlock(shape, true);
    const float level = getOperatorValue(index, kOperatorLevel);
    if (isCarrier) return increment < kMaximumIncrement ? level * envelope : 0;
    const float depth = (2 * parameters_[kDepth] + 0.5f * expression_.modulation) *
                        mixLinear(1, voice.note.velocity, parameters_[kVelocity]);
    const float highestIndex = maxFloat(0, 0.6f * (kSidebandLimit / increment - 1));
    return minFloat(kFullIndex * level * level * depth, highestIndex) * envelope / kTurnRadians;
  }

  // Solves y = sin(phase + feedback * y) by iteration. A one-sample loop could not be vectorized.
  static Float4 getFeedbackSine(Float4 turns, Float4 feedbackTurns) {
    Float4 output = getSine4(turns);
    for (int iteration = 0; iteration < kFeedbackIterationCount; ++iteration)
      output = getSine4(turns + feedbackTurns * output);
    return output;
  }

  // `modulation` holds the summed phase modulation of each operator.
  void renderOperator(SynthVoice& voice, int index, float (&modulation)[kOperatorCount][kBlockFrames]) {
    Operator& state = states_[voice.index].operators[index];
    const int targets = kTargets[states_[voice.index].algorithm][index];
    const float increment = voice.increment * getOperatorValue(index, kRatio) *
                            convertSemitonesToRatio(0.01f * parameters_[kDetune] * kDetuneDirections[index]);
    const float gain = advanceOperatorGain(voice, index, targets == 0, increment);
    const float startGain = voice.isFirstBlock ? gain : state.gain;
    state.gain = gain;
    PhaseCursor cursor = PhaseCursor::takeBlock(state.phase, increment);
    if (startGain == 0 && gain == 0) return;

    const bool hasFeedback = index == kOperatorCount - 1 && parameters_.isAboveZero(kFeedback);
    Ramp4 feedback = parameters_.getRamp(
        kFeedback, minFloat(1, kSidebandLimit / (16 * increment)) * kFullFeedbackRadians / kTurnRadians);
    Ramp4 gains(startGain, gain, kBlockFrames);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 turns = cursor.getTurns() + load4(modulation[index] + frame);
      const Float4 output =
          (hasFeedback ? getFeedbackSine(turns, feedback.getNextValues()) : getSine4(turns)) *
          gains.getNextValues();
      cursor.advanceFrames();
      if (targets == 0) store4(voice.samples[0] + frame, load4(voice.samples[0] + frame) + output);
      for (int target = 0; target < index; ++target) {
        if ((targets & (1 << target)) != 0)
          store4(modulation[target] + frame, load4(modulation[target] + frame) + output);
      }
    }
  }

  void renderVoices() override {
    for (SynthVoice* voice : voices_) {
      float modulation[kOperatorCount][kBlockFrames] = {};
      for (int index = kOperatorCount - 1; index >= 0; --index) renderOperator(*voice, index, modulation);
      OnePoleFilter& dcBlocker = states_[voice->index].dcBlocker;
      float* samples = voice->samples[0];
      for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
        store4(samples + frame, dcBlocker.filterHighPass(load4(samples + frame)));
      dcBlocker.flushState();
    }
  }

  Operators states_[VoicePool::kCapacity];
};

}  // namespace

std::unique_ptr<Instrument> createFmSynth() { return std::unique_ptr<Instrument>(new FmSynth()); }

}  // namespace tactus
