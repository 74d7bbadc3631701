// Beat's Notes view: the selected track in the Piano Roll, with its tools.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findById } from '../../core/arrays';
import { defineChoice } from '../../core/parameters';
import { formatPitch } from '../../core/pitches';
import { formatCount } from '../../core/text';
import { TICKS_PER_STEP } from '../../core/ticks';
import { doublePattern, canDoublePattern } from '../../project/edits/patterns';
import { getTrackName } from '../../project/lookups';
import type { Pattern, Track } from '../../project/schema';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { AddTrackSheet } from '../beat/AddTrackSheet';
import type { BeatViewProps } from '../beat/BeatSelector';
import { TrackListSheet } from '../beat/TrackListSheet';
import type { MenuAction } from '../controls/ActionList';
import { EmptyState } from '../controls/EmptyState';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { useLayout } from '../controls/useLayout';
import { useZoomMenu } from '../controls/useZoomMenu';
import { ValueField } from '../controls/ValueField';
import { AddInstrumentSheet } from '../keys/AddInstrumentSheet';
import { StudioScreen } from '../studio/StudioScreen';
import { useNoteRecording } from '../studio/useNoteRecording';
import { useSelectedPattern } from '../studio/useSelectedPattern';
import { useSelectStripOnFocus } from '../studio/useSelectStripOnFocus';
import { useOpenProject } from '../studio/useOpenProject';
import { SNAP_TICKS } from './noteChanges';
import { NoteEditSheet } from './NoteEditSheet';
import { PianoRoll } from './PianoRoll';
import type { RollTool } from './rollDrag';
import { useNoteEditor, type NoteEditor } from './useNoteEditor';

const SNAP_VALUES: readonly number[] = Object.values(SNAP_TICKS);
const SNAP = defineChoice('snap', 'Snap', Object.keys(SNAP_TICKS), SNAP_VALUES.indexOf(TICKS_PER_STEP));

function describeSelection({ shownNotes, selectedNotes }: NoteEditor): string {
  const [note] = selectedNotes;
  if (note) return `${selectedNotes.length > 1 ? selectedNotes.length : formatPitch(note.pitch)} selected`;
  return shownNotes.length > 0 ? formatCount(shownNotes.length, 'note') : 'Tap to draw';
}

type TrackNotesProps = BeatViewProps &
  Readonly<{
    pattern: Pattern;
    track: Track;
    snapIndex: number;
    onSnapChange: (index: number) => void;
    onShowTracks: () => void;
  }>;

function TrackNotes({
  pattern,
  track,
  snapIndex,
  onSnapChange,
  onShowTracks,
  selector,
  menuItems,
}: TrackNotesProps): ReactElement {
  const { session } = useRuntime();
  const { isLandscape, margin } = useLayout();
  const record = useNoteRecording(track.sourceId);
  useSelectStripOnFocus(track.sourceId);
  const trackName = useOpenProject((project) => getTrackName(project, track));
  const [tool, setTool] = useState<RollTool>('draw');
  const [isEditing, setIsEditing] = useState(false);
  const editor = useNoteEditor(pattern, track, SNAP_VALUES[snapIndex] ?? TICKS_PER_STEP);
  const { zoomRef, zoomItems } = useZoomMenu();
  const hasSelection = editor.selectedNotes.length > 0;
  const hasNotes = editor.shownNotes.length > 0;
  const selectAllNotes = (): void => editor.selectNotes(editor.shownNotes.map(({ index }) => index));

  function showEditSheet(): void {
    if (!hasSelection) selectAllNotes();
    setIsEditing(true);
  }

  const ownMenuItems: MenuAction[] = [
    { icon: 'select', label: 'Select all notes', isDisabled: !hasNotes, onPress: selectAllNotes },
    {
      icon: 'duplicate',
      label: 'Double the pattern',
      note: canDoublePattern(pattern) ? `To ${2 * pattern.lengthSteps} steps` : 'It would be too long',
      isDisabled: !canDoublePattern(pattern),
      onPress: () => session.applyEdit((project) => doublePattern(project, pattern.slot)),
    },
  ];
  const buttonStyle = isLandscape && styles.landscapeButton;

  return (
    <StudioScreen
      title={trackName}
      status={`Pattern ${pattern.slot} · ${describeSelection(editor)}`}
      onTitlePress={onShowTracks}
      selector={selector}
      menuItems={[...menuItems, ...ownMenuItems, ...zoomItems]}
      record={record}
      hintId={editor.shownNotes.length > 0 ? 'notes' : undefined}
    >
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <PianoRoll ref={zoomRef} pattern={pattern} track={track} tool={tool} editor={editor} />
        <ToolRow style={isLandscape ? styles.landscapeTools : { paddingHorizontal: margin }}>
          <ToolButton
            label="Draw"
            icon="edit"
            isLatched={tool === 'draw'}
            onPress={() => setTool('draw')}
            style={buttonStyle}
          />
          <ToolButton
            label="Select"
            icon="select"
            isLatched={tool === 'select'}
            onPress={() => setTool('select')}
            style={buttonStyle}
          />
          <ToolButton
            label="Duplicate"
            icon="duplicate"
            isDisabled={!hasSelection}
            onPress={editor.duplicateNotes}
            style={[styles.wideButton, buttonStyle]}
          />
          <ToolButton
            label="Delete"
            icon="delete"
            isDisabled={!hasSelection}
            onPress={() => editor.removeNotes()}
            style={buttonStyle}
          />
          <ToolButton
            label="Adjust notes"
            caption="Adjust"
            icon="nudge"
            isDisabled={!hasNotes}
            onPress={showEditSheet}
            style={buttonStyle}
          />
          <View style={styles.snap}>
            <ValueField definition={SNAP} value={snapIndex} onCommit={onSnapChange} />
          </View>
        </ToolRow>
      </View>
      {isEditing && (
        <NoteEditSheet editor={editor} trackName={trackName} onClose={() => setIsEditing(false)} />
      )}
    </StudioScreen>
  );
}

export function NotesView(props: BeatViewProps): ReactElement {
  const pattern = useSelectedPattern((selected) => selected);
  const track = findById(
    pattern.tracks,
    useSelection((selection) => selection.trackId),
  );
  const [snapIndex, setSnapIndex] = useState(SNAP.defaultValue);
  const [sheet, setSheet] = useState<'tracks' | 'addTrack' | 'addInstrument'>();
  const closeSheet = (): void => setSheet(undefined);
  const showAddTrack = (): void => setSheet('addTrack');
  return (
    <>
      {track ? (
        <TrackNotes
          key={track.id}
          {...props}
          pattern={pattern}
          track={track}
          snapIndex={snapIndex}
          onSnapChange={setSnapIndex}
          onShowTracks={() => setSheet('tracks')}
        />
      ) : (
        <StudioScreen title={`Pattern ${pattern.slot}`} {...props}>
          <EmptyState
            title="No tracks yet"
            message="Add a track for a pad or an instrument, then draw its notes."
            action={{
              label: 'Add track',
              note: `To pattern ${pattern.slot}`,
              icon: 'add',
              onPress: showAddTrack,
            }}
          />
        </StudioScreen>
      )}
      {sheet === 'tracks' && (
        <TrackListSheet trackId={track?.id} onAddTrack={showAddTrack} onClose={closeSheet} />
      )}
      {sheet === 'addTrack' && (
        <AddTrackSheet onAddInstrument={() => setSheet('addInstrument')} onClose={closeSheet} />
      )}
      {sheet === 'addInstrument' && <AddInstrumentSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.xs },
  landscapeContent: { flexDirection: 'row', paddingTop: SPACING.xs },
  landscapeTools: { width: 80, flexDirection: 'column' },
  landscapeButton: { flexBasis: 0 },
  wideButton: { flexBasis: 60 },
  snap: { width: 74, flexDirection: 'row', paddingLeft: SPACING.sm },
});
