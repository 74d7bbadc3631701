// The base of every synth engine: voices, pitch, expression, the amplifier envelope and the mix.
// An engine only fills each voice's samples.
#pragma once

#include "dsp/NoiseSource.h"
#include "dsp/SmoothedParameters.h"
#include "dsp/Wavetable.h"
#include "instruments/VoicePool.h"

namespace tactus {

// `panned` voices fill one channel, which is placed by SynthVoice::pan.
enum class VoiceLayout { mono, panned, stereo };

class Synth : public Instrument {
 public:
  ParameterNames getParameterNames() const final { return parameters_.getNames(); }
  void prepareBuffers(float sampleRate, uint32_t seed) final;
  void resetState() final;
  void setParameters(const float* values) final { parameters_.setTargets(values); }
  void startNote(const NoteStart& note) final { voices_.startNote(note, getVoiceMode()); }
  void releaseNote(uint32_t noteId, int /*frameOffset*/) final {
    voices_.releaseNote(noteId, getVoiceMode());
  }
  void fadeOutVoices(int /*frameOffset*/) final { voices_.fadeOutVoices(); }
  void setExpression(const Expression& expression) final { targetExpression_ = expression; }
  int getActiveVoiceCount() const final;
  void renderBlock(AudioBlock& output, const ProcessContext& context) final;

 protected:
  enum SynthParameter {
    kAttack,
    kDecay,
    kSustain,
    kRelease,
    kLevel,
    kVelocity,
    kVoiceMode,
    kGlide,
    kVibrato,
    kVibratoRate,
    kSynthParameterCount
  };

  explicit Synth(VoiceLayout layout);

  virtual void allocateBuffers() {}
  // Before a block in which the first voice starts after silence.
  virtual void clearState() {}
  // Before the first block and before each block in which a parameter moves.
  virtual void updateCoefficients() {}
  // Before a voice's first block. Choices are read here, so that changing one never clicks.
  virtual void startVoice(SynthVoice& voice) = 0;
  // Adds to the cleared samples of every voice in voices_, with peaks near 1.
  virtual void renderVoices() = 0;
  virtual void processMix(AudioBlock& /*output*/) {}

  float getBlockSeconds() const { return kBlockFrames / sampleRate_; }
  int getVoiceChannelCount() const { return layout_ == VoiceLayout::stereo ? 2 : 1; }
  // The ADSR whose four parameters start at `attackIndex`.
  EnvelopeShape getEnvelopeShape(int attackIndex) const;

  VoicePool voices_;
  SmoothedParameters parameters_;
  NoiseSource noise_;
  Expression expression_;
  float sampleRate_ = 48000;

 private:
  VoiceMode getVoiceMode() const { return static_cast<VoiceMode>(parameters_.getChoice(kVoiceMode)); }
  void updateControls();
  void updateVoicePitch(SynthVoice& voice) const;
  void mixVoice(SynthVoice& voice);
  void takeMixedBlock(AudioBlock& output);

  // Voices are added at their note's frame offset, so they reach into the next block.
  alignas(16) float mix_[2][2 * kBlockFrames] = {};
  VoiceLayout layout_;
  Expression targetExpression_;
  EnvelopeShape amplifierShape_;
  uint32_t seed_ = 0;
  float levelGain_ = 1;
  float glideRetention_ = 0;
  float vibratoPhase_ = 0;
  float vibratoSemitones_ = 0;
  bool hasPendingMix_ = false;
};

// Equal power, with `pan` from -1 to 1.
inline float getVoicePanGain(float pan, int channel) {
  return std::sqrt(0.5f + (channel == 0 ? -0.5f : 0.5f) * pan);
}

// Adds one block to both channels of a stereo voice. `getNextSamples` is called for each four frames in turn.
template <typename SampleSource>
void addPannedSamples(float pan, SynthVoice& voice, SampleSource getNextSamples) {
  const float gains[2] = {getVoicePanGain(pan, 0), getVoicePanGain(pan, 1)};
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
    const Float4 samples = getNextSamples(frame);
    store4(voice.samples[0] + frame, load4(voice.samples[0] + frame) + samples * gains[0]);
    store4(voice.samples[1] + frame, load4(voice.samples[1] + frame) + samples * gains[1]);
  }
}

inline void addPannedOscillator(const Wavetable& table, uint32_t& phase, float increment, Ramp4 gains,
                                float pan, SynthVoice& voice) {
  const float* cycle = table.selectCycle(increment);
  PhaseCursor cursor = PhaseCursor::takeBlock(phase, increment);
  addPannedSamples(pan, voice, [&](int /*frame*/) {
    const Float4 samples = cursor.readCycle(cycle) * gains.getNextValues();
    cursor.advanceFrames();
    return samples;
  });
}

inline void addNoiseBlock(NoiseSource& noise, Ramp4 gains, float* samples) {
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
    store4(samples + frame, load4(samples + frame) + noise.getNextSamples() * gains.getNextValues());
  }
}

}  // namespace tactus
