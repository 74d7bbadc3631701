// The action that opens or closes a row's automation, shared by its header and its sheet.
import type { MenuAction } from '../controls/ActionList';
import type { OwnerRow } from './timelineRows';
import type { ArrangeEditor } from './useArrangeEditor';

/** A row without lanes offers the parameter picker. */
export function getLanesAction(
  editor: ArrangeEditor,
  { id, stripId, laneCount, isExpanded }: OwnerRow,
): MenuAction {
  if (laneCount === 0)
    return {
      icon: 'automation',
      label: 'Automate',
      onPress: () => editor.setSheet({ kind: 'parameter', stripId }),
    };
  return {
    icon: 'automation',
    label: isExpanded ? 'Hide automation' : 'Show automation',
    onPress: () => editor.toggleLanes(id),
  };
}
