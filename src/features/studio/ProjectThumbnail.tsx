// A project's generated mark, with a position indicator that turns once a bar while it plays.
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ThumbnailVoices } from '../../project/summary';
import { createThemedStyles, useColors } from '../../theme/useColors';
import type { ReadableValue } from '../controls/ReadableValue';
import { buildThumbnailPath } from './thumbnailPath';

/** The outermost ring can pass the nominal size by this ratio. */
const OVERSHOOT = 1.12;
const HUB_RATIO = 0.085;

type ProjectThumbnailProps = Readonly<{
  voices: ThumbnailVoices;
  size: number;
  /** Position in the bar, 0-1; undefined while stopped. */
  barRatio?: ReadableValue<number | undefined>;
}>;

function PositionIndicator({
  barRatio,
  size,
}: Required<Omit<ProjectThumbnailProps, 'voices'>>): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const rotation = useAnimatedStyle(() => {
    const ratio = barRatio.get();
    return {
      opacity: ratio === undefined ? 0 : 1,
      transform: [{ rotate: `${isMotionReduced ? 0 : (ratio ?? 0) * 360}deg` }],
    };
  });
  const hubSize = size * HUB_RATIO + 1;
  return (
    <Animated.View style={[styles.layer, rotation]}>
      <View style={styles.indicator} />
      <View style={[styles.hub, { width: hubSize, height: hubSize, borderRadius: hubSize / 2 }]} />
    </Animated.View>
  );
}

export function ProjectThumbnail({ voices, size, barRatio }: ProjectThumbnailProps): ReactElement {
  const styles = useStyles();
  const { text } = useColors();
  const path = useMemo(() => buildThumbnailPath(voices, size), [voices, size]);
  const extent = size * OVERSHOOT;
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      <Svg
        width={extent}
        height={extent}
        viewBox={`${-extent / 2} ${-extent / 2} ${extent} ${extent}`}
        style={styles.rings}
      >
        <Path d={path} fill={text} fillRule="evenodd" />
        <Circle r={(size * HUB_RATIO) / 2} fill={text} />
      </Svg>
      {barRatio && <PositionIndicator barRatio={barRatio} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  rings: { position: 'absolute' },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    top: 0,
    height: '50%',
    width: 3.5,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
  hub: { backgroundColor: colors.accent },
}));
