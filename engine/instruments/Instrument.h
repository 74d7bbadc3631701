// The interface of everything that turns notes into sound: the synth engines and the sampler.
#pragma once

#include <memory>
#include <string_view>

#include "dsp/AudioBlock.h"
#include "dsp/Processor.h"

namespace tactus {

struct NoteStart {
  // Unique among sounding notes, so that overlapping notes of one pitch end separately.
  uint32_t noteId = 0;
  // MIDI note number, 0-127.
  float pitch = 60;
  // 0-1.
  float velocity = 1;
  // Frame of the next block on which the note starts, 0 to kBlockFrames - 1.
  int frameOffset = 0;
};

struct Expression {
  float pitchBendSemitones = 0;
  // The modulation wheel, 0-1.
  float modulation = 0;
};

// All methods run on the audio thread. Note calls for a block arrive in time order, before its renderBlock.
// The sustain pedal and the arpeggiator are resolved before notes reach an instrument.
class Instrument : public Processor {
 public:
  virtual void startNote(const NoteStart& note) = 0;

  // Starts the release. An unknown `noteId` (a stolen or finished voice) is ignored.
  virtual void releaseNote(uint32_t noteId, int frameOffset) = 0;

  // Fades every voice out within a few milliseconds, for a choke group or a stop.
  virtual void fadeOutVoices(int frameOffset) = 0;

  virtual void setExpression(const Expression& expression) = 0;

  // 0 once every voice has ended; the graph then skips renderBlock.
  virtual int getActiveVoiceCount() const = 0;

  // `output` arrives cleared and mono. Set channelCount to 2 to write stereo, with a centred sound at
  // kMonoToStereoGain on each side.
  virtual void renderBlock(AudioBlock& output, const ProcessContext& context) = 0;
};

// Returns null for an unknown `engine`.
std::unique_ptr<Instrument> createSynth(std::string_view engine);

// Plays both instruments and morphs between them. Its parameters are "morph", then each parameter of `sideA`
// prefixed with "a.", then each parameter of `sideB` prefixed with "b.".
std::unique_ptr<Instrument> createHybrid(std::unique_ptr<Instrument> sideA,
                                         std::unique_ptr<Instrument> sideB);

}  // namespace tactus
