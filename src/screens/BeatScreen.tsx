// The Beat tab. Each of its views renders its own StudioScreen around the shared selector.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { BeatSelector, type BeatShortcut, type BeatViewProps } from '../features/beat/BeatSelector';
import { StepsView } from '../features/beat/StepsView';
import { PadsView } from '../features/pads/PadsView';
import { NotesView } from '../features/pianoRoll/NotesView';
import { ProjectGate } from '../features/studio/ProjectGate';
import { useAppNavigation, type BeatViewName, type TabRoutes } from '../navigation/routes';

const VIEWS: Readonly<Record<BeatViewName, ComponentType<BeatViewProps>>> = {
  Steps: StepsView,
  Pads: PadsView,
  Notes: NotesView,
};

const VIEW_CHOICES = (Object.keys(VIEWS) as BeatViewName[]).map((name) => ({ value: name, label: name }));

export function BeatScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Beat'>): ReactElement {
  const viewName = route.params?.view ?? 'Steps';
  const SelectedView = VIEWS[viewName];
  const { navigate } = useAppNavigation();
  const shortcuts: BeatShortcut[] = [
    { icon: 'hum', label: 'Idea Rec', onPress: () => navigate('IdeaRec') },
    { icon: 'generate', label: 'Beat DNA', onPress: () => navigate('BeatDna') },
  ];
  return (
    <ProjectGate title="Beat" purpose="program a beat">
      <SelectedView
        selector={
          <BeatSelector
            choices={VIEW_CHOICES}
            value={viewName}
            onChange={(view) => navigation.setParams({ view })}
            shortcuts={shortcuts}
          />
        }
        menuItems={shortcuts}
      />
    </ProjectGate>
  );
}
