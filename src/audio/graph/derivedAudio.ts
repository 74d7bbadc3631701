// Stretched and transposed copies of audio files, named after what they are made from.
import type { FrameRange } from '../../core/frameRange';
import { getFileName } from '../../core/paths';
import { DERIVED_AUDIO_DIRECTORY } from '../../storage/layout';
import type { DerivedAudio } from '../RenderGraph';

/** Returns undefined when the source plays as it is. */
export function describeDerivedAudio(
  sourcePath: string,
  ratio: number,
  semitones: number,
  range?: FrameRange,
): DerivedAudio | undefined {
  // Nine decimals keep a 30-minute file within a frame of its length.
  const roundedRatio = Number(ratio.toFixed(9));
  const roundedSemitones = Number(semitones.toFixed(2));
  if (roundedRatio === 1 && roundedSemitones === 0) return undefined;
  const rangeName = range ? `${range.startFrame}-${range.endFrame}_` : '';
  const path = `${DERIVED_AUDIO_DIRECTORY}/${roundedRatio}_${roundedSemitones}_${rangeName}${getFileName(sourcePath)}`;
  return { path, sourcePath, ratio: roundedRatio, semitones: roundedSemitones, range };
}
