// An engine's presets, where the user's own are saved, renamed and deleted.
import { useState, type ReactElement } from 'react';
import { findById } from '../../core/arrays';
import { formatCount } from '../../core/text';
import { ENGINE_NAMES } from '../../instruments/engines/engineDefinitions';
import { listPresets, type Preset } from '../../instruments/presets/presetCatalog';
import { addUserPreset, renameItem } from '../../library/edits';
import type { Instrument } from '../../project/schema';
import { loadPreset } from '../../project/edits/instruments';
import { useRuntime } from '../../runtime/RuntimeContext';
import { MenuSheet } from '../controls/ActionList';
import { BottomSheet } from '../controls/BottomSheet';
import { PropertyList, PropertyRow } from '../controls/PropertyList';
import { RenameSheet } from '../controls/RenameSheet';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Text } from '../controls/Text';
import { useAudition } from '../studio/useAudition';
import { PresetRow } from './PresetRow';
import { SectionGraphic } from './SectionSheet';
import { useInstrumentPresets } from './usePresets';

const FILTERS = ['All', 'Built-in', 'Mine'] as const;
const FILTER_CHOICES = FILTERS.map((value) => ({ value, label: value }));

type OpenSheet = Readonly<{ kind: 'save' } | { kind: 'actions' | 'rename'; preset: Preset }>;
type PresetSheetProps = Readonly<{ instrument: Instrument; onClose: () => void }>;

export function PresetSheet({ instrument, onClose }: PresetSheetProps): ReactElement {
  const { library, session, messages } = useRuntime();
  const { playSoundIfStopped } = useAudition();
  const { presets, preset: current, isEdited, selectPreset } = useInstrumentPresets(instrument);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('All');
  const [sheet, setSheet] = useState<OpenSheet>();
  const shownPresets = presets.filter(
    ({ isUser = false }) => filter === 'All' || isUser === (filter === 'Mine'),
  );
  const closeSheet = (): void => setSheet(undefined);

  function savePreset(name: string): void {
    const result = library.applyEdit((draft) => addUserPreset(draft, { ...instrument, name }));
    if (!result.isApplied) return;
    const saved = findById(listPresets(instrument.engine, library.getLibrary().presets), result.value);
    if (saved) session.applyEdit((project) => loadPreset(project, instrument.id, saved, current));
    setFilter('Mine');
  }

  async function deletePreset({ id, name }: Preset): Promise<void> {
    const deletedId = await messages.reportRejection(
      library.deleteItem('preset', id),
      'The preset could not be deleted.',
    );
    if (deletedId) messages.showToast(`${name} is in Recently deleted`);
  }

  function auditionPreset(preset: Preset): void {
    if (preset !== current) selectPreset(preset);
    playSoundIfStopped(instrument.id);
  }

  return (
    <BottomSheet
      overline="Presets"
      title={ENGINE_NAMES[instrument.engine].label}
      status={formatCount(presets.length, 'preset')}
      graphic={<SectionGraphic sound={instrument} />}
      footer={{
        label: 'Save preset',
        note: 'Keeps the original',
        icon: 'add',
        onPress: () => setSheet({ kind: 'save' }),
        secondary:
          current && isEdited
            ? { label: 'Revert', icon: 'undo', onPress: () => selectPreset(current) }
            : undefined,
      }}
      hasOwnScrolling
      onClose={onClose}
    >
      <PropertyRow label="Show">
        <SegmentedControl label="Show" choices={FILTER_CHOICES} value={filter} onChange={setFilter} />
      </PropertyRow>
      <PropertyList>
        {shownPresets.map((preset) => (
          <PresetRow
            key={preset.id}
            preset={preset}
            isSelected={preset === current}
            isEdited={isEdited}
            onPress={() => auditionPreset(preset)}
            onShowActions={preset.isUser ? () => setSheet({ kind: 'actions', preset }) : undefined}
          />
        ))}
        {shownPresets.length === 0 && (
          <PropertyRow>
            <Text color="textSecondary">Shape a sound and save it. It will be here in every project.</Text>
          </PropertyRow>
        )}
      </PropertyList>
      {sheet?.kind === 'save' && (
        <RenameSheet
          overline="For every project"
          title="Save preset"
          name={instrument.name}
          onSubmit={savePreset}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'actions' && (
        <MenuSheet
          overline="Preset"
          title={sheet.preset.name}
          graphic={<SectionGraphic sound={sheet.preset.sound} />}
          items={[
            { icon: 'edit', label: 'Rename', onPress: () => setSheet({ ...sheet, kind: 'rename' }) },
            {
              icon: 'delete',
              label: 'Delete',
              note: 'Projects keep the sound',
              onPress: () => void deletePreset(sheet.preset),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'rename' && (
        <RenameSheet
          overline="Preset"
          name={sheet.preset.name}
          onSubmit={(name) =>
            library.applyEdit((draft) => renameItem(draft, 'preset', sheet.preset.id, name))
          }
          onClose={closeSheet}
        />
      )}
    </BottomSheet>
  );
}
