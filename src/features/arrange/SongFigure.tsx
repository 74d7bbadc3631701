// A small drawing of clips on channels, for the empty song and the sheets that act on the whole song.
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/useColors';

const VIEW_WIDTH = 160;
const VIEW_HEIGHT = 100;
const RULES = 'M0 12H160M0 41H160M0 70H160M0 99H160';
const TICKS = Array.from(
  { length: 17 },
  (_, index) => `M${0.5 + index * 9.94} 12v${index % 4 === 0 ? -9 : -4}`,
).join('');
const CLIPS = 'M0 15h39v23H0zM41 15h38v23H41zM81 15h79v23H81zM41 44h78v23H41z';
const HITS = Array.from(
  { length: 32 },
  (_, index) => `M${2.5 + index * 5} 34v${[-14, -4, -9, -4][index % 4]}`,
).join('');
const NOTES = 'M45 60h10M57 55h6M65 50h12M83 57h10M95 52h6M103 61h12';
const WAVEFORM = Array.from({ length: 37 }, (_, index) => {
  const halfHeight = 1 + 8 * Math.abs(Math.sin(index * 0.35) * Math.cos(index * 1.3));
  return `M${84.5 + index * 2} ${84.5 - halfHeight}v${2 * halfHeight}`;
}).join('');

export function SongFigure({ width }: Readonly<{ width: number }>): ReactElement {
  const colors = useColors();
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      aria-hidden
    >
      <Path d={RULES + TICKS} stroke={colors.border} strokeWidth={0.6} />
      <Path d={CLIPS} fill={colors.surfaceRaised} />
      <Path d="M81 73h79v23H81z" fill={colors.text} />
      <Path d={HITS} stroke={colors.text} strokeWidth={1.2} />
      <Path d={NOTES} stroke={colors.text} strokeWidth={1.8} />
      <Path d={WAVEFORM} stroke={colors.background} strokeWidth={1.2} />
      <Path d="M60 6V99" stroke={colors.accent} />
      <Path d="M56.5 3h7L60 8z" fill={colors.accent} />
    </Svg>
  );
}
