// The five tabs: a bar at the bottom, or a rail on the left in landscape.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../features/controls/Icon';
import { DENSE_TEXT_SCALE, Text } from '../features/controls/Text';
import { Touchable } from '../features/controls/Touchable';
import { useLayout } from '../features/controls/useLayout';
import type { IconName } from '../theme/icons';
import { RULE_WIDTH, SPACING, TAB_BAR_HEIGHT, UNDERLINE_WIDTH } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';
import type { TabRoutes } from './routes';

const RAIL_WIDTH = 74;
/** In the order of the navigator's tabs. */
const TAB_ICONS: Readonly<Record<keyof TabRoutes, IconName>> = {
  Projects: 'projects',
  Beat: 'beat',
  Keys: 'keys',
  Arrange: 'arrange',
  Mix: 'mix',
};

const TAB_NAMES = Object.keys(TAB_ICONS) as (keyof TabRoutes)[];

type TabBarProps = Readonly<{ selectedIndex: number; onSelect: (name: keyof TabRoutes) => void }>;

export function TabBar({ selectedIndex, onSelect }: TabBarProps): ReactElement {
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
      {TAB_NAMES.map((name, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={name}
            accessibilityRole="tab"
            accessibilityLabel={name}
            aria-selected={isSelected}
            pressedColor="surface"
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]} size={22} color={color} />
            <View style={[styles.label, isSelected && !isLandscape && styles.selectedLabel]}>
              <Text
                variant="label"
                weight={isSelected ? 'bold' : undefined}
                color={color}
                maxFontSizeMultiplier={DENSE_TEXT_SCALE}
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
