// Draws the Piano Roll on the UI thread. Every function is a worklet.
import type { SkFont } from '@shopify/react-native-skia';
import { formatPitch, getPitchClassName, isBlackKey, SEMITONES_PER_OCTAVE } from '../../core/pitches';
import { getTicksPerBar, getTicksPerBeat, type TimeSignature } from '../../core/ticks';
import { MAXIMUM_VELOCITY } from '../../project/limits';
import type { ChordLabel } from '../../sequencer/chordNames';
import type { Colors } from '../../theme/colors';
import { clipCanvas, fillRect, fillText, type DrawingContext } from '../controls/canvasDrawing';
import type { RollView } from './rollDrag';
import {
  convertPitchToY,
  convertTickToX,
  convertVelocityToY,
  convertXToTick,
  convertYToPitch,
  KEY_COLUMN_WIDTH,
  RULER_HEIGHT,
  type ShownNote,
} from './rollGeometry';

const BLACK_KEY_WIDTH = 22;
const MINIMUM_LINE_SPACING = 7;
const SMALLEST_LABELLED_ROW = 13;
const NARROWEST_LABELLED_NOTE = 20;
const CHORD_CHARACTER_WIDTH = 10;
const VELOCITY_LABEL_WIDTH = 28;
const LOUD_VELOCITY = 88;
const MEDIUM_VELOCITY = 68;

type RollDrawingContext = DrawingContext & Readonly<{ chordFont: SkFont | null }>;
/** `view.notes` holds only the visible notes. */
export type RollScene = RollView &
  Readonly<{ timeSig: TimeSignature; pitchClasses: readonly number[]; chords: readonly ChordLabel[] }>;

function getNoteColor(colors: Colors, { velocity, isSelected }: ShownNote): string {
  'worklet';
  if (isSelected || velocity >= LOUD_VELOCITY) return colors.text;
  return velocity >= MEDIUM_VELOCITY ? colors.textSecondary : colors.textDisabled;
}

/** The key column, and a shade on the rows outside the scale. */
function drawRows(context: RollDrawingContext, { frame, viewport, pitchClasses }: RollScene): void {
  'worklet';
  const { colors } = context;
  const { rowHeight } = viewport;
  const isChromatic = pitchClasses.length === SEMITONES_PER_OCTAVE;
  clipCanvas(context, 0, RULER_HEIGHT, frame.width, frame.gridBottom);
  fillRect(context, colors.whiteKey, 0, 0, KEY_COLUMN_WIDTH, frame.height);
  for (let pitch = convertYToPitch(viewport, frame.gridBottom); pitch <= viewport.topPitch; pitch += 1) {
    const y = convertPitchToY(viewport, pitch);
    const pitchClass = pitch % SEMITONES_PER_OCTAVE;
    const isShaded = isChromatic ? isBlackKey(pitch) : !pitchClasses.includes(pitchClass);
    if (isShaded) fillRect(context, colors.surface, KEY_COLUMN_WIDTH, y, frame.width, rowHeight);
    if (isBlackKey(pitch)) {
      fillRect(context, colors.heldKey, 0, y + rowHeight / 2, KEY_COLUMN_WIDTH, 0.75);
      fillRect(context, colors.blackKey, 0, y + 1, BLACK_KEY_WIDTH, rowHeight - 2);
    } else if (pitch > 0 && !isBlackKey(pitch - 1)) {
      fillRect(context, colors.heldKey, 0, y + rowHeight, KEY_COLUMN_WIDTH, 0.75);
      fillRect(context, colors.divider, KEY_COLUMN_WIDTH, y + rowHeight, frame.width, 0.75);
    }
    if (pitchClass === 0)
      fillText(context, colors.blackKey, formatPitch(pitch), BLACK_KEY_WIDTH, y + rowHeight / 2);
  }
  context.canvas.restore();
}

function drawLines(
  context: RollDrawingContext,
  scene: RollScene,
  spacingTicks: number,
  color: string,
  top: number,
  width: number,
): void {
  'worklet';
  const { frame, viewport } = scene;
  if (spacingTicks * viewport.pointsPerTick < MINIMUM_LINE_SPACING) return;
  const endTick = Math.min(frame.patternTicks, convertXToTick(viewport, frame.width));
  for (
    let tick = Math.ceil(viewport.startTick / spacingTicks) * spacingTicks;
    tick <= endTick;
    tick += spacingTicks
  ) {
    fillRect(context, color, convertTickToX(viewport, tick), top, width, frame.height - top);
  }
}

function drawRuler(context: RollDrawingContext, { frame, viewport, timeSig, chords }: RollScene): void {
  'worklet';
  const ticksPerBar = getTicksPerBar(timeSig);
  for (let barIndex = 0; barIndex * ticksPerBar < frame.patternTicks; barIndex += 1) {
    fillText(
      context,
      context.colors.textSecondary,
      String(barIndex + 1),
      convertTickToX(viewport, barIndex * ticksPerBar) + 5,
      RULER_HEIGHT / 2,
    );
  }
  let freeX = -Infinity;
  for (const { tick, name } of chords) {
    const x = convertTickToX(viewport, tick) + (tick % ticksPerBar === 0 ? 17 : 3);
    if (x < freeX) continue;
    fillText(context, context.colors.text, name, x, RULER_HEIGHT / 2 + 1, context.chordFont);
    freeX = x + name.length * CHORD_CHARACTER_WIDTH;
  }
}

/** A selected note has an outline and a resize handle. */
function drawNote(
  context: RollDrawingContext,
  { viewport }: RollView,
  note: ShownNote,
  color: string,
  labelColor: string,
): void {
  'worklet';
  const x = convertTickToX(viewport, note.startTick) + 1;
  const y = convertPitchToY(viewport, note.pitch) + 1;
  const width = Math.max(2, note.lengthTicks * viewport.pointsPerTick - 2);
  const height = viewport.rowHeight - 2;
  if (note.isSelected) {
    fillRect(context, color, x - 2, y - 2, width + 4, height + 4);
    fillRect(context, context.colors.background, x - 0.75, y - 0.75, width + 1.5, height + 1.5);
    fillRect(context, color, x + 1, y + 1, width - 2, height - 2);
    if (width > NARROWEST_LABELLED_NOTE / 2)
      fillRect(context, labelColor, x + width - 5, y + 4, 1, height - 8);
  } else fillRect(context, color, x, y, width, height);
  if (width >= NARROWEST_LABELLED_NOTE && viewport.rowHeight >= SMALLEST_LABELLED_ROW) {
    fillText(context, labelColor, getPitchClassName(note.pitch), x + 3, y + height / 2);
  }
}

function drawStem(
  context: RollDrawingContext,
  { frame, viewport }: RollView,
  note: ShownNote,
  color: string,
): void {
  'worklet';
  const x = convertTickToX(viewport, note.startTick) + 1;
  const y = convertVelocityToY(frame, note.velocity);
  if (x < KEY_COLUMN_WIDTH) return;
  fillRect(context, color, x - 0.75, y, 1.5, frame.height - y);
  context.canvas.drawCircle(x, y, note.isSelected ? 4.5 : 3, context.paint);
}

function drawVelocityLane(context: RollDrawingContext, scene: RollScene): void {
  'worklet';
  const { colors } = context;
  const { frame, viewport, notes } = scene;
  fillRect(context, colors.background, 0, frame.gridBottom, frame.width, 5);
  fillRect(context, colors.border, 0, frame.gridBottom + 2, frame.width, 1);
  fillRect(context, colors.border, KEY_COLUMN_WIDTH, frame.height - 1, frame.width, 1);
  fillText(
    context,
    colors.textSecondary,
    `${MAXIMUM_VELOCITY}`,
    13,
    convertVelocityToY(frame, MAXIMUM_VELOCITY) + 2,
  );
  fillText(context, colors.textSecondary, 'VEL', 13, convertVelocityToY(frame, 64) + 2);
  for (const note of notes)
    drawStem(context, scene, note, note.isSelected ? colors.text : colors.textDisabled);
  const selected = notes.find((note) => note.isSelected);
  if (!selected) return;
  const stemX = Math.max(KEY_COLUMN_WIDTH, convertTickToX(viewport, selected.startTick));
  const x = stemX + VELOCITY_LABEL_WIDTH > frame.width ? stemX - VELOCITY_LABEL_WIDTH : stemX + 9;
  fillText(context, colors.text, String(selected.velocity), x, convertVelocityToY(frame, selected.velocity));
}

export function drawRoll(context: RollDrawingContext, scene: RollScene): void {
  'worklet';
  const { colors } = context;
  const { frame, timeSig } = scene;
  drawRows(context, scene);
  clipCanvas(context, KEY_COLUMN_WIDTH, 0, frame.width, frame.height);
  drawLines(context, scene, scene.snapTicks, colors.divider, RULER_HEIGHT, 0.5);
  drawLines(context, scene, getTicksPerBeat(timeSig), colors.surfaceActive, RULER_HEIGHT, 0.75);
  drawLines(context, scene, getTicksPerBar(timeSig), colors.border, 0, 1);
  drawRuler(context, scene);
  clipCanvas(context, KEY_COLUMN_WIDTH, RULER_HEIGHT, frame.width, frame.gridBottom);
  for (const note of scene.notes)
    drawNote(context, scene, note, getNoteColor(colors, note), colors.background);
  context.canvas.restore();
  context.canvas.restore();
  drawVelocityLane(context, scene);
}

/** What changes every frame during playback: sounding keys and notes, and the playhead. */
export function drawPlayback(
  context: RollDrawingContext,
  view: RollView,
  soundingPitches: readonly number[],
  playheadTick: number | undefined,
): void {
  'worklet';
  const { accent, onAccent } = context.colors;
  const { frame, viewport } = view;
  clipCanvas(context, 0, RULER_HEIGHT, KEY_COLUMN_WIDTH, frame.gridBottom);
  for (const pitch of soundingPitches) {
    const y = convertPitchToY(viewport, pitch);
    fillRect(context, accent, 0, y, KEY_COLUMN_WIDTH, viewport.rowHeight);
    fillText(context, onAccent, formatPitch(pitch), 16, y + viewport.rowHeight / 2);
  }
  context.canvas.restore();
  if (playheadTick === undefined) return;
  clipCanvas(context, KEY_COLUMN_WIDTH, RULER_HEIGHT, frame.width, frame.gridBottom);
  for (const note of view.notes) {
    const isSounding = playheadTick >= note.startTick && playheadTick < note.startTick + note.lengthTicks;
    if (isSounding) drawNote(context, view, note, accent, onAccent);
  }
  context.canvas.restore();
  const x = convertTickToX(viewport, playheadTick);
  if (x >= KEY_COLUMN_WIDTH) fillRect(context, accent, x, RULER_HEIGHT - 5, 1.5, frame.height);
}
