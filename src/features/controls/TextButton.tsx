// A button of capitals with an optional icon before them and no fill, such as "Add effect".
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../theme/icons';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { BusyBars } from './BusyBars';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TextButtonProps = Readonly<{
  label: string;
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  /** Keeps its colour, shows moving bars in place of the icon, and takes no press. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function TextButton({
  label,
  icon,
  onPress,
  isDisabled,
  isBusy,
  style,
}: TextButtonProps): ReactElement {
  const color = isDisabled && !isBusy ? 'textDisabled' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, style]}
    >
      {isBusy ? <BusyBars /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" weight="medium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
