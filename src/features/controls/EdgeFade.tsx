// Fades an edge of a row that scrolls, to show that it continues.
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { EDGE_FADE_WIDTH } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

export function EdgeFade({ side = 'right' }: Readonly<{ side?: 'left' | 'right' }>): ReactElement {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <View style={[styles.fade, styles[side]]}>
      <Svg width="100%" height="100%" aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="1" stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: 0, width: EDGE_FADE_WIDTH, pointerEvents: 'none' },
  left: { left: 0, transform: [{ scaleX: -1 }] },
  right: { right: 0 },
});
