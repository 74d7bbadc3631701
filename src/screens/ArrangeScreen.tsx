// The Arrange tab.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ArrangeView } from '../features/arrange/ArrangeView';
import { ProjectGate } from '../features/studio/ProjectGate';
import type { TabRoutes } from '../navigation/routes';
import { useProject } from '../runtime/RuntimeContext';

export function ArrangeScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Arrange'>): ReactElement {
  // Another project starts with its own selection, zoom and scroll position.
  const projectId = useProject((project) => project.id);
  return (
    <ProjectGate title="Arrange" purpose="arrange a song">
      <ArrangeView
        key={projectId}
        laneAddress={route.params?.laneAddress}
        onLaneShown={() => navigation.setParams({ laneAddress: undefined })}
      />
    </ProjectGate>
  );
}
