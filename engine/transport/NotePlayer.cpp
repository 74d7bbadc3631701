#include "transport/NotePlayer.h"

namespace tactus {

void NotePlayer::setArpeggiator(const ArpeggiatorSettings& settings) {
  arpeggiatorSettings_ = settings;
  endUnheldKeys();
}

void NotePlayer::addKey(const Key& key) {
  if (keyCount_ < kMaximumKeys) keys_[keyCount_++] = key;
}

void NotePlayer::pressLiveKey(uint8_t pitch, uint8_t velocity, double tick) {
  const std::span<Key> keys = getKeys();
  const bool isNewChord =
      std::none_of(keys.begin(), keys.end(), [](const Key& key) { return key.isLive && !key.isLifted; });
  for (Key& key : keys) {
    const bool isReplacedLatch = isNewChord && key.isStepped && !isSustained_;
    if (key.isLive && (key.pitch == pitch || isReplacedLatch)) key.endTick = -INFINITY;
  }
  addKey({.startTick = tick, .pitch = pitch, .velocity = velocity, .isLive = true});
}

void NotePlayer::liftLiveKey(uint8_t pitch) {
  for (Key& key : getKeys()) key.isLifted |= key.isLive && key.pitch == pitch;
  endUnheldKeys();
}

void NotePlayer::setSustain(bool isDown) {
  isSustained_ = isDown;
  endUnheldKeys();
}

void NotePlayer::endUnheldKeys() {
  if (isSustained_) return;
  const bool isLatching = arpeggiatorSettings_.rateTicks > 0 && arpeggiatorSettings_.latches;
  for (Key& key : getKeys()) {
    const bool isLatched = isLatching && (key.isStepped || !key.hasStarted);
    if (key.isLifted && !isLatched) key.endTick = -INFINITY;
  }
}

void NotePlayer::endLiveKeys() {
  isSustained_ = false;
  for (Key& key : getKeys()) {
    if (key.isLive) key.endTick = -INFINITY;
  }
}

void NotePlayer::endSequencedKeys() {
  endSequencedKeysAt(-INFINITY, [](const Key&) { return true; });
  for (Key& key : getKeys()) key.startTick = -INFINITY;
  stepNote_.tick = -INFINITY;
  arpeggiator_.forgetLastStep();
}

int NotePlayer::countSteppedKeys() {
  const std::span<Key> keys = getKeys();
  return static_cast<int>(
      std::count_if(keys.begin(), keys.end(), [](const Key& key) { return key.isStepped; }));
}

// On one tick, ends come before starts, so that back-to-back notes of one pitch both sound.
Key* NotePlayer::findNextKey(double& tick) {
  Key* next = nullptr;
  double bestOrder = INFINITY;
  for (Key& key : getKeys()) {
    const double order = key.hasStarted ? key.endTick - kTickTolerance : key.startTick;
    if (order >= bestOrder) continue;
    bestOrder = order;
    next = &key;
  }
  tick = next == nullptr ? INFINITY : next->hasStarted ? next->endTick : next->startTick;
  return next;
}

std::span<const NoteChange> NotePlayer::resolveWindow(const NoteContext& context) {
  const bool isArpeggiating = arpeggiatorSettings_.rateTicks > 0;
  const ArpeggiatorSettings settings =
      isArpeggiating ? arpeggiatorSettings_
                     : ArpeggiatorSettings{.rateTicks = isPad_ ? context.noteRepeatTicks : 0};
  changeCount_ = 0;
  double cursorTick = context.window.startTick;
  while (changeCount_ + 2 <= kMaximumChanges) {
    double keyTick = INFINITY;
    Key* key = findNextKey(keyTick);
    const double stepEndTick = stepNote_.noteId != 0 ? stepNote_.tick : INFINITY;
    const double gridOriginTick =
        std::isnan(context.gridOriginTick) ? chordStartTick_ : context.gridOriginTick;
    const bool isStepping = settings.rateTicks > 0 && countSteppedKeys() > 0;
    const double stepTick =
        isStepping ? arpeggiator_.findNextStepTick(settings, gridOriginTick, cursorTick) : INFINITY;
    const double nextTick = std::min({keyTick, stepEndTick, stepTick});
    if (nextTick >= context.window.endTick) break;
    cursorTick = std::max(cursorTick, nextTick);

    if (stepEndTick <= nextTick + kTickTolerance) {
      endStepNote(cursorTick);
    } else if (keyTick > nextTick + kTickTolerance) {
      playStep(settings, context, cursorTick);
    } else if (key->hasStarted) {
      endKey(*key, cursorTick);
    } else {
      startKey(*key, cursorTick, settings.rateTicks > 0 && (isArpeggiating || key->isLive));
    }
  }
  return {changes_, static_cast<size_t>(changeCount_)};
}

void NotePlayer::startKey(Key& key, double tick, bool isStepped) {
  if (isStepped && countSteppedKeys() == 0) {
    arpeggiator_.restartChord();
    chordStartTick_ = tick;
  }
  key.hasStarted = true;
  key.isStepped = isStepped;
  if (isStepped) return;
  key.noteId = ++lastNoteId_;
  addChange(
      {tick, key.noteId, key.pitch, key.velocity, key.isLive ? NoteOrigin::live : NoteOrigin::sequence});
}

void NotePlayer::endKey(Key& key, double tick) {
  if (!key.isStepped)
    addChange({tick, key.noteId, key.pitch, 0, key.isLive ? NoteOrigin::live : NoteOrigin::sequence});
  std::copy(&key + 1, keys_ + keyCount_--, &key);
}

void NotePlayer::playStep(const ArpeggiatorSettings& settings, const NoteContext& context, double tick) {
  uint8_t velocityByPitch[128] = {};
  for (const Key& key : getKeys()) {
    if (key.isStepped) velocityByPitch[key.pitch] = key.velocity;
  }
  int pitches[128];
  int pitchCount = 0;
  for (int pitch = 0; pitch < 128; ++pitch) {
    if (velocityByPitch[pitch] > 0) pitches[pitchCount++] = pitch;
  }
  if (pitchCount == 0) return;

  const double positionTick = std::isnan(context.gridOriginTick) ? tick : tick - context.gridOriginTick;
  const int noteIndex = arpeggiator_.takeStep(settings, pitchCount, tick, positionTick, context.seed);
  const int keyPitch = pitches[noteIndex % pitchCount];
  int pitch = keyPitch + 12 * (noteIndex / pitchCount);
  while (pitch > 127) pitch -= 12;

  if (stepNote_.noteId != 0) endStepNote(tick);
  const NoteOrigin origin = arpeggiatorSettings_.rateTicks > 0 ? NoteOrigin::arpeggiator : NoteOrigin::repeat;
  stepNote_ = {tick + settings.rateTicks * settings.gate, ++lastNoteId_, static_cast<uint8_t>(pitch), 0,
               origin};
  addChange({tick, stepNote_.noteId, stepNote_.pitch, velocityByPitch[keyPitch], origin});
}

void NotePlayer::endStepNote(double tick) {
  stepNote_.tick = tick;
  addChange(stepNote_);
  stepNote_.noteId = 0;
}

}  // namespace tactus
