// The Piano Roll for screen readers: a swipe selects the next or previous note, and actions edit it.
import type { ViewProps } from 'react-native';
import { wrapNumber } from '../../core/numbers';
import { formatPitch } from '../../core/pitches';
import { formatCount } from '../../core/text';
import { TICKS_PER_STEP } from '../../core/ticks';
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import { getActionProps } from '../controls/accessibilityActions';
import { formatNumber } from '../controls/parameterText';
import { ZOOM_STEP } from '../controls/useZoomMenu';
import type { NoteEditor } from './useNoteEditor';

const VELOCITY_INCREMENT = 10;

function describeNotes({ shownNotes, selectedNotes }: NoteEditor): string {
  const [note] = selectedNotes;
  if (!note || selectedNotes.length > 1)
    return `${formatCount(shownNotes.length, 'note')}, ${selectedNotes.length} selected`;
  const step = formatNumber(note.startTick / TICKS_PER_STEP + 1, 2);
  const length = formatNumber(note.lengthTicks / TICKS_PER_STEP, 2);
  return `${formatPitch(note.pitch)}, step ${step}, length ${length}, velocity ${note.velocity}`;
}

export function getRollAccessibilityProps(editor: NoteEditor, zoomBy: (scale: number) => void): ViewProps {
  const { shownNotes, selectedNotes, nudgeTicks, changeNotes } = editor;
  const note = selectedNotes.at(-1);
  const selectIndex = (index: number): void => editor.selectNotes([wrapNumber(index, shownNotes.length)]);
  const swipes: Readonly<Record<string, () => void>> = {
    increment: () => selectIndex((note?.index ?? -1) + 1),
    decrement: () => selectIndex((note?.index ?? 0) - 1),
  };
  const edits: Readonly<Record<string, () => void>> = {
    'Add note': () => editor.addNote(note ? note.startTick + note.lengthTicks : 0, note?.pitch ?? ROOT_PITCH),
    ...(note && {
      'Move up': () => changeNotes({ pitch: 1 }),
      'Move down': () => changeNotes({ pitch: -1 }),
      'Move earlier': () => changeNotes({ startTick: -nudgeTicks }),
      'Move later': () => changeNotes({ startTick: nudgeTicks }),
      Lengthen: () => changeNotes({ lengthTicks: nudgeTicks }),
      Shorten: () => changeNotes({ lengthTicks: -nudgeTicks }),
      Louder: () => changeNotes({ velocity: VELOCITY_INCREMENT }),
      Softer: () => changeNotes({ velocity: -VELOCITY_INCREMENT }),
      Delete: () => editor.removeNotes(),
    }),
    'Zoom in': () => zoomBy(ZOOM_STEP),
    'Zoom out': () => zoomBy(1 / ZOOM_STEP),
  };
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: 'Piano roll',
    'aria-valuetext': describeNotes(editor),
    ...getActionProps(swipes, edits),
  };
}
