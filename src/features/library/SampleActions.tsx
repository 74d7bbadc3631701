// The buttons of the selected Library row.
import { useState, type ReactElement } from 'react';
import { useAppNavigation, useShowTab } from '../../navigation/routes';
import { assignPadSample } from '../../project/edits/samples';
import { addSampleToSong } from '../../project/edits/songPlacement';
import type { PadSlot, Sample } from '../../project/schema';
import { getInsertionTick } from '../../runtime/playback/songPosition';
import { useRuntime, useSession } from '../../runtime/RuntimeContext';
import { ToolButton } from '../controls/ToolButton';
import { PadChooserSheet } from '../pads/PadChooserSheet';
import { useUndoToast } from '../studio/useUndoToast';

type SampleActionsProps = Readonly<{ sample: Sample; onShowOptions: () => void }>;

export function SampleActions({ sample, onShowOptions }: SampleActionsProps): ReactElement {
  const { session, messages, playback } = useRuntime();
  const navigation = useAppNavigation();
  const showTab = useShowTab();
  const showUndoToast = useUndoToast();
  const hasProject = useSession(({ project }) => project !== undefined);
  const [isChoosingPad, setIsChoosingPad] = useState(false);

  function sendToPad(pad: PadSlot): void {
    if (!session.applyEdit((project) => assignPadSample(project, pad.id, sample)).isApplied) return;
    session.select({ padId: pad.id });
    showUndoToast(`“${sample.name}” is on pad ${pad.index + 1}.`);
  }

  function sendToSong(): void {
    const startTick = getInsertionTick(playback, session.getProject());
    if (session.applyEdit((project) => addSampleToSong(project, sample, startTick)).isApplied)
      messages.showToast(`“${sample.name}” is in the song.`, {
        label: 'Show',
        run: () => showTab('Arrange'),
      });
  }

  return (
    <>
      {hasProject && (
        <>
          <ToolButton label="To pad" icon="beat" onPress={() => setIsChoosingPad(true)} />
          <ToolButton label="To song" icon="arrange" onPress={sendToSong} />
        </>
      )}
      <ToolButton
        label="Edit sample"
        caption="Edit"
        icon="edit"
        onPress={() => navigation.navigate('SampleEditor', { kind: 'library', id: sample.id })}
      />
      <ToolButton label="Sample options" caption="More" icon="more" onPress={onShowOptions} />
      {isChoosingPad && (
        <PadChooserSheet
          title="To pad"
          status={sample.name}
          onChoose={sendToPad}
          onClose={() => setIsChoosingPad(false)}
        />
      )}
    </>
  );
}
