// The events that reach the audio thread as plain numbers. The order matches REALTIME_EVENTS in TypeScript.
#pragma once

namespace tactus {

enum class EventType {
  // handle: node, source or effect; first: position among its parameters; second: value.
  setParameter,
  // handle: source; first: pitch; second: velocity, where 0 is a note-off.
  playNote,
  // handle: source; first: 1 while the pedal is down.
  setSustain,
  // handle: source; first: pitch bend in semitones; second: modulation, 0-1.
  setExpression,
  releaseAllNotes,
  // first: rate in ticks, or 0.
  setNoteRepeat,
  // first: start tick; second: count-in bars. The song stops after its last clip unless handle is 1.
  playPattern,
  playSong,
  stop,
  // first: BPM.
  setTempo,
  // handle: pattern; first: LaunchQuantize.
  schedulePattern,
  // first: 1 for on.
  setMetronome,
  resetClipIndicators,
  // first: InputChannels.
  setInputChannels,
};

struct RealtimeEvent {
  EventType type;
  int handle;
  double first;
  double second;
};

}  // namespace tactus
