// The menu of a sample, folder or kit in the Library, and the sheets that it leads to.
import { useState, type ReactElement } from 'react';
import { moveFolder, moveSample, renameItem } from '../../library/edits';
import { useRuntime } from '../../runtime/RuntimeContext';
import { RETENTION_DAYS } from '../../runtime/storage/createRecentlyDeleted';
import { ActionList, ActionRow } from '../controls/ActionList';
import { BottomSheet } from '../controls/BottomSheet';
import { useOverlay } from '../controls/Overlay';
import { RenameSheet } from '../controls/RenameSheet';
import { FolderChooserSheet } from './FolderChooserSheet';

/** `folderId` is the folder that holds the item. */
export type LibraryItem = Readonly<{
  kind: 'sample' | 'folder' | 'kit';
  id: string;
  name: string;
  folderId?: string;
}>;

function ItemRows({ item }: Readonly<{ item: LibraryItem }>): ReactElement {
  const { library, messages, recentlyDeleted } = useRuntime();
  const { dismiss } = useOverlay();
  const [openSheet, setOpenSheet] = useState<'name' | 'folder'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { kind, id, name } = item;

  function submitName(newName: string): void {
    if (library.applyEdit((draft) => renameItem(draft, kind, id, newName)).isApplied) dismiss();
  }

  function moveItem(folderId: string | undefined): void {
    const edit = kind === 'folder' ? moveFolder : moveSample;
    if (library.applyEdit((draft) => edit(draft, id, folderId)).isApplied) dismiss();
  }

  async function deleteItem(): Promise<void> {
    const itemId = await messages.reportRejection(library.deleteItem(kind, id), 'That could not be deleted.');
    if (itemId === undefined) return;
    messages.showToast(`“${name}” is in Recently deleted for ${RETENTION_DAYS} days.`, {
      label: 'Restore',
      run: () => void messages.reportRejection(recentlyDeleted.restoreItem(itemId)),
    });
  }

  return (
    <>
      <ActionRow icon="edit" label="Rename" onPress={() => setOpenSheet('name')} />
      {kind !== 'kit' && <ActionRow icon="folder" label="Move" onPress={() => setOpenSheet('folder')} />}
      <ActionList
        items={[
          {
            icon: 'delete',
            label: 'Delete',
            note: 'Projects keep their sounds',
            onPress: () => void deleteItem(),
          },
        ]}
      />
      {openSheet === 'name' && (
        <RenameSheet overline={kind} name={name} onSubmit={submitName} onClose={closeSheet} />
      )}
      {openSheet === 'folder' && (
        <FolderChooserSheet item={item} folderId={item.folderId} onChoose={moveItem} onClose={closeSheet} />
      )}
    </>
  );
}

export function ItemActions({
  item,
  onClose,
}: Readonly<{ item: LibraryItem; onClose: () => void }>): ReactElement {
  return (
    <BottomSheet overline={item.kind} title={item.name} onClose={onClose}>
      <ItemRows item={item} />
    </BottomSheet>
  );
}
