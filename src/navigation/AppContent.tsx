// Everything that the user sees, on a started runtime.
import { useState, type ReactElement } from 'react';
import { ToastHost } from '../features/controls/Toast';
import { useLayout } from '../features/controls/useLayout';
import { ErrorBoundary } from '../features/studio/ErrorBoundary';
import { PlayheadProvider } from '../features/studio/Playhead';
import type { Runtime } from '../runtime/createRuntime';
import { RuntimeContext } from '../runtime/RuntimeContext';
import { FOOTER_HEIGHT, TAB_BAR_HEIGHT } from '../theme/metrics';
import { RootNavigator } from './RootNavigator';

const SCREENS_WITH_TAB_BAR = ['Tabs', 'Effect'];

export function AppContent({ runtime }: Readonly<{ runtime: Runtime }>): ReactElement {
  const { isLandscape } = useLayout();
  const [screenName, setScreenName] = useState('Tabs');
  const hasTabBar = !isLandscape && SCREENS_WITH_TAB_BAR.includes(screenName);

  function saveAndStop(): Promise<boolean> {
    const saving = runtime.saveNow();
    runtime.playback.stop();
    return saving;
  }

  return (
    <RuntimeContext value={runtime}>
      <ErrorBoundary saveWork={saveAndStop}>
        <PlayheadProvider>
          <RootNavigator onScreenChange={setScreenName} />
        </PlayheadProvider>
      </ErrorBoundary>
      <ToastHost bottomOffset={FOOTER_HEIGHT + (hasTabBar ? TAB_BAR_HEIGHT : 0)} />
    </RuntimeContext>
  );
}
