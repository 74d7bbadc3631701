// Edits of one track's steps in the selected pattern.
import { createId } from '../../core/ids';
import { getStep, updateStep, type StepChanges } from '../../project/edits/steps';
import { getTrack } from '../../project/lookups';
import type { Step } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useAudition } from '../studio/useAudition';
import { usePatternSlot } from '../studio/useSelectedPattern';

type StepEdits = Readonly<{
  readStep: (index: number) => Step;
  /** Also plays the step if it is on and the transport is stopped. */
  changeStep: (index: number, changes: StepChanges) => void;
  previewStep: (index: number, changes: StepChanges) => void;
  toggleStep: (index: number) => void;
  /** Returns a function that gives steps the opposite of this step's state, all as one undo step. */
  startPainting: (index: number) => (paintedIndex: number) => void;
}>;

export function useStepEdits(trackId: string): StepEdits {
  const { session } = useRuntime();
  const { playSoundIfStopped } = useAudition();
  const slot = usePatternSlot();

  function readStep(index: number): Step {
    return getStep(getTrack(session.getProject(), slot, trackId), index);
  }

  function changeStep(index: number, changes: StepChanges): void {
    if (!session.applyEdit((project) => updateStep(project, slot, trackId, index, changes)).isApplied) return;
    const track = getTrack(session.getProject(), slot, trackId);
    const step = getStep(track, index);
    if (step.on) playSoundIfStopped(track.sourceId, step);
  }

  return {
    readStep,
    changeStep,
    previewStep: (index, changes) =>
      session.previewEdit((project) => updateStep(project, slot, trackId, index, changes)),
    toggleStep: (index) => changeStep(index, { on: !readStep(index).on }),
    startPainting(index) {
      const on = !readStep(index).on;
      const mergeKey = createId();
      return (paintedIndex) =>
        session.applyEdit((project) => updateStep(project, slot, trackId, paintedIndex, { on }), mergeKey);
    },
  };
}
