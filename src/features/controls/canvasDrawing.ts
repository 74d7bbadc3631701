// Immediate-mode drawing for the canvases that pan and zoom. Every function is a worklet.
import {
  ClipOp,
  PointMode,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkParagraph,
  type SkPoint,
} from '@shopify/react-native-skia';
import type { Colors } from '../../theme/colors';

/** From the middle of a line of 10-point capitals to its baseline. */
const BASELINE_OFFSET = 3.5;

export type DrawingContext = Readonly<{
  canvas: SkCanvas;
  paint: SkPaint;
  colors: Colors;
  labelFont: SkFont | null;
}>;

export function fillRect(
  { canvas, paint }: DrawingContext,
  color: string,
  x: number,
  y: number,
  width: number,
  height: number,
): void {
  'worklet';
  paint.setColor(Skia.Color(color));
  canvas.drawRect({ x, y, width, height }, paint);
}

export function fillText(
  context: DrawingContext,
  color: string,
  text: string,
  x: number,
  middleY: number,
  font = context.labelFont,
): void {
  'worklet';
  context.paint.setColor(Skia.Color(color));
  if (font) context.canvas.drawText(text, x, middleY + BASELINE_OFFSET, context.paint, font);
}

export function drawParagraph(
  { canvas }: DrawingContext,
  paragraph: SkParagraph,
  x: number,
  middleY: number,
  width: number,
): void {
  'worklet';
  paragraph.layout(width);
  paragraph.paint(canvas, x, middleY - paragraph.getHeight() / 2);
}

/** Saves the canvas first; the caller restores it. */
export function clipCanvas(
  { canvas }: DrawingContext,
  left: number,
  top: number,
  right: number,
  bottom: number,
): void {
  'worklet';
  canvas.save();
  canvas.clipRect({ x: left, y: top, width: right - left, height: bottom - top }, ClipOp.Intersect, false);
}

/** One native call for many lines: each pair of points, or with `isJoined` each point to the next. */
export function strokeLines(
  { canvas, paint }: DrawingContext,
  color: string,
  points: SkPoint[],
  width: number,
  isJoined = false,
): void {
  'worklet';
  if (points.length === 0) return;
  paint.setColor(Skia.Color(color));
  paint.setStrokeWidth(width);
  canvas.drawPoints(isJoined ? PointMode.Polygon : PointMode.Lines, points, paint);
}
