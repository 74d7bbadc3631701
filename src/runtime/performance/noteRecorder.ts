// Writes played notes into the playing pattern.
import type { PlayedNote } from '../../audio/AudioEngine';
import { clampNumber } from '../../core/numbers';
import { TICKS_PER_STEP } from '../../core/ticks';
import { createNote, putNotes } from '../../project/edits/notes';
import { updateStep } from '../../project/edits/steps';
import { addTrack } from '../../project/edits/tracks';
import { findPad, getPattern, getPatternTicks } from '../../project/lookups';
import type { Pattern, Project } from '../../project/schema';
import { getSwungTick, ROOT_PITCH } from '../../sequencer/trackEvents';
import type { Session } from '../session/createSession';
import type { PatternClock } from './patternClock';

/** A note this far ahead of the first beat counts as played on it. Earlier ones belong to the count-in. */
const COUNT_IN_TOLERANCE_TICKS = TICKS_PER_STEP;
const SHORTEST_NOTE_TICKS = 30;

export type LiveNote = Readonly<{ sourceId: string; pitch: number; velocity: number }>;

type PendingNote = LiveNote & {
  readonly slot: number;
  /** Within the pattern. */
  readonly startTick: number;
  readonly isOnStep: boolean;
  /** The clock tick at which it was played. */
  readonly playedTick: number;
  /** The clock tick of its start. Written before the engine has passed it, the note would sound a second time. */
  readonly dueTick: number;
  /** Undefined while it is held. */
  lengthTicks?: number;
};

export type NoteRecorder = Readonly<{
  beginNote(note: LiveNote, isQuantized: boolean, ageSeconds?: number): void;
  endNote(sourceId: string, pitch: number, ageSeconds?: number): void;
  addRepeatedHit(hit: PlayedNote, rateTicks: number): void;
  /** Writes the notes that have ended and that the engine has passed. */
  writeDueNotes(): void;
  /** Ends the held notes at the latest known position, and writes every note. */
  writeAllNotes(): void;
}>;

/** Returns the tick of the nearest step on the swung grid, which may be the first step of the next pass. */
function quantizeTick(tick: number, { swing }: Pattern): number {
  return getSwungTick(Math.abs(Math.round(tick / TICKS_PER_STEP - swing / 4)), swing);
}

function writeNote(project: Project, note: PendingNote): void {
  const { slot, sourceId, startTick, pitch, velocity } = note;
  const pad = findPad(project, sourceId);
  const trackId = addTrack(project, slot, sourceId);
  const patternTicks = getPatternTicks(getPattern(project, slot));
  const lengthTicks = Math.round(clampNumber(note.lengthTicks ?? 0, SHORTEST_NOTE_TICKS, patternTicks));
  if (pad && note.isOnStep && pitch === ROOT_PITCH) {
    updateStep(project, slot, trackId, Math.floor(startTick / TICKS_PER_STEP), {
      on: true,
      velocity,
      pitch: 0,
      nudge: 0,
      repeat: 1,
      probability: 1,
      lengthTicks: pad.playMode === 'oneShot' ? TICKS_PER_STEP : lengthTicks,
    });
  } else putNotes(project, slot, trackId, [createNote({ startTick, lengthTicks, pitch, velocity })]);
}

/** `getMergeKey` names the undo step of the current recording pass. */
export function createNoteRecorder(
  session: Session,
  clock: PatternClock,
  getMergeKey: () => string,
): NoteRecorder {
  let pendingNotes: PendingNote[] = [];

  function writeNotes(isWritten: (note: PendingNote) => boolean): void {
    const notes = pendingNotes.filter(isWritten);
    if (notes.length === 0) return;
    pendingNotes = pendingNotes.filter((note) => !notes.includes(note));
    const { project } = session.store.getState();
    const hasSource = ({ sourceId }: PendingNote): boolean =>
      !!project && (!!findPad(project, sourceId) || project.instruments.some(({ id }) => id === sourceId));
    const writableNotes = notes.filter(hasSource);
    if (writableNotes.length === 0) return;
    session.applyEdit((draft) => writableNotes.forEach((note) => writeNote(draft, note)), getMergeKey());
  }

  return {
    beginNote(note, isQuantized, ageSeconds) {
      const pattern = clock.getPattern();
      const heardTick = clock.getHeardTick(ageSeconds);
      if (!pattern || heardTick < -COUNT_IN_TOLERANCE_TICKS) return;
      const playedTick = Math.max(0, heardTick);
      const patternTick = clock.convertToPatternTick(playedTick);
      const tick = Math.round(isQuantized ? quantizeTick(patternTick, pattern) : patternTick);
      pendingNotes.push({
        ...note,
        slot: pattern.slot,
        startTick: tick < getPatternTicks(pattern) ? tick : 0,
        isOnStep: isQuantized,
        playedTick: heardTick,
        dueTick: playedTick + tick - patternTick,
      });
    },
    endNote(sourceId, pitch, ageSeconds) {
      const note = pendingNotes.find(
        (other) => other.sourceId === sourceId && other.pitch === pitch && other.lengthTicks === undefined,
      );
      if (note) note.lengthTicks = clock.getHeardTick(ageSeconds) - note.playedTick;
    },
    addRepeatedHit({ sourceId, pitch, velocity, tick }, rateTicks) {
      const pattern = clock.getPattern();
      if (!pattern || Math.round(tick) < 0) return;
      pendingNotes.push({
        sourceId,
        pitch,
        velocity,
        slot: pattern.slot,
        startTick: Math.round(tick) % getPatternTicks(pattern),
        isOnStep: rateTicks % TICKS_PER_STEP === 0,
        playedTick: clock.getEngineTick(),
        // A step may sound later than the hit did, by its swing.
        dueTick: clock.getEngineTick() + TICKS_PER_STEP,
        lengthTicks: rateTicks / 2,
      });
    },
    writeDueNotes: () =>
      writeNotes(
        ({ lengthTicks, dueTick }) => lengthTicks !== undefined && dueTick + 1 < clock.getEngineTick(),
      ),
    writeAllNotes() {
      for (const note of pendingNotes) note.lengthTicks ??= clock.getEngineTick() - note.playedTick;
      writeNotes(() => true);
    },
  };
}
