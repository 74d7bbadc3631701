// The previewed beat as a large mark inside a dial of the bar's beats.
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Pattern, Project } from '../../project/schema';
import { getThumbnailVoices } from '../../project/summary';
import { useColors } from '../../theme/useColors';
import { Text } from '../controls/Text';
import { useBarRatio, usePatternPlayhead } from '../studio/Playhead';
import { ProjectThumbnail } from '../studio/ProjectThumbnail';

const TICKS_PER_BEAT_MARK = 16;
const NUMBER_SIZE = 14;
const MARK_RATIO = 0.8;

type BeatFigureProps = Readonly<{ project: Project; pattern: Pattern; size: number }>;

/** `turnRatio` runs clockwise from twelve o'clock. */
function getPoint(turnRatio: number, radius: number): Readonly<{ x: number; y: number }> {
  const angle = 2 * Math.PI * turnRatio;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function buildDialPath(beatCount: number, radius: number): string {
  const tickCount = beatCount * TICKS_PER_BEAT_MARK;
  return Array.from({ length: tickCount }, (_, index) => {
    const outer = getPoint(index / tickCount, radius);
    const inner = getPoint(index / tickCount, radius - (index % 4 === 0 ? 5 : 1.5));
    return `M${outer.x.toFixed(1)} ${outer.y.toFixed(1)}L${inner.x.toFixed(1)} ${inner.y.toFixed(1)}`;
  }).join('');
}

export function BeatFigure({ project, pattern, size }: BeatFigureProps): ReactElement {
  const colors = useColors();
  const voices = useMemo(() => getThumbnailVoices(project, pattern), [project, pattern]);
  const barRatio = useBarRatio(usePatternPlayhead(pattern.id), project.timeSig);
  const [beatCount] = project.timeSig;
  const radius = size / 2;
  return (
    <View aria-hidden style={[styles.figure, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`} style={styles.dial}>
        <Path d={buildDialPath(beatCount, radius - NUMBER_SIZE)} stroke={colors.textDisabled} />
      </Svg>
      {Array.from({ length: beatCount }, (_, index) => {
        const { x, y } = getPoint(index / beatCount, radius - NUMBER_SIZE / 2);
        return (
          <Text
            key={index}
            variant="label"
            color="textSecondary"
            allowFontScaling={false}
            style={[styles.number, { transform: [{ translateX: x }, { translateY: y }] }]}
          >
            {index + 1}
          </Text>
        );
      })}
      <ProjectThumbnail
        voices={voices}
        size={Math.round((size - NUMBER_SIZE) * MARK_RATIO)}
        barRatio={barRatio}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute' },
  number: { position: 'absolute' },
});
