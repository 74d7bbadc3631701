// Durations and the one easing curve. Reanimated skips these timings when the system reduces motion.
import { Easing, ReduceMotion } from 'react-native-reanimated';

const easing = Easing.bezier(0.2, 0, 0, 1);

export const TIMINGS = {
  release: { duration: 120, easing },
  underline: { duration: 180, easing },
  sheetIn: { duration: 240, easing },
  sheetOut: { duration: 180, easing },
  toast: { duration: 160, easing },
  /** Replaces a slide when the system reduces motion. */
  reducedFade: { duration: 100, reduceMotion: ReduceMotion.Never },
} as const;

export const LONG_PRESS_MS = 400;
