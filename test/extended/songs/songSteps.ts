// Steps and measurements that the three songs share.
import { waitForSheetToClose } from '../../../dev/browser/arrangeFlows';
import type { Phone } from '../../../dev/browser/openPhone';

export async function tapSteps(phone: Phone, stepNumbers: readonly number[]) {
  for (const stepNumber of stepNumbers) await phone.tap(new RegExp(`, step ${stepNumber}, `));
}

export async function selectPattern(phone: Phone, slot: number) {
  await phone.tap(new RegExp(`^Pattern ${slot}(,|$)`), 'radio');
}

/** Starts on Steps, stopped, and leaves the copy selected. */
export async function copyPattern(phone: Phone, fromSlot: number, toSlot: number) {
  await runPatternAction(phone, fromSlot, 'Copy');
  await runPatternAction(phone, toSlot, 'Paste');
}

export async function runPatternAction(phone: Phone, slot: number, actionName: string) {
  await phone.touch.longPress(phone.find('radio', new RegExp(`^Pattern ${slot}(,|$)`)));
  await phone.tap(actionName);
  await waitForSheetToClose(phone);
}

/** Starts on Steps. Appends each pattern to the song as often as its section has it. */
export async function appendSections(
  phone: Phone,
  sections: readonly (readonly [slot: number, count: number])[],
) {
  for (const [slot, count] of sections) {
    await selectPattern(phone, slot);
    for (let index = 0; index < count; index += 1) await phone.tap('Add to song');
  }
}

export async function typeValue(phone: Phone, value: string) {
  await phone.find('textbox', 'Value').fill(value);
  await phone.tap('Set');
  await phone.find('textbox', 'Value').waitFor({ state: 'detached' });
}

/** Returns a function that cuts bars from the export. Bars count from 1, and `lastBar` is included. */
export function createBarReader(samples: Float32Array, tempoBpm: number) {
  const barFrames = (4 * 60 * 48000) / tempoBpm;
  return (firstBar: number, lastBar = firstBar) =>
    samples.subarray((firstBar - 1) * barFrames, lastBar * barFrames);
}
