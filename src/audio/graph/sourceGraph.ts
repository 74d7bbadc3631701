// Pads, instruments and effects as the engine takes them.
import { getFrameRange, type FrameRange } from '../../core/frameRange';
import { memoizeByKey } from '../../core/memoize';
import { resolveValues } from '../../core/parameters';
import { TICKS_BY_NOTE_RATE } from '../../core/ticks';
import { DEFAULT_HYBRID_SIDES, getSoundParameters } from '../../instruments/soundParameters';
import { EFFECT_DEFINITIONS } from '../../mixer/effects/effectDefinitions';
import type { Effect, Instrument, PadSlot, Project, Sample } from '../../project/schema';
import type { DerivedAudio, GraphEffect, GraphSource, SourceConfig } from '../RenderGraph';
import { indexSamples } from './clipGraph';
import { describeDerivedAudio } from './derivedAudio';

const LONG_RANGE_MS = 10_000;

export type SourcePart = Readonly<{
  source: GraphSource;
  effects: readonly GraphEffect[];
  derivedAudio?: DerivedAudio;
}>;

const buildEffect = memoizeByKey((effect: Effect): GraphEffect => ({
  id: effect.id,
  documentId: effect.id,
  type: effect.type,
  bypass: effect.bypass,
  parameters: {
    ...resolveValues(EFFECT_DEFINITIONS[effect.type].parameters, effect.params),
    ...EFFECT_DEFINITIONS[effect.type].constants,
  },
  sidechainNodeId: effect.sidechainStripId,
}));

export const buildEffects = memoizeByKey((effects: readonly Effect[]): readonly GraphEffect[] =>
  effects.map((effect) => buildEffect(effect)),
);

/**
 * Stretching only a pad's range keeps its start exact, and costs little for a slice of a long file. For most of a
 * long file this returns undefined: one stretch of the whole then serves every trim.
 */
function chooseWarpRange({ start, end }: PadSlot, sample: Sample): FrameRange | undefined {
  const share = end - start;
  const isWholeFile = share === 1 || (share > 0.5 && share * sample.durationMs > LONG_RANGE_MS);
  return isWholeFile ? undefined : getFrameRange({ sample, start, end });
}

const buildPadPart = memoizeByKey(
  (pad: PadSlot, sample: Sample, kitId: string, warpTempoBpm: number | undefined): SourcePart => {
    const { id, start, end, reversed, playMode, gainDb, pan, attackMs, releaseMs } = pad;
    const sourceTempoBpm = pad.sourceTempoBpm ?? sample.sourceTempoBpm ?? warpTempoBpm;
    const derivedAudio =
      warpTempoBpm && sourceTempoBpm
        ? describeDerivedAudio(
            sample.filePath,
            sourceTempoBpm / warpTempoBpm,
            pad.pitch,
            chooseWarpRange(pad, sample),
          )
        : undefined;
    return {
      source: {
        id,
        documentId: id,
        config: {
          type: 'sampler',
          path: derivedAudio?.path ?? sample.filePath,
          ...(derivedAudio?.range ? { start: 0, end: 1, isExcerpt: start > 0 } : { start, end }),
          reversed,
          playMode,
        },
        parameters: { gainDb, pan, pitch: pad.warp ? 0 : pad.pitch, attackMs, releaseMs },
        chokeGroup: pad.chokeGroup > 0 ? `${kitId}/${pad.chokeGroup}` : undefined,
      },
      effects: buildEffects(pad.effects),
      derivedAudio,
    };
  },
);

function getSynthConfig({ engine, sides = DEFAULT_HYBRID_SIDES }: Instrument): SourceConfig {
  return engine === 'hybrid'
    ? { type: 'hybrid', engineA: sides.a.engine, engineB: sides.b.engine }
    : { type: 'synth', engine };
}

const buildInstrumentPart = memoizeByKey((instrument: Instrument): SourcePart => {
  const { id, params, morph } = instrument;
  const { on, mode, rate, octaves, gate, latch } = instrument.arp;
  return {
    source: {
      id,
      documentId: id,
      config: getSynthConfig(instrument),
      parameters: resolveValues(
        getSoundParameters(instrument),
        instrument.engine === 'hybrid' ? { ...params, morph } : params,
      ),
      arpeggiator: on ? { mode, rateTicks: TICKS_BY_NOTE_RATE[rate], octaves, gate, latch } : undefined,
    },
    effects: [],
  };
});

export type ProjectSource = Readonly<{ part: SourcePart; defaultStripId: string }>;

/** By pad or instrument id. An empty pad is left out. A pad that no track uses plays into its kit's bus. */
export function buildSources(project: Project): ReadonlyMap<string, ProjectSource> {
  const samples = indexSamples(project.samples);
  const sources = new Map<string, ProjectSource>();
  for (const kit of project.kits) {
    for (const pad of kit.pads) {
      const sample = samples.get(pad.sampleId ?? '');
      if (sample)
        sources.set(pad.id, {
          part: buildPadPart(pad, sample, kit.id, pad.warp ? project.tempo : undefined),
          defaultStripId: kit.busId,
        });
    }
  }
  for (const instrument of project.instruments) {
    sources.set(instrument.id, {
      part: buildInstrumentPart(instrument),
      defaultStripId: instrument.mixerChannelId,
    });
  }
  return sources;
}
