// The base of the engines whose oscillators pass through a resonant filter with an envelope, an LFO and
// drive.
#pragma once

#include "dsp/OnePoleFilter.h"
#include "dsp/StateVariableFilter.h"
#include "instruments/Synth.h"

namespace tactus {

class SubtractiveSynth : public Synth {
 protected:
  enum SubtractiveParameter {
    kFilterAttack = kSynthParameterCount,
    kFilterDecay,
    kFilterSustain,
    kFilterRelease,
    kFilterMode,
    kCutoff,
    kResonance,
    kFilterEnvelope,
    kKeyTracking,
    kDrive,
    kLfoRate,
    kLfoCutoff,
    kSubtractiveParameterCount
  };

  SubtractiveSynth(VoiceLayout layout, ParameterNames oscillatorParameterNames);

  virtual void startOscillators(SynthVoice& voice) = 0;
  virtual void renderOscillators(SynthVoice& voice) = 0;
  virtual void addUnfilteredSignal(SynthVoice& /*voice*/) {}

  // The filter envelope's level at the end of this block, 0-1, for oscillators that follow it too.
  float getFilterEnvelope(const SynthVoice& voice) const { return filters_[voice.index].envelopeLevel; }
  // From -1 to 1. `phaseOffset` is in turns.
  float getLfoValue(float phaseOffset = 0) const { return getSine(lfoPhase_ + phaseOffset); }

 private:
  struct VoiceFilter {
    FilterMode mode = FilterMode::lowPass12;
    Envelope envelope;
    float envelopeLevel = 0;
    // The resonance that `coefficients` was designed for.
    float resonance = -1;
    SvfCoefficients coefficients;
    SvfState resonantStates[2];
    SvfState secondStates[2];
    OnePoleFilter driveDcBlockers[2];
  };

  void clearState() final { lfoPhase_ = 0; }
  void startVoice(SynthVoice& voice) final;
  void renderVoices() final;
  void updateFilter(const SynthVoice& voice, float sharedOctaves);
  void filterVoices();
  void applyDrive(float* samples, OnePoleFilter& dcBlocker) const;

  VoiceFilter filters_[VoicePool::kCapacity];
  SvfJob resonantJobs_[2 * VoicePool::kCapacity] = {};
  SvfJob secondJobs_[2 * VoicePool::kCapacity] = {};
  float lfoPhase_ = 0;
};

}  // namespace tactus
