// The parts of the previewed beat, one bar at a time. Tapping a row locks it.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PART_NAMES, type PartName } from '../../beatDna/generateBeat';
import { findPartTrack } from '../../beatDna/writeBeat';
import { getStepsPerBar } from '../../core/ticks';
import { hasTrackEvents } from '../../project/lookups';
import type { Pattern, Project, Track } from '../../project/schema';
import { CELL_GAP, SPACING } from '../../theme/metrics';
import { getBar, layOutColumns } from '../beat/barLayout';
import { TrackStrip } from '../beat/TrackStrip';
import { usePlayingStep } from '../beat/useBeatData';
import { Icon } from '../controls/Icon';
import { AxisRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import type { BeatDna } from './useBeatDna';

const ROW_HEIGHT = 26;
const GROUP_GAP = 4;
const PART_LABELS: Readonly<Record<PartName, string>> = {
  kick: 'Kick',
  snare: 'Snare',
  clap: 'Clap',
  closedHat: 'Hat',
  openHat: 'Open',
  percussion: 'Perc',
  bass: 'Bass',
};
const EMPTY_TRACK: Track = {
  id: '',
  kind: 'pad',
  sourceId: '',
  mixerChannelId: '',
  muted: false,
  steps: [],
  notes: [],
};

type PartRowsProps = Readonly<{ project: Project; pattern: Pattern; dna: BeatDna }>;

export function PartRows({ project, pattern, dna }: PartRowsProps): ReactElement {
  const [{ width }, handleLayout] = useMeasuredSize();
  const [barIndex, setBarIndex] = useState(0);
  const playingStep = usePlayingStep();
  const stepsPerBar = getStepsPerBar(project.timeSig);
  useAnimatedReaction(
    () => Math.max(0, Math.floor(playingStep.get() / stepsPerBar)),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setBarIndex, index);
    },
  );
  const bar = getBar(project.timeSig, pattern.lengthSteps, barIndex);
  const columns = layOutColumns(width, stepsPerBar, bar.groupSize, GROUP_GAP);

  return (
    <>
      {PART_NAMES.map((name) => {
        const track = findPartTrack(project, pattern.slot, name) ?? EMPTY_TRACK;
        const isLocked = dna.lockedNames.includes(name);
        const isInStyle = name === 'bass' || name in dna.style.drums;
        if (!isInStyle && !isLocked && !hasTrackEvents(pattern, track)) return null;
        const label = (
          <View style={styles.label}>
            <Text
              variant="label"
              weight={isLocked ? 'bold' : undefined}
              color={isLocked ? 'text' : 'textSecondary'}
            >
              {PART_LABELS[name]}
            </Text>
            <Icon
              name={isLocked ? 'locked' : 'unlocked'}
              size={14}
              color={isLocked ? 'text' : 'textDisabled'}
            />
          </View>
        );
        return (
          <Touchable
            key={name}
            accessibilityRole="switch"
            accessibilityLabel={`Lock ${PART_LABELS[name]}`}
            aria-checked={isLocked}
            onPress={() => dna.toggleLock(name)}
          >
            <AxisRow leading={label}>
              <View onLayout={handleLayout} style={styles.strip}>
                <TrackStrip
                  track={track}
                  bar={bar}
                  columns={columns}
                  height={ROW_HEIGHT - CELL_GAP}
                  cellColor={isLocked ? 'surfaceActive' : 'surface'}
                  fillColor="text"
                  playingStep={playingStep}
                  onStepPress={() => dna.toggleLock(name)}
                />
              </View>
            </AxisRow>
          </Touchable>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  label: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  strip: { pointerEvents: 'none' },
});
