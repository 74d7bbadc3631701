// The idea with the user's choices applied: its sound, its snapping and the patterns that it would go to.
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { listScalePitchClasses } from '../../core/pitches';
import { TICKS_PER_STEP } from '../../core/ticks';
import type { Idea, IdeaTiming } from '../../idea/idea';
import {
  getIdeaTiming,
  quantizeIdea,
  transposeToBass,
  type QuantizedEvent,
  type SnapOptions,
} from '../../idea/quantizeIdea';
import { listEmptySlots, planIdea, type IdeaPlan, type IdeaSound } from '../../idea/writeIdea';
import { getFirstPreset, listPresets } from '../../instruments/presets/presetCatalog';
import type { Project, SynthEngine } from '../../project/schema';
import type { IdeaRecorderState } from '../../runtime/idea/createIdeaRecorder';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useOpenProject } from '../studio/useOpenProject';
import { usePatternSlot } from '../studio/useSelectedPattern';

const MELODY_ENGINES: readonly SynthEngine[] = ['modelled', 'fm', 'va', 'wavetable', 'pluck'];

export type IdeaOptions = Readonly<{
  part: 'melody' | 'bass';
  /** An instrument's or a preset's id. The first choice when absent. */
  soundId?: string;
  gridTicks: number;
  isSnappedToKey: boolean;
  isTempoFitted: boolean;
  /** Applies when the selected pattern already has notes on the idea's tracks. */
  destination: 'empty' | 'selected';
  listenTo: 'notes' | 'voice' | 'both';
  hasMetronome: boolean;
}>;

const DEFAULT_OPTIONS: IdeaOptions = {
  part: 'melody',
  gridTicks: TICKS_PER_STEP,
  isSnappedToKey: false,
  isTempoFitted: true,
  destination: 'empty',
  listenTo: 'notes',
  hasMetronome: false,
};

type SoundChoice = Readonly<{ value: string; label: string; note: string; sound: IdeaSound }>;

export type IdeaResult = Readonly<{
  idea: Idea;
  timing: IdeaTiming;
  snap: SnapOptions;
  /** At the pitch that was sung. */
  shownEvents: readonly QuantizedEvent[];
  writtenEvents: readonly QuantizedEvent[];
  sound: IdeaSound;
  plan: IdeaPlan;
  /** Set when the idea would replace notes in the selected pattern and this one is empty. */
  alternativeSlot: number | undefined;
}>;

export type IdeaDraft = Readonly<{
  options: IdeaOptions;
  changeOptions(changes: Partial<IdeaOptions>): void;
  soundChoices: readonly SoundChoice[];
  soundChoice: SoundChoice | undefined;
  /** Undefined until an analysis has found an event. */
  result: IdeaResult | undefined;
}>;

export function useIdeaRecorder<Value>(selector: (state: IdeaRecorderState) => Value): Value {
  return useStore(useRuntime().ideaRecorder.store, selector);
}

/** The project's instruments that suit the part, then presets for a new one, then its other instruments. */
function listSoundChoices(instruments: Project['instruments'], part: IdeaOptions['part']): SoundChoice[] {
  const listInstruments = (isBass: boolean): SoundChoice[] =>
    instruments
      .filter(({ engine }) => (engine === 'bass') === isBass)
      .map(({ id, name }) => ({
        value: id,
        label: name,
        note: 'In this project',
        sound: { kind: 'instrument', instrumentId: id },
      }));
  const presets =
    part === 'bass' ? listPresets('bass') : MELODY_ENGINES.map((engine) => getFirstPreset(engine));
  return [
    ...listInstruments(part === 'bass'),
    ...presets.map((preset): SoundChoice => ({
      value: preset.id,
      label: preset.name,
      note: 'Adds an instrument',
      sound: { kind: 'preset', preset },
    })),
    ...listInstruments(part !== 'bass'),
  ];
}

function buildResult(
  project: Project,
  slot: number,
  idea: Idea,
  sound: IdeaSound,
  options: IdeaOptions,
): IdeaResult {
  const timing = getIdeaTiming(idea, project.tempo, options.isTempoFitted);
  const pitchClasses = options.isSnappedToKey ? listScalePitchClasses(project.key, project.scale) : undefined;
  const snap = { gridTicks: options.gridTicks, pitchClasses };
  const shownEvents = quantizeIdea(idea, timing, snap);
  const writtenEvents =
    idea.mode === 'melody' && options.part === 'bass' ? transposeToBass(shownEvents) : shownEvents;
  const isOccupied = planIdea(project, slot, writtenEvents, sound).isReplacing;
  const alternativeSlot = isOccupied ? listEmptySlots(project, slot)[0] : undefined;
  const firstSlot = options.destination === 'empty' ? (alternativeSlot ?? slot) : slot;
  const plan = planIdea(project, firstSlot, writtenEvents, sound);
  return { idea, timing, snap, shownEvents, writtenEvents, sound, plan, alternativeSlot };
}

export function useIdeaDraft(): IdeaDraft {
  const project = useOpenProject((openProject) => openProject);
  const slot = usePatternSlot();
  const idea = useIdeaRecorder((state) => (state.phase === 'ready' ? state.idea : undefined));
  const drumSound = useIdeaRecorder((state) => state.drumSound);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const soundChoices = useMemo(
    () => listSoundChoices(project.instruments, options.part),
    [project.instruments, options.part],
  );
  const soundChoice = soundChoices.find(({ value }) => value === options.soundId) ?? soundChoices[0];
  const sound = idea?.mode === 'drums' ? drumSound : soundChoice?.sound;
  const result = useMemo(
    () =>
      idea && sound && idea.events.length > 0 ? buildResult(project, slot, idea, sound, options) : undefined,
    [project, slot, idea, sound, options],
  );
  return {
    options,
    soundChoices,
    soundChoice,
    result,
    changeOptions: (changes) => setOptions({ ...options, ...changes }),
  };
}
