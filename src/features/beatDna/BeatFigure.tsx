// The previewed beat as a large mark inside a ring of the bar's beats.
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Pattern, Project } from '../../project/schema';
import { getThumbnailVoices } from '../../project/summary';
import { useColors } from '../../theme/useColors';
import { Text } from '../controls/Text';
import { buildTickRingPath, getRingPoint } from '../controls/tickRing';
import { useBarRatio, usePatternPlayhead } from '../studio/Playhead';
import { ProjectThumbnail } from '../studio/ProjectThumbnail';

const TICKS_PER_BEAT_MARK = 16;
const NUMBER_SIZE = 14;
const MARK_RATIO = 0.8;

type BeatFigureProps = Readonly<{ project: Project; pattern: Pattern; size: number }>;

export function BeatFigure({ project, pattern, size }: BeatFigureProps): ReactElement {
  const colors = useColors();
  const voices = useMemo(() => getThumbnailVoices(project, pattern), [project, pattern]);
  const barRatio = useBarRatio(usePatternPlayhead(pattern.id), project.timeSig);
  const [beatCount] = project.timeSig;
  const radius = size / 2;
  const tickPath = buildTickRingPath(beatCount * TICKS_PER_BEAT_MARK, radius - NUMBER_SIZE, (index) =>
    index % 4 === 0 ? -5 : -1.5,
  );
  return (
    <View aria-hidden style={[styles.figure, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`} style={styles.ring}>
        <Path d={tickPath} stroke={colors.textDisabled} />
      </Svg>
      {Array.from({ length: beatCount }, (_, index) => {
        const { x, y } = getRingPoint(index / beatCount, radius - NUMBER_SIZE / 2);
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
  ring: { position: 'absolute' },
  number: { position: 'absolute' },
});
