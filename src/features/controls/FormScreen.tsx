// A stacked screen that is one form: a close button, a heading, rows on the axis and a footer.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { ActionFooter, NoteFooter, type ActionFooterProps } from './ActionFooter';
import { IconButton } from './IconButton';
import { PropertyBreak, PropertyList } from './PropertyList';
import { Screen } from './Screen';
import { FormHeader, type HeadingProps } from './ScreenHeader';
import { useLayout } from './useLayout';

type FormScreenProps = HeadingProps &
  Readonly<{
    graphic?: ReactNode;
    onClose: () => void;
    footer?: ActionFooterProps;
    /** Takes the footer's place on a form without an action. */
    footerNote?: string;
    children: ReactNode;
  }>;

/** In landscape the heading stands beside the rows, which then have the full height. */
export function FormScreen({
  onClose,
  footer,
  footerNote,
  children,
  ...heading
}: FormScreenProps): ReactElement {
  const { isLandscape } = useLayout();
  const header = <FormHeader {...heading} isLarge />;
  return (
    <Screen>
      <View style={[styles.fill, isLandscape && styles.sideBySide]}>
        <View style={isLandscape && styles.headerPane}>
          <IconButton icon="close" label="Close" onPress={onClose} style={styles.close} />
          {isLandscape && header}
        </View>
        <View style={styles.fill}>
          <PropertyList>
            {!isLandscape && header}
            <PropertyBreak height={isLandscape ? SPACING.sm : SPACING.lg} />
            {children}
          </PropertyList>
          {footer && <ActionFooter {...footer} />}
          {footerNote !== undefined && <NoteFooter note={footerNote} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  headerPane: { width: '44%' },
  close: { margin: SPACING.xs },
});
