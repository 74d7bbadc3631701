// An instrument's arpeggiator settings.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { defineLinear } from '../../core/parameterBuilders';
import { NOTE_RATES } from '../../core/ticks';
import { updateArpeggiator } from '../../project/edits/instruments';
import { ARP_MODES, type Arp, type Instrument } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Slider } from '../controls/Slider';
import { Switch } from '../controls/Switch';
import { useEditHandlers } from '../studio/useEditHandlers';

const MODE_LABELS: Readonly<Record<Arp['mode'], string>> = {
  up: 'Up',
  down: 'Down',
  updown: 'Up/down',
  random: 'Random',
};
const MODE_CHOICES = ARP_MODES.map((value) => ({ value, label: MODE_LABELS[value] }));
const RATE_CHOICES = NOTE_RATES.map((value) => ({ value, label: value }));
const OCTAVE_CHOICES = [1, 2, 3, 4].map((value) => ({ value, label: String(value) }));
const GATE = defineLinear('gate', 'Gate', 'percent', [0.05, 1], 0.5);

const FIGURE_SIZE = { width: 72, height: 32 };
const FIGURE_NOTE_HEIGHT = 3;
/** A multiplier that shares no factor with 3, 6, 9 or 12 shuffles the notes of the random mode's figure. */
const SHUFFLE_FACTOR = 5;

/** The order in which a three-note chord is played, as indexes from its lowest note. */
function listFigureNotes({ mode, octaves }: Arp): number[] {
  const rising = Array.from({ length: 3 * octaves }, (_, index) => index);
  const falling = [...rising].reverse();
  if (mode === 'random') return rising.map((index) => (index * SHUFFLE_FACTOR + 1) % rising.length);
  return { up: rising, down: falling, updown: [...rising, ...falling.slice(1)] }[mode];
}

function ArpeggioFigure({ arp }: Readonly<{ arp: Arp }>): ReactElement {
  const colors = useColors();
  const notes = listFigureNotes(arp);
  const columnWidth = FIGURE_SIZE.width / notes.length;
  const noteWidth = Math.max(2, columnWidth * arp.gate);
  const getY = (note: number): number =>
    FIGURE_NOTE_HEIGHT + (FIGURE_SIZE.height - 2 * FIGURE_NOTE_HEIGHT) * (1 - note / (3 * arp.octaves - 1));
  const path = notes.map((note, index) => `M${index * columnWidth} ${getY(note)}h${noteWidth}`).join('');
  return (
    <Svg {...FIGURE_SIZE} aria-hidden>
      <Path d={path} stroke={arp.on ? colors.text : colors.border} strokeWidth={FIGURE_NOTE_HEIGHT} />
    </Svg>
  );
}

export function ArpeggiatorPanel({
  instrument: { id, arp },
}: Readonly<{ instrument: Instrument }>): ReactElement {
  const { session } = useRuntime();
  const getEditHandlers = useEditHandlers();
  // Choosing a setting also turns the arpeggiator on, so that the choice is heard.
  const changeArp = (changes: Partial<Arp>): unknown =>
    session.applyEdit((project) => updateArpeggiator(project, id, { on: true, ...changes }));
  return (
    <>
      <PropertyRow label="Arpeggio">
        <View style={styles.switches}>
          <Switch label="Arpeggiator" isLabelHidden value={arp.on} onChange={(on) => changeArp({ on })} />
          <View style={styles.latch}>
            <Switch label="Latch" value={arp.latch} onChange={(latch) => changeArp({ latch })} />
          </View>
        </View>
      </PropertyRow>
      <PropertyRow label="Mode">
        <SegmentedControl
          label="Mode"
          choices={MODE_CHOICES}
          value={arp.mode}
          onChange={(mode) => changeArp({ mode })}
        />
      </PropertyRow>
      <PropertyRow label="Rate">
        <SegmentedControl
          label="Rate"
          choices={RATE_CHOICES}
          value={arp.rate}
          onChange={(rate) => changeArp({ rate })}
        />
      </PropertyRow>
      <PropertyRow label="Octaves">
        <View style={styles.octaves}>
          <SegmentedControl
            label="Octaves"
            choices={OCTAVE_CHOICES}
            value={arp.octaves}
            onChange={(octaves) => changeArp({ octaves })}
          />
          <ArpeggioFigure arp={arp} />
        </View>
      </PropertyRow>
      <PropertyRow label="Gate">
        <Slider
          definition={GATE}
          value={arp.gate}
          {...getEditHandlers((project, gate) => updateArpeggiator(project, id, { gate }))}
        />
      </PropertyRow>
    </>
  );
}

const styles = StyleSheet.create({
  switches: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xl },
  octaves: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  latch: { minWidth: 104 },
});
