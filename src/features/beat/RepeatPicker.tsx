// The eight repeat counts of a step, each with a drawing of how it divides the step.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CELL_GAP, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { Text } from '../controls/Text';
import { ToolRow } from '../controls/ToolButton';
import { Touchable } from '../controls/Touchable';
import { buildRepeatPath } from './overviewPaths';

const REPEAT_ROWS = [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
];
const DRAWING_WIDTH = 30;
const DRAWING_HEIGHT = 14;

type RepeatPickerProps = Readonly<{ value: number; onChange: (repeat: number) => void }>;

export function RepeatPicker({ value, onChange }: RepeatPickerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Repeat" style={styles.rows}>
      {REPEAT_ROWS.map((row) => (
        <ToolRow key={row[0]}>
          {row.map((repeat) => {
            const isSelected = repeat === value;
            return (
              <Touchable
                key={repeat}
                accessibilityRole="radio"
                accessibilityLabel={`Repeat ${repeat}`}
                aria-checked={isSelected}
                pressedColor={isSelected ? 'textSecondary' : 'surfaceActive'}
                onPress={() => onChange(repeat)}
                style={[styles.choice, isSelected && styles.selected]}
              >
                <Text
                  variant="smallValue"
                  color={isSelected ? 'background' : 'text'}
                  allowFontScaling={false}
                >
                  {repeat}
                </Text>
                <View>
                  <Svg width={DRAWING_WIDTH} height={DRAWING_HEIGHT} aria-hidden>
                    <Path
                      d={buildRepeatPath(0, 0, DRAWING_WIDTH, DRAWING_HEIGHT, repeat)}
                      fill={isSelected ? colors.background : colors.textSecondary}
                    />
                  </Svg>
                </View>
              </Touchable>
            );
          })}
        </ToolRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { gap: CELL_GAP, paddingVertical: SPACING.xxs },
  choice: {
    flex: 1,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
}));
