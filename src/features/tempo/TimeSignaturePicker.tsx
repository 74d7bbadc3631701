// The common time signatures, engraved on a staff.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TimeSignature } from '../../core/ticks';
import { SPACING, UNDERLINE_WIDTH } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useColors';
import { PropertyRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

const TIME_SIGNATURES: readonly TimeSignature[] = [
  [3, 4],
  [4, 4],
  [5, 4],
  [6, 8],
  [7, 8],
];
const STAFF_SPACE = 12;
const STAFF_LINE_INDICES = [0, 1, 2, 3, 4];
const NUMERAL_LINE_HEIGHT = 40;

export function formatTimeSignature(timeSig: TimeSignature): string {
  return timeSig.join('/');
}

type TimeSignaturePickerProps = Readonly<{ value: TimeSignature; onChange: (value: TimeSignature) => void }>;

export function TimeSignaturePicker({ value, onChange }: TimeSignaturePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <PropertyRow label="Time">
      <View accessibilityRole="radiogroup" accessibilityLabel="Time signature" style={styles.staff}>
        {STAFF_LINE_INDICES.map((index) => (
          <View key={index} style={[styles.line, { top: (index + 1) * STAFF_SPACE }]} />
        ))}
        {TIME_SIGNATURES.map((timeSig) => {
          const label = formatTimeSignature(timeSig);
          const isSelected = label === formatTimeSignature(value);
          return (
            <Touchable
              key={label}
              accessibilityRole="radio"
              accessibilityLabel={label}
              aria-checked={isSelected}
              onPress={() => onChange(timeSig)}
              style={styles.choice}
            >
              {timeSig.map((numeral, index) => (
                <Text
                  key={index}
                  color={isSelected ? 'text' : 'textDisabled'}
                  allowFontScaling={false}
                  style={styles.numeral}
                >
                  {numeral}
                </Text>
              ))}
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </View>
    </PropertyRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  staff: { flexDirection: 'row' },
  line: { position: 'absolute', left: 0, right: 0, height: 0.5, backgroundColor: colors.border },
  choice: { flex: 1, height: 7 * STAFF_SPACE, paddingTop: STAFF_SPACE, alignItems: 'center' },
  numeral: {
    fontFamily: FONTS.serifBold,
    fontSize: 35,
    lineHeight: NUMERAL_LINE_HEIGHT,
    marginVertical: STAFF_SPACE - NUMERAL_LINE_HEIGHT / 2,
  },
  underline: {
    marginTop: SPACING.md,
    width: SPACING.xl,
    height: UNDERLINE_WIDTH,
    backgroundColor: colors.text,
  },
}));
