// The five tabs: a bar at the bottom, or a rail on the left in landscape.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../features/controls/Icon';
import { Text } from '../features/controls/Text';
import { Touchable } from '../features/controls/Touchable';
import { useLayout } from '../features/controls/useLayout';
import type { IconName } from '../theme/icons';
import { RULE_WIDTH, SPACING, TAB_BAR_HEIGHT, UNDERLINE_WIDTH } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';
import type { TabRoutes } from './routes';

const RAIL_WIDTH = 74;
const TAB_ICONS: Readonly<Record<keyof TabRoutes, IconName>> = {
  Projects: 'projects',
  Beat: 'beat',
  Keys: 'keys',
  Arrange: 'arrange',
  Mix: 'mix',
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const placement = isLandscape
    ? [
        styles.rail,
        { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left, paddingTop: insets.top + SPACING.md },
      ]
    : styles.bar;
  return (
    <View accessibilityRole="tablist" style={[placement, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={key}
            accessibilityRole="tab"
            accessibilityLabel={name}
            aria-selected={isSelected}
            pressedColor="surface"
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name as keyof TabRoutes]} size={22} color={color} />
            <View style={[styles.label, isSelected && !isLandscape && styles.selectedLabel]}>
              <Text
                variant="label"
                weight={isSelected ? 'bold' : undefined}
                color={color}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
              >
                {name}
              </Text>
            </View>
            {isSelected && isLandscape && <View style={styles.railMark} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: RULE_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  rail: { borderRightWidth: RULE_WIDTH, borderColor: colors.divider, backgroundColor: colors.background },
  tab: {
    flex: 1,
    minHeight: TAB_BAR_HEIGHT - RULE_WIDTH,
    paddingTop: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { paddingBottom: 1, borderBottomWidth: UNDERLINE_WIDTH, borderColor: 'transparent' },
  selectedLabel: { borderColor: colors.text },
  railMark: {
    position: 'absolute',
    right: -RULE_WIDTH,
    width: UNDERLINE_WIDTH,
    height: SPACING.xxl,
    backgroundColor: colors.text,
  },
}));
