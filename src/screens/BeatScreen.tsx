// The Beat tab. Each of its views renders its own StudioScreen around the shared selector.
import { useState, type ComponentType, type ReactElement } from 'react';
import { BeatSelector, type BeatShortcut, type BeatViewProps } from '../features/beat/BeatSelector';
import { StepsView } from '../features/beat/StepsView';
import { ProjectGate } from '../features/studio/ProjectGate';

const VIEWS = { Steps: StepsView } satisfies Record<string, ComponentType<BeatViewProps>>;
type ViewName = keyof typeof VIEWS;

const VIEW_CHOICES = (Object.keys(VIEWS) as ViewName[]).map((name) => ({ value: name, label: name }));

export function BeatScreen(): ReactElement {
  const [viewName, setViewName] = useState<ViewName>('Steps');
  const SelectedView = VIEWS[viewName];
  const shortcuts: BeatShortcut[] = [];
  return (
    <ProjectGate title="Beat" purpose="program a beat">
      <SelectedView
        selector={
          <BeatSelector
            choices={VIEW_CHOICES}
            value={viewName}
            onChange={setViewName}
            shortcuts={shortcuts}
          />
        }
        menuItems={shortcuts}
      />
    </ProjectGate>
  );
}
