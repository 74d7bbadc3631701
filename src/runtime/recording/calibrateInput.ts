// Loopback calibration: plays a count-in, listens to it, and stores how far the device's own figure is off.
import { UserError } from '../../core/errors';
import { convertTicksToSeconds, getTicksPerBar, getTicksPerBeat, type TimeSignature } from '../../core/ticks';
import { detectOnsets, selectOnsets } from '../../library/onsets';
import { DEFAULT_TEMPO_BPM } from '../../project/defaults';
import { MAXIMUM_BAR_COUNT } from '../../project/limits';
import { measureRoundTrip } from '../../recording/loopback';
import { withTemporaryDirectory } from '../../storage/files';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';
import type { Input } from './createInput';
import { startCapture } from './startCapture';

const COUNT_IN_BARS = 2;
/** Listened for after the last click, and allowed for the transport to start. */
const MARGIN_SECONDS = 1.2;
const DEFAULT_TIME_SIGNATURE: TimeSignature = [4, 4];

/** The input must be open. Resolves with the round trip in seconds; rejects with a UserError when it was not heard. */
export function calibrateInput(context: ServiceContext, session: Session, input: Input): Promise<number> {
  const { audioEngine, fileSystem } = context;
  const { tempo = DEFAULT_TEMPO_BPM, timeSig = DEFAULT_TIME_SIGNATURE } =
    session.store.getState().project ?? {};
  const beatSeconds = convertTicksToSeconds(getTicksPerBeat(timeSig), tempo);
  const clickCount = COUNT_IN_BARS * timeSig[0];
  // Past the end of any song, so that only the clicks sound.
  const startTick = 2 * MAXIMUM_BAR_COUNT * getTicksPerBar(timeSig);

  return withTemporaryDirectory(fileSystem, async (directory) => {
    const path = `${directory}/loopback.wav`;
    let firstClickSeconds = 0;
    const capture = await startCapture(context, {
      path,
      channelCount: 1,
      maximumSeconds: (clickCount - 1) * beatSeconds + MARGIN_SECONDS,
      onEvent(event) {
        if (event.type === 'recordMarker') firstClickSeconds = event.seconds;
      },
    });
    audioEngine.play({ mode: 'song', startTick, countInBars: COUNT_IN_BARS, runsPastEnd: true });
    const { peak } = await capture.ended;
    audioEngine.stop();

    const onsets = peak > 0 ? selectOnsets(await detectOnsets(audioEngine, path)) : [];
    const clickSeconds = Array.from(
      { length: clickCount },
      (_, index) => firstClickSeconds + index * beatSeconds,
    );
    const roundTripSeconds = measureRoundTrip(
      clickSeconds,
      onsets.map((onset) => onset.seconds),
    );
    if (roundTripSeconds === undefined) {
      throw new UserError(
        'The clicks were not heard clearly. Turn the volume up, hold the earpiece to the microphone and try again.',
      );
    }
    input.updateOffset({ calibrationMs: 1000 * (roundTripSeconds - input.getReportedRoundTripSeconds()) });
    return roundTripSeconds;
  });
}
