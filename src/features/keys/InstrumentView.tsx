// Keys while it plays an instrument: its preset, engine, panel and sheets.
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ENGINE_DEFINITIONS, ENGINE_NAMES } from '../../instruments/engines/engineDefinitions';
import { getFirstPreset } from '../../instruments/presets/presetCatalog';
import { getSynthPart, HYBRID_SIDES, type HybridSide } from '../../instruments/synthParts';
import { removeInstrument, renameInstrument } from '../../project/edits/instruments';
import { INSTRUMENT_ENGINES, type Instrument } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { MenuAction } from '../controls/ActionList';
import { IconButton, type IconAction } from '../controls/IconButton';
import { RenameSheet } from '../controls/RenameSheet';
import { SegmentedControl } from '../controls/SegmentedControl';
import { useLayout } from '../controls/useLayout';
import { StudioScreen } from '../studio/StudioScreen';
import { useNoteRecording } from '../studio/useNoteRecording';
import { useSelectStripOnFocus } from '../studio/useSelectStripOnFocus';
import { useUndoToast } from '../studio/useUndoToast';
import { HybridSideSheet } from './HybridSideSheet';
import { KnobGrid } from './KnobGrid';
import { PlayingSurface } from './PlayingSurface';
import { PresetSheet } from './PresetSheet';
import { SectionSheet } from './SectionSheet';
import { MorphGraph, SectionGraphs } from './SoundGraphs';
import { useInstrumentPresets } from './usePresets';

const ENGINE_CHOICES = INSTRUMENT_ENGINES.map((value) => ({ value, label: ENGINE_NAMES[value].shortLabel }));
const KNOBS_PER_HYBRID_SIDE = 2;

type OpenSheet = Readonly<
  { kind: 'presets' | 'rename' } | { kind: 'section'; sectionId: string } | { kind: 'side'; side: HybridSide }
>;

function listKnobIds(instrument: Instrument): readonly string[] {
  if (instrument.engine !== 'hybrid') return ENGINE_DEFINITIONS[instrument.engine].mainParameterIds;
  return HYBRID_SIDES.flatMap((side) => {
    const { engine, prefix } = getSynthPart(instrument, side);
    return ENGINE_DEFINITIONS[engine].mainParameterIds
      .slice(0, KNOBS_PER_HYBRID_SIDE)
      .map((id) => prefix + id);
  });
}

type InstrumentViewProps = Readonly<{ instrument: Instrument; selector: ReactNode }>;

export function InstrumentView({ instrument, selector }: InstrumentViewProps): ReactElement {
  const { session } = useRuntime();
  const { isLandscape } = useLayout();
  const showUndoToast = useUndoToast();
  const record = useNoteRecording(instrument.id);
  useSelectStripOnFocus(instrument.id);
  const { presets, preset, isEdited, selectPreset, selectAdjacentPreset } = useInstrumentPresets(instrument);
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const presetStatus =
    preset && `Preset ${presets.indexOf(preset) + 1} of ${presets.length}${isEdited ? ' · Edited' : ''}`;

  function removeSelectedInstrument(): void {
    session.applyEdit((project) => removeInstrument(project, instrument.id));
    showUndoToast(`${instrument.name} removed`);
  }

  const menuItems: MenuAction[] = [
    { icon: 'edit', label: 'Rename instrument', onPress: () => setSheet({ kind: 'rename' }) },
    {
      icon: 'delete',
      label: 'Remove instrument',
      note: 'With its notes in every pattern',
      onPress: removeSelectedInstrument,
    },
  ];
  const presetActions: IconAction[] = [
    { icon: 'back', label: 'Previous preset', onPress: () => selectAdjacentPreset(-1) },
    { icon: 'next', label: 'Next preset', onPress: () => selectAdjacentPreset(1) },
  ];
  const presetButtons = (
    <View style={styles.presetButtons}>
      {presetActions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
  const engineRow = (
    <SegmentedControl
      label="Engine"
      choices={ENGINE_CHOICES}
      value={instrument.engine}
      onChange={(engine) => engine !== instrument.engine && selectPreset(getFirstPreset(engine))}
    />
  );
  const graphs =
    instrument.engine === 'hybrid' ? (
      <MorphGraph instrument={instrument} onOpenSide={(side) => setSheet({ kind: 'side', side })} />
    ) : (
      <SectionGraphs
        instrument={instrument}
        onOpenSection={(sectionId) => setSheet({ kind: 'section', sectionId })}
      />
    );

  return (
    <StudioScreen
      title={preset?.name ?? instrument.name}
      status={presetStatus ?? 'Not saved as a preset'}
      onTitlePress={() => setSheet({ kind: 'presets' })}
      hintId="knobs"
      actions={isLandscape ? [] : presetActions}
      menuItems={menuItems}
      selector={isLandscape ? presetButtons : selector}
      record={record}
    >
      <PlayingSurface
        sourceId={instrument.id}
        instrument={instrument}
        sourceRow={selector}
        engineRow={engineRow}
        graphs={graphs}
        knobs={<KnobGrid targetId={instrument.id} parameterIds={listKnobIds(instrument)} />}
      />
      {sheet?.kind === 'presets' && <PresetSheet instrument={instrument} onClose={closeSheet} />}
      {sheet?.kind === 'section' && (
        <SectionSheet instrument={instrument} initialSectionId={sheet.sectionId} onClose={closeSheet} />
      )}
      {sheet?.kind === 'side' && (
        <HybridSideSheet instrument={instrument} side={sheet.side} onClose={closeSheet} />
      )}
      {sheet?.kind === 'rename' && (
        <RenameSheet
          overline="Instrument"
          name={instrument.name}
          onSubmit={(name) => session.applyEdit((project) => renameInstrument(project, instrument.id, name))}
          onClose={closeSheet}
        />
      )}
    </StudioScreen>
  );
}

const styles = StyleSheet.create({ presetButtons: { flexDirection: 'row' } });
