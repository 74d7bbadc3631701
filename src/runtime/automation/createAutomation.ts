// Writes the moves of parameter controls into the project: as values, or as automation while it records.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { removeWhere } from '../../core/arrays';
import { createId } from '../../core/ids';
import { clampNumber } from '../../core/numbers';
import { convertValueToPosition } from '../../core/parameters';
import { findParameterDefinition } from '../../mixer/parameterTargets';
import { isSameAddress, setParameterValue } from '../../mixer/parameterValues';
import { overwritePoints } from '../../project/edits/automation';
import type { AutomationPoint, ParameterAddress, Project } from '../../project/schema';
import type { Messages } from '../messages';
import type { Playback } from '../playback/createPlayback';
import type { Session } from '../session/createSession';
import { appendMove, simplifyPoints } from './recordedMoves';

export type ParameterChange = ParameterAddress & Readonly<{ value: number }>;

export type Automation = Readonly<{
  store: StoreApi<Readonly<{ isRecording: boolean }>>;
  /** Plays the song and records until it stops. The pass is one undo step. Returns false for an empty song. */
  startRecording(): boolean;
  stopRecording(): void;
  /** For a control that is held: its value is heard in place of its lane. */
  previewChanges(changes: readonly ParameterChange[]): void;
  /** For its release. One undo step. */
  commitChanges(changes: readonly ParameterChange[]): void;
  dispose(): void;
}>;

/** `segments` has one list of points for each pass of the loop that the hold lasted. */
type HeldControl = { change: ParameterChange; segments: AutomationPoint[][] };

export function createAutomation(messages: Messages, session: Session, playback: Playback): Automation {
  const store = createStore(() => ({ isRecording: false }));
  /** Several fingers may each hold a control. */
  const heldControls: HeldControl[] = [];
  let passId = '';

  function captureChange(change: ParameterChange): void {
    const held = heldControls.find((control) => isSameAddress(control.change, change)) ?? {
      change,
      segments: [],
    };
    if (!heldControls.includes(held)) heldControls.push(held);
    held.change = change;
    const project = session.getProject();
    const definition = findParameterDefinition(project, change);
    if (!definition || !store.getState().isRecording) return;
    const tick = Math.max(0, Math.round(playback.getHeardTick()));
    const value = clampNumber(convertValueToPosition(definition, change.value), 0, 1);
    appendMove(
      held.segments,
      { tick, value, ...(definition.choices && { shape: 'stepped' as const }) },
      project,
    );
  }

  function previewHeldControls(): void {
    const changes = heldControls.map(({ change }) => change);
    session.previewEdit((project) => {
      for (const change of changes) setParameterValue(project, change, change.value);
      removeWhere(project.automationLanes, (lane) => changes.some((change) => isSameAddress(lane, change)));
    });
  }

  function writeControl(project: Project, { change, segments }: HeldControl): void {
    for (const segment of segments) overwritePoints(project, change, simplifyPoints(segment));
    setParameterValue(project, change, change.value);
  }

  function commitChanges(changes: readonly ParameterChange[]): void {
    changes.forEach(captureChange);
    const released = heldControls.filter((held) =>
      changes.some((change) => isSameAddress(held.change, change)),
    );
    removeWhere(heldControls, (held) => released.includes(held));
    const isRecorded = released.some(({ segments }) => segments.length > 0);
    session.applyEdit(
      (project) => released.forEach((held) => writeControl(project, held)),
      isRecorded ? passId : undefined,
    );
    if (heldControls.length > 0) previewHeldControls();
  }

  const stopRecording = (): void => store.setState({ isRecording: false });
  const subscriptions = [
    playback.store.subscribe(({ phase, mode }) => {
      if (store.getState().isRecording && (phase === 'stopped' || mode !== 'song')) stopRecording();
    }),
    // A control that left the screen while it was held is never released, so any other edit forgets idle holds.
    session.store.subscribe(({ project }, previous) => {
      removeWhere(
        heldControls,
        ({ segments }) => segments.length === 0 || project?.id !== previous.project?.id,
      );
    }),
  ];

  return {
    store,
    stopRecording,
    commitChanges,
    startRecording() {
      if (session.getProject().clips.length === 0) {
        messages.showToast('Moves are recorded into the song. Add a clip in Arrange first.');
        return false;
      }
      playback.setMode('song');
      if (playback.store.getState().phase === 'stopped') playback.play();
      passId = createId();
      store.setState({ isRecording: true });
      return true;
    },
    previewChanges(changes) {
      changes.forEach(captureChange);
      previewHeldControls();
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
