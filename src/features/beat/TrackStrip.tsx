// One bar of a track as a row of small cells, with the sounding step in the accent colour.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import type { Track } from '../../project/schema';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles, useColors } from '../../theme/useColors';
import type { ReadableValue } from '../controls/ReadableValue';
import { findColumn, getColumnX, type Bar, type Columns } from './barLayout';
import {
  buildCellsPath,
  buildNotesPath,
  buildStepsPath,
  getFillHeight,
  listActiveSteps,
} from './overviewPaths';

const TAP_DISTANCE = 10;

type TrackStripProps = Readonly<{
  track: Track;
  bar: Bar;
  columns: Columns;
  height: number;
  cellColor: ColorName;
  fillColor: ColorName;
  playingStep: ReadableValue<number>;
  onStepPress: (stepIndex: number) => void;
}>;

/** Hidden from screen readers, because the step grid has the same steps at full size. */
export function TrackStrip({
  track,
  bar,
  columns,
  height,
  cellColor,
  fillColor,
  playingStep,
  onStepPress,
}: TrackStripProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { firstStep, stepCount } = bar;
  const velocities = new Array<number>(stepCount).fill(0);
  if (!track.muted)
    for (const step of listActiveSteps(track.steps, bar)) velocities[step.index - firstStep] = step.velocity;

  const tap = useTapGesture({
    maxDistance: TAP_DISTANCE,
    onActivate: ({ x }) => {
      const column = findColumn(columns, x);
      if (column < stepCount) scheduleOnRN(onStepPress, firstStep + column);
    },
  });
  const liveStyle = useAnimatedStyle(() => {
    const column = playingStep.get() - firstStep;
    const velocity = velocities[column] ?? 0;
    return {
      opacity: velocity > 0 ? 1 : 0,
      transform: [
        { translateX: velocity > 0 ? getColumnX(columns, column) : 0 },
        { scaleY: getFillHeight(velocity, height) / height },
      ],
    };
  });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View aria-hidden collapsable={false} style={[styles.strip, { height }]}>
        <Svg width="100%" height={height} style={styles.cells}>
          <Path d={buildCellsPath(bar, columns, height)} fill={colors[cellColor]} />
          <Path
            d={
              buildStepsPath(track.steps, bar, columns, height) +
              buildNotesPath(track.notes, bar, columns, height)
            }
            fill={colors[fillColor]}
          />
        </Svg>
        <Animated.View style={[styles.live, { width: columns.cellWidth, height }, liveStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 1 },
  cells: { position: 'absolute', pointerEvents: 'none' },
  live: {
    position: 'absolute',
    backgroundColor: colors.accent,
    transformOrigin: 'bottom',
    pointerEvents: 'none',
  },
}));
