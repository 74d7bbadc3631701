// Exact edits of the selected notes: transpose, move, length, velocity and quantize.
import type { ReactElement } from 'react';
import { formatCount } from '../../core/text';
import { DEFAULT_VELOCITY } from '../../project/defaults';
import { VELOCITY } from '../beat/beatParameters';
import { BottomSheet } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { PropertyRow } from '../controls/PropertyList';
import { Slider } from '../controls/Slider';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import type { NoteEditor } from './useNoteEditor';

const TRANSPOSITIONS = [
  { pitch: -12, caption: '−12', label: 'Down an octave' },
  { pitch: -1, caption: '−1', label: 'Down a semitone' },
  { pitch: 1, caption: '+1', label: 'Up a semitone' },
  { pitch: 12, caption: '+12', label: 'Up an octave' },
];

type NoteEditSheetProps = Readonly<{ editor: NoteEditor; trackName: string; onClose: () => void }>;

export function NoteEditSheet({ editor, trackName, onClose }: NoteEditSheetProps): ReactElement {
  const { selectedNotes, nudgeTicks, changeNotes } = editor;
  const [firstNote] = selectedNotes;
  const velocity = firstNote?.velocity ?? DEFAULT_VELOCITY;

  function transposeNotes(pitch: number): void {
    changeNotes({ pitch });
    if (firstNote) editor.auditionPitch(firstNote.pitch + pitch);
  }

  return (
    <BottomSheet
      overline={trackName}
      title={formatCount(selectedNotes.length, 'note')}
      status="Moves follow the snap"
      graphic={<Icon name="notes" size={44} />}
      footer={{ label: 'Done', note: 'Changes play at once', icon: 'check' }}
      onClose={onClose}
    >
      <PropertyRow label="Transpose">
        <ToolRow>
          {TRANSPOSITIONS.map(({ pitch, ...words }) => (
            <ToolButton key={pitch} {...words} onPress={() => transposeNotes(pitch)} />
          ))}
        </ToolRow>
      </PropertyRow>
      <PropertyRow label="Timing">
        <ToolRow>
          <ToolButton label="Earlier" onPress={() => changeNotes({ startTick: -nudgeTicks })} />
          <ToolButton label="Quantize" onPress={editor.quantizeNotes} />
          <ToolButton label="Later" onPress={() => changeNotes({ startTick: nudgeTicks })} />
        </ToolRow>
      </PropertyRow>
      <PropertyRow label="Length">
        <ToolRow>
          <ToolButton label="Shorter" onPress={() => changeNotes({ lengthTicks: -nudgeTicks })} />
          <ToolButton label="Longer" onPress={() => changeNotes({ lengthTicks: nudgeTicks })} />
        </ToolRow>
      </PropertyRow>
      <PropertyRow label="Velocity">
        <Slider
          definition={VELOCITY}
          value={velocity}
          onCommit={(value) => changeNotes({ velocity: value - velocity })}
        />
      </PropertyRow>
    </BottomSheet>
  );
}
