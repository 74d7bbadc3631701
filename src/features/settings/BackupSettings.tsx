// Saving and restoring one package of all projects and the library.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { PropertyRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { TaskButton } from './TaskButton';
import type { StorageState } from './useStorageReport';

export function BackupSettings({ storage }: Readonly<{ storage: StorageState }>): ReactElement {
  const { packages, messages } = useRuntime();
  const { activeTaskId, runTask } = storage;

  async function saveBackup(): Promise<void> {
    const path = await packages.exportBackup();
    // The warning about a project that the backup left out must stay on screen.
    const hasMessage = messages.store.getState().messages.length > 0;
    const outcome = await packages.sendPackage(path, 'save');
    if (outcome === 'completed' && !hasMessage) messages.showToast('Backup saved');
  }

  return (
    <PropertyRow label="Backup">
      <TaskButton
        icon="export"
        label="Back up everything"
        taskId="backUp"
        activeTaskId={activeTaskId}
        onPress={() => runTask('backUp', saveBackup, 'The backup could not be written.')}
      />
      <TaskButton
        icon="import"
        label="Restore a backup"
        taskId="restore"
        activeTaskId={activeTaskId}
        onPress={() =>
          runTask('restore', packages.pickAndImportPackage, 'That backup could not be restored.')
        }
      />
      <Text variant="note" color="textSecondary" style={styles.note}>
        Nothing in Tactus goes to your phone’s cloud backup, so keep a backup somewhere else. Restoring one
        replaces nothing.
      </Text>
    </PropertyRow>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: SPACING.md } });
