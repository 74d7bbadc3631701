// The row under Beat's header: its views on the left, and shortcuts to other screens on the right.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import type { MenuAction } from '../controls/ActionList';
import { IconButton } from '../controls/IconButton';
import { SegmentedControl, type Choice } from '../controls/SegmentedControl';
import { useTextScale } from '../controls/Text';
import { TextButton } from '../controls/TextButton';
import { useLayout } from '../controls/useLayout';

export type BeatShortcut = Readonly<{ icon: IconName; label: string; onPress: () => void }>;

/** What BeatScreen hands to each view, to pass on to its StudioScreen. */
export type BeatViewProps = Readonly<{ selector: ReactNode; menuItems: readonly MenuAction[] }>;

type BeatSelectorProps<Name> = Readonly<{
  choices: readonly Choice<Name>[];
  value: Name;
  onChange: (value: Name) => void;
  /** Hidden in landscape, where the header's menu lists them. */
  shortcuts: readonly BeatShortcut[];
}>;

export function BeatSelector<Name extends string>({
  shortcuts,
  ...views
}: BeatSelectorProps<Name>): ReactElement {
  const styles = useStyles();
  const { isLandscape, isCompactWidth } = useLayout();
  const textScale = useTextScale();
  const ShortcutButton = isCompactWidth || textScale > 1 ? IconButton : TextButton;
  return (
    <View style={styles.row}>
      <SegmentedControl label="View" {...views} style={styles.views} />
      {shortcuts.length > 0 && !isLandscape && (
        <View style={styles.shortcuts}>
          <View style={styles.divider} />
          {shortcuts.map((shortcut) => (
            <ShortcutButton key={shortcut.label} {...shortcut} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  views: { flex: 1 },
  shortcuts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  divider: { width: RULE_WIDTH, height: 22, backgroundColor: colors.border },
}));
