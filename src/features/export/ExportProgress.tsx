// A running or finished export: the percentage, the waveforms, the levels and playback of the result.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { convertGainToDb } from '../../core/decibels';
import { formatCount } from '../../core/text';
import type { ExportedFile, ExportJob } from '../../runtime/export/createExports';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { formatDecibels } from '../controls/parameterText';
import { PropertyRow } from '../controls/PropertyList';
import { INSTRUMENT_TEXT_SCALE, Text } from '../controls/Text';
import { TextButton } from '../controls/TextButton';
import { useAudioPreview } from '../library/useAudioPreview';
import { formatMinutes } from '../projects/projectText';
import { useEngineStatus } from '../studio/useEngineStatus';
import { ExportNotice } from './ExportNotice';
import { ExportFileList } from './ExportSummary';
import { ExportWaveforms } from './ExportWaveforms';
import { useExportWaveforms } from './useExportWaveforms';

type ExportProgressProps = Readonly<{ job: ExportJob; onShareZip: () => void; isSending: boolean }>;

function formatSeconds(seconds: number): string {
  return seconds < 90 ? `${Math.max(1, Math.round(seconds))} s` : formatMinutes(seconds);
}

export function getProgress(job: ExportJob): number {
  if (job.state === 'done') return 1;
  return job.state === 'rendering' ? job.progress : 0;
}

/** Returns the two lines beside the percentage. */
function describeJob(job: ExportJob): readonly [string, string] {
  const { barCount, options } = job.plan;
  if (job.state === 'done') {
    const peak = `Peak ${formatDecibels(convertGainToDb(job.files[0]?.peak ?? 0))}`;
    return [
      `In ${formatSeconds(job.elapsedSeconds)}`,
      options.format === 'wav' ? peak : formatCount(barCount, 'bar'),
    ];
  }
  const barNumber = Math.min(barCount, Math.floor(getProgress(job) * barCount) + 1);
  const secondsLeft = job.state === 'rendering' ? job.secondsLeft : undefined;
  return [
    `Bar ${barNumber} of ${barCount}`,
    secondsLeft === undefined ? 'Starting' : `${formatSeconds(secondsLeft)} left`,
  ];
}

function PlayButton({ path }: Readonly<{ path: string }>): ReactElement {
  const { playback } = useRuntime();
  const { playing, playPreview, stopPreview } = useAudioPreview();

  function playExport(): void {
    playback.stop();
    playPreview({ path });
  }

  return (
    <TextButton
      icon={playing ? 'stop' : 'play'}
      label={playing ? 'Stop playing' : 'Play export'}
      onPress={playing ? stopPreview : playExport}
    />
  );
}

function ClippingNotice({ files }: Readonly<{ files: readonly ExportedFile[] }>): ReactElement | null {
  const reports = files
    .filter((file) => file.clippedSampleCount > 0)
    .map(({ label, peak }) => `${label} (${formatDecibels(convertGainToDb(peak))})`);
  if (reports.length === 0) return null;
  return (
    <ExportNotice
      label="Level"
      title="Some peaks clipped"
      message={`Too loud for the file: ${reports.join(', ')}. Lower the level in Mix or add a limiter, then export again.`}
    />
  );
}

function AudioFiles({ job, onShareZip, isSending }: ExportProgressProps): ReactElement {
  const files = job.state === 'done' ? job.files : undefined;
  const progress = getProgress(job);
  const waveforms = useExportWaveforms(job.plan, files);
  const playedRatio = useSharedValue<number | undefined>(undefined);
  const cursorRatio = useDerivedValue(() => (progress < 1 ? progress : playedRatio.get()));
  useEngineStatus(({ previewSeconds }) =>
    playedRatio.set(
      previewSeconds === undefined || !waveforms ? undefined : previewSeconds / waveforms.seconds,
    ),
  );
  return (
    <>
      {files && <ClippingNotice files={files} />}
      {files?.[0] && (
        <PropertyRow>
          <View style={styles.buttons}>
            <PlayButton path={files[0].path} />
            {files.length > 1 && (
              <TextButton icon="export" label="Share zip" onPress={onShareZip} isDisabled={isSending} />
            )}
          </View>
        </PropertyRow>
      )}
      <ExportWaveforms
        files={job.plan.files}
        peaks={waveforms?.peaks}
        progress={progress}
        cursorRatio={cursorRatio}
      />
    </>
  );
}

export function ExportProgress(props: ExportProgressProps): ReactElement {
  const { job } = props;
  const percent = Math.floor(100 * getProgress(job));
  const [firstLine, secondLine] = describeJob(job);
  return (
    <>
      <PropertyRow label={job.state === 'done' ? 'Finished' : 'Rendering'}>
        <View
          accessible
          accessibilityRole="progressbar"
          accessibilityLabel="Export"
          aria-valuenow={percent}
          aria-valuetext={`${percent}%, ${secondLine}`}
          style={styles.readout}
        >
          <Text variant="largeReadout" maxFontSizeMultiplier={1} style={styles.percent}>{`${percent}%`}</Text>
          <View style={styles.lines}>
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={INSTRUMENT_TEXT_SCALE}>
              {firstLine}
            </Text>
            <Text variant="label" weight="medium" maxFontSizeMultiplier={INSTRUMENT_TEXT_SCALE}>
              {secondLine}
            </Text>
          </View>
        </View>
      </PropertyRow>
      {job.plan.options.format === 'wav' ? (
        <AudioFiles {...props} />
      ) : (
        <ExportFileList files={job.state === 'done' ? job.files : job.plan.files} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  percent: { fontSize: 46, letterSpacing: -2 },
  lines: { alignItems: 'flex-end', gap: SPACING.xxs, paddingTop: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
