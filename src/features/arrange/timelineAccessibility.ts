// The timeline for screen readers: a swipe selects the next or previous clip, and actions edit it.
import type { ViewProps } from 'react-native';
import { wrapNumber } from '../../core/numbers';
import { formatCount } from '../../core/text';
import { getEndBar } from '../../sequencer/clipTiming';
import { getActionProps } from '../controls/accessibilityActions';
import { formatNumber } from '../controls/parameterText';
import { ZOOM_STEP } from '../controls/useZoomMenu';
import type { TimelineFrame } from './timelineGeometry';
import type { ShownClip } from './timelineRows';
import type { ArrangeEditor } from './useArrangeEditor';

function listClipActions(
  editor: ArrangeEditor,
  clip: ShownClip,
  beatBars: number,
): Record<string, () => void> {
  const moveBy = (shiftBars: number, shiftChannels: number): void =>
    editor.commitDrag({
      kind: 'move',
      clip,
      clipIds: editor.selectedIds,
      rowId: '',
      shiftBars,
      shiftChannels,
    });
  const resizeBy = (bars: number): void =>
    editor.commitDrag({ kind: 'trim', clip, edge: 'end', bar: getEndBar(clip) + bars });
  return {
    ...(editor.selectedIds.length === 1 && {
      Inspect: () => editor.setSheet({ kind: 'clip', clipId: clip.id }),
    }),
    'Move earlier': () => moveBy(-beatBars, 0),
    'Move later': () => moveBy(beatBars, 0),
    'Move up': () => moveBy(0, -1),
    'Move down': () => moveBy(0, 1),
    Lengthen: () => resizeBy(beatBars),
    Shorten: () => resizeBy(-beatBars),
    Delete: editor.removeSelection,
  };
}

export function getTimelineAccessibilityProps(
  editor: ArrangeEditor,
  frame: TimelineFrame,
  zoomBy: (scale: number) => void,
): ViewProps {
  const items = editor.rows.flatMap((row) =>
    row.kind === 'lane' ? [] : row.clips.map((clip) => ({ clip, channelName: row.name })),
  );
  const index = items.findIndex(({ clip }) => clip.id === editor.selectedIds.at(-1));
  const item = items[index];
  const selectIndex = (nextIndex: number): void => {
    const next = items[wrapNumber(nextIndex, items.length)];
    if (!next) return;
    editor.selectClips([...(editor.isSelectingSeveral ? editor.selectedIds : []), next.clip.id]);
    editor.revealClip(next.clip.id);
  };
  const seekBy = (bars: number): void =>
    editor.seekToBar(Math.round(editor.getPlayheadTick() / frame.ticksPerBar) + bars);
  const description =
    item && editor.selectedIds.length === 1
      ? `${item.clip.name}, ${item.channelName}, bar ${formatNumber(item.clip.startBar + 1, 2)}, length ${formatNumber(item.clip.lengthBars, 2)}`
      : `${formatCount(items.length, 'clip')}, ${editor.selectedIds.length} selected`;
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: 'Timeline',
    'aria-valuetext': description,
    ...getActionProps(
      { increment: () => selectIndex(index + 1), decrement: () => selectIndex(Math.max(0, index) - 1) },
      {
        ...(item && listClipActions(editor, item.clip, frame.ticksPerBeat / frame.ticksPerBar)),
        'Playhead to next bar': () => seekBy(1),
        'Playhead to previous bar': () => seekBy(-1),
        'Zoom in': () => zoomBy(ZOOM_STEP),
        'Zoom out': () => zoomBy(1 / ZOOM_STEP),
      },
    ),
  };
}
