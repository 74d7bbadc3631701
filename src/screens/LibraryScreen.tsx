// The Library: samples in folders, kits and favorites, with search and import.
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findById } from '../core/arrays';
import { ActionFooter, type ActionFooterProps } from '../features/controls/ActionFooter';
import { EmptyState } from '../features/controls/EmptyState';
import { RenameSheet } from '../features/controls/RenameSheet';
import { Screen } from '../features/controls/Screen';
import { ScreenHeader } from '../features/controls/ScreenHeader';
import { SegmentedControl } from '../features/controls/SegmentedControl';
import { TextField } from '../features/controls/TextField';
import { useLayout } from '../features/controls/useLayout';
import { EmptyLibraryFigure } from '../features/library/EmptyLibraryFigure';
import { FolderTiles } from '../features/library/FolderTiles';
import { ItemActions, type LibraryItem } from '../features/library/ItemActions';
import { KitList } from '../features/library/KitList';
import { SampleActions } from '../features/library/SampleActions';
import { SampleList } from '../features/library/SampleList';
import { useImportFooter } from '../features/library/useImportFooter';
import { useFilteredSamples, useLibrary } from '../features/library/useLibrary';
import { useLibraryStatus } from '../features/library/useLibraryStatus';
import { addFolder } from '../library/edits';
import type { StackScreenProps } from '../navigation/routes';
import type { Sample } from '../project/schema';
import { useRuntime, useSession } from '../runtime/RuntimeContext';

const SECTIONS = ['Folders', 'Kits', 'Favorites'] as const;
const SECTION_CHOICES = SECTIONS.map((name) => ({ value: name, label: name }));

type Section = (typeof SECTIONS)[number];

function getEmptyText(section: Section, isSearching: boolean): string {
  if (isSearching) return 'No sample has that name.';
  return section === 'Favorites'
    ? 'Tap a sample’s star to keep it here.'
    : 'Import samples here, or move some in.';
}

export function LibraryScreen({ navigation }: StackScreenProps<'Library'>): ReactElement {
  const runtime = useRuntime();
  const { isLandscape, margin } = useLayout();
  const library = useLibrary();
  const status = useLibraryStatus();
  const hasProject = useSession(({ project }) => project !== undefined);
  const [section, setSection] = useState<Section>('Folders');
  /** Undefined while the search field is closed. */
  const [typedQuery, setTypedQuery] = useState<string>();
  const [openedFolderId, setOpenedFolderId] = useState<string>();
  const [selectedId, setSelectedId] = useState<string>();
  const [menuItem, setMenuItem] = useState<LibraryItem>();
  const [isAddingFolder, setIsAddingFolder] = useState(false);
  const query = useDeferredValue(typedQuery ?? '');
  const isSearching = query.trim() !== '';
  const folderId = findById(library.folders, openedFolderId)?.id;
  const samples = useFilteredSamples({ query, folderId, isFavoritesOnly: section === 'Favorites' });
  const selectSample = useCallback(({ id }: Sample) => setSelectedId(id), []);
  const showSampleOptions = useCallback((sample: Sample) => setMenuItem({ ...sample, kind: 'sample' }), []);

  function showFolder(): void {
    setSection('Folders');
    setTypedQuery(undefined);
  }

  const importFooter = useImportFooter(folderId, (sample) => {
    showFolder();
    setSelectedId(sample.id);
  });
  const footer: ActionFooterProps = {
    ...importFooter.footer,
    secondary: hasProject
      ? { label: 'Record', icon: 'microphone', onPress: () => navigation.navigate('Record') }
      : undefined,
  };

  const folderTiles = (
    <FolderTiles
      folderId={folderId}
      onOpen={setOpenedFolderId}
      onShowOptions={({ id, name, parentId }) =>
        setMenuItem({ kind: 'folder', id, name, folderId: parentId })
      }
    />
  );
  const hasFolderTiles = section === 'Folders' && !isSearching;
  const isEmpty = section === 'Folders' && library.samples.length + library.folders.length === 0;
  const hasSidePane = isLandscape && !isEmpty;
  const list =
    section === 'Kits' ? (
      <KitList query={query} onShowOptions={setMenuItem} />
    ) : (
      <SampleList
        key={`${section} ${folderId}`}
        samples={samples}
        query={query}
        selectedId={selectedId}
        onSelect={selectSample}
        onShowOptions={showSampleOptions}
        renderActions={(sample) => (
          <SampleActions sample={sample} onShowOptions={() => showSampleOptions(sample)} />
        )}
        header={hasFolderTiles && !hasSidePane ? folderTiles : undefined}
        emptyText={getEmptyText(section, isSearching)}
      />
    );

  return (
    <Screen>
      <View style={[styles.fill, hasSidePane && styles.sideBySide]}>
        <View style={hasSidePane && styles.sidePane}>
          <ScreenHeader
            overline="Samples"
            title="Library"
            status={status}
            onBack={navigation.goBack}
            actions={[
              typedQuery === undefined
                ? { icon: 'search', label: 'Search', onPress: () => setTypedQuery('') }
                : { icon: 'close', label: 'Close search', onPress: () => setTypedQuery(undefined) },
              { icon: 'folder', label: 'New folder', onPress: () => setIsAddingFolder(true) },
            ]}
          />
          <View style={{ paddingHorizontal: margin }}>
            <SegmentedControl
              label="Section"
              choices={SECTION_CHOICES}
              value={section}
              onChange={setSection}
            />
            {typedQuery !== undefined && (
              <TextField
                autoFocus
                label="Search"
                placeholder="Search by name"
                value={typedQuery}
                onChangeText={setTypedQuery}
              />
            )}
          </View>
          {hasSidePane && hasFolderTiles && <View>{folderTiles}</View>}
        </View>
        <View style={styles.fill}>
          {isEmpty ? (
            <EmptyState
              figure={<EmptyLibraryFigure />}
              title="Bring in your sounds"
              message="Import files from this phone, or record something in the room."
              action={footer}
            />
          ) : (
            <>
              {list}
              <ActionFooter {...footer} />
            </>
          )}
        </View>
      </View>
      {menuItem && <ItemActions item={menuItem} onClose={() => setMenuItem(undefined)} />}
      {isAddingFolder && (
        <RenameSheet
          overline="Library"
          title="New folder"
          submitLabel="Add folder"
          name=""
          onSubmit={(name) => {
            runtime.library.applyEdit((draft) => addFolder(draft, name, folderId));
            showFolder();
          }}
          onClose={() => setIsAddingFolder(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sidePane: { width: '42%' },
});
