// The five tools beside the timeline. They follow what is selected.
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { disableLoop, setLoopRange } from '../../project/edits/bars';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { useToastClearance } from '../controls/Toast';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { useLayout } from '../controls/useLayout';
import { useOpenProject } from '../studio/useOpenProject';
import type { ArrangeEditor } from './useArrangeEditor';
import { getNextLoopRange } from './workingRange';

const ROW_HEIGHT = 46;
const COLUMN_WIDTH = 68;

type Tool = ComponentProps<typeof ToolButton>;

export function ArrangeTools({ editor }: Readonly<{ editor: ArrangeEditor }>): ReactElement {
  const { selectedIds, selectedPoint, isSelectingSeveral, isSnapOn, setSheet } = editor;
  const { session, importer } = useRuntime();
  const { margin, isLandscape } = useLayout();
  const isLooping = useOpenProject((project) => project.loopEnabled);
  const isImporting = useStore(importer.store, ({ progress }) => progress !== undefined);
  const [clipId] = selectedIds;
  useToastClearance(isLandscape ? 0 : ROW_HEIGHT);

  function toggleLoop(): void {
    const range = getNextLoopRange(session.getProject(), selectedIds, editor.getPlayheadTick());
    session.applyEdit((project) => (isLooping ? disableLoop(project) : setLoopRange(project, range)));
  }

  function listTools(): Tool[] {
    const add: Tool = {
      icon: 'add',
      label: 'Add',
      isBusy: isImporting,
      onPress: () => setSheet({ kind: 'add' }),
    };
    const select: Tool = {
      icon: 'select',
      label: 'Select several',
      caption: 'Select',
      isLatched: isSelectingSeveral,
      onPress: () => editor.setIsSelectingSeveral(!isSelectingSeveral),
    };
    const snap: Tool = {
      icon: 'nudge',
      label: isSnapOn ? 'Snap on' : 'Snap off',
      onPress: () => editor.setIsSnapOn(!isSnapOn),
    };
    const loop: Tool = { icon: 'loop', label: 'Loop', isLatched: isLooping, onPress: toggleLoop };
    const remove: Tool = { icon: 'delete', label: 'Delete', onPress: editor.removeSelection };
    const inspect = (onPress: () => void): Tool => ({ icon: 'settings', label: 'Inspect', onPress });
    if (selectedPoint)
      return [add, snap, loop, remove, inspect(() => setSheet({ kind: 'point', point: selectedPoint }))];
    if (clipId === undefined)
      return [
        add,
        select,
        snap,
        loop,
        { icon: 'arrange', label: 'Bars', onPress: () => setSheet({ kind: 'bars' }) },
      ];
    return [
      isSelectingSeveral ? select : add,
      { icon: 'split', label: 'Split', onPress: editor.splitSelection },
      { icon: 'duplicate', label: 'Duplicate', onPress: editor.duplicateSelection },
      remove,
      selectedIds.length > 1 ? loop : inspect(() => setSheet({ kind: 'clip', clipId })),
    ];
  }

  return (
    <ToolRow style={isLandscape ? styles.column : [styles.row, { marginHorizontal: margin }]}>
      {listTools().map((tool) => (
        <ToolButton key={tool.icon} {...tool} />
      ))}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, marginVertical: SPACING.xs },
  column: { width: COLUMN_WIDTH, flexDirection: 'column', margin: SPACING.xs },
});
