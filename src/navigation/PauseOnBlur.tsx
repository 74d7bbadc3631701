// Keeps a tab that is not focused from re-rendering on each edit.
// The navigator's freezeOnBlur is not used: with two suspended tabs, React 19 can retry them in an endless loop
// (react-native-screens issue 2971).
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SessionSnapshotContext, useRuntime, useSession } from '../runtime/RuntimeContext';

export function PauseOnBlur({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const { session } = useRuntime();
  const isFocused = useIsFocused();
  const projectId = useSession(({ project }) => project?.id);
  // A snapshot never outlives its project, because effects in the tab call services about the open one.
  const snapshot = useMemo(
    () =>
      isFocused || projectId === undefined
        ? undefined
        : { state: session.store.getState(), selection: session.selection.getState() },
    [isFocused, projectId, session],
  );
  return <SessionSnapshotContext value={snapshot}>{children}</SessionSnapshotContext>;
}
