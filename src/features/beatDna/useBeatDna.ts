// The state of Beat DNA: the settings, the beat that is being previewed, and Keep.
import { useEffect, useState } from 'react';
import { generateBeat, type Beat, type PartName } from '../../beatDna/generateBeat';
import { BEAT_STYLES, DRUM_ROLES, type BeatStyle } from '../../beatDna/styles';
import { writeBeat } from '../../beatDna/writeBeat';
import { createSeed } from '../../core/random';
import { describeMissingRoles } from '../../project/edits/rolePads';
import { getPattern } from '../../project/lookups';
import type { KitTemplate } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useOpenProject } from '../studio/useOpenProject';
import { usePatternSlot } from '../studio/useSelectedPattern';

export const DEFAULT_DENSITY = 50;

type Settings = Readonly<{ style: BeatStyle; density: number }>;
type Variation = Readonly<{ beat: Beat; seed: number; number: number; factoryKit: KitTemplate }>;

export type BeatDna = Settings &
  Readonly<{
    /** Counted from 1; undefined before the first Generate. */
    variationNumber: number | undefined;
    lockedNames: readonly PartName[];
    factorySoundsNote: string | undefined;
    /** Keeps the seed, so the beat on show changes instead of being replaced. */
    changeSettings(changes: Partial<Settings>): void;
    toggleLock(name: PartName): void;
    generateVariation(): Promise<void>;
    /** Returns whether the project took the beat. */
    keepBeat(): boolean;
  }>;

export function useBeatDna(): BeatDna {
  const { factorySounds, messages, playback, session } = useRuntime();
  const slot = usePatternSlot();
  const project = useOpenProject((openProject) => openProject);
  const [settings, setSettings] = useState<Settings>({ style: BEAT_STYLES[0], density: DEFAULT_DENSITY });
  const [lockedNames, setLockedNames] = useState<readonly PartName[]>([]);
  const [variation, setVariation] = useState<Variation>();

  // An edit from elsewhere, such as a MIDI controller's, ends a preview, so a new `project` starts it again.
  useEffect(() => {
    if (variation)
      session.previewEdit((draft) => writeBeat(draft, slot, variation.beat, variation.factoryKit));
  }, [session, slot, variation, project]);
  useEffect(() => session.clearPreview, [session]);

  const variationNumber = variation?.number;
  useEffect(() => {
    if (variationNumber === undefined) return;
    playback.setMode('pattern');
    if (playback.store.getState().phase === 'stopped') playback.play();
  }, [playback, variationNumber]);

  function createBeat(nextSettings: Settings, seed: number): Beat {
    const { timeSig, key, scale } = project;
    const { lengthSteps } = getPattern(project, slot);
    return generateBeat(
      { ...nextSettings, seed, timeSig, key, scale, lengthSteps },
      lockedNames,
      variation?.beat,
    );
  }

  return {
    ...settings,
    variationNumber,
    lockedNames,
    factorySoundsNote: describeMissingRoles(
      project,
      slot,
      DRUM_ROLES.filter((role) => variation?.beat.parts[role]?.length),
    ),
    changeSettings(changes) {
      const nextSettings = { ...settings, ...changes };
      setSettings(nextSettings);
      if (variation) setVariation({ ...variation, beat: createBeat(nextSettings, variation.seed) });
    },
    toggleLock(name) {
      setLockedNames(
        lockedNames.includes(name) ? lockedNames.filter((other) => other !== name) : [...lockedNames, name],
      );
    },
    async generateVariation() {
      const factoryKit =
        variation?.factoryKit ??
        (await messages.reportRejection(factorySounds.loadKit(), 'The factory sounds could not be loaded.'));
      if (!factoryKit) return;
      const seed = createSeed();
      setVariation({
        beat: createBeat(settings, seed),
        seed,
        number: (variationNumber ?? 0) + 1,
        factoryKit,
      });
    },
    keepBeat() {
      if (!variation) return false;
      setVariation(undefined);
      return session.applyEdit((draft) => writeBeat(draft, slot, variation.beat, variation.factoryKit))
        .isApplied;
    },
  };
}
