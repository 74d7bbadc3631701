// A large byte count, with the phone's free space beside it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatByteCount } from '../../core/byteSizes';
import { FORM_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { Text } from './Text';

export function SizeReadout({
  byteCount,
  freeBytes,
}: Readonly<{ byteCount: number; freeBytes: number }>): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="readout">{formatByteCount(byteCount)}</Text>
      <Text variant="label" color="textSecondary">{`${formatByteCount(freeBytes)} free`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: FORM_ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
