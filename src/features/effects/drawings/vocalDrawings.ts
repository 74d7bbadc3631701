// What pitch correction does to a sung pitch, and what the vocal effect does to the spectrum.
import type { ParameterValues } from '../../../core/parameters';
import { KEY_NAMES, SCALE_IDS, SCALES } from '../../../core/scales';
import {
  traceCurve,
  traceVerticalLine,
  type DrawingFrame,
  type DrawingPaths,
  type EffectDrawing,
} from './effectDrawing';
import { convertGainToRatio, convertRatioToHz, EQUALIZER_DRAWING } from './responseDrawings';

const INTERVALS_BY_SCALE = SCALE_IDS.map((id) => SCALES[id].intervals);
/** One octave from C, with half a semitone to spare at each end. */
const SEMITONE_SPAN = 13;

/** The engine's filters, as the drawing approximates them. */
const DE_ESS_CENTRE_HZ = 7500;
const LARGEST_DE_ESS_DB = 15;
const TELEPHONE_BAND_HZ = [450, 2800] as const;

function convertSemitonesToRatio(semitones: number): number {
  'worklet';
  return (semitones + 0.5) / SEMITONE_SPAN;
}

function buildCorrectionPaths(values: ParameterValues, frame: DrawingFrame): DrawingPaths {
  'worklet';
  const { key = 0, scale = 0, strength = 1 } = values;
  const notes: number[] = [];
  for (const octave of [-24, -12, 0, 12])
    INTERVALS_BY_SCALE[scale]?.forEach((interval) => notes.push(octave + key + interval));
  const curve = traceCurve(frame, (ratio) => {
    const sung = ratio * SEMITONE_SPAN - 0.5;
    const nearest = notes.reduce((best, note) =>
      Math.abs(note - sung) < Math.abs(best - sung) ? note : best,
    );
    return convertSemitonesToRatio(sung + (nearest - sung) * strength);
  });
  const noteLines = notes
    .filter((note) => note >= 0 && note <= 12)
    .map((note) => traceVerticalLine(frame, convertSemitonesToRatio(note), 0, convertSemitonesToRatio(note)));
  return { curve, detail: `M0 ${frame.height}L${frame.width} 0${noteLines.join('')}` };
}

/** A second-order high-pass at `cutoffHz`. With the arguments swapped, a low-pass. */
function getHighPassGain(frequencyHz: number, cutoffHz: number): number {
  'worklet';
  return 1 / Math.sqrt(1 + (cutoffHz / frequencyHz) ** 4);
}

/** The detail is the response while the de-esser cuts the most. */
function buildVocalPaths(values: ParameterValues, frame: DrawingFrame): DrawingPaths {
  'worklet';
  const { highPass = 20, deEss = 0, telephone = 0 } = values;
  const traceResponse = (deEssDb: number): string =>
    traceCurve(frame, (ratio) => {
      const hz = convertRatioToHz(ratio);
      const bandGain = getHighPassGain(hz, TELEPHONE_BAND_HZ[0]) * getHighPassGain(TELEPHONE_BAND_HZ[1], hz);
      const gain = getHighPassGain(hz, highPass) * (1 - telephone + telephone * bandGain);
      return convertGainToRatio(
        20 * Math.log10(gain) - deEssDb / (1 + Math.log2(hz / DE_ESS_CENTRE_HZ) ** 2),
      );
    });
  return { curve: traceResponse(0), detail: traceResponse(LARGEST_DE_ESS_DB * deEss) };
}

const NOTE_MARKS = [0, 2, 4, 5, 7, 9, 11].map((semitones) => ({
  ratio: convertSemitonesToRatio(semitones),
  label: KEY_NAMES[semitones] ?? '',
}));

export const PITCH_CORRECTION_DRAWING: EffectDrawing = {
  buildPaths: buildCorrectionPaths,
  caption: 'Pitch heard against pitch sung',
  xMarks: NOTE_MARKS,
  yMarks: NOTE_MARKS,
};
export const VOCAL_DRAWING: EffectDrawing = {
  ...EQUALIZER_DRAWING,
  buildPaths: buildVocalPaths,
  readout: 'reduction',
};
