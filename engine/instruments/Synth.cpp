// The part of rendering that all synth engines share.
#include "instruments/Synth.h"

#include "dsp/StereoGain.h"

namespace tactus {
namespace {

constexpr const char* kSynthParameterNames[] = {"attack",   "decay",     "sustain", "release", "level",
                                                "velocity", "voiceMode", "glide",   "vibrato", "vibratoRate"};
// -12 dB, so that a chord at level 0 dB stays below full scale.
constexpr float kSynthVoiceGain = 0.25f;
// Per block: a stolen voice fades out in about 5 ms.
constexpr float kSynthFadeStep = 0.25f;
// Per block: the steps of a MIDI wheel are rounded over about 6 ms.
constexpr float kExpressionRetention = 0.8f;
constexpr float kWheelVibratoCents = 50;
// A preset's own vibrato fades in, as a player's does.
constexpr float kVibratoOnsetSeconds = 0.6f;
constexpr float kConcertPitch = 69;
constexpr float kConcertPitchHz = 440;

// Moves exponentially, and arrives exactly.
float approachTarget(float value, float target, float retention) {
  constexpr float kArrivalDistance = 0.005f;
  return std::fabs(value - target) < kArrivalDistance ? target : mixLinear(target, value, retention);
}

}  // namespace

Synth::Synth(VoiceLayout layout) : layout_(layout) {
  parameters_.addNames(listParameterNames(kSynthParameterNames));
}

void Synth::prepareBuffers(float sampleRate, uint32_t seed) {
  sampleRate_ = sampleRate;
  seed_ = seed;
  allocateBuffers();
  resetState();
}

void Synth::resetState() {
  voices_.removeAllVoices();
  parameters_.skipSmoothing();
  noise_ = NoiseSource(seed_);
  targetExpression_ = {};
  hasPendingMix_ = false;
  __builtin_memset(mix_, 0, sizeof mix_);
}

int Synth::getActiveVoiceCount() const {
  const int count = voices_.getActiveCount();
  return count == 0 && hasPendingMix_ ? 1 : count;
}

EnvelopeShape Synth::getEnvelopeShape(int attackIndex) const {
  return EnvelopeShape::create(parameters_[attackIndex], parameters_[attackIndex + 1],
                               parameters_[attackIndex + 2], parameters_[attackIndex + 3], sampleRate_);
}

void Synth::updateControls() {
  if (parameters_.advanceBlock()) {
    amplifierShape_ = getEnvelopeShape(kAttack);
    levelGain_ = kSynthVoiceGain * convertDbToAmplitude(parameters_[kLevel]);
    // A glide covers 95% of its interval in the set time.
    glideRetention_ = parameters_[kGlide] > 0 ? std::exp(-3000 * getBlockSeconds() / parameters_[kGlide]) : 0;
    updateCoefficients();
  }
  if (parameters_.isFirstBlock()) {
    expression_ = targetExpression_;
    vibratoPhase_ = 0;
    clearState();
  }
  expression_.pitchBendSemitones = approachTarget(expression_.pitchBendSemitones,
                                                  targetExpression_.pitchBendSemitones, kExpressionRetention);
  expression_.modulation =
      approachTarget(expression_.modulation, targetExpression_.modulation, kExpressionRetention);
  if (parameters_[kVibrato] == 0 && expression_.modulation == 0) return;
  vibratoPhase_ = getFraction(vibratoPhase_ + parameters_[kVibratoRate] * getBlockSeconds());
  vibratoSemitones_ = 0.01f * getSine(vibratoPhase_);
}

void Synth::updateVoicePitch(SynthVoice& voice) const {
  voice.pitch = approachTarget(voice.pitch, voice.note.pitch, glideRetention_);
  const float vibratoCents =
      parameters_[kVibrato] * minFloat(1, voice.ageSeconds * (1 / kVibratoOnsetSeconds)) +
      kWheelVibratoCents * expression_.modulation;
  const float pitch = voice.pitch + expression_.pitchBendSemitones + vibratoCents * vibratoSemitones_;
  if (pitch == voice.soundingPitch && !voice.isFirstBlock) return;
  voice.soundingPitch = pitch;
  voice.increment = convertSemitonesToRatio(pitch - kConcertPitch) * (kConcertPitchHz / sampleRate_);
}

void Synth::mixVoice(SynthVoice& voice) {
  if (voice.isFading) voice.fadeGain = maxFloat(0, voice.fadeGain - kSynthFadeStep);
  const float velocityGain = mixLinear(1, voice.note.velocity * voice.note.velocity, parameters_[kVelocity]);
  const float gain = voice.amplifier.advanceBlock(amplifierShape_, voice.isHeld) * voice.fadeGain *
                     velocityGain * levelGain_;
  // With no attack, a struck or plucked model keeps its own transient.
  const float startGain = voice.isFirstBlock && parameters_[kAttack] == 0 ? gain : voice.gain;
  for (int channel = 0; channel < (layout_ == VoiceLayout::mono ? 1 : 2); ++channel) {
    const float* samples = voice.samples[layout_ == VoiceLayout::stereo ? channel : 0];
    const float panGain = layout_ == VoiceLayout::panned ? getVoicePanGain(voice.pan, channel) : 1;
    addScaledSamples(samples, startGain * panGain, gain * panGain, mix_[channel] + voice.note.frameOffset);
  }
  voice.gain = gain;
  voice.isFirstBlock = false;
  voice.ageSeconds += getBlockSeconds();
}

void Synth::takeMixedBlock(AudioBlock& output) {
  output.channelCount = layout_ == VoiceLayout::mono ? 1 : 2;
  for (int channel = 0; channel < output.channelCount; ++channel) {
    float* mix = mix_[channel];
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      store4(output.channels[channel] + frame, flushToZero4(load4(mix + frame)));
      store4(mix + frame, load4(mix + kBlockFrames + frame));
      store4(mix + kBlockFrames + frame, Float4{});
    }
  }
}

void Synth::renderBlock(AudioBlock& output, const ProcessContext& /*context*/) {
  updateControls();
  for (SynthVoice* voice : voices_) {
    updateVoicePitch(*voice);
    for (int channel = 0; channel < getVoiceChannelCount(); ++channel) {
      for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
        store4(voice->samples[channel] + frame, Float4{});
    }
    if (voice->isFirstBlock) startVoice(*voice);
  }
  renderVoices();
  for (SynthVoice* voice : voices_) mixVoice(*voice);
  takeMixedBlock(output);
  processMix(output);

  hasPendingMix_ = voices_.getActiveCount() > 0;
  voices_.removeEndedVoices();
  // Nothing sounds, so a preset that is chosen now needs no smoothing.
  if (!hasPendingMix_) parameters_.skipSmoothing();
}

}  // namespace tactus
