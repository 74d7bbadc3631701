// Clip titles in any script. An SkFont draws only its own glyphs, so a title outside ASCII becomes a paragraph, which
// Skia shapes with the phone's fallback fonts.
import {
  Skia,
  TextAlign,
  TextDirection,
  type SkParagraph,
  type SkTypeface,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useColors } from '../../theme/useColors';
import { useSkiaTypeface } from '../controls/SkiaPanel';
import type { ClipSketches } from './clipSketches';
import type { ShownClip, TimelineRow } from './timelineRows';

const FAMILY_NAME = 'ClipTitle';
const FONT_SIZE = 10;
const NON_ASCII_PATTERN = /[^ -~]/;
/** Matches a title whose first letter, after any ASCII digits and punctuation, is Hebrew or Arabic. */
const RIGHT_TO_LEFT_PATTERN = /^[ -@]*[\u0590-\u08ff]/;

/** By title. A paragraph's colour is fixed, so each state has its own. */
export type TitleParagraphs = Readonly<
  Record<string, Readonly<{ unselected: SkParagraph; selected: SkParagraph }>>
>;

export function getClipTitle({ name, refId }: ShownClip, { levels }: ClipSketches): string {
  'worklet';
  return levels[refId] === 'missing' ? `MISSING: ${name}` : name;
}

function buildParagraph(text: string, typeface: SkTypeface | null, color: string): SkParagraph {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  if (typeface) fontProvider.registerFont(typeface, FAMILY_NAME);
  // The direction decides which side gets the ellipsis.
  const textDirection = RIGHT_TO_LEFT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR;
  const style = { maxLines: 1, ellipsis: '…', textAlign: TextAlign.Left, textDirection };
  return Skia.ParagraphBuilder.Make(style, fontProvider)
    .pushStyle({ color: Skia.Color(color), fontFamilies: [FAMILY_NAME], fontSize: FONT_SIZE })
    .addText(text)
    .build();
}

export function useTitleParagraphs(rows: readonly TimelineRow[], sketches: ClipSketches): TitleParagraphs {
  const colors = useColors();
  const typeface = useSkiaTypeface('monoMedium');
  // One string, so that an edit that changes no title builds no paragraph.
  const titleLines = useMemo(() => {
    const titles = rows.flatMap((row) =>
      row.kind === 'lane' ? [] : row.clips.map((clip) => getClipTitle(clip, sketches)),
    );
    return [...new Set(titles)]
      .filter((title) => NON_ASCII_PATTERN.test(title))
      .sort()
      .join('\n');
  }, [rows, sketches]);
  return useMemo(() => {
    if (titleLines === '') return {};
    return Object.fromEntries(
      titleLines.split('\n').map((title) => [
        title,
        {
          unselected: buildParagraph(title, typeface, colors.text),
          selected: buildParagraph(title, typeface, colors.background),
        },
      ]),
    );
  }, [titleLines, typeface, colors]);
}
