// The choices that turn a detected idea into a pattern.
import { useState, type ReactElement } from 'react';
import { SCALES } from '../../core/scales';
import { TICKS_BY_NOTE_RATE } from '../../core/ticks';
import { getPerformedTempo } from '../../idea/quantizeIdea';
import { listIdeaRoles } from '../../idea/writeIdea';
import { describeMissingRoles } from '../../project/edits/rolePads';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { PropertyLink, PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Switch } from '../controls/Switch';
import { Text } from '../controls/Text';
import { useOpenProject } from '../studio/useOpenProject';
import { usePatternSlot } from '../studio/useSelectedPattern';
import type { IdeaDraft, IdeaResult } from './useIdeaDraft';

const PART_CHOICES = [
  { value: 'melody', label: 'Melody' },
  { value: 'bass', label: 'Bass' },
] as const;
const GRID_CHOICES = [
  { value: 0, label: 'Off' },
  ...(['1/8', '1/16', '1/32'] as const).map((rate) => ({ value: TICKS_BY_NOTE_RATE[rate], label: rate })),
];
const LISTEN_CHOICES = [
  { value: 'notes', label: 'Notes' },
  { value: 'voice', label: 'My voice' },
  { value: 'both', label: 'Both' },
] as const;

export function SoundRows({ draft }: Readonly<{ draft: IdeaDraft }>): ReactElement {
  const { options, changeOptions, soundChoices, soundChoice } = draft;
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <PropertyRow label="Write as">
        <SegmentedControl
          label="Write as"
          choices={PART_CHOICES}
          value={options.part}
          onChange={(part) => changeOptions({ part, soundId: undefined })}
        />
      </PropertyRow>
      <PropertyLink label="Instrument" value={soundChoice?.label ?? ''} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <ChoiceSheet
          overline="Idea Rec"
          title="Instrument"
          choices={soundChoices}
          value={soundChoice?.value}
          onChange={(soundId) => changeOptions({ soundId })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function ResultRows({
  draft,
  result,
}: Readonly<{ draft: IdeaDraft; result: IdeaResult }>): ReactElement {
  const { options, changeOptions } = draft;
  const { idea, plan, alternativeSlot, writtenEvents } = result;
  const project = useOpenProject((openProject) => openProject);
  const slot = usePatternSlot();
  const isMelody = idea.mode === 'melody';
  const performedTempoBpm = getPerformedTempo(idea, project.tempo);
  const factorySoundsNote = isMelody
    ? undefined
    : describeMissingRoles(project, plan.slots[0], listIdeaRoles(writtenEvents));
  return (
    <>
      {factorySoundsNote !== undefined && (
        <PropertyRow label="Sounds">
          <Text variant="note" color="textSecondary">
            {factorySoundsNote}
          </Text>
        </PropertyRow>
      )}
      {alternativeSlot !== undefined && (
        <PropertyRow label="Write to">
          <SegmentedControl
            label="Write to"
            choices={
              [
                { value: 'empty', label: `Pattern ${alternativeSlot}` },
                { value: 'selected', label: `Replace in ${slot}` },
              ] as const
            }
            value={options.destination}
            onChange={(destination) => changeOptions({ destination })}
          />
        </PropertyRow>
      )}
      {isMelody && <SoundRows draft={draft} />}
      <PropertyRow label="Snap">
        <SegmentedControl
          label="Snap"
          choices={GRID_CHOICES}
          value={options.gridTicks}
          onChange={(gridTicks) => changeOptions({ gridTicks })}
        />
      </PropertyRow>
      <PropertyRow label="Listen to">
        <SegmentedControl
          label="Listen to"
          choices={LISTEN_CHOICES}
          value={options.listenTo}
          onChange={(listenTo) => changeOptions({ listenTo })}
        />
      </PropertyRow>
      {performedTempoBpm !== undefined && (
        <PropertyRow label="Tempo">
          <Switch
            label={`Fit to ${Math.round(project.tempo)} BPM`}
            note={`You were at about ${Math.round(performedTempoBpm)} BPM`}
            value={options.isTempoFitted}
            onChange={(isTempoFitted) => changeOptions({ isTempoFitted })}
          />
        </PropertyRow>
      )}
      {isMelody && (
        <PropertyRow label="Key">
          <Switch
            label={`Snap to ${project.key} ${SCALES[project.scale].label.toLowerCase()}`}
            value={options.isSnappedToKey}
            onChange={(isSnappedToKey) => changeOptions({ isSnappedToKey })}
          />
        </PropertyRow>
      )}
    </>
  );
}
