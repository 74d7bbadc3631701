// Assigns MIDI controllers to Quick Controls, and moves the controls that have one.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../../core/ids';
import { convertPositionToValue } from '../../core/parameters';
import { isLearnableController, MAXIMUM_CONTROLLER_VALUE } from '../../midi/controllers';
import { findParameterDefinition } from '../../mixer/parameterTargets';
import { isSameAddress, setParameterValue } from '../../mixer/parameterValues';
import { getQuickControlSlots } from '../../project/edits/quickControls';
import type { ParameterAddress, Project } from '../../project/schema';
import type { Automation, ParameterChange } from '../automation/createAutomation';
import type { Session } from '../session/createSession';

/** Controller moves that follow each other within this time are one gesture. */
const GESTURE_TIMEOUT_MS = 1000;

export type MidiLearn = Readonly<{
  /** `address` is the Quick Control that waits for a controller to move. */
  store: StoreApi<Readonly<{ address: ParameterAddress | undefined }>>;
  startLearning(address: ParameterAddress): void;
  stopLearning(): void;
  clearController(address: ParameterAddress): void;
  /** Returns whether a Quick Control took the change. */
  handleControlChange(controller: number, value: number): boolean;
}>;

type HeldControl = Readonly<{
  projectId: string;
  change: ParameterChange;
  releaseTimer: ReturnType<typeof setTimeout>;
}>;

/** A controller moves one control, so another slot that has it loses it. */
function assignController(project: Project, address: ParameterAddress, controller: number | undefined): void {
  for (const slot of getQuickControlSlots(project)) {
    if (slot.midiController === controller || isSameAddress(slot, address)) delete slot.midiController;
    if (controller !== undefined && isSameAddress(slot, address)) slot.midiController = controller;
  }
}

export function createMidiLearn(session: Session, automation: Automation): MidiLearn {
  const store = createStore<{ address: ParameterAddress | undefined }>(() => ({ address: undefined }));
  const stopLearning = (): void => store.setState({ address: undefined });
  let gestureId = createId();
  let lastMoveMs = 0;
  /** By controller, while automation records. A knob sends no release, so a timeout stands for it. */
  const heldControls = new Map<number, HeldControl>();

  function releaseControl(controller: number): void {
    const held = heldControls.get(controller);
    if (!held) return;
    heldControls.delete(controller);
    clearTimeout(held.releaseTimer);
    if (held.projectId === session.audibleProject.getState().project?.id)
      automation.commitChanges([held.change]);
  }

  function holdControl(projectId: string, controller: number, change: ParameterChange): void {
    clearTimeout(heldControls.get(controller)?.releaseTimer);
    const releaseTimer = setTimeout(() => releaseControl(controller), GESTURE_TIMEOUT_MS);
    heldControls.set(controller, { projectId, change, releaseTimer });
    automation.previewChanges([change]);
  }

  function applyChange(change: ParameterChange): void {
    if (Date.now() - lastMoveMs > GESTURE_TIMEOUT_MS) gestureId = createId();
    lastMoveMs = Date.now();
    session.applyEdit((draft) => setParameterValue(draft, change, change.value), gestureId);
  }

  function moveControl(project: Project, controller: number, value: number): boolean {
    const slot = getQuickControlSlots(project).find(({ midiController }) => midiController === controller);
    const definition = slot && findParameterDefinition(project, slot);
    if (!definition) return false;
    const parameterValue = convertPositionToValue(definition, value / MAXIMUM_CONTROLLER_VALUE);
    const change = { targetId: slot.targetId, param: slot.param, value: parameterValue };
    if (automation.store.getState().isRecording) holdControl(project.id, controller, change);
    else applyChange(change);
    return true;
  }

  automation.store.subscribe(({ isRecording }) => {
    if (!isRecording) [...heldControls.keys()].forEach(releaseControl);
  });

  return {
    store,
    stopLearning,
    startLearning: (address) => store.setState({ address }),
    clearController: (address) =>
      session.applyEdit((project) => assignController(project, address, undefined)),
    handleControlChange(controller, value) {
      const { project } = session.store.getState();
      const { address } = store.getState();
      if (!project || !isLearnableController(controller)) return false;
      if (!address) return moveControl(project, controller, value);
      session.applyEdit((draft) => assignController(draft, address, controller));
      stopLearning();
      return true;
    },
  };
}
