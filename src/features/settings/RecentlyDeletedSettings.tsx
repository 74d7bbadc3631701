// Recently deleted: its size, and a sheet that restores its items or deletes them for good.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatByteCount } from '../../core/byteSizes';
import { formatCount } from '../../core/text';
import { useRuntime } from '../../runtime/RuntimeContext';
import { RETENTION_DAYS, type DeletedItemRow } from '../../runtime/storage/createRecentlyDeleted';
import { SPACING } from '../../theme/metrics';
import { BottomSheet } from '../controls/BottomSheet';
import { BusyBars } from '../controls/BusyBars';
import { ConfirmDialog } from '../controls/ConfirmDialog';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { PropertyLink, PropertyRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import type { StorageState } from './useStorageReport';

const DELETE_ALL_TASK_ID = 'deleteAll';

type StorageProps = Readonly<{ storage: StorageState }>;
/** Without `item`, everything is deleted. */
type Deletion = Readonly<{ item?: DeletedItemRow }>;

function describeContents({ deletedItems, report }: StorageState): string {
  if (deletedItems.length === 0) return 'Empty';
  return `${formatCount(deletedItems.length, 'item')} · ${formatByteCount(report?.bytesByKind.recentlyDeleted ?? 0)}`;
}

function ItemRow({
  item,
  storage,
  onDelete,
}: StorageProps & Readonly<{ item: DeletedItemRow; onDelete: () => void }>): ReactElement {
  const { recentlyDeleted, messages } = useRuntime();
  const isDisabled = storage.activeTaskId !== undefined;

  async function restoreItem(): Promise<void> {
    // A take whose project is gone replaces this message with its own.
    const messagesBefore = messages.store.getState().messages;
    await recentlyDeleted.restoreItem(item.id);
    if (messages.store.getState().messages === messagesBefore) messages.showToast(`Restored “${item.name}”`);
  }

  return (
    <PropertyRow label={item.kind}>
      <View style={styles.row}>
        <View style={styles.textBlock}>
          <Text variant="item" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="label" color="textSecondary">{`${formatCount(item.daysLeft, 'day')} left`}</Text>
        </View>
        {storage.activeTaskId === item.id && <BusyBars />}
        <IconButton
          icon="undo"
          label={`Restore ${item.name}`}
          isDisabled={isDisabled}
          onPress={() => storage.runTask(item.id, restoreItem, 'That could not be restored.')}
        />
        <IconButton
          icon="delete"
          label={`Delete ${item.name} now`}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </PropertyRow>
  );
}

function RecentlyDeletedSheet({
  storage,
  onClose,
}: StorageProps & Readonly<{ onClose: () => void }>): ReactElement {
  const { recentlyDeleted } = useRuntime();
  const [deletion, setDeletion] = useState<Deletion>();
  const { deletedItems, activeTaskId } = storage;
  const deleteNow = ({ item }: Deletion): Promise<void> =>
    storage.runTask(
      item?.id ?? DELETE_ALL_TASK_ID,
      () => recentlyDeleted.deleteNow(item?.id),
      'That could not be deleted.',
    );
  return (
    <BottomSheet
      overline="Settings"
      title="Recently deleted"
      status={describeContents(storage)}
      graphic={<Icon name="delete" size={48} />}
      footer={{
        label: 'Delete now',
        note: deletedItems.length > 0 ? 'Everything here, for good' : 'Nothing to delete',
        icon: 'delete',
        isOutlined: true,
        isBusy: activeTaskId === DELETE_ALL_TASK_ID,
        isDisabled: deletedItems.length === 0,
        onPress: () => setDeletion({}),
      }}
      onClose={onClose}
    >
      {deletedItems.map((item) => (
        <ItemRow key={item.id} item={item} storage={storage} onDelete={() => setDeletion({ item })} />
      ))}
      <PropertyRow>
        <Text variant="note" color="textSecondary" style={styles.note}>
          {`Deleted projects, takes and library items wait here for ${RETENTION_DAYS} days.`}
        </Text>
      </PropertyRow>
      {deletion && (
        <ConfirmDialog
          title={`Delete ${deletion.item?.name ?? formatCount(deletedItems.length, 'item')} for good?`}
          message="This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteNow(deletion)}
          onClose={() => setDeletion(undefined)}
        />
      )}
    </BottomSheet>
  );
}

export function RecentlyDeletedSettings({ storage }: StorageProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const itemCount = storage.deletedItems.length;
  return (
    <>
      <PropertyLink
        value="Recently deleted"
        hint={storage.report && (itemCount > 0 ? formatCount(itemCount, 'item') : 'Empty')}
        isDisabled={!storage.report}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RecentlyDeletedSheet storage={storage} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  textBlock: { flex: 1, paddingVertical: SPACING.sm },
  note: { paddingVertical: SPACING.sm },
});
