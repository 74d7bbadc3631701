// A filled button with an icon over a label, inverted while latched, and the row that holds several.
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { CELL_GAP, RULE_WIDTH, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { BusyBars } from './BusyBars';
import { Icon } from './Icon';
import { DENSE_TEXT_SCALE, INSTRUMENT_TEXT_SCALE, Text } from './Text';
import { Touchable, type LongPressAction } from './Touchable';

type ToolButtonProps = Readonly<{
  /** Spoken, and shown unless `caption` or `isIconOnly` is set. */
  label: string;
  /** Shown in place of the label, such as "M" for "Mute". */
  caption?: string;
  icon?: IconName;
  isIconOnly?: boolean;
  onPress: () => void;
  longPress?: LongPressAction;
  /** Makes the button a toggle. */
  isLatched?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** In a ToolRow it shares the width equally unless this sets `flexGrow`. */
  style?: StyleProp<ViewStyle>;
}>;

export function ToolButton({
  label,
  caption = label,
  icon,
  isIconOnly,
  isLatched,
  isDisabled,
  isBusy,
  style,
  ...props
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const enabledColor: ColorName = isLatched ? 'background' : 'text';
  const color = isDisabled ? 'textDisabled' : enabledColor;
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityRole={isLatched === undefined ? 'button' : 'switch'}
      aria-checked={isLatched}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      pressedColor={isLatched ? 'textSecondary' : 'surfaceActive'}
      style={[styles.button, isLatched && styles.latched, isDisabled && styles.disabled, style]}
      {...props}
    >
      {isBusy ? <BusyBars color={color} /> : icon && <Icon name={icon} color={color} />}
      {!isIconOnly && (
        <Text
          variant={icon ? 'button' : 'choice'}
          weight={icon ? undefined : 'medium'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={icon ? DENSE_TEXT_SCALE : INSTRUMENT_TEXT_SCALE}
        >
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

export function ToolRow({
  children,
  style,
}: Readonly<{ children: ReactNode; style?: StyleProp<ViewStyle> }>): ReactElement {
  return <View style={[useStyles().row, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: CELL_GAP },
  button: {
    flexGrow: 1,
    flexBasis: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    backgroundColor: colors.surface,
  },
  latched: { backgroundColor: colors.text },
  disabled: { backgroundColor: 'transparent', borderWidth: RULE_WIDTH, borderColor: colors.divider },
}));
