// Puts a pattern or a sample into the song, on a channel that has room for it.
import { UserError } from '../../core/errors';
import { getTicksPerBar } from '../../core/ticks';
import { getBarMs, getEndBar, getSampleMs } from '../../sequencer/clipTiming';
import { getPattern, getPatternTicks, isPatternEmpty } from '../lookups';
import { createUniqueName } from '../names';
import type { Pattern, Project, Sample } from '../schema';
import { addChannel, addClip, listChannels } from './channels';
import { BAR_TOLERANCE } from './clips';
import { addSample } from './samples';

/** Longer audio is taken for a whole piece, which keeps its own speed. */
const LONGEST_TEMPO_LOOP_MS = 32000;

/** Returns the id of a new channel, whose name no other has. */
export function addNamedChannel(project: Project, name: string): string {
  return addChannel(
    project,
    createUniqueName(
      name,
      project.channels.map((channel) => channel.name),
    ),
  );
}

/** Without `channelId`, adds a channel named after the sample. Returns the clip's id. */
export function addSampleToSong(
  project: Project,
  sample: Sample,
  startTick: number,
  channelId?: string,
): string {
  const sampleMs = getSampleMs(sample);
  const sourceTempoBpm = sampleMs <= LONGEST_TEMPO_LOOP_MS ? sample.sourceTempoBpm : undefined;
  return addClip(project, {
    channelId: channelId ?? addNamedChannel(project, sample.name),
    kind: 'audio',
    refId: addSample(project, sample),
    startBar: startTick / getTicksPerBar(project.timeSig),
    lengthBars: sampleMs / getBarMs({ tempo: sourceTempoBpm ?? project.tempo, timeSig: project.timeSig }),
    ...(sourceTempoBpm !== undefined && { sourceTempoBpm }),
  });
}

/** Prefers a channel that plays the pattern already, then any that holds only pattern clips. */
function findPatternChannelId(
  project: Project,
  pattern: Pattern,
  startBar: number,
  endBar: number,
): string | undefined {
  const candidates = listChannels(project)
    .map(({ id }) => ({ id, clips: project.clips.filter((clip) => clip.channelId === id) }))
    .filter(({ clips }) =>
      clips.every(
        (clip) =>
          clip.kind === 'pattern' &&
          (getEndBar(clip) <= startBar + BAR_TOLERANCE || clip.startBar >= endBar - BAR_TOLERANCE),
      ),
    );
  return (candidates.find(({ clips }) => clips.some((clip) => clip.refId === pattern.id)) ?? candidates[0])
    ?.id;
}

/** Without `startTick`, the clip starts on the bar after the last pattern clip. Returns the clip's id. */
export function addPatternToSong(
  project: Project,
  slot: number,
  startTick?: number,
  channelId?: string,
): string {
  const pattern = getPattern(project, slot);
  if (isPatternEmpty(pattern)) throw new UserError(`Pattern ${slot} is empty. Add steps or notes first.`);
  const ticksPerBar = getTicksPerBar(project.timeSig);
  const lastEndBar = project.clips.reduce(
    (end, clip) => (clip.kind === 'pattern' ? Math.max(end, getEndBar(clip)) : end),
    0,
  );
  const startBar =
    startTick === undefined ? Math.max(0, Math.ceil(lastEndBar - BAR_TOLERANCE)) : startTick / ticksPerBar;
  const lengthBars = getPatternTicks(pattern) / ticksPerBar;
  const name = pattern.tracks.every((track) => track.kind === 'pad') ? 'Drums' : 'Music';
  return addClip(project, {
    channelId:
      channelId ??
      findPatternChannelId(project, pattern, startBar, startBar + lengthBars) ??
      addNamedChannel(project, name),
    kind: 'pattern',
    refId: pattern.id,
    startBar,
    lengthBars,
  });
}
