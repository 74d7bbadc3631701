// A rotary parameter control, dragged vertically.
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { TOUCH_TARGET } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { SharedText } from './SharedText';
import { Text } from './Text';
import { useParameterControl, type ParameterControlProps } from './useParameterControl';

const BODY_DIAMETERS = { small: 26, regular: 38, large: 50 } as const;
const DRAG_TRAVEL = 200;
const SWEEP_DEGREES = 270;
const TICK_COUNT = 21;
/** Distances from the body's edge. */
const ARC_OFFSET = 4;
const TICK_OFFSET = 7.5;
const BODY_INSET = 11;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type KnobProps = ParameterControlProps &
  Readonly<{
    size?: keyof typeof BODY_DIAMETERS;
    isLabelHidden?: boolean;
    /** Puts the label and value beside the knob, which then has no ticks. */
    isInline?: boolean;
    style?: StyleProp<ViewStyle>;
  }>;

/** Degrees clockwise from twelve o'clock. */
function convertPositionToDegrees(position: number): number {
  'worklet';
  return (position - 0.5) * SWEEP_DEGREES;
}

function formatArcPoint(center: number, radius: number, position: number): string {
  'worklet';
  const angle = (convertPositionToDegrees(position) * Math.PI) / 180;
  return `${(center + radius * Math.sin(angle)).toFixed(2)} ${(center - radius * Math.cos(angle)).toFixed(2)}`;
}

function buildArcPath(center: number, radius: number, from: number, to: number): string {
  'worklet';
  const start = formatArcPoint(center, radius, Math.min(from, to));
  const end = formatArcPoint(center, radius, Math.max(from, to));
  const largeArcFlag = Math.abs(to - from) * SWEEP_DEGREES > 180 ? 1 : 0;
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}

function buildTickPath(center: number, radius: number): string {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const position = index / (TICK_COUNT - 1);
    const length = index % 5 === 0 ? 3.5 : 1.75;
    return `M${formatArcPoint(center, radius, position)}L${formatArcPoint(center, radius + length, position)}`;
  }).join('');
}

export function Knob({
  size = 'regular',
  isLabelHidden = false,
  isInline = false,
  style,
  ...props
}: KnobProps): ReactElement {
  const { definition, label = definition.label, automatedPosition, isDisabled } = props;
  const colors = useColors();
  const { gesture, position, text, isHeld, originPosition, viewProps } = useParameterControl(props, {
    direction: 'vertical',
    travel: DRAG_TRAVEL,
  });
  const radius = BODY_DIAMETERS[size] / 2;
  const center = radius + BODY_INSET;
  const color = isDisabled ? 'textDisabled' : 'text';
  const foregroundColor = colors[color];
  const bodyColor = isDisabled ? colors.surface : colors.surfaceActive;

  const arcProps = useAnimatedProps(() => ({
    d: buildArcPath(center, radius + ARC_OFFSET, originPosition, position.get()),
  }));
  const bodyStyle = useAnimatedStyle(() => {
    const pointerPosition = isHeld.get() ? position.get() : (automatedPosition?.get() ?? position.get());
    return {
      backgroundColor: isHeld.get() ? foregroundColor : bodyColor,
      transform: [{ rotate: `${convertPositionToDegrees(pointerPosition)}deg` }],
    };
  });
  const pointerStyle = useAnimatedStyle(() => {
    const restingColor = automatedPosition?.get() === undefined ? foregroundColor : colors.accent;
    return { backgroundColor: isHeld.get() ? colors.background : restingColor };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} style={[styles.knob, isInline && styles.inlineKnob, style]}>
        <View style={[{ width: 2 * center, height: 2 * center }, isInline && styles.inlineDial]}>
          <Svg width={2 * center} height={2 * center} aria-hidden>
            {!isInline && (
              <Path
                d={buildTickPath(center, radius + TICK_OFFSET)}
                stroke={colors.textDisabled}
                strokeWidth={0.75}
              />
            )}
            <Path d={buildArcPath(center, radius + ARC_OFFSET, 0, 1)} fill="none" stroke={colors.border} />
            <AnimatedPath animatedProps={arcProps} fill="none" stroke={foregroundColor} strokeWidth={2} />
          </Svg>
          <Animated.View style={[styles.body, { borderRadius: radius }, bodyStyle]}>
            <Animated.View style={[styles.pointer, pointerStyle]} />
          </Animated.View>
        </View>
        <View style={isInline ? styles.inlineTextBlock : styles.textBlock}>
          {!isLabelHidden && (
            <Text variant={isInline ? 'button' : 'label'} color="textSecondary" numberOfLines={1}>
              {label}
            </Text>
          )}
          <SharedText
            text={text}
            variant="smallValue"
            color={color}
            align={isInline ? 'left' : 'center'}
            style={styles.value}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  knob: { minWidth: TOUCH_TARGET, alignItems: 'center' },
  inlineKnob: { flexDirection: 'row' },
  inlineDial: { marginLeft: -6, marginRight: -2 },
  textBlock: { maxWidth: '100%', alignItems: 'center' },
  inlineTextBlock: { flex: 1 },
  body: { position: 'absolute', inset: BODY_INSET, alignItems: 'center' },
  pointer: { width: 2, height: '34%', marginTop: 2 },
  value: { width: 80, maxWidth: '100%' },
});
