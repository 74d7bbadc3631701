// The numbers and notifications that pass through EngineBinding. engine/api/ is the other side.
import type { EngineEvent, PlayedNote, RecordedAudio, TransportPhase } from '../AudioEngine';
import type { EngineErrorCode } from '../EngineError';

/** EventType in engine/api/RealtimeEvent.h, which describes each event's arguments. */
export const REALTIME_EVENTS = {
  setParameter: 0,
  playNote: 1,
  setSustain: 2,
  setExpression: 3,
  releaseAllNotes: 4,
  setNoteRepeat: 5,
  playPattern: 6,
  playSong: 7,
  stop: 8,
  setTempo: 9,
  schedulePattern: 10,
  setMetronome: 11,
  resetClipIndicators: 12,
  setInputChannels: 13,
} as const;

export const TRANSPORT_PHASES: readonly TransportPhase[] = ['stopped', 'starting', 'playing'];
export const NOTE_ORIGINS: readonly PlayedNote['origin'][] = ['sequence', 'live', 'repeat', 'arpeggiator'];

export type JobNotification = Readonly<
  | { type: 'jobProgress'; jobId: number; ratio: number }
  | { type: 'jobDone'; jobId: number; result: object }
  | { type: 'jobFailed'; jobId: number; code: EngineErrorCode; message: string }
>;

export type Notification =
  | JobNotification
  | Readonly<
      | { type: 'transport'; phase: number; patternHandle: number; positionTick: number; eventCount: number }
      | { type: 'notesPlayed' }
      | { type: 'previewEnded'; previewId: number }
      | { type: 'fileError'; path: string; code: EngineErrorCode }
      | Extract<EngineEvent, { type: 'recordMarker' | 'recordProgress' }>
      | ({ type: 'recordEnded' } & RecordedAudio)
      | { type: 'underrun' }
      | { type: 'commandFailed'; message: string }
      /** The host replaced the engine, as after a change of sample rate. The new one is empty. */
      | { type: 'engineReset' }
    >;
