// A sound's main knobs: rows of four, or one scrolling row on a short screen.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useLayout } from '../controls/useLayout';
import { ParameterKnob } from '../mixer/ParameterKnob';

const COLUMN_COUNT = 4;
/** Leaves part of the next knob in view, which shows that the row scrolls. */
const SCROLLING_KNOB_WIDTH = 72;

type KnobGridProps = Readonly<{ targetId: string; parameterIds: readonly string[] }>;

export function KnobGrid({ targetId, parameterIds }: KnobGridProps): ReactElement {
  const isScrolling = useLayout().isCompactHeight && parameterIds.length > COLUMN_COUNT;
  const knobs = parameterIds.map((param) => (
    <ParameterKnob
      key={param}
      targetId={targetId}
      param={param}
      style={isScrolling ? styles.scrollingKnob : styles.knob}
    />
  ));
  return isScrolling ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.row}>
      {knobs}
    </ScrollView>
  ) : (
    <View style={styles.grid}>{knobs}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  knob: { width: `${100 / COLUMN_COUNT}%` },
  scrollingKnob: { width: SCROLLING_KNOB_WIDTH },
});
