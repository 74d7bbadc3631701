// Four moving bars that stand in for an icon while its control is busy.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import type { ReadableValue } from './ReadableValue';

const CYCLE_MS = 900;
const BAR_HEIGHT = 14;
/** Fractions of a cycle. */
const BAR_PHASES = [0, 0.25, 0.45, 0.7];

type BarProps = Readonly<{ cycle: ReadableValue<number>; phase: number; color: string }>;

function Bar({ cycle, phase, color }: BarProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [{ scaleY: 0.62 + 0.38 * Math.sin((cycle.get() + phase) * 2 * Math.PI) }],
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, style]} />;
}

export function BusyBars({ color = 'text' }: Readonly<{ color?: ColorName }>): ReactElement {
  const colors = useColors();
  const cycle = useSharedValue(0);
  useEffect(() => {
    cycle.set(withRepeat(withTiming(1, { duration: CYCLE_MS, easing: Easing.linear }), -1));
  }, [cycle]);
  return (
    <View accessibilityRole="progressbar" accessibilityLabel="Working" style={styles.bars}>
      {BAR_PHASES.map((phase) => (
        <Bar key={phase} cycle={cycle} phase={phase} color={colors[color]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    width: 20,
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  bar: { width: 3, height: BAR_HEIGHT, transformOrigin: 'bottom' },
});
