// Where an idea comes from: the microphone, freely or over the metronome, or a recording that exists.
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { findById } from '../../core/arrays';
import { getTakeSample } from '../../recording/takeEdits';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { PropertyLink, PropertyRow } from '../controls/PropertyList';
import { Switch } from '../controls/Switch';
import { SamplePickerSheet } from '../library/SamplePickerSheet';
import { formatSampleDuration } from '../library/sampleText';
import { useOpenProject } from '../studio/useOpenProject';
import { TeachSheet } from './TeachSheet';
import { useIdeaRecorder, type IdeaDraft } from './useIdeaDraft';

type RowProps = Readonly<{ isDisabled: boolean }>;

function LibraryRow({ isDisabled }: RowProps): ReactElement {
  const { ideaRecorder } = useRuntime();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PropertyLink
        label="Or use"
        value="A recording"
        hint="Library"
        isDisabled={isDisabled}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <SamplePickerSheet
          overline="Idea Rec"
          onPick={(sample) => void ideaRecorder.openSample(sample)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function TakeRow({ isDisabled }: RowProps): ReactElement | null {
  const { ideaRecorder } = useRuntime();
  const [isChoosing, setIsChoosing] = useState(false);
  const project = useOpenProject((openProject) => openProject);
  const samples = [...new Set(project.takes.map((take) => getTakeSample(project, take)))].reverse();
  if (samples.length === 0) return null;

  function openSample(sampleId: string): void {
    const sample = findById(samples, sampleId);
    if (sample) void ideaRecorder.openSample(sample);
  }

  return (
    <>
      <PropertyLink
        value="A take"
        hint="This project"
        isDisabled={isDisabled}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          overline="Idea Rec"
          title="Use a take"
          choices={samples.map(({ id, name, durationMs }) => ({
            value: id,
            label: name,
            note: formatSampleDuration(durationMs / 1000),
          }))}
          value={undefined}
          onChange={openSample}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function TeachRow({ isDisabled }: RowProps): ReactElement {
  const isTaught = useStore(useRuntime().settings.store, (values) => values.taughtDrumSounds !== undefined);
  const [isTeaching, setIsTeaching] = useState(false);
  return (
    <>
      <PropertyLink
        label="Your sounds"
        value={isTaught ? 'Learned' : 'Teach it'}
        hint={isTaught ? undefined : 'Optional'}
        isDisabled={isDisabled}
        onPress={() => setIsTeaching(true)}
      />
      {isTeaching && <TeachSheet onClose={() => setIsTeaching(false)} />}
    </>
  );
}

export function IdeaSourceRows({
  draft: { options, changeOptions },
}: Readonly<{ draft: IdeaDraft }>): ReactElement {
  const mode = useIdeaRecorder((state) => state.mode);
  const isBusy = useIdeaRecorder(({ phase }) => phase === 'recording' || phase === 'analyzing');
  const tempoBpm = useOpenProject((project) => Math.round(project.tempo));
  return (
    <>
      <PropertyRow label="Timing">
        <Switch
          label="Over the metronome"
          note={options.hasMetronome ? `${tempoBpm} BPM, best with headphones` : 'Off: go at your own speed'}
          value={options.hasMetronome}
          isDisabled={isBusy}
          onChange={(hasMetronome) => changeOptions({ hasMetronome })}
        />
      </PropertyRow>
      <LibraryRow isDisabled={isBusy} />
      <TakeRow isDisabled={isBusy} />
      {mode === 'drums' && <TeachRow isDisabled={isBusy} />}
    </>
  );
}
