// The tag over a held gate or loop pad, which says how to reach its options without ending the note by accident.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Text } from '../controls/Text';

export function OptionsHint(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.hint}>
      <Text variant="button" color="background" maxFontSizeMultiplier={1} style={styles.text}>
        Slide for options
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
    padding: SPACING.xs,
    backgroundColor: colors.text,
  },
  text: { textAlign: 'center' },
}));
