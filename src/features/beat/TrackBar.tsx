// The selected track's name, sound, mute and solo, and the button that adds a track.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findById } from '../../core/arrays';
import { setTrackMuted, setTrackSolo } from '../../project/edits/tracks';
import { getTrackName } from '../../project/lookups';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { useAudition } from '../studio/useAudition';
import { usePatternSlot, useTrack } from '../studio/useSelectedPattern';
import { SourceWaveform } from './SourceWaveform';

type TrackBarProps = Readonly<{ trackId: string; onShowTracks: () => void; onAddTrack: () => void }>;

export function TrackBar({ trackId, onShowTracks, onAddTrack }: TrackBarProps): ReactElement {
  const { session } = useRuntime();
  const { isLandscape } = useLayout();
  const { playSound } = useAudition();
  const slot = usePatternSlot();
  const name = useTrack(trackId, (track, project) => getTrackName(project, track));
  const sourceId = useTrack(trackId, (track) => track.sourceId) ?? '';
  const isMuted = useTrack(trackId, (track) => track.muted) ?? false;
  const isSoloed =
    useTrack(trackId, (track, project) => findById(project.strips, track.mixerChannelId)?.solo) ?? false;
  return (
    <View style={styles.bar}>
      <Touchable accessibilityLabel={`Tracks, ${name} selected`} onPress={onShowTracks} style={styles.name}>
        <Text variant="name" numberOfLines={1} ellipsizeMode="middle" style={styles.nameText}>
          {name}
        </Text>
        <Icon name="down" color="textSecondary" />
      </Touchable>
      {isLandscape ? (
        <View style={styles.spacer} />
      ) : (
        <Touchable
          accessibilityLabel={`Hear ${name}`}
          onPress={() => playSound(sourceId)}
          style={styles.sound}
        >
          <SourceWaveform sourceId={sourceId} style={styles.waveform} />
        </Touchable>
      )}
      <ToolRow>
        <ToolButton
          label="Mute"
          caption="M"
          isLatched={isMuted}
          onPress={() => session.applyEdit((project) => setTrackMuted(project, slot, trackId, !isMuted))}
          style={styles.square}
        />
        <ToolButton
          label="Solo"
          caption="S"
          isLatched={isSoloed}
          onPress={() => session.applyEdit((project) => setTrackSolo(project, slot, trackId, !isSoloed))}
          style={styles.square}
        />
        <ToolButton
          label="Add track"
          caption="Track"
          icon="add"
          onPress={onAddTrack}
          style={[styles.square, styles.add]}
        />
      </ToolRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  nameText: { flexShrink: 1 },
  spacer: { flex: 1 },
  sound: { flexGrow: 1, minWidth: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  waveform: { width: '100%', maxWidth: 72, height: 24 },
  square: { flexGrow: 0, width: TOUCH_TARGET },
  add: { backgroundColor: 'transparent', paddingVertical: 0 },
});
