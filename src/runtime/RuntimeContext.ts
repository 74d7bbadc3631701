// React's access to the runtime. A selector must return a stable value: wrap one that builds an object in useShallow.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Project } from '../project/schema';
import type { Runtime } from './createRuntime';
import type { SessionState } from './session/createSession';
import type { Selection } from './session/selection';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export type SessionSnapshot = Readonly<{ state: SessionState; selection: Selection }>;

/** While it holds a snapshot, the session hooks below it select from that, so an edit re-renders nothing there. */
export const SessionSnapshotContext = createContext<SessionSnapshot | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside a RuntimeContext provider');
  return runtime;
}

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  const snapshot = useContext(SessionSnapshotContext);
  return useStore(useRuntime().session.store, (state) => selector(snapshot?.state ?? state));
}

/** Returns undefined while no project is open. */
export function useProject<Value>(selector: (project: Project) => Value): Value | undefined {
  return useSession(({ project }) => project && selector(project));
}

export function useSelection<Value>(selector: (selection: Selection) => Value): Value {
  const snapshot = useContext(SessionSnapshotContext);
  return useStore(useRuntime().session.selection, (selection) => selector(snapshot?.selection ?? selection));
}
