// The Arrange tab: the empty song, the timeline with automation, and its sheets.
import {
  addAudioFile,
  addLane,
  getRowPoint,
  getRulerPoint,
  POINTS_PER_BAR,
  seekToBar,
  waitForSheetToClose,
} from '../../browser/arrangeFlows';
import { createProject, programBeat, toggleSteps } from '../../browser/flows';
import { synthesizeSinging, writeTemporaryWav } from '../../browser/microphoneFiles';
import type { Phone } from '../../browser/openPhone';
import type { Scene } from '../Scene';

/** Longer than the long press that lifts a clip. */
const LIFT_DELAY_MS = 700;

const verseFile = writeTemporaryWav(
  'Verse.wav',
  synthesizeSinging([57, 60, 62, 64, 67, 64, 60, 62, 57, 55], 1.3),
);
const hookFile = writeTemporaryWav(
  'Hook.wav',
  synthesizeSinging(
    Array.from({ length: 24 }, (_, index) => 64 + (index % 5)),
    0.44,
  ),
);

async function stretchFirstClip(phone: Phone, barCount: number): Promise<void> {
  await phone.touch.tap(await getRowPoint(phone, 'Drums channel', 0.5));
  await phone.find('button', 'Inspect').waitFor();
  await phone.touch.drag(await getRowPoint(phone, 'Drums channel', 1), {
    x: (barCount - 1) * POINTS_PER_BAR,
    y: 0,
  });
}

export const SCENES: Scene[] = [
  {
    names: [
      'arrange-empty',
      'arrange-add',
      'arrange',
      'clip-inspector',
      'clip-inspector-tempo',
      'clip-inspector-pattern',
      'arrange-point',
      'arrange-channel',
      'arrange-bars',
    ],
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry', 92);
      await programBeat(phone);
      await phone.tap('Arrange', 'tab');
      await capture('arrange-empty');
      await phone.tap('Add a clip');
      await capture('arrange-add');
      await phone.tap('Pattern');
      await phone.tap('Pattern 1', 'radio');
      await phone.find('button', 'Inspect').waitFor();
      await phone.touch.drag(await getRowPoint(phone, 'Drums channel', 1), { x: 3 * POINTS_PER_BAR, y: 0 });
      await phone.tap('Duplicate');
      await phone.tap('Inspect');
      await capture('clip-inspector-pattern');
      await phone.tap('Done');
      await waitForSheetToClose(phone);
      await addAudioFile(phone, hookFile, 'Hook');
      await seekToBar(phone, 2);
      await addAudioFile(phone, verseFile, 'Verse');
      await addLane(phone, 'Drums', 'Volume');
      for (const [bar, yRatio] of [
        [0, 1.4],
        [2, 1.17],
        [5, 0.35],
        [6, 1.05],
        [8, 0.6],
      ] as const) {
        await phone.touch.tap(await getRowPoint(phone, 'Volume lane', bar + 0.4, yRatio));
      }
      await phone.tap('Inspect');
      await phone.tap('Previous point');
      await phone.tap('Curved', 'radio');
      await capture('arrange-point');
      await phone.tap('Done');
      await waitForSheetToClose(phone);
      await phone.touch.drag(await getRulerPoint(phone, 4), { x: 4 * POINTS_PER_BAR, y: 0 });
      await seekToBar(phone, 3);
      await phone.touch.tap(await getRowPoint(phone, 'Verse channel', 4));
      await capture('arrange');
      await phone.tap('Inspect');
      await phone.touch.drag(phone.find('slider', 'Fade in'), { x: 60, y: 0 });
      await phone.touch.drag(phone.find('slider', 'Fade out'), { x: 90, y: 0 });
      await capture('clip-inspector');
      await phone.find('button', 'Replace audio').scrollIntoViewIfNeeded();
      await capture('clip-inspector-tempo');
      await phone.tap('Done');
      await phone.tap('Hook channel');
      await capture('arrange-channel');
      await phone.tap('Close');
      await waitForSheetToClose(phone);
      await phone.touch.tap(await getRowPoint(phone, 'Hook channel', 7));
      await phone.tap('Bars');
      await capture('arrange-bars');
    },
  },
  {
    names: ['mix-recording', 'arrange-recorded'],
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry', 60);
      await toggleSteps(phone, 0, [1, 4, 8, 11]);
      await phone.tap('Add to song');
      await phone.tap('Arrange', 'tab');
      await stretchFirstClip(phone, 8);
      await phone.tap('Mix', 'tab');
      await phone.tap('Record automation', 'switch');
      await phone.touch.press(phone.find('slider', /^Kick.* volume/i));
      for (const y of [60, -40, 50]) await phone.touch.moveBy({ x: 0, y });
      await phone.touch.release();
      await capture('mix-recording');
      await phone.tap('Stop');
      await phone.touch.longPress(phone.find('slider', /^Kick.* volume/i));
      await phone.tap('Show lane');
      await phone.touch.press(await getRowPoint(phone, 'Drums channel', 3));
      await phone.page.waitForTimeout(LIFT_DELAY_MS);
      await phone.touch.moveBy({ x: POINTS_PER_BAR, y: 0 });
      await phone.touch.release();
      await phone.touch.pinch(await getRowPoint(phone, 'Drums channel', 2), { x: 30, y: 0 }, 2);
      await capture('arrange-recorded');
    },
  },
  {
    names: ['arrange-scripts', 'arrange-toast'],
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry');
      await phone.tap('Arrange', 'tab');
      for (const name of ['Ночной паром и длинное имя', 'Café 밤의 페리', 'रात की नौका'])
        await addAudioFile(
          phone,
          writeTemporaryWav(`${name}.wav`, synthesizeSinging([57, 60, 62, 64], 2)),
          name,
        );
      await capture('arrange-scripts');
      await phone.tap('Delete');
      await capture('arrange-toast');
    },
  },
  ...(['small', 'landscape'] as const).map((viewport): Scene => ({
    names: [`arrange-${viewport}`],
    options: { viewport },
    async run(phone, capture) {
      await createProject(phone, 'Night Ferry', 92);
      for (const stepNumber of [1, 4, 8, 11]) await phone.tap(new RegExp(`, step ${stepNumber}, `));
      if (viewport === 'landscape') await phone.tap('More');
      await phone.tap('Add to song');
      await phone.tap('Arrange', 'tab');
      await stretchFirstClip(phone, 6);
      await addAudioFile(phone, verseFile, 'Verse');
      await capture(`arrange-${viewport}`);
    },
  })),
];
