// A filled tile that shows a label over the current choice, and opens the list of choices.
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TILE_HEIGHT = 52;

type SelectTileProps = Readonly<{
  label: string;
  value: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}>;

export function SelectTile({ label, value, onPress, style }: SelectTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={`${label}, ${value}`}
      pressedColor="surfaceActive"
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <Text variant="button" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
      <View style={styles.choice}>
        <Text variant="smallName" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        <Icon name="down" size={16} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minHeight: TILE_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.surfaceRaised,
  },
  choice: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
}));
