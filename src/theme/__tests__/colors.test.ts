import { DARK_COLORS, LIGHT_COLORS, type ColorName } from '../colors';

const MINIMUM_CONTRAST = 4.5;

/** Each text colour with every fill that it is drawn on. */
const FILLS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: ['background', 'surface', 'surfaceRaised', 'surfaceActive', 'border'],
  textSecondary: ['background', 'surface', 'surfaceRaised', 'surfaceActive'],
  textDisabled: ['background'],
  accent: ['background'],
  onAccent: ['accent'],
  background: ['text', 'textSecondary'],
  blackKey: ['whiteKey', 'heldKey'],
};
const PAIRS = Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([textName, fillNames]) =>
  fillNames.map((fillName) => [textName as ColorName, fillName] as const),
);

/** As WCAG 2 defines it, for "#RRGGBB". */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const level = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_, colors) => {
  test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (textName, fillName) => {
    expect(getContrast(colors[textName], colors[fillName])).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });
});
