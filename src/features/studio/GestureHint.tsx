// A one-time hint across the top of a studio tab. It covers no instrument, and a tap dismisses it.
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING, TRANSPORT_BAR_HEIGHT } from '../../theme/metrics';
import { TIMINGS } from '../../theme/motion';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { GESTURE_HINTS, type GestureHintId } from './gestureHints';

const HINT_MS = 7500;
const PORTRAIT_HEIGHT = 72;
/** Leaves the TransportBar visible. */
const LANDSCAPE_WIDTH = '43%';

function VisibleHint({ id }: Readonly<{ id: GestureHintId }>): ReactElement {
  const styles = useStyles();
  const { settings } = useRuntime();
  const { top } = useSafeAreaInsets();
  const { isLandscape, isCompactHeight, margin } = useLayout();
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const markSeen = useCallback(
    () => settings.update({ seenHintIds: [...settings.store.getState().seenHintIds, id] }),
    [id, settings],
  );

  useEffect(() => {
    opacity.set(withTiming(1, TIMINGS.toast));
    const timer = setTimeout(markSeen, HINT_MS);
    return () => clearTimeout(timer);
  }, [markSeen, opacity]);

  const size = {
    minHeight: isCompactHeight ? TRANSPORT_BAR_HEIGHT : PORTRAIT_HEIGHT,
    paddingHorizontal: margin,
  };
  // A screen reader has named actions in place of these gestures.
  return (
    <Animated.View
      aria-hidden
      style={[styles.frame, { top, width: isLandscape ? LANDSCAPE_WIDTH : '100%' }, fade]}
    >
      <Touchable
        accessibilityLabel="Dismiss tip"
        pressedColor="textSecondary"
        onPress={markSeen}
        style={[styles.hint, size]}
      >
        <Text variant="note" color="background" style={styles.text}>
          {GESTURE_HINTS[id]}
        </Text>
        <Icon name="close" size={16} color="background" />
      </Touchable>
    </Animated.View>
  );
}

/** The hint counts as seen once it is tapped or has been on screen for its whole time. */
export function GestureHint({ id }: Readonly<{ id: GestureHintId }>): ReactElement | null {
  const isSeen = useStore(useRuntime().settings.store, ({ seenHintIds }) => seenHintIds.includes(id));
  return useIsFocused() && !isSeen ? <VisibleHint id={id} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', left: 0 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
}));
