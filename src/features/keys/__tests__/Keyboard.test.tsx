import { press } from '../../../../test/support/renderApp';
import { KEYBOARD_LAYOUT, renderKeys } from '../../../../test/support/renderKeys';

const C_KEY = { id: 0, x: 10, y: 100 };
const E_KEY = { id: 0, x: 130, y: 100 };

describe('the keyboard', () => {
  test('sounds on touch-down with no React commit', async () => {
    const { sendTouch, notes, getCommitCount } = await renderKeys();
    const countBefore = getCommitCount();
    await sendTouch('onTouchesDown', C_KEY);
    expect(notes).toMatchObject([{ pitch: 60 }]);
    expect(getCommitCount()).toBe(countBefore);
  });

  test('is louder lower on a key', async () => {
    const { sendTouch, notes } = await renderKeys();
    await sendTouch('onTouchesDown', { ...C_KEY, y: 0 });
    await sendTouch('onTouchesDown', { ...E_KEY, id: 1, y: KEYBOARD_LAYOUT.height });
    expect(notes.map((note) => note.velocity)).toEqual([40, 127]);
  });

  test('follows a finger that slides to another key', async () => {
    const { sendTouch, notes } = await renderKeys();
    await sendTouch('onTouchesDown', C_KEY);
    await sendTouch('onTouchesMove', E_KEY);
    expect(notes.map(({ pitch, velocity }) => `${pitch} ${velocity > 0 ? 'on' : 'off'}`).sort()).toEqual([
      '60 off',
      '60 on',
      '64 on',
    ]);
  });

  test('with scale lock plays E flat on the E key in C minor', async () => {
    const { sendTouch, notes } = await renderKeys();
    await press('Expression');
    await press(/^Lock to C natural minor/);
    await sendTouch('onTouchesDown', E_KEY);
    expect(notes).toMatchObject([{ pitch: 63 }]);
  });

  test.each([
    ['an octave change', 'Octave up'],
    ['a preset change', 'Next preset'],
    ['an engine change', 'FM'],
    ['an instrument change', 'Pad: Kick'],
  ])('releases its voice after %s', async (_name, label) => {
    const { sendTouch, renderSeconds, countVoices } = await renderKeys();
    await sendTouch('onTouchesDown', C_KEY);
    await press(label);
    await sendTouch('onTouchesUp', C_KEY);
    await renderSeconds(2);
    expect(countVoices()).toBe(0);
  });

  test('releases its voice when the screen changes', async () => {
    const { sendTouch, renderSeconds, countVoices } = await renderKeys({ isInApp: true });
    await sendTouch('onTouchesDown', C_KEY);
    expect(countVoices()).toBe(1);
    await press('Projects');
    await renderSeconds(1);
    expect(countVoices()).toBe(0);
  });

  test('releases its voice when the touch is cancelled', async () => {
    const { sendTouch, renderSeconds, countVoices } = await renderKeys();
    await sendTouch('onTouchesDown', C_KEY);
    await sendTouch('onTouchesCancel', C_KEY);
    await renderSeconds(1);
    expect(countVoices()).toBe(0);
  });
});
