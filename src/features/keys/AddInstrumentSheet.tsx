// Adds an instrument on its engine's first preset, with a track in the selected pattern, and selects both.
import type { ReactElement } from 'react';
import { ENGINE_NAMES } from '../../instruments/engines/engineDefinitions';
import { getFirstPreset } from '../../instruments/presets/presetCatalog';
import { addInstrumentTrack } from '../../project/edits/instruments';
import { INSTRUMENT_ENGINES, type InstrumentEngine } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { Icon } from '../controls/Icon';
import { usePatternSlot } from '../studio/useSelectedPattern';

const ENGINE_CHOICES = INSTRUMENT_ENGINES.map((value) => ({
  value,
  label: ENGINE_NAMES[value].label,
  note: ENGINE_NAMES[value].summary,
}));

type AddInstrumentSheetProps = Readonly<{ onAdded?: () => void; onClose: () => void }>;

export function AddInstrumentSheet({ onAdded, onClose }: AddInstrumentSheetProps): ReactElement {
  const { session } = useRuntime();
  const slot = usePatternSlot();

  function addSelectedInstrument(engine: InstrumentEngine): void {
    const result = session.applyEdit((project) => addInstrumentTrack(project, slot, getFirstPreset(engine)));
    if (!result.isApplied) return;
    session.select(result.value);
    onAdded?.();
  }

  return (
    <ChoiceSheet
      overline={`Pattern ${slot}`}
      title="Add instrument"
      status="Choose its engine"
      graphic={<Icon name="keys" size={44} />}
      choices={ENGINE_CHOICES}
      value={undefined}
      onChange={addSelectedInstrument}
      onClose={onClose}
    />
  );
}
