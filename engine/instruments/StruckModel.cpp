// The modes of each struck instrument and the electric piano's pickup.
#include "instruments/StruckModel.h"

namespace tactus {
namespace {

constexpr float kStruckReferenceHz = 261.63f;

constexpr int kPianoPartialCount = 36;
// These also have an aftersound: the strings of a unison drift out of phase, and then drain slowly.
constexpr int kAftersoundPartialCount = 12;
constexpr float kAftersoundLevel = 0.25f;
constexpr float kAftersoundDetuneRatio = 1.0004f;
// To -60 dB, at middle C.
constexpr float kPromptSoundSeconds = 3.2f;
constexpr float kAftersoundSeconds = 17;
// The stiffness coefficient B at middle C. Partial n is at n * sqrt(1 + B * n * n).
constexpr float kPianoInharmonicity = 3.8e-4f;
constexpr float kLeastPianoInharmonicity = 1.1e-4f;
// The soundboard radiates little below this.
constexpr float kSoundboardCutoffHz = 130;

struct BarMode {
  float ratio;
  float level;
  // To -60 dB, at middle C.
  float seconds;
};

// In the order of StruckKind from electricPiano. A level of 0 ends a list.
constexpr BarMode kBarModes[][8] = {
    // A tine is a clamped rod. The pickup raises each mode in proportion to its frequency.
    {{1, 1, 9}, {7.02f, 0.035f, 1.1f}, {19.7f, 0.012f, 0.25f}},
    // Marimba and vibraphone bars are undercut to tune their overtones to 4 and 10 times the pitch.
    {{1, 1, 1.5f}, {4, 0.75f, 0.42f}, {10, 0.55f, 0.14f}, {17.9f, 0.3f, 0.06f}},
    {{1, 1, 9}, {4, 0.55f, 2.6f}, {10, 0.45f, 0.7f}, {18.4f, 0.25f, 0.25f}},
    {{1, 1, 2.6f}, {2, 0.05f, 1}, {6.27f, 0.6f, 0.3f}, {17.55f, 0.5f, 0.08f}},
    // Hum, prime, tierce, quint, nominal and the partials above it.
    {{0.5f, 0.3f, 12},
     {1, 0.7f, 9},
     {1.19f, 0.4f, 6},
     {1.5f, 0.15f, 4},
     {2, 0.7f, 5},
     {3.01f, 0.5f, 3},
     {4.17f, 0.45f, 1.8f},
     {5.43f, 0.35f, 1.1f}},
};

// A harder blow is a shorter contact, which excites higher modes.
float getContactGain(const Strike& strike, float ratio) {
  const float cutoffHz = (260 + 0.7f * strike.frequencyHz) * std::exp2(3.6f * strike.force);
  const float excess = (ratio - 1) * strike.frequencyHz / cutoffHz;
  return 1 / (1 + excess * excess);
}

Float4 getPickupFlux(Float4 displacements) { return 1.0f / (1.0f + displacements * displacements); }

}  // namespace

void StruckModel::addPianoModes(const Strike& strike, float sampleRate) {
  const float pitchRatio = strike.frequencyHz / kStruckReferenceHz;
  const float inharmonicity =
      maxFloat(kLeastPianoInharmonicity, kPianoInharmonicity * std::pow(pitchRatio, 1.3f));
  const float ringRatio = strike.ringRatio * std::pow(pitchRatio, -0.55f);
  const float hammerPosition = mixLinear(0.16f, 0.08f, strike.character);
  // Bass strings spread their energy over many partials; treble strings have few.
  const float rolloff = clampFloat(0.95f + 0.17f * std::log2(pitchRatio), 0.6f, 1.5f);
  for (int partial = 1; partial <= kPianoPartialCount; ++partial) {
    const auto number = static_cast<float>(partial);
    const float ratio = number * std::sqrt((1 + inharmonicity * number * number) / (1 + inharmonicity));
    const float frequencyHz = ratio * strike.frequencyHz;
    if (2 * frequencyHz > sampleRate) break;
    const float positionGain = 0.25f + 0.75f * std::fabs(getSine(0.5f * number * hammerPosition));
    const float radiation = frequencyHz / (frequencyHz + kSoundboardCutoffHz);
    // Irregular signs stand for the soundboard's phase response, and keep the partials from peaking together.
    const float sign = (partial * partial / 5) % 2 == 0 ? 1 : -1;
    const float amplitude =
        sign * 0.9f * positionGain * radiation * getContactGain(strike, ratio) * std::pow(number, -rolloff);
    const float airLossPerSecond = 0.07f * frequencyHz / 1000 + 0.025f * frequencyHz * frequencyHz / 1e6f;
    const auto getFrames = [&](float seconds) {
      return sampleRate / (1 / (seconds * ringRatio) + airLossPerSecond);
    };
    if (partial > kAftersoundPartialCount) {
      modes_.addMode(ratio, amplitude, getFrames(kPromptSoundSeconds));
      continue;
    }
    modes_.addMode(ratio, amplitude * (1 - kAftersoundLevel), getFrames(kPromptSoundSeconds));
    modes_.addMode(ratio * kAftersoundDetuneRatio, amplitude * kAftersoundLevel,
                   getFrames(kAftersoundSeconds));
  }
}

void StruckModel::addBarModes(const Strike& strike, float sampleRate) {
  const float ringFrames = sampleRate * strike.ringRatio * std::sqrt(kStruckReferenceHz / strike.frequencyHz);
  for (const BarMode& mode :
       kBarModes[static_cast<int>(kind_) - static_cast<int>(StruckKind::electricPiano)]) {
    if (mode.level == 0) break;
    const float overtoneGain = mode.ratio > 1 ? 0.3f + 1.2f * strike.character : 1;
    modes_.addMode(mode.ratio, mode.level * overtoneGain * getContactGain(strike, mode.ratio),
                   mode.seconds * ringFrames);
  }
}

void StruckModel::startNote(StruckKind kind, const Strike& strike, float sampleRate) {
  kind_ = kind;
  modes_.clearModes();
  if (kind == StruckKind::piano) {
    addPianoModes(strike, sampleRate);
  } else {
    addBarModes(strike, sampleRate);
  }
  pickupOffset_ = mixLinear(0.65f, 0.25f, strike.character);
  // Short tines swing less, which also keeps their harmonics below Nyquist.
  tineSwing_ = (0.12f + 1.3f * strike.force * strike.force) *
               minFloat(1.4f, std::pow(kStruckReferenceHz / strike.frequencyHz, 0.6f));
  previousFlux_ = getPickupFlux(broadcast4(pickupOffset_))[0];
}

// The voltage is the rate of change of a flux that peaks as the tine passes the pole, so loud notes bark.
void StruckModel::applyPickup(float increment, float* samples) {
  const float gain = (1.3f + 0.5f * tineSwing_) / (tineSwing_ * kTurnRadians * increment);
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
    const Float4 flux = getPickupFlux(load4(samples + frame) * tineSwing_ + pickupOffset_);
    store4(samples + frame,
           (flux - __builtin_shufflevector(broadcast4(previousFlux_), flux, 0, 4, 5, 6)) * gain);
    previousFlux_ = flux[kLaneCount - 1];
  }
}

void StruckModel::renderBlock(float increment, float* output) {
  modes_.renderBlock(increment, output);
  if (kind_ == StruckKind::electricPiano) applyPickup(increment, output);
}

}  // namespace tactus
