// The large mark of four even beats inside a numbered dial, for screens that have no project to show.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EMPTY_THUMBNAIL } from '../../project/summary';
import { useColors } from '../../theme/useColors';
import { Text } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { ProjectThumbnail } from './ProjectThumbnail';

const TICK_COUNT = 64;
const DIAL_MARGIN = 36;
const TICK_OFFSET = 12;
const BEAT_LABEL_PLACEMENTS = [{ top: 0 }, { right: 4 }, { bottom: 0 }, { left: 4 }] as const;

function getTickLength(index: number): number {
  if (index % 16 === 0) return 7;
  return index % 4 === 0 ? 4 : 1;
}

function buildDialPath(center: number, radius: number): string {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const x = Math.sin((2 * Math.PI * index) / TICK_COUNT);
    const y = -Math.cos((2 * Math.PI * index) / TICK_COUNT);
    return `M${center + x * radius} ${center + y * radius}l${x * getTickLength(index)} ${y * getTickLength(index)}`;
  }).join('');
}

export function BarFigure(): ReactElement {
  const colors = useColors();
  const { isCompactHeight, hasLargeText } = useLayout();
  const markSize = isCompactHeight || hasLargeText ? 140 : 240;
  const size = markSize + 2 * DIAL_MARGIN;
  return (
    <View aria-hidden style={[styles.figure, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.overlaid}>
        <Path d={buildDialPath(size / 2, markSize / 2 + TICK_OFFSET)} stroke={colors.textDisabled} />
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
