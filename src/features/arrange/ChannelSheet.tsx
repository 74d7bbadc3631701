// One channel: mute and solo, its position in the list, and what can be added to it.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findById } from '../../core/arrays';
import { formatCount } from '../../core/text';
import { useShowTab } from '../../navigation/routes';
import { listChannels, moveChannel, removeChannel } from '../../project/edits/channels';
import { setStripFlag } from '../../project/edits/mixer';
import { getStrip } from '../../project/lookups';
import type { Channel } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { ActionList, type MenuAction } from '../controls/ActionList';
import { BottomSheet } from '../controls/BottomSheet';
import { PropertyRow } from '../controls/PropertyList';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { useOpenProject } from '../studio/useOpenProject';
import { useUndoToast } from '../studio/useUndoToast';
import { getLanesAction } from './lanesAction';
import { SongFigure } from './SongFigure';
import type { ArrangeEditor } from './useArrangeEditor';

type ChannelSheetProps = Readonly<{ channel: Channel; editor: ArrangeEditor; onClose: () => void }>;

export function ChannelSheet({ channel, editor, onClose }: ChannelSheetProps): ReactElement {
  const { id: channelId, mixerChannelId: stripId, name } = channel;
  const { session } = useRuntime();
  const showTab = useShowTab();
  const showUndoToast = useUndoToast();
  const project = useOpenProject((openProject) => openProject);
  const { mute, solo } = getStrip(project, stripId);
  const row = findById(editor.rows, channelId);
  const index = listChannels(project).indexOf(channel);
  const clipIds = project.clips.filter((clip) => clip.channelId === channelId).map(({ id }) => id);
  const moveTo = (toIndex: number): void =>
    void session.applyEdit((draft) => moveChannel(draft, channelId, toIndex));

  function showInMix(): void {
    session.select({ stripId });
    showTab('Mix');
  }

  function deleteChannel(): void {
    if (session.applyEdit((draft) => removeChannel(draft, channelId)).isApplied)
      showUndoToast(`${name} deleted`);
  }

  const items: MenuAction[] = [
    {
      icon: 'add',
      label: 'Add a clip',
      note: 'At the playhead',
      onPress: () => editor.setSheet({ kind: 'add', channelId }),
    },
    ...(row?.kind === 'channel' ? [getLanesAction(editor, row)] : []),
    { icon: 'mix', label: 'Level and effects', note: 'In Mix', onPress: showInMix },
    {
      icon: 'select',
      label: 'Select its clips',
      isDisabled: clipIds.length === 0,
      onPress: () => editor.selectClips(clipIds),
    },
    { icon: 'edit', label: 'Rename', onPress: () => editor.setSheet({ kind: 'rename', channelId }) },
    { icon: 'delete', label: 'Delete channel', onPress: deleteChannel },
  ];
  return (
    <BottomSheet
      overline={`Channel ${index + 1} of ${project.channels.length}`}
      title={name}
      status={formatCount(clipIds.length, 'clip')}
      graphic={<SongFigure width={76} />}
      onClose={onClose}
    >
      <PropertyRow>
        <ToolRow style={styles.tools}>
          <ToolButton
            label="Mute"
            isLatched={mute}
            onPress={() => session.applyEdit((draft) => setStripFlag(draft, stripId, 'mute', !mute))}
          />
          <ToolButton
            label="Solo"
            isLatched={solo}
            onPress={() => session.applyEdit((draft) => setStripFlag(draft, stripId, 'solo', !solo))}
          />
          <ToolButton
            label="Move up"
            icon="up"
            isIconOnly
            isDisabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <ToolButton
            label="Move down"
            icon="down"
            isIconOnly
            isDisabled={index === project.channels.length - 1}
            onPress={() => moveTo(index + 1)}
          />
        </ToolRow>
      </PropertyRow>
      <ActionList items={items} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ tools: { marginVertical: SPACING.xs } });
