// Assigns MIDI controllers to Quick Controls, and moves the controls that have one.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../../core/ids';
import { convertPositionToValue } from '../../core/parameters';
import { isLearnableController, MAXIMUM_CONTROLLER_VALUE } from '../../midi/controllers';
import { findParameterDefinition } from '../../mixer/parameterTargets';
import { isSameAddress, setParameterValue } from '../../mixer/parameterValues';
import { getQuickControlSlots } from '../../project/edits/quickControls';
import type { ParameterAddress, Project } from '../../project/schema';
import type { Session } from '../session/createSession';

/** Controller moves that follow each other within this time are one undo step. */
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

/** A controller moves one control, so another slot that has it loses it. */
function assignController(project: Project, address: ParameterAddress, controller: number | undefined): void {
  for (const slot of getQuickControlSlots(project)) {
    if (slot.midiController === controller || isSameAddress(slot, address)) delete slot.midiController;
    if (controller !== undefined && isSameAddress(slot, address)) slot.midiController = controller;
  }
}

export function createMidiLearn(session: Session): MidiLearn {
  const store = createStore<{ address: ParameterAddress | undefined }>(() => ({ address: undefined }));
  const stopLearning = (): void => store.setState({ address: undefined });
  let gestureId = createId();
  let lastMoveMs = 0;

  function moveControl(project: Project, controller: number, value: number): boolean {
    const slot = getQuickControlSlots(project).find(({ midiController }) => midiController === controller);
    const definition = slot && findParameterDefinition(project, slot);
    if (!definition) return false;
    if (Date.now() - lastMoveMs > GESTURE_TIMEOUT_MS) gestureId = createId();
    lastMoveMs = Date.now();
    const parameterValue = convertPositionToValue(definition, value / MAXIMUM_CONTROLLER_VALUE);
    session.applyEdit((draft) => setParameterValue(draft, slot, parameterValue), gestureId);
    return true;
  }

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
