// Shows a studio tab's content while a project is open, and otherwise offers to create or open one.
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation, useShowTab } from '../../navigation/routes';
import { useProject, useRuntime } from '../../runtime/RuntimeContext';
import { EmptyState } from '../controls/EmptyState';
import { Screen } from '../controls/Screen';
import { ScreenHeader } from '../controls/ScreenHeader';
import { BarFigure } from './BarFigure';

type ProjectGateProps = Readonly<{
  title: string;
  /** What the tab is for, such as "program a beat". */
  purpose: string;
  /** Mounted afresh for each project. */
  children: ReactNode;
}>;

export function ProjectGate({ title, purpose, children }: ProjectGateProps): ReactElement {
  const navigation = useAppNavigation();
  const showTab = useShowTab();
  const projectId = useProject((project) => project.id);
  const hasProjects = useStore(useRuntime().projects.store, ({ summaries }) => summaries.length > 0);
  if (projectId !== undefined) return <Fragment key={projectId}>{children}</Fragment>;
  return (
    <Screen isTab>
      <ScreenHeader isLarge overline="Tactus" title={title} status="No project open" />
      <EmptyState
        figure={<BarFigure />}
        title="Start with a project"
        message={`${hasProjects ? 'Open a project or create one' : 'Create a project'} to ${purpose}.`}
        action={{
          label: 'New project',
          note: 'Opens in Beat',
          icon: 'add',
          onPress: () => navigation.navigate('NewProject'),
          secondary: hasProjects
            ? { label: 'Open', icon: 'projects', onPress: () => showTab('Projects') }
            : undefined,
        }}
      />
    </Screen>
  );
}
