// A one-time hint across the top of a studio tab. It covers no instrument and takes no touch.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING, TRANSPORT_BAR_HEIGHT } from '../../theme/metrics';
import { TIMINGS } from '../../theme/motion';
import { createThemedStyles } from '../../theme/useColors';
import { Text } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { GESTURE_HINTS, type GestureHintId } from './gestureHints';

const HINT_MS = 7000;
const PORTRAIT_HEIGHT = 72;
/** Leaves the TransportBar visible. */
const LANDSCAPE_WIDTH = '46%';

function VisibleHint({ id }: Readonly<{ id: GestureHintId }>): ReactElement {
  const styles = useStyles();
  const { settings } = useRuntime();
  const { top } = useSafeAreaInsets();
  const { isLandscape, isCompactHeight, margin } = useLayout();
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, TIMINGS.toast));
    const timer = setTimeout(
      () => settings.update({ seenHintIds: [...settings.store.getState().seenHintIds, id] }),
      HINT_MS,
    );
    return () => clearTimeout(timer);
  }, [id, opacity, settings]);

  const placement = {
    top,
    width: isLandscape ? LANDSCAPE_WIDTH : '100%',
    minHeight: isCompactHeight ? TRANSPORT_BAR_HEIGHT : PORTRAIT_HEIGHT,
    paddingHorizontal: margin,
  } as const;
  // A screen reader has named actions in place of these gestures.
  return (
    <Animated.View aria-hidden style={[styles.hint, placement, fade]}>
      <Text variant="overline" color="background">
        Tip
      </Text>
      <Text variant="note" color="background" style={styles.text}>
        {GESTURE_HINTS[id]}
      </Text>
    </Animated.View>
  );
}

/** The hint counts as seen only once it has been on screen for its whole time. */
export function GestureHint({ id }: Readonly<{ id: GestureHintId }>): ReactElement | null {
  const isSeen = useStore(useRuntime().settings.store, ({ seenHintIds }) => seenHintIds.includes(id));
  return useIsFocused() && !isSeen ? <VisibleHint id={id} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    position: 'absolute',
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
}));
