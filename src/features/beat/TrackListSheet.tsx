// The pattern's tracks at full size, to select and reorder, under the actions of the selected one.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { assignPadSample } from '../../project/edits/samples';
import { clearTrack, moveTrack, removeTrack } from '../../project/edits/tracks';
import { getTrackName } from '../../project/lookups';
import type { Track } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { ActionRow } from '../controls/ActionList';
import { BottomSheet } from '../controls/BottomSheet';
import { IconButton } from '../controls/IconButton';
import { PropertyBreak, PropertyRow } from '../controls/PropertyList';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { useLayout } from '../controls/useLayout';
import { useAudition } from '../studio/useAudition';
import { useOpenProject } from '../studio/useOpenProject';
import { useSelectedPattern } from '../studio/useSelectedPattern';
import { useUndoToast } from '../studio/useUndoToast';
import { SourceWaveform } from './SourceWaveform';

type TrackProps = Readonly<{ slot: number; track: Track }>;

function TrackActions({ slot, track }: TrackProps): ReactElement {
  const { session, importer } = useRuntime();
  const showUndoToast = useUndoToast();
  const [isImporting, setIsImporting] = useState(false);

  async function replaceSound(): Promise<void> {
    setIsImporting(true);
    const [sample] = await importer.pickAndImportAudio({ allowsMultiple: false });
    setIsImporting(false);
    if (sample) session.applyEdit((project) => assignPadSample(project, track.sourceId, sample));
  }

  function removeSelectedTrack(): void {
    session.applyEdit((project) => removeTrack(project, slot, track.id));
    showUndoToast('Track removed');
  }

  const isEmpty = track.steps.length + track.notes.length === 0;
  return (
    <ToolRow style={styles.tools}>
      {track.kind === 'pad' && (
        <ToolButton
          label="Replace sound"
          caption="Replace"
          icon="import"
          isBusy={isImporting}
          onPress={replaceSound}
        />
      )}
      <ToolButton
        label="Clear track"
        caption="Clear"
        icon="close"
        isDisabled={isEmpty}
        onPress={() => session.applyEdit((project) => clearTrack(project, slot, track.id))}
      />
      <ToolButton label="Remove track" caption="Remove" icon="delete" onPress={removeSelectedTrack} />
    </ToolRow>
  );
}

type TrackRowProps = TrackProps & Readonly<{ index: number; isLast: boolean; isSelected: boolean }>;

function TrackRow({ slot, track, index, isLast, isSelected }: TrackRowProps): ReactElement {
  const { session } = useRuntime();
  const { margin } = useLayout();
  const { playSoundIfStopped } = useAudition();
  const name = useOpenProject((project) => getTrackName(project, track));
  const moveTo = (toIndex: number): unknown =>
    session.applyEdit((project) => moveTrack(project, slot, track.id, toIndex));

  function selectTrack(): void {
    session.select({ trackId: track.id });
    playSoundIfStopped(track.sourceId);
  }

  return (
    <View>
      <ActionRow
        label={name}
        note={track.muted ? 'Muted' : undefined}
        isSelected={isSelected}
        onPress={selectTrack}
        trailing={<View style={styles.buttonSpace} />}
      />
      <View style={[styles.moveButtons, { right: margin - SPACING.sm }]}>
        <IconButton
          icon="up"
          label={`Move ${name} up`}
          isDisabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="down"
          label={`Move ${name} down`}
          isDisabled={isLast}
          onPress={() => moveTo(index + 1)}
        />
      </View>
    </View>
  );
}

type TrackListSheetProps = Readonly<{
  trackId: string | undefined;
  onAddTrack: () => void;
  onClose: () => void;
}>;

export function TrackListSheet({ trackId, onAddTrack, onClose }: TrackListSheetProps): ReactElement {
  const { slot, tracks } = useSelectedPattern((pattern) => pattern);
  const track = tracks.find(({ id }) => id === trackId);
  const name = useOpenProject((project) => track && getTrackName(project, track));
  return (
    <BottomSheet
      overline={`Pattern ${slot}`}
      title={name ?? 'No tracks'}
      status={track && `Track ${tracks.indexOf(track) + 1} of ${tracks.length}`}
      graphic={track && <SourceWaveform sourceId={track.sourceId} color="text" style={styles.waveform} />}
      footer={{
        label: 'Done',
        note: 'Changes play at once',
        icon: 'check',
        secondary: { label: 'Add track', icon: 'add', afterClose: onAddTrack },
      }}
      onClose={onClose}
    >
      {track && (
        <PropertyRow label="Track">
          <TrackActions slot={slot} track={track} />
        </PropertyRow>
      )}
      <PropertyBreak />
      {tracks.map((listed, index) => (
        <TrackRow
          key={listed.id}
          slot={slot}
          track={listed}
          index={index}
          isLast={index === tracks.length - 1}
          isSelected={listed === track}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  waveform: { width: 68, height: 44 },
  tools: { minHeight: 52, marginTop: SPACING.xs },
  buttonSpace: { width: 2 * TOUCH_TARGET - SPACING.lg },
  moveButtons: { position: 'absolute', top: SPACING.xxs, flexDirection: 'row' },
});
