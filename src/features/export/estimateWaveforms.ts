// The outline of each file of an export before it is rendered, from its notes and the cached peaks of its samples.
import type { ResolvedNote } from '../../audio/engineJobs';
import { findById } from '../../core/arrays';
import { convertSecondsToTicks, getTicksPerBar } from '../../core/ticks';
import type { ExportPlan } from '../../export/exportPlan';
import { MAXIMUM_VELOCITY } from '../../project/limits';
import { findPad, findSourceStripId } from '../../project/lookups';
import { MASTER_STRIP_ID, type Project } from '../../project/schema';
import type { Peaks } from '../controls/Waveform';

export const WAVEFORM_BIN_COUNT = 240;
/** Stands in for an instrument's note, which has no peaks until it is rendered. */
const NOTE_PEAKS: Peaks = [-0.5, 0.5, -0.4, 0.4, -0.35, 0.35, -0.25, 0.25];

type SoundSpan = Readonly<{
  stripId?: string;
  startTick: number;
  lengthTicks: number;
  gain: number;
  peaks: Peaks;
}>;
type PeaksBySampleId = ReadonlyMap<string | undefined, Peaks>;

function listNoteSpans(
  project: Project,
  notes: readonly ResolvedNote[],
  samplePeaks: PeaksBySampleId,
): SoundSpan[] {
  const sources = new Map(
    [...new Set(notes.map((note) => note.sourceId))].map((sourceId) => [
      sourceId,
      {
        stripId: findSourceStripId(project, sourceId),
        sample: findById(project.samples, findPad(project, sourceId)?.sampleId),
      },
    ]),
  );
  return notes.map(({ sourceId, startTick, lengthTicks, velocity }) => {
    const { stripId, sample } = sources.get(sourceId) ?? {};
    return {
      stripId,
      startTick,
      lengthTicks: sample ? convertSecondsToTicks(sample.durationMs / 1000, project.tempo) : lengthTicks,
      gain: velocity / MAXIMUM_VELOCITY,
      peaks: sample ? (samplePeaks.get(sample.id) ?? []) : NOTE_PEAKS,
    };
  });
}

function listClipSpans(project: Project, samplePeaks: PeaksBySampleId): SoundSpan[] {
  const ticksPerBar = getTicksPerBar(project.timeSig);
  return project.clips
    .filter((clip) => clip.kind === 'audio')
    .map((clip) => ({
      stripId: findById(project.channels, clip.channelId)?.mixerChannelId,
      startTick: clip.startBar * ticksPerBar,
      lengthTicks: clip.lengthBars * ticksPerBar,
      gain: 1,
      peaks: samplePeaks.get(clip.refId) ?? [],
    }));
}

function sumSpans(spans: readonly SoundSpan[], totalTicks: number): Peaks {
  const powers = new Float32Array(WAVEFORM_BIN_COUNT);
  const binsPerTick = WAVEFORM_BIN_COUNT / totalTicks;
  for (const { startTick, lengthTicks, gain, peaks } of spans) {
    const firstBin = Math.max(0, Math.floor(startTick * binsPerTick));
    const binCount = Math.ceil(lengthTicks * binsPerTick);
    for (let offset = 0; offset < binCount && firstBin + offset < WAVEFORM_BIN_COUNT; offset += 1) {
      const maximum = peaks[2 * Math.floor((offset / binCount) * (peaks.length / 2)) + 1] ?? 0;
      powers[firstBin + offset] = (powers[firstBin + offset] ?? 0) + (gain * maximum) ** 2;
    }
  }
  return Array.from(powers, Math.sqrt).flatMap((level) => [-level, level]);
}

/** Returns peaks in the order of `plan.files`. A bus has none: only its rendered file shows what it carries. */
export function estimateWaveforms(
  project: Project,
  plan: ExportPlan,
  notes: readonly ResolvedNote[],
  samplePeaks: PeaksBySampleId,
): Peaks[] {
  const spans = [
    ...listNoteSpans(project, notes, samplePeaks),
    ...(plan.options.scope === 'arrangement' ? listClipSpans(project, samplePeaks) : []),
  ];
  return plan.files.map(({ stripId }) =>
    sumSpans(
      stripId === MASTER_STRIP_ID ? spans : spans.filter((span) => span.stripId === stripId),
      plan.lengthTicks,
    ),
  );
}
