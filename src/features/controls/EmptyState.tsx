// What a screen shows when it is empty, denied or blocked: a figure, a heading, an explanation and one action.
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { ActionFooter, type ActionFooterProps } from './ActionFooter';
import { HEADING_TEXT_SCALE, Text, TextScaleContext } from './Text';
import { useLayout } from './useLayout';

const MAXIMUM_TEXT_WIDTH = 330;

type EmptyStateProps = Readonly<{
  figure?: ReactNode;
  title: string;
  message: string;
  action?: ActionFooterProps;
  /** A lesser action, under the message. */
  children?: ReactNode;
}>;

export function EmptyState({ figure, title, message, action, children }: EmptyStateProps): ReactElement {
  const { isLandscape } = useLayout();
  const titleScale = Math.min(useContext(TextScaleContext), HEADING_TEXT_SCALE);
  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.sideBySide]}>
        {figure}
        <View style={styles.textBlock}>
          <Text
            accessibilityRole="header"
            variant="title"
            maxFontSizeMultiplier={titleScale}
            style={styles.centered}
          >
            {title}
          </Text>
          <Text color="textSecondary" style={styles.centered}>
            {message}
          </Text>
          {children && <View style={styles.lesserAction}>{children}</View>}
        </View>
      </ScrollView>
      {action && <ActionFooter isFullWidth {...action} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  sideBySide: { flexDirection: 'row', paddingVertical: 0 },
  textBlock: { maxWidth: MAXIMUM_TEXT_WIDTH, gap: SPACING.sm },
  lesserAction: { alignItems: 'center' },
  centered: { textAlign: 'center' },
});
