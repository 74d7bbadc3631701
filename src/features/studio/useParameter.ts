// The one link between a project parameter and the knob, slider or fader that shows it.
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getOwnerName, getParameterName } from '../../mixer/parameterGroups';
import { findParameterDefinition, STRIP_PARAMETERS } from '../../mixer/parameterTargets';
import { getParameterValue } from '../../mixer/parameterValues';
import { useAppNavigation } from '../../navigation/routes';
import { findLane } from '../../project/edits/automation';
import type { ParameterAddress } from '../../project/schema';
import type { Automation } from '../../runtime/automation/createAutomation';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getLanePosition } from '../../sequencer/automationCurves';
import type { ParameterControlProps } from '../controls/useParameterControl';
import { usePlayhead } from './Playhead';
import { useOpenProject } from './useOpenProject';
import { usePlayback } from './usePlayback';

/** For a gesture that moves several parameters at once, such as an equalizer node. */
export function useParameterWriter(): Pick<Automation, 'previewChanges' | 'commitChanges'> {
  return useRuntime().automation;
}

function useAutomatedPosition(address: ParameterAddress): ParameterControlProps['automatedPosition'] {
  const points = useOpenProject((project) => findLane(project, address)?.points);
  const isAutomated = usePlayback(({ mode }) => mode === 'song' && points !== undefined);
  const playhead = usePlayhead(isAutomated);
  return useDerivedValue(() => {
    const tick = playhead.get();
    return points && tick !== undefined ? getLanePosition(points, tick) : undefined;
  });
}

/**
 * Returns the props of a control: a drag is heard at once and becomes one undo step on release, and a long press
 * offers to automate it. The control is disabled while `address` names no parameter, as after its instrument
 * changed engine.
 */
export function useParameter({ targetId, param }: ParameterAddress): ParameterControlProps {
  const address = { targetId, param };
  const { automation, messages, session } = useRuntime();
  const navigation = useAppNavigation();
  const definition = useOpenProject((project) => findParameterDefinition(project, address));
  const value = useOpenProject((project) => getParameterValue(project, address));
  const isRecording = useStore(automation.store, (state) => state.isRecording);

  // A finger that only rested on the control must not change the project or the screen, so this asks first.
  function offerAutomation(): void {
    const project = session.getProject();
    messages.showToast(`${getOwnerName(project, targetId)} · ${getParameterName(project, address)}`, {
      label: findLane(project, address) ? 'Show lane' : 'Automate',
      run: () =>
        navigation.navigate('Tabs', { screen: 'Arrange', params: { laneAddress: address } }, { pop: true }),
    });
  }

  return {
    definition: definition ?? STRIP_PARAMETERS.pan,
    value: value ?? 0,
    isDisabled: definition === undefined,
    automatedPosition: useAutomatedPosition(address),
    onPreview: (nextValue) => automation.previewChanges([{ ...address, value: nextValue }]),
    onCommit: (nextValue) => automation.commitChanges([{ ...address, value: nextValue }]),
    onLongPress: isRecording ? undefined : offerAutomation,
  };
}
