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

  // The players' controls are computed four at a time, one player in each lane.
  struct Placements {
    Float4 detunes;
    Float4 pans;
    Float4 rateRatios;
    // 1 for a shimmer player, 0 for the others.
    Float4 octaves;
  };
  static constexpr int kGroupCount = 2;
  static constexpr Placements kPlacements[kGroupCount] = {
      {{-1, -0.55f, -0.17f, 0.19f}, {-0.6f, 1, -0.25f, 0.25f}, {0.83f, 1.19f, 0.61f, 1}, {0, 0, 0, 0}},
      {{0.58f, 0.95f, -0.4f, 0.4f}, {-1, 0.6f, -0.8f, 0.8f}, {1.37f, 0.73f, 1.61f, 1.09f}, {0, 0, 1, 1}}};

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

  struct PlayerGroup {
    const Wavetable* tables[kLaneCount] = {};
    uint32_t phases[kLaneCount] = {};
    Float4 driftPhases = {};
    Float4 flutterPhases = {};
    Float4 gains = {};
  };

  void startOscillators(SynthVoice& voice) override {
    const Timbre& timbre = kTimbres[parameters_.getChoice(kTimbre)];
    for (PlayerGroup& group : groups_[voice.index]) {
      group.gains = Float4{};
      for (int lane = 0; lane < kLaneCount; ++lane) {
        group.tables[lane] = &bank_.getFrame(timbre.family, timbre.frameIndices[lane % 2]);
        group.phases[lane] = convertToPhase(0.35f * noise_.getNextSample());
        group.driftPhases[lane] = noise_.getNextFraction();
        group.flutterPhases[lane] = noise_.getNextFraction();
      }
    }
  }

  // In turns, from -0.5 to 0.5.
  Float4 advancePhases(Float4 phases, Float4 ratesHz) const {
    const Float4 advanced = phases + ratesHz * getBlockSeconds();
    return advanced - round4(advanced);
  }

  void renderGroup(SynthVoice& voice, const Placements& placements, PlayerGroup& group) const {
    group.driftPhases = advancePhases(group.driftPhases, placements.rateRatios * parameters_[kMovementRate]);
    group.flutterPhases = advancePhases(group.flutterPhases, placements.rateRatios + kFlutterHz);
    const float movement = parameters_[kMovement];
    const Float4 startGains = group.gains;
    group.gains = kPlayerGain * (1 + 0.7f * movement * getSine4(group.driftPhases + 0.25f)) *
                  (1 - placements.octaves + 1.5f * parameters_[kShimmer] * placements.octaves);
    const Float4 cents =
        parameters_[kEnsemble] * (placements.detunes + kFlutterRatio * getSine4(group.flutterPhases)) +
        kDriftCents * movement * getSine4(group.driftPhases);
    const Float4 increments = voice.increment * exponentiate4(cents * (1.0f / 1200) + placements.octaves);
    for (int lane = 0; lane < kLaneCount; ++lane) {
      if (startGains[lane] == 0 && group.gains[lane] == 0) continue;
      addPannedOscillator(*group.tables[lane], group.phases[lane], increments[lane],
                          {startGains[lane], group.gains[lane], kBlockFrames},
                          placements.pans[lane] * parameters_[kWidth], voice);
    }
  }

  void renderOscillators(SynthVoice& voice) override {
    for (int index = 0; index < kGroupCount; ++index)
      renderGroup(voice, kPlacements[index], groups_[voice.index][index]);
    if (!parameters_.isAboveZero(kAir)) return;
    for (float* samples : voice.samples) addNoiseBlock(noise_, parameters_.getRamp(kAir, kAirGain), samples);
  }

  const WavetableBank& bank_ = WavetableBank::getInstance();
  PlayerGroup groups_[VoicePool::kCapacity][kGroupCount];
};

}  // namespace

std::unique_ptr<Instrument> createPadSynth() { return std::unique_ptr<Instrument>(new PadSynth()); }

}  // namespace tactus
