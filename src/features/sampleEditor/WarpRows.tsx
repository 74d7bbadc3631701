// The rows for warp and the sample's own tempo. A warped pad follows the tempo as it plays; a stretch writes audio.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineExponential } from '../../core/parameterBuilders';
import { convertTicksToSeconds, getTicksPerBar } from '../../core/ticks';
import type { PadSound } from '../../project/edits/pads';
import { setTempo } from '../../project/edits/settings';
import type { SampleEditor } from '../../runtime/library/createSampleEditor';
import { useProject, useRuntime, useSession } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { formatNumber } from '../controls/parameterText';
import { PropertyRow } from '../controls/PropertyList';
import { Switch } from '../controls/Switch';
import { TextButton } from '../controls/TextButton';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { ValueField } from '../controls/ValueField';
import { useUndoToast } from '../studio/useUndoToast';
import { SOURCE_TEMPO } from '../tempo/sourceTempo';
import { copyWithTempo, type SourceTempo } from './useSourceTempo';

const BAR_COUNT = defineExponential('barCount', 'Bars', 'none', [0.25, 999], 4);
const LISTED_BAR_COUNTS = [0.5, 1, 2, 3, 4, 6, 8, 12, 16, 32];
const TEMPO_LABELS = { stored: 'Source', detecting: 'Detecting', detected: 'Detected', project: 'Source' };

type RowProps = Readonly<{ editor: SampleEditor; sound: PadSound; isBusy: boolean; tempo: SourceTempo }>;

/** On a Library sample or a take, the switch applies to the pads that it is chopped into. */
export function WarpRow({ editor, sound, isBusy, tempo }: RowProps): ReactElement | null {
  const hasProject = useSession(({ project }) => project !== undefined);
  if (!hasProject) return null;
  const isPad = editor.target.kind === 'pad';
  // A pad needs its source tempo now. Anything else gets it in the chop, and stores no guess.
  const sample = isPad ? copyWithTempo(sound.sample, tempo.tempoBpm) : sound.sample;
  return (
    <PropertyRow label="Warp">
      <Switch
        label="Follow the project tempo"
        note={sound.warp && !isPad ? 'Heard on the pads, once you chop.' : undefined}
        value={sound.warp}
        isDisabled={isBusy}
        onChange={(warp) => editor.changeSound({ warp, sample })}
      />
    </PropertyRow>
  );
}

export function TempoRow({ editor, sound: { sample }, isBusy, tempo }: RowProps): ReactElement {
  const { session } = useRuntime();
  const showUndoToast = useUndoToast();
  const projectTempoBpm = useProject((project) => project.tempo);
  const ticksPerBar = useProject((project) => getTicksPerBar(project.timeSig)) ?? getTicksPerBar([4, 4]);
  const { tempoBpm, origin, selectionSeconds } = tempo;
  const barCount = selectionSeconds / convertTicksToSeconds(ticksPerBar, tempoBpm);
  const setSourceTempo = (bpm: number): void => editor.changeSound({ sample: copyWithTempo(sample, bpm) });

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
    <PropertyRow label="Tempo">
      <View style={styles.fields}>
        <ValueField
          definition={SOURCE_TEMPO}
          label={TEMPO_LABELS[origin]}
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
        <TextButton label="Set project tempo from this" isDisabled={isBusy} onPress={setProjectTempo} />
      )}
      {projectTempoBpm !== undefined && editor.target.kind !== 'pad' && (
        <TextButton
          icon="metronome"
          label={`Stretch to ${formatNumber(projectTempoBpm, 2)} BPM`}
          isDisabled={isBusy || tempoBpm === projectTempoBpm}
          onPress={stretchToProject}
        />
      )}
    </PropertyRow>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row' },
  tempo: { flex: 1.4 },
  buttons: { marginTop: SPACING.xs },
});
