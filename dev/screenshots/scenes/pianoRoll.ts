// The Piano Roll and its sheet.
import { addInstrument, createProject } from '../../browser/flows';
import type { Phone } from '../../browser/openPhone';
import { getPoint } from '../../browser/touch';
import type { Scene } from '../Scene';

const ROW_HEIGHT = 18;
/** Semitones from middle C: A minor, F major 7, D minor and E major. */
const CHORDS = [
  [-3, 0, 4],
  [-7, -3, 0, 4],
  [-3, 2, 5],
  [-4, -1, 4],
];

async function drawChords(phone: Phone, laneHeight: number): Promise<void> {
  await createProject(phone, 'Night Ferry', 92);
  await addInstrument(phone, 'Virtual analog');
  await phone.tap('Edit notes');
  const roll = phone.find('slider', 'Piano roll');
  for (const [beatIndex, chord] of CHORDS.entries()) {
    const { x, y } = await getPoint(roll, 0.125 + 0.225 * beatIndex);
    for (const [noteIndex, interval] of chord.entries()) {
      const point = { x, y: y + (24 - laneHeight) / 2 - interval * ROW_HEIGHT };
      await phone.touch.tap(point);
      if (beatIndex + noteIndex === 0) await phone.touch.drag({ ...point, x: x + 12 }, { x: 44, y: 0 });
    }
  }
}

export const SCENES: Scene[] = [
  {
    names: ['piano-roll', 'piano-roll-adjust', 'piano-roll-zoomed'],
    async run(phone, capture) {
      await drawChords(phone, 76);
      await phone.tap('Play');
      await capture('piano-roll');
      await phone.tap('Stop');
      await phone.tap('Adjust notes');
      await capture('piano-roll-adjust');
      await phone.tap('Done');
      await phone.tap('Select', 'switch');
      await phone.touch.pinch(phone.find('slider', 'Piano roll'), { x: 40, y: 40 }, 1.8);
      await phone.touch.press(await getPoint(phone.find('slider', 'Piano roll'), 0.15, 0.08));
      await phone.touch.moveBy({ x: 150, y: 200 });
      await capture('piano-roll-zoomed');
    },
  },
  ...(['landscape', 'small'] as const).map((viewport): Scene => ({
    names: [`piano-roll-${viewport}`],
    options: { viewport },
    async run(phone, capture) {
      await drawChords(phone, 52);
      await capture(`piano-roll-${viewport}`);
    },
  })),
];
