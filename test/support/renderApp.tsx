// Renders the app, or one component with the app's providers, on a test runtime.
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';
import { Dimensions, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PlayheadProvider } from '../../src/features/studio/Playhead';
import { AppContent } from '../../src/navigation/AppContent';
import type { Runtime } from '../../src/runtime/createRuntime';
import { RuntimeContext } from '../../src/runtime/RuntimeContext';
import type { TestRuntime } from './createTestRuntime';

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
/** Longer than any transition. */
const SETTLE_MS = 500;
const DISPLAY_FRAME_MS = 16;
const FRAMES_PER_MS = 48;

beforeEach(() => Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW }));
afterEach(() => jest.useRealTimers());

/** Runs timers, animations and the promises that they start. */
export async function advanceTime(milliseconds = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // Jest runs the app as iOS, which reports when a hidden modal has gone. React Native's mock does not.
  const hiddenModal = screen.UNSAFE_queryAllByType(Modal).find((modal) => !modal.props.visible);
  if (!hiddenModal) return;
  act(() => hiddenModal.props.onDismiss());
  await advanceTime();
}

/** Runs the real engine and the interface together, a display frame at a time. Returns the left output. */
export async function playAudio({ host }: TestRuntime, seconds: number) {
  const samples: number[] = [];
  for (let elapsedMs = 0; elapsedMs < 1000 * seconds; elapsedMs += DISPLAY_FRAME_MS) {
    await advanceTime(DISPLAY_FRAME_MS);
    act(() => void samples.push(...host.renderFrames(DISPLAY_FRAME_MS * FRAMES_PER_MS)[0]));
  }
  return Float32Array.from(samples);
}

/** Switches to fake timers, so create the runtime first. `getCommitCount` counts React commits. */
async function renderCounted(element: ReactElement) {
  // Reanimated finishes its own set-up on a real frame.
  await new Promise(requestAnimationFrame);
  jest.useFakeTimers();
  let commitCount = 0;
  render(
    <Profiler id="app" onRender={() => (commitCount += 1)}>
      <GestureHandlerRootView>{element}</GestureHandlerRootView>
    </Profiler>,
  );
  await advanceTime();
  return { getCommitCount: () => commitCount };
}

export function renderApp(runtime: Runtime) {
  return renderCounted(<AppContent runtime={runtime} />);
}

export function renderWithRuntime(runtime: Runtime, element: ReactElement) {
  return renderCounted(
    <RuntimeContext value={runtime}>
      <PlayheadProvider>
        <NavigationContainer>{element}</NavigationContainer>
      </PlayheadProvider>
    </RuntimeContext>,
  );
}

/** Presses the last element with this label, which is the one in the topmost sheet. */
export async function press(label: string | RegExp) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1)!);
  await advanceTime();
}

/** Runs a screen reader's action, such as `activate`, `longpress` or `increment`. */
export async function performAction(label: string | RegExp, actionName: string) {
  fireEvent(screen.getAllByLabelText(label).at(-1)!, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
