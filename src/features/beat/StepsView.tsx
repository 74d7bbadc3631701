// Beat's step sequencer: the pattern slots, the track overview, the selected track's steps and their sheets.
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStepsPerBar } from '../../core/ticks';
import { useAppNavigation } from '../../navigation/routes';
import { findKitOfPad, isPatternEmpty } from '../../project/lookups';
import { useSelection } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import type { MenuAction } from '../controls/ActionList';
import { useAddToSong } from '../arrange/useAddToSong';
import { EmptyState } from '../controls/EmptyState';
import { useLayout } from '../controls/useLayout';
import { AddInstrumentSheet } from '../keys/AddInstrumentSheet';
import { StudioScreen } from '../studio/StudioScreen';
import { useNoteRecording } from '../studio/useNoteRecording';
import { useOpenProject } from '../studio/useOpenProject';
import { usePatternSlot, useSelectedPattern, useTrack } from '../studio/useSelectedPattern';
import { useSelectStripOnFocus } from '../studio/useSelectStripOnFocus';
import { AddTrackSheet } from './AddTrackSheet';
import { getBar } from './barLayout';
import type { BeatViewProps } from './BeatSelector';
import { FactoryKitSheet } from './FactoryKitSheet';
import { PatternActionsSheet } from './PatternActionsSheet';
import { PatternFields } from './PatternFields';
import { PATTERN_GRID_WIDTH, PatternSelector } from './PatternSelector';
import { PatternStatus } from './PatternStatus';
import { StepEditorSheet } from './StepEditorSheet';
import { StepGrid } from './StepGrid';
import { TrackBar } from './TrackBar';
import { TrackListSheet } from './TrackListSheet';
import { TrackOverview } from './TrackOverview';

type OpenSheet = Readonly<
  | { kind: 'step'; index: number }
  | { kind: 'pattern'; slot: number }
  | { kind: 'tracks' | 'addTrack' | 'addInstrument' | 'kit' }
>;

export function StepsView({ selector, menuItems }: BeatViewProps): ReactElement {
  const navigation = useAppNavigation();
  const { isLandscape, isSmallLandscape, margin } = useLayout();
  const slot = usePatternSlot();
  const trackId = useSelection((selection) => selection.trackId);
  const selectedKitId = useSelection((selection) => selection.kitId);
  const kitId =
    useTrack(trackId ?? '', (track, project) => findKitOfPad(project, track.sourceId)?.id) ?? selectedKitId;
  const addToSong = useAddToSong(slot);
  const record = useNoteRecording(
    useTrack(trackId ?? '', (track) => (track.kind === 'instrument' ? track.sourceId : undefined)),
  );
  useSelectStripOnFocus(useTrack(trackId ?? '', (track) => track.sourceId));
  const isEmpty = useSelectedPattern(isPatternEmpty);
  const timeSig = useOpenProject((project) => project.timeSig);
  const lengthSteps = useSelectedPattern((pattern) => pattern.lengthSteps);
  const [barIndex, setBarIndex] = useState(0);
  const [sheet, setSheet] = useState<OpenSheet>();
  const bar = useMemo(() => getBar(timeSig, lengthSteps, barIndex), [timeSig, lengthSteps, barIndex]);

  const closeSheet = (): void => setSheet(undefined);
  const showAddTrack = (): void => setSheet({ kind: 'addTrack' });
  const showPatternActions = useCallback(
    (pressedSlot: number) => setSheet({ kind: 'pattern', slot: pressedSlot }),
    [],
  );
  const editStep = useCallback(
    (index: number) => {
      setBarIndex(Math.floor(index / getStepsPerBar(timeSig)));
      setSheet({ kind: 'step', index });
    },
    [timeSig],
  );

  const ownMenuItems: MenuAction[] = [
    {
      icon: 'duplicate',
      label: 'Edit pattern',
      note: 'Copy, paste, double or clear',
      onPress: () => showPatternActions(slot),
    },
    { icon: 'beat', label: 'Change kit', onPress: () => setSheet({ kind: 'kit' }) },
  ];
  const patternSelector = <PatternSelector onShowActions={showPatternActions} />;
  const overview = <TrackOverview bar={bar} onSelectBar={setBarIndex} />;

  function renderTracks(selectedTrackId: string): ReactElement {
    const trackBar = (
      <TrackBar
        trackId={selectedTrackId}
        onShowTracks={() => setSheet({ kind: 'tracks' })}
        onAddTrack={showAddTrack}
      />
    );
    const grid = <StepGrid trackId={selectedTrackId} bar={bar} onEditStep={editStep} />;
    return isLandscape ? (
      <View style={[styles.panels, styles.landscapePanels, { paddingLeft: margin }]}>
        <View style={styles.overviewRow}>
          {overview}
          <View style={styles.patternColumn}>
            {patternSelector}
            <PatternStatus />
          </View>
        </View>
        <View style={[styles.columns, isSmallLandscape && styles.closeColumns]}>
          <View style={styles.fill}>{trackBar}</View>
          <View style={styles.landscapeFields}>
            <PatternFields />
          </View>
        </View>
        {grid}
      </View>
    ) : (
      <View style={[styles.panels, { paddingHorizontal: margin }]}>
        {overview}
        {trackBar}
        {grid}
        <PatternFields />
      </View>
    );
  }

  return (
    <StudioScreen
      title={`Pattern ${slot}`}
      status={<PatternStatus />}
      actions={[
        { icon: 'microphone', label: 'Record audio', onPress: () => navigation.navigate('Record') },
        addToSong,
      ]}
      selector={selector}
      record={record}
      hintId={isEmpty ? undefined : 'steps'}
      menuItems={[...menuItems, ...ownMenuItems]}
    >
      {!isLandscape && <View style={styles.patternRow}>{patternSelector}</View>}
      {trackId === undefined ? (
        <EmptyState
          title="No tracks yet"
          message="Add a track for a pad or an instrument, then tap its steps."
          action={{ label: 'Add track', note: `To pattern ${slot}`, icon: 'add', onPress: showAddTrack }}
        />
      ) : (
        renderTracks(trackId)
      )}
      {sheet?.kind === 'step' && trackId !== undefined && (
        <StepEditorSheet
          trackId={trackId}
          index={sheet.index}
          bar={bar}
          onSelectStep={editStep}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'pattern' && <PatternActionsSheet slot={sheet.slot} onClose={closeSheet} />}
      {sheet?.kind === 'tracks' && (
        <TrackListSheet trackId={trackId} onAddTrack={showAddTrack} onClose={closeSheet} />
      )}
      {sheet?.kind === 'addTrack' && (
        <AddTrackSheet onAddInstrument={() => setSheet({ kind: 'addInstrument' })} onClose={closeSheet} />
      )}
      {sheet?.kind === 'addInstrument' && <AddInstrumentSheet onClose={closeSheet} />}
      {sheet?.kind === 'kit' && kitId !== undefined && <FactoryKitSheet kitId={kitId} onClose={closeSheet} />}
    </StudioScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  patternRow: { paddingTop: SPACING.xs },
  panels: { flex: 1, gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.xxs },
  landscapePanels: { paddingTop: 0, paddingRight: SPACING.xs },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  closeColumns: { gap: SPACING.xs },
  overviewRow: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  patternColumn: { width: PATTERN_GRID_WIDTH, paddingTop: SPACING.xxs, gap: SPACING.xs },
  landscapeFields: { flex: 1.3 },
});
