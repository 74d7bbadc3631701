// A knob for one parameter of the open project.
import type { ComponentProps, ReactElement } from 'react';
import type { ParameterAddress } from '../../project/schema';
import { Knob } from '../controls/Knob';
import { useParameter } from '../studio/useParameter';

type ParameterKnobProps = ParameterAddress & Partial<ComponentProps<typeof Knob>>;

export function ParameterKnob({ targetId, param, isDisabled, ...knob }: ParameterKnobProps): ReactElement {
  const control = useParameter({ targetId, param });
  return <Knob {...control} {...knob} isDisabled={isDisabled || control.isDisabled} />;
}
