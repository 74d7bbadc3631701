import { createTestProject, createTestSample, enableSteps } from '../../../test/support/projectFixtures';
import { getLanePosition } from '../../sequencer/automationCurves';
import {
  alignClipToBar,
  replaceClipSample,
  setClipLoop,
  setClipSourceTempo,
  setClipStretch,
  setTempoFromClip,
} from '../edits/audioClips';
import { addLane, addPoint, overwritePoints, updatePoint } from '../edits/automation';
import { copyBars, deleteBars, insertBars, moveBars, setLoopRange } from '../edits/bars';
import { listChannels, moveChannel, removeChannel } from '../edits/channels';
import { getClip, makeClipUnique, moveClips, trimClip } from '../edits/clips';
import { addEffect, removeEffect } from '../edits/effects';
import { setTempo, setTimeSignature } from '../edits/settings';
import { addPatternToSong, addSampleToSong } from '../edits/songPlacement';

/** At 120 BPM and 48 kHz. */
const BAR_FRAMES = 96000;
const BAR_TICKS = 3840;

/** One audio clip on bars 0 to 4, whose channel's volume rises from 0 to 1 over the same bars. */
function createSong() {
  const project = createTestProject();
  const clipId = addSampleToSong(project, createTestSample('Loop', 4 * BAR_FRAMES), 0);
  const address = { targetId: project.channels[0].mixerChannelId, param: 'volumeDb' };
  const laneId = addLane(project, address);
  addPoint(project, laneId, 0, 0);
  addPoint(project, laneId, 4 * BAR_TICKS, 1);
  return { project, clipId, laneId, address, clip: getClip(project, clipId) };
}

/** Start bar, length and source second of each clip, in song order. */
const listClipSpans = (project) =>
  project.clips
    .map((clip) => [clip.startBar, clip.lengthBars, clip.offsetMs / 1000])
    .sort((first, second) => first[0] - second[0]);
const readLane = (project, bars) =>
  bars.map((bar) => getLanePosition(project.automationLanes[0].points, bar * BAR_TICKS));

describe('a range of bars', () => {
  test('inserted bars split a clip and hold the automation', () => {
    const { project } = createSong();
    insertBars(project, { startBar: 1, endBar: 3 });
    expect(listClipSpans(project)).toEqual([
      [0, 1, 0],
      [3, 3, 2],
    ]);
    expect(readLane(project, [1, 2, 3, 4, 6])).toEqual([0.25, 0.25, 0.25, 0.5, 1]);
  });

  test('deleted bars take their audio and automation with them', () => {
    const { project } = createSong();
    deleteBars(project, { startBar: 1, endBar: 3 });
    expect(listClipSpans(project)).toEqual([
      [0, 1, 0],
      [1, 1, 6],
    ]);
    expect(readLane(project, [0.5, 1, 1.5])).toEqual([0.125, 0.75, 0.875]);
  });

  test('a copy repeats the audio and automation of its range', () => {
    const { project } = createSong();
    copyBars(project, { startBar: 1, endBar: 2 }, 4);
    expect(listClipSpans(project)).toEqual([
      [0, 4, 0],
      [4, 1, 2],
    ]);
    expect(readLane(project, [2, 4.5, 6])).toEqual([0.5, 0.375, 1]);
  });

  test('a move swaps two halves', () => {
    const { project } = createSong();
    moveBars(project, { startBar: 2, endBar: 4 }, 0);
    expect(listClipSpans(project)).toEqual([
      [0, 2, 4],
      [2, 2, 0],
    ]);
    expect(readLane(project, [1, 3])).toEqual([0.75, 0.25]);
  });

  test('takes and the loop range follow inserted bars', () => {
    const { project } = createSong();
    project.takes.push({ startTick: 2 * BAR_TICKS });
    setLoopRange(project, { startBar: 2, endBar: 4 });
    insertBars(project, { startBar: 0, endBar: 1 });
    expect([project.takes[0].startTick, project.loopStartTick, project.loopEndTick]).toEqual([
      3 * BAR_TICKS,
      3 * BAR_TICKS,
      5 * BAR_TICKS,
    ]);
  });

  test('deleting the whole loop range ends the loop', () => {
    const { project } = createSong();
    setLoopRange(project, { startBar: 1, endBar: 2 });
    deleteBars(project, { startBar: 0, endBar: 3 });
    expect(project.loopEnabled).toBe(false);
  });

  test('bars that would push a clip past the longest song are refused', () => {
    expect(() => insertBars(createSong().project, { startBar: 0, endBar: 998 })).toThrow('at most 999 bars');
  });
});

describe('a tempo change', () => {
  test('keeps the bars of clips, automation points and the loop range', () => {
    const { project, clipId, clip } = createSong();
    moveClips(project, [clipId], 2, 0);
    setLoopRange(project, { startBar: 2, endBar: 4 });
    setTempo(project, 90);
    expect([clip.startBar, readLane(project, [2])[0], project.loopStartTick]).toEqual([
      2,
      0.5,
      2 * BAR_TICKS,
    ]);
  });

  test('keeps all the audio of a clip that does not follow it', () => {
    const { project, clip } = createSong();
    setTempo(project, 180);
    expect(clip.lengthBars).toBeCloseTo(6);
  });

  test('keeps the length of a clip that follows it', () => {
    const { project, clipId, clip } = createSong();
    setClipSourceTempo(project, clipId, 120);
    setTempo(project, 97);
    expect(clip.lengthBars).toBe(4);
  });

  test('from a clip leaves that clip unstretched', () => {
    const { project, clipId, clip } = createSong();
    setClipStretch(project, clipId, 2);
    setTempoFromClip(project, clipId, 60);
    expect([project.tempo, clip.stretch, clip.lengthBars]).toEqual([60, 1, 2]);
  });
});

describe('an audio clip', () => {
  test('cannot be pulled past the end of its audio', () => {
    const { project, clipId, clip } = createSong();
    trimClip(project, clipId, 'end', 9);
    expect(clip.lengthBars).toBe(4);
  });

  test('repeats its trimmed part once it loops', () => {
    const { project, clipId, clip } = createSong();
    trimClip(project, clipId, 'start', 3);
    setClipLoop(project, clipId, true);
    trimClip(project, clipId, 'end', 9);
    expect(clip).toMatchObject({ lengthBars: 6, loopStartMs: 6000, loopEndMs: 8000 });
  });

  test('moves later when its point cannot reach the bar line before it', () => {
    const { project, clipId, clip } = createSong();
    alignClipToBar(project, clipId, 0.25);
    expect(clip.startBar).toBe(0.75);
  });

  test('ends with a shorter replacement', () => {
    const { project, clipId, clip } = createSong();
    replaceClipSample(project, clipId, createTestSample('Short', BAR_FRAMES));
    expect(clip.lengthBars).toBe(1);
  });

  test.each([
    ['a loop follows the tempo', 4, 100],
    ['a long import does not', 90, undefined],
  ])('%s', (_, barCount, expectedTempoBpm) => {
    const project = createTestProject();
    addSampleToSong(project, { ...createTestSample('Loop', barCount * BAR_FRAMES), sourceTempoBpm: 100 }, 0);
    expect(project.clips[0].sourceTempoBpm).toBe(expectedTempoBpm);
  });
});

describe('a pattern clip', () => {
  function createPatternSong() {
    const project = createTestProject();
    enableSteps(project, 0, [0, 8]);
    return { project, clipIds: [addPatternToSong(project, 1), addPatternToSong(project, 1)] };
  }

  test('is appended to the channel that plays its pattern', () => {
    const { project } = createPatternSong();
    expect(project.clips.map((clip) => [clip.channelId, clip.startBar])).toEqual(
      [0, 1].map((bar) => [project.channels[0].id, bar]),
    );
  });

  test('gets a new channel when the others are occupied', () => {
    const { project } = createPatternSong();
    addPatternToSong(project, 1, 0);
    expect(project.channels.map(({ name }) => name)).toEqual(['Drums', 'Drums 2']);
  });

  test('of an empty pattern is refused', () => {
    expect(() => addPatternToSong(createTestProject(), 1)).toThrow('Pattern 1 is empty');
  });

  test('made unique plays a copy in the first free slot', () => {
    const { project, clipIds } = createPatternSong();
    makeClipUnique(project, clipIds[1]);
    expect(project.clips.map(({ refId }) => refId)).toEqual([project.patterns[0].id, project.patterns[1].id]);
    expect(project.patterns[1].tracks[0].steps).toEqual(project.patterns[0].tracks[0].steps);
  });

  test('made unique leaves alone a pattern whose notes are hidden past its end', () => {
    const { project, clipIds } = createPatternSong();
    project.patterns[1].tracks[0].notes.push({
      id: 'hidden',
      startTick: 4000,
      lengthTicks: 240,
      pitch: 60,
      velocity: 90,
    });
    expect(makeClipUnique(project, clipIds[1])).toBe(3);
  });

  test('moves up with its channel', () => {
    const { project } = createPatternSong();
    moveChannel(project, getClip(project, addPatternToSong(project, 1, 0)).channelId, 0);
    expect(listChannels(project).map(({ name }) => name)).toEqual(['Drums 2', 'Drums']);
  });

  test("shows a track's lane under its channel", () => {
    const { project } = createPatternSong();
    addLane(project, { targetId: project.patterns[0].tracks[0].sourceId, param: 'pitch' });
    expect(project.automationLanes[0].channelId).toBe(project.channels[0].id);
  });
});

describe('automation', () => {
  test('points keep their bars when the time signature changes', () => {
    const { project } = createSong();
    setTimeSignature(project, [3, 4]);
    expect(project.automationLanes[0].points[1].tick).toBe(3 * BAR_TICKS);
  });

  test('a point cannot pass its neighbour', () => {
    const { project, laneId } = createSong();
    updatePoint(project, laneId, 0, { tick: 9 * BAR_TICKS });
    expect(project.automationLanes[0].points[0].tick).toBe(4 * BAR_TICKS);
  });

  test('a recorded move leaves the curve around it alone', () => {
    const { project, address } = createSong();
    overwritePoints(
      project,
      address,
      [1, 2].map((bar) => ({ tick: bar * BAR_TICKS, value: 0.9 })),
    );
    expect(readLane(project, [0.5, 1.5, 3])).toEqual([0.125, 0.9, 0.75]);
  });

  test("deleting a channel removes its strip's lanes", () => {
    const { project } = createSong();
    removeChannel(project, project.channels[0].id);
    expect(project.automationLanes).toEqual([]);
  });

  test('deleting an effect removes its lanes', () => {
    const { project, laneId } = createSong();
    const effectId = addEffect(project, 'master', 'filter');
    addLane(project, { targetId: effectId, param: 'cutoff' });
    removeEffect(project, effectId);
    expect(project.automationLanes.map(({ id }) => id)).toEqual([laneId]);
  });
});
