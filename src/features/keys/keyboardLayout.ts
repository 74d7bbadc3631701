// Where a keyboard's keys are, and which one a touch plays.
import { clampNumber, interpolateLinear } from '../../core/numbers';
import { isBlackKey, SEMITONES_PER_OCTAVE } from '../../core/pitches';
import { MAXIMUM_VELOCITY } from '../../project/limits';

const WHITE_KEYS_PER_OCTAVE = 7;
/** Of a white key's width and height. */
const BLACK_KEY_WIDTH_RATIO = 0.7;
const BLACK_KEY_HEIGHT_RATIO = 0.58;
/** At the top and at the bottom of a key. */
const VELOCITY_RANGE = [40, MAXIMUM_VELOCITY] as const;

/** Positions are fractions of the keyboard's size. */
export type KeyFrame = Readonly<{ pitch: number; left: number; width: number; height: number }>;
export type KeyPress = Readonly<{ pitch: number; velocity: number }>;

/** From the C at `lowestPitch` to the C `octaveCount` octaves above. The black keys come last, as they lie on top. */
export function listKeyFrames(lowestPitch: number, octaveCount: number): KeyFrame[] {
  const whiteWidth = 1 / (octaveCount * WHITE_KEYS_PER_OCTAVE + 1);
  const blackWidth = whiteWidth * BLACK_KEY_WIDTH_RATIO;
  const whiteKeys: KeyFrame[] = [];
  const blackKeys: KeyFrame[] = [];
  for (let pitch = lowestPitch; pitch <= lowestPitch + octaveCount * SEMITONES_PER_OCTAVE; pitch += 1) {
    const left = whiteKeys.length * whiteWidth;
    if (isBlackKey(pitch))
      blackKeys.push({
        pitch,
        left: left - blackWidth / 2,
        width: blackWidth,
        height: BLACK_KEY_HEIGHT_RATIO,
      });
    else whiteKeys.push({ pitch, left, width: whiteWidth, height: 1 });
  }
  return [...whiteKeys, ...blackKeys];
}

/** `x` and `y` are fractions of the keyboard's size. A finger that slides above or below it keeps playing. */
export function findKeyPress(keys: readonly KeyFrame[], x: number, y: number): KeyPress | undefined {
  const depth = clampNumber(y, 0, 1);
  const key = keys
    .filter(({ left, width, height }) => x >= left && x < left + width && depth <= height)
    .at(-1);
  return (
    key && {
      pitch: key.pitch,
      velocity: Math.round(interpolateLinear(...VELOCITY_RANGE, depth / key.height)),
    }
  );
}
