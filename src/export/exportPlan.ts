// Works out an export before it starts: what plays, which files it makes and how large they will be.
import type { RenderScope } from '../audio/engineJobs';
import { findById, sumBy } from '../core/arrays';
import { convertTicksToSeconds, getTicksPerBar } from '../core/ticks';
import {
  findPad,
  getPattern,
  getPatternTicks,
  getSongTicks,
  getStripName,
  hasTrackEvents,
} from '../project/lookups';
import {
  MASTER_STRIP_ID,
  type MixerStrip,
  type Pattern,
  type Project,
  type Sample,
  type Track,
} from '../project/schema';
import { createNameAllocator, createSafeName } from './fileNames';

const WAV_HEADER_BYTES = 44;
const MAXIMUM_WAV_BYTES = 2 ** 32;
const TYPICAL_TAIL_SECONDS = 2;
const MIDI_BYTES_PER_SECOND = 200;

export type ExportOptions = Readonly<{
  scope: 'pattern' | 'arrangement';
  /** Read for the pattern scope only, as is isLoop. */
  patternSlot: number;
  format: 'wav' | 'midi';
  bitDepth: 16 | 24;
  sampleRate: 44100 | 48000;
  stems: boolean;
  /** With stems, adds the buses and the two returns. */
  includesBuses: boolean;
  /** Gives exactly the pattern's length, with the tail wrapped to the start. */
  isLoop: boolean;
  /** MIDI holds the arpeggiator's notes instead of the held ones. */
  includesArpeggiator: boolean;
}>;

export type PlannedFile = Readonly<{
  stripId: string;
  /** The strip's name, made safe for a file and distinct within the export. */
  label: string;
  fileName: string;
  sizeBytes: number;
}>;

export type ExportPlan = Readonly<{
  options: ExportOptions;
  renderScope: RenderScope;
  /** Without the tail. */
  durationSeconds: number;
  lengthTicks: number;
  barCount: number;
  /** The start of every file name. */
  baseName: string;
  /** The mix comes first. */
  files: readonly PlannedFile[];
  estimatedBytes: number;
  /** The samples that the export plays. */
  samples: readonly Sample[];
  soloedNames: readonly string[];
  /** Why this cannot be exported, in the user's words. */
  problem: string | undefined;
}>;

function listPlayedTracks(project: Project, { scope, patternSlot }: ExportOptions): Track[] {
  const isArranged = (pattern: Pattern): boolean => project.clips.some((clip) => clip.refId === pattern.id);
  const patterns =
    scope === 'pattern' ? [getPattern(project, patternSlot)] : project.patterns.filter(isArranged);
  return patterns.flatMap((pattern) => pattern.tracks.filter((track) => hasTrackEvents(pattern, track)));
}

function listStemStrips(
  project: Project,
  options: ExportOptions,
  playedStripIds: ReadonlySet<string | undefined>,
): MixerStrip[] {
  if (!options.stems || options.format === 'midi') return [];
  return [
    ...project.strips.filter((strip) => playedStripIds.has(strip.id)),
    ...project.strips.filter((strip) => options.includesBuses && strip.type === 'bus'),
  ];
}

export function isLoopExport({ scope, isLoop }: ExportOptions): boolean {
  return isLoop && scope === 'pattern';
}

function estimateFileBytes(options: ExportOptions, durationSeconds: number): number {
  if (options.format === 'midi') return Math.ceil(durationSeconds * MIDI_BYTES_PER_SECOND);
  const frameCount = Math.round(
    (durationSeconds + (isLoopExport(options) ? 0 : TYPICAL_TAIL_SECONDS)) * options.sampleRate,
  );
  return WAV_HEADER_BYTES + (frameCount * 2 * options.bitDepth) / 8;
}

function planFiles(
  project: Project,
  stemStrips: readonly MixerStrip[],
  baseName: string,
  extension: string,
  sizeBytes: number,
): PlannedFile[] {
  const allocateName = createNameAllocator();
  const outputs = [
    { stripId: MASTER_STRIP_ID, label: allocateName('Master') },
    ...stemStrips.map((strip) => ({ stripId: strip.id, label: allocateName(getStripName(project, strip)) })),
  ];
  return outputs.map((output) => ({
    ...output,
    fileName: `${baseName}${stemStrips.length > 0 ? `, ${output.label}` : ''}.${extension}`,
    sizeBytes,
  }));
}

function findProblem(
  options: ExportOptions,
  hasNotes: boolean,
  hasAudioClips: boolean,
  fileBytes: number,
): string | undefined {
  if (!hasNotes && options.scope === 'pattern')
    return `Pattern ${options.patternSlot} is empty. Add steps or notes first.`;
  if (!hasNotes && !hasAudioClips)
    return 'Nothing plays in the arrangement. Add clips in Arrange, or export a pattern.';
  if (!hasNotes && options.format === 'midi')
    return 'The arrangement has only audio clips, which MIDI cannot hold.';
  if (fileBytes >= MAXIMUM_WAV_BYTES)
    return 'A WAV file holds at most 4 GB. Choose 16 bits, or shorten the arrangement.';
  return undefined;
}

export function planExport(project: Project, options: ExportOptions): ExportPlan {
  const pattern = options.scope === 'pattern' ? getPattern(project, options.patternSlot) : undefined;
  const tracks = listPlayedTracks(project, options);
  const audioClips = pattern ? [] : project.clips.filter((clip) => clip.kind === 'audio');
  const stripIds = new Set([
    ...tracks.map((track) => track.mixerChannelId),
    ...audioClips.map((clip) => findById(project.channels, clip.channelId)?.mixerChannelId),
  ]);
  const sampleIds = new Set([
    ...tracks.map((track) => findPad(project, track.sourceId)?.sampleId),
    ...audioClips.map((clip) => clip.refId),
  ]);
  const lengthTicks = pattern ? getPatternTicks(pattern) : getSongTicks(project);
  const durationSeconds = convertTicksToSeconds(lengthTicks, project.tempo);
  const fileBytes = estimateFileBytes(options, durationSeconds);
  const baseName = createSafeName(project.name) + (pattern ? `, Pattern ${pattern.slot}` : '');
  const extension = options.format === 'midi' ? 'mid' : 'wav';
  const files = planFiles(
    project,
    listStemStrips(project, options, stripIds),
    baseName,
    extension,
    fileBytes,
  );
  return {
    options,
    renderScope: pattern
      ? { type: 'pattern', patternId: pattern.id, passCount: 1 }
      : { type: 'song', startTick: 0, endTick: lengthTicks },
    durationSeconds,
    lengthTicks,
    barCount: Math.ceil(lengthTicks / getTicksPerBar(project.timeSig)),
    baseName,
    files,
    estimatedBytes: sumBy(files, (file) => file.sizeBytes),
    samples: options.format === 'midi' ? [] : project.samples.filter((sample) => sampleIds.has(sample.id)),
    soloedNames: project.strips.filter((strip) => strip.solo).map((strip) => getStripName(project, strip)),
    problem: findProblem(options, tracks.length > 0, audioClips.length > 0, fileBytes),
  };
}
