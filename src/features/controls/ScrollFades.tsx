// Fades each edge of a horizontal list only while content is hidden behind it.
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clampNumber } from '../../core/numbers';
import { SPACING } from '../../theme/metrics';
import { EdgeFade } from './EdgeFade';
import type { ReadableValue } from './ReadableValue';

/** A fade is fully opaque when this much content is hidden. */
const FULL_OPACITY_DISTANCE = SPACING.sm;

type ScrollFadesProps = Readonly<{
  scrollX: ReadableValue<number>;
  /** The content's width less the list's. */
  maximumScrollX: number;
  /** Places the fades over the list with `left` and `width`. */
  style: StyleProp<ViewStyle>;
}>;

export function ScrollFades({ scrollX, maximumScrollX, style }: ScrollFadesProps): ReactElement {
  const leftStyle = useAnimatedStyle(() => ({
    opacity: clampNumber(scrollX.get() / FULL_OPACITY_DISTANCE, 0, 1),
  }));
  const rightStyle = useAnimatedStyle(() => ({
    opacity: clampNumber((maximumScrollX - scrollX.get()) / FULL_OPACITY_DISTANCE, 0, 1),
  }));
  return (
    <View style={[styles.frame, style]}>
      <Animated.View style={[styles.layer, leftStyle]}>
        <EdgeFade side="left" />
      </Animated.View>
      <Animated.View style={[styles.layer, rightStyle]}>
        <EdgeFade />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
