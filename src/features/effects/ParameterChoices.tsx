// A choice parameter of the open project as a row of words.
import type { ReactElement } from 'react';
import type { ParameterAddress } from '../../project/schema';
import { ChoiceControl } from '../controls/ChoiceControl';
import { useParameter } from '../studio/useParameter';

export function ParameterChoices(address: ParameterAddress): ReactElement {
  return <ChoiceControl {...useParameter(address)} />;
}
