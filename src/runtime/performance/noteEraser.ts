// Hold-to-erase: removes a held pad's hits, or a held key's notes, as the playing pattern reaches them.
import { wrapNumber } from '../../core/numbers';
import { TICKS_PER_STEP } from '../../core/ticks';
import { removeNotes } from '../../project/edits/notes';
import { updateStep } from '../../project/edits/steps';
import { getPatternTicks } from '../../project/lookups';
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import type { Session } from '../session/createSession';
import type { PatternClock } from './patternClock';

/** Erases this far ahead of the engine, so that an erased hit does not sound once more. */
const LOOKAHEAD_TICKS = TICKS_PER_STEP / 2;

/** `fromTick` is the clock tick up to which the key has erased. */
type HeldKey = { readonly sourceId: string; readonly pitch: number; fromTick: number };

export type NoteEraser = Readonly<{
  pressKey(sourceId: string, pitch: number): void;
  releaseKey(sourceId: string, pitch: number): void;
  releaseAllKeys(): void;
  eraseReachedNotes(): void;
}>;

export function createNoteEraser(
  session: Session,
  clock: PatternClock,
  getMergeKey: () => string,
): NoteEraser {
  let heldKeys: HeldKey[] = [];

  function eraseForKey(key: HeldKey): void {
    const pattern = clock.getPattern();
    const track = pattern?.tracks.find(({ sourceId }) => sourceId === key.sourceId);
    const toTick = clock.getEngineTick() + LOOKAHEAD_TICKS;
    const fromTick = Math.max(0, key.fromTick);
    key.fromTick = toTick;
    if (!pattern || !track) return;
    const patternTicks = getPatternTicks(pattern);
    const isErased = (tick: number, pitch: number): boolean =>
      tick < patternTicks &&
      (track.kind === 'pad' || pitch === key.pitch) &&
      wrapNumber(tick - clock.convertToPatternTick(fromTick), patternTicks) < toTick - fromTick;
    const steps = track.steps.filter(
      (step) => step.on && isErased(step.index * TICKS_PER_STEP, ROOT_PITCH + step.pitch),
    );
    const noteIds = track.notes.filter((note) => isErased(note.startTick, note.pitch)).map(({ id }) => id);
    if (steps.length + noteIds.length === 0) return;
    session.applyEdit((project) => {
      for (const { index } of steps) updateStep(project, pattern.slot, track.id, index, { on: false });
      removeNotes(project, pattern.slot, track.id, noteIds);
    }, getMergeKey());
  }

  return {
    pressKey(sourceId, pitch) {
      if (clock.getPattern()) heldKeys.push({ sourceId, pitch, fromTick: clock.getHeardTick() });
    },
    releaseKey(sourceId, pitch) {
      heldKeys = heldKeys.filter((key) => key.sourceId !== sourceId || key.pitch !== pitch);
    },
    releaseAllKeys() {
      heldKeys = [];
    },
    eraseReachedNotes: () => heldKeys.forEach(eraseForKey),
  };
}
