// Renders the Arrange view at a fixed size, and performs gestures on its canvases.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ArrangeView } from '../../src/features/arrange/ArrangeView';
import { advanceTime, renderWithRuntime } from './renderApp';

/** Eight bars and eight channels are on screen. */
const LAYOUT = { width: 368, height: 557 };
const HEADER_WIDTH = 80;
const BAR_WIDTH = 36;
const ROWS_TOP = 69;
const CHANNEL_HEIGHT = 61;
export const BAR_TICKS = 3840;

export const getPoint = (bar, channelIndex = 0) => ({
  x: HEADER_WIDTH + bar * BAR_WIDTH,
  y: ROWS_TOP + (channelIndex + 0.5) * CHANNEL_HEIGHT,
});
export const getRulerPoint = (bar) => ({ ...getPoint(bar), y: ROWS_TOP - 10 });

export async function renderArrange(runtime, laneAddress?) {
  const view = await renderWithRuntime(
    runtime,
    <ArrangeView laneAddress={laneAddress} onLaneShown={() => undefined} />,
  );
  fireEvent(screen.getByLabelText('Timeline'), 'layout', { nativeEvent: { layout: LAYOUT } });
  await advanceTime();
  return { ...view, runtime, getProject: runtime.session.getProject };
}

function fireGestureEvents(testId, from, ...points) {
  const moves = [from, ...points].map((point) => ({
    state: State.ACTIVE,
    translationX: point.x - from.x,
    translationY: point.y - from.y,
    ...point,
  }));
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...from },
      ...moves,
      { state: State.END, velocityX: 0, velocityY: 0 },
    ]),
  );
}

export async function fireGesture(testId, from, ...points) {
  fireGestureEvents(testId, from, ...points);
  await advanceTime();
}

export async function tapTimeline(point, delayAfterMs?) {
  fireGestureEvents('timeline-tap', point);
  await advanceTime(delayAfterMs);
}

export const dragTimeline = (from, ...points) => fireGesture('timeline-drag', from, ...points);
