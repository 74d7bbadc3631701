// A 44-point button that shows only an icon.
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { TOUCH_TARGET } from '../../theme/metrics';
import { Icon } from './Icon';
import { Touchable, type LongPressAction } from './Touchable';

export type IconAction = Readonly<{
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}>;

type IconButtonProps = IconAction &
  Readonly<{ color?: ColorName; size?: number; longPress?: LongPressAction; style?: StyleProp<ViewStyle> }>;

export function IconButton({
  icon,
  label,
  color = 'text',
  size,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={props.isDisabled ? 'textDisabled' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
