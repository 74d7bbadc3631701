// The rows for warp and the sample's own tempo. A pad follows the tempo as it plays; elsewhere a stretch writes audio.
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../../core/numbers';
import { defineExponential } from '../../core/parameterBuilders';
import { convertTicksToSeconds, getTicksPerBar } from '../../core/ticks';
import { selectOnsets, type Onset } from '../../library/onsets';
import { estimateTempo } from '../../library/tempoEstimation';
import { DEFAULT_TEMPO_BPM } from '../../project/defaults';
import type { PadSound } from '../../project/edits/pads';
import { setTempo } from '../../project/edits/settings';
import type { Sample } from '../../project/schema';
import { getFrameRange, type SampleEditor } from '../../runtime/library/createSampleEditor';
import { useProject, useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { formatNumber } from '../controls/parameterText';
import { PropertyRow } from '../controls/PropertyList';
import { Switch } from '../controls/Switch';
import { TextButton } from '../controls/TextButton';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { ValueField } from '../controls/ValueField';
import { useUndoToast } from '../studio/useUndoToast';
import { SOURCE_TEMPO } from '../tempo/sourceTempo';

const BAR_COUNT = defineExponential('barCount', 'Bars', 'none', [0.25, 999], 4);
const LISTED_BAR_COUNTS = [0.5, 1, 2, 3, 4, 6, 8, 12, 16, 32];

type WarpRowsProps = Readonly<{
  editor: SampleEditor;
  sound: PadSound;
  isBusy: boolean;
  onsets: readonly Onset[] | undefined;
}>;

export function WarpRows({ editor, sound, isBusy, onsets }: WarpRowsProps): ReactElement {
  const { session } = useRuntime();
  const showUndoToast = useUndoToast();
  const projectTempoBpm = useProject((project) => project.tempo);
  const ticksPerBar = useProject((project) => getTicksPerBar(project.timeSig)) ?? getTicksPerBar([4, 4]);
  const { sample } = sound;
  const { startFrame, endFrame } = getFrameRange(sound);
  const seconds = (endFrame - startFrame) / sample.sampleRate;
  const detectedBpm = useMemo(
    () =>
      onsets &&
      estimateTempo(
        selectOnsets(onsets).filter(({ frame }) => frame >= startFrame && frame < endFrame),
        seconds,
      ),
    [onsets, startFrame, endFrame, seconds],
  );
  const tempoBpm = sample.sourceTempoBpm ?? detectedBpm ?? projectTempoBpm ?? DEFAULT_TEMPO_BPM;
  const barCount = seconds / convertTicksToSeconds(ticksPerBar, tempoBpm);
  const isDetected = sample.sourceTempoBpm === undefined && detectedBpm !== undefined;

  function copyWithTempo(bpm: number): Sample {
    return { ...sample, sourceTempoBpm: clampNumber(bpm, SOURCE_TEMPO.minimum, SOURCE_TEMPO.maximum) };
  }
  const setSourceTempo = (bpm: number): void => editor.changeSound({ sample: copyWithTempo(bpm) });

  function stretchToProject(): void {
    if (sample.sourceTempoBpm === undefined) setSourceTempo(tempoBpm);
    void editor.stretchAudio({ tempoBpm: projectTempoBpm });
  }

  function setProjectTempo(): void {
    const roundedBpm = Number(tempoBpm.toFixed(2));
    if (session.applyEdit((project) => setTempo(project, roundedBpm)).isApplied)
      showUndoToast(`The project is at ${roundedBpm} BPM.`);
  }

  return (
    <>
      {projectTempoBpm !== undefined && (
        <PropertyRow label="Warp">
          {editor.target.kind === 'pad' ? (
            <Switch
              label="Follow the project tempo"
              value={sound.warp}
              isDisabled={isBusy}
              onChange={(warp) => editor.changeSound({ warp, sample: copyWithTempo(tempoBpm) })}
            />
          ) : (
            <TextButton
              icon="metronome"
              label={`Stretch to ${formatNumber(projectTempoBpm, 2)} BPM`}
              isDisabled={isBusy || tempoBpm === projectTempoBpm}
              onPress={stretchToProject}
            />
          )}
        </PropertyRow>
      )}
      <PropertyRow label="Tempo">
        <View style={styles.fields}>
          <ValueField
            definition={SOURCE_TEMPO}
            label={isDetected ? 'Detected' : 'Source'}
            value={tempoBpm}
            isDisabled={isBusy}
            onCommit={setSourceTempo}
            style={styles.tempo}
          />
          <ValueField
            hasDivider
            definition={BAR_COUNT}
            listedValues={LISTED_BAR_COUNTS}
            value={barCount}
            isDisabled={isBusy}
            onCommit={(count) => setSourceTempo((tempoBpm * count) / barCount)}
          />
        </View>
        <ToolRow style={styles.buttons}>
          <ToolButton label="Half" isDisabled={isBusy} onPress={() => setSourceTempo(tempoBpm / 2)} />
          <ToolButton label="Double" isDisabled={isBusy} onPress={() => setSourceTempo(tempoBpm * 2)} />
        </ToolRow>
        {projectTempoBpm !== undefined && (
          <TextButton label="Set project tempo from this" onPress={setProjectTempo} />
        )}
      </PropertyRow>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row' },
  tempo: { flex: 1.4 },
  buttons: { marginTop: SPACING.xs },
});
