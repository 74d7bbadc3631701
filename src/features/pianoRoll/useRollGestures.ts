// The Piano Roll's gestures. They run on the UI thread, and a drag reaches the project once, on release.
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ReadableValue } from '../controls/ReadableValue';
import type { Playhead } from '../studio/Playhead';
import {
  beginDrag,
  getDragChange,
  isNoteDragged,
  type RollDrag,
  type RollTool,
  type RollView,
} from './rollDrag';
import type { FingerPair, Point } from '../controls/pinch';
import {
  convertXToTick,
  convertYToPitch,
  findNoteAt,
  followPlayhead,
  KEY_COLUMN_WIDTH,
  listNotesInBox,
  pinchViewport,
  RULER_HEIGHT,
  scrollViewport,
  type RollFrame,
  type ShownNote,
  type Viewport,
} from './rollGeometry';
import type { NoteEditor } from './useNoteEditor';

const DRAG_DISTANCE = 6;

export type RollState = Readonly<{
  viewport: SharedValue<Viewport>;
  notes: ReadableValue<readonly ShownNote[]>;
  /** Stays set after a note drag's release, until the committed notes arrive. */
  drag: SharedValue<RollDrag | undefined>;
  playhead: Playhead;
}>;

export function useRollGestures(
  { viewport, notes, drag, playhead }: RollState,
  frame: RollFrame,
  tool: RollTool,
  editor: NoteEditor,
): ComposedGesture {
  const { snapTicks, auditionPitch } = editor;
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  /** Set from a second finger's first move until the next gesture. */
  const pinch = useSharedValue<Readonly<{ viewport: Viewport; fingers: FingerPair }> | undefined>(undefined);

  const isTouched = useSharedValue(false);

  useAnimatedReaction(
    () => playhead.get(),
    (tick, previousTick) => {
      if (tick === undefined || isTouched.get()) return;
      const followed = followPlayhead(frame, viewport.get(), tick, previousTick ?? undefined);
      if (followed.startTick !== viewport.get().startTick) viewport.set(followed);
    },
  );

  const getView = (): RollView => {
    'worklet';
    return { frame, snapTicks, viewport: viewport.get(), notes: notes.get() };
  };

  function handleTap({ x, y }: Point, view: Viewport): void {
    const pitch = convertYToPitch(view, y);
    const note = findNoteAt(editor.shownNotes, view, { x, y });
    if (y < RULER_HEIGHT || y > frame.gridBottom) editor.selectNotes([]);
    else if (x < KEY_COLUMN_WIDTH) auditionPitch(pitch);
    else if (note && tool === 'select') editor.toggleNote(note.index);
    else if (note?.isSelected) editor.removeNotes([note.index]);
    else if (note) editor.selectNotes([note.index]);
    else if (tool === 'draw') editor.addNote(convertXToTick(view, x), pitch);
    else editor.selectNotes([]);
  }

  function commitDrag(ended: RollDrag, view: Viewport): void {
    const listIndexes = (listed: readonly ShownNote[]): number[] => listed.map(({ index }) => index);
    if (ended.kind === 'box')
      editor.selectNotes(listIndexes(listNotesInBox(editor.shownNotes, view, ended.from, ended.to)));
    else if (ended.kind !== 'scroll') {
      editor.changeNotes(
        ended.change,
        listIndexes(editor.shownNotes.filter((note) => isNoteDragged(ended, note))),
      );
    }
  }

  const pan = usePanGesture({
    testID: 'piano-roll-drag',
    minDistance: DRAG_DISTANCE,
    onBegin: ({ x, y }) => {
      isTouched.set(true);
      startPoint.set({ x, y });
      pinch.set(undefined);
    },
    onTouchesDown: () => pinch.set(undefined),
    onTouchesMove: ({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      const fingers: FingerPair = [
        { x: first.x, y: first.y },
        { x: second.x, y: second.y },
      ];
      const start = pinch.get() ?? { viewport: viewport.get(), fingers };
      pinch.set(start);
      drag.set(undefined);
      viewport.set(pinchViewport(frame, start.viewport, start.fingers, fingers));
    },
    onActivate: () => {
      if (!pinch.get()) drag.set(beginDrag(getView(), tool, startPoint.get()));
    },
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) => {
      const current = drag.get();
      if (!current || numberOfPointers > 1) return;
      if (current.kind === 'scroll')
        viewport.set(scrollViewport(frame, viewport.get(), { x: changeX, y: changeY }));
      else if (current.kind === 'box') drag.set({ ...current, to: { x, y } });
      else {
        const change = getDragChange(getView(), current, {
          x: x - startPoint.get().x,
          y: y - startPoint.get().y,
        });
        if ((change.pitch ?? 0) !== (current.change.pitch ?? 0))
          scheduleOnRN(auditionPitch, current.note.pitch + (change.pitch ?? 0));
        drag.set({ ...current, change });
      }
    },
    onDeactivate: ({ canceled }) => {
      const ended = drag.get();
      if (!ended || canceled || ended.kind === 'scroll') drag.set(undefined);
      else scheduleOnRN(commitDrag, ended, viewport.get());
    },
    onFinalize: () => isTouched.set(false),
  });
  const tap = useTapGesture({
    testID: 'piano-roll-tap',
    maxDistance: 2 * DRAG_DISTANCE,
    onActivate: ({ x, y }) => {
      if (!pinch.get()) scheduleOnRN(handleTap, { x, y }, viewport.get());
    },
  });
  return useCompetingGestures(pan, tap);
}
