// Chooses the engine and preset of one side of a hybrid.
import { useState, type ReactElement } from 'react';
import { ENGINE_NAMES } from '../../instruments/engines/engineDefinitions';
import type { Preset } from '../../instruments/presets/presetCatalog';
import { getSynthPart, type HybridSide } from '../../instruments/synthParts';
import { loadHybridSide } from '../../project/edits/instruments';
import { SYNTH_ENGINES, type Instrument } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { BottomSheet } from '../controls/BottomSheet';
import { PropertyList, PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { useAudition } from '../studio/useAudition';
import { PresetRow } from './PresetRow';
import { SectionGraphic, SectionSheet } from './SectionSheet';
import { usePresets } from './usePresets';

const ENGINE_CHOICES = SYNTH_ENGINES.map((value) => ({ value, label: ENGINE_NAMES[value].shortLabel }));

type HybridSideSheetProps = Readonly<{ instrument: Instrument; side: HybridSide; onClose: () => void }>;

export function HybridSideSheet({ instrument, side, onClose }: HybridSideSheetProps): ReactElement {
  const { session } = useRuntime();
  const { playSoundIfStopped } = useAudition();
  const { engine } = getSynthPart(instrument, side);
  const [shownEngine, setShownEngine] = useState(engine);
  const [isShaping, setIsShaping] = useState(false);
  const presets = usePresets(shownEngine);

  function selectPreset(preset: Preset): void {
    session.applyEdit((project) => loadHybridSide(project, instrument.id, side, preset));
    playSoundIfStopped(instrument.id);
  }

  return (
    <BottomSheet
      overline={instrument.name}
      title={`Side ${side.toUpperCase()}`}
      status={ENGINE_NAMES[engine].label}
      graphic={<SectionGraphic sound={instrument} side={side} />}
      footer={{
        label: 'Done',
        note: 'Changes play at once',
        icon: 'check',
        secondary: { label: 'Shape', icon: 'mix', onPress: () => setIsShaping(true) },
      }}
      hasOwnScrolling
      onClose={onClose}
    >
      <PropertyRow label="Engine">
        <SegmentedControl
          label="Engine"
          choices={ENGINE_CHOICES}
          value={shownEngine}
          onChange={setShownEngine}
        />
      </PropertyRow>
      <PropertyList>
        {presets.map((preset) => (
          <PresetRow
            key={preset.id}
            preset={preset}
            isSelected={preset.id === instrument.sides?.[side].presetId}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </PropertyList>
      {isShaping && <SectionSheet instrument={instrument} side={side} onClose={() => setIsShaping(false)} />}
    </BottomSheet>
  );
}
