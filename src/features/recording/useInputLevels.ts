// The input's recent peaks and its meter, as shared values.
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { INPUT_METER_ID } from '../../audio/AudioEngine';
import { convertGainToDb, SILENCE_DB } from '../../core/decibels';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ReadableValue } from '../controls/ReadableValue';

const HISTORY_BIN_COUNT = 160;
const BIN_MS = 35;
/** The loudest sample of an integer input is just under 1. */
const CLIPPING_LEVEL = 0.999;

export type InputMeter = Readonly<{ rmsDb: number; peakDb: number; holdDb: number; isClipping: boolean }>;

/** `history` holds linear peaks, oldest first. */
export type InputLevels = Readonly<{
  history: ReadableValue<readonly number[]>;
  meter: ReadableValue<InputMeter>;
}>;

const SILENT_METER: InputMeter = {
  rmsDb: SILENCE_DB,
  peakDb: SILENCE_DB,
  holdDb: SILENCE_DB,
  isClipping: false,
};

export function useInputLevels(): InputLevels {
  const { audioEngine } = useRuntime().ports;
  const history = useSharedValue<readonly number[]>([]);
  const meter = useSharedValue(SILENT_METER);

  useEffect(() => {
    let peaks: readonly number[] = Array<number>(HISTORY_BIN_COUNT).fill(0);
    let binIndex = Math.floor(Date.now() / BIN_MS);
    let binPeak = 0;
    return audioEngine.subscribe((event) => {
      if (event.type !== 'status') return;
      const reading = event.status.meters.get(INPUT_METER_ID);
      const getLevelDb = (sides: readonly number[] = [0]): number => convertGainToDb(Math.max(...sides));
      const isClipping = Math.max(...(reading?.hold ?? [0])) >= CLIPPING_LEVEL;
      meter.set({
        rmsDb: getLevelDb(reading?.rms),
        peakDb: getLevelDb(reading?.peak),
        holdDb: getLevelDb(reading?.hold),
        isClipping,
      });

      binPeak = Math.max(binPeak, event.status.inputPeak);
      const elapsedBins = Math.min(HISTORY_BIN_COUNT, Math.floor(Date.now() / BIN_MS) - binIndex);
      if (elapsedBins <= 0) return;
      peaks = [...peaks.slice(elapsedBins), ...Array<number>(elapsedBins).fill(binPeak)];
      history.set(peaks);
      binIndex = Math.floor(Date.now() / BIN_MS);
      binPeak = 0;
    });
  }, [audioEngine, history, meter]);

  return { history, meter };
}
