// A 44-point button that shows only an icon.
import type { ReactElement } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from './Icon';
import { Touchable, type LongPressAction } from './Touchable';

export type IconAction = Readonly<{
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Draws a square behind the icon, as for Play on a screen without the TransportBar. */
  isFilled?: boolean;
}>;

type IconButtonProps = IconAction &
  Readonly<{ color?: ColorName; size?: number; longPress?: LongPressAction; style?: StyleProp<ViewStyle> }>;

export function IconButton({
  icon,
  label,
  color = 'text',
  size,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      pressedColor={isFilled ? 'surfaceActive' : undefined}
      style={[styles.button, isFilled && styles.filled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={props.isDisabled ? 'textDisabled' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.surfaceRaised },
}));
