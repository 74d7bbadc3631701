// The one link between a project parameter and the knob, slider or fader that shows it.
import { getParameterValue, setParameterValue } from '../../mixer/parameterValues';
import { findParameterDefinition, STRIP_PARAMETERS } from '../../mixer/parameterTargets';
import type { ParameterAddress, Project } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ParameterControlProps } from '../controls/useParameterControl';
import { useOpenProject } from '../studio/useOpenProject';

export type ParameterChange = ParameterAddress & Readonly<{ value: number }>;

type ParameterWriter = Readonly<{
  previewChanges(changes: readonly ParameterChange[]): void;
  /** One undo step. */
  commitChanges(changes: readonly ParameterChange[]): void;
}>;

function applyChanges(project: Project, changes: readonly ParameterChange[]): void {
  for (const change of changes) setParameterValue(project, change, change.value);
}

/** For a gesture that moves several parameters at once, such as an equalizer node. */
export function useParameterWriter(): ParameterWriter {
  const { session } = useRuntime();
  return {
    previewChanges: (changes) => session.previewEdit((project) => applyChanges(project, changes)),
    commitChanges: (changes) => session.applyEdit((project) => applyChanges(project, changes)),
  };
}

/**
 * Returns the props of a control: a drag is heard at once and becomes one undo step on release. The control is
 * disabled while `address` names no parameter, as after its instrument changed engine.
 */
export function useParameter(address: ParameterAddress): ParameterControlProps {
  const definition = useOpenProject((project) => findParameterDefinition(project, address));
  const value = useOpenProject((project) => getParameterValue(project, address));
  const { previewChanges, commitChanges } = useParameterWriter();
  return {
    definition: definition ?? STRIP_PARAMETERS.pan,
    value: value ?? 0,
    isDisabled: definition === undefined,
    onPreview: (nextValue) => previewChanges([{ ...address, value: nextValue }]),
    onCommit: (nextValue) => commitChanges([{ ...address, value: nextValue }]),
  };
}
