// Keeps a tab that is not selected from re-rendering on each edit.
// The navigator's freezeOnBlur is not used: with two suspended tabs, React 19 can retry them in an endless loop
// (react-native-screens issue 2971).
import { useNavigationState } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SessionSnapshotContext, useRuntime, useSession } from '../runtime/RuntimeContext';

type PauseOnBlurProps = Readonly<{ routeKey: string; children: ReactNode }>;

export function PauseOnBlur({ routeKey, children }: PauseOnBlurProps): ReactElement {
  const { session } = useRuntime();
  // The selected tab stays current under a stacked screen, because a back swipe uncovers it before it has focus.
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const projectId = useSession(({ project }) => project?.id);
  // A snapshot never outlives its project, because effects in the tab call services about the open one.
  const snapshot = useMemo(
    () =>
      isSelected || projectId === undefined
        ? undefined
        : { state: session.store.getState(), selection: session.selection.getState() },
    [isSelected, projectId, session],
  );
  return <SessionSnapshotContext value={snapshot}>{children}</SessionSnapshotContext>;
}
