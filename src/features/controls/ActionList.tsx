// Rows of actions on the axis, and the menu sheet that is only such a list.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { FORM_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { BusyBars } from './BusyBars';
import { Icon } from './Icon';
import { useOverlay } from './Overlay';
import { AxisRow } from './PropertyList';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type MenuAction = Readonly<{
  icon?: IconName;
  label: string;
  /** A second line: what the action does, or why it is disabled. */
  note?: string;
  onPress: () => void;
  isDisabled?: boolean;
}>;

type ActionRowProps = MenuAction &
  Readonly<{
    /** Makes the row one of several choices. */
    isSelected?: boolean;
    /** Keeps its colour, ends in moving bars, and takes no press. */
    isBusy?: boolean;
    trailing?: ReactNode;
  }>;

export function ActionRow({
  icon,
  label,
  note,
  onPress,
  isDisabled,
  isSelected,
  isBusy,
  trailing,
}: ActionRowProps): ReactElement {
  const color = isDisabled && !isBusy ? 'textDisabled' : 'text';
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      accessibilityRole={isSelected === undefined ? 'button' : 'radio'}
      accessibilityLabel={label}
      accessibilityHint={note}
      aria-checked={isSelected}
      onPress={onPress}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
    >
      <AxisRow
        leading={<View style={styles.icon}>{shownIcon && <Icon name={shownIcon} color={color} />}</View>}
      >
        <View style={styles.content}>
          <View style={styles.textBlock}>
            <Text variant="item" color={color}>
              {label}
            </Text>
            {note !== undefined && (
              <Text variant="label" color="textSecondary">
                {note}
              </Text>
            )}
          </View>
          {isBusy ? <BusyBars /> : trailing}
        </View>
      </AxisRow>
    </Touchable>
  );
}

/** For use in a sheet: each action closes the sheet, then runs. */
export function ActionList({ items }: Readonly<{ items: readonly MenuAction[] }>): ReactElement {
  const { dismiss } = useOverlay();
  return (
    <>
      {items.map((item) => (
        <ActionRow key={item.label} {...item} onPress={() => dismiss(item.onPress)} />
      ))}
    </>
  );
}

export function MenuSheet({
  items,
  ...sheet
}: Omit<BottomSheetProps, 'children'> & Readonly<{ items: readonly MenuAction[] }>): ReactElement {
  return (
    <BottomSheet {...sheet}>
      <ActionList items={items} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  icon: { height: FORM_ROW_HEIGHT, justifyContent: 'center', paddingRight: SPACING.xxs },
  content: { minHeight: FORM_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  textBlock: { flex: 1, paddingVertical: SPACING.sm },
});
