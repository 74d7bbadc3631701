// The optional step that adapts beatbox detection to the user's own kick, snare and hi-hat.
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { DRUM_LABELS, type DrumLabel, type TaughtSounds } from '../../transcription/classifyHits';
import { BottomSheet, type SheetFooter } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { PropertyRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { useIdeaRecorder } from './useIdeaDraft';

const SOUND_NAMES: Readonly<Record<DrumLabel, string>> = { kick: 'kick', snare: 'snare', hihat: 'hi-hat' };

export function TeachSheet({ onClose }: Readonly<{ onClose: () => void }>): ReactElement {
  const { ideaRecorder, settings } = useRuntime();
  const isTaught = useStore(settings.store, (values) => values.taughtDrumSounds !== undefined);
  const isRecording = useIdeaRecorder((state) => state.phase === 'teaching');
  const [sounds, setSounds] = useState<Partial<TaughtSounds>>({});
  const [wasSilent, setWasSilent] = useState(false);
  const nextLabel = DRUM_LABELS.find((label) => !sounds[label]);
  useEffect(() => ideaRecorder.stopRecording, [ideaRecorder]);

  function saveSounds(taughtDrumSounds: TaughtSounds | undefined): void {
    settings.update({ taughtDrumSounds });
    void ideaRecorder.analyzeRecording();
  }

  async function recordSound(label: DrumLabel): Promise<void> {
    const spectrum = await ideaRecorder.recordDrumSound();
    const nextSounds = { ...sounds, [label]: spectrum };
    const { kick, snare, hihat } = nextSounds;
    setWasSilent(!spectrum);
    setSounds(nextSounds);
    if (kick && snare && hihat) saveSounds({ kick, snare, hihat });
  }

  function describeSound(label: DrumLabel): string {
    if (sounds[label]) return 'Learned';
    if (label !== nextLabel) return 'Comes next';
    if (isRecording) return 'Listening…';
    return wasSilent ? 'Nothing detected, try again' : 'Make it four or five times';
  }

  function getFooter(): SheetFooter {
    if (!nextLabel) return { label: 'Done', note: 'Used for every beatbox from now on', icon: 'check' };
    if (isRecording)
      return {
        label: 'Stop',
        note: 'After four or five',
        icon: 'stop',
        isLive: true,
        onPress: ideaRecorder.stopRecording,
      };
    return {
      label: `Record ${SOUND_NAMES[nextLabel]}`,
      note: 'Leave a gap after each',
      icon: 'record',
      isLive: true,
      onPress: () => void recordSound(nextLabel),
      secondary: isTaught
        ? { label: 'Forget', icon: 'delete', onPress: () => saveSounds(undefined) }
        : undefined,
    };
  }

  return (
    <BottomSheet
      overline="Idea Rec"
      title="Your sounds"
      status={isTaught ? 'Using your sounds' : 'Teach it in three recordings'}
      graphic={<Icon name="microphone" size={48} />}
      footer={getFooter()}
      onClose={onClose}
    >
      {DRUM_LABELS.map((label) => (
        <PropertyRow key={label} label={SOUND_NAMES[label]}>
          <Text
            variant="item"
            color={label === nextLabel ? 'text' : 'textSecondary'}
            accessibilityLiveRegion="polite"
          >
            {describeSound(label)}
          </Text>
        </PropertyRow>
      ))}
    </BottomSheet>
  );
}
