// Idea Rec's heading, with the phase as its status.
import type { ReactElement } from 'react';
import { formatCount } from '../../core/text';
import type { IdeaRecorderState } from '../../runtime/idea/createIdeaRecorder';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ScreenHeader } from '../controls/ScreenHeader';
import { useOpenProject } from '../studio/useOpenProject';
import { usePlayback } from '../studio/usePlayback';
import { usePatternSlot } from '../studio/useSelectedPattern';
import { getIdeaSeconds } from './ideaLayout';
import { MODE_TEXTS } from './modeTexts';
import { useIdeaRecorder, type IdeaResult } from './useIdeaDraft';

function describeStatus({ phase, mode, idea }: IdeaRecorderState): string {
  if (phase === 'ready' && idea) {
    const seconds = getIdeaSeconds(idea.sample.durationMs).toFixed(1);
    return `${formatCount(idea.events.length, MODE_TEXTS[mode].noun)} found · ${seconds} s`;
  }
  if (phase === 'analyzing') return 'Working it out';
  return phase === 'recording' || phase === 'teaching' ? 'Listening' : 'Voice to pattern';
}

export function IdeaHeader({
  result,
  onBack,
}: Readonly<{ result: IdeaResult | undefined; onBack: () => void }>): ReactElement {
  const { playback } = useRuntime();
  const projectName = useOpenProject((project) => project.name);
  const slot = usePatternSlot();
  const status = useIdeaRecorder(describeStatus);
  const isPlaying = usePlayback((state) => state.phase !== 'stopped');
  return (
    <ScreenHeader
      overline={`${projectName} · Pattern ${result?.plan.slots[0] ?? slot}`}
      title="Idea Rec"
      status={status}
      onBack={onBack}
      actions={
        result && [
          {
            icon: isPlaying ? 'stop' : 'play',
            label: isPlaying ? 'Stop' : 'Play',
            isFilled: true,
            onPress: playback.togglePlayback,
          },
        ]
      }
    />
  );
}
