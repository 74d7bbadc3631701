// Filters all voices of a synth together, four at a time.
#include "instruments/SubtractiveSynth.h"

namespace tactus {
namespace {

constexpr const char* kSubtractiveParameterNames[] = {
    "filterAttack", "filterDecay",    "filterSustain", "filterRelease", "filterMode", "cutoff",
    "resonance",    "filterEnvelope", "keyTracking",   "drive",         "lfoRate",    "lfoCutoff"};
constexpr float kKeyTrackingCentrePitch = 60;
constexpr float kWheelCutoffOctaves = 1;
constexpr float kMaximumVoiceDriveGain = 12;
// Saturating detuned oscillators makes rumble at their beat rate.
constexpr float kDriveDcCutoffHz = 16;

}  // namespace

SubtractiveSynth::SubtractiveSynth(VoiceLayout layout, ParameterNames oscillatorParameterNames)
    : Synth(layout) {
  parameters_.addNames(listParameterNames(kSubtractiveParameterNames));
  parameters_.addNames(oscillatorParameterNames);
  parameters_.smoothByRatio(kCutoff);
}

void SubtractiveSynth::startVoice(SynthVoice& voice) {
  filters_[voice.index] = {};
  filters_[voice.index].mode = static_cast<FilterMode>(parameters_.getChoice(kFilterMode));
  for (OnePoleFilter& dcBlocker : filters_[voice.index].driveDcBlockers)
    dcBlocker.setCutoff(kDriveDcCutoffHz / sampleRate_);
  startOscillators(voice);
}

void SubtractiveSynth::updateFilter(const SynthVoice& voice, float sharedOctaves) {
  VoiceFilter& filter = filters_[voice.index];
  if (filter.resonance != parameters_[kResonance]) {
    filter.resonance = parameters_[kResonance];
    filter.coefficients = designResonantStage(filter.mode, filter.resonance);
  }
  const float envelopeOctaves = parameters_[kFilterEnvelope] * filter.envelopeLevel *
                                mixLinear(1, voice.note.velocity, parameters_[kVelocity]);
  const float trackingOctaves =
      parameters_[kKeyTracking] * (voice.pitch - kKeyTrackingCentrePitch) * (1.0f / 12);
  filter.coefficients.warpedCutoff = warpCutoff(parameters_[kCutoff] / sampleRate_ *
                                                std::exp2(sharedOctaves + envelopeOctaves + trackingOctaves));
}

void SubtractiveSynth::filterVoices() {
  const float sharedOctaves =
      parameters_[kLfoCutoff] * getLfoValue() + kWheelCutoffOctaves * expression_.modulation;
  const auto createSecondStage = [](const SvfCoefficients& first) {
    return SvfCoefficients{first.warpedCutoff, 1 / kSecondStageQ, 0, 0, 1};
  };
  int resonantCount = 0;
  int secondCount = 0;
  for (SynthVoice* voice : voices_) {
    VoiceFilter& filter = filters_[voice->index];
    const SvfCoefficients previous = filter.coefficients;
    updateFilter(*voice, sharedOctaves);
    const SvfCoefficients& start = voice->isFirstBlock ? filter.coefficients : previous;
    for (int channel = 0; channel < getVoiceChannelCount(); ++channel) {
      float* samples = voice->samples[channel];
      resonantJobs_[resonantCount++] = {samples, &filter.resonantStates[channel], start, filter.coefficients};
      if (filter.mode != FilterMode::lowPass24) continue;
      secondJobs_[secondCount++] = {samples, &filter.secondStates[channel], createSecondStage(start),
                                    createSecondStage(filter.coefficients)};
    }
  }
  runSvfJobs(resonantJobs_, resonantCount);
  runSvfJobs(secondJobs_, secondCount);
}

// After the filter, where there is least treble to alias.
void SubtractiveSynth::applyDrive(float* samples, OnePoleFilter& dcBlocker) const {
  Ramp4 drives = parameters_.getRamp(kDrive);
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
    const Float4 drive = drives.getNextValues();
    const Float4 clean = load4(samples + frame);
    const Float4 saturated =
        saturate4(clean * (1.0f + kMaximumVoiceDriveGain * drive * drive + drive)) * (1.0f - 0.4f * drive);
    // The first tenth of the range fades the saturator in.
    store4(samples + frame,
           clean + (dcBlocker.filterHighPass(saturated) - clean) * min4(drive * 10.0f, broadcast4(1)));
  }
  dcBlocker.flushState();
}

void SubtractiveSynth::renderVoices() {
  lfoPhase_ = getFraction(lfoPhase_ + parameters_[kLfoRate] * getBlockSeconds());
  const EnvelopeShape envelopeShape = getEnvelopeShape(kFilterAttack);
  for (SynthVoice* voice : voices_) {
    VoiceFilter& filter = filters_[voice->index];
    filter.envelopeLevel = filter.envelope.advanceBlock(envelopeShape, voice->isHeld);
    renderOscillators(*voice);
  }
  filterVoices();
  for (SynthVoice* voice : voices_) {
    for (int channel = 0; channel < getVoiceChannelCount() && parameters_.isAboveZero(kDrive); ++channel) {
      applyDrive(voice->samples[channel], filters_[voice->index].driveDcBlockers[channel]);
    }
    addUnfilteredSignal(*voice);
  }
}

}  // namespace tactus
