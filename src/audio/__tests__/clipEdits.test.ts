import { createEngineRig } from '../../../test/support/createEngineRig';
import { enableSteps } from '../../../test/support/projectFixtures';
import { measureLargestDifference, measurePeak } from '../../../test/support/signals';
import { createRandomSource } from '../../core/random';
import { reverseClip, setClipLoop } from '../../project/edits/audioClips';
import { splitClipsAt, trimClip } from '../../project/edits/clips';
import { addPatternToSong, addSampleToSong } from '../../project/edits/songPlacement';

/** At 120 BPM and 48 kHz. */
const BAR_FRAMES = 96000;
/** Clear of the short fades at a clip's edges. */
const EDGE_FRAMES = 200;

function createClipRig() {
  const rig = createEngineRig();
  const random = createRandomSource(5);
  const noise = new Float32Array(BAR_FRAMES).map(() => random() - 0.5);
  const sample = rig.addAudio([noise, noise]);
  return { ...rig, noise, clipId: rig.editProject((project) => addSampleToSong(project, sample, 0)) };
}

function loopClip(project, clipId) {
  trimClip(project, clipId, 'end', 0.25);
  setClipLoop(project, clipId, true);
  trimClip(project, clipId, 'end', 0.875);
}

test.each([
  ['a plain clip', () => undefined],
  ['a reversed clip', reverseClip],
  ['a looped clip', loopClip],
  [
    'a reversed, looped clip',
    (project, clipId) => [loopClip, reverseClip].forEach((edit) => edit(project, clipId)),
  ],
])('splitting %s at any frame leaves the render unchanged', async (_, prepareClip) => {
  const rig = createClipRig();
  rig.editProject((project) => prepareClip(project, rig.clipId));
  const whole = await rig.exportSong();
  for (const frame of [1, 31337, 60001])
    rig.editProject((project) => splitClipsAt(project, project.clips, frame / BAR_FRAMES));
  expect(rig.getProject().clips).toHaveLength(4);
  expect(measureLargestDifference((await rig.exportSong()).left, whole.left)).toBe(0);
});

test('splitting a pattern clip leaves the render unchanged', async () => {
  const rig = createEngineRig();
  rig.editProject((project) => {
    enableSteps(project, 0, [0, 6, 12]);
    trimClip(project, addPatternToSong(project, 1), 'end', 2);
  });
  const whole = await rig.exportSong();
  rig.editProject((project) => splitClipsAt(project, project.clips, 1.3));
  expect(measurePeak(whole.left)).toBeGreaterThan(0.1);
  expect(measureLargestDifference((await rig.exportSong()).left, whole.left)).toBe(0);
});

test('a trimmed clip that is reversed plays the same audio backward', async () => {
  const rig = createClipRig();
  rig.editProject((project) => {
    trimClip(project, rig.clipId, 'end', 0.25);
    reverseClip(project, rig.clipId);
  });
  const expected = rig.noise.slice(0, BAR_FRAMES / 4).reverse();
  const { left } = await rig.exportSong();
  expect(
    measureLargestDifference(
      left.subarray(EDGE_FRAMES, -EDGE_FRAMES),
      expected.subarray(EDGE_FRAMES, -EDGE_FRAMES),
    ),
  ).toBeLessThan(1e-5);
});
