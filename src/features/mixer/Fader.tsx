// A strip's volume fader with its level in dB. A drag anywhere across the strip moves it.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { RULE_WIDTH } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { SharedText } from '../controls/SharedText';
import { useParameterControl, type ParameterControlProps } from '../controls/useParameterControl';
import { formatBareDecibels } from './levelText';
import {
  CAP_WIDTH,
  getCapHeight,
  getLevelY,
  LEVEL_TEXT_HEIGHT,
  RAIL_X,
  SCALE_LEVELS_DB,
  STRIP_WIDTH,
} from './mixerMetrics';

const MINOR_LEVELS_DB = [3, -3, -9, -18, -36];
const DOT_SIZE = 7;
/** A short fader moves more slowly than the finger, so that it can still be set to half a dB. */
const MINIMUM_DRAG_TRAVEL = 160;

type FaderProps = ParameterControlProps & Readonly<{ height: number; isDimmed: boolean }>;

function buildTickPath(levelsDb: readonly number[], length: number, height: number): string {
  return levelsDb
    .map((levelDb) => `M${RAIL_X - length / 2} ${getLevelY(levelDb, height)}h${length}`)
    .join('');
}

export function Fader({ height, isDimmed, ...props }: FaderProps): ReactElement {
  const { automatedPosition } = props;
  const styles = useStyles();
  const colors = useColors();
  const capHeight = getCapHeight(height);
  const travel = height - capHeight;
  const { gesture, heardValue, position, isHeld, viewProps } = useParameterControl(props, {
    direction: 'vertical',
    travel: Math.max(travel, MINIMUM_DRAG_TRAVEL),
  });
  const levelText = useDerivedValue(() => formatBareDecibels(heardValue.get()));
  const capStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - position.get()) * travel }, { scale: isHeld.get() ? 1.12 : 1 }],
  }));
  const dotStyle = useAnimatedStyle(() => {
    const automated = automatedPosition?.get();
    return {
      opacity: automated === undefined ? 0 : 1,
      transform: [{ translateY: capHeight / 2 + (1 - (automated ?? 0)) * travel }],
    };
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View {...viewProps}>
        <Svg width={STRIP_WIDTH} height={height} aria-hidden>
          <Path d={`M${RAIL_X} ${capHeight / 2}v${travel}`} stroke={colors.border} strokeWidth={2} />
          <Path
            d={buildTickPath(SCALE_LEVELS_DB, 16, height) + buildTickPath(MINOR_LEVELS_DB, 9, height)}
            stroke={colors.border}
          />
          <Path d={buildTickPath([0], CAP_WIDTH, height)} stroke={colors.textSecondary} />
        </Svg>
        <Animated.View style={[styles.cap, { height: capHeight }, isDimmed && styles.dimmedCap, capStyle]}>
          <View style={styles.grip} />
          <View style={styles.capLine} />
          <View style={styles.grip} />
        </Animated.View>
        {automatedPosition && <Animated.View style={[styles.dot, dotStyle]} />}
        <SharedText text={levelText} variant="smallValue" align="center" style={styles.level} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cap: {
    position: 'absolute',
    left: RAIL_X - CAP_WIDTH / 2,
    width: CAP_WIDTH,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    backgroundColor: colors.text,
  },
  dimmedCap: { backgroundColor: colors.textDisabled },
  grip: {
    width: 16,
    height: 4,
    borderTopWidth: RULE_WIDTH,
    borderBottomWidth: RULE_WIDTH,
    borderColor: colors.background,
    opacity: 0.45,
  },
  capLine: { alignSelf: 'stretch', height: 2, backgroundColor: colors.background },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: RAIL_X - DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.accent,
  },
  level: { height: LEVEL_TEXT_HEIGHT, marginTop: -4, marginBottom: 4 },
}));
