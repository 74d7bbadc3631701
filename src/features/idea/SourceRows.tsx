// Where an idea comes from: the microphone, freely or over the metronome, or a recording that exists.
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { findById } from '../../core/arrays';
import { sortByName } from '../../library/queries';
import { getTakeSample } from '../../recording/takeEdits';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { PropertyLink, PropertyRow } from '../controls/PropertyList';
import { Switch } from '../controls/Switch';
import { useOpenProject } from '../studio/useOpenProject';
import { TeachSheet } from './TeachSheet';
import { useIdeaRecorder, type IdeaDraft } from './useIdeaDraft';

function RecordingRow({ isDisabled }: Readonly<{ isDisabled: boolean }>): ReactElement {
  const { ideaRecorder, library } = useRuntime();
  const [isChoosing, setIsChoosing] = useState(false);
  const project = useOpenProject((openProject) => openProject);
  const librarySamples = useStore(library.store, (state) => state.library.samples);
  const takeSamples = project.takes.map((take) => getTakeSample(project, take)).reverse();
  const samples = [
    ...takeSamples,
    ...sortByName(librarySamples).filter(({ id }) => !findById(takeSamples, id)),
  ];

  function openSample(sampleId: string): void {
    const sample = findById(samples, sampleId);
    if (sample) void ideaRecorder.openSample(sample);
  }

  return (
    <>
      <PropertyLink
        label="Or use"
        value={samples.length > 0 ? 'A take or a Library sound' : 'No takes or Library sounds yet'}
        isDisabled={isDisabled || samples.length === 0}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          overline="Idea Rec"
          title="Use a recording"
          choices={samples.map(({ id, name, durationMs }) => ({
            value: id,
            label: name,
            note: `${(durationMs / 1000).toFixed(1)} s`,
          }))}
          value={undefined}
          onChange={openSample}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function TeachRow({ isDisabled }: Readonly<{ isDisabled: boolean }>): ReactElement {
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

export function SourceRows({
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
          note={
            options.hasMetronome
              ? `One bar in at ${tempoBpm} BPM. Wear headphones.`
              : 'Off: go at your own speed'
          }
          value={options.hasMetronome}
          isDisabled={isBusy}
          onChange={(hasMetronome) => changeOptions({ hasMetronome })}
        />
      </PropertyRow>
      <RecordingRow isDisabled={isBusy} />
      {mode === 'drums' && <TeachRow isDisabled={isBusy} />}
    </>
  );
}
