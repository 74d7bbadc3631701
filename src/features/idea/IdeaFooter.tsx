// Idea Rec's main action: record, stop or accept.
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../core/text';
import { writeIdea, type IdeaPlan } from '../../idea/writeIdea';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { MAXIMUM_IDEA_SECONDS } from '../../transcription/detectMelody';
import { ActionFooter } from '../controls/ActionFooter';
import { ConfirmDialog } from '../controls/ConfirmDialog';
import { useUndoToast } from '../studio/useUndoToast';
import { useIdeaRecorder, type IdeaDraft, type IdeaResult } from './useIdeaDraft';

function describeSlots({ slots }: IdeaPlan): string {
  return `${slots.length === 1 ? 'pattern' : 'patterns'} ${slots.join(', ')}`;
}

/** What the user would lose by accepting. Empty when nothing. */
function describeLosses({ slots, requiredSlotCount, isReplacing }: IdeaPlan): string {
  return [
    isReplacing && `It replaces what these tracks play in pattern ${slots[0]}.`,
    slots.length < requiredSlotCount &&
      `The idea needs ${formatCount(requiredSlotCount, 'pattern')} and there is room in ${slots.length}, so its end is left out. Clear more patterns to keep all of it; the idea waits here.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function AcceptFooter({
  result,
  onRecord,
}: Readonly<{ result: IdeaResult; onRecord: () => void }>): ReactElement {
  const { ideaRecorder, session } = useRuntime();
  const navigation = useAppNavigation();
  const showUndoToast = useUndoToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { idea, plan, writtenEvents, sound } = result;
  const losses = describeLosses(plan);

  function acceptIdea(): void {
    const edit = session.applyEdit((project) => writeIdea(project, plan, writtenEvents, sound));
    if (!edit.isApplied) return;
    session.select({ patternSlot: plan.slots[0], trackId: edit.value });
    ideaRecorder.discardIdea();
    navigation.navigate(
      'Tabs',
      { screen: 'Beat', params: { view: idea.mode === 'drums' ? 'Steps' : 'Notes' } },
      { pop: true },
    );
    showUndoToast(`Idea written to ${describeSlots(plan)}`);
  }

  return (
    <>
      <ActionFooter
        label="Accept"
        note={`${plan.isReplacing ? 'Replaces notes in' : 'Writes'} ${describeSlots(plan)}`}
        icon="check"
        onPress={losses ? () => setIsConfirming(true) : acceptIdea}
        secondary={{ label: 'Try again', icon: 'microphone', onPress: onRecord }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={plan.isReplacing ? 'Replace notes?' : 'Too few empty patterns'}
          message={losses}
          confirmLabel={plan.isReplacing ? 'Replace' : 'Keep the start'}
          confirmIcon="check"
          onConfirm={acceptIdea}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function IdeaFooter({ draft: { result, options } }: Readonly<{ draft: IdeaDraft }>): ReactElement {
  const { ideaRecorder } = useRuntime();
  const phase = useIdeaRecorder((state) => state.phase);
  const recordIdea = (): void => void ideaRecorder.recordIdea(options.hasMetronome);
  if (result) return <AcceptFooter result={result} onRecord={recordIdea} />;
  if (phase === 'recording')
    return (
      <ActionFooter
        isLive
        label="Stop"
        note="Then check what was heard"
        icon="stop"
        onPress={ideaRecorder.stopRecording}
      />
    );
  return (
    <ActionFooter
      isLive
      label={phase === 'idle' ? 'Record' : 'Record again'}
      note={`Up to ${MAXIMUM_IDEA_SECONDS} seconds`}
      icon="record"
      isBusy={phase === 'analyzing'}
      onPress={recordIdea}
      secondary={
        phase === 'failed'
          ? { label: 'Retry', icon: 'redo', onPress: () => void ideaRecorder.analyzeRecording() }
          : undefined
      }
    />
  );
}
