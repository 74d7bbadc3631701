// Spacing and shared sizes, in points.

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const TOUCH_TARGET = 44;
export const FORM_ROW_HEIGHT = 48;
export const RULE_WIDTH = 1;
export const UNDERLINE_WIDTH = 2;
export const CELL_GAP = 2;
export const TAB_BAR_HEIGHT = 52;
export const TRANSPORT_BAR_HEIGHT = 56;
export const FOOTER_HEIGHT = 72;
/** A row with a fixed EdgeFade ends in this much padding, so that its last item can scroll clear. */
export const EDGE_FADE_WIDTH = SPACING.xl;
