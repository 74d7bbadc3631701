// The Keys tab.
import type { ReactElement } from 'react';
import { KeysView } from '../features/keys/KeysView';
import { ProjectGate } from '../features/studio/ProjectGate';

export function KeysScreen(): ReactElement {
  return (
    <ProjectGate title="Keys" purpose="play the synths">
      <KeysView />
    </ProjectGate>
  );
}
