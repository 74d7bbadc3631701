// A house track with a synth, a sidechain and automation, made by touch from a fresh install.
import { addLane, getRowPoint } from '../../../dev/browser/arrangeFlows';
import { addEffect, addInstrument, createProject, drawNotes, toggleSteps } from '../../../dev/browser/flows';
import { exportAudio } from '../../e2e/exportAudio';
import { setUpPhones } from '../../e2e/setUpPhones';
import { measureBrightnessHz } from '../../support/signalMeasurements';

/** At 120 BPM and 48 kHz. */
const BAR_FRAMES = 96000;
const BAR_COUNT = 4;
const HAT_TRACK_INDEX = 3;

const startPhone = setUpPhones();

test('a track with ducked synth stabs brightens through its exported filter sweep', async () => {
  const phone = await startPhone();
  await createProject(phone, 'Warehouse', 120);
  await toggleSteps(phone, 0, [1, 5, 9, 13]);
  await toggleSteps(phone, HAT_TRACK_INDEX, [3, 7, 11, 15]);
  await addInstrument(phone, 'Virtual analog');
  await drawNotes(
    phone,
    [3, 7, 11, 15].flatMap((stepNumber) => [[stepNumber, -3] as const, [stepNumber, 4] as const]),
  );
  await phone.tap('Steps', 'radio');
  for (let count = 0; count < BAR_COUNT; count += 1) await phone.tap('Add to song');

  await phone.tap('Mix', 'tab');
  await phone.tap('Harbour Brass strip');
  await addEffect(phone, 'Duck from kick');
  await phone.find('button', 'Sidechain, Kick').waitFor();
  await phone.tap('Back');

  await phone.tap('Arrange', 'tab');
  await phone.tap('Music channel');
  await phone.tap('Level and effects');
  await addEffect(phone, 'Filter');
  await phone.tap('Back');
  await phone.tap('Arrange', 'tab');
  await addLane(phone, 'Music', 'Cutoff');
  await phone.touch.tap(await getRowPoint(phone, 'Cutoff lane', 0.4, 0.65));
  await phone.touch.tap(await getRowPoint(phone, 'Cutoff lane', 3, 0.1));

  const { left } = await exportAudio(phone);
  const measureBarHz = (bar) => measureBrightnessHz(left.subarray(bar * BAR_FRAMES, (bar + 1) * BAR_FRAMES));
  expect(measureBarHz(3)).toBeGreaterThan(1.15 * measureBarHz(0));
});
