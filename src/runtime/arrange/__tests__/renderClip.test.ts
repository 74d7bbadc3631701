import { readWholeFile } from '../../../../dev/storage/wholeFiles';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { enableSteps } from '../../../../test/support/projectFixtures';
import { decodeEngineWav, measureLargestDifference, measurePeak } from '../../../../test/support/signals';
import { buildRenderGraph } from '../../../audio/graph/buildRenderGraph';
import { findFactoryPreset } from '../../../instruments/presets/factoryPresets';
import { addEffect, setEffectSidechain } from '../../../project/edits/effects';
import { addInstrument } from '../../../project/edits/instruments';
import { createNote } from '../../../project/edits/notes';
import { addPatternToSong } from '../../../project/edits/songPlacement';
import { addTrack } from '../../../project/edits/tracks';
import { getStrip, getTrack } from '../../../project/lookups';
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

test('a rendered clip keeps its ducking by another clip, and none of that clip’s sound', async () => {
  const studio = await createTestStudio();
  const { value: clipId } = studio.session.applyEdit((project) => {
    enableSteps(project, 0, [0, 8]);
    addPatternToSong(project, 1, 0);
    const kickStripId = project.patterns[0].tracks[0].mixerChannelId;
    getStrip(project, kickStripId).sendReverb = -6;
    const instrumentId = addInstrument(project, 'Chords', findFactoryPreset('va-init').sound);
    const track = getTrack(project, 2, addTrack(project, 2, instrumentId));
    track.notes.push(createNote({ startTick: 0, lengthTicks: BAR_TICKS, pitch: 60, velocity: 100 }));
    const effectId = addEffect(project, track.mixerChannelId, 'comp');
    setEffectSidechain(project, effectId, kickStripId);
    getStrip(project, 'master').effects = [];
    return addPatternToSong(project, 2, 0);
  });
  const expected = await renderTwoBars(studio);
  await renderClipToAudio(studio, clipId);
  expect(measureLargestDifference(await renderTwoBars(studio), expected)).toBeLessThan(1e-3);
});
