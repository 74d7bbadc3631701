// An engine's presets, and the loading of one into an instrument.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { findById } from '../../core/arrays';
import { wrapNumber } from '../../core/numbers';
import { isSameSound, listPresets, type Preset } from '../../instruments/presets/presetCatalog';
import { loadPreset } from '../../project/edits/instruments';
import type { Instrument, InstrumentEngine } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useUndoToast } from '../studio/useUndoToast';

export function usePresets(engine: InstrumentEngine): readonly Preset[] {
  const userPresets = useStore(useRuntime().library.store, ({ library }) => library.presets);
  return useMemo(() => listPresets(engine, userPresets), [engine, userPresets]);
}

type InstrumentPresets = Readonly<{
  presets: readonly Preset[];
  /** Undefined when the instrument's preset is not in this phone's library. */
  preset: Preset | undefined;
  isEdited: boolean;
  selectPreset(preset: Preset): void;
  selectAdjacentPreset(direction: 1 | -1): void;
}>;

export function useInstrumentPresets(instrument: Instrument): InstrumentPresets {
  const { session } = useRuntime();
  const showUndoToast = useUndoToast();
  const presets = usePresets(instrument.engine);
  const preset = findById(presets, instrument.presetId);
  const isEdited = !preset || !isSameSound(instrument, preset.sound);

  function selectPreset(next: Preset): void {
    const { isApplied } = session.applyEdit((project) => loadPreset(project, instrument.id, next, preset));
    if (isApplied && isEdited) showUndoToast('Your edited sound was replaced');
  }

  function selectAdjacentPreset(direction: 1 | -1): void {
    const next = presets[preset ? wrapNumber(presets.indexOf(preset) + direction, presets.length) : 0];
    if (next) selectPreset(next);
  }

  return { presets, preset, isEdited, selectPreset, selectAdjacentPreset };
}
