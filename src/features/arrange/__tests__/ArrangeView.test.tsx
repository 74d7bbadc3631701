import { Skia } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { createTestSample, enableSteps } from '../../../../test/support/projectFixtures';
import { performAction, playAudio, press } from '../../../../test/support/renderApp';
import {
  BAR_TICKS,
  dragTimeline,
  fireGesture,
  getPoint,
  getRulerPoint,
  renderArrange,
  tapTimeline,
} from '../../../../test/support/renderArrange';
import { addLane } from '../../../project/edits/automation';
import { addChannel, addClip } from '../../../project/edits/channels';
import { addSampleToSong } from '../../../project/edits/songPlacement';
import { sendTakeToChannel } from '../../../recording/destinations';
import { addTake } from '../../../recording/takeEdits';

afterEach(() => jest.restoreAllMocks());

/** Distributes two-bar pattern clips over the channels in turn. */
function addClips(project, channelCount, clipCount) {
  enableSteps(project, 0, [0, 8]);
  const channelIds = Array.from({ length: channelCount }, (_, index) =>
    addChannel(project, `Part ${index + 1}`),
  );
  for (let index = 0; index < clipCount; index += 1) {
    const startBar = 2 * Math.floor(index / channelCount);
    addClip(project, {
      channelId: channelIds[index % channelCount],
      kind: 'pattern',
      refId: project.patterns[0].id,
      startBar,
      lengthBars: 2,
    });
  }
}

const addTwoClips = (project) => addClips(project, 2, 2);

function addLargeSong(project) {
  addClips(project, 32, 1000);
  addLane(project, { targetId: project.channels[0].mixerChannelId, param: 'pan' });
  project.automationLanes[0].points = Array.from({ length: 10000 }, (_, index) => ({
    tick: index * 24,
    value: index % 2,
  }));
}

async function renderSong(buildSong, laneAddress?) {
  const runtime = await createTestStudio({ engine: 'silent' });
  runtime.session.applyEdit((project) => void buildSong(project));
  return renderArrange(runtime, laneAddress);
}

/** Returns a function that lists the texts of the last picture that had any. */
function spyOnDrawnTexts() {
  const drawText = jest.spyOn(Object.getPrototypeOf(Skia.PictureRecorder().beginRecording()), 'drawText');
  const { calls, contexts } = drawText.mock;
  return () => calls.filter((_, index) => contexts[index] === contexts.at(-1)).map(([text]) => text);
}

describe('with 32 channels, 1,000 clips and 10,000 automation points', () => {
  test('panning and zooming redraw the canvas without a React commit', async () => {
    const { getCommitCount } = await renderSong(addLargeSong);
    await performAction('Part 1 channel', 'longpress');
    const listTexts = spyOnDrawnTexts();
    const commitCount = getCommitCount();
    await dragTimeline(getPoint(7, 4), getPoint(-13, 3));
    const pannedTexts = listTexts();
    await performAction('Timeline', 'Zoom out');
    expect(pannedTexts).toContain('21');
    expect(listTexts()).toContain('33');
    expect(getCommitCount()).toBe(commitCount);
  });

  test('only the visible clips are drawn', async () => {
    await renderSong(addLargeSong);
    const listTexts = spyOnDrawnTexts();
    await performAction('Timeline', 'increment');
    expect(listTexts().filter((text) => text === 'PATTERN 1')).toHaveLength(8 * 4);
  });
});

test('showing a song switches the stopped transport to song mode', async () => {
  const { runtime } = await renderSong(addTwoClips);
  expect(runtime.playback.store.getState().mode).toBe('song');
});

test('the view turns a page when the playhead leaves it', async () => {
  const runtime = await createTestStudio();
  runtime.session.applyEdit((project) => addClips(project, 1, 8));
  runtime.playback.seek(7.9 * BAR_TICKS);
  await renderArrange(runtime);
  const listTexts = spyOnDrawnTexts();
  act(() => runtime.playback.play());
  await playAudio(runtime, 0.5);
  expect(listTexts()).toEqual(expect.arrayContaining(['9', '15']));
});

test('a tap on the ruler seeks to the nearest bar', async () => {
  const { runtime } = await renderSong(addTwoClips);
  await tapTimeline(getRulerPoint(2.8));
  expect(runtime.playback.store.getState().startTick).toBe(3 * BAR_TICKS);
});

test('with snap off, a tap on the ruler seeks to where it is', async () => {
  const { runtime } = await renderSong(addTwoClips);
  await press('Snap on');
  await tapTimeline(getRulerPoint(2.75));
  expect(runtime.playback.store.getState().startTick).toBe(2.75 * BAR_TICKS);
});

test('a drag along the ruler sets the loop range', async () => {
  const { getProject } = await renderSong(addTwoClips);
  await dragTimeline(getRulerPoint(1), getRulerPoint(3));
  expect(getProject()).toMatchObject({
    loopEnabled: true,
    loopStartTick: BAR_TICKS,
    loopEndTick: 3 * BAR_TICKS,
  });
});

test('a long press moves a clip to another bar and channel', async () => {
  const { getProject } = await renderSong(addTwoClips);
  await fireGesture('timeline-long-press', getPoint(1), getPoint(4.2, 1));
  expect(getProject().clips[0]).toMatchObject({ startBar: 3, channelId: getProject().channels[1].id });
});

test("a drag on a selected clip's edge resizes it", async () => {
  const { getProject } = await renderSong(addTwoClips);
  await tapTimeline(getPoint(1));
  await dragTimeline(getPoint(2), getPoint(5));
  expect(getProject().clips[0].lengthBars).toBe(5);
});

test('several selected clips are duplicated together', async () => {
  const { getProject } = await renderSong(addTwoClips);
  await press('Select several');
  await tapTimeline(getPoint(1, 0));
  await tapTimeline(getPoint(1, 1));
  await press('Duplicate');
  expect(getProject().clips.map(({ startBar }) => startBar)).toEqual([0, 0, 2, 2]);
});

test('Split explains itself when the playhead is outside the clip', async () => {
  const { runtime } = await renderSong(addTwoClips);
  await tapTimeline(getPoint(1));
  await press('Split');
  expect(runtime.listMessageTexts()).toEqual([expect.stringContaining('playhead inside the clip')]);
});

test('a clip whose file is missing is drawn as missing and offers a replacement', async () => {
  const listTexts = spyOnDrawnTexts();
  await renderSong((project) => addSampleToSong(project, createTestSample('Rain', 480000), 0));
  expect(listTexts()).toContain('MISSING: RAIN');
  await tapTimeline(getPoint(1));
  await press('Inspect');
  expect(screen.getByLabelText('Replace audio')).toHaveProp('accessibilityHint', 'Its file is missing');
});

test('a recorded clip switches to another of its takes', async () => {
  const { getProject } = await renderSong((project) => {
    for (const id of ['first', 'second']) {
      addTake(
        project,
        { id, recordingSessionId: 'session', startTick: 0, offsetMs: 0 },
        createTestSample(id, 480000),
      );
    }
    sendTakeToChannel(project, 'second', undefined);
  });
  await tapTimeline(getPoint(1));
  await press('Inspect');
  await press('Take 1');
  expect(getProject().clips[0].refId).toBe(getProject().takes[0].sampleId);
});

test('a screen reader selects a clip and moves it', async () => {
  await renderSong(addTwoClips);
  await performAction('Timeline', 'increment');
  await performAction('Timeline', 'Move down');
  expect(screen.getByLabelText('Timeline')).toHaveAccessibilityValue({
    text: 'PATTERN 1, Part 2, bar 1, length 2',
  });
});

describe('automation', () => {
  /** The lane of the first channel spans positions 1 to 0 from y = 140 to 210. */
  const getLanePoint = (bar, position) => ({ ...getPoint(bar), y: 210 - 70 * position });

  async function renderLane() {
    const song = await renderSong(addTwoClips);
    await press('Part 1 channel');
    await press('Automate');
    await press('Pan');
    await tapTimeline(getLanePoint(2, 0.5));
    return { ...song, getPoints: () => song.getProject().automationLanes[0].points };
  }

  test('a tap on a lane adds a point', async () => {
    expect((await renderLane()).getPoints()).toEqual([{ tick: 2 * BAR_TICKS, value: 0.5 }]);
  });

  test('a drag moves a point', async () => {
    const { getPoints } = await renderLane();
    await dragTimeline(getLanePoint(2, 0.5), getLanePoint(4, 1));
    expect(getPoints()).toEqual([{ tick: 4 * BAR_TICKS, value: 1 }]);
  });

  test('a vertical drag keeps the time of a point that is off the grid', async () => {
    const { runtime, getPoints } = await renderLane();
    act(
      () =>
        void runtime.session.applyEdit((project) => void (project.automationLanes[0].points[0].tick += 100)),
    );
    await dragTimeline(getLanePoint(2, 0.5), getLanePoint(2, 1));
    expect(getPoints()).toEqual([{ tick: 2 * BAR_TICKS + 100, value: 1 }]);
  });

  test('a double tap deletes a point', async () => {
    const { getPoints } = await renderLane();
    await tapTimeline(getLanePoint(2, 0.5), 100);
    await tapTimeline(getLanePoint(2, 0.5));
    expect(getPoints()).toEqual([]);
  });

  test('two separate taps keep a point', async () => {
    const { getPoints } = await renderLane();
    await tapTimeline(getLanePoint(2, 0.5));
    await tapTimeline(getLanePoint(2, 0.5));
    expect(getPoints()).toHaveLength(1);
  });

  test("the channel's sheet hides its lanes", async () => {
    await renderLane();
    await press('Part 1 channel');
    await press('Hide automation');
    expect(screen.queryByLabelText('Pan lane')).toBeNull();
  });

  test("a point's sheet sets the shape of its segment", async () => {
    const { getPoints } = await renderLane();
    await press('Inspect');
    await press('Stepped');
    expect(getPoints()[0].shape).toBe('stepped');
  });

  test('"Automate" on a control opens its lane under the master', async () => {
    await renderSong(addTwoClips, { targetId: 'master', param: 'volumeDb' });
    expect(screen.getByLabelText('Volume lane')).toHaveProp('accessibilityHint', 'Master');
  });
});
