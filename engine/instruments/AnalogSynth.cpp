// The virtual analog engine: two detuned oscillators, a sub oscillator and noise.
#include "dsp/SawOscillator.h"
#include "instruments/SubtractiveSynth.h"
#include "instruments/SynthFactories.h"

namespace tactus {
namespace {

class AnalogSynth final : public SubtractiveSynth {
 public:
  AnalogSynth() : SubtractiveSynth(VoiceLayout::mono, listParameterNames(kNames)) {}

 private:
  enum Parameter {
    kWave1 = kSubtractiveParameterCount,
    kWave2,
    kBalance,
    kInterval,
    kDetune,
    kPulseWidth,
    kLfoWidth,
    kSub,
    kNoise
  };
  enum class Wave { saw, pulse, triangle, sine };
  static constexpr const char* kNames[] = {"wave1",      "wave2",    "balance", "interval", "detune",
                                           "pulseWidth", "lfoWidth", "sub",     "noise"};
  static constexpr float kNarrowestPulse = 0.04f;

  struct Oscillator {
    Wave wave = Wave::saw;
    uint32_t phase = 0;
  };

  struct Oscillators {
    Oscillator main[2];
    uint32_t subPhase = 0;
    float pulseWidth = 0.5f;
  };

  void startOscillators(SynthVoice& voice) override {
    // The second oscillator of an analog synth runs freely, so no two notes beat alike.
    const uint32_t secondPhase =
        parameters_[kDetune] > 0 ? convertToPhase(0.25f * noise_.getNextSample()) : 0;
    oscillators_[voice.index] = {{{static_cast<Wave>(parameters_.getChoice(kWave1)), 0},
                                  {static_cast<Wave>(parameters_.getChoice(kWave2)), secondPhase}},
                                 0,
                                 getPulseWidth()};
  }

  // The oscillators are twice `detune` apart. In unison the louder one stays nearer the pitch, so an even
  // balance gives minus and plus `detune`; at an interval the first one is exactly in tune.
  void updateCoefficients() override {
    const float spreadSemitones = 0.02f * parameters_[kDetune];
    const float firstSemitones = parameters_[kInterval] == 0 ? -spreadSemitones * parameters_[kBalance] : 0;
    pitchRatios_[0] = convertSemitonesToRatio(firstSemitones);
    pitchRatios_[1] = convertSemitonesToRatio(firstSemitones + spreadSemitones + parameters_[kInterval]);
  }

  float getPulseWidth() const {
    const float sweep = parameters_[kLfoWidth] > 0 ? 0.4f * parameters_[kLfoWidth] * getLfoValue() : 0;
    return clampFloat(parameters_[kPulseWidth] + sweep, kNarrowestPulse, 1 - kNarrowestPulse);
  }

  void renderOscillators(SynthVoice& voice) override {
    Oscillators& state = oscillators_[voice.index];
    float* samples = voice.samples[0];
    const float startWidth = state.pulseWidth;
    state.pulseWidth = getPulseWidth();
    for (int index = 0; index < 2; ++index) {
      const float startGain =
          index == 0 ? 1 - parameters_.getPrevious(kBalance) : parameters_.getPrevious(kBalance);
      const float endGain = index == 0 ? 1 - parameters_[kBalance] : parameters_[kBalance];
      if (startGain == 0 && endGain == 0) continue;
      Oscillator& oscillator = state.main[index];
      const float increment = voice.increment * pitchRatios_[index];
      const PhaseCursor cursor = PhaseCursor::takeBlock(oscillator.phase, increment);
      if (oscillator.wave == Wave::triangle || oscillator.wave == Wave::sine) {
        const Wavetable& table = oscillator.wave == Wave::sine ? sine_ : triangle_;
        addCycle(table.selectCycle(increment), cursor, {startGain, endGain, kBlockFrames}, samples);
        continue;
      }
      saw_.addBlock(cursor, startGain, endGain, samples);
      // A pulse is the difference of two saws.
      if (oscillator.wave == Wave::pulse) {
        saw_.addBlock(cursor.createOffsetCursor(startWidth, state.pulseWidth), -startGain, -endGain, samples);
      }
    }
    if (parameters_.isAboveZero(kSub))
      addOscillator(triangle_, state.subPhase, voice.increment / 2, parameters_.getRamp(kSub), samples);
    if (parameters_.isAboveZero(kNoise)) addNoiseBlock(noise_, parameters_.getRamp(kNoise), samples);
  }

  const SawOscillator& saw_ = SawOscillator::getInstance();
  const Wavetable& triangle_ = getTriangleWavetable();
  const Wavetable& sine_ = getSineWavetable();
  Oscillators oscillators_[VoicePool::kCapacity];
  float pitchRatios_[2] = {1, 1};
};

}  // namespace

std::unique_ptr<Instrument> createAnalogSynth() { return std::unique_ptr<Instrument>(new AnalogSynth()); }

}  // namespace tactus
