import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, renderWithRuntime } from '../../../../test/support/renderApp';
import { MixScreen } from '../../../screens/MixScreen';
import { SCALE_WIDTH } from '../mixerMetrics';

/** The width of renderWithRuntime's window. */
const WINDOW_WIDTH = 390;

/** Returns the distances from the window's edges to the first and the last strip. */
async function measureStrips(gestureInsets, frame = { x: 0, width: WINDOW_WIDTH }) {
  View.prototype.measureInWindow.mockImplementation((callback) => callback(frame.x, 0, frame.width, 400));
  const runtime = await createTestStudio({ engine: 'silent' });
  runtime.ports.appWindow.state.gestureInsets = gestureInsets;
  await renderWithRuntime(runtime, <MixScreen />);
  fireEvent(screen.getByTestId('strip-frame'), 'layout', {
    nativeEvent: { layout: { ...frame, height: 400 } },
  });
  await advanceTime();
  const { marginLeft, marginRight, paddingRight } = StyleSheet.flatten(
    screen.getByTestId('strips').props.style,
  );
  return {
    left: frame.x + marginLeft + SCALE_WIDTH,
    right: WINDOW_WIDTH - frame.x - frame.width + marginRight + paddingRight,
  };
}

test('no fader lies in the insets of the back gesture', async () => {
  expect(await measureStrips({ left: 40, right: 40 })).toEqual({ left: 40, right: 40 });
});

test('a phone without edge gestures gives the strips the whole width', async () => {
  expect(await measureStrips({ left: 0, right: 0 })).toEqual({ left: SCALE_WIDTH, right: 8 });
});

test('strips between a rail and a side panel lose no width', async () => {
  const distances = await measureStrips({ left: 40, right: 40 }, { x: 60, width: WINDOW_WIDTH - 360 });
  expect(distances).toEqual({ left: 60 + SCALE_WIDTH, right: 308 });
});
