// The Projects tab: every project on the phone, and the ways to add one.
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionFooter, type ActionFooterProps } from '../features/controls/ActionFooter';
import { MenuSheet } from '../features/controls/ActionList';
import { EmptyState } from '../features/controls/EmptyState';
import { Screen } from '../features/controls/Screen';
import { ScreenHeader } from '../features/controls/ScreenHeader';
import { TextButton } from '../features/controls/TextButton';
import { ProjectList } from '../features/projects/ProjectList';
import { BarFigure } from '../features/studio/BarFigure';
import { useAppNavigation, useShowTab } from '../navigation/routes';
import { DEFAULT_TEMPO_BPM } from '../project/defaults';
import { useRuntime } from '../runtime/RuntimeContext';

export function ProjectsScreen(): ReactElement {
  const { projects, packages, playback, messages } = useRuntime();
  const navigation = useAppNavigation();
  const projectCount = useStore(projects.store, ({ summaries }) => summaries.length);
  const [isImporting, setIsImporting] = useState(false);
  const [isOpeningDemo, setIsOpeningDemo] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const showTab = useShowTab();

  async function importPackage(): Promise<void> {
    setIsImporting(true);
    await messages.reportRejection(packages.pickAndImportPackage(), 'That project could not be imported.');
    setIsImporting(false);
  }

  async function openDemoSong(): Promise<void> {
    setIsOpeningDemo(true);
    const projectId = await messages.reportRejection(
      projects.openDemoProject(),
      'The demo song could not be opened.',
    );
    setIsOpeningDemo(false);
    if (projectId === undefined) return;
    playback.setMode('song');
    showTab('Arrange');
  }

  const demoAction = {
    icon: 'play',
    label: 'Open the demo song',
    isDisabled: isOpeningDemo,
    onPress: openDemoSong,
  } as const;
  const libraryAction = {
    icon: 'library',
    label: 'Library',
    onPress: () => navigation.navigate('Library'),
  } as const;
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
        actions={[
          libraryAction,
          { icon: 'settings', label: 'Settings', onPress: () => navigation.navigate('Settings') },
          { icon: 'more', label: 'More', onPress: () => setIsMenuOpen(true) },
        ]}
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
        >
          <TextButton {...demoAction} isBusy={isOpeningDemo} />
        </EmptyState>
      )}
      {isMenuOpen && (
        <MenuSheet
          overline="Tactus"
          title="Projects"
          items={[
            { ...libraryAction, note: 'Samples and kits' },
            { ...demoAction, note: 'A finished track to play and take apart' },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
