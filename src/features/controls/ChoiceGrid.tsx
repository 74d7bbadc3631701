// Words in aligned columns with an underline below the selected one, for choices that must all show at once.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING, TOUCH_TARGET, UNDERLINE_WIDTH } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import type { Choice } from './SegmentedControl';
import { Text, useTextScale } from './Text';
import { Touchable } from './Touchable';

/** Above this text scale, a word of nine letters no longer fits a third of a form's row. */
const THREE_COLUMN_TEXT_SCALE = 1.15;

type ChoiceGridProps<Value> = Readonly<{
  /** Spoken as the name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}>;

export function ChoiceGrid<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGridProps<Value>): ReactElement {
  const styles = useStyles();
  const widthStyle = useTextScale() > THREE_COLUMN_TEXT_SCALE ? styles.halfWidth : styles.thirdWidth;
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={styles.grid}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            accessibilityRole="radio"
            accessibilityLabel={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.choice, widthStyle]}
          >
            <View>
              <Text
                variant="choice"
                weight={isSelected ? 'bold' : undefined}
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
              >
                {choice.label}
              </Text>
              {isSelected && <View style={styles.underline} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { minHeight: TOUCH_TARGET, alignItems: 'flex-start', justifyContent: 'center' },
  halfWidth: { width: '50%' },
  thirdWidth: { width: '33%' },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -SPACING.xs - UNDERLINE_WIDTH,
    height: UNDERLINE_WIDTH,
    backgroundColor: colors.text,
  },
}));
