// The sheets that add to the song at the playhead: the menu of sources, and the list of patterns.
import type { ReactElement } from 'react';
import { findById } from '../../core/arrays';
import { getTicksPerBar } from '../../core/ticks';
import { useAppNavigation } from '../../navigation/routes';
import { addNamedChannel, addPatternToSong, addSampleToSong } from '../../project/edits/songPlacement';
import { getPatternTicks, isPatternEmpty } from '../../project/lookups';
import type { Pattern } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { MenuSheet, type MenuAction } from '../controls/ActionList';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { formatNumber } from '../controls/parameterText';
import { formatPosition } from '../studio/TransportPosition';
import { useOpenProject } from '../studio/useOpenProject';
import { PatternFigure } from './ClipFigure';
import { SongFigure } from './SongFigure';
import type { ArrangeEditor } from './useArrangeEditor';

/** Without `channelId`, a channel is chosen or added. */
type AddSheetProps = Readonly<{ channelId: string | undefined; editor: ArrangeEditor; onClose: () => void }>;

export function AddSheet({ channelId, editor, onClose }: AddSheetProps): ReactElement {
  const { session, importer, playback } = useRuntime();
  const navigation = useAppNavigation();
  const project = useOpenProject((openProject) => openProject);
  const hasPatterns = !project.patterns.every(isPatternEmpty);

  async function importFile(): Promise<void> {
    const startTick = editor.getInsertionTick();
    const samples = await importer.pickAndImportAudio({ allowsMultiple: channelId === undefined });
    const isSameProject = session.store.getState().project?.id === project.id;
    if (samples.length > 0 && isSameProject)
      editor.createClips((draft) =>
        samples.map((sample) => addSampleToSong(draft, sample, startTick, channelId)),
      );
  }

  function recordAudio(): void {
    playback.setMode('song');
    navigation.navigate('Record', { channelId });
  }

  const items: MenuAction[] = [
    {
      icon: 'beat',
      label: 'Pattern',
      note: hasPatterns ? undefined : 'Make one in Beat or Keys first',
      isDisabled: !hasPatterns,
      onPress: () => editor.setSheet({ kind: 'pattern', channelId }),
    },
    {
      icon: 'library',
      label: 'Library sample',
      onPress: () => editor.setSheet({ kind: 'library', channelId }),
    },
    {
      icon: 'import',
      label: 'Audio file',
      note: 'WAV, AIFF, MP3, FLAC and more',
      onPress: () => void importFile(),
    },
    { icon: 'microphone', label: 'New recording', onPress: recordAudio },
  ];
  const channelItem: MenuAction = {
    icon: 'arrange',
    label: 'Empty channel',
    onPress: () => session.applyEdit((draft) => addNamedChannel(draft, 'Channel')),
  };
  return (
    <MenuSheet
      overline={findById(project.channels, channelId)?.name ?? 'Arrangement'}
      title="Add"
      status={`At ${formatPosition(editor.getInsertionTick(), project.timeSig)}`}
      graphic={<SongFigure width={76} />}
      items={channelId === undefined ? [...items, channelItem] : items}
      onClose={onClose}
    />
  );
}

export function PatternPickerSheet({ channelId, editor, onClose }: AddSheetProps): ReactElement {
  const patterns = useOpenProject((project) => project.patterns);
  const ticksPerBar = useOpenProject((project) => getTicksPerBar(project.timeSig));

  function describeLength(pattern: Pattern): string {
    const barCount = getPatternTicks(pattern) / ticksPerBar;
    return `${formatNumber(barCount, 2)} ${barCount === 1 ? 'bar' : 'bars'}`;
  }

  return (
    <ChoiceSheet
      overline="Add"
      title="Pattern"
      graphic={<SongFigure width={76} />}
      choices={patterns
        .filter((pattern) => !isPatternEmpty(pattern))
        .map((pattern) => ({
          value: pattern.slot,
          label: `Pattern ${pattern.slot}`,
          note: describeLength(pattern),
          trailing: <PatternFigure pattern={pattern} isInRow />,
        }))}
      value={undefined}
      onChange={(slot) =>
        editor.createClips((project) => [
          addPatternToSong(project, slot, editor.getInsertionTick(), channelId),
        ])
      }
      onClose={onClose}
    />
  );
}
