// The nonlinear loops of the bowed string and the flute.
#include "instruments/DrivenModels.h"

#include "dsp/StateVariableFilter.h"

namespace tactus {
namespace {

constexpr float kDrivenDcCutoffHz = 25;

constexpr float kBowVelocity = 0.2f;
constexpr float kLightestBowSlope = 85;
constexpr float kHeaviestBowSlope = 55;
// Per cycle per frame. The corner of a short string's wave is rounder, and needs more force to release the
// bow.
constexpr float kTrebleBowForce = 16;
// The bow lets go slightly early in each cycle, which would make high notes sharp.
constexpr float kBowSharpeningFrames = 0.05f;
constexpr float kBridgeReflection = 0.96f;
// The bridge absorbs harmonics above this one, and everything above the frequency.
constexpr float kBridgeCutoffHarmonic = 45;
constexpr float kBridgeCutoffHz = 14000;

constexpr float kBoreReflection = 0.8f;
constexpr float kBoreCutoffHarmonic = 7;
// The jet responds most to the fundamental, which keeps the flute from overblowing.
constexpr float kJetDamping = 0.6f;
// Keeps the flow, and so the whole loop, bounded when the jet and the bore are out of tune with each other.
constexpr float kJetAsymmetryLimit = 1.2f;
constexpr float kChiffSeconds = 0.25f;
// Some turbulence is heard straight from the mouth hole.
constexpr float kEscapingBreathGain = 0.12f;
// The jet's harmonics pull the pitch 3 cents flat.
constexpr float kBoreLengthRatio = 0.9975f;

// 1 while the string sticks to the bow, falling as it slips faster.
float getBowGrip(float slipVelocity, float slope) {
  const float base = std::fabs(slipVelocity * slope) + 0.75f;
  return minFloat(1, 1 / ((base * base) * (base * base)));
}

void fillDrivenNoise(NoiseSource& noise, float gain, float* samples) {
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
    store4(samples + frame, noise.getNextSamples() * gain);
}

void removeDrivenDc(OnePoleFilter& dcBlocker, float* samples) {
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
    store4(samples + frame, dcBlocker.filterHighPass(load4(samples + frame)));
}

}  // namespace

void BowedString::allocateFrames(float sampleRate) {
  sampleRate_ = sampleRate;
  bridgeSide_.allocateFrames(sampleRate);
  nutSide_.allocateFrames(sampleRate);
  dcBlocker_.setCutoff(kDrivenDcCutoffHz / sampleRate);
}

void BowedString::startNote(const Playing& playing) {
  bridgeSide_.clearState();
  nutSide_.clearState();
  dcBlocker_.clearState();
  position_ = mixLinear(0.155f, 0.115f, playing.character);
  startPhase_ = 0;
}

void BowedString::renderBlock(const Playing& playing, NoiseSource& noise, float* output) {
  const float increment = playing.increment;
  const float pole =
      std::exp(-kTurnRadians * minFloat(kBridgeCutoffHarmonic * increment, kBridgeCutoffHz / sampleRate_));
  bridgeSide_.tuneDelay(position_ / increment, increment, pole);
  nutSide_.tuneDelay((1 - position_) / increment + kBowSharpeningFrames, increment, 0);
  // Below a force that grows with 1 / position squared, the string slips twice a cycle and sounds an octave
  // up.
  const float slope = mixLinear(kLightestBowSlope, kHeaviestBowSlope, playing.force) * position_ * position_ /
                      (1 + kTrebleBowForce * increment);
  float roughness[kBlockFrames];
  fillDrivenNoise(noise, 0.15f * playing.noiseLevel, roughness);
  for (int frame = 0; frame < kBlockFrames; ++frame) {
    const float fromBridge = -kBridgeReflection * bridgeSide_.readDamped();
    const float fromNut = -nutSide_.readDamped();
    const float bowVelocity = kBowVelocity * (1 + roughness[frame]);
    const float slipVelocity = bowVelocity - fromBridge - fromNut;
    float push = slipVelocity * getBowGrip(slipVelocity, slope);
    // The first cycle is led through one stick and slip, as a good player's attack is. Left alone, a low
    // string scratches for dozens of cycles before it finds that motion.
    if (startPhase_ < 1) {
      const float stringVelocity =
          startPhase_ < 1 - position_ ? kBowVelocity : -kBowVelocity * (1 - position_) / position_;
      push = stringVelocity - fromBridge - fromNut;
      startPhase_ += increment;
    }
    nutSide_.writeSample(fromBridge + push);
    bridgeSide_.writeSample(fromNut + push);
    output[frame] = fromBridge;
  }
  removeDrivenDc(dcBlocker_, output);
}

void Flute::allocateFrames(float sampleRate) {
  sampleRate_ = sampleRate;
  bore_.allocateFrames(sampleRate);
  dcBlocker_.setCutoff(kDrivenDcCutoffHz / sampleRate);
}

void Flute::startNote() {
  bore_.clearState();
  dcBlocker_.clearState();
  // The tongue's release gives the jet its first deflection.
  jetBand_ = 1.5f;
  jetLow_ = 0;
  chiff_ = 1;
}

void Flute::renderBlock(const Playing& playing, NoiseSource& noise, float* output) {
  const float increment = playing.increment;
  bore_.tuneDelay(kBoreLengthRatio / increment, increment,
                  std::exp(-kTurnRadians * kBoreCutoffHarmonic * increment));
  const SvfKernel4 jetFilter = SvfKernel4::create({warpCutoff(increment), kJetDamping, 0, kJetDamping, 0});
  const float jetGain = mixLinear(1.6f, 3.2f, playing.force);
  const float asymmetry = 1.2f * kJetDamping * playing.character;
  chiff_ = flushToZero(chiff_ * getDecayFactor(kChiffSeconds * sampleRate_ / kBlockFrames));
  float turbulence[kBlockFrames];
  fillDrivenNoise(noise, playing.noiseLevel * (0.25f + 1.2f * chiff_), turbulence);
  Float4 band = broadcast4(jetBand_);
  Float4 low = broadcast4(jetLow_);
  for (int frame = 0; frame < kBlockFrames; ++frame) {
    const float reflected = bore_.readDamped();
    const Float4 deflection = jetFilter.filterFrame(broadcast4(reflected), band, low);
    // A jet aimed off the edge adds even harmonics. `low` lags by a quarter cycle, so the product has no DC.
    const float flow = saturate4(deflection * jetGain)[0] *
                       (1 + clampFloat(asymmetry * low[0], -kJetAsymmetryLimit, kJetAsymmetryLimit));
    // Turbulence pulses with the flow, which binds the breath to the tone.
    const float breath = turbulence[frame] * (0.6f + 0.4f * flow);
    bore_.writeSample(kBoreReflection * reflected + (1 - kBoreReflection) * (flow + breath));
    output[frame] = 0.7f * reflected + kEscapingBreathGain * breath;
  }
  jetBand_ = band[0];
  jetLow_ = low[0];
  removeDrivenDc(dcBlocker_, output);
}

}  // namespace tactus
