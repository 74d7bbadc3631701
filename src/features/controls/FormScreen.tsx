// A stacked screen that is one form: a close button, a heading, rows on the axis and a footer.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { ActionFooter, type ActionFooterProps } from './ActionFooter';
import { IconButton } from './IconButton';
import { PropertyBreak, PropertyList } from './PropertyList';
import { Screen } from './Screen';
import { FormHeader, type HeadingProps } from './ScreenHeader';

type FormScreenProps = HeadingProps &
  Readonly<{ graphic?: ReactNode; onClose: () => void; footer?: ActionFooterProps; children: ReactNode }>;

export function FormScreen({ onClose, footer, children, ...header }: FormScreenProps): ReactElement {
  return (
    <Screen>
      <IconButton icon="close" label="Close" onPress={onClose} style={styles.close} />
      <PropertyList>
        <FormHeader {...header} isLarge />
        <PropertyBreak height={SPACING.lg} />
        {children}
      </PropertyList>
      {footer && <ActionFooter {...footer} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ close: { margin: SPACING.xs } });
