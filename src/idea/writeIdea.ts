// Plans which patterns an idea goes to, and the edits that write it there or audition it.
import { getStepsPerBar, TICKS_PER_STEP } from '../core/ticks';
import type { Preset } from '../instruments/presets/presetCatalog';
import { addInstrumentTrack } from '../project/edits/instruments';
import { createNote } from '../project/edits/notes';
import { canDoublePattern, clearPattern, doublePattern, setPatternLength } from '../project/edits/patterns';
import { ensureRoleTrack, findRoleTrack } from '../project/edits/rolePads';
import { getDefaultPatternSteps } from '../project/edits/settings';
import { getStep, updateStep } from '../project/edits/steps';
import { addTrack, clearTrack } from '../project/edits/tracks';
import { MAXIMUM_PATTERN_STEPS } from '../project/limits';
import { getPattern, getPatternTicks, getTrack, hasStoredEvents, requireEntity } from '../project/lookups';
import type { KitTemplate, PadRole, Pattern, Project, Track } from '../project/schema';
import { ROOT_PITCH } from '../sequencer/trackEvents';
import type { QuantizedEvent } from './quantizeIdea';

/** In the order of DRUM_LABELS. */
const ROW_ROLES: readonly PadRole[] = ['kick', 'snare', 'closedHat'];

export type IdeaSound = Readonly<
  | { kind: 'drums'; factoryKit: KitTemplate }
  | { kind: 'instrument'; instrumentId: string }
  | { kind: 'preset'; preset: Preset }
>;

export type IdeaPlan = Readonly<{
  /** Fewer than `requiredSlotCount` when the project has too few empty patterns. */
  slots: readonly [number, ...number[]];
  requiredSlotCount: number;
  /** Whether the first pattern loses notes. */
  isReplacing: boolean;
}>;

function hasHiddenEvents(pattern: Pattern): boolean {
  return pattern.tracks.some(
    ({ steps, notes }) =>
      steps.some((step) => step.on && step.index >= pattern.lengthSteps) ||
      notes.some((note) => note.startTick >= getPatternTicks(pattern)),
  );
}

/** The whole bars that fit in one pattern. */
function getSlotTicks(project: Project): number {
  const stepsPerBar = getStepsPerBar(project.timeSig);
  return Math.floor(MAXIMUM_PATTERN_STEPS / stepsPerBar) * stepsPerBar * TICKS_PER_STEP;
}

/** Whole bars up to the last start. The tail of the last note adds no bar. */
function countIdeaSteps(project: Project, events: readonly QuantizedEvent[]): number {
  const stepsPerBar = getStepsPerBar(project.timeSig);
  const barCount = Math.floor((events.at(-1)?.startTick ?? 0) / (stepsPerBar * TICKS_PER_STEP)) + 1;
  return Math.max(barCount * stepsPerBar, getDefaultPatternSteps(project.timeSig));
}

export function listIdeaRoles(events: readonly QuantizedEvent[]): PadRole[] {
  return ROW_ROLES.filter((_, row) => events.some((event) => event.row === row));
}

/** The empty patterns after `slot`, then those before it. */
export function listEmptySlots(project: Project, slot: number): number[] {
  return [...project.patterns.slice(slot), ...project.patterns.slice(0, slot - 1)]
    .filter((pattern) => !pattern.tracks.some(hasStoredEvents))
    .map((pattern) => pattern.slot);
}

function listTargetTracks(
  project: Project,
  slot: number,
  events: readonly QuantizedEvent[],
  sound: IdeaSound,
): Track[] {
  if (sound.kind === 'preset') return [];
  if (sound.kind === 'drums')
    return listIdeaRoles(events).flatMap((role) => findRoleTrack(project, slot, role) ?? []);
  return getPattern(project, slot).tracks.filter((track) => track.sourceId === sound.instrumentId);
}

export function planIdea(
  project: Project,
  firstSlot: number,
  events: readonly QuantizedEvent[],
  sound: IdeaSound,
): IdeaPlan {
  const requiredSlotCount = Math.ceil(
    (countIdeaSteps(project, events) * TICKS_PER_STEP) / getSlotTicks(project),
  );
  return {
    slots: [firstSlot, ...listEmptySlots(project, firstSlot).slice(0, requiredSlotCount - 1)],
    requiredSlotCount,
    isReplacing: listTargetTracks(project, firstSlot, events, sound).some(hasStoredEvents),
  };
}

/** An empty pattern takes `lengthSteps`. Another one only grows, repeating what it holds where that fits. */
function fitPatternLength(project: Project, slot: number, lengthSteps: number): void {
  const pattern = getPattern(project, slot);
  if (!pattern.tracks.some(hasStoredEvents)) return setPatternLength(project, slot, lengthSteps);
  while (pattern.lengthSteps < lengthSteps && canDoublePattern(pattern) && !hasHiddenEvents(pattern))
    doublePattern(project, slot);
  setPatternLength(project, slot, Math.max(pattern.lengthSteps, lengthSteps));
}

/** Returns the track that plays each row of the pattern at `slot`. A preset becomes an instrument once. */
function createTrackResolver(
  project: Project,
  firstSlot: number,
  sound: IdeaSound,
): (slot: number, row: number) => string {
  if (sound.kind === 'drums') {
    const trackIds: Record<string, string> = {};
    return (slot, row) =>
      (trackIds[`${slot} ${row}`] ??= ensureRoleTrack(
        project,
        slot,
        requireEntity(ROW_ROLES[row], 'sound'),
        sound.factoryKit,
      ));
  }
  const { instrumentId } =
    sound.kind === 'preset' ? addInstrumentTrack(project, firstSlot, sound.preset) : sound;
  return (slot) => addTrack(project, slot, instrumentId);
}

function writeNote(
  project: Project,
  slot: number,
  trackId: string,
  event: QuantizedEvent,
  sound: IdeaSound,
): void {
  const pitch = sound.kind === 'drums' ? ROOT_PITCH : event.row;
  getTrack(project, slot, trackId).notes.push(createNote({ ...event, pitch }));
}

/** Writes the nearest step, nudged to the hit's time, or a note when that step is taken or past the end. */
function writeHit(
  project: Project,
  slot: number,
  trackId: string,
  event: QuantizedEvent,
  sound: IdeaSound,
): void {
  const index = Math.round(event.startTick / TICKS_PER_STEP);
  if (index >= getPattern(project, slot).lengthSteps || getStep(getTrack(project, slot, trackId), index).on) {
    return writeNote(project, slot, trackId, event, sound);
  }
  const nudge = event.startTick / TICKS_PER_STEP - index;
  updateStep(project, slot, trackId, index, {
    on: true,
    velocity: event.velocity,
    nudge,
    ...(nudge !== 0 && { swing: 0 }),
  });
}

/** Events past the plan's last slot are left out. Returns the id of a track that was written in the first slot. */
export function writeIdea(
  project: Project,
  { slots }: IdeaPlan,
  events: readonly QuantizedEvent[],
  sound: IdeaSound,
): string {
  const slotTicks = getSlotTicks(project);
  const ideaTicks = countIdeaSteps(project, events) * TICKS_PER_STEP;
  const resolveTrack = createTrackResolver(project, slots[0], sound);
  const writeEvent = sound.kind === 'drums' ? writeHit : writeNote;
  for (const track of listTargetTracks(project, slots[0], events, sound)) {
    clearTrack(project, slots[0], track.id);
    track.muted = false;
  }
  slots.forEach((slot, slotIndex) => {
    const firstTick = slotIndex * slotTicks;
    const stepCount = Math.min(slotTicks, ideaTicks - firstTick) / TICKS_PER_STEP;
    fitPatternLength(project, slot, Math.max(stepCount, getDefaultPatternSteps(project.timeSig)));
    for (const event of events) {
      const startTick = event.startTick - firstTick;
      if (startTick < 0 || startTick >= slotTicks) continue;
      const lengthTicks = Math.min(event.lengthTicks, getPatternTicks(getPattern(project, slot)) - startTick);
      writeEvent(project, slot, resolveTrack(slot, event.row), { ...event, startTick, lengthTicks }, sound);
    }
  });
  return resolveTrack(slots[0], events[0]?.row ?? 0);
}

/** For previewEdit only: the whole idea plays alone in one pattern of `lengthTicks`, which may be longer than a document allows. */
export function writeAudition(
  project: Project,
  slot: number,
  events: readonly QuantizedEvent[],
  sound: IdeaSound,
  lengthTicks: number,
): void {
  const pattern = getPattern(project, slot);
  const resolveTrack = createTrackResolver(project, slot, sound);
  clearPattern(project, slot);
  pattern.lengthSteps = Math.ceil(lengthTicks / TICKS_PER_STEP);
  for (const event of events) writeNote(project, slot, resolveTrack(slot, event.row), event, sound);
  for (const track of pattern.tracks) track.muted = false;
}
