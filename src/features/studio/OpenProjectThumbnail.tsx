// The open project's mark, which follows its edits and its playback.
import type { ReactElement } from 'react';
import { getThumbnailVoices } from '../../project/summary';
import { useBarRatio, usePlayhead } from './Playhead';
import { ProjectThumbnail } from './ProjectThumbnail';
import { useDerivedProjectData, useOpenProject } from './useOpenProject';

export function OpenProjectThumbnail({ size }: Readonly<{ size: number }>): ReactElement {
  const voices = useDerivedProjectData((project) => getThumbnailVoices(project));
  const timeSig = useOpenProject((project) => project.timeSig);
  const barRatio = useBarRatio(usePlayhead(), timeSig);
  return <ProjectThumbnail voices={voices} size={size} barRatio={barRatio} />;
}
