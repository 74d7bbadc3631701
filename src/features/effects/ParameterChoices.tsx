// A choice parameter of the open project as a row of words.
import type { ReactElement } from 'react';
import type { ParameterAddress } from '../../project/schema';
import { SegmentedControl } from '../controls/SegmentedControl';
import { useParameter } from '../mixer/useParameter';

export function ParameterChoices(address: ParameterAddress): ReactElement {
  const { definition, value, onCommit } = useParameter(address);
  const choices = (definition.choices ?? []).map((label, index) => ({ value: index, label }));
  return <SegmentedControl label={definition.label} choices={choices} value={value} onChange={onCommit} />;
}
