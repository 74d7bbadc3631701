// React's access to the runtime. A selector must return a stable value: wrap one that builds an object in useShallow.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Project } from '../project/schema';
import type { Runtime } from './createRuntime';
import type { SessionState } from './session/createSession';
import type { Selection } from './session/selection';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside a RuntimeContext provider');
  return runtime;
}

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useRuntime().session.store, selector);
}

/** Returns undefined while no project is open. */
export function useProject<Value>(selector: (project: Project) => Value): Value | undefined {
  return useSession(({ project }) => project && selector(project));
}

export function useSelection<Value>(selector: (selection: Selection) => Value): Value {
  return useStore(useRuntime().session.selection, selector);
}
