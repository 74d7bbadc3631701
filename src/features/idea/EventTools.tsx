// The tools that fix the selected event of an idea.
import type { ReactElement } from 'react';
import { clampNumber } from '../../core/numbers';
import { formatPitch, HIGHEST_PITCH, SEMITONES_PER_OCTAVE } from '../../core/pitches';
import { convertTicksToSeconds, TICKS_PER_STEP } from '../../core/ticks';
import { removeEvent, replaceEvent, type IdeaEvent } from '../../idea/idea';
import type { QuantizedEvent } from '../../idea/quantizeIdea';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PropertyRow } from '../controls/PropertyList';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { DRUM_NAMES } from './ideaLayout';
import type { IdeaResult } from './useIdeaDraft';

const UNSNAPPED_MOVE_TICKS = TICKS_PER_STEP / 4;

export function describeEvent({ idea }: IdeaResult, { row }: QuantizedEvent): string {
  return idea.mode === 'drums' ? (DRUM_NAMES[row] ?? '') : formatPitch(row);
}

/** `direction` is 1 for the row above. A melody that is snapped to a key skips the pitches outside it. */
function getAdjacentRow({ idea, snap }: IdeaResult, row: number, direction: 1 | -1): number {
  if (idea.mode === 'drums') return clampNumber(row - direction, 0, DRUM_NAMES.length - 1);
  let pitch = row + direction;
  while (pitch > 0 && snap.pitchClasses?.includes(pitch % SEMITONES_PER_OCTAVE) === false) pitch += direction;
  return clampNumber(pitch, 0, HIGHEST_PITCH);
}

export function EventTools({
  result,
  eventId,
}: Readonly<{ result: IdeaResult; eventId: number | undefined }>): ReactElement | null {
  const { ideaRecorder } = useRuntime();
  const { idea, snap, timing } = result;
  const event = idea.events.find(({ id }) => id === eventId);
  const shownEvent = result.shownEvents.find(({ id }) => id === eventId);
  if (!event || !shownEvent) return null;

  const changeEvent = (changes: Partial<IdeaEvent>): void =>
    ideaRecorder.updateIdea(replaceEvent(idea, { ...event, ...changes }));
  const moveSeconds = convertTicksToSeconds(snap.gridTicks || UNSNAPPED_MOVE_TICKS, timing.tempoBpm);
  return (
    <PropertyRow label={`Fix ${describeEvent(result, shownEvent)}`}>
      <ToolRow>
        <ToolButton
          isIconOnly
          icon="up"
          label="Move up"
          onPress={() => changeEvent({ row: getAdjacentRow(result, shownEvent.row, 1) })}
        />
        <ToolButton
          isIconOnly
          icon="down"
          label="Move down"
          onPress={() => changeEvent({ row: getAdjacentRow(result, shownEvent.row, -1) })}
        />
        <ToolButton
          isIconOnly
          icon="back"
          label="Move earlier"
          isDisabled={shownEvent.startTick === 0}
          onPress={() =>
            changeEvent({ onsetSeconds: Math.max(timing.originSeconds, event.onsetSeconds - moveSeconds) })
          }
        />
        <ToolButton
          isIconOnly
          icon="next"
          label="Move later"
          onPress={() => changeEvent({ onsetSeconds: event.onsetSeconds + moveSeconds })}
        />
        <ToolButton
          isIconOnly
          icon="delete"
          label="Delete"
          onPress={() => ideaRecorder.updateIdea(removeEvent(idea, event.id))}
        />
      </ToolRow>
    </PropertyRow>
  );
}
