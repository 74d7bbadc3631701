// One of the theme's icons, with the same stroke width at every size.
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { ICONS, type IconName } from '../../theme/icons';
import { useColors } from '../../theme/useColors';

const GRID_SIZE = 24;
const STROKE_WIDTH = 1.25;

type IconProps = Readonly<{ name: IconName; size?: number; color?: ColorName }>;

export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const foregroundColor = useColors()[color];
  const { stroke, fill }: Readonly<{ stroke?: string; fill?: string }> = ICONS[name];
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`} style={styles.icon} aria-hidden>
      {stroke && (
        <Path
          d={stroke}
          fill="none"
          stroke={foregroundColor}
          strokeWidth={(STROKE_WIDTH * GRID_SIZE) / size}
        />
      )}
      {fill && <Path d={fill} fill={foregroundColor} />}
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { position: 'relative', flexShrink: 0, pointerEvents: 'none' } });
