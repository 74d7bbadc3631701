// The projects, most recently changed first.
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { findById } from '../../core/arrays';
import { useShowTab } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { RULE_WIDTH } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { useLayout } from '../controls/useLayout';
import { ProjectActions, type ProjectDialog } from './ProjectActions';
import { ProjectRow } from './ProjectRow';

/** FlashList would otherwise keep the first row in view, and hide a new project above it. */
const FOLLOW_TOP = { disabled: true };

export function ProjectList(): ReactElement {
  const styles = useStyles();
  const { axis } = useLayout();
  const { projects, messages } = useRuntime();
  const showTab = useShowTab();
  const summaries = useStore(projects.store, (state) => state.summaries);
  const [dialog, setDialog] = useState<ProjectDialog>();
  const [busyProjectId, setBusyProjectId] = useState<string>();
  const dialogSummary = findById(summaries, dialog?.projectId);

  async function runTask<Result>(projectId: string, call: Promise<Result>): Promise<Result | undefined> {
    setBusyProjectId(projectId);
    const result = await messages.reportRejection(call);
    setBusyProjectId((current) => (current === projectId ? undefined : current));
    return result;
  }

  function openProject(projectId: string): void {
    void runTask(
      projectId,
      projects.openProject(projectId).then(() => showTab('Beat')),
    );
  }

  return (
    <View style={styles.list}>
      <View style={[styles.axis, { left: axis }]} />
      <FlashList
        data={summaries}
        keyExtractor={(summary) => summary.id}
        maintainVisibleContentPosition={FOLLOW_TOP}
        renderItem={({ item }) => (
          <ProjectRow
            summary={item}
            isBusy={item.id === busyProjectId}
            onOpen={openProject}
            onShowActions={(projectId) => setDialog({ kind: 'menu', projectId })}
          />
        )}
      />
      {dialog && dialogSummary && (
        <ProjectActions
          kind={dialog.kind}
          summary={dialogSummary}
          onNavigate={setDialog}
          onOpen={openProject}
          runTask={runTask}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1 },
  axis: { position: 'absolute', top: 0, bottom: 0, width: RULE_WIDTH, backgroundColor: colors.border },
}));
