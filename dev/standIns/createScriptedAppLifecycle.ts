// The AppLifecycle stand-in.
import { createEmitter } from '../../src/core/emitter';
import type { AppLifecycle, LifecycleState } from '../../src/platform/AppLifecycle';

export type ScriptedAppLifecycle = AppLifecycle & Readonly<{ emitState(state: LifecycleState): void }>;

export function createScriptedAppLifecycle(): ScriptedAppLifecycle {
  const { emitEvent, subscribe } = createEmitter<LifecycleState>();
  return { subscribe, emitState: emitEvent };
}
