import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { enableSteps } from '../../../../test/support/projectFixtures';
import { addLane, addPoint } from '../../../project/edits/automation';
import { setLoopRange } from '../../../project/edits/bars';
import { trimClip } from '../../../project/edits/clips';
import { addPatternToSong } from '../../../project/edits/songPlacement';
import { getLanePosition } from '../../../sequencer/automationCurves';

/** At 120 BPM and 48 kHz. */
const FRAMES_PER_TICK = 25;
const POLL_FRAMES = 1600;
const BAR_TICKS = 3840;
const PAN = { targetId: 'master', param: 'pan' };

async function createStudio() {
  const studio = await createTestStudio();
  const { session, host, ports, automation } = studio;
  session.applyEdit((project) => {
    enableSteps(project, 0, [0]);
    trimClip(project, addPatternToSong(project, 1), 'end', 4);
  });
  function advanceTicks(ticks) {
    for (let frames = 0; frames < ticks * FRAMES_PER_TICK; frames += POLL_FRAMES) {
      host.renderFrames(POLL_FRAMES);
      ports.audioEngine.pollStatus();
    }
  }
  /** Moves the master's pan from the centre to the right over one bar, and releases it. */
  function sweepPan() {
    for (let step = 0; step < 30; step += 1) {
      automation.previewChanges([{ ...PAN, value: step / 30 }]);
      advanceTicks(BAR_TICKS / 30);
    }
    automation.commitChanges([{ ...PAN, value: 1 }]);
  }
  const getPoints = () => session.getProject().automationLanes[0].points;
  return { ...studio, advanceTicks, sweepPan, getPoints };
}

test('a recorded sweep is written where it was heard', async () => {
  const { automation, advanceTicks, sweepPan, getPoints } = await createStudio();
  automation.startRecording();
  advanceTicks(BAR_TICKS);
  sweepPan();
  const positions = [0.5, 1.5, 3].map((bar) => getLanePosition(getPoints(), bar * BAR_TICKS));
  expect(positions).toEqual([0.5, 0.75, 1].map((position) => expect.closeTo(position, 1)));
});

test('each value that is set by a tap lasts until the next one', async () => {
  const { automation, advanceTicks, getPoints } = await createStudio();
  automation.startRecording();
  for (const value of [1, -1]) {
    advanceTicks(BAR_TICKS);
    automation.commitChanges([{ ...PAN, value }]);
  }
  expect([0.5, 1.5, 2.5].map((bar) => getLanePosition(getPoints(), bar * BAR_TICKS))).toEqual([0.5, 1, 0]);
});

test('a steady sweep keeps only a few points', async () => {
  const { automation, advanceTicks, sweepPan, getPoints } = await createStudio();
  automation.startRecording();
  advanceTicks(BAR_TICKS);
  sweepPan();
  expect(getPoints().length).toBeLessThan(5);
});

test('one pass is one undo step', async () => {
  const { automation, session, sweepPan } = await createStudio();
  automation.startRecording();
  sweepPan();
  sweepPan();
  session.undo();
  expect(session.getProject()).toMatchObject({ automationLanes: [], clips: [expect.anything()] });
});

test('a move that is held across the end of the loop continues at its start', async () => {
  const { automation, session, advanceTicks, sweepPan, getPoints } = await createStudio();
  session.applyEdit((project) => setLoopRange(project, { startBar: 0, endBar: 2 }));
  automation.startRecording();
  advanceTicks(1.5 * BAR_TICKS);
  sweepPan();
  expect(getLanePosition(getPoints(), 0.25 * BAR_TICKS)).toBeCloseTo(0.875, 1);
});

test('a held control is heard in place of its lane', async () => {
  const { automation, session } = await createStudio();
  session.applyEdit((project) => addPoint(project, addLane(project, PAN), 0, 0));
  automation.previewChanges([{ ...PAN, value: 1 }]);
  expect(session.audibleProject.getState().project.automationLanes).toEqual([]);
});

test('stopping the song ends the recording', async () => {
  const { automation, playback, session, sweepPan } = await createStudio();
  automation.startRecording();
  playback.stop();
  sweepPan();
  expect(session.getProject().automationLanes).toEqual([]);
});

test('an empty song is not recorded into', async () => {
  const { automation, listMessageTexts } = await createTestStudio({ engine: 'silent' });
  expect(automation.startRecording()).toBe(false);
  expect(listMessageTexts()).toEqual([expect.stringContaining('Add a clip in Arrange')]);
});
