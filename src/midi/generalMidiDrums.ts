// Maps the General MIDI percussion notes to the pads of a kit by their roles.
import type { PadRole, PadSlot } from '../project/schema';

/** Channel 10, counted from 0. */
export const DRUM_CHANNEL = 9;

/** A role's notes take its pads in turn, the most common note first. */
export const PITCHES_BY_ROLE: Readonly<Record<PadRole, readonly number[]>> = {
  kick: [36, 35],
  snare: [38, 40],
  clap: [39],
  closedHat: [42, 44],
  openHat: [46],
  tom: [45, 47, 50, 43, 48, 41],
  percussion: [37, 56, 70, 54, 75, 63, 64, 62, 69],
  other: [49, 51, 57, 59, 52, 53, 55],
};

/** Undefined when no pad with a sound has the note's role. */
export function findDrumPad(pads: readonly PadSlot[], pitch: number): PadSlot | undefined {
  const [role, pitches = []] =
    Object.entries(PITCHES_BY_ROLE).find(([, rolePitches]) => rolePitches.includes(pitch)) ?? [];
  const rolePads = pads.filter((pad) => pad.role === role && pad.sampleId !== undefined);
  return rolePads[pitches.indexOf(pitch) % rolePads.length];
}
