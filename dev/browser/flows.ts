// Steps that many end-to-end tests and screenshot scenes begin with.
import type { Phone } from './openPhone';
import { getPoint, type Point } from './touch';

// The Piano Roll's measurements in portrait, at its initial zoom.
const ROLL_FIRST_STEP_X = 49;
const ROLL_STEP_WIDTH = 21.6;
const ROLL_ROW_HEIGHT = 18;
/** From the canvas's centre to the row of middle C. */
const ROLL_MIDDLE_C_OFFSET = -26;

/** Starts on any tab and ends on Beat. */
export async function createProject(phone: Phone, name: string, tempoBpm?: number): Promise<void> {
  await phone.tap('Projects', 'tab');
  await phone.tap('New project');
  await phone.find('textbox', 'Name').fill(name);
  if (tempoBpm !== undefined) {
    await phone.tap(/^Type tempo/);
    await phone.find('textbox', 'Value').fill(String(tempoBpm));
    await phone.tap('Set');
    await phone.find('button', `Type tempo, ${tempoBpm} BPM`).waitFor();
  }
  await phone.tap('Create project');
  await phone.find('button', /, step 1, /).waitFor();
}

/** `trackIndex` counts the overview's rows from 0; `stepNumbers` count from 1. */
export async function toggleSteps(
  phone: Phone,
  trackIndex: number,
  stepNumbers: readonly number[],
): Promise<void> {
  await phone.page.getByRole('radiogroup', { name: 'Tracks' }).getByRole('radio').nth(trackIndex).tap();
  for (const stepNumber of stepNumbers) await phone.tap(new RegExp(`, step ${stepNumber}, `));
}

/** Programs a backbeat on the first four tracks of the selected pattern. */
export async function programBeat(phone: Phone): Promise<void> {
  await toggleSteps(phone, 0, [1, 4, 8, 11]);
  await toggleSteps(phone, 1, [5, 13]);
  await toggleSteps(phone, 2, [13]);
  await toggleSteps(phone, 3, [1, 3, 5, 7, 9, 11, 13, 16]);
}

/** Starts on Mix and ends in the editor of the effect, which is added to the selected strip. */
export async function addEffect(phone: Phone, name: string): Promise<void> {
  await phone.tap('Add effect');
  await phone.find('heading', 'Add effect').waitFor();
  await phone.tap(name);
  await phone.find('button', 'Move or remove').waitFor();
}

/** Starts on Mix, and leaves the new bus selected. */
export async function addBus(phone: Phone, name: string): Promise<void> {
  await phone.tap('New bus');
  await phone.find('textbox', 'Name').fill(name);
  await phone.tap('Add bus');
  await phone.find('button', `${name} goes to, Master`).waitFor();
}

/** Starts on any studio tab. */
export async function openExport(phone: Phone): Promise<void> {
  await phone.tap(/ menu$/);
  await phone.find('button', 'Project settings').waitFor();
  await phone.tap('Export');
  await phone.find('radio', 'WAV 24').waitFor();
}

/** Starts on any tab and ends on Keys. `engineName` is as the list shows it, such as "Virtual analog". */
export async function addInstrument(phone: Phone, engineName: string): Promise<void> {
  await phone.tap('Keys', 'tab');
  await phone.tap('Add instrument');
  await phone.tap(engineName, 'radio');
  await phone.page.getByText('Choose its engine').waitFor({ state: 'detached' });
  await phone.find('button', 'Octave up').waitFor();
}

/** Puts one finger on each key, such as "C4", and leaves them down. */
export async function pressKeys(phone: Phone, keyNames: readonly string[]): Promise<void> {
  const points = await Promise.all(keyNames.map((name) => getPoint(phone.find('button', name), 0.5, 0.8)));
  await phone.touch.press(...points);
}

/** The middle of a cell of the Piano Roll, for a 16-step pattern at the initial zoom. */
export async function getRollPoint(
  phone: Phone,
  stepNumber: number,
  semitonesFromMiddleC: number,
): Promise<Point> {
  const { x, y } = await getPoint(phone.find('slider', 'Piano roll'), 0);
  return {
    x: x + ROLL_FIRST_STEP_X + (stepNumber - 1) * ROLL_STEP_WIDTH,
    y: y + ROLL_MIDDLE_C_OFFSET - semitonesFromMiddleC * ROLL_ROW_HEIGHT,
  };
}

/** Starts on Keys, with a track that has no notes in a 16-step pattern, and ends in the Piano Roll. */
export async function drawNotes(
  phone: Phone,
  notes: readonly (readonly [stepNumber: number, semitonesFromMiddleC: number])[],
): Promise<void> {
  await phone.tap('Edit notes');
  for (const [stepNumber, semitones] of notes)
    await phone.touch.tap(await getRollPoint(phone, stepNumber, semitones));
}
