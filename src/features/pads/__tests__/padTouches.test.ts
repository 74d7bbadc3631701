import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { findPadPress } from '../padLayout';
import { createPadTouches } from '../padTouches';

const LONG_HOLD_MS = 1000;

afterEach(() => jest.useRealTimers());

async function setUpPads() {
  const runtime = await createTestStudio({ engine: 'silent' });
  const showOptions = jest.fn();
  const showSlideHint = jest.fn();
  const noteOn = jest.spyOn(runtime.ports.audioEngine, 'noteOn');
  const noteOff = jest.spyOn(runtime.ports.audioEngine, 'noteOff');
  const [kick, snare] = runtime.session.getProject().kits[0]!.pads;
  jest.useFakeTimers();
  return {
    runtime,
    showOptions,
    showSlideHint,
    noteOn,
    noteOff,
    kick: kick!,
    snare: snare!,
    touches: createPadTouches(runtime, showOptions, showSlideHint),
  };
}

test('pad 1 is at the bottom left and pad 16 at the top right', () => {
  expect([findPadPress(0, 1).index, findPadPress(1, 0).index]).toEqual([0, 15]);
});

test('velocity follows the finger only when that is turned on', async () => {
  const { runtime, touches, kick, snare, noteOn } = await setUpPads();
  touches.pressPad(0, kick, 40);
  runtime.settings.update({ isPadVelocityFixed: false });
  touches.pressPad(1, snare, 40);
  expect(noteOn.mock.calls.map(([, , velocity]) => velocity)).toEqual([100, 40]);
});

test('a pad under two fingers is released with the second', async () => {
  const { touches, kick, noteOff } = await setUpPads();
  touches.pressPad(0, kick);
  touches.pressPad(1, kick);
  touches.releasePad(0);
  expect(noteOff).not.toHaveBeenCalled();
  touches.releasePad(1);
  expect(noteOff).toHaveBeenCalledTimes(1);
});

test('holding a one-shot pad opens its options', async () => {
  const { touches, kick, showOptions } = await setUpPads();
  touches.pressPad(0, kick);
  jest.advanceTimersByTime(LONG_HOLD_MS);
  expect(showOptions).toHaveBeenCalledWith(kick.id);
});

test('holding a gate pad opens nothing', async () => {
  const { touches, kick, showOptions } = await setUpPads();
  touches.pressPad(0, { ...kick, playMode: 'gate' });
  jest.advanceTimersByTime(LONG_HOLD_MS);
  expect(showOptions).not.toHaveBeenCalled();
});

test('a held gate pad keeps sounding, and shows how to reach its options', async () => {
  const { touches, kick, showSlideHint, noteOff } = await setUpPads();
  touches.pressPad(0, { ...kick, playMode: 'gate' });
  jest.advanceTimersByTime(LONG_HOLD_MS);
  expect([showSlideHint.mock.calls, noteOff.mock.calls]).toEqual([[[kick.id]], []]);
});

test.each([
  ['a slide up opens', [300, 250], 1],
  ['a short roll of the finger does not open', [300, 280], 0],
  ['a slide down opens', [300, 350], 1],
])('on a held loop pad, %s its options', async (_, positions, expectedCount) => {
  const { touches, kick, showOptions } = await setUpPads();
  touches.pressPad(0, { ...kick, playMode: 'loop' });
  jest.advanceTimersByTime(LONG_HOLD_MS);
  positions.forEach((y) => touches.moveTouch(0, { x: 0, y }));
  expect(showOptions).toHaveBeenCalledTimes(expectedCount);
});

test('a second finger removes the slide hint', async () => {
  const { touches, kick, snare, showSlideHint } = await setUpPads();
  touches.pressPad(0, { ...kick, playMode: 'gate' });
  jest.advanceTimersByTime(LONG_HOLD_MS);
  touches.pressPad(1, snare);
  expect(showSlideHint).toHaveBeenLastCalledWith(undefined);
});

test('holding a pad with note repeat on opens nothing', async () => {
  const { runtime, touches, kick, showOptions } = await setUpPads();
  runtime.performance.setNoteRepeat(240);
  touches.pressPad(0, kick);
  jest.advanceTimersByTime(LONG_HOLD_MS);
  expect(showOptions).not.toHaveBeenCalled();
});
