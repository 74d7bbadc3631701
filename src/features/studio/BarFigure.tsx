// The large mark of four even beats inside a numbered dial, for screens that have no project to show.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EMPTY_THUMBNAIL } from '../../project/summary';
import { useColors } from '../../theme/useColors';
import { Text } from '../controls/Text';
import { buildTickRingPath } from '../controls/tickRing';
import { useLayout } from '../controls/useLayout';
import { ProjectThumbnail } from './ProjectThumbnail';

const TICK_COUNT = 64;
const RING_MARGIN = 36;
const TICK_OFFSET = 12;
const BEAT_LABEL_PLACEMENTS = [{ top: 0 }, { right: 4 }, { bottom: 0 }, { left: 4 }] as const;

function getTickLength(index: number): number {
  if (index % 16 === 0) return 7;
  return index % 4 === 0 ? 4 : 1;
}

export function BarFigure(): ReactElement {
  const colors = useColors();
  const { isCompactHeight, hasLargeText } = useLayout();
  const markSize = isCompactHeight || hasLargeText ? 140 : 240;
  const size = markSize + 2 * RING_MARGIN;
  return (
    <View aria-hidden style={[styles.figure, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
        style={styles.overlaid}
      >
        <Path
          d={buildTickRingPath(TICK_COUNT, markSize / 2 + TICK_OFFSET, getTickLength)}
          stroke={colors.textDisabled}
        />
      </Svg>
      <ProjectThumbnail voices={EMPTY_THUMBNAIL} size={markSize} />
      {BEAT_LABEL_PLACEMENTS.map((placement, index) => (
        <Text
          key={index}
          variant="scale"
          color="textSecondary"
          allowFontScaling={false}
          style={[styles.overlaid, placement]}
        >
          {index + 1}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', justifyContent: 'center' },
  overlaid: { position: 'absolute' },
});
