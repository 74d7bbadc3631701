// The settings of Beat DNA: the style and the density.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAXIMUM_DENSITY } from '../../beatDna/generateBeat';
import { BEAT_STYLES } from '../../beatDna/styles';
import type { ParameterDefinition } from '../../core/parameters';
import { SPACING } from '../../theme/metrics';
import { PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Slider } from '../controls/Slider';
import { Text } from '../controls/Text';
import { DEFAULT_DENSITY, type BeatDna } from './useBeatDna';

const DENSITY: ParameterDefinition = {
  id: 'density',
  label: 'Density',
  unit: 'none',
  curve: 'linear',
  step: 1,
  minimum: 0,
  maximum: MAXIMUM_DENSITY,
  defaultValue: DEFAULT_DENSITY,
};
const STYLE_CHOICES = BEAT_STYLES.map(({ id, name }) => ({ value: id, label: name }));
/** Three rows show every style at once on a phone. */
const STYLE_ROWS = [STYLE_CHOICES.slice(0, 4), STYLE_CHOICES.slice(4, 7), STYLE_CHOICES.slice(7)];

export function StyleRows({ dna }: Readonly<{ dna: BeatDna }>): ReactElement {
  const { style, density, changeSettings } = dna;
  const selectStyle = (styleId: string): void =>
    changeSettings({ style: BEAT_STYLES.find(({ id }) => id === styleId) ?? style });
  return (
    <>
      <PropertyRow label="Style">
        {STYLE_ROWS.map((choices, index) => (
          <SegmentedControl
            key={index}
            label={`Style, row ${index + 1}`}
            choices={choices}
            value={style.id}
            onChange={selectStyle}
          />
        ))}
      </PropertyRow>
      <PropertyRow label="Density">
        <Slider
          definition={DENSITY}
          value={density}
          onCommit={(value) => changeSettings({ density: value })}
        />
        <View style={styles.note}>
          <Text variant="label" color="textSecondary">
            {`${style.name} is usually ${style.tempoRangeBpm.join('–')} BPM`}
          </Text>
        </View>
      </PropertyRow>
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: SPACING.sm } });
