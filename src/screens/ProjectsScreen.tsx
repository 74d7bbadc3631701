// The Projects tab: every project on the phone, and the ways to add one.
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionFooter, type ActionFooterProps } from '../features/controls/ActionFooter';
import { EmptyState } from '../features/controls/EmptyState';
import { Screen } from '../features/controls/Screen';
import { ScreenHeader } from '../features/controls/ScreenHeader';
import { ProjectList } from '../features/projects/ProjectList';
import { BarFigure } from '../features/studio/BarFigure';
import { useAppNavigation } from '../navigation/routes';
import { DEFAULT_TEMPO_BPM } from '../project/defaults';
import { useRuntime } from '../runtime/RuntimeContext';

export function ProjectsScreen(): ReactElement {
  const { projects, packages, messages } = useRuntime();
  const navigation = useAppNavigation();
  const projectCount = useStore(projects.store, ({ summaries }) => summaries.length);
  const [isImporting, setIsImporting] = useState(false);

  async function importPackage(): Promise<void> {
    setIsImporting(true);
    await messages.attempt(packages.pickAndImportPackage(), 'That project could not be imported.');
    setIsImporting(false);
  }

  const footer: ActionFooterProps = {
    label: 'New project',
    note: `${DEFAULT_TEMPO_BPM} BPM · 4/4`,
    icon: 'add',
    onPress: () => navigation.navigate('NewProject'),
    secondary: { label: 'Import', icon: 'import', isBusy: isImporting, onPress: importPackage },
  };

  return (
    <Screen isTab>
      <ScreenHeader
        isLarge
        overline="Tactus"
        title="Projects"
        status={projectCount > 0 ? `${projectCount} on this phone` : 'Nothing here yet'}
        actions={[{ icon: 'settings', label: 'Settings', onPress: () => navigation.navigate('Settings') }]}
      />
      {projectCount > 0 ? (
        <>
          <ProjectList />
          <ActionFooter {...footer} />
        </>
      ) : (
        <EmptyState
          figure={<BarFigure />}
          title="Create your first project"
          message="Start with four beats and build from there. Everything you make stays on this phone."
          action={footer}
        />
      )}
    </Screen>
  );
}
