// A row of words with an underline that slides to the selected one. A long row scrolls.
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import { EDGE_FADE_WIDTH, SPACING, TOUCH_TARGET, UNDERLINE_WIDTH } from '../../theme/metrics';
import { TIMINGS } from '../../theme/motion';
import { createThemedStyles } from '../../theme/useColors';
import { EdgeFade } from './EdgeFade';
import { Text } from './Text';
import { Touchable, type LongPressAction } from './Touchable';
import { useMeasuredSize } from './useMeasuredSize';

const WORD_PADDING = SPACING.sm;

export type Choice<Value> = Readonly<{ value: Value; label: string; isDisabled?: boolean }>;

type SegmentedControlProps<Value> = Readonly<{
  /** Spoken as the name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Offered by every choice. */
  longPress?: LongPressAction;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

function Underline({
  frame,
  isDisabled,
}: Readonly<{ frame: LayoutRectangle; isDisabled: boolean }>): ReactElement {
  const styles = useStyles();
  const left = frame.x + WORD_PADDING;
  const width = frame.width - 2 * WORD_PADDING;
  const slide = useAnimatedStyle(() => ({
    width: withTiming(width, TIMINGS.underline),
    transform: [{ translateX: withTiming(left, TIMINGS.underline) }],
  }));
  return <Animated.View style={[styles.underline, isDisabled && styles.disabledUnderline, slide]} />;
}

export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  longPress,
  isDisabled = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [{ width }, handleLayout] = useMeasuredSize();
  const [frames, setFrames] = useState<Readonly<Record<string, LayoutRectangle>>>({});
  const [isScrolled, setIsScrolled] = useState(false);
  const selectedFrame = frames[String(value)];
  const lastFrame = frames[String(choices.at(-1)?.value)];
  const isOverflowing =
    width > 0 && lastFrame !== undefined && lastFrame.x + lastFrame.width > width + WORD_PADDING;

  useEffect(() => {
    if (!isOverflowing || !selectedFrame) return;
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedFrame.x + (selectedFrame.width - width) / 2),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, isOverflowing, selectedFrame, width]);

  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      onLayout={handleLayout}
      style={[styles.control, style]}
    >
      <ScrollView
        ref={scrollView}
        horizontal
        scrollEnabled={isOverflowing}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > WORD_PADDING)}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isOverflowing && styles.overflowing}
      >
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          const isChoiceDisabled = isDisabled || choice.isDisabled;
          const enabledColor = isSelected ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={choice.value}
              accessibilityRole="radio"
              accessibilityLabel={choice.label}
              aria-checked={isSelected}
              isDisabled={isChoiceDisabled}
              onPress={() => onChange(choice.value)}
              longPress={longPress}
              onLayout={({ nativeEvent: { layout } }) => {
                if (layout.width > 0) setFrames((previous) => ({ ...previous, [choice.value]: layout }));
              }}
              style={styles.choice}
            >
              <Text
                variant="choice"
                weight={isSelected ? 'bold' : undefined}
                color={isChoiceDisabled ? 'textDisabled' : enabledColor}
              >
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
        {selectedFrame && <Underline frame={selectedFrame} isDisabled={isDisabled} />}
      </ScrollView>
      {isOverflowing && isScrolled && <EdgeFade side="left" />}
      {isOverflowing && <EdgeFade />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { marginLeft: -WORD_PADDING, flexShrink: 1 },
  overflowing: { paddingRight: EDGE_FADE_WIDTH },
  choice: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: WORD_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    left: 0,
    bottom: SPACING.sm,
    height: UNDERLINE_WIDTH,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  disabledUnderline: { backgroundColor: colors.textDisabled },
}));
