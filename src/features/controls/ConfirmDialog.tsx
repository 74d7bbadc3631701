// Asks before something that cannot be undone. Mount it to open it.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../../theme/icons';
import { RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { ActionFooter } from './ActionFooter';
import { Overlay, useOverlay } from './Overlay';
import { AxisGraphic, AxisRow } from './PropertyList';
import { HEADING_TEXT_SCALE, Text } from './Text';

const DIALOG_WIDTH = 358;

type DialogProps = Readonly<{
  title: string;
  message: string;
  graphic?: ReactNode;
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel?: string;
  /** Called after `onClose`. */
  onConfirm: () => void;
}>;

function Dialog({
  title,
  message,
  graphic,
  confirmLabel,
  confirmIcon = 'delete',
  cancelLabel = 'Keep it',
  onConfirm,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { progress, dismiss } = useOverlay();
  const { top, bottom } = useSafeAreaInsets();
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <View style={[styles.frame, { marginTop: top, marginBottom: bottom }]}>
      <Animated.View role="alertdialog" onAccessibilityEscape={() => dismiss()} style={[styles.dialog, fade]}>
        <ScrollView>
          <AxisRow leading={<AxisGraphic>{graphic}</AxisGraphic>}>
            <Text
              accessibilityRole="header"
              variant="action"
              numberOfLines={3}
              maxFontSizeMultiplier={HEADING_TEXT_SCALE}
            >
              {title}
            </Text>
            <Text color="textSecondary" style={styles.message}>
              {message}
            </Text>
          </AxisRow>
        </ScrollView>
        <ActionFooter
          label={confirmLabel}
          icon={confirmIcon}
          onPress={() => dismiss(onConfirm)}
          secondary={{ label: cancelLabel, onPress: () => dismiss() }}
        />
      </Animated.View>
    </View>
  );
}

export function ConfirmDialog({
  onClose,
  ...dialog
}: DialogProps & Readonly<{ onClose: () => void }>): ReactElement {
  return (
    <Overlay onClose={onClose}>
      <Dialog {...dialog} />
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    flexShrink: 1,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
    borderWidth: RULE_WIDTH,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  message: { marginTop: SPACING.sm, marginBottom: SPACING.lg },
}));
