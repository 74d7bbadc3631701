// An effect's graph with its controls below it, or beside it in landscape.
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { readEqBands } from '../../mixer/effects/filterResponse';
import { getEffectParameters } from '../../mixer/parameterTargets';
import type { Effect } from '../../project/schema';
import { SPACING } from '../../theme/metrics';
import { Text, useTextScale } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { ParameterKnob } from '../mixer/ParameterKnob';
import { EFFECT_DRAWINGS } from './effectDrawings';
import { EffectGraph } from './EffectGraph';
import { EffectTiles } from './EffectTiles';
import { EqualizerControls } from './EqualizerControls';
import { EqualizerNodes } from './EqualizerNodes';
import { ParameterChoices } from './ParameterChoices';
import { resolveEffectValues } from './useAudibleValues';

const SIDE_PANEL_WIDTH = 370;
const CHOICE_LABEL_WIDTH = 76;

/** A row of words for each choice, then a knob for each other parameter. */
function ParameterControls({ effect }: Readonly<{ effect: Effect }>): ReactElement {
  const parameters = getEffectParameters(effect);
  const knobs = parameters.filter(({ choices }) => !choices);
  const labelWidth = CHOICE_LABEL_WIDTH * useTextScale();
  const knobStyle = knobs.length % 3 === 0 ? styles.thirdKnob : styles.quarterKnob;
  return (
    <>
      <View>
        {parameters
          .filter(({ choices }) => choices)
          .map(({ id, label }) => (
            <View key={id} style={styles.choiceRow}>
              <Text variant="label" color="textSecondary" style={{ width: labelWidth }}>
                {label}
              </Text>
              <View style={styles.fill}>
                <ParameterChoices targetId={effect.id} param={id} />
              </View>
            </View>
          ))}
      </View>
      <View style={styles.knobs}>
        {knobs.map(({ id }) => (
          <ParameterKnob key={id} targetId={effect.id} param={id} style={knobStyle} />
        ))}
      </View>
    </>
  );
}

export function EffectEditor({
  effect,
  ownerId,
}: Readonly<{ effect: Effect; ownerId: string }>): ReactElement {
  const { isLandscape, margin } = useLayout();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const equalizer =
    effect.type === 'eq'
      ? {
          effectId: effect.id,
          bands: readEqBands(resolveEffectValues(effect)),
          selectedIndex,
          onSelect: setSelectedIndex,
        }
      : undefined;
  return (
    <View style={[styles.fill, isLandscape && styles.landscapeEditor]}>
      <EffectGraph
        effect={effect}
        drawing={EFFECT_DRAWINGS[effect.type]}
        renderOverlay={
          equalizer && ((frame, values) => <EqualizerNodes {...equalizer} frame={frame} values={values} />)
        }
      />
      <ScrollView
        style={[styles.controls, isLandscape && styles.sidePanel]}
        contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
      >
        {equalizer ? <EqualizerControls {...equalizer} /> : <ParameterControls effect={effect} />}
        <EffectTiles effect={effect} ownerId={ownerId} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscapeEditor: { flexDirection: 'row' },
  controls: { flexGrow: 0 },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  content: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  choiceRow: { flexDirection: 'row', alignItems: 'center' },
  knobs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.sm },
  thirdKnob: { width: '33%' },
  quarterKnob: { width: '25%' },
});
