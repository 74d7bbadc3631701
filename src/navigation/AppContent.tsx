// Everything that the user sees, on a started runtime.
import type { ReactElement } from 'react';
import { ToastHost } from '../features/controls/Toast';
import { useLayout } from '../features/controls/useLayout';
import { ErrorBoundary } from '../features/studio/ErrorBoundary';
import { PlayheadProvider } from '../features/studio/Playhead';
import type { Runtime } from '../runtime/createRuntime';
import { RuntimeContext } from '../runtime/RuntimeContext';
import { FOOTER_HEIGHT, TAB_BAR_HEIGHT } from '../theme/metrics';
import { RootNavigator } from './RootNavigator';

export function AppContent({ runtime }: Readonly<{ runtime: Runtime }>): ReactElement {
  const { isLandscape } = useLayout();

  function saveAndStop(): Promise<boolean> {
    const saving = runtime.saveNow();
    runtime.playback.stop();
    return saving;
  }

  return (
    <RuntimeContext value={runtime}>
      <ErrorBoundary saveWork={saveAndStop}>
        <PlayheadProvider>
          <RootNavigator />
        </PlayheadProvider>
      </ErrorBoundary>
      <ToastHost bottomOffset={FOOTER_HEIGHT + (isLandscape ? 0 : TAB_BAR_HEIGHT)} />
    </RuntimeContext>
  );
}
