// The step grid's gestures: tap toggles, a horizontal drag paints, a vertical drag sets velocity, a long press edits.
import { useRef } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { constrainValue } from '../../core/parameters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { LONG_PRESS_MS } from '../../theme/motion';
import type { ReadableValue } from '../controls/ReadableValue';
import { findColumn, type Bar, type Columns } from './barLayout';
import { VELOCITY } from './beatParameters';
import { useStepEdits } from './useStepEdits';

const DRAG_DISTANCE = 10;
const VELOCITY_PER_POINT = 0.8;

export type GridLayout = Readonly<{ bar: Bar; columns: Columns; rowPitch: number }>;

type StepGestures = Readonly<{
  gesture: ComposedGesture;
  /** The step under the finger since touch-down, or -1. */
  pressedStep: ReadableValue<number>;
  /** The step whose velocity is being dragged. */
  velocityDrag: ReadableValue<Readonly<{ index: number; velocity: number }> | undefined>;
}>;

/** Returns the index in the pattern, or -1 outside the bar's steps. */
function findStep({ bar, columns, rowPitch }: GridLayout, x: number, y: number): number {
  'worklet';
  const offset = Math.floor(y / rowPitch) * columns.count + findColumn(columns, x);
  return offset >= 0 && offset < bar.stepCount ? bar.firstStep + offset : -1;
}

export function useStepGestures(
  trackId: string,
  layout: GridLayout,
  onEditStep: (index: number) => void,
): StepGestures {
  const { haptics } = useRuntime().ports;
  const { readStep, changeStep, previewStep, toggleStep, startPainting } = useStepEdits(trackId);
  const pressedStep = useSharedValue(-1);
  const paintedStep = useSharedValue(-1);
  const velocityDrag = useSharedValue<Readonly<{ index: number; velocity: number }> | undefined>(undefined);
  const paintStep = useRef<(index: number) => void>(undefined);
  const columnCount = layout.columns.count;
  const { firstStep } = layout.bar;

  const beginPaint = (index: number): void => {
    paintStep.current = startPainting(index);
    paintStep.current(index);
  };
  const continuePaint = (fromIndex: number, toIndex: number): void => {
    // A fast finger skips cells between two events.
    const isSameRow =
      Math.floor((fromIndex - firstStep) / columnCount) === Math.floor((toIndex - firstStep) / columnCount);
    const startIndex = isSameRow ? fromIndex : toIndex;
    for (let index = Math.min(startIndex, toIndex); index <= Math.max(startIndex, toIndex); index += 1)
      paintStep.current?.(index);
  };
  const getDraggedVelocity = (index: number, translationY: number): number =>
    constrainValue(VELOCITY, readStep(index).velocity - translationY * VELOCITY_PER_POINT);
  const previewVelocity = (index: number, translationY: number): void => {
    const velocity = getDraggedVelocity(index, translationY);
    velocityDrag.set({ index, velocity });
    previewStep(index, { on: true, velocity });
  };
  const commitVelocity = (index: number, translationY: number): void => {
    changeStep(index, { on: true, velocity: getDraggedVelocity(index, translationY) });
    velocityDrag.set(undefined);
  };
  const openEditor = (index: number): void => {
    haptics.playHaptic('impact');
    onEditStep(index);
  };

  const threshold: [number, number] = [-DRAG_DISTANCE, DRAG_DISTANCE];
  const startStep = useSharedValue(-1);
  const tap = useTapGesture({
    testID: 'step-tap',
    maxDistance: 2 * DRAG_DISTANCE,
    onBegin: ({ x, y }) => {
      startStep.set(findStep(layout, x, y));
      pressedStep.set(startStep.get());
    },
    onActivate: () => {
      if (startStep.get() >= 0) scheduleOnRN(toggleStep, startStep.get());
    },
    onFinalize: () => pressedStep.set(-1),
  });
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_MS,
    onActivate: () => {
      if (startStep.get() >= 0) scheduleOnRN(openEditor, startStep.get());
    },
  });
  const paint = usePanGesture({
    maxPointers: 1,
    activeOffsetX: threshold,
    onActivate: () => {
      paintedStep.set(startStep.get());
      if (startStep.get() >= 0) scheduleOnRN(beginPaint, startStep.get());
    },
    onUpdate: ({ x, y }) => {
      const index = findStep(layout, x, y);
      if (paintedStep.get() < 0 || index < 0 || index === paintedStep.get()) return;
      scheduleOnRN(continuePaint, paintedStep.get(), index);
      paintedStep.set(index);
    },
  });
  const velocity = usePanGesture({
    maxPointers: 1,
    activeOffsetY: threshold,
    onUpdate: ({ translationY }) => {
      if (startStep.get() >= 0) scheduleOnRN(previewVelocity, startStep.get(), translationY);
    },
    onDeactivate: ({ translationY }) => {
      if (startStep.get() >= 0) scheduleOnRN(commitVelocity, startStep.get(), translationY);
    },
  });

  return { gesture: useCompetingGestures(tap, longPress, paint, velocity), pressedStep, velocityDrag };
}
