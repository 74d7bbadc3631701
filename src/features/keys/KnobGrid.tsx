// A sound's main knobs: rows of four, or one scrolling row on a short screen.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EDGE_FADE_WIDTH, SPACING } from '../../theme/metrics';
import { EdgeFade } from '../controls/EdgeFade';
import { DENSE_TEXT_SCALE, TextScaleContext, useTextScale } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { ParameterKnob } from '../mixer/ParameterKnob';

const COLUMN_COUNT = 4;
/** Leaves part of the next knob in view, which shows that the row scrolls. */
const SCROLLING_KNOB_WIDTH = 72;

type KnobGridProps = Readonly<{ targetId: string; parameterIds: readonly string[] }>;

function Knobs({ targetId, parameterIds }: KnobGridProps): ReactElement {
  const isScrolling = useLayout().isCompactHeight && parameterIds.length > COLUMN_COUNT;
  const scrollingKnobWidth = SCROLLING_KNOB_WIDTH * useTextScale();
  const knobs = parameterIds.map((param) => (
    <ParameterKnob
      key={param}
      targetId={targetId}
      param={param}
      style={isScrolling ? { width: scrollingKnobWidth } : styles.knob}
    />
  ));
  return isScrolling ? (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
        {knobs}
      </ScrollView>
      <EdgeFade />
    </View>
  ) : (
    <View style={styles.grid}>{knobs}</View>
  );
}

export function KnobGrid(props: KnobGridProps): ReactElement {
  return (
    <TextScaleContext value={DENSE_TEXT_SCALE}>
      <Knobs {...props} />
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: EDGE_FADE_WIDTH },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  knob: { width: `${100 / COLUMN_COUNT}%` },
});
