import { readWholeFile } from '../../../../dev/storage/wholeFiles';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { enableSteps } from '../../../../test/support/projectFixtures';
import { decodeEngineWav, measureLargestDifference, measurePeak } from '../../../../test/support/signals';
import { buildRenderGraph } from '../../../audio/graph/buildRenderGraph';
import { addPatternToSong } from '../../../project/edits/songPlacement';
import { getStrip } from '../../../project/lookups';
import { renderClipToAudio } from '../renderClip';

const BAR_TICKS = 3840;

async function renderTwoBars({ ports, session, fileStore }) {
  const path = 'exports/song.wav';
  await ports.audioEngine.renderOffline(buildRenderGraph(session.getProject()), {
    scope: { type: 'song', startTick: 0, endTick: 2 * BAR_TICKS },
    sampleRate: 48000,
    bitDepth: 32,
    tailMode: 'cut',
    outputs: [{ nodeId: 'master', path }],
  });
  return decodeEngineWav(readWholeFile(fileStore, path)).left;
}

test('a pattern clip that is rendered to audio sounds the same through its channel', async () => {
  const studio = await createTestStudio();
  const { value: clipId } = studio.session.applyEdit((project) => {
    enableSteps(project, 0, [0, 8]);
    const id = addPatternToSong(project, 1, BAR_TICKS);
    getStrip(project, project.channels[0].mixerChannelId).volumeDb = -9;
    return id;
  });
  const expected = await renderTwoBars(studio);
  await renderClipToAudio(studio, clipId);
  expect(studio.session.getProject().clips).toMatchObject([{ kind: 'audio', startBar: 1 }]);
  expect(measurePeak(expected)).toBeGreaterThan(0.05);
  expect(measureLargestDifference(await renderTwoBars(studio), expected)).toBeLessThan(1e-3);
});
