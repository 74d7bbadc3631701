// A warning on the Export screen: a serif heading, an explanation and an optional figure.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FORM_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { Icon } from '../controls/Icon';
import { PropertyRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';

type ExportNoticeProps = Readonly<{ label: string; title: string; message: string; children?: ReactNode }>;

export function ExportNotice({ label, title, message, children }: ExportNoticeProps): ReactElement {
  return (
    <PropertyRow label={label}>
      <View accessibilityRole="alert" style={styles.notice}>
        <View style={styles.heading}>
          <Icon name="warning" size={22} />
          <Text variant="name" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text color="textSecondary">{message}</Text>
        {children}
      </View>
    </PropertyRow>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.md },
  heading: { minHeight: FORM_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
