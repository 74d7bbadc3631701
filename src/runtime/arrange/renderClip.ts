// Renders one pattern clip to a WAV file, and puts an audio clip of it in its place.
import { getTicksPerBar } from '../../core/ticks';
import { createSample } from '../../library/sampleRecords';
import { replaceClipWithRender } from '../../project/edits/audioClips';
import { getClip, getClipName } from '../../project/edits/clips';
import { MASTER_STRIP_ID } from '../../project/schema';
import { getBarMs, getEndBar } from '../../sequencer/clipTiming';
import { storeAudioFile } from '../../storage/audioFiles';
import { withTemporaryDirectory } from '../../storage/files';
import { assertFreeSpace } from '../../storage/freeSpace';
import type { Runtime } from '../createRuntime';
import { buildSingleClipGraph } from './singleClipGraph';

/** Stereo in floating point, which keeps peaks that only the master's limiter would have caught. */
const BYTES_PER_FRAME = 8;

/** Resolves with the audio clip's id, or undefined when the edit was refused. */
export function renderClipToAudio(
  { ports, session, sweeper }: Pick<Runtime, 'ports' | 'session' | 'sweeper'>,
  clipId: string,
): Promise<string | undefined> {
  const { audioEngine, fileSystem } = ports;
  return sweeper.protectAudio(() =>
    withTemporaryDirectory(fileSystem, async (directory) => {
      const project = session.getProject();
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
      const { frameCount } = await audioEngine.renderOffline(buildSingleClipGraph(project, clipId), {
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
