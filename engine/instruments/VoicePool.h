// Assigns a synth's notes to voices: stealing, and the note stack of the mono and legato modes.
#pragma once

#include "dsp/Envelope.h"
#include "instruments/Instrument.h"

namespace tactus {

enum class VoiceMode { mono, legato, poly };

struct SynthVoice {
  // Fixed. Engines keep their own state for the voice at this index.
  int index = 0;
  NoteStart note;
  bool isHeld = true;
  bool isFading = false;
  bool isFirstBlock = true;
  // Glides toward note.pitch.
  float pitch = 60;
  // With bend and vibrato.
  float soundingPitch = 60;
  // The sounding pitch in cycles per frame.
  float increment = 0;
  float ageSeconds = 0;
  // From -1 to 1.
  float pan = 0;
  Envelope amplifier;
  float fadeGain = 1;
  // At the end of the last block.
  float gain = 0;
  // The block being rendered. Every voice starts on frame 0 of its own blocks.
  alignas(16) float samples[2][kBlockFrames] = {};
};

class VoicePool {
 public:
  static constexpr int kPolyphony = 16;
  // The rest is for stolen voices to fade out in.
  static constexpr int kCapacity = 24;

  VoicePool();

  void startNote(const NoteStart& note, VoiceMode mode);
  void releaseNote(uint32_t noteId, VoiceMode mode);
  void fadeOutVoices();
  void removeEndedVoices();
  void removeAllVoices();

  // The active voices, oldest first.
  SynthVoice* const* begin() const { return order_; }
  SynthVoice* const* end() const { return order_ + activeCount_; }
  int getActiveCount() const { return activeCount_; }

 private:
  static constexpr int kHeldNoteCapacity = 16;

  SynthVoice* findHeldVoice() const;
  void stealVoiceIfFull();
  void removeVoice(int orderIndex);
  void removeHeldNote(uint32_t noteId);

  SynthVoice voices_[kCapacity];
  // Active voices, then free ones.
  SynthVoice* order_[kCapacity] = {};
  int activeCount_ = 0;
  NoteStart heldNotes_[kHeldNoteCapacity];
  int heldNoteCount_ = 0;
  // Where the next note glides from; negative before the first note.
  float lastPitch_ = -1;
};

}  // namespace tactus
