// What an export will make, or why it cannot start.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatByteCount } from '../../core/byteSizes';
import { formatCount } from '../../core/text';
import type { PlannedFile } from '../../export/exportPlan';
import type { ExportCheck } from '../../runtime/export/createExports';
import { RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { PropertyRow } from '../controls/PropertyList';
import { SizeReadout } from '../controls/SizeReadout';
import { Text } from '../controls/Text';
import { ExportNotice } from './ExportNotice';

type CheckProps = Readonly<{ check: ExportCheck }>;

export function ExportFileList({ files }: Readonly<{ files: readonly PlannedFile[] }>): ReactElement {
  const styles = useStyles();
  return (
    <PropertyRow label={files.length > 1 ? 'Files' : 'File'}>
      <View style={styles.files}>
        {files.map(({ fileName, sizeBytes }, index) => (
          <View key={fileName} style={styles.spread}>
            <Text variant="note" color={index === 0 ? 'text' : 'textSecondary'} style={styles.fileName}>
              {fileName}
            </Text>
            <Text variant="scale" color="textSecondary">
              {formatByteCount(sizeBytes)}
            </Text>
          </View>
        ))}
      </View>
    </PropertyRow>
  );
}

function LowStorageNotice({ check: { plan, freeBytes, requiredBytes } }: CheckProps): ReactElement {
  const styles = useStyles();
  const [free, required] = [freeBytes, requiredBytes].map(formatByteCount);
  const advice = plan.files.length > 1 ? 'Turn off stems or clear some space.' : 'Clear some space first.';
  return (
    <ExportNotice
      label="Storage"
      title="Not enough room"
      message={`This export needs ${required} free and the phone has ${free}. ${advice}`}
    >
      <View style={styles.gauge}>
        <View style={[styles.gaugeFill, { width: `${(100 * freeBytes) / requiredBytes}%` }]} />
      </View>
      <View style={styles.spread}>
        <Text variant="label" color="textSecondary">{`${free} free`}</Text>
        <Text variant="label" color="textSecondary">{`${required} needed`}</Text>
      </View>
    </ExportNotice>
  );
}

export function ExportSummary({ check }: CheckProps): ReactElement {
  const { plan, freeBytes, isStorageLow, missingSamples } = check;
  if (plan.problem !== undefined)
    return <ExportNotice label="Content" title="Cannot export yet" message={plan.problem} />;
  if (isStorageLow) return <LowStorageNotice check={check} />;
  const isAudio = plan.options.format === 'wav';
  return (
    <>
      {isAudio && plan.soloedNames.length > 0 && (
        <ExportNotice
          label="Solo"
          title="Solo is on"
          message={`The export will have only what you hear now: ${plan.soloedNames.join(', ')}.`}
        />
      )}
      {isAudio && missingSamples.length > 0 && (
        <ExportNotice
          label="Sounds"
          title={`${formatCount(missingSamples.length, 'sound')} missing`}
          message={`The export will be silent for: ${missingSamples.map(({ name }) => name).join(', ')}.`}
        />
      )}
      <PropertyRow label="Size">
        <SizeReadout byteCount={plan.estimatedBytes} freeBytes={freeBytes} />
      </PropertyRow>
      <ExportFileList files={plan.files} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  files: { gap: 6, paddingVertical: 14 },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  fileName: { flex: 1 },
  gauge: {
    height: SPACING.lg,
    marginTop: SPACING.lg,
    marginBottom: SPACING.sm,
    borderWidth: RULE_WIDTH,
    borderColor: colors.text,
  },
  gaugeFill: { flex: 1, backgroundColor: colors.text },
}));
