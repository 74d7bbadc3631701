// The Mix tab.
import type { ReactElement } from 'react';
import { ProjectGate } from '../features/studio/ProjectGate';
import { StudioScreen } from '../features/studio/StudioScreen';

export function MixScreen(): ReactElement {
  return (
    <ProjectGate title="Mix" purpose="mix its tracks">
      <StudioScreen title="Mix" />
    </ProjectGate>
  );
}
