// Turns the keys of one source, live or sequenced, into note starts and ends in time order.
// It applies note lengths, the sustain pedal, the arpeggiator and note repeat.
#pragma once

#include <span>

#include "transport/Arpeggiator.h"
#include "transport/Transport.h"

namespace tactus {

// The numbers are part of the status layout.
enum class NoteOrigin : uint8_t { sequence, live, repeat, arpeggiator };

// Where a sequenced key comes from, so that an edit or the end of its segment can end it.
struct KeySource {
  uint32_t segmentId = 0;
  int patternHandle = 0;
  int sequenceHandle = 0;
  double eventTick = 0;
};

struct Key {
  double startTick = 0;
  // Infinite while a live key is down.
  double endTick = INFINITY;
  uint8_t pitch = 60;
  uint8_t velocity = 100;
  bool isLive = false;
  KeySource source = {};

  uint32_t noteId = 0;
  bool hasStarted = false;
  // Feeds the arpeggiator or note repeat instead of sounding itself.
  bool isStepped = false;
  // The finger has left a live key, which the pedal or the latch may still hold.
  bool isLifted = false;
};

struct NoteChange {
  double tick;
  uint32_t noteId;
  uint8_t pitch;
  // 0 ends the note.
  uint8_t velocity;
  NoteOrigin origin;
};

struct NoteContext {
  BlockWindow window;
  // The timeline tick that the transport's grid counts from; NAN while stopped.
  double gridOriginTick;
  uint32_t seed;
  double noteRepeatTicks;
};

// Audio thread only.
class NotePlayer {
 public:
  // A pad takes note repeat, and its hits are not picked up when playback starts in their middle.
  explicit NotePlayer(bool isPad) : isPad_(isPad) {}

  bool isPad() const { return isPad_; }
  bool isIdle() const { return keyCount_ == 0 && stepNote_.noteId == 0; }

  void setArpeggiator(const ArpeggiatorSettings& settings);
  // A key past the capacity is dropped.
  void addKey(const Key& key);
  void pressLiveKey(uint8_t pitch, uint8_t velocity, double tick);
  void liftLiveKey(uint8_t pitch);
  void setSustain(bool isDown);
  void endLiveKeys();
  // For a stop or a jump of the timeline. Live keys stay down.
  void endSequencedKeys();

  template <typename Predicate>
  void endSequencedKeysAt(double tick, Predicate shouldEnd) {
    for (Key& key : getKeys()) {
      if (!key.isLive && shouldEnd(key)) key.endTick = std::min(key.endTick, tick);
    }
  }

  // Returns the changes that fall in the window. They are valid until the next call.
  std::span<const NoteChange> resolveWindow(const NoteContext& context);

 private:
  static constexpr int kMaximumKeys = 96;
  static constexpr int kMaximumChanges = 4 * kMaximumKeys;

  std::span<Key> getKeys() { return {keys_, static_cast<size_t>(keyCount_)}; }
  void endUnheldKeys();
  int countSteppedKeys();
  Key* findNextKey(double& tick);
  void startKey(Key& key, double tick, bool isStepped);
  void endKey(Key& key, double tick);
  void playStep(const ArpeggiatorSettings& settings, const NoteContext& context, double tick);
  void endStepNote(double tick);
  void addChange(const NoteChange& change) { changes_[changeCount_++] = change; }

  bool isPad_;
  bool isSustained_ = false;
  Key keys_[kMaximumKeys];
  int keyCount_ = 0;
  NoteChange changes_[kMaximumChanges] = {};
  int changeCount_ = 0;
  uint32_t lastNoteId_ = 0;

  ArpeggiatorSettings arpeggiatorSettings_;
  Arpeggiator arpeggiator_;
  // While the transport is stopped, steps count from the first key of the chord.
  double chordStartTick_ = 0;
  // The end of the step that is sounding; its noteId is 0 when none is.
  NoteChange stepNote_ = {};
};

}  // namespace tactus
