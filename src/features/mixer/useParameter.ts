// The one link between a project parameter and the knob, slider or fader that shows it.
import { getParameterValue, setParameterValue } from '../../mixer/parameterValues';
import { findParameterDefinition, STRIP_PARAMETERS } from '../../mixer/parameterTargets';
import type { ParameterAddress } from '../../project/schema';
import type { ParameterControlProps } from '../controls/useParameterControl';
import { useEditHandlers } from '../studio/useEditHandlers';
import { useOpenProject } from '../studio/useOpenProject';

/**
 * Returns the props of a control: a drag is heard at once and becomes one undo step on release. The control is
 * disabled while `address` names no parameter, as after its instrument changed engine.
 */
export function useParameter(address: ParameterAddress): ParameterControlProps {
  const definition = useOpenProject((project) => findParameterDefinition(project, address));
  const value = useOpenProject((project) => getParameterValue(project, address));
  const getEditHandlers = useEditHandlers();
  return {
    definition: definition ?? STRIP_PARAMETERS.pan,
    value: value ?? 0,
    isDisabled: definition === undefined,
    ...getEditHandlers((project, nextValue) => setParameterValue(project, address, nextValue)),
  };
}
