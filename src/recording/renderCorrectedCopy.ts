// Writes a copy of a sample through pitch correction, with the same effect that a strip would use.
import type { AudioEngine } from '../audio/AudioEngine';
import { EMPTY_GRAPH } from '../audio/client/graphDiff';
import type { JobControls } from '../audio/engineJobs';
import { NEUTRAL_PARAMETERS } from '../audio/graph/nodeGraph';
import { buildEffects } from '../audio/graph/sourceGraph';
import type { RenderGraph } from '../audio/RenderGraph';
import type { KeyName, ScaleId } from '../core/scales';
import { convertSecondsToTicks } from '../core/ticks';
import { getKeyParams } from '../mixer/effects/vocalEffects';
import { createEffect } from '../project/defaults';
import type { Effect, Sample } from '../project/schema';

/** `strength` runs from 0 to 1. */
export type PitchSettings = Readonly<{ key: KeyName; scale: ScaleId; strength: number; retuneMs: number }>;

const NODE_ID = 'corrected';

export function createPitchEffect({ key, scale, strength, retuneMs }: PitchSettings): Effect {
  return createEffect('pitchCorrect', { ...getKeyParams(key, scale), strength, retune: retuneMs });
}

/** The copy has the sample's length, rate and channels. */
export async function renderCorrectedCopy(
  audioEngine: AudioEngine,
  sample: Sample,
  settings: PitchSettings,
  outputPath: string,
  controls?: JobControls,
): Promise<void> {
  const endTick = convertSecondsToTicks(sample.frameCount / sample.sampleRate, EMPTY_GRAPH.timing.tempoBpm);
  const graph: RenderGraph = {
    ...EMPTY_GRAPH,
    nodes: [
      {
        id: NODE_ID,
        effects: buildEffects([createPitchEffect(settings)]),
        parameters: NEUTRAL_PARAMETERS,
        keepsMono: true,
      },
    ],
    audioClips: [
      {
        id: sample.id,
        nodeId: NODE_ID,
        path: sample.filePath,
        startTick: 0,
        endTick,
        offsetSeconds: 0,
        reversed: false,
        loopStartSeconds: 0,
        loopEndSeconds: 0,
        fadeInSeconds: 0,
        fadeOutSeconds: 0,
        gain: 1,
      },
    ],
  };
  const outputs = [{ nodeId: NODE_ID, path: outputPath, isMono: sample.channels === 1 }];
  const scope = { type: 'song', startTick: 0, endTick } as const;
  await audioEngine.renderOffline(
    graph,
    { scope, sampleRate: sample.sampleRate, bitDepth: 24, tailMode: 'cut', outputs },
    controls,
  );
}
