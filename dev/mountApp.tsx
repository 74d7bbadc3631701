// Hands the browser's ports and a phone's safe-area insets to the app.
import type { ReactElement } from 'react';
import { AppRegistry, useWindowDimensions, type RootTag } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { App } from '../App';
import type { Ports } from '../src/platform/Ports';
import { createPreviewPorts } from './preview/createPreviewPorts';
import { followFontSize } from './preview/followFontSize';

const SHORTEST_NOTCHED_PHONE = 740;
const PORTRAIT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };
const SMALL_PHONE_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

function getInsets(width: number, height: number): EdgeInsets {
  if (Math.max(width, height) < SHORTEST_NOTCHED_PHONE) return SMALL_PHONE_INSETS;
  return width > height ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
}

function Preview({ ports }: Readonly<{ ports: Ports }>): ReactElement {
  const { width, height } = useWindowDimensions();
  return <App ports={ports} safeAreaInsets={getInsets(width, height)} />;
}

/** A browser sends a click to whatever lies under a lifted finger, even a sheet that the same touch has just opened. */
function suppressStrayClicks(): void {
  const findModal = (event: Event): Element | null => (event.target as Element).closest('[aria-modal]');
  let pressedModal: Element | null = null;
  addEventListener('pointerdown', (event) => (pressedModal = findModal(event)), true);
  addEventListener(
    'click',
    (event) => {
      const isFromTouch = event.isTrusted && (event as PointerEvent).pointerType === 'touch';
      if (isFromTouch && findModal(event) !== pressedModal) event.stopPropagation();
    },
    true,
  );
}

export async function mountApp(root: HTMLElement): Promise<void> {
  const ports = await createPreviewPorts();
  suppressStrayClicks();
  followFontSize();
  AppRegistry.registerComponent('Tactus', () => Preview);
  // react-native-web takes an element where React Native takes a view's number.
  AppRegistry.runApplication('Tactus', { rootTag: root as unknown as RootTag, initialProps: { ports } });
}
