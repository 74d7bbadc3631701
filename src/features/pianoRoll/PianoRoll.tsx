// The Piano Roll's one canvas: keys, grid, notes, chord names and the velocity lane.
import { createPicture, Picture, Rect, Skia } from '@shopify/react-native-skia';
import { useEffect, useImperativeHandle, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { findById } from '../../core/arrays';
import { listScalePitchClasses } from '../../core/pitches';
import { getPatternTicks } from '../../project/lookups';
import type { Pattern, Track } from '../../project/schema';
import { listChordLabels } from '../../sequencer/chordNames';
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import { useColors } from '../../theme/useColors';
import { SkiaPanel, useSkiaFont } from '../controls/SkiaPanel';
import { useLayout } from '../controls/useLayout';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import type { ZoomHandle } from '../controls/useZoomMenu';
import { useSoundingPitches } from '../keys/useSoundingPitches';
import { usePatternPlayhead } from '../studio/Playhead';
import { useDerivedProjectData, useOpenProject } from '../studio/useOpenProject';
import { getRollAccessibilityProps } from './rollAccessibility';
import { previewDrag, type RollDrag, type RollTool } from './rollDrag';
import { drawPlayback, drawRoll } from './rollDrawing';
import {
  constrainViewport,
  DEFAULT_ROW_HEIGHT,
  listVisibleNotes,
  RULER_HEIGHT,
  zoomViewport,
  type RollFrame,
  type ShownNote,
  type Viewport,
} from './rollGeometry';
import type { NoteEditor } from './useNoteEditor';
import { useRollGestures } from './useRollGestures';

const LANE_HEIGHT = 76;
const COMPACT_LANE_HEIGHT = 52;
/** C2. */
const BASS_MIDDLE_PITCH = 36;

/** Shows the whole pattern, with the median pitch of `notes` in the middle, or `defaultPitch` without any. */
function createViewport(frame: RollFrame, notes: readonly ShownNote[], defaultPitch: number): Viewport {
  const pitches = notes.map(({ pitch }) => pitch).sort((first, second) => first - second);
  const middlePitch = pitches[Math.floor(pitches.length / 2)] ?? defaultPitch;
  const topPitch = middlePitch + 0.5 + (frame.gridBottom - RULER_HEIGHT) / DEFAULT_ROW_HEIGHT / 2;
  return constrainViewport(frame, {
    startTick: 0,
    topPitch,
    pointsPerTick: 0,
    rowHeight: DEFAULT_ROW_HEIGHT,
  });
}

type PianoRollProps = Readonly<{
  pattern: Pattern;
  track: Track;
  tool: RollTool;
  editor: NoteEditor;
  ref: Ref<ZoomHandle>;
}>;

export function PianoRoll({ pattern, track, tool, editor, ref }: PianoRollProps): ReactElement {
  const { shownNotes, snapTicks } = editor;
  const colors = useColors();
  const labelFont = useSkiaFont('monoMedium', 10);
  const chordFont = useSkiaFont('serifItalic', 16);
  const paint = useMemo(() => Skia.Paint(), []);
  const laneHeight = useLayout().isCompactHeight ? COMPACT_LANE_HEIGHT : LANE_HEIGHT;
  const [size, handleLayout] = useMeasuredSize();
  const patternTicks = getPatternTicks(pattern);
  const frame = useMemo(
    () => ({ ...size, gridBottom: size.height - laneHeight, patternTicks }),
    [size, laneHeight, patternTicks],
  );
  const timeSig = useOpenProject((project) => project.timeSig);
  const pitchClasses = useDerivedProjectData(({ key, scale }) => listScalePitchClasses(key, scale));
  const chords = useMemo(
    () => listChordLabels(editor.notes, pattern.lengthSteps),
    [editor.notes, pattern.lengthSteps],
  );
  const playhead = usePatternPlayhead(pattern.id);
  const soundingPitches = useSoundingPitches(track.sourceId);

  const defaultPitch = useOpenProject(({ instruments }) =>
    findById(instruments, track.sourceId)?.engine === 'bass' ? BASS_MIDDLE_PITCH : ROOT_PITCH,
  );
  const viewport = useSharedValue(createViewport(frame, [], defaultPitch));
  const notes = useSharedValue<readonly ShownNote[]>([]);
  const drag = useSharedValue<RollDrag | undefined>(undefined);
  const gesture = useRollGestures({ viewport, notes, drag, playhead }, frame, tool, editor);
  const fittedFrame = useRef<RollFrame>(undefined);
  const zoomBy = (scale: number): void => viewport.set(zoomViewport(frame, viewport.get(), scale));
  useImperativeHandle(ref, () => ({ zoomBy }));

  useEffect(() => {
    notes.set(shownNotes);
    drag.set(undefined);
    if (fittedFrame.current !== frame) viewport.set(createViewport(frame, shownNotes, defaultPitch));
    fittedFrame.current = frame;
  }, [shownNotes, frame, defaultPitch, notes, drag, viewport]);

  const view = useDerivedValue(() => {
    const previewedNotes = previewDrag(notes.get(), drag.get(), snapTicks);
    return {
      frame,
      snapTicks,
      viewport: viewport.get(),
      notes: listVisibleNotes(previewedNotes, frame, viewport.get()),
    };
  });
  const rollPicture = useDerivedValue(() => {
    const scene = { ...view.get(), timeSig, pitchClasses, chords };
    return createPicture((canvas) => drawRoll({ canvas, paint, colors, labelFont, chordFont }, scene), size);
  });
  const playbackPicture = useDerivedValue(() =>
    createPicture((canvas) => {
      drawPlayback(
        { canvas, paint, colors, labelFont, chordFont },
        view.get(),
        soundingPitches.get(),
        playhead.get(),
      );
    }, size),
  );
  const box = useDerivedValue(() => {
    const current = drag.get();
    if (current?.kind !== 'box') return { x: -1, y: -1, width: 0, height: 0 };
    const { from, to } = current;
    return {
      x: Math.min(from.x, to.x),
      y: Math.min(from.y, to.y),
      width: Math.abs(to.x - from.x),
      height: Math.abs(to.y - from.y),
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <SkiaPanel {...getRollAccessibilityProps(editor, zoomBy)} onLayout={handleLayout} style={styles.canvas}>
        {() => (
          <>
            <Picture picture={rollPicture} />
            <Picture picture={playbackPicture} />
            <Rect rect={box} color={colors.text} opacity={0.1} />
            <Rect rect={box} color={colors.text} style="stroke" strokeWidth={1} />
          </>
        )}
      </SkiaPanel>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
