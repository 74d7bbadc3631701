// The wavetable engine: up to seven unison oscillators that scan a family of tables.
#include "instruments/SubtractiveSynth.h"
#include "instruments/SynthFactories.h"
#include "instruments/WavetableBank.h"

namespace tactus {
namespace {

class WavetableSynth final : public SubtractiveSynth {
 public:
  WavetableSynth() : SubtractiveSynth(VoiceLayout::stereo, listParameterNames(kNames)) {}

 private:
  enum Parameter {
    kTable = kSubtractiveParameterCount,
    kPosition,
    kPositionEnvelope,
    kLfoPosition,
    kUnison,
    kDetune,
    kWidth
  };
  static constexpr const char* kNames[] = {"table",  "position", "positionEnvelope", "lfoPosition", "unison",
                                           "detune", "width"};
  static constexpr int kMaximumUnisonCount = 7;
  static constexpr float kLastFrame = WavetableBank::kFrameCount - 1;

  struct Oscillators {
    WavetableFamily family = WavetableFamily::classic;
    int unisonCount = 1;
    // In frames of the table.
    float position = 0;
    uint32_t phases[kMaximumUnisonCount] = {};
  };

  void startOscillators(SynthVoice& voice) override {
    Oscillators& state = oscillators_[voice.index];
    state = {static_cast<WavetableFamily>(parameters_.getChoice(kTable)), parameters_.getChoice(kUnison)};
    // Within a fifth of a cycle, so that the fundamentals do not cancel at the start of a note. Mirrored like
    // the detuning, so that the sum beats in level but not in pitch.
    for (int index = 0; index < state.unisonCount / 2; ++index) {
      const float turns = 0.2f * noise_.getNextSample();
      state.phases[index] = convertToPhase(turns);
      state.phases[state.unisonCount - 1 - index] = convertToPhase(-turns);
    }
  }

  float getTargetPosition(const SynthVoice& voice) const {
    const float modulation = parameters_[kPositionEnvelope] * getFilterEnvelope(voice) +
                             0.5f * parameters_[kLfoPosition] * getLfoValue();
    return clampFloat(parameters_[kPosition] + modulation, 0, 1) * kLastFrame;
  }

  void renderOscillators(SynthVoice& voice) override {
    Oscillators& state = oscillators_[voice.index];
    const float target = getTargetPosition(voice);
    const float start = voice.isFirstBlock ? target : state.position;
    // A block blends one pair of frames, so the position pauses at a frame before it crosses it.
    const float lowerFrame =
        clampFloat(target < start ? std::ceil(start) - 1 : std::floor(start), 0, kLastFrame - 1);
    state.position = clampFloat(target, lowerFrame, lowerFrame + 1);
    const Wavetable& lower = bank_.getFrame(state.family, static_cast<int>(lowerFrame));
    const Wavetable& upper = bank_.getFrame(state.family, static_cast<int>(lowerFrame) + 1);
    const auto unisonCount = static_cast<float>(state.unisonCount);
    const float gain = 1 / std::sqrt(unisonCount);
    const float startBlend = (start - lowerFrame) * gain;
    const float endBlend = (state.position - lowerFrame) * gain;

    for (int index = 0; index < state.unisonCount; ++index) {
      const float spread = state.unisonCount == 1 ? 0 : 2 * static_cast<float>(index) / (unisonCount - 1) - 1;
      // Uneven spacing keeps the oscillators from beating in step.
      const float cents = parameters_[kDetune] * spread * (0.6f + 0.4f * spread * spread);
      const float increment = voice.increment * convertSemitonesToRatio(0.01f * cents);
      // Neighbours in pitch go to opposite sides, so that neither side is sharp or flat.
      const int distanceFromEdge = index < state.unisonCount / 2 ? index : state.unisonCount - 1 - index;
      const float pan = (distanceFromEdge % 2 == 0 ? spread : -spread) * parameters_[kWidth];
      if (startBlend == 0 && endBlend == 0) {
        addPannedOscillator(lower, state.phases[index], increment, {gain, gain, kBlockFrames}, pan, voice);
        continue;
      }
      const float* cycles[2] = {lower.selectCycle(increment), upper.selectCycle(increment)};
      PhaseCursor cursor = PhaseCursor::takeBlock(state.phases[index], increment);
      Ramp4 blends(startBlend, endBlend, kBlockFrames);
      addPannedSamples(pan, voice, [&](int /*frame*/) {
        const Float4 lowerSamples = cursor.readCycle(cycles[0]);
        const Float4 upperSamples = cursor.readCycle(cycles[1]);
        cursor.advanceFrames();
        return lowerSamples * gain + (upperSamples - lowerSamples) * blends.getNextValues();
      });
    }
  }

  const WavetableBank& bank_ = WavetableBank::getInstance();
  Oscillators oscillators_[VoicePool::kCapacity];
};

}  // namespace

std::unique_ptr<Instrument> createWavetableSynth() {
  return std::unique_ptr<Instrument>(new WavetableSynth());
}

}  // namespace tactus
