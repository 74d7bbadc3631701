// The row for pitch. A pad applies it as it plays; elsewhere it writes audio.
import { useState, type ReactElement } from 'react';
import { PAD_PARAMETERS } from '../../mixer/parameterTargets';
import { setPadSound, type PadSound } from '../../project/edits/pads';
import { type SampleEditor } from '../../runtime/library/createSampleEditor';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PropertyRow } from '../controls/PropertyList';
import { Slider } from '../controls/Slider';
import { TextButton } from '../controls/TextButton';
import { useDragAudition } from '../pads/useDragAudition';

const PITCH = { ...PAD_PARAMETERS.pitch, step: 1 };

type PitchRowProps = Readonly<{ editor: SampleEditor; sound: PadSound; isBusy: boolean }>;

export function PitchRow({ editor, sound, isBusy }: PitchRowProps): ReactElement {
  const { session } = useRuntime();
  const auditionPad = useDragAudition(editor.target.id);
  const [semitones, setSemitones] = useState(0);
  const isPad = editor.target.kind === 'pad';

  function previewPadPitch(pitch: number): void {
    session.previewEdit((project) => setPadSound(project, editor.target.id, { ...sound, pitch }));
    auditionPad();
  }

  async function applyPitch(): Promise<void> {
    await editor.stretchAudio({ semitones });
    setSemitones(0);
  }

  return (
    <PropertyRow label="Pitch">
      <Slider
        definition={PITCH}
        value={isPad ? sound.pitch : semitones}
        isDisabled={isBusy}
        // A warped pad's pitch is rendered into its audio, which is too slow for a drag.
        onPreview={isPad && !sound.warp ? previewPadPitch : undefined}
        onCommit={isPad ? (pitch) => editor.changeSound({ pitch }) : setSemitones}
      />
      {semitones !== 0 && (
        <TextButton icon="check" label="Apply pitch" isDisabled={isBusy} onPress={() => void applyPitch()} />
      )}
    </PropertyRow>
  );
}
