// The settings of Beat DNA: the style and the density.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAXIMUM_DENSITY } from '../../beatDna/generateBeat';
import { BEAT_STYLES } from '../../beatDna/styles';
import type { ParameterDefinition } from '../../core/parameters';
import { SPACING } from '../../theme/metrics';
import { ChoiceGrid } from '../controls/ChoiceGrid';
import { PropertyRow } from '../controls/PropertyList';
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

export function StyleRows({ dna }: Readonly<{ dna: BeatDna }>): ReactElement {
  const { style, density, changeSettings } = dna;
  const selectStyle = (styleId: string): void =>
    changeSettings({ style: BEAT_STYLES.find(({ id }) => id === styleId) ?? style });
  return (
    <>
      <PropertyRow label="Style">
        <ChoiceGrid label="Style" choices={STYLE_CHOICES} value={style.id} onChange={selectStyle} />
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
