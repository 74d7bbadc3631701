// Storage use by kind, with the clean-up of exports and unused audio.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumBy } from '../../core/arrays';
import { formatByteCount } from '../../core/byteSizes';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { StorageKind, StorageReport } from '../../runtime/storage/createStorageUsage';
import { CELL_GAP, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { BusyBars } from '../controls/BusyBars';
import { ConfirmDialog } from '../controls/ConfirmDialog';
import { PropertyRow } from '../controls/PropertyList';
import { SizeReadout } from '../controls/SizeReadout';
import { Text } from '../controls/Text';
import { TextButton } from '../controls/TextButton';
import { TaskButton } from './TaskButton';
import type { StorageState } from './useStorageReport';

type Category = Readonly<{ label: string; kinds: readonly StorageKind[]; opacity: number }>;

const CATEGORIES: readonly Category[] = [
  { label: 'Recordings', kinds: ['recordings'], opacity: 1 },
  { label: 'Samples', kinds: ['samples'], opacity: 0.72 },
  { label: 'Projects', kinds: ['projects'], opacity: 0.52 },
  { label: 'Exports', kinds: ['exports'], opacity: 0.36 },
  { label: 'Recently deleted', kinds: ['recentlyDeleted'], opacity: 0.24 },
  { label: 'Unused and cached', kinds: ['unusedAudio', 'cache'], opacity: 0.14 },
];

const CLEAN_UPS = {
  deleteExports: {
    label: 'Delete exports',
    message:
      'Exported files leave this phone. Copies that you shared or saved stay, and so do your projects.',
  },
  deleteUnusedAudio: {
    label: 'Delete unused audio',
    message: 'Audio that no project, take or library item uses leaves this phone for good.',
  },
} as const;
type CleanUp = keyof typeof CLEAN_UPS;

function StorageChart({ report }: Readonly<{ report: StorageReport }>): ReactElement {
  const { text: backgroundColor, surface } = useColors();
  const rows = CATEGORIES.map(({ label, kinds, opacity }) => ({
    label,
    fill: { backgroundColor, opacity },
    byteCount: sumBy(kinds, (kind) => report.bytesByKind[kind]),
  }));
  return (
    <>
      <SizeReadout byteCount={report.totalBytes} freeBytes={report.freeBytes} />
      <View style={[styles.bar, report.totalBytes === 0 && { backgroundColor: surface }]}>
        {rows.map(
          ({ label, fill, byteCount }) =>
            byteCount > 0 && (
              <View
                key={label}
                style={[styles.segment, fill, { flexGrow: (100 * byteCount) / report.totalBytes }]}
              />
            ),
        )}
      </View>
      {rows.map(({ label, fill, byteCount }) => (
        <View key={label} accessible style={styles.legendRow}>
          <View style={[styles.swatch, fill]} />
          <Text style={styles.legendLabel}>{label}</Text>
          <Text variant="scale" color="textSecondary">
            {formatByteCount(byteCount)}
          </Text>
        </View>
      ))}
    </>
  );
}

export function StorageSettings({ storage }: Readonly<{ storage: StorageState }>): ReactElement {
  const { storageUsage, messages } = useRuntime();
  const [pendingCleanUp, setPendingCleanUp] = useState<CleanUp>();
  const { report, activeTaskId } = storage;

  async function runCleanUp(cleanUp: CleanUp): Promise<void> {
    const byteCount = await storageUsage[cleanUp]();
    messages.showToast(byteCount > 0 ? `Freed ${formatByteCount(byteCount)}` : 'There was nothing to delete');
  }

  if (!report) {
    return (
      <PropertyRow label="Storage">
        {storage.isMeasuring ? (
          <BusyBars />
        ) : (
          <TextButton icon="repeat" label="Measure again" onPress={storage.measureAgain} />
        )}
      </PropertyRow>
    );
  }
  return (
    <PropertyRow label="Storage">
      <StorageChart report={report} />
      <View style={styles.buttons}>
        {(Object.keys(CLEAN_UPS) as CleanUp[]).map((cleanUp) => (
          <TaskButton
            key={cleanUp}
            icon="delete"
            label={CLEAN_UPS[cleanUp].label}
            taskId={cleanUp}
            activeTaskId={activeTaskId}
            onPress={() => setPendingCleanUp(cleanUp)}
          />
        ))}
      </View>
      {pendingCleanUp && (
        <ConfirmDialog
          title={`${CLEAN_UPS[pendingCleanUp].label}?`}
          message={CLEAN_UPS[pendingCleanUp].message}
          confirmLabel="Delete"
          onConfirm={() =>
            storage.runTask(pendingCleanUp, () => runCleanUp(pendingCleanUp), 'That could not be deleted.')
          }
          onClose={() => setPendingCleanUp(undefined)}
        />
      )}
    </PropertyRow>
  );
}

const styles = StyleSheet.create({
  bar: { height: 18, flexDirection: 'row', gap: CELL_GAP, marginBottom: SPACING.sm },
  segment: { flexBasis: CELL_GAP },
  legendRow: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: 10 },
  swatch: { width: 10, height: 10 },
  legendLabel: { flex: 1 },
  buttons: { paddingTop: SPACING.xs },
});
