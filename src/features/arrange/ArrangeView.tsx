// The Arrange tab's content: the timeline with its tools and sheets, or the empty song.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../core/text';
import { convertTicksToSeconds, getTicksPerBar } from '../../core/ticks';
import { useAppNavigation } from '../../navigation/routes';
import { getSongTicks } from '../../project/lookups';
import type { ParameterAddress, Project } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { MenuAction } from '../controls/ActionList';
import { EmptyState } from '../controls/EmptyState';
import { useLayout } from '../controls/useLayout';
import { useZoomMenu } from '../controls/useZoomMenu';
import { formatMinutes } from '../projects/projectText';
import { StudioScreen } from '../studio/StudioScreen';
import { useOpenProject } from '../studio/useOpenProject';
import { ArrangeSheets } from './ArrangeSheets';
import { ArrangeTools } from './ArrangeTools';
import { useClipSketches } from './clipSketches';
import { SongFigure } from './SongFigure';
import { Timeline } from './Timeline';
import { useArrangeEditor } from './useArrangeEditor';

function describeSong(project: Project): string {
  const songTicks = getSongTicks(project);
  if (songTicks === 0) return 'No clips yet';
  const barCount = Math.ceil(songTicks / getTicksPerBar(project.timeSig));
  return `${formatCount(barCount, 'bar')} · ${formatMinutes(convertTicksToSeconds(songTicks, project.tempo))}`;
}

type ArrangeViewProps = Readonly<{
  /** A parameter whose lane is to be shown. `onLaneShown` follows. */
  laneAddress: ParameterAddress | undefined;
  onLaneShown: () => void;
}>;

export function ArrangeView({ laneAddress, onLaneShown }: ArrangeViewProps): ReactElement {
  const { playback, importer } = useRuntime();
  const navigation = useAppNavigation();
  const { isLandscape, isCompactHeight } = useLayout();
  const editor = useArrangeEditor();
  const { zoomRef, zoomItems } = useZoomMenu();
  const sketches = useClipSketches();
  const songStatus = useOpenProject(describeSong);
  const hasClips = useOpenProject(({ clips }) => clips.length > 0);
  const isEmpty = useOpenProject(
    ({ channels, automationLanes }) => channels.length + automationLanes.length === 0,
  );
  const importPercent = useStore(
    importer.store,
    ({ progress }) => progress && Math.round(100 * progress.ratio),
  );

  // An empty song has nothing to play, so the transport stays on the pattern until the first clip.
  useFocusEffect(
    useCallback(() => {
      if (hasClips && playback.store.getState().phase === 'stopped') playback.setMode('song');
    }, [playback, hasClips]),
  );

  const showLane = useEffectEvent((address: ParameterAddress) => {
    editor.showLane(address);
    onLaneShown();
  });
  useEffect(() => laneAddress && showLane(laneAddress), [laneAddress]);

  function openRecord(): void {
    const startTick = editor.getInsertionTick();
    playback.stop();
    playback.seek(startTick);
    playback.setMode('song');
    navigation.navigate('Record');
  }

  const menuItems: MenuAction[] = [
    {
      icon: 'automation',
      label: 'Automate',
      note: 'Any parameter',
      onPress: () => editor.setSheet({ kind: 'parameter' }),
    },
    ...(isEmpty ? [] : zoomItems),
    ...(importPercent === undefined
      ? []
      : [{ icon: 'close' as const, label: 'Cancel import', onPress: importer.cancelImport }]),
  ];

  return (
    <StudioScreen
      title={isLandscape ? 'Arrange' : 'Arrangement'}
      status={importPercent === undefined ? songStatus : `Importing · ${importPercent}%`}
      actions={[
        { icon: 'microphone', label: 'Record audio', onPress: openRecord },
        { icon: 'export', label: 'Export', onPress: () => navigation.navigate('Export') },
      ]}
      menuItems={menuItems}
      hintId={hasClips ? 'timeline' : undefined}
      record={{ label: 'Record at the playhead', isArmed: false, onPress: openRecord }}
    >
      {isEmpty ? (
        <EmptyState
          figure={<SongFigure width={isCompactHeight ? 200 : 280} />}
          title="Build your song"
          message="Lay patterns, samples and recordings out on channels, from the intro to the last bar."
          action={{
            label: 'Add a clip',
            note: 'Pattern, sample or recording',
            icon: 'add',
            isBusy: importPercent !== undefined,
            onPress: () => editor.setSheet({ kind: 'add' }),
          }}
        />
      ) : (
        <View style={[styles.content, isLandscape && styles.landscapeContent]}>
          <Timeline ref={zoomRef} editor={editor} sketches={sketches} />
          <ArrangeTools editor={editor} />
        </View>
      )}
      <ArrangeSheets editor={editor} sketches={sketches} />
    </StudioScreen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, landscapeContent: { flexDirection: 'row' } });
