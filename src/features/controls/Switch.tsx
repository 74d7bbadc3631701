// A row of text with a square switch at its end. The whole row toggles it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FORM_ROW_HEIGHT, RULE_WIDTH, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { TIMINGS } from '../../theme/motion';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 40;
const TRACK_HEIGHT = 22;
const THUMB_SIZE = 16;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;

type SwitchProps = Readonly<{
  label: string;
  /** Shows the switch alone; the label is still spoken. */
  isLabelHidden?: boolean;
  note?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}>;

export function Switch({
  label,
  isLabelHidden,
  note,
  value,
  onChange,
  isDisabled,
}: SwitchProps): ReactElement {
  const colors = useColors();
  const foregroundColor = value && !isDisabled ? colors.text : colors.textDisabled;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMINGS.release) }],
  }));
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={note}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {!isLabelHidden && (
        <View style={styles.textBlock}>
          <Text variant="item" color={isDisabled ? 'textDisabled' : 'text'}>
            {label}
          </Text>
          {note !== undefined && (
            <Text variant="note" color="textSecondary">
              {note}
            </Text>
          )}
        </View>
      )}
      <View
        style={[
          styles.track,
          { borderColor: foregroundColor },
          value && { backgroundColor: foregroundColor },
        ]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: value ? colors.background : foregroundColor }, slide]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minWidth: TOUCH_TARGET,
    minHeight: FORM_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
  },
  textBlock: { flex: 1, paddingVertical: SPACING.xs },
  track: { width: TRACK_WIDTH, height: TRACK_HEIGHT, padding: SPACING.xxs, borderWidth: RULE_WIDTH },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE },
});
