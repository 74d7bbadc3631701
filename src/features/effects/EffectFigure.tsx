// An effect's curve as a small static picture.
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ParameterValues } from '../../core/parameters';
import type { EffectType } from '../../project/schema';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { EFFECT_DRAWINGS } from './effectDrawings';
import { resolveEffectValues } from './useAudibleValues';

const SAMPLE_RATE = 48000;

type EffectFigureProps = Readonly<{
  type: EffectType;
  params: ParameterValues;
  width: number;
  height: number;
  color?: ColorName;
}>;

export const EffectFigure = memo(function EffectFigure({
  type,
  params,
  width,
  height,
  color = 'text',
}: EffectFigureProps): ReactElement {
  const colors = useColors();
  const values = resolveEffectValues({ type, params });
  const paths = EFFECT_DRAWINGS[type].buildPaths(values, {
    width,
    height: height - 2,
    sampleRate: SAMPLE_RATE,
  });
  return (
    <Svg width={width} height={height} viewBox={`0 -1 ${width} ${height}`} aria-hidden>
      <Path d={paths.curve} fill="none" stroke={colors[color]} strokeWidth={1.25} />
    </Svg>
  );
});
