// The page behind a screen, clear of the status bar, notches, the home bar and the keyboard.
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { useLayout } from './useLayout';

type ScreenProps = Readonly<{
  /** The tab bar then covers the bottom inset, or the left one in landscape. */
  isTab?: boolean;
  children: ReactNode;
}>;

export function Screen({ isTab = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const padding = {
    paddingTop: isTab ? insets.top : Math.max(insets.top, SPACING.sm),
    paddingRight: insets.right,
    paddingBottom: isTab && !isLandscape ? 0 : insets.bottom,
    paddingLeft: isTab && isLandscape ? 0 : insets.left,
  };
  return (
    <KeyboardAvoidingView behavior="padding" enabled={!isTab} style={styles.page}>
      <View style={[styles.page, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.background } }));
