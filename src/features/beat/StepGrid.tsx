// One bar of the selected track at full size, in rows grouped by beat.
import { memo, useMemo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { constrainValue } from '../../core/parameters';
import { createStep } from '../../project/defaults';
import { getTrackName } from '../../project/lookups';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import type { ReadableValue } from '../controls/ReadableValue';
import { SharedText } from '../controls/SharedText';
import { useLayout } from '../controls/useLayout';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { usePlayingStep, useTrack } from '../studio/useSelectedPattern';
import { getColumnX, getPortraitColumnCount, layOutColumns, type Bar } from './barLayout';
import { VELOCITY } from './beatParameters';
import { describeStep, getStepFillHeight, StepFace } from './StepFace';
import { useStepEdits } from './useStepEdits';
import { useStepGestures, type GridLayout } from './useStepGestures';

const CELL_HEIGHT = 76;
const COMPACT_CELL_HEIGHT = 56;
const TALL_CELL_HEIGHT = 92;
const ROW_GAP = SPACING.xs;
const GROUP_GAP = 6;
const MAXIMUM_LANDSCAPE_COLUMNS = 24;
const ACCESSIBILITY_VELOCITY_INCREMENT = 16;
const STEP_ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: 'Edit step' },
  { name: 'louder', label: 'Louder' },
  { name: 'softer', label: 'Softer' },
];

function getCellPosition(
  { bar, columns, rowPitch }: GridLayout,
  stepIndex: number,
): Readonly<{ x: number; y: number }> {
  'worklet';
  const offset = Math.max(0, stepIndex - bar.firstStep);
  return { x: getColumnX(columns, offset % columns.count), y: Math.floor(offset / columns.count) * rowPitch };
}

type StepCellProps = Readonly<{
  trackId: string;
  index: number;
  layout: GridLayout;
  playingStep: ReadableValue<number>;
  onEditStep: (index: number) => void;
}>;

const StepCell = memo(function StepCell({
  trackId,
  index,
  layout,
  playingStep,
  onEditStep,
}: StepCellProps): ReactElement {
  const styles = useStyles();
  const { toggleStep, changeStep } = useStepEdits(trackId);
  const trackName = useTrack(trackId, (track, project) => getTrackName(project, track));
  const hasNoteName = useTrack(trackId, (track) => track.kind === 'instrument');
  const step =
    useTrack(trackId, (track) => track.steps.find((stored) => stored.index === index)) ?? createStep(index);
  const { x, y } = getCellPosition(layout, index);

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const change =
      actionName === 'louder' ? ACCESSIBILITY_VELOCITY_INCREMENT : -ACCESSIBILITY_VELOCITY_INCREMENT;
    if (actionName === 'activate') toggleStep(index);
    else if (actionName === 'longpress') onEditStep(index);
    else changeStep(index, { on: true, velocity: constrainValue(VELOCITY, step.velocity + change) });
  }

  return (
    <View
      accessible
      accessibilityRole="button"
      accessibilityLabel={`${trackName}, ${describeStep(step)}`}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={handleAction}
      style={[styles.cell, { left: x, top: y, width: layout.columns.cellWidth }]}
    >
      <StepFace
        step={step}
        hasNoteName={hasNoteName}
        height={layout.rowPitch - ROW_GAP}
        isBeatStart={(index - layout.bar.firstStep) % layout.bar.groupSize === 0}
        playingStep={playingStep}
      />
    </View>
  );
});

type StepGridProps = Readonly<{ trackId: string; bar: Bar; onEditStep: (index: number) => void }>;

export function StepGrid({ trackId, bar, onEditStep }: StepGridProps): ReactElement {
  const styles = useStyles();
  const { isLandscape, isSmallLandscape, isCompactHeight, isTall } = useLayout();
  const [{ width }, handleLayout] = useMeasuredSize();
  const playingStep = usePlayingStep();
  const columnCount = isLandscape
    ? Math.min(bar.stepsPerBar, MAXIMUM_LANDSCAPE_COLUMNS)
    : getPortraitColumnCount(bar);
  const rowCount = Math.ceil(bar.stepsPerBar / columnCount);
  const regularHeight = isTall ? TALL_CELL_HEIGHT : CELL_HEIGHT;
  const isCompact = isLandscape ? isSmallLandscape : isCompactHeight;
  const fullHeight = isCompact ? COMPACT_CELL_HEIGHT : regularHeight;
  // More rows than usual share the height of the usual ones.
  const cellHeight = Math.max(
    TOUCH_TARGET,
    Math.min(fullHeight, (fullHeight * (isLandscape ? 1 : 2)) / rowCount),
  );
  const layout = useMemo(
    () => ({
      bar,
      columns: layOutColumns(width, columnCount, bar.groupSize, GROUP_GAP),
      rowPitch: cellHeight + ROW_GAP,
    }),
    [bar, width, columnCount, cellHeight],
  );
  const { gesture, pressedStep, velocityDrag } = useStepGestures(trackId, layout, onEditStep);

  const outlineStyle = useAnimatedStyle(() => {
    const index = velocityDrag.get()?.index ?? pressedStep.get();
    const { x, y } = getCellPosition(layout, index);
    return { opacity: index < 0 ? 0 : 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  const dragStyle = useAnimatedStyle(() => ({ opacity: velocityDrag.get() ? 1 : 0 }));
  const dragFillStyle = useAnimatedStyle(() => ({
    height: getStepFillHeight(velocityDrag.get()?.velocity ?? 0, cellHeight),
  }));
  const velocityText = useDerivedValue(() => String(velocityDrag.get()?.velocity ?? ''));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={handleLayout}
        style={{ height: rowCount * layout.rowPitch - ROW_GAP }}
      >
        {Array.from({ length: bar.stepCount }, (_, offset) => (
          <StepCell
            key={offset}
            trackId={trackId}
            index={bar.firstStep + offset}
            layout={layout}
            playingStep={playingStep}
            onEditStep={onEditStep}
          />
        ))}
        <Animated.View
          style={[styles.outline, { width: layout.columns.cellWidth, height: cellHeight }, outlineStyle]}
        >
          <Animated.View style={[styles.dragFace, dragStyle]}>
            <Animated.View style={[styles.dragFill, dragFillStyle]}>
              <SharedText text={velocityText} variant="smallValue" color="background" />
            </Animated.View>
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { position: 'absolute' },
  outline: {
    position: 'absolute',
    outlineWidth: 1,
    outlineOffset: 1,
    outlineStyle: 'solid',
    outlineColor: colors.text,
    pointerEvents: 'none',
  },
  dragFace: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.border },
  dragFill: { justifyContent: 'flex-end', paddingLeft: 5, paddingBottom: 1, backgroundColor: colors.text },
}));
