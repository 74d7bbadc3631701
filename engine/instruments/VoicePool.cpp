// Voice allocation. Everything here runs on the audio thread.
#include "instruments/VoicePool.h"

namespace tactus {

VoicePool::VoicePool() { removeAllVoices(); }

void VoicePool::startNote(const NoteStart& note, VoiceMode mode) {
  if (heldNoteCount_ == kHeldNoteCapacity) removeHeldNote(heldNotes_[0].noteId);
  heldNotes_[heldNoteCount_++] = note;
  const float startPitch = mode == VoiceMode::legato || lastPitch_ < 0 ? note.pitch : lastPitch_;
  lastPitch_ = note.pitch;

  SynthVoice* tiedVoice = mode == VoiceMode::legato ? findHeldVoice() : nullptr;
  if (mode != VoiceMode::poly) {
    for (SynthVoice* voice : *this) voice->isFading = voice != tiedVoice;
  }
  if (tiedVoice != nullptr) {
    tiedVoice->note.noteId = note.noteId;
    tiedVoice->note.pitch = note.pitch;
    return;
  }

  stealVoiceIfFull();
  SynthVoice& voice = *order_[activeCount_++];
  const int index = voice.index;
  voice = {};
  voice.index = index;
  voice.note = note;
  voice.pitch = startPitch;
}

void VoicePool::releaseNote(uint32_t noteId, VoiceMode mode) {
  removeHeldNote(noteId);
  for (SynthVoice* voice : *this) {
    if (voice->note.noteId != noteId || !voice->isHeld) continue;
    if (mode == VoiceMode::poly || heldNoteCount_ == 0 || voice->isFading) {
      voice->isHeld = false;
      continue;
    }
    // A single voice returns to the newest key that is still down.
    voice->note.noteId = heldNotes_[heldNoteCount_ - 1].noteId;
    voice->note.pitch = lastPitch_ = heldNotes_[heldNoteCount_ - 1].pitch;
  }
}

void VoicePool::fadeOutVoices() {
  for (SynthVoice* voice : *this) voice->isFading = true;
  heldNoteCount_ = 0;
  lastPitch_ = -1;
}

void VoicePool::removeEndedVoices() {
  for (int index = activeCount_ - 1; index >= 0; --index) {
    if (order_[index]->amplifier.hasEnded() || order_[index]->fadeGain == 0) removeVoice(index);
  }
}

void VoicePool::removeAllVoices() {
  for (int index = 0; index < kCapacity; ++index) {
    voices_[index].index = index;
    order_[index] = &voices_[index];
  }
  activeCount_ = heldNoteCount_ = 0;
  lastPitch_ = -1;
}

SynthVoice* VoicePool::findHeldVoice() const {
  SynthVoice* newestVoice = nullptr;
  for (SynthVoice* voice : *this) {
    if (voice->isHeld && !voice->isFading) newestVoice = voice;
  }
  return newestVoice;
}

void VoicePool::stealVoiceIfFull() {
  int soundingCount = 0;
  SynthVoice* stolenVoice = nullptr;
  for (SynthVoice* voice : *this) {
    if (voice->isFading) continue;
    ++soundingCount;
    // The oldest released voice, or else the oldest held one.
    if (stolenVoice == nullptr || (stolenVoice->isHeld && !voice->isHeld)) stolenVoice = voice;
  }
  if (stolenVoice != nullptr && soundingCount >= kPolyphony) stolenVoice->isFading = true;
  if (activeCount_ < kCapacity) return;

  // No room to fade in. The quietest voice is usually one of this same burst, which has not sounded yet.
  int quietestIndex = 0;
  for (int index = 1; index < activeCount_; ++index) {
    if (order_[index]->gain < order_[quietestIndex]->gain) quietestIndex = index;
  }
  removeVoice(quietestIndex);
}

void VoicePool::removeVoice(int orderIndex) {
  SynthVoice* removedVoice = order_[orderIndex];
  for (int index = orderIndex + 1; index < activeCount_; ++index) order_[index - 1] = order_[index];
  order_[--activeCount_] = removedVoice;
}

void VoicePool::removeHeldNote(uint32_t noteId) {
  int keptCount = 0;
  for (int index = 0; index < heldNoteCount_; ++index) {
    if (heldNotes_[index].noteId != noteId) heldNotes_[keptCount++] = heldNotes_[index];
  }
  heldNoteCount_ = keptCount;
}

}  // namespace tactus
