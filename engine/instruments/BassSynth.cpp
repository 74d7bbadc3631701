// The bass engine: one oscillator that morphs from sine through saw to square, a pitch drop for punch, a
// detuned copy for reese basses, and a sine sub that bypasses the filter and the drive.
#include "dsp/SawOscillator.h"
#include "instruments/SubtractiveSynth.h"
#include "instruments/SynthFactories.h"

namespace tactus {
namespace {

class BassSynth final : public SubtractiveSynth {
 public:
  BassSynth() : SubtractiveSynth(VoiceLayout::mono, listParameterNames(kNames)) {}

 private:
  enum Parameter { kShape = kSubtractiveParameterCount, kReese, kPunch, kPunchTime, kSub };
  static constexpr const char* kNames[] = {"shape", "reese", "punch", "punchTime", "sub"};
  // The detuned copy is faded in over this much detuning.
  static constexpr float kFullReeseCents = 4;

  struct Oscillators {
    uint32_t phases[2] = {};
    uint32_t subPhase = 0;
  };

  struct WaveGains {
    float sine;
    float saw;
    // Subtracting a saw half a cycle later leaves a square.
    float opposedSaw;
  };

  static WaveGains getWaveGains(float shape, float reeseCents, int index) {
    const float copyGain = 0.5f * minFloat(1, reeseCents / kFullReeseCents);
    const float gain = index == 0 ? 1 - copyGain : copyGain;
    const float sawShare = minFloat(1, 2 * shape);
    return {gain * (1 - sawShare), gain * sawShare, -gain * maxFloat(0, 2 * shape - 1)};
  }

  void startOscillators(SynthVoice& voice) override { oscillators_[voice.index] = {}; }

  float getPunchedIncrement(const SynthVoice& voice) const {
    return voice.increment * convertSemitonesToRatio(parameters_[kPunch] * std::exp(-1000 * voice.ageSeconds /
                                                                                    parameters_[kPunchTime]));
  }

  void renderOscillators(SynthVoice& voice) override {
    const float centreIncrement = getPunchedIncrement(voice);
    float* samples = voice.samples[0];
    for (int index = 0; index < (parameters_.isAboveZero(kReese) ? 2 : 1); ++index) {
      const WaveGains start =
          getWaveGains(parameters_.getPrevious(kShape), parameters_.getPrevious(kReese), index);
      const WaveGains end = getWaveGains(parameters_[kShape], parameters_[kReese], index);
      const float increment =
          centreIncrement * convertSemitonesToRatio((index == 0 ? -0.01f : 0.01f) * parameters_[kReese]);
      const PhaseCursor cursor = PhaseCursor::takeBlock(oscillators_[voice.index].phases[index], increment);
      addCycle(sine_.selectCycle(increment), cursor, {start.sine, end.sine, kBlockFrames}, samples);
      saw_.addBlock(cursor, start.saw, end.saw, samples);
      saw_.addBlock(cursor.createOffsetCursor(0.5f, 0.5f), start.opposedSaw, end.opposedSaw, samples);
    }
  }

  void addUnfilteredSignal(SynthVoice& voice) override {
    if (!parameters_.isAboveZero(kSub)) return;
    addOscillator(sine_, oscillators_[voice.index].subPhase, getPunchedIncrement(voice) / 2,
                  parameters_.getRamp(kSub), voice.samples[0]);
  }

  const SawOscillator& saw_ = SawOscillator::getInstance();
  const Wavetable& sine_ = getSineWavetable();
  Oscillators oscillators_[VoicePool::kCapacity];
};

}  // namespace

std::unique_ptr<Instrument> createBassSynth() { return std::unique_ptr<Instrument>(new BassSynth()); }

}  // namespace tactus
