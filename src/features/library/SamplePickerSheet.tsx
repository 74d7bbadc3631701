// Picks one sample of the Library, with search, preview and import.
import { useDeferredValue, useState, type ReactElement } from 'react';
import { formatCount } from '../../core/text';
import type { Sample } from '../../project/schema';
import { BottomSheet, type SheetFooter } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { PropertyRow } from '../controls/PropertyList';
import { TextField } from '../controls/TextField';
import { FolderTiles } from './FolderTiles';
import { SampleList } from './SampleList';
import { useImportFooter } from './useImportFooter';
import { useFilteredSamples, useLibrary } from './useLibrary';

type SamplePickerSheetProps = Readonly<{
  /** Where the sample goes, such as "Pad 3". */
  overline?: string;
  /** Called after the sheet has closed. */
  onPick: (sample: Sample) => void;
  onClose: () => void;
}>;

export function SamplePickerSheet({ overline, onPick, onClose }: SamplePickerSheetProps): ReactElement {
  const sampleCount = useLibrary().samples.length;
  const [query, setQuery] = useState('');
  const [folderId, setFolderId] = useState<string>();
  const [selected, setSelected] = useState<Sample>();
  const deferredQuery = useDeferredValue(query);
  const samples = useFilteredSamples({ query: deferredQuery, folderId });
  const { footer: importFooter, isImporting } = useImportFooter(folderId, setSelected);
  const isSearching = query.trim() !== '';
  const footer: SheetFooter =
    selected && !isImporting
      ? {
          label: 'Use this sample',
          note: selected.name,
          icon: 'check',
          afterClose: () => onPick(selected),
          secondary: { label: 'Import', icon: 'import', onPress: importFooter.onPress },
        }
      : importFooter;

  return (
    <BottomSheet
      graphic={<Icon name="library" size={48} />}
      hasOwnScrolling
      overline={overline}
      title="Library"
      status={sampleCount === 0 ? 'No samples yet' : formatCount(sampleCount, 'sample')}
      footer={footer}
      onClose={onClose}
    >
      {sampleCount > 0 && (
        <PropertyRow label="Search">
          <TextField label="Search" placeholder="Any folder" value={query} onChangeText={setQuery} />
        </PropertyRow>
      )}
      <SampleList
        samples={samples}
        query={deferredQuery}
        selectedId={selected?.id}
        onSelect={setSelected}
        header={isSearching ? undefined : <FolderTiles folderId={folderId} onOpen={setFolderId} />}
        emptyText={
          isSearching ? 'No sample has that name.' : 'No samples here yet. Import files from this phone.'
        }
      />
    </BottomSheet>
  );
}
