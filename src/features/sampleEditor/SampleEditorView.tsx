// The Sample Editor for one sample: header, waveform, tools and auto-chop.
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getFrameRange, type FrameRange } from '../../core/frameRange';
import type { SampleEditor } from '../../runtime/library/createSampleEditor';
import { SPACING } from '../../theme/metrics';
import { ActionFooter } from '../controls/ActionFooter';
import { formatNumber } from '../controls/parameterText';
import { PropertyBreak, PropertyList } from '../controls/PropertyList';
import { ScreenHeader } from '../controls/ScreenHeader';
import { useLayout } from '../controls/useLayout';
import { formatChannels, formatSampleDuration } from '../library/sampleText';
import { useAudioPreview } from '../library/useAudioPreview';
import { ChopRows } from './ChopRows';
import { PitchRow } from './PitchRow';
import { RangeControls } from './RangeControls';
import { useChop } from './useChop';
import { usePadPreview } from './usePadPreview';
import { useSlices } from './useSlices';
import { copyWithTempo, useSourceTempo } from './useSourceTempo';
import { TempoRow, WarpRow } from './WarpRows';
import { WaveformEditor } from './WaveformEditor';

const WAVEFORM_HEIGHT = 270;
const COMPACT_WAVEFORM_HEIGHT = 190;

/** Shows the whole sample again whenever its length changes. */
function useView(frameCount: number): readonly [FrameRange, (view: FrameRange) => void] {
  const wholeView = useMemo(() => ({ startFrame: 0, endFrame: frameCount }), [frameCount]);
  const [chosen, setChosen] = useState<Readonly<{ frameCount: number; view: FrameRange }>>();
  return [
    chosen?.frameCount === frameCount ? chosen.view : wholeView,
    (view) => setChosen({ frameCount, view }),
  ];
}

export function SampleEditorView({
  editor,
  onBack,
}: Readonly<{ editor: SampleEditor; onBack: () => void }>): ReactElement {
  const { isLandscape, isCompactHeight } = useLayout();
  const { history, runningEdit } = useStore(editor.store);
  const [originalPath] = useState(history.present.sample.filePath);
  const sound = history.present;
  const { sample } = sound;
  const range = getFrameRange(sound);
  const isBusy = runningEdit !== undefined;
  const [view, setView] = useView(sample.frameCount);
  const slices = useSlices(sound);
  const tempo = useSourceTempo(sound, slices.onsets);
  const isTempoBusy = isBusy || tempo.origin === 'detecting';
  const isChopBusy = isBusy || !slices.isReady || (sound.warp && isTempoBusy);
  const chop = useChop(
    sound.warp ? { ...sound, sample: copyWithTempo(sample, tempo.tempoBpm) } : sound,
    slices,
  );
  const preview = useAudioPreview();
  const padPreview = usePadPreview(editor.target.id, sound);

  function playFrames(startFrame = 0, endFrame = 0): void {
    const { filePath: path, sampleRate } = sample;
    preview.playPreview({ path, startSeconds: startFrame / sampleRate, endSeconds: endFrame / sampleRate });
  }

  function playSelection(): void {
    if (editor.target.kind === 'pad' && (sound.pitch !== 0 || sound.warp)) padPreview.playPad();
    else playFrames(range.startFrame, range.endFrame);
  }

  function changeSelection([startFrame = 0, ...laterEdges]: readonly number[]): void {
    editor.changeSound({
      start: startFrame / sample.frameCount,
      end: (laterEdges.at(-1) ?? 0) / sample.frameCount,
    });
  }

  function changeEdges(edges: readonly number[]): void {
    if (edges[0] === range.startFrame && edges.at(-1) === range.endFrame) slices.moveMarkers(edges);
    else changeSelection(edges);
  }

  function getStatus(): string {
    if (isBusy) return 'Writing audio';
    const duration = formatSampleDuration(sample.durationMs / 1000);
    if (editor.target.kind !== 'pad' && sample.filePath !== originalPath)
      return `${duration} · Copy in Library`;
    return `${duration} · ${formatNumber(sample.sampleRate / 1000, 2)} kHz · ${formatChannels(sample)}`;
  }

  const rangeControls = (
    <RangeControls editor={editor} view={view} onViewChange={setView} onEdgesChange={changeSelection} />
  );
  const header = (
    <ScreenHeader
      overline="Sample"
      title={sample.name}
      status={getStatus()}
      onBack={onBack}
      actions={[
        {
          icon: 'undo',
          label: 'Undo',
          isDisabled: isBusy || history.past.length === 0,
          onPress: editor.undo,
        },
        {
          icon: 'redo',
          label: 'Redo',
          isDisabled: isBusy || history.future.length === 0,
          onPress: editor.redo,
        },
      ]}
    />
  );

  return (
    <View style={[styles.fill, isLandscape && styles.sideBySide]}>
      <View style={isLandscape && styles.fill}>
        {header}
        <WaveformEditor
          sample={sample}
          view={view}
          edges={slices.edges}
          sliceLabels={chop.sliceLabels}
          positionSeconds={preview.positionSeconds}
          isDisabled={isBusy}
          onViewChange={setView}
          onEdgesChange={changeEdges}
          onPlaySlice={(index) => playFrames(slices.edges[index], slices.edges[index + 1])}
          style={[
            styles.waveform,
            isLandscape
              ? styles.fill
              : { height: isCompactHeight ? COMPACT_WAVEFORM_HEIGHT : WAVEFORM_HEIGHT },
          ]}
        />
      </View>
      <View style={styles.fill}>
        {!isCompactHeight && rangeControls}
        <PropertyList>
          {isCompactHeight && rangeControls}
          <PitchRow editor={editor} sound={sound} isBusy={isBusy} />
          <WarpRow editor={editor} sound={sound} isBusy={isTempoBusy} tempo={tempo} />
          <PropertyBreak height={SPACING.sm} />
          <ChopRows slices={slices} isBusy={isChopBusy} onChopIntoNewKit={chop.chopIntoNewKit} />
          <PropertyBreak />
          <TempoRow editor={editor} sound={sound} isBusy={isTempoBusy} tempo={tempo} />
        </PropertyList>
        <ActionFooter
          {...chop.footer}
          isBusy={isChopBusy}
          secondary={
            preview.playing || padPreview.isPlaying
              ? {
                  label: 'Stop',
                  icon: 'stop',
                  onPress: preview.playing ? preview.stopPreview : padPreview.stopPad,
                }
              : { label: 'Preview', icon: 'play', onPress: playSelection }
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  waveform: { marginTop: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
});
