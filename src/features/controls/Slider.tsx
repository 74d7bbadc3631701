// A horizontal parameter control: a rail with a tick scale, and the value, which can be typed.
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { RULE_WIDTH, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { NumberEntrySheet } from './NumberEntrySheet';
import { SharedText } from './SharedText';
import { HEADING_TEXT_SCALE, Text, TextScaleContext, useTextScale } from './Text';
import { Touchable } from './Touchable';
import { useMeasuredSize } from './useMeasuredSize';
import { useParameterControl, type ParameterControlProps } from './useParameterControl';

const RAIL_Y = TOUCH_TARGET / 2;
const THUMB_WIDTH = 10;
const THUMB_HEIGHT = 24;
const DOT_SIZE = 7;
const TICK_COUNT = 20;
const TICKS_PER_MAJOR = 5;
const VALUE_WIDTH = 66;
/** Keeps a value that fills its width clear of a thumb at the rail's end. */
const VALUE_GAP = THUMB_WIDTH / 2 + SPACING.sm;

type SliderProps = ParameterControlProps &
  Readonly<{
    /** `right` suits a PropertyRow; `above` adds the label, as in a Quick Control bar. */
    valuePlacement?: 'right' | 'above' | 'none';
    /** Shown above in place of the label, which is still spoken. */
    caption?: string;
    style?: StyleProp<ViewStyle>;
  }>;

function buildTickPath(width: number): string {
  return Array.from({ length: TICK_COUNT + 1 }, (_, index) => {
    const x = 0.5 + ((width - 1) * index) / TICK_COUNT;
    return `M${x} ${RAIL_Y + 4}v${index % TICKS_PER_MAJOR === 0 ? 7 : 3}`;
  }).join('');
}

export function Slider({ valuePlacement = 'right', caption, style, ...props }: SliderProps): ReactElement {
  const { definition, label = definition.label, automatedPosition, isDisabled } = props;
  const styles = useStyles();
  const colors = useColors();
  // A larger value would leave no room for the rail.
  const valueScale = Math.min(useTextScale(), HEADING_TEXT_SCALE);
  const [isTyping, setIsTyping] = useState(false);
  const [{ width }, handleLayout] = useMeasuredSize();
  const { gesture, position, text, isHeld, originPosition, viewProps } = useParameterControl(props, {
    direction: 'horizontal',
    travel: width,
  });
  const color = isDisabled ? 'textDisabled' : 'text';
  const colorStyle = { backgroundColor: colors[color] };

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: originPosition * width }, { scaleX: position.get() - originPosition }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }, { scale: isHeld.get() ? 1.2 : 1 }],
  }));
  const dotStyle = useAnimatedStyle(() => {
    const automated = automatedPosition?.get();
    return {
      opacity: automated === undefined ? 0 : 1,
      transform: [{ translateX: (automated ?? 0) * width }],
    };
  });

  return (
    <View style={[valuePlacement === 'right' && styles.row, style]}>
      {valuePlacement === 'above' && (
        <View style={styles.caption}>
          <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.label}>
            {caption ?? label}
          </Text>
          <SharedText
            text={text}
            variant="smallValue"
            color={color}
            align="right"
            style={definition.unit === 'percent' ? styles.percentValue : styles.captionValue}
          />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View {...viewProps} onLayout={handleLayout} style={styles.track}>
          <Svg width={width} height={TOUCH_TARGET} style={styles.scale} aria-hidden>
            <Path d={`M0 ${RAIL_Y}h${width}`} stroke={colors.border} />
            <Path d={buildTickPath(width)} stroke={colors.textDisabled} strokeWidth={0.75} />
          </Svg>
          <Animated.View style={[styles.fill, colorStyle, fillStyle]} />
          <Animated.View style={[styles.thumb, colorStyle, thumbStyle]}>
            <View style={styles.thumbLine} />
          </Animated.View>
          {automatedPosition && <Animated.View style={[styles.dot, dotStyle]} />}
        </View>
      </GestureDetector>
      {valuePlacement === 'right' && (
        <Touchable
          accessibilityLabel={`Type ${label}`}
          isDisabled={isDisabled || definition.choices !== undefined}
          onPress={() => setIsTyping(true)}
          style={[styles.value, { width: VALUE_WIDTH * valueScale }]}
        >
          <TextScaleContext value={valueScale}>
            <SharedText text={text} color={color} align="right" />
          </TextScaleContext>
        </Touchable>
      )}
      {isTyping && (
        <NumberEntrySheet
          definition={definition}
          value={props.value}
          onSubmit={props.onCommit}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: VALUE_GAP },
  caption: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.sm },
  label: { flex: 1 },
  captionValue: { width: '50%' },
  percentValue: { width: '36%' },
  track: { flexGrow: 1, height: TOUCH_TARGET },
  scale: { position: 'absolute' },
  fill: { position: 'absolute', top: RAIL_Y - 1.5, width: '100%', height: 3, transformOrigin: 'left' },
  thumb: {
    position: 'absolute',
    top: RAIL_Y - THUMB_HEIGHT / 2,
    left: -THUMB_WIDTH / 2 - SPACING.xxs,
    width: THUMB_WIDTH + 2 * SPACING.xxs,
    height: THUMB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: SPACING.xxs,
    borderRightWidth: SPACING.xxs,
    borderColor: colors.background,
  },
  thumbLine: { width: RULE_WIDTH, height: 14, backgroundColor: colors.background },
  dot: {
    position: 'absolute',
    top: RAIL_Y - DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.accent,
  },
  value: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
