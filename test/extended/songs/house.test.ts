// A house track of 24 bars with synths, a sidechain and automation, made by touch from a fresh install.
import {
  addLane,
  getRowPoint,
  POINTS_PER_BAR,
  seekToBar,
  waitForSheetToClose,
} from '../../../dev/browser/arrangeFlows';
import {
  addEffect,
  addInstrument,
  createProject,
  drawNotes,
  getRollPoint,
  toggleSteps,
} from '../../../dev/browser/flows';
import type { Phone } from '../../../dev/browser/openPhone';
import { exportAudio } from '../../e2e/exportAudio';
import { setUpPhones } from '../../e2e/setUpPhones';
import { measureBrightnessHz, measureToneDb } from '../../support/signalMeasurements';
import { measurePeak, measureRmsDb } from '../../support/signals';
import {
  appendSections,
  copyPattern,
  createBarReader,
  runPatternAction,
  selectPattern,
  typeValue,
} from './songSteps';

const TEMPO_BPM = 120;
const FRAMES_PER_MS = 48;
const REST_MS = 300;
const BASS_HZ = 66;
const [INTRO_SLOT, GROOVE_SLOT, CHORD_SLOT] = [1, 2, 3];
const [KICK_TRACK_INDEX, CLAP_TRACK_INDEX, OPEN_HAT_TRACK_INDEX] = [0, 2, 4];
const OFFBEAT_STEPS = [3, 7, 11, 15];
/** From the middle of a note of one step to its end. */
const NOTE_END_OFFSET = 8;

const startPhone = setUpPhones();

async function programGroove(phone: Phone) {
  await toggleSteps(phone, KICK_TRACK_INDEX, [1, 5, 9, 13]);
  await toggleSteps(phone, OPEN_HAT_TRACK_INDEX, OFFBEAT_STEPS);
  await copyPattern(phone, INTRO_SLOT, GROOVE_SLOT);
  await toggleSteps(phone, CLAP_TRACK_INDEX, [5, 13]);
  await addInstrument(phone, 'Bass');
  // The roll of a bass opens on C2.
  await drawNotes(
    phone,
    OFFBEAT_STEPS.map((stepNumber) => [stepNumber, 0]),
  );
  await phone.tap('Steps', 'radio');
  await runPatternAction(phone, GROOVE_SLOT, 'Double');
  await runPatternAction(phone, GROOVE_SLOT, 'Double');
}

/** A C minor chord of one bar. New notes take the length of the last one. */
async function drawDuckedChord(phone: Phone) {
  await selectPattern(phone, CHORD_SLOT);
  await addInstrument(phone, 'Virtual analog');
  await drawNotes(phone, [[1, 0]]);
  const [start, end] = [await getRollPoint(phone, 1, 0), await getRollPoint(phone, 16, 0)];
  await phone.touch.drag({ x: start.x + NOTE_END_OFFSET, y: start.y }, { x: end.x - start.x, y: 0 });
  for (const semitones of [3, 7]) await phone.touch.tap(await getRollPoint(phone, 1, semitones));
  await phone.tap('Mix', 'tab');
  await addEffect(phone, 'Duck from kick');
  await phone.tap('Back');
  await phone.tap('Beat', 'tab');
  await phone.tap('Steps', 'radio');
}

async function scrollByFourBars(phone: Phone) {
  await phone.touch.press(await getRowPoint(phone, 'Master automation', 6));
  await phone.touch.moveBy({ x: -4 * POINTS_PER_BAR, y: 0 });
  // A finger that lifts while it moves flings the timeline further.
  await phone.page.waitForTimeout(REST_MS);
  await phone.touch.moveBy({ x: 0, y: 1 });
  await phone.touch.release();
}

/** Opens a break at bars 13 to 16, and plays the chord from bar 5 to the end. */
async function arrangeBreak(phone: Phone) {
  await phone.tap('Arrange', 'tab');
  await phone.tap('Bars');
  await phone.tap('Last bar', 'slider');
  await typeValue(phone, '16');
  await phone.tap('First bar', 'slider');
  await typeValue(phone, '13');
  await phone.tap('Insert empty bars');
  await waitForSheetToClose(phone);

  await seekToBar(phone, 4);
  await phone.tap('Add');
  await phone.tap('Pattern');
  await phone.tap(`Pattern ${CHORD_SLOT}`, 'radio');
  await waitForSheetToClose(phone);
  await phone.tap('Inspect');
  await phone.tap('End', 'slider');
  await typeValue(phone, '25');
  await phone.tap('Done');
  await waitForSheetToClose(phone);
}

async function sweepFilterThroughBreak(phone: Phone) {
  await phone.tap('Music channel');
  await phone.tap('Level and effects');
  await addEffect(phone, 'Filter');
  await phone.tap('Back');
  await phone.tap('Arrange', 'tab');
  await addLane(phone, 'Music', 'Cutoff');
  for (let count = 0; count < 3; count += 1) await scrollByFourBars(phone);
  await phone.touch.tap(await getRowPoint(phone, 'Cutoff lane', 1, 1));
  await phone.touch.tap(await getRowPoint(phone, 'Cutoff lane', 5, 0.1));
}

test('a house track has a break with a filter sweep, and its chord ducks under the kick', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Warehouse', TEMPO_BPM);
  await programGroove(phone);
  await drawDuckedChord(phone);
  await appendSections(phone, [
    [INTRO_SLOT, 4],
    [GROOVE_SLOT, 4],
  ]);
  await arrangeBreak(phone);
  await sweepFilterThroughBreak(phone);

  const { left } = await exportAudio(phone);
  const readBars = createBarReader(left, TEMPO_BPM);
  expect(measurePeak(left)).toBeLessThan(1);
  expect(measureToneDb(readBars(14), BASS_HZ)).toBeLessThan(measureToneDb(readBars(20), BASS_HZ) - 20);
  expect(measureBrightnessHz(readBars(16))).toBeGreaterThan(1.15 * measureBrightnessHz(readBars(13)));

  await phone.tap('Close');
  await phone.tap('Mix', 'tab');
  await phone.tap('Solo Harbour Brass', 'switch');
  const chordBar = createBarReader((await exportAudio(phone)).left, TEMPO_BPM)(20);
  const measureLevelDb = (startMs: number) =>
    measureRmsDb(chordBar.subarray(startMs * FRAMES_PER_MS, (startMs + 80) * FRAMES_PER_MS));
  // The bar's third kick is at 1000 ms.
  expect(measureLevelDb(1010)).toBeLessThan(measureLevelDb(910) - 3);
});
