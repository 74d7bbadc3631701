// The Record screen's main action: arm, record or stop.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../core/text';
import { getNextTakeNumber } from '../../recording/takeEdits';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ActionFooter } from '../controls/ActionFooter';
import { useOpenProject } from '../studio/useOpenProject';
import { usePlayback } from '../studio/usePlayback';
import { useInput } from './useInput';

export function RecordFooter(): ReactElement {
  const { input, recorder, settings } = useRuntime();
  const status = useInput((state) => state.status);
  const phase = useStore(recorder.store, (state) => state.phase);
  const transportPhase = usePlayback((state) => state.phase);
  const countInBars = useStore(settings.store, (values) => values.countInBars);
  const takeNumber = useOpenProject(getNextTakeNumber);

  if (phase !== 'idle') {
    const nextTake = {
      label: 'Next take',
      icon: 'add',
      onPress: recorder.startNextTake,
      isDisabled: transportPhase !== 'playing',
    } as const;
    return (
      <ActionFooter
        isLive
        label="Stop"
        note={phase === 'saving' ? 'Saving' : `Keeps take ${takeNumber}`}
        icon="stop"
        isBusy={phase === 'saving'}
        onPress={recorder.stopRecording}
        secondary={nextTake}
      />
    );
  }
  if (status !== 'open') {
    return (
      <ActionFooter
        label="Arm"
        note="Opens the input"
        icon="microphone"
        isBusy={status === 'opening'}
        onPress={() => void input.openInput()}
      />
    );
  }
  const note =
    countInBars === 0 || transportPhase !== 'stopped'
      ? 'Starts at once'
      : `After ${formatCount(countInBars, 'bar')} of count-in`;
  return (
    <ActionFooter
      isLive
      label={`Record take ${takeNumber}`}
      note={note}
      icon="record"
      onPress={() => void recorder.recordTakes()}
      secondary={{ label: 'Disarm', icon: 'power', onPress: input.closeInput }}
    />
  );
}
