// The edited sample's own tempo: the stored one, else the one detected in the selection, else the project's.
import { useMemo } from 'react';
import { getFrameRange } from '../../core/frameRange';
import { clampNumber } from '../../core/numbers';
import { selectOnsets, type Onset } from '../../library/onsets';
import { estimateTempo } from '../../library/tempoEstimation';
import { DEFAULT_TEMPO_BPM } from '../../project/defaults';
import type { PadSound } from '../../project/edits/pads';
import type { Sample } from '../../project/schema';
import { useProject } from '../../runtime/RuntimeContext';
import { SOURCE_TEMPO } from '../tempo/sourceTempo';

export type SourceTempo = Readonly<{
  tempoBpm: number;
  /** While `detecting`, `tempoBpm` is only the project's and must not be stored. */
  origin: 'stored' | 'detecting' | 'detected' | 'project';
  selectionSeconds: number;
}>;

export function copyWithTempo(sample: Sample, tempoBpm: number): Sample {
  return { ...sample, sourceTempoBpm: clampNumber(tempoBpm, SOURCE_TEMPO.minimum, SOURCE_TEMPO.maximum) };
}

export function useSourceTempo(sound: PadSound, onsets: readonly Onset[] | undefined): SourceTempo {
  const projectTempoBpm = useProject((project) => project.tempo);
  const { sampleRate, sourceTempoBpm } = sound.sample;
  const { startFrame, endFrame } = getFrameRange(sound);
  const selectionSeconds = (endFrame - startFrame) / sampleRate;
  const detectedBpm = useMemo(
    () =>
      onsets &&
      estimateTempo(
        selectOnsets(onsets).filter(({ frame }) => frame >= startFrame && frame < endFrame),
        selectionSeconds,
      ),
    [onsets, startFrame, endFrame, selectionSeconds],
  );
  if (sourceTempoBpm !== undefined) return { tempoBpm: sourceTempoBpm, origin: 'stored', selectionSeconds };
  if (detectedBpm !== undefined) return { tempoBpm: detectedBpm, origin: 'detected', selectionSeconds };
  return {
    tempoBpm: projectTempoBpm ?? DEFAULT_TEMPO_BPM,
    origin: onsets ? 'project' : 'detecting',
    selectionSeconds,
  };
}
