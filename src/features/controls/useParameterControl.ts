// The behaviour that every parameter control shares: relative drag, reset, long press and screen-reader actions.
import { useEffect, useReducer } from 'react';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../core/numbers';
import {
  constrainValue,
  convertPositionToValue,
  convertValueToPosition,
  type ParameterDefinition,
} from '../../core/parameters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { LONG_PRESS_MS } from '../../theme/motion';
import { formatParameterValue } from './parameterText';
import type { ReadableValue } from './ReadableValue';

const ACTIVATION_DISTANCE = 4;
const FINE_DRAG_RATIO = 0.1;
/** Fraction of the range that one screen-reader swipe moves. */
const ACCESSIBILITY_INCREMENT = 0.05;

export type ParameterControlProps = Readonly<{
  definition: ParameterDefinition;
  value: number;
  /** Replaces the definition's label. */
  label?: string;
  /** Called for each new value during a drag. It must not cause a React commit. */
  onPreview?: (value: number) => void;
  /** Called once, when a drag ends or the value is set in another way. */
  onCommit: (value: number) => void;
  /** Position, 0-1, that automation is playing; undefined while it plays none. */
  automatedPosition?: ReadableValue<number | undefined>;
  onLongPress?: () => void;
  /** The screen-reader name of the long press. */
  longPressLabel?: string;
  /** A worklet that replaces formatParameterValue. */
  formatValue?: (definition: ParameterDefinition, value: number) => string;
  isDisabled?: boolean;
}>;

type DragOptions = Readonly<{
  direction: 'horizontal' | 'vertical';
  /** Points of drag that cover the whole range. */
  travel: number;
  /** Replaces the double tap that resets the value. */
  onTap?: () => void;
}>;

type ParameterControl = Readonly<{
  gesture: ComposedGesture;
  /** The dragged value, or the one that automation is playing, or the committed one. */
  heardValue: ReadableValue<number>;
  /** Of the dragged or committed value. */
  position: ReadableValue<number>;
  text: ReadableValue<string>;
  isHeld: ReadableValue<boolean>;
  /** Where a fill starts: the position of 0 in a signed range, otherwise 0. */
  originPosition: number;
  /** Spread onto the view inside the GestureDetector. */
  viewProps: ViewProps;
}>;

function getAdjacentValue(definition: ParameterDefinition, value: number, direction: 1 | -1): number {
  const { step, minimum, maximum } = definition;
  if (step !== undefined && step >= 1 && (maximum - minimum) / step <= 300) {
    return constrainValue(definition, value + direction * step);
  }
  const position = convertValueToPosition(definition, value) + direction * ACCESSIBILITY_INCREMENT;
  return convertPositionToValue(definition, position);
}

function getAccessibilityProps(props: ParameterControlProps, onTap?: () => void): ViewProps {
  const { definition, value, label = definition.label, onCommit, onLongPress, isDisabled } = props;
  const { longPressLabel = 'Automate', formatValue = formatParameterValue } = props;
  const handlers: Readonly<Record<string, (() => void) | undefined>> = {
    increment: () => onCommit(getAdjacentValue(definition, value, 1)),
    decrement: () => onCommit(getAdjacentValue(definition, value, -1)),
    reset: () => onCommit(definition.defaultValue),
    activate: onTap,
    longpress: onLongPress,
  };
  const actions = [
    { name: 'increment' },
    { name: 'decrement' },
    { name: 'activate' },
    { name: 'reset', label: 'Reset' },
    { name: 'longpress', label: longPressLabel },
  ];
  return {
    accessible: true,
    collapsable: false,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    'aria-valuetext': formatValue(definition, value),
    'aria-disabled': isDisabled,
    accessibilityActions: isDisabled ? [] : actions.filter(({ name }) => handlers[name]),
    onAccessibilityAction: (event: AccessibilityActionEvent) => {
      if (!isDisabled) handlers[event.nativeEvent.actionName]?.();
    },
  };
}

export function useParameterControl(
  props: ParameterControlProps,
  { direction, travel, onTap }: DragOptions,
): ParameterControl {
  const {
    definition,
    value,
    onPreview,
    onCommit,
    onLongPress,
    automatedPosition,
    isDisabled = false,
    formatValue = formatParameterValue,
  } = props;
  const { haptics } = useRuntime().ports;
  const shownValue = useSharedValue(value);
  const dragPosition = useSharedValue<number | undefined>(undefined);
  const isHeld = useSharedValue(false);
  // Counting commits restores the shown value when the owner refuses one and `value` stays the same.
  const [commitCount, countCommit] = useReducer((count: number) => count + 1, 0);
  const hasZeroDetent = definition.minimum < 0 && definition.maximum > 0;
  const isHorizontal = direction === 'horizontal';

  useEffect(() => {
    if (dragPosition.get() === undefined) shownValue.set(value);
  }, [value, commitCount, dragPosition, shownValue]);

  const heardValue = useDerivedValue(() => {
    const automated = dragPosition.get() === undefined ? automatedPosition?.get() : undefined;
    return automated === undefined ? shownValue.get() : convertPositionToValue(definition, automated);
  });

  const previewValue = (nextValue: number, previousValue: number): void => {
    if (hasZeroDetent && previousValue !== 0 && nextValue * previousValue <= 0) haptics.playHaptic('tick');
    onPreview?.(nextValue);
  };
  const commitValue = (nextValue: number): void => {
    onCommit(nextValue);
    countCommit();
  };
  const handleTap = onTap ?? ((): void => onCommit(definition.defaultValue));
  const handleLongPress = (): void => {
    haptics.playHaptic('impact');
    onLongPress?.();
  };

  const activeOffset: [number, number] = [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE];
  const drag = usePanGesture({
    testID: `${definition.id}-drag`,
    enabled: !isDisabled && travel > 0,
    averageTouches: true,
    activeOffsetX: isHorizontal ? activeOffset : undefined,
    activeOffsetY: isHorizontal ? undefined : activeOffset,
    onBegin: () => isHeld.set(true),
    onActivate: () => dragPosition.set(convertValueToPosition(definition, shownValue.get())),
    onUpdate: (event) => {
      const distance =
        (isHorizontal ? event.changeX : -event.changeY) * (event.numberOfPointers > 1 ? FINE_DRAG_RATIO : 1);
      const nextPosition = clampNumber((dragPosition.get() ?? 0) + distance / travel, 0, 1);
      const previousValue = shownValue.get();
      const nextValue = convertPositionToValue(definition, nextPosition);
      dragPosition.set(nextPosition);
      if (nextValue === previousValue) return;
      shownValue.set(nextValue);
      scheduleOnRN(previewValue, nextValue, previousValue);
    },
    onDeactivate: () => {
      dragPosition.set(undefined);
      scheduleOnRN(commitValue, shownValue.get());
    },
    onFinalize: () => isHeld.set(false),
  });
  const tap = useTapGesture({
    enabled: !isDisabled,
    numberOfTaps: onTap ? 1 : 2,
    maxDistance: 4 * ACTIVATION_DISTANCE,
    onActivate: () => scheduleOnRN(handleTap),
  });
  const longPress = useLongPressGesture({
    enabled: !isDisabled,
    minDuration: LONG_PRESS_MS,
    onActivate: () => scheduleOnRN(handleLongPress),
  });

  return {
    // Without a handler no long press competes, so a finger may rest before it drags.
    gesture: useCompetingGestures(drag, tap, ...(onLongPress ? [longPress] : [])),
    heardValue,
    position: useDerivedValue(() => convertValueToPosition(definition, shownValue.get())),
    text: useDerivedValue(() => formatValue(definition, heardValue.get())),
    isHeld,
    originPosition:
      hasZeroDetent && definition.maximum >= -definition.minimum ? convertValueToPosition(definition, 0) : 0,
    viewProps: getAccessibilityProps(props, onTap),
  };
}
