// The size classes of the window, and the margins that follow from them.
import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme/metrics';

const REGULAR_WIDTH = 390;
const REGULAR_HEIGHT = 740;
const LARGE_FONT_SCALE = 1.3;

export type Layout = Readonly<{
  isLandscape: boolean;
  isCompactWidth: boolean;
  /** Also true in landscape. */
  isCompactHeight: boolean;
  /** Labels then stand above their values. */
  hasLargeText: boolean;
  margin: number;
  /** The x of the vertical rule that forms hang on. */
  axis: number;
}>;

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isCompactWidth = width < REGULAR_WIDTH;
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  return {
    isLandscape: width > height,
    isCompactWidth,
    isCompactHeight: height < REGULAR_HEIGHT,
    hasLargeText,
    margin: isCompactWidth ? SPACING.sm : SPACING.lg,
    axis: isCompactWidth ? 92 : 108,
  };
}
