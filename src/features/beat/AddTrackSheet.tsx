// The project's pads and instruments that the selected pattern has no track for yet.
import type { ReactElement } from 'react';
import { addTrack } from '../../project/edits/tracks';
import { getPadName, getPattern } from '../../project/lookups';
import type { Project } from '../../project/schema';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { useAudition } from '../studio/useAudition';
import { useDerivedProjectData } from '../studio/useOpenProject';
import { usePatternSlot } from '../studio/useSelectedPattern';

type SourceChoice = Readonly<{ value: string; label: string; note: string }>;

/** The pads of `firstKitId` come before those of other kits. */
function listUnusedSources(project: Project, slot: number, firstKitId: string | undefined): SourceChoice[] {
  const usedIds = new Set(getPattern(project, slot).tracks.map((track) => track.sourceId));
  const kits = [
    ...project.kits.filter(({ id }) => id === firstKitId),
    ...project.kits.filter(({ id }) => id !== firstKitId),
  ];
  const pads = kits.flatMap((kit) =>
    kit.pads
      .filter((pad) => pad.sampleId !== undefined)
      .map((pad) => ({
        value: pad.id,
        label: getPadName(project, pad),
        note: `${kit.name} · Pad ${pad.index + 1}`,
      })),
  );
  const instruments = project.instruments.map(({ id, name }) => ({
    value: id,
    label: name,
    note: 'Instrument',
  }));
  return [...instruments, ...pads].filter(({ value }) => !usedIds.has(value));
}

type AddTrackSheetProps = Readonly<{ onAddInstrument: () => void; onClose: () => void }>;

export function AddTrackSheet({ onAddInstrument, onClose }: AddTrackSheetProps): ReactElement {
  const { session } = useRuntime();
  const { playSoundIfStopped } = useAudition();
  const slot = usePatternSlot();
  const kitId = useSelection((selection) => selection.kitId);
  const choices = useDerivedProjectData((project) => listUnusedSources(project, slot, kitId));

  function addSelectedTrack(sourceId: string): void {
    const result = session.applyEdit((project) => addTrack(project, slot, sourceId));
    if (!result.isApplied) return;
    session.select({ trackId: result.value });
    playSoundIfStopped(sourceId);
  }

  const status = choices.length > 0 ? 'Choose its sound' : 'Every sound has a track';
  return (
    <ChoiceSheet
      overline={`Pattern ${slot}`}
      title="Add track"
      status={status}
      choices={choices}
      value={undefined}
      onChange={addSelectedTrack}
      footer={{
        label: 'New instrument',
        note: 'With its own track',
        icon: 'keys',
        afterClose: onAddInstrument,
      }}
      onClose={onClose}
    />
  );
}
