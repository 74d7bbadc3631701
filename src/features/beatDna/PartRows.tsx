// The parts of the previewed beat, one bar at a time. Each has a lock button, and a tap on its row does the same.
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
import { AxisRow } from '../controls/PropertyList';
import { INSTRUMENT_TEXT_SCALE, Text } from '../controls/Text';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { useLayout } from '../controls/useLayout';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { usePlayingStep } from '../studio/useSelectedPattern';
import type { BeatDna } from './useBeatDna';

const ROW_HEIGHT = 18;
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
  const { margin } = useLayout();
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

  const parts = PART_NAMES.map((name) => ({
    name,
    track: findPartTrack(project, pattern.slot, name) ?? EMPTY_TRACK,
    isLocked: dna.lockedNames.includes(name),
  })).filter(
    ({ name, track, isLocked }) =>
      name === 'bass' || name in dna.style.drums || isLocked || hasTrackEvents(pattern, track),
  );

  return (
    <>
      {parts.map(({ name, track, isLocked }) => (
        <AxisRow
          key={name}
          leading={
            <View aria-hidden style={styles.label}>
              <Text
                variant="label"
                weight={isLocked ? 'bold' : undefined}
                color={isLocked ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={INSTRUMENT_TEXT_SCALE}
              >
                {PART_LABELS[name]}
              </Text>
            </View>
          }
        >
          <View onLayout={handleLayout}>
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
      ))}
      <ToolRow style={[styles.locks, { marginHorizontal: margin }]}>
        {parts.map(({ name, isLocked }) => (
          <ToolButton
            key={name}
            label={`Lock ${PART_LABELS[name]}`}
            caption={PART_LABELS[name]}
            icon={isLocked ? 'locked' : 'unlocked'}
            isLatched={isLocked}
            onPress={() => dna.toggleLock(name)}
          />
        ))}
      </ToolRow>
    </>
  );
}

const styles = StyleSheet.create({
  label: { height: ROW_HEIGHT, justifyContent: 'center' },
  locks: { marginTop: SPACING.sm },
});
