// A form that rises over the screen, or a panel on the right in landscape. Mount it to open it.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RULE_WIDTH, SPACING } from '../../theme/metrics';
import { TIMINGS } from '../../theme/motion';
import { createThemedStyles } from '../../theme/useColors';
import { ActionFooter, type ActionFooterProps, type SecondaryAction } from './ActionFooter';
import { Overlay, useOverlay } from './Overlay';
import { PropertyList } from './PropertyList';
import { FormHeader, type HeadingProps } from './ScreenHeader';
import { useLayout } from './useLayout';

const SIDE_PANEL_WIDTH = 390;
const DISMISS_DISTANCE = 96;
/** Points a second. */
const DISMISS_VELOCITY = 800;

/** `onPress` stays on the sheet. Without it the button closes the sheet and then calls `afterClose`. */
type SheetHandlers = Readonly<{ onPress?: () => void; afterClose?: () => void }>;

export type SheetFooter = Omit<ActionFooterProps, 'onPress' | 'secondary'> &
  SheetHandlers &
  Readonly<{ secondary?: Omit<SecondaryAction, 'onPress'> & SheetHandlers }>;

export type BottomSheetProps = HeadingProps &
  Readonly<{
    /** Called once the sheet has animated out; unmount it then. */
    onClose: () => void;
    graphic?: ReactNode;
    footer?: SheetFooter;
    /** Set when the children scroll themselves, as a FlashList does. The sheet then takes its full height. */
    hasOwnScrolling?: boolean;
    /** False for children that span the sheet's width, as a grid does. */
    hasAxis?: boolean;
    children?: ReactNode;
  }>;

/** The sheet without its Overlay, for a sheet whose own logic needs `useOverlay`. */
export function SheetPanel({
  footer,
  hasOwnScrolling,
  hasAxis = true,
  actions,
  children,
  ...header
}: Omit<BottomSheetProps, 'onClose'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isLandscape } = useLayout();
  const isMotionReduced = useReducedMotion();
  const { progress, dismiss, requestDismiss } = useOverlay();
  const dragOffset = useSharedValue(0);

  const close = (): void => {
    if (!requestDismiss()) dragOffset.set(withTiming(0, TIMINGS.sheetOut));
  };

  const getPressHandler = ({ onPress, afterClose }: SheetHandlers): (() => void) =>
    onPress ?? (() => dismiss(afterClose));

  const drag = usePanGesture({
    enabled: !isLandscape,
    activeOffsetY: SPACING.sm,
    onUpdate: (event) => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(close);
      else dragOffset.set(withTiming(0, TIMINGS.sheetOut));
    },
  });

  const motion = useAnimatedStyle(() => {
    const hiddenRatio = isMotionReduced ? 0 : 1 - progress.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [
        { translateX: isLandscape ? hiddenRatio * (SIDE_PANEL_WIDTH + insets.right) : 0 },
        { translateY: isLandscape ? 0 : hiddenRatio * height + dragOffset.get() },
      ],
    };
  });

  const placement = isLandscape
    ? [
        styles.sidePanel,
        {
          width: SIDE_PANEL_WIDTH + insets.right,
          paddingRight: insets.right,
          paddingTop: insets.top + SPACING.sm,
        },
      ]
    : [styles.bottomPanel, hasOwnScrolling && styles.fill];
  const Scroller = hasAxis ? PropertyList : ScrollView;
  return (
    <View style={[styles.frame, !isLandscape && { paddingTop: insets.top + SPACING.lg }]}>
      <Animated.View
        onAccessibilityEscape={close}
        style={[styles.panel, placement, { paddingBottom: insets.bottom }, motion]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            {!isLandscape && <View style={styles.handle} />}
            <FormHeader
              {...header}
              actions={actions ?? [{ icon: 'close', label: 'Close', onPress: close }]}
            />
          </View>
        </GestureDetector>
        {hasOwnScrolling ? <View style={styles.fill}>{children}</View> : <Scroller>{children}</Scroller>}
        {footer && (
          <ActionFooter
            {...footer}
            onPress={getPressHandler(footer)}
            secondary={
              footer.secondary && { ...footer.secondary, onPress: getPressHandler(footer.secondary) }
            }
          />
        )}
      </Animated.View>
    </View>
  );
}

export function BottomSheet({ onClose, ...panel }: BottomSheetProps): ReactElement {
  return (
    <Overlay onClose={onClose}>
      <SheetPanel {...panel} />
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  fill: { flex: 1 },
  panel: { backgroundColor: colors.background, borderColor: colors.textDisabled },
  bottomPanel: { flexShrink: 1, borderTopWidth: RULE_WIDTH },
  sidePanel: { flex: 1, alignSelf: 'flex-end', borderLeftWidth: RULE_WIDTH },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 3,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    backgroundColor: colors.border,
  },
}));
