// Every track of the shown bar, one small row each, under the ruler and the playhead.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useShallow } from 'zustand/react/shallow';
import { clampNumber } from '../../core/numbers';
import { getTicksPerBeat, TICKS_PER_STEP } from '../../core/ticks';
import { findPad, getPattern, getPatternBarCount, getTrackName } from '../../project/lookups';
import type { PadRole, Project, Track } from '../../project/schema';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { CELL_GAP, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import type { ReadableValue } from '../controls/ReadableValue';
import { DENSE_TEXT_SCALE, Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { useAudition } from '../studio/useAudition';
import { useOpenProject } from '../studio/useOpenProject';
import {
  usePlayingStep,
  useSelectedPattern,
  useSelectedPatternPlayhead,
  useTrack,
} from '../studio/useSelectedPattern';
import { layOutColumns, type Bar, type Columns } from './barLayout';
import { BarRuler } from './BarRuler';
import { getPositionX } from './overviewPaths';
import { TrackStrip } from './TrackStrip';
import { useStepEdits } from './useStepEdits';

const NAME_WIDTH = 58;
const SHORTEST_ROW = 20;
const TALLEST_ROW = 32;
const VISIBLE_ROW_COUNT = 8;
/** With more tracks than fit, half of the next row shows that the list scrolls. */
const OVERFLOWING_ROW_COUNT = VISIBLE_ROW_COUNT + 0.5;
const GROUP_GAP = 4;
const SWIPE_DISTANCE = 32;
const LONGEST_SHORT_NAME = 7;
const SHORT_ROLE_NAMES: Partial<Record<PadRole, string>> = { closedHat: 'Hat', openHat: 'Open' };

function getShortName(track: Track, project: Project): string {
  const name = getTrackName(project, track);
  if (name.length <= LONGEST_SHORT_NAME) return name;
  return SHORT_ROLE_NAMES[findPad(project, track.sourceId)?.role ?? 'other'] ?? name;
}

type RowProps = Readonly<{
  trackId: string;
  bar: Bar;
  columns: Columns;
  rowHeight: number;
  playingStep: ReadableValue<number>;
}>;

const OverviewRow = memo(function OverviewRow({
  trackId,
  rowHeight,
  ...stripProps
}: RowProps): ReactElement | null {
  const styles = useStyles();
  const { session } = useRuntime();
  const { playSoundIfStopped } = useAudition();
  const { toggleStep } = useStepEdits(trackId);
  const track = useTrack(trackId, (found) => found);
  const name = useTrack(trackId, (found, project) => getTrackName(project, found));
  const shortName = useTrack(trackId, getShortName);
  const isSelected = useSelection((selection) => selection.trackId === trackId);
  if (!track) return null;

  const selectTrack = (): void => {
    session.select({ trackId });
    playSoundIfStopped(track.sourceId);
  };
  const audibleColor = isSelected ? 'text' : 'textSecondary';
  return (
    <View style={[styles.row, { height: rowHeight }]}>
      <Touchable
        accessibilityRole="radio"
        accessibilityLabel={track.muted ? `${name}, muted` : `${name}`}
        aria-checked={isSelected}
        pressedColor={isSelected ? 'textSecondary' : 'surfaceRaised'}
        onPress={selectTrack}
        style={[styles.name, isSelected && styles.selectedName]}
      >
        <Text
          variant="button"
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'background' : 'textSecondary'}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={DENSE_TEXT_SCALE}
          style={track.muted && styles.mutedName}
        >
          {shortName}
        </Text>
      </Touchable>
      <TrackStrip
        {...stripProps}
        track={track}
        height={rowHeight - CELL_GAP}
        cellColor={isSelected ? 'surfaceActive' : 'surface'}
        fillColor={track.muted ? 'textDisabled' : audibleColor}
        onStepPress={isSelected ? toggleStep : selectTrack}
      />
    </View>
  );
});

type PlayheadLineProps = Pick<RowProps, 'bar' | 'columns'> & Readonly<{ bottom: number }>;

function PlayheadLine({ bar, columns, bottom }: PlayheadLineProps): ReactElement {
  const styles = useStyles();
  const playhead = useSelectedPatternPlayhead();
  const { firstStep, stepCount } = bar;
  const motion = useAnimatedStyle(() => {
    const position = (playhead.get() ?? -1) / TICKS_PER_STEP - firstStep;
    const isInBar = position >= 0 && position < stepCount;
    return {
      opacity: isInBar ? 1 : 0,
      transform: [{ translateX: isInBar ? getPositionX(columns, position) : 0 }],
    };
  });
  return (
    <Animated.View style={[styles.playhead, { bottom }, motion]}>
      <View style={styles.playheadTip} />
      <View style={styles.playheadLine} />
    </Animated.View>
  );
}

type SelectionFollowerProps = Readonly<{
  list: RefObject<FlashListRef<string> | null>;
  trackIds: readonly string[];
  rowHeight: number;
  listHeight: number;
}>;

/** Keeps the selected track's row in view. As a component, it spares the list a render on each selection. */
function SelectionFollower({ list, trackIds, rowHeight, listHeight }: SelectionFollowerProps): null {
  const selectedIndex = useSelection(({ trackId = '' }) => trackIds.indexOf(trackId));
  useEffect(() => {
    if (selectedIndex < 0 || listHeight === 0) return;
    // The list can scroll to a new row only after it has laid it out.
    const frameId = requestAnimationFrame(() => {
      const top = selectedIndex * rowHeight;
      const currentOffset = list.current?.getAbsoluteLastScrollOffset() ?? 0;
      const offset = clampNumber(currentOffset, top + rowHeight - listHeight, top);
      if (offset !== currentOffset) list.current?.scrollToOffset({ offset });
    });
    return () => cancelAnimationFrame(frameId);
  }, [list, selectedIndex, rowHeight, listHeight]);
  return null;
}

type TrackOverviewProps = Readonly<{ bar: Bar; onSelectBar: (index: number) => void }>;

export function TrackOverview({ bar, onSelectBar }: TrackOverviewProps): ReactElement {
  const styles = useStyles();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const slot = useSelection((selection) => selection.patternSlot);
  const trackIds = useOpenProject(
    useShallow((project) => getPattern(project, slot).tracks.map((track) => track.id)),
  );
  const barCount = useSelectedPattern((pattern, project) => getPatternBarCount(project, pattern));
  const stepsPerBeat = useOpenProject((project) => getTicksPerBeat(project.timeSig) / TICKS_PER_STEP);
  const playingStep = usePlayingStep();
  const columns = useMemo(
    () => layOutColumns(width - NAME_WIDTH, bar.stepsPerBar, bar.groupSize, GROUP_GAP),
    [width, bar],
  );
  const rowCount = Math.min(Math.max(trackIds.length, VISIBLE_ROW_COUNT), OVERFLOWING_ROW_COUNT);
  const rowHeight = clampNumber(Math.floor(height / rowCount), SHORTEST_ROW, TALLEST_ROW);
  const unusedHeight = Math.max(0, height - trackIds.length * rowHeight);
  const barIndex = bar.index;
  const list = useRef<FlashListRef<string>>(null);

  const swipe = usePanGesture({
    enabled: barCount > 1,
    activeOffsetX: [-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2],
    failOffsetY: [-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2],
    onDeactivate: ({ translationX }) =>
      scheduleOnRN(onSelectBar, clampNumber(barIndex - Math.sign(translationX), 0, barCount - 1)),
  });

  return (
    <View style={styles.fill}>
      <View style={styles.ruler}>
        <BarRuler
          bar={bar}
          barCount={barCount}
          columns={columns}
          stepsPerBeat={stepsPerBeat}
          playingStep={playingStep}
          onSelectBar={onSelectBar}
        />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          accessibilityRole="radiogroup"
          accessibilityLabel="Tracks"
          collapsable={false}
          onLayout={handleLayout}
          style={styles.fill}
        >
          <FlashList
            ref={list}
            data={trackIds}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <OverviewRow
                trackId={item}
                bar={bar}
                columns={columns}
                rowHeight={rowHeight}
                playingStep={playingStep}
              />
            )}
          />
        </View>
      </GestureDetector>
      <SelectionFollower list={list} trackIds={trackIds} rowHeight={rowHeight} listHeight={height} />
      <PlayheadLine bar={bar} columns={columns} bottom={unusedHeight + CELL_GAP} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  ruler: { marginLeft: NAME_WIDTH },
  row: { flexDirection: 'row', paddingBottom: CELL_GAP },
  name: {
    width: NAME_WIDTH - SPACING.xs,
    marginRight: SPACING.xs,
    paddingLeft: SPACING.xs,
    justifyContent: 'center',
  },
  selectedName: { backgroundColor: colors.text },
  mutedName: { textDecorationLine: 'line-through' },
  playhead: {
    position: 'absolute',
    left: NAME_WIDTH - 4.5,
    top: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  playheadTip: {
    borderTopWidth: 6,
    borderLeftWidth: 4.5,
    borderRightWidth: 4.5,
    borderColor: 'transparent',
    borderTopColor: colors.accent,
  },
  playheadLine: { flex: 1, width: 1.5, marginTop: -2, backgroundColor: colors.accent },
}));
