// The base of everything tappable: a labelled button that fills on touch-down and fades on release.
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { ColorName } from '../../theme/colors';
import { useRuntime } from '../../runtime/RuntimeContext';
import { LONG_PRESS_MS, TIMINGS } from '../../theme/motion';
import { useColors } from '../../theme/useColors';

/** A long press needs a label, because screen readers offer it as a named action. */
export type LongPressAction = Readonly<{ label: string; onPress: () => void }>;

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onLongPress' | 'disabled'> &
  Readonly<{
    accessibilityLabel: string;
    onPress?: () => void;
    longPress?: LongPressAction;
    isDisabled?: boolean;
    pressedColor?: ColorName;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
  }>;

export function Touchable({
  onPress,
  onPressIn,
  onPressOut,
  longPress,
  isDisabled = false,
  pressedColor = 'surfaceRaised',
  children,
  ...props
}: TouchableProps): ReactElement {
  const colors = useColors();
  const { haptics } = useRuntime().ports;
  const pressOpacity = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({ opacity: pressOpacity.get() }));

  function handleLongPress(): void {
    haptics.playHaptic('impact');
    longPress?.onPress();
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityActions={longPress && [{ name: 'longpress', label: longPress.label }]}
      onAccessibilityAction={longPress?.onPress}
      disabled={isDisabled}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => onPress?.()}
      onLongPress={longPress && handleLongPress}
      onPressIn={(event) => {
        onPressIn?.(event);
        pressOpacity.set(1);
      }}
      onPressOut={(event) => {
        onPressOut?.(event);
        pressOpacity.set(withTiming(0, TIMINGS.release));
      }}
      {...props}
    >
      <Animated.View style={[styles.pressFill, { backgroundColor: colors[pressedColor] }, pressStyle]} />
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressFill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
