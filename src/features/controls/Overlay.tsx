// The modal layer under sheets and dialogs: scrim, entrance and exit, Android's back button and the keyboard.
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FOOTER_HEIGHT } from '../../theme/metrics';
import { TIMINGS } from '../../theme/motion';
import { createThemedStyles } from '../../theme/useColors';
import type { ReadableValue } from './ReadableValue';
import { FORM_TEXT_SCALE, TextScaleContext } from './Text';
import { ToastHost } from './Toast';

const OPEN_PROGRESS = 0.9;

type OverlayControls = Readonly<{
  /** 0 when hidden, 1 when fully shown. */
  progress: ReadableValue<number>;
  /** Animates out, calls the owner's `onClose`, then `afterClose`, which may open another sheet or a picker. */
  dismiss: (afterClose?: () => void) => void;
  /** For a Close button or gesture. Returns false if `onDismissBlocked` ran instead of the dismissal. */
  requestDismiss: () => boolean;
}>;

const OverlayContext = createContext<OverlayControls | undefined>(undefined);

export function useOverlay(): OverlayControls {
  const controls = useContext(OverlayContext);
  if (!controls) throw new Error('useOverlay must be called below a BottomSheet or ConfirmDialog.');
  return controls;
}

type OverlayProps = Readonly<{
  onClose: () => void;
  /** While set, the scrim, the back button and `requestDismiss` call it and leave the overlay open. */
  onDismissBlocked?: () => void;
  children: ReactNode;
}>;

/** Shown for as long as it is mounted. */
export function Overlay({ onClose, onDismissBlocked, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const [isVisible, setIsVisible] = useState(true);
  const dismissal = useRef<Readonly<{ afterClose?: () => void }>>(undefined);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    progress.set(withTiming(1, isMotionReduced ? TIMINGS.reducedFade : TIMINGS.sheetIn));
  }, [progress, isMotionReduced]);

  function notifyClosed(): void {
    onClose();
    dismissal.current?.afterClose?.();
  }

  function hideModal(): void {
    // iOS presents nothing else until the modal has gone, and only iOS reports that, through onDismiss.
    if (Platform.OS === 'ios') setIsVisible(false);
    else notifyClosed();
  }

  function dismiss(afterClose?: () => void): void {
    if (dismissal.current) return;
    dismissal.current = { afterClose };
    progress.set(
      withTiming(0, isMotionReduced ? TIMINGS.reducedFade : TIMINGS.sheetOut, () => scheduleOnRN(hideModal)),
    );
  }

  function requestDismiss(): boolean {
    if (onDismissBlocked) onDismissBlocked();
    else dismiss();
    return !onDismissBlocked;
  }

  // A toast's action may show another screen while this overlay is open.
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(() => dismiss());
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

  function handleScrimPress(): void {
    // The second tap of a double tap on the opening control must not close the overlay again.
    if (progress.get() > OPEN_PROGRESS) requestDismiss();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      onRequestClose={requestDismiss}
      onDismiss={isVisible ? undefined : notifyClosed}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
          <Pressable
            accessibilityRole="button"
            accessibilityLabel="Dismiss"
            onPress={handleScrimPress}
            style={styles.dismissArea}
          />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          <OverlayContext value={{ progress, dismiss, requestDismiss }}>
            <TextScaleContext value={FORM_TEXT_SCALE}>{children}</TextScaleContext>
          </OverlayContext>
        </KeyboardAvoidingView>
        <ToastHost bottomOffset={FOOTER_HEIGHT} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  dismissArea: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
}));
