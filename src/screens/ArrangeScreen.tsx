// The Arrange tab.
import type { ReactElement } from 'react';
import { ProjectGate } from '../features/studio/ProjectGate';
import { StudioScreen } from '../features/studio/StudioScreen';

export function ArrangeScreen(): ReactElement {
  return (
    <ProjectGate title="Arrange" purpose="arrange a song">
      <StudioScreen title="Arrange" />
    </ProjectGate>
  );
}
