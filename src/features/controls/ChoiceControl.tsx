// A parameter control for a definition with choices: a row of words, whose underline follows automation.
import { useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { convertPositionToValue } from '../../core/parameters';
import { SegmentedControl } from './SegmentedControl';
import type { ParameterControlProps } from './useParameterControl';

export function ChoiceControl({
  definition,
  label = definition.label,
  value,
  automatedPosition,
  onCommit,
  onLongPress,
}: ParameterControlProps): ReactElement {
  const [automatedValue, setAutomatedValue] = useState<number>();
  useAnimatedReaction(
    () => {
      const position = automatedPosition?.get();
      return position === undefined ? undefined : convertPositionToValue(definition, position);
    },
    (nextValue, previousValue) => {
      if (nextValue !== previousValue) scheduleOnRN(setAutomatedValue, nextValue);
    },
  );
  return (
    <SegmentedControl
      label={label}
      choices={(definition.choices ?? []).map((choice, index) => ({ value: index, label: choice }))}
      value={automatedValue ?? value}
      onChange={onCommit}
      longPress={onLongPress && { label: 'Automate', onPress: onLongPress }}
    />
  );
}
