// The rings of a project's mark: one bar, clockwise from twelve o'clock, bulging where the drums hit.
import { getStepsPerBar, type TimeSignature } from '../../core/ticks';
import { MAXIMUM_VELOCITY } from '../../project/limits';
import type { ThumbnailVoices } from '../../project/summary';

const MINIMUM_STROKE = 0.55;
/** Widths of a hit's bulge, in steps. */
const KICK_WIDTH = 1;
const SNARE_WIDTH = 0.65;
const HAT_WIDTH = 0.42;

/** `ratio` is the position in the bar, 0-1. */
function getPulse(voice: readonly number[], ratio: number, widthSteps: number): number {
  return voice.reduce((sum, velocity, index) => {
    if (velocity === 0) return sum;
    const distance = Math.abs(ratio * voice.length - index);
    const wrappedDistance = Math.min(distance, voice.length - distance);
    return sum + (velocity / MAXIMUM_VELOCITY) * Math.exp(-((wrappedDistance / widthSteps) ** 2));
  }, 0);
}

function getRingCount(size: number): number {
  if (size < 64) return 6;
  return size < 120 ? 8 : 18;
}

/** Returns an SVG path to fill with the even-odd rule, centred on 0, 0. */
export function buildThumbnailPath({ kick, snare, hat }: ThumbnailVoices, size: number): string {
  const radius = size / 2;
  const ringCount = getRingCount(size);
  const pointCount = size < 120 ? 80 : 192;
  const spokes = Array.from({ length: pointCount }, (_, index) => {
    const ratio = index / pointCount;
    return {
      x: Math.sin(2 * Math.PI * ratio),
      y: -Math.cos(2 * Math.PI * ratio),
      kickPulse: getPulse(kick, ratio, KICK_WIDTH),
      snarePulse: getPulse(snare, ratio, SNARE_WIDTH),
      hatPulse: getPulse(hat, ratio, HAT_WIDTH),
    };
  });

  let path = '';
  for (let ring = 1; ring <= ringCount; ring += 1) {
    const ringRatio = ring / ringCount;
    const outerPoints: string[] = [];
    const innerPoints: string[] = [];
    for (const { x, y, kickPulse, snarePulse, hatPulse } of spokes) {
      const energy = Math.tanh(kickPulse + 0.6 * ringRatio * snarePulse) + 0.17 * ringRatio ** 2 * hatPulse;
      const distance = radius * (0.12 + 0.58 * ringRatio + 0.28 * ringRatio ** 1.3 * energy);
      const stroke = Math.max(
        MINIMUM_STROKE,
        ((0.58 * radius) / ringCount) * (0.14 + 0.72 * energy ** 1.5 * ringRatio ** 0.6),
      );
      const formatPoint = (length: number): string => `${(x * length).toFixed(2)} ${(y * length).toFixed(2)}`;
      outerPoints.push(formatPoint(distance + stroke / 2));
      innerPoints.push(formatPoint(distance - stroke / 2));
    }
    path += `M${outerPoints.join('L')}ZM${innerPoints.join('L')}Z`;
  }
  return path;
}

/** One kick on every beat. */
export function getEvenVoices(timeSig: TimeSignature): ThumbnailVoices {
  const length = getStepsPerBar(timeSig);
  const kick = Array.from({ length }, (_, index) =>
    index % (length / timeSig[0]) === 0 ? MAXIMUM_VELOCITY : 0,
  );
  return { kick, snare: [], hat: [] };
}
