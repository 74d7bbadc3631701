// The fields for the selection and the zoom, and the tools that edit the selected audio.
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getFrameRange, type FrameRange } from '../../core/frameRange';
import { defineExponential, defineLinear } from '../../core/parameterBuilders';
import type { ParameterDefinition } from '../../core/parameters';
import type { RangeEdit } from '../../library/audioEdits';
import type { SampleEditor } from '../../runtime/library/createSampleEditor';
import { SPACING } from '../../theme/metrics';
import { formatNumber } from '../controls/parameterText';
import { INSTRUMENT_TEXT_SCALE, TextScaleContext } from '../controls/Text';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { useLayout } from '../controls/useLayout';
import { ValueField } from '../controls/ValueField';
import { FEWEST_VISIBLE_FRAMES, moveEdge, createConstrainedView } from './waveformView';

const TOOLS: readonly Readonly<{ edit: RangeEdit; label: string }>[] = [
  { edit: 'crop', label: 'Crop' },
  { edit: 'reverse', label: 'Reverse' },
  { edit: 'normalize', label: 'Normalize' },
  { edit: 'fadeIn', label: 'Fade in' },
  { edit: 'fadeOut', label: 'Fade out' },
];

function formatSeconds(_: ParameterDefinition, seconds: number): string {
  'worklet';
  return `${seconds.toFixed(seconds < 100 ? 3 : 1)} s`;
}

function formatZoom(_: ParameterDefinition, zoom: number): string {
  'worklet';
  return `${formatNumber(zoom, zoom < 10 ? 1 : 0)}×`;
}

type RangeControlsProps = Readonly<{
  editor: SampleEditor;
  view: FrameRange;
  onViewChange: (view: FrameRange) => void;
  onEdgesChange: (edges: readonly number[]) => void;
}>;

export function RangeControls({
  editor,
  view,
  onViewChange,
  onEdgesChange,
}: RangeControlsProps): ReactElement {
  const { margin, isCompactHeight } = useLayout();
  const { history, runningEdit } = useStore(editor.store);
  const { frameCount, sampleRate } = history.present.sample;
  const { startFrame, endFrame } = getFrameRange(history.present);
  const isBusy = runningEdit !== undefined;
  const isWholeSample = endFrame - startFrame === frameCount;
  const { edgeDefinitions, zoomDefinition } = useMemo(() => {
    const seconds = frameCount / sampleRate;
    return {
      edgeDefinitions: [
        defineLinear('start', 'Start', 's', [0, seconds], 0),
        defineLinear('end', 'End', 's', [0, seconds], seconds),
      ],
      zoomDefinition: defineExponential(
        'zoom',
        'Zoom',
        'none',
        [1, Math.max(2, frameCount / FEWEST_VISIBLE_FRAMES)],
        1,
      ),
    };
  }, [frameCount, sampleRate]);

  return (
    <View style={[styles.controls, { paddingHorizontal: margin }]}>
      <TextScaleContext value={INSTRUMENT_TEXT_SCALE}>
        <View style={styles.fields}>
          {edgeDefinitions.map((definition, index) => (
            <ValueField
              key={definition.id}
              hasDivider={index > 0}
              definition={definition}
              value={(index === 0 ? startFrame : endFrame) / sampleRate}
              formatValue={formatSeconds}
              isDisabled={isBusy}
              onCommit={(seconds) =>
                onEdgesChange(moveEdge([startFrame, endFrame], index, seconds * sampleRate, frameCount))
              }
            />
          ))}
          <ValueField
            hasDivider
            definition={zoomDefinition}
            value={frameCount / (view.endFrame - view.startFrame)}
            formatValue={formatZoom}
            onCommit={(zoom) =>
              onViewChange(
                createConstrainedView(frameCount, frameCount / zoom, (view.startFrame + view.endFrame) / 2),
              )
            }
          />
        </View>
      </TextScaleContext>
      <ToolRow style={!isCompactHeight && styles.tallRow}>
        {TOOLS.map(({ edit, label }) => (
          <ToolButton
            key={edit}
            label={label}
            icon={edit}
            isBusy={runningEdit === edit}
            isDisabled={isBusy ? runningEdit !== edit : edit === 'crop' && isWholeSample}
            onPress={() => void editor.editRange(edit)}
          />
        ))}
      </ToolRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  fields: { flexDirection: 'row' },
  tallRow: { height: 52 },
});
