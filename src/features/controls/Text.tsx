// Text in one of the theme's styles.
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';
import { clampNumber } from '../../core/numbers';
import type { ColorName } from '../../theme/colors';
import { FONTS, TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

export const FORM_TEXT_SCALE = 2;
/** For text in a form that is large already, or that shares its line with a control. */
export const HEADING_TEXT_SCALE = 1.5;
export const INSTRUMENT_TEXT_SCALE = 1.2;
/** For a name in a column of fixed width. */
export const DENSE_TEXT_SCALE = 1.1;
const UNIT_PATTERN = /(\b(?:dBFS|dB|k?Hz)\b|\d (?:ms|st|s)\b)/;

/** The largest system font scale that text below the provider follows. */
export const TextScaleContext = createContext(FORM_TEXT_SCALE);

/** The factor by which text below the nearest TextScaleContext is drawn larger, for a box that cannot grow with it. */
export function useTextScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, useContext(TextScaleContext));
}

type TextProps = NativeTextProps &
  Readonly<{
    variant?: TextVariant;
    color?: ColorName;
    /** For the monospaced variants. */
    weight?: 'medium' | 'bold';
  }>;

function preserveUnitCase(text: string): ReactNode {
  const parts = text.split(UNIT_PATTERN);
  if (parts.length === 1) return text;
  // split() puts each captured unit at an odd index.
  return parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={styles.unit}>
        {part}
      </NativeText>
    ),
  );
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const maximumScale = useContext(TextScaleContext);
  const variantStyle = TEXT_STYLES[variant];
  const isCapitalized = variantStyle.textTransform === 'uppercase' && typeof children === 'string';
  return (
    <NativeText
      maxFontSizeMultiplier={maximumScale}
      style={[variantStyle, styles.text, weight && styles[weight], { color: colors[color] }, style]}
      {...props}
    >
      {isCapitalized ? preserveUnitCase(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // A name in a right-to-left script would otherwise leave the axis.
  text: { textAlign: 'left' },
  medium: { fontFamily: FONTS.monoMedium },
  bold: { fontFamily: FONTS.monoBold },
  unit: { textTransform: 'none' },
});
