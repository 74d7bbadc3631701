// A song of 16 bars that starts from Idea Rec, made by touch from a fresh install. Needs ffmpeg and the test data's audio/melody/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getRowPoint, waitForSheetToClose } from '../../../dev/browser/arrangeFlows';
import { addEffect, createProject } from '../../../dev/browser/flows';
import type { Phone } from '../../../dev/browser/openPhone';
import { getTestDataPath } from '../../../dev/testData';
import { exportAudio } from '../../e2e/exportAudio';
import { setUpPhones } from '../../e2e/setUpPhones';
import { measurePeak, measureRmsDb } from '../../support/signals';
import { appendSections, copyPattern, createBarReader, typeValue } from './songSteps';

const SINGING_PATH = getTestDataPath('audio/melody/vocadito_1.flac');
const TEMPO_BPM = 120;
const BAR_MS = 2000;
/** The idea may run on into pattern 2. */
const [IDEA_SLOT, CHORUS_SLOT] = [1, 3];

const microphoneFile = path.join(mkdtempSync(path.join(tmpdir(), 'tactus-')), 'singing.wav');
execFileSync('ffmpeg', ['-v', 'error', '-i', SINGING_PATH, '-ar', '48000', microphoneFile]);
const startPhone = setUpPhones({ microphoneFile });

async function singIdea(phone: Phone) {
  await phone.tap('Idea Rec');
  await phone.tap('Record');
  // More than four bars, because the silence before the first note is dropped.
  await phone.page.waitForTimeout(5 * BAR_MS);
  await phone.tap('Stop');
  await phone.waitForText(/notes found/);
  await phone.tap('Accept');
  await phone.tap('Steps', 'radio');
}

async function recordTake(phone: Phone, takeNumber: number, firstBar: number, barCount: number) {
  await phone.tap('Type From bar');
  await typeValue(phone, String(firstBar));
  await phone.tap(`Record take ${takeNumber}`);
  await phone.waitForText(`Recording take ${takeNumber}`);
  await phone.page.waitForTimeout(barCount * BAR_MS);
  await phone.tap('Stop');
  await phone.tap(`Send Take ${takeNumber} to a channel`);
  await phone.waitForText(`“Take ${takeNumber}” is in`);
}

/** The singing peaks at about -21 dB, far below the instruments. `bar` is the clip's first. */
async function raiseClipGain(phone: Phone, bar: number) {
  await phone.touch.tap(await getRowPoint(phone, 'Vocal channel', bar - 1 + 0.3));
  await phone.tap('Inspect');
  await phone.tap('Type Gain');
  await typeValue(phone, '18');
  await phone.tap('Done');
  await waitForSheetToClose(phone);
}

test('a sung idea becomes an intro, a verse and a chorus with a take over each', async () => {
  const phone = await startPhone({ allowsMicrophone: true });
  await createProject(phone, 'Kitchen Light', TEMPO_BPM);
  await singIdea(phone);
  await copyPattern(phone, IDEA_SLOT, CHORUS_SLOT);
  await phone.tap('Beat DNA');
  await phone.tap('Lo-fi', 'radio');
  await phone.tap('Generate');
  await phone.tap('Keep');
  await phone.tap('Stop');
  await appendSections(phone, [
    [IDEA_SLOT, 2],
    [CHORUS_SLOT, 2],
  ]);

  await phone.tap('Arrange', 'tab');
  await phone.tap('Record audio');
  await phone.tap('Correct to the scale', 'switch');
  await recordTake(phone, 1, 5, 3);
  await phone.tap('Channel, New channel');
  await phone.tap('Vocal', 'radio');
  await recordTake(phone, 2, 9, 7);
  await phone.tap('Back');

  for (const bar of [5, 9]) await raiseClipGain(phone, bar);
  await phone.tap('Vocal channel');
  await phone.tap('Level and effects');
  await addEffect(phone, 'Reverb');
  await phone.tap('Back');

  const { left } = await exportAudio(phone);
  const readBars = createBarReader(left, TEMPO_BPM);
  expect(measureRmsDb(readBars(13, 16))).toBeGreaterThan(measureRmsDb(readBars(1, 4)) + 1);
  expect(measurePeak(left)).toBeLessThan(1);

  await phone.tap('Close');
  await phone.tap('Solo Vocal', 'switch');
  const readVocalBars = createBarReader((await exportAudio(phone)).left, TEMPO_BPM);
  expect(measurePeak(readVocalBars(1, 3))).toBe(0);
  for (const firstBar of [5, 9, 13])
    expect(measureRmsDb(readVocalBars(firstBar, firstBar + 2))).toBeGreaterThan(-35);
});
