// The pad engine: an ensemble of six players across the stereo field, each drifting slowly in pitch and level
// at a rate of its own, with two more an octave up and a layer of breath.
#include "instruments/SubtractiveSynth.h"
#include "instruments/SynthFactories.h"
#include "instruments/WavetableBank.h"

namespace tactus {
namespace {

class PadSynth final : public SubtractiveSynth {
 public:
  PadSynth() : SubtractiveSynth(VoiceLayout::stereo, listParameterNames(kNames)) {}

 private:
  enum Parameter {
    kTimbre = kSubtractiveParameterCount,
    kEnsemble,
    kMovement,
    kMovementRate,
    kShimmer,
    kAir,
    kWidth
  };
  static constexpr const char* kNames[] = {"timbre",  "ensemble", "movement", "movementRate",
                                           "shimmer", "air",      "width"};
  static constexpr float kPlayerGain = 0.4f;
  static constexpr float kDriftCents = 3;
  // The quick, shallow vibrato of a string machine's chorus, relative to the ensemble's detuning.
  static constexpr float kFlutterRatio = 0.35f;
  static constexpr float kFlutterHz = 5.3f;
  static constexpr float kAirGain = 0.25f;

  struct Placement {
    float detune;
    float pan;
    float rateRatio;
    bool isShimmer;
  };
  static constexpr int kPlayerCount = 8;
  static constexpr Placement kPlacements[kPlayerCount] = {
      {-1, -0.6f, 0.83f, false},   {-0.55f, 1, 1.19f, false}, {-0.17f, -0.25f, 0.61f, false},
      {0.19f, 0.25f, 1, false},    {0.58f, -1, 1.37f, false}, {0.95f, 0.6f, 0.73f, false},
      {-0.4f, -0.8f, 1.61f, true}, {0.4f, 0.8f, 1.09f, true}};

  // Even players take the first frame of the family, odd players the second.
  struct Timbre {
    WavetableFamily family;
    int frameIndices[2];
  };
  // Strings, choir, glass, hollow, organ, warm.
  static constexpr Timbre kTimbres[] = {
      {WavetableFamily::classic, {2, 2}}, {WavetableFamily::vowels, {2, 3}},
      {WavetableFamily::glass, {2, 3}},   {WavetableFamily::reed, {0, 1}},
      {WavetableFamily::organ, {3, 4}},   {WavetableFamily::classic, {1, 2}}};

  struct Player {
    const Wavetable* table = nullptr;
    uint32_t phase = 0;
    float driftPhase = 0;
    float flutterPhase = 0;
    float gain = 0;
  };

  void startOscillators(SynthVoice& voice) override {
    const Timbre& timbre = kTimbres[parameters_.getChoice(kTimbre)];
    for (int index = 0; index < kPlayerCount; ++index) {
      const Wavetable& table = bank_.getFrame(timbre.family, timbre.frameIndices[index % 2]);
      players_[voice.index][index] = {&table, convertToPhase(0.35f * noise_.getNextSample()),
                                      noise_.getNextFraction(), noise_.getNextFraction()};
    }
  }

  void renderPlayer(SynthVoice& voice, const Placement& placement, Player& player) const {
    player.driftPhase =
        getFraction(player.driftPhase + placement.rateRatio * parameters_[kMovementRate] * getBlockSeconds());
    player.flutterPhase =
        getFraction(player.flutterPhase + (kFlutterHz + placement.rateRatio) * getBlockSeconds());
    const Float4 waves =
        getSine4(Float4{player.driftPhase, player.driftPhase + 0.25f, player.flutterPhase, 0});
    const float movement = parameters_[kMovement];
    const float startGain = player.gain;
    player.gain = kPlayerGain * (1 + 0.7f * movement * waves[1]) *
                  (placement.isShimmer ? 1.5f * parameters_[kShimmer] : 1);
    if (startGain == 0 && player.gain == 0) return;

    const float cents = parameters_[kEnsemble] * (placement.detune + kFlutterRatio * waves[2]) +
                        kDriftCents * movement * waves[0];
    const float increment =
        voice.increment * convertSemitonesToRatio(0.01f * cents + (placement.isShimmer ? 12.0f : 0.0f));
    addPannedOscillator(*player.table, player.phase, increment, {startGain, player.gain, kBlockFrames},
                        placement.pan * parameters_[kWidth], voice);
  }

  void renderOscillators(SynthVoice& voice) override {
    for (int index = 0; index < kPlayerCount; ++index)
      renderPlayer(voice, kPlacements[index], players_[voice.index][index]);
    if (!parameters_.isAboveZero(kAir)) return;
    for (float* samples : voice.samples) addNoiseBlock(noise_, parameters_.getRamp(kAir, kAirGain), samples);
  }

  const WavetableBank& bank_ = WavetableBank::getInstance();
  Player players_[VoicePool::kCapacity][kPlayerCount];
};

}  // namespace

std::unique_ptr<Instrument> createPadSynth() { return std::unique_ptr<Instrument>(new PadSynth()); }

}  // namespace tactus
