import { addInstrument, createProject, pressKeys } from '../../dev/browser/flows';
import { getPoint } from '../../dev/browser/touch';
import { convertPitchToHz, measureToneDb, sliceSeconds } from '../support/signalMeasurements';
import { findOnsets } from '../support/signals';
import { exportAudio } from './exportAudio';
import { setUpPhones } from './setUpPhones';

const HOLD_MS = 700;
const ROW_HEIGHT = 18;
/** From the canvas's centre to the centre of its grid, where the median pitch is. */
const GRID_CENTER_OFFSET = -26;
const CLEAR_DIFFERENCE_DB = 15;

const startPhone = setUpPhones();

async function recordChord(phone, keyNames) {
  await phone.tap('More');
  await phone.tap('Recording options');
  await phone.tap('Off', 'radio');
  await phone.tap('Done');
  await phone.tap('Record notes', 'switch');
  await phone.waitForText('Recording notes');
  await pressKeys(phone, keyNames);
  await phone.page.waitForTimeout(HOLD_MS);
  await phone.touch.release();
  await phone.tap('Stop');
}

test('a three-finger chord is recorded, edited in the Piano Roll and exported', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Night Ferry');
  await addInstrument(phone, 'Virtual analog');
  await recordChord(phone, ['C4', 'E4', 'G4']);

  await phone.tap('Edit notes');
  await phone.waitForText('3 notes');
  const roll = phone.find('slider', 'Piano roll');
  await roll.waitFor();
  // A selection box over the row of E4 takes that note wherever in the bar it was played.
  const rowStart = await getPoint(roll, 0.99);
  await phone.tap('Select', 'switch');
  await phone.touch.drag(
    { x: rowStart.x, y: rowStart.y + GRID_CENTER_OFFSET + ROW_HEIGHT },
    { x: -345, y: -ROW_HEIGHT },
  );
  await phone.waitForText('E4 selected');
  await phone.tap('Adjust notes');
  await phone.tap('Down a semitone');
  await phone.tap('Done');
  await phone.waitForText('D#4 selected');

  const { left } = await exportAudio(phone);
  const chord = sliceSeconds(left.subarray(findOnsets(left)[0]), 0, HOLD_MS / 1000);
  const measureLevelDb = (pitch) => measureToneDb(chord, convertPitchToHz(pitch));
  for (const pitch of [60, 63, 67])
    expect(measureLevelDb(pitch)).toBeGreaterThan(measureLevelDb(64) + CLEAR_DIFFERENCE_DB);
});
