// The Keys tab.
import type { ReactElement } from 'react';
import { ProjectGate } from '../features/studio/ProjectGate';
import { StudioScreen } from '../features/studio/StudioScreen';

export function KeysScreen(): ReactElement {
  return (
    <ProjectGate title="Keys" purpose="play the synths">
      <StudioScreen title="Keys" />
    </ProjectGate>
  );
}
