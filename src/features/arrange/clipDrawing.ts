// Draws one clip with its notes or waveform. Only the part on screen costs anything. Every function is a worklet.
import type { SkPoint } from '@shopify/react-native-skia';
import { wrapNumber } from '../../core/numbers';
import { getEndBar, wrapSourceMs } from '../../sequencer/clipTiming';
import {
  clipCanvas,
  drawParagraph,
  fillRect,
  fillText,
  strokeLines,
  type DrawingContext,
} from '../controls/canvasDrawing';
import type { ClipSketches, SketchNote } from './clipSketches';
import { getClipTitle, type TitleParagraphs } from './clipTitles';
import { convertBarToX, convertXToBar, HEADER_WIDTH, type TimelineView } from './timelineGeometry';
import { CHANNEL_HEIGHT, type AudioContent, type PatternContent, type ShownClip } from './timelineRows';

const CLIP_INSET = 2.5;
const CLIP_HEIGHT = CHANNEL_HEIGHT - 1 - 2 * CLIP_INSET;
const TITLE_HEIGHT = 15;
const BODY_PADDING = 3;
const BODY_HEIGHT = CLIP_HEIGHT - TITLE_HEIGHT - 2 * BODY_PADDING;
const CHARACTER_WIDTH = 6;
const TITLE_PADDING = 4;
/** A narrower clip, or pass of a pattern, is a plain block. */
const NARROWEST_DETAIL = 10;
const MAXIMUM_BINS_PER_COLUMN = 16;
const HATCH_SPACING = 8;
const HANDLE_HEIGHT = 20;

/** The visible part of a clip's body. */
type ClipBox = Readonly<{ left: number; right: number; top: number; color: string }>;

function drawNotes(
  context: DrawingContext,
  { viewport }: TimelineView,
  clip: ShownClip,
  content: PatternContent,
  notes: readonly SketchNote[],
  box: ClipBox,
): void {
  'worklet';
  const passWidth = content.periodBars * viewport.pointsPerBar;
  if (passWidth < NARROWEST_DETAIL) return;
  const originX = convertBarToX(viewport, clip.startBar - content.offsetBars);
  const hits: SkPoint[] = [];
  const heldNotes: SkPoint[] = [];
  for (
    let passX = box.left - wrapNumber(box.left - originX, passWidth);
    passX < box.right;
    passX += passWidth
  ) {
    for (const { start, length, y: yRatio, strength } of notes) {
      const x = passX + start * passWidth + 1;
      const y = box.top + yRatio * BODY_HEIGHT;
      const endX = x + Math.max(1.5, length * passWidth - 1);
      if (endX < box.left || x > box.right) continue;
      if (length > 0) heldNotes.push({ x, y }, { x: endX, y });
      else
        hits.push(
          { x: x + 1, y: y - strength * BODY_HEIGHT * 0.45 },
          { x: x + 1, y: y + strength * BODY_HEIGHT * 0.45 },
        );
    }
  }
  strokeLines(context, box.color, hits, passWidth < 40 ? 1 : 1.5);
  strokeLines(context, box.color, heldNotes, 2);
}

/** The highest level in `spanMs` of the source from `sourceMs` on, in playing order. */
export function getSourceLevel(
  content: AudioContent,
  levels: readonly number[],
  sourceMs: number,
  spanMs: number,
): number {
  'worklet';
  const binsPerMs = levels.length / content.sampleMs;
  const firstBin = Math.floor(wrapSourceMs(sourceMs, content.loop) * binsPerMs);
  const binCount = Math.max(1, Math.round(spanMs * binsPerMs));
  let level = 0;
  for (let bin = firstBin; bin < firstBin + binCount; bin += Math.ceil(binCount / MAXIMUM_BINS_PER_COLUMN)) {
    level = Math.max(level, levels[content.isReversed ? levels.length - 1 - bin : bin] ?? 0);
  }
  return level;
}

function drawWaveform(
  context: DrawingContext,
  { viewport }: TimelineView,
  clip: ShownClip,
  content: AudioContent,
  levels: readonly number[],
  box: ClipBox,
): void {
  'worklet';
  const middleY = box.top + BODY_HEIGHT / 2 - 1;
  const columns: SkPoint[] = [];
  for (let x = Math.floor(box.left) + 0.5; x < box.right; x += 1) {
    const bars = Math.max(0, convertXToBar(viewport, x) - clip.startBar);
    const level = getSourceLevel(
      content,
      levels,
      content.offsetMs + bars * content.msPerBar,
      content.msPerBar / viewport.pointsPerBar,
    );
    const fadeIn = bars < content.fadeInBars ? bars / content.fadeInBars : 1;
    const fadeOut =
      clip.lengthBars - bars < content.fadeOutBars ? (clip.lengthBars - bars) / content.fadeOutBars : 1;
    const halfHeight = 0.4 + (Math.min(1, level * content.gain * fadeIn * fadeOut) * BODY_HEIGHT) / 2;
    columns.push({ x, y: middleY - halfHeight }, { x, y: middleY + halfHeight });
  }
  strokeLines(context, box.color, columns, 1);
}

function drawMissingHatch(context: DrawingContext, { left, right, top }: ClipBox): void {
  'worklet';
  const lines: SkPoint[] = [];
  for (let x = left - BODY_HEIGHT; x < right; x += HATCH_SPACING)
    lines.push({ x, y: top + BODY_HEIGHT }, { x: x + BODY_HEIGHT, y: top });
  strokeLines(context, context.colors.textDisabled, lines, 1);
}

function fitTitle(name: string, width: number, isPattern: boolean): string {
  'worklet';
  const characterCount = Math.floor((width - TITLE_PADDING) / CHARACTER_WIDTH);
  if (name.length <= characterCount) return name;
  if (isPattern) return name.replace('PATTERN ', width < 24 ? '' : 'P');
  return characterCount < 3 ? '' : `${name.slice(0, characterCount - 1)}…`;
}

export function drawClip(
  context: DrawingContext,
  view: TimelineView & Readonly<{ sketches: ClipSketches; titleParagraphs: TitleParagraphs }>,
  clip: ShownClip,
  { rowY, isSelected, isMuted }: Readonly<{ rowY: number; isSelected: boolean; isMuted: boolean }>,
): void {
  'worklet';
  const { colors } = context;
  const { sketches, titleParagraphs } = view;
  const { content } = clip;
  const isPattern = content.kind === 'pattern';
  const startX = convertBarToX(view.viewport, clip.startBar);
  const endX = Math.max(startX + 1, convertBarToX(view.viewport, getEndBar(clip)) - 1);
  const left = Math.max(HEADER_WIDTH, startX);
  const right = Math.min(view.frame.width, endX);
  const top = rowY + CLIP_INSET;
  const restingFill = isPattern ? colors.surfaceRaised : colors.surfaceActive;
  fillRect(context, colors.background, left - 1, top, 1, CLIP_HEIGHT);
  fillRect(context, isSelected ? colors.text : restingFill, left, top, right - left, CLIP_HEIGHT);
  if (isPattern && !isSelected) fillRect(context, colors.border, left, top, right - left, TITLE_HEIGHT);
  if (right - left < NARROWEST_DETAIL) return;

  const titleColor = isSelected ? colors.background : colors.text;
  const box = {
    left,
    right,
    top: top + TITLE_HEIGHT + BODY_PADDING,
    color: isMuted ? colors.textDisabled : titleColor,
  };
  const levels = sketches.levels[clip.refId];
  clipCanvas(context, left, top, right, top + CLIP_HEIGHT);
  if (isPattern) drawNotes(context, view, clip, content, sketches.notes[clip.refId] ?? [], box);
  else if (levels === 'missing') drawMissingHatch(context, box);
  else if (levels) drawWaveform(context, view, clip, content, levels, box);
  const title = getClipTitle(clip, sketches);
  const paragraph = titleParagraphs[title]?.[isSelected ? 'selected' : 'unselected'];
  const titleX = left + TITLE_PADDING;
  const titleY = top + TITLE_HEIGHT / 2 + 0.5;
  if (paragraph) drawParagraph(context, paragraph, titleX, titleY, endX - titleX);
  else fillText(context, titleColor, fitTitle(title, endX - left, isPattern), titleX, titleY);
  for (const x of isSelected ? [startX, endX - 4] : []) {
    const handleTop = box.top + (BODY_HEIGHT - HANDLE_HEIGHT) / 2;
    fillRect(context, colors.text, x - 1, box.top, 6, BODY_HEIGHT);
    fillRect(context, colors.background, x + 1.25, handleTop, 1.5, HANDLE_HEIGHT);
  }
  context.canvas.restore();
}
