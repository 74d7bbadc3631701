// What is known about a recording that is still being cut into takes. It is on disk before the first frame is,
// so that the takes can be finished after a crash.
import { z } from 'zod';

const JOURNAL_VERSION = 1;
/** Kept before a take's start, for an early note and a later correction of its offset. */
const PRE_ROLL_SECONDS = 0.5;
/** A remainder shorter than this is the moment between a loop's end and the tap on Stop. */
const SHORTEST_TAKE_SECONDS = 0.3;

/** `seconds` is the time in the file at which the engine played `startTick`. */
const takeStartSchema = z.object({ takeId: z.string(), seconds: z.number(), startTick: z.number() });

export const takeJournalSchema = z.object({
  version: z.literal(JOURNAL_VERSION),
  projectId: z.string(),
  recordingSessionId: z.string(),
  audioPath: z.string().regex(/^audio\/[\w-]+\.wav$/),
  /** How much later than the engine played a moment the performer's answer reached the file. */
  roundTripSeconds: z.number(),
  /** Of the takes that are not in the project yet, in time order. */
  starts: z.array(takeStartSchema),
});

export type TakeStart = z.infer<typeof takeStartSchema>;
export type TakeJournal = z.infer<typeof takeJournalSchema>;

/** A range of the recording. `offsetSeconds` is the time in the file that lines up with the take's start. */
export type TakeRange = TakeStart &
  Readonly<{ fromSeconds: number; toSeconds: number; offsetSeconds: number }>;

export function createTakeJournal(fields: Omit<TakeJournal, 'version'>): TakeJournal {
  return { version: JOURNAL_VERSION, ...fields };
}

/** The takes that lie wholly within the first `recordedSeconds`; with `isFinal`, also the one that ends there. */
export function listTakeRanges(
  { starts, roundTripSeconds }: TakeJournal,
  recordedSeconds: number,
  isFinal: boolean,
): TakeRange[] {
  return starts.flatMap((start, index) => {
    const offsetSeconds = start.seconds + roundTripSeconds;
    const endSeconds = (starts[index + 1]?.seconds ?? Infinity) + roundTripSeconds;
    const toSeconds = Math.min(endSeconds, recordedSeconds);
    if ((!isFinal && endSeconds > recordedSeconds) || toSeconds - offsetSeconds < SHORTEST_TAKE_SECONDS)
      return [];
    return [
      { ...start, offsetSeconds, toSeconds, fromSeconds: Math.max(0, offsetSeconds - PRE_ROLL_SECONDS) },
    ];
  });
}
