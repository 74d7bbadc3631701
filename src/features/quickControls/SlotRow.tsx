// One Quick Control in the editor: its names, a remove button and a handle that drags it to another index.
import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../core/numbers';
import { getParameterName, getTargetName } from '../../mixer/parameterGroups';
import {
  moveQuickControl,
  removeQuickControl,
  type QuickControlSlot,
} from '../../project/edits/quickControls';
import { useRuntime } from '../../runtime/RuntimeContext';
import { RULE_WIDTH, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { IconButton } from '../controls/IconButton';
import { PropertyRow } from '../controls/PropertyList';
import { INSTRUMENT_TEXT_SCALE, Text } from '../controls/Text';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { MidiLearnButton } from '../midi/MidiLearnButton';
import { useOpenProject } from '../studio/useOpenProject';

const MOVE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** `rowOffset` is the distance dragged, in rows. */
export type SlotDrag = Readonly<{ fromIndex: number; rowOffset: number }>;

type SlotRowProps = Readonly<{
  slot: QuickControlSlot;
  index: number;
  slotCount: number;
  drag: SharedValue<SlotDrag | undefined>;
}>;

/** Returns the rows by which the row at `index` is displaced. */
function getRowShift(index: number, drag: SlotDrag | undefined): number {
  'worklet';
  if (!drag) return 0;
  if (index === drag.fromIndex) return drag.rowOffset;
  const toIndex = drag.fromIndex + Math.round(drag.rowOffset);
  if (index > drag.fromIndex) return index <= toIndex ? -1 : 0;
  return index >= toIndex ? 1 : 0;
}

export function SlotRow({ slot, index, slotCount, drag }: SlotRowProps): ReactElement {
  const styles = useStyles();
  const { session } = useRuntime();
  const targetName = useOpenProject((project) => getTargetName(project, slot.targetId));
  const parameterName = useOpenProject((project) => getParameterName(project, slot));
  const [{ height }, handleLayout] = useMeasuredSize();
  const name = `${targetName} ${parameterName}`;

  const moveSlot = (rowOffset: number): void => {
    session.applyEdit((project) =>
      moveQuickControl(project, index, clampNumber(index + rowOffset, 0, slotCount - 1)),
    );
    drag.set(undefined);
  };
  const gesture = usePanGesture({
    activeOffsetY: [-SPACING.xs, SPACING.xs],
    onUpdate: (event) =>
      drag.set({
        fromIndex: index,
        rowOffset: clampNumber(event.translationY / height, -index, slotCount - 1 - index),
      }),
    onDeactivate: () => scheduleOnRN(moveSlot, Math.round(drag.get()?.rowOffset ?? 0)),
  });
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: getRowShift(index, drag.get()) * height }],
  }));
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    moveSlot(nativeEvent.actionName === 'increment' ? 1 : -1);

  return (
    <Animated.View onLayout={handleLayout} style={shiftStyle}>
      <PropertyRow label={targetName}>
        <View style={styles.row}>
          <Text
            variant="item"
            numberOfLines={2}
            maxFontSizeMultiplier={INSTRUMENT_TEXT_SCALE}
            style={styles.name}
          >
            {parameterName}
          </Text>
          <MidiLearnButton slot={slot} name={name} />
          <IconButton
            icon="close"
            size={16}
            color="textSecondary"
            label={`Remove ${name}`}
            onPress={() => session.applyEdit((project) => removeQuickControl(project, index))}
          />
          <GestureDetector gesture={gesture}>
            <View
              accessible
              collapsable={false}
              accessibilityRole="adjustable"
              accessibilityLabel={`Move ${name}`}
              aria-valuetext={`${index + 1} of ${slotCount}`}
              accessibilityActions={MOVE_ACTIONS}
              onAccessibilityAction={handleAction}
              style={styles.handle}
            >
              <View style={styles.handleLine} />
              <View style={styles.handleLine} />
              <View style={styles.handleLine} />
            </View>
          </GestureDetector>
        </View>
      </PropertyRow>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  handleLine: { width: 18, height: RULE_WIDTH, backgroundColor: colors.textSecondary },
}));
