// Shows the runtime's messages above the bottom bar. A toast leaves by itself; a failure or a progress message stays.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create, useStore } from 'zustand';
import type { Message } from '../../runtime/messages';
import { useRuntime } from '../../runtime/RuntimeContext';
import { FORM_ROW_HEIGHT, SPACING, TOUCH_TARGET, UNDERLINE_WIDTH } from '../../theme/metrics';
import { TIMINGS } from '../../theme/motion';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

const MINIMUM_TOAST_MS = 4000;
const READING_MS_PER_CHARACTER = 60;
/** From margin to margin of a 440 point screen, the widest in portrait. */
const MAXIMUM_TOAST_WIDTH = 408;
const MAXIMUM_VISIBLE_COUNT = 2;

/** A modal covers the app's host and brings its own, so only the host that mounted last shows messages. */
const useHostIds = create<readonly string[]>(() => []);

const useToolsHeight = create<number>(() => 0);

/** While the screen is focused, toasts stay above `height` points of tools at the bottom of its content. */
export function useToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      useToolsHeight.setState(height, true);
      return () => useToolsHeight.setState(0, true);
    }, [height]),
  );
}

function ProgressReadout({ label, progress }: Readonly<{ label: string; progress: number }>): ReactElement {
  const styles = useStyles();
  const percent = Math.floor(100 * progress);
  return (
    <>
      <View
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={label}
        aria-valuetext={`${percent}%`}
      >
        <Text variant="value" color="background">{`${percent}%`}</Text>
      </View>
      <View style={[styles.progressLine, { width: `${percent}%` }]} />
    </>
  );
}

/** Announces a message and ends a toast. It is apart from Toast, which mounts again in each host that takes over. */
function MessageTimer({ message: { id, kind, text } }: Readonly<{ message: Message }>): null {
  const { messages } = useRuntime();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    if (kind !== 'toast') return;
    const timer = setTimeout(
      () => messages.dismiss(id),
      Math.max(MINIMUM_TOAST_MS, text.length * READING_MS_PER_CHARACTER),
    );
    return () => clearTimeout(timer);
  }, [id, kind, text, messages]);
  return null;
}

function Toast({ message }: Readonly<{ message: Message }>): ReactElement {
  const { id, kind, text, action, progress } = message;
  const styles = useStyles();
  const { messages } = useRuntime();
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1, TIMINGS.toast)), [opacity]);

  function runAction(): void {
    messages.dismiss(id);
    action?.run();
  }

  return (
    <Animated.View accessibilityRole="alert" style={[styles.toast, fade]}>
      {kind === 'failure' && <Icon name="warning" size={18} color="background" />}
      <Text color="background" style={styles.text}>
        {text}
      </Text>
      {progress !== undefined && <ProgressReadout label={text} progress={progress} />}
      <View style={styles.buttons}>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            pressedColor="textSecondary"
            onPress={runAction}
            style={styles.button}
          >
            <Text variant="label" weight="bold" color="background">
              {action.label}
            </Text>
          </Touchable>
        )}
        {kind !== 'progress' && (
          <Touchable
            accessibilityLabel="Dismiss message"
            pressedColor="textSecondary"
            onPress={() => messages.dismiss(id)}
            style={[styles.button, action && styles.secondButton]}
          >
            <Icon name="close" size={16} color="background" />
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

/** `bottomOffset` is the height of the bars that toasts stay above. */
export function ToastHost({ bottomOffset }: Readonly<{ bottomOffset: number }>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { margin } = useLayout();
  const hostId = useId();
  const isTopmost = useHostIds((hostIds) => hostIds.at(-1) === hostId);
  const isBottommost = useHostIds((hostIds) => hostIds[0] === hostId);
  const toolsHeight = useToolsHeight((height) => (isBottommost ? height : 0));
  const messages = useStore(useRuntime().messages.store, (state) => state.messages);

  useEffect(() => {
    useHostIds.setState((hostIds) => [...hostIds, hostId], true);
    return () => useHostIds.setState((hostIds) => hostIds.filter((other) => other !== hostId), true);
  }, [hostId]);

  return (
    <View
      style={[
        styles.host,
        { left: margin, right: margin, bottom: insets.bottom + bottomOffset + toolsHeight + SPACING.sm },
      ]}
    >
      {isBottommost &&
        messages.map((message) => <MessageTimer key={`timer ${message.id}`} message={message} />)}
      {isTopmost &&
        messages.slice(-MAXIMUM_VISIBLE_COUNT).map((message) => <Toast key={message.id} message={message} />)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAXIMUM_TOAST_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    backgroundColor: colors.text,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.background,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
  progressLine: {
    position: 'absolute',
    left: 0,
    bottom: SPACING.xxs,
    height: UNDERLINE_WIDTH,
    backgroundColor: colors.background,
  },
  buttons: { flexDirection: 'row', minHeight: FORM_ROW_HEIGHT },
  secondButton: { minWidth: TOUCH_TARGET, paddingLeft: SPACING.sm },
  button: { minHeight: FORM_ROW_HEIGHT, paddingHorizontal: SPACING.lg, justifyContent: 'center' },
}));
