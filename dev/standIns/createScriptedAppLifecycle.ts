// The AppLifecycle stand-in.
import type { AppLifecycle, LifecycleState } from '../../src/platform/AppLifecycle';

export type ScriptedAppLifecycle = AppLifecycle & Readonly<{ emitState(state: LifecycleState): void }>;

export function createScriptedAppLifecycle(): ScriptedAppLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitState: (state) => listeners.forEach((listener) => listener(state)),
  };
}
