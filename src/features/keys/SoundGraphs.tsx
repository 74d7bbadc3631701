// The drawn part of an engine's panel: three sections side by side, or a hybrid's morph between its sides.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findById } from '../../core/arrays';
import type { EngineSection } from '../../instruments/engines/engineDefinition';
import { ENGINE_DEFINITIONS } from '../../instruments/engines/engineDefinitions';
import { MORPH_PARAMETER } from '../../instruments/soundParameters';
import { getSynthPart, type HybridSide, type SynthPart } from '../../instruments/synthParts';
import type { Instrument } from '../../project/schema';
import { CELL_GAP, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { Slider } from '../controls/Slider';
import { INSTRUMENT_TEXT_SCALE, Text, TextScaleContext } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import type { Size } from '../controls/useMeasuredSize';
import { useParameter } from '../studio/useParameter';
import { SoundCanvas } from './SoundCanvas';
import { drawMorph, drawSection, type Drawing } from './soundDrawings';
import { usePresets } from './usePresets';

const GRAPH_COUNT = 3;
const CAPTION_HEIGHT = 32;
const PADDING = 10;

function listShownSections({ engine }: SynthPart): readonly EngineSection[] {
  return ENGINE_DEFINITIONS[engine].sections.slice(0, GRAPH_COUNT);
}

function listSectionDrawings(instrument: Instrument, size: Size): Drawing[] {
  const part = getSynthPart(instrument);
  const cellPitch = (size.width + CELL_GAP) / GRAPH_COUNT;
  const frame = {
    y: CAPTION_HEIGHT,
    width: cellPitch - CELL_GAP - 2 * PADDING,
    height: size.height - CAPTION_HEIGHT - PADDING,
  };
  return listShownSections(part).map((section, index) =>
    drawSection({ ...frame, x: index * cellPitch + PADDING }, part, section),
  );
}

function listMorphDrawings(instrument: Instrument, size: Size): Drawing[] {
  const frame = {
    x: PADDING,
    y: PADDING,
    width: size.width - 2 * PADDING,
    height: size.height - 2 * PADDING,
  };
  return [drawMorph(frame, getSynthPart(instrument, 'a'), getSynthPart(instrument, 'b'), instrument.morph)];
}

type SectionGraphsProps = Readonly<{ instrument: Instrument; onOpenSection: (sectionId: string) => void }>;

export function SectionGraphs({ instrument, onOpenSection }: SectionGraphsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.sections}>
      {listShownSections(getSynthPart(instrument)).map(({ id, label }) => (
        <Touchable
          key={id}
          accessibilityLabel={`Edit ${label}`}
          onPress={() => onOpenSection(id)}
          style={styles.cell}
        >
          <Text variant="label" weight="bold" numberOfLines={1} style={styles.fill}>
            {label}
          </Text>
          <Icon name="next" size={14} color="textSecondary" />
        </Touchable>
      ))}
      <SoundCanvas instrumentId={instrument.id} listDrawings={listSectionDrawings} />
    </View>
  );
}

type MorphGraphProps = Readonly<{ instrument: Instrument; onOpenSide: (side: HybridSide) => void }>;

function SideButton({
  instrument,
  side,
  onOpenSide,
}: MorphGraphProps & Readonly<{ side: HybridSide }>): ReactElement {
  const styles = useStyles();
  const { isCompactHeight } = useLayout();
  const { engine } = getSynthPart(instrument, side);
  const name = findById(usePresets(engine), instrument.sides?.[side].presetId)?.name ?? 'Custom';
  return (
    <Touchable
      accessibilityLabel={`Side ${side.toUpperCase()}, ${name}`}
      onPress={() => onOpenSide(side)}
      style={[styles.side, side === 'b' && styles.sideB, isCompactHeight && styles.centeredSide]}
    >
      <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.sideText}>
        {`${side} · ${ENGINE_DEFINITIONS[engine].shortLabel}`}
      </Text>
      <Text variant="smallName" numberOfLines={1} style={styles.sideText}>
        {name}
      </Text>
    </Touchable>
  );
}

export function MorphSlider({ instrumentId }: Readonly<{ instrumentId: string }>): ReactElement {
  const styles = useStyles();
  const morph = useParameter({ targetId: instrumentId, param: MORPH_PARAMETER.id });
  return (
    <View style={styles.morph}>
      <Text variant="name">A</Text>
      <Slider {...morph} style={styles.fill} />
      <Text variant="name">B</Text>
    </View>
  );
}

/** A short graph has its drawing between the two sides, and a tall one behind them. Its text has no room to grow. */
export function MorphGraph(props: MorphGraphProps): ReactElement {
  const styles = useStyles();
  const { isCompactHeight } = useLayout();
  const drawing = <SoundCanvas instrumentId={props.instrument.id} listDrawings={listMorphDrawings} />;
  return (
    <View style={styles.fill}>
      <View style={styles.surface}>
        {!isCompactHeight && drawing}
        <TextScaleContext value={isCompactHeight ? 1 : INSTRUMENT_TEXT_SCALE}>
          <SideButton {...props} side="a" />
          <View style={styles.gap}>{isCompactHeight && drawing}</View>
          <SideButton {...props} side="b" />
        </TextScaleContext>
      </View>
      <MorphSlider instrumentId={props.instrument.id} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  sections: { flex: 1, flexDirection: 'row', gap: CELL_GAP },
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: SPACING.sm,
    backgroundColor: colors.surface,
  },
  gap: { flex: 1, pointerEvents: 'none' },
  surface: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  side: {
    maxWidth: '50%',
    minHeight: TOUCH_TARGET,
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  sideB: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  centeredSide: { alignSelf: 'center' },
  // The drawing may pass behind the text.
  sideText: { backgroundColor: colors.surface },
  morph: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
}));
