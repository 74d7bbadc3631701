// What can be done with a whole lane. It also reaches the lane's points without a gesture on the canvas.
import type { ReactElement } from 'react';
import { formatCount } from '../../core/text';
import { getTicksPerBar } from '../../core/ticks';
import { getParameterName, getTargetName } from '../../mixer/parameterGroups';
import { clearLane, getStaticPosition, removeLane } from '../../project/edits/automation';
import type { AutomationLane, Project } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { countPointsUpTo, getLanePosition } from '../../sequencer/automationCurves';
import type { ArrangeEditor } from '../arrange/useArrangeEditor';
import { MenuSheet, type MenuAction } from '../controls/ActionList';
import { Icon } from '../controls/Icon';
import { useOpenProject } from '../studio/useOpenProject';
import { useUndoToast } from '../studio/useUndoToast';

type LaneSheetProps = Readonly<{ lane: AutomationLane; editor: ArrangeEditor; onClose: () => void }>;

export function LaneSheet({ lane, editor, onClose }: LaneSheetProps): ReactElement {
  const { session } = useRuntime();
  const showUndoToast = useUndoToast();
  const project = useOpenProject((openProject) => openProject);
  const name = getParameterName(project, lane);
  const isEmpty = lane.points.length === 0;

  function addPointAtPlayhead(): void {
    const tick = editor.getPlayheadTick();
    const position = getLanePosition(lane.points, tick) ?? getStaticPosition(project, lane);
    editor.addPointAt(lane.id, tick / getTicksPerBar(project.timeSig), position);
  }

  function editPoints(): void {
    const point = {
      laneId: lane.id,
      index: Math.max(0, countPointsUpTo(lane.points, editor.getPlayheadTick()) - 1),
    };
    editor.selectPoint(point);
    editor.setSheet({ kind: 'point', point });
  }

  function applyRemoval(remove: (draft: Project, laneId: string) => void, text: string): void {
    if (session.applyEdit((draft) => remove(draft, lane.id)).isApplied) showUndoToast(text);
  }

  const items: MenuAction[] = [
    { icon: 'add', label: 'Add point', note: 'At the playhead', onPress: addPointAtPlayhead },
    {
      icon: 'edit',
      label: 'Edit points',
      note: isEmpty ? 'No points yet' : 'Position, value and shape',
      isDisabled: isEmpty,
      onPress: editPoints,
    },
    {
      icon: 'close',
      label: 'Clear points',
      note: 'Keeps the lane',
      isDisabled: isEmpty,
      onPress: () => applyRemoval(clearLane, `${name} cleared`),
    },
    { icon: 'delete', label: 'Delete lane', onPress: () => applyRemoval(removeLane, `${name} lane deleted`) },
  ];
  return (
    <MenuSheet
      overline={getTargetName(project, lane.targetId)}
      title={name}
      status={formatCount(lane.points.length, 'point')}
      graphic={<Icon name="automation" size={52} />}
      items={items}
      onClose={onClose}
    />
  );
}
