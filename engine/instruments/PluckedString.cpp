// One cycle of excitation circulates in a damped waveguide.
#include "instruments/PluckedString.h"

#include "dsp/OnePoleFilter.h"

namespace tactus {
namespace {

constexpr float kStringReferenceHz = 261.63f;
// The extra decay of this frequency, in dB per second, runs from the first value to 2 ** 8 times as much.
constexpr float kStringDampingHz = 3000;
constexpr float kLeastStringDampingDb = 6;
constexpr float kStringDampingOctaves = 8;
// The excitation's cutoff runs from the first value to 2 ** 6 times as much, above the fundamental.
constexpr float kDullestExcitationHz = 220;
constexpr float kExcitationOctaves = 6;
// The share of a cycle for which a hammer touches the string.
constexpr float kHammerContact = 0.06f;
// In cycles: the excitation's filter has settled by then.
constexpr float kExcitationEndPhase = 3;

}  // namespace

void PluckedString::allocateFrames(float sampleRate) {
  sampleRate_ = sampleRate;
  waveguide_.allocateFrames(sampleRate);
}

void PluckedString::startNote(const StringStrike& strike, float increment) {
  waveguide_.clearState();
  strike_ = strike;
  excitationPhase_ = excitationStates_[0] = excitationStates_[1] = 0;
  excitationIncrement_ = maxFloat(increment, Waveguide::kLowestHz / sampleRate_);
  const float cutoff =
      2 * increment + kDullestExcitationHz * std::exp2(kExcitationOctaves * strike.brightness) / sampleRate_;
  excitationPole_ = std::exp(-kTurnRadians * cutoff);
  pickupFrames_ = strike.position / excitationIncrement_ * (strike.isTube ? 0.5f : 1);
}

void PluckedString::tuneLoop(float increment, const StringLoss& loss) {
  const float frequencyHz = increment * sampleRate_;
  // A tube inverts the wave on each trip, so a cycle is two trips.
  const float tripSeconds = (strike_.isTube ? 0.5f : 1) / frequencyHz;
  const float tripLossDb = 60 * tripSeconds * std::sqrt(frequencyHz / kStringReferenceHz) / loss.decaySeconds;
  const float dampingRatio = frequencyHz / kStringDampingHz;
  const float filterLossDb = kLeastStringDampingDb * std::exp2(kStringDampingOctaves * loss.damping) *
                             tripSeconds * dampingRatio * dampingRatio;
  // The filter's share of the fundamental's loss is limited, so that the loop gain stays below 1 at 0 Hz.
  const float limitedLossDb = minFloat(filterLossDb, 0.9f * tripLossDb);
  waveguide_.tuneDelay(tripSeconds * sampleRate_, increment,
                       OnePoleFilter::findPole(limitedLossDb, increment));
  loopGain_ = convertDbToAmplitude(limitedLossDb - tripLossDb) * (strike_.isTube ? -1.0f : 1.0f);
}

float PluckedString::getExcitation(NoiseSource& noise) {
  float sample = 0;
  if (excitationPhase_ < 1) {
    // A ramp: with the pickup's comb it gives the pulse wave with which a plucked string pulls on its bridge.
    const float ramp = 1 - 2 * excitationPhase_;
    if (strike_.exciter == StringExciter::pick) sample = 0.8f * ramp;
    if (strike_.exciter == StringExciter::noise) sample = 0.35f * ramp + 0.8f * noise.getNextSample();
    if (strike_.exciter == StringExciter::hammer)
      sample = 0.25f * ramp + (excitationPhase_ < kHammerContact ? 1.5f : 0);
  }
  excitationPhase_ += excitationIncrement_;
  for (float& state : excitationStates_)
    sample = state = flushToZero(mixLinear(sample, state, excitationPole_));
  return strike_.isTube ? 0.7f * sample : sample;
}

void PluckedString::renderBlock(float increment, const StringLoss& loss, float gain, NoiseSource& noise,
                                float* output) {
  tuneLoop(increment, loss);
  if (excitationPhase_ >= kExcitationEndPhase && waveguide_.canRingFreely()) {
    waveguide_.ringFreely(loopGain_, pickupFrames_, gain, output);
    return;
  }
  for (int frame = 0; frame < kBlockFrames; ++frame) {
    const float wave = loopGain_ * waveguide_.readDamped() +
                       (excitationPhase_ < kExcitationEndPhase ? getExcitation(noise) : 0);
    output[frame] += gain * (wave - waveguide_.readAt(pickupFrames_));
    waveguide_.writeSample(wave);
  }
}

}  // namespace tactus
