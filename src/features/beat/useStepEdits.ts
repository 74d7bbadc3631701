// Edits of one track's steps in the selected pattern.
import { createId } from '../../core/ids';
import { createStep } from '../../project/defaults';
import { clearStep, updateStep, type StepChanges } from '../../project/edits/steps';
import { getTrack } from '../../project/lookups';
import type { Project, Step } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getNewStepPitch } from '../../sequencer/stepPitch';
import { useAudition } from '../studio/useAudition';
import { usePatternSlot } from '../studio/useSelectedPattern';

type StepEdits = Readonly<{
  /** A step that was never edited has the pitch that suits its track. */
  readStep: (index: number) => Step;
  /** Also plays the step if it is on and the transport is stopped. */
  changeStep: (index: number, changes: StepChanges) => void;
  previewStep: (index: number, changes: StepChanges) => void;
  toggleStep: (index: number) => void;
  clearStep: (index: number) => void;
  /** Returns a function that gives steps the opposite of this step's state, all as one undo step. */
  startPainting: (index: number) => (paintedIndex: number) => void;
}>;

export function useStepEdits(trackId: string): StepEdits {
  const { session } = useRuntime();
  const { playSoundIfStopped } = useAudition();
  const slot = usePatternSlot();

  function readStep(index: number): Step {
    const project = session.getProject();
    const storedStep = getTrack(project, slot, trackId).steps.find((step) => step.index === index);
    return storedStep ?? { ...createStep(index), pitch: getNewStepPitch(project, slot, trackId, index) };
  }

  function createStepEdit(index: number, changes: StepChanges): (project: Project) => void {
    return (project) =>
      updateStep(project, slot, trackId, index, { pitch: readStep(index).pitch, ...changes });
  }

  function changeStep(index: number, changes: StepChanges): void {
    if (!session.applyEdit(createStepEdit(index, changes)).isApplied) return;
    const step = readStep(index);
    if (step.on) playSoundIfStopped(getTrack(session.getProject(), slot, trackId).sourceId, step);
  }

  return {
    readStep,
    changeStep,
    previewStep: (index, changes) => session.previewEdit(createStepEdit(index, changes)),
    toggleStep: (index) => changeStep(index, { on: !readStep(index).on }),
    clearStep: (index) => session.applyEdit((project) => clearStep(project, slot, trackId, index)),
    startPainting(index) {
      const on = !readStep(index).on;
      const mergeKey = createId();
      return (paintedIndex) => {
        if (readStep(paintedIndex).on !== on)
          session.applyEdit(createStepEdit(paintedIndex, { on }), mergeKey);
      };
    },
  };
}
