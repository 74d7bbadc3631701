// A compact parameter control: a label over its value. Drag vertically, or tap to choose or type.
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ParameterDefinition } from '../../core/parameters';
import { RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { ChoiceSheet } from './ChoiceSheet';
import { Icon } from './Icon';
import { NumberEntrySheet, type Notation } from './NumberEntrySheet';
import { formatParameterValue } from './parameterText';
import { SharedText } from './SharedText';
import { INSTRUMENT_TEXT_SCALE, Text } from './Text';
import { useParameterControl, type ParameterControlProps } from './useParameterControl';

const FIELD_HEIGHT = 46;
const MAXIMUM_DRAG_TRAVEL = 240;
const TRAVEL_PER_STEP = 28;

type ValueFieldProps = ParameterControlProps &
  Readonly<{
    /** The values that a tap lists. Without them a tap lists a choice parameter's choices, or opens a keypad. */
    listedValues?: readonly number[];
    /** Replaces the keypad's decimal number. */
    notation?: Notation;
    /** Draws a rule on its left, between it and the previous field of a row. */
    hasDivider?: boolean;
    style?: StyleProp<ViewStyle>;
  }>;

function getDragTravel({ minimum, maximum, step }: ParameterDefinition): number {
  if (step === undefined) return MAXIMUM_DRAG_TRAVEL;
  return Math.min(MAXIMUM_DRAG_TRAVEL, ((maximum - minimum) / step) * TRAVEL_PER_STEP);
}

export function ValueField({
  listedValues,
  notation,
  hasDivider,
  style,
  ...props
}: ValueFieldProps): ReactElement {
  const {
    definition,
    value,
    label = definition.label,
    onCommit,
    automatedPosition,
    isDisabled,
    formatValue = formatParameterValue,
  } = props;
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { gesture, text, isHeld, viewProps } = useParameterControl(props, {
    direction: 'vertical',
    travel: getDragTravel(definition),
    onTap: () => setIsSheetOpen(true),
  });
  const pressStyle = useAnimatedStyle(() => ({ opacity: isHeld.get() ? 1 : 0 }));
  const dotStyle = useAnimatedStyle(() => ({ opacity: automatedPosition?.get() === undefined ? 0 : 1 }));
  const choices = (listedValues ?? definition.choices?.map((_, index) => index))?.map((listedValue) => ({
    value: listedValue,
    label: formatValue(definition, listedValue),
  }));
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View {...viewProps} style={[styles.field, hasDivider && styles.divided, style]}>
          <Animated.View style={[styles.pressFill, pressStyle]} />
          {hasDivider && <View style={styles.divider} />}
          <View style={styles.textBlock}>
            <Text
              variant="label"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={INSTRUMENT_TEXT_SCALE}
            >
              {label}
            </Text>
            <SharedText
              text={text}
              variant="largeValue"
              color={isDisabled ? 'textDisabled' : 'text'}
              style={styles.value}
            />
          </View>
          {automatedPosition && <Animated.View style={[styles.dot, dotStyle]} />}
          <Icon name="carets" color={isDisabled ? 'textDisabled' : 'textSecondary'} />
        </View>
      </GestureDetector>
      {isSheetOpen && choices && (
        <ChoiceSheet title={label} choices={choices} value={value} onChange={onCommit} onClose={closeSheet} />
      )}
      {isSheetOpen && !choices && (
        <NumberEntrySheet
          definition={definition}
          notation={notation}
          value={value}
          onSubmit={onCommit}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flex: 1, minHeight: FIELD_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  divided: { marginLeft: SPACING.sm, paddingLeft: SPACING.md },
  divider: {
    position: 'absolute',
    left: 0,
    top: SPACING.sm,
    bottom: SPACING.sm,
    width: RULE_WIDTH,
    backgroundColor: colors.divider,
  },
  pressFill: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  textBlock: { flex: 1 },
  value: { fontSize: 14 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
}));
