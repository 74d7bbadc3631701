// Plays one sample range: the instrument behind a pad.
#pragma once

#include "dsp/Interpolator.h"
#include "dsp/StereoGain.h"
#include "files/SampleBuffer.h"
#include "instruments/Instrument.h"

namespace tactus {

enum class SamplerPlayMode { oneShot, gate, loop };

class Sampler : public Instrument {
 public:
  Sampler(std::shared_ptr<const SampleBuffer> buffer, SamplerPlayMode playMode)
      : buffer_(std::move(buffer)), playMode_(playMode) {}

  ParameterNames getParameterNames() const override;
  void prepareBuffers(float sampleRate, uint32_t seed) override;
  void resetState() override;
  void setParameters(const float* values) override;
  void startNote(const NoteStart& note) override;
  void releaseNote(uint32_t noteId, int frameOffset) override;
  void fadeOutVoices(int frameOffset) override;
  void setExpression(const Expression& expression) override;
  int getActiveVoiceCount() const override { return voiceCount_; }
  void renderBlock(AudioBlock& output, const ProcessContext& context) override;

 private:
  // Past kPolyphony the oldest voice fades out; the other slots hold voices that are fading.
  static constexpr int kPolyphony = 12;
  static constexpr int kSlotCount = 24;

  struct Voice {
    uint32_t noteId = 0;
    float pitch = 60;
    float velocity = 1;
    FixedFrames position = 0;
    // Frames since the note's start; negative until its frame offset.
    int64_t age = 0;
    // The fade-out runs from `releaseLevel` at `releaseAge` down by `releaseSlope` a frame.
    int64_t releaseAge = INT64_MAX;
    float releaseLevel = 1;
    float releaseSlope = 0;
    // The frame increment is recomputed only when the tuning changes.
    float tunedSemitones = 0;
    FixedFrames increment = 0;

    float getReleaseLevel(int64_t atAge) const;
    void startRelease(int frameOffset, float frameCount);
  };

  // Returns false once the voice has ended.
  bool renderVoice(Voice& voice, AudioBlock& output) const;
  int readFrames(Voice& voice, int frameCount, AudioBlock& frames) const;
  void mixVoice(const Voice& voice, const AudioBlock& frames, int frameCount, float framesToEnd,
                int frameOffset, AudioBlock& output) const;
  void applyGainAndPan(AudioBlock& output);

  std::shared_ptr<const SampleBuffer> buffer_;
  SamplerPlayMode playMode_;
  float sampleRate_ = 48000;
  float pitchSemitones_ = 0;
  float bendSemitones_ = 0;
  float attackFrames_ = 0;
  float releaseFrames_ = 0;
  StereoGain gain_;
  Voice voices_[kSlotCount];
  int voiceCount_ = 0;
};

}  // namespace tactus
