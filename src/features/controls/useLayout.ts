// The size classes of the window, and the margins that follow from them.
import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useTextScale } from './Text';

const REGULAR_WIDTH = 390;
const REGULAR_LANDSCAPE_WIDTH = 720;
const REGULAR_HEIGHT = 740;
const TALL_HEIGHT = 900;
const LARGE_FONT_SCALE = 1.3;
const REGULAR_AXIS = 108;
export const COMPACT_AXIS = 92;
/** With the labels above their values, only icons and thumbnails stand left of the axis. */
const LARGE_TEXT_AXIS = 68;

export type Layout = Readonly<{
  isLandscape: boolean;
  isCompactWidth: boolean;
  /** A small phone on its side. */
  isSmallLandscape: boolean;
  /** Also true in landscape. */
  isCompactHeight: boolean;
  /** Steps and keys are then taller. */
  isTall: boolean;
  /** Labels then stand above their values. Never true on an instrument surface, whose text is capped. */
  hasLargeText: boolean;
  margin: number;
  /** The x of the vertical rule that forms hang on. */
  axis: number;
}>;

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isCompactWidth = width < REGULAR_WIDTH;
  const hasLargeText = useTextScale() >= LARGE_FONT_SCALE;
  const isLandscape = width > height;
  // A form in landscape has half of the width.
  const labelledAxis = isCompactWidth || isLandscape ? COMPACT_AXIS : REGULAR_AXIS;
  return {
    isLandscape,
    isCompactWidth,
    isSmallLandscape: isLandscape && width < REGULAR_LANDSCAPE_WIDTH,
    isCompactHeight: height < REGULAR_HEIGHT,
    isTall: height >= TALL_HEIGHT,
    hasLargeText,
    margin: isCompactWidth ? SPACING.sm : SPACING.lg,
    axis: hasLargeText ? LARGE_TEXT_AXIS : labelledAxis,
  };
}
