// The Record screen's scrolling part: the takes, and how the next one is made and where it goes.
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { findById } from '../../core/arrays';
import type { TakeDestination } from '../../runtime/recording/createTakeSender';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AxisRow, PropertyBreak, PropertyList, PropertyRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { useOpenProject } from '../studio/useOpenProject';
import { DestinationRows } from './DestinationRows';
import { InputRows } from './InputRows';
import { MonitorRow } from './MonitorRow';
import { SongRows } from './SongRows';
import { TakeList } from './TakeList';

const DESTINATION_TEXTS = {
  pad: 'a pad',
  library: 'the Library',
  track: 'a track',
  channel: 'a channel',
} as const;

/** The take that plays in place, until the transport stops. */
function useTakeAudition(
  destination: TakeDestination,
): readonly [string | undefined, (takeId: string) => void] {
  const { playback, recorder } = useRuntime();
  const [takeId, setTakeId] = useState<string>();
  useEffect(
    () => playback.store.subscribe(({ phase }) => phase === 'stopped' && setTakeId(undefined)),
    [playback],
  );
  useEffect(() => () => void (takeId !== undefined && recorder.endAudition(takeId)), [recorder, takeId]);

  function toggleAudition(nextId: string): void {
    if (nextId === takeId) return playback.stop();
    recorder.auditionTake(nextId, destination);
    setTakeId(nextId);
  }
  return [takeId, toggleAudition];
}

export function RecordForm({ channelId }: Readonly<{ channelId: string | undefined }>): ReactElement {
  const { messages, playback, recorder } = useRuntime();
  const isRecording = useStore(recorder.store, (state) => state.phase !== 'idle');
  const { takes, samples } = useOpenProject((project) => project);
  const [destination, setDestination] = useState<TakeDestination>({ kind: 'channel', channelId });
  // A choice lasts until the next take arrives.
  const [choice, setChoice] = useState<Readonly<{ takeId: string; takeCount: number }>>();
  const [isSending, setIsSending] = useState(false);
  const [playingTakeId, toggleAudition] = useTakeAudition(destination);
  const selectedTake =
    (choice?.takeCount === takes.length ? findById(takes, choice.takeId) : undefined) ??
    takes[takes.length - 1];
  const takeName = findById(samples, selectedTake?.sampleId)?.name;

  async function sendTake(takeId: string): Promise<void> {
    playback.stop();
    setIsSending(true);
    const destinationText = await messages.reportRejection(
      recorder.sendTake(takeId, destination),
      'The take could not be sent.',
    );
    setIsSending(false);
    if (destinationText !== undefined) messages.showToast(`“${takeName}” is in ${destinationText}.`);
  }

  return (
    <PropertyList>
      <TakeList
        selectedTakeId={selectedTake?.id}
        playingTakeId={playingTakeId}
        isDisabled={isRecording}
        onSelect={(takeId) => setChoice({ takeId, takeCount: takes.length })}
        onTogglePlay={toggleAudition}
      />
      {selectedTake ? (
        <AxisRow>
          <ToolRow>
            <ToolButton
              label={`Send ${takeName} to ${DESTINATION_TEXTS[destination.kind]}`}
              isBusy={isSending}
              isDisabled={isRecording}
              onPress={() => void sendTake(selectedTake.id)}
            />
          </ToolRow>
        </AxisRow>
      ) : (
        <PropertyRow label="Takes">
          <Text variant="note" color="textSecondary">
            None yet. Every take is kept here.
          </Text>
        </PropertyRow>
      )}
      <PropertyBreak />
      <InputRows isDisabled={isRecording} />
      <SongRows isDisabled={isRecording} />
      <PropertyBreak />
      <DestinationRows destination={destination} onChange={setDestination} />
      <MonitorRow destination={destination} />
    </PropertyList>
  );
}
