// The equalizer's band selector, and the type and knobs of the selected band.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ParameterDefinition } from '../../core/parameters';
import { getEqBandParameterIds } from '../../mixer/effects/equalizer';
import type { EqBand } from '../../mixer/effects/filterResponse';
import { CELL_GAP, FORM_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { ParameterKnob } from '../mixer/ParameterKnob';
import { formatShortFrequency } from './drawings/responseDrawings';
import { isCutBand } from './EqualizerNodes';
import { ParameterChoices } from './ParameterChoices';

/** By band type, in a 28 x 16 box. A negative gain mirrors the glyph. */
const BAND_GLYPHS = [
  'M1 15C4 6 6 3 12 3H27',
  'M1 3H8C14 3 13 13 19 13H27',
  'M1 13C11 13 10 2 14 2S17 13 27 13',
  'M1 13H9C15 13 14 3 20 3H27',
  'M1 3H16C22 3 24 6 27 15',
];

type EqualizerControlsProps = Readonly<{
  effectId: string;
  bands: readonly EqBand[];
  selectedIndex: number;
  onSelect: (bandIndex: number) => void;
}>;
type BandButtonProps = Readonly<{
  band: EqBand;
  bandIndex: number;
  isSelected: boolean;
  onPress: () => void;
}>;

function formatQ(_: ParameterDefinition, q: number): string {
  'worklet';
  return `Q ${q.toFixed(2)}`;
}

function BandButton({ band, bandIndex, isSelected, onPress }: BandButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={`Band ${bandIndex + 1}`}
      aria-checked={isSelected}
      pressedColor={isSelected ? 'textSecondary' : 'surfaceRaised'}
      onPress={onPress}
      style={[styles.band, isSelected && styles.selectedBand]}
    >
      <View style={styles.bandHead}>
        <Text variant="scale" color={color}>
          {bandIndex + 1}
        </Text>
        <View style={band.gainDb < 0 && !isCutBand(band) && styles.mirrored}>
          <Svg width={28} height={16} aria-hidden>
            <Path d={BAND_GLYPHS[band.type]} fill="none" stroke={colors[color]} strokeWidth={1.25} />
          </Svg>
        </View>
      </View>
      <Text variant="smallValue" color={color}>
        {formatShortFrequency(band.frequencyHz)}
      </Text>
    </Touchable>
  );
}

export function EqualizerControls({
  effectId,
  bands,
  selectedIndex,
  onSelect,
}: EqualizerControlsProps): ReactElement {
  const styles = useStyles();
  const { isCompactHeight } = useLayout();
  const ids = getEqBandParameterIds(selectedIndex);
  const selectedBand = bands[selectedIndex];
  const knob = { targetId: effectId, size: isCompactHeight ? 'regular' : 'large' } as const;
  return (
    <>
      <View accessibilityRole="radiogroup" accessibilityLabel="Bands" style={styles.bands}>
        {bands.map((band, bandIndex) => (
          <BandButton
            key={bandIndex}
            band={band}
            bandIndex={bandIndex}
            isSelected={bandIndex === selectedIndex}
            onPress={() => onSelect(bandIndex)}
          />
        ))}
      </View>
      <ParameterChoices targetId={effectId} param={ids.type} />
      <View key={selectedIndex} style={styles.knobs}>
        <ParameterKnob {...knob} param={ids.frequency} label="Frequency" />
        <ParameterKnob
          {...knob}
          param={ids.gain}
          label="Gain"
          isDisabled={selectedBand && isCutBand(selectedBand)}
        />
        <ParameterKnob {...knob} param={ids.q} label="Width" formatValue={formatQ} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bands: { flexDirection: 'row', gap: CELL_GAP },
  band: {
    flex: 1,
    minHeight: FORM_ROW_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.surface,
  },
  selectedBand: { backgroundColor: colors.text },
  bandHead: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  mirrored: { transform: [{ scaleY: -1 }] },
  knobs: { flexDirection: 'row', justifyContent: 'space-around' },
}));
