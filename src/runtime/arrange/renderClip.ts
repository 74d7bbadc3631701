// Renders one pattern clip to a WAV file, and puts an audio clip of it in its place.
import { buildRenderGraph } from '../../audio/graph/buildRenderGraph';
import { removeWhere } from '../../core/arrays';
import { applyRecipe } from '../../core/drafts';
import { getTicksPerBar } from '../../core/ticks';
import { createSample } from '../../library/sampleRecords';
import { replaceClipWithRender } from '../../project/edits/audioClips';
import { getTargetStripId } from '../../project/edits/automation';
import { getChannel } from '../../project/edits/channels';
import { getClip, getClipName } from '../../project/edits/clips';
import { MASTER_STRIP_ID, type Project } from '../../project/schema';
import { getBarMs, getEndBar } from '../../sequencer/clipTiming';
import { storeAudioFile } from '../../storage/audioFiles';
import { withTemporaryDirectory } from '../../storage/files';
import { assertFreeSpace } from '../../storage/freeSpace';
import type { Runtime } from '../createRuntime';

/** Stereo in floating point, which keeps peaks that only the master's limiter would have caught. */
const BYTES_PER_FRAME = 8;

/** Leaves only the clip. Its channel and the master are bypassed, since the audio clip will pass through them. */
function isolateClip(project: Project, clipId: string): void {
  const bypassedIds = [
    getChannel(project, getClip(project, clipId).channelId).mixerChannelId,
    MASTER_STRIP_ID,
  ];
  removeWhere(project.clips, ({ id }) => id !== clipId);
  removeWhere(project.automationLanes, ({ targetId }) =>
    bypassedIds.includes(getTargetStripId(project, targetId)),
  );
  for (const strip of project.strips) {
    strip.solo = false;
    if (bypassedIds.includes(strip.id))
      Object.assign(strip, { volumeDb: 0, pan: 0, mute: false, effects: [] });
  }
}

/** Resolves with the audio clip's id, or undefined when the edit was refused. */
export function renderClipToAudio(
  { ports, session, sweeper }: Pick<Runtime, 'ports' | 'session' | 'sweeper'>,
  clipId: string,
): Promise<string | undefined> {
  const { audioEngine, fileSystem } = ports;
  return sweeper.protectAudio(() =>
    withTemporaryDirectory(fileSystem, async (directory) => {
      const project = applyRecipe(session.getProject(), (draft) => isolateClip(draft, clipId)).next;
      const { sampleRate } = project;
      const clip = getClip(project, clipId);
      const ticksPerBar = getTicksPerBar(project.timeSig);
      const scope = {
        type: 'song',
        startTick: clip.startBar * ticksPerBar,
        endTick: getEndBar(clip) * ticksPerBar,
      } as const;
      const renderedPath = `${directory}/clip.wav`;
      await assertFreeSpace(
        fileSystem,
        ((clip.lengthBars * getBarMs(project)) / 1000) * sampleRate * BYTES_PER_FRAME,
      );
      const outputs = [{ nodeId: MASTER_STRIP_ID, path: renderedPath }];
      const { frameCount } = await audioEngine.renderOffline(buildRenderGraph(project), {
        scope,
        sampleRate,
        bitDepth: 32,
        tailMode: 'ring',
        outputs,
      });
      const { path } = await storeAudioFile(fileSystem, renderedPath);
      const sample = createSample(`${getClipName(project, clip)} audio`, path, {
        frameCount,
        channelCount: 2,
        sampleRate,
      });
      const result = session.applyEdit((draft) => replaceClipWithRender(draft, clipId, sample));
      return result.isApplied ? result.value : undefined;
    }),
  );
}
