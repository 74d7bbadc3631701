// The tag over a held gate or loop pad, which says how to reach its options without ending the note by accident.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

export function OptionsHint(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="up" size={16} color="background" />
      <Text variant="scale" color="background" maxFontSizeMultiplier={1} style={styles.text}>
        Slide up for options
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Above the pad, where the finger does not cover it.
  hint: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingBottom: SPACING.xs,
    backgroundColor: colors.text,
  },
  text: { textAlign: 'center' },
}));
