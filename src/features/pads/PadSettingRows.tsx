// The rows that set how a filled pad plays.
import { useState, type ReactElement } from 'react';
import { PAD_PARAMETERS } from '../../mixer/parameterTargets';
import { renamePad, updatePad } from '../../project/edits/pads';
import { PAD_COUNT } from '../../project/limits';
import { getSourceName } from '../../project/lookups';
import { ROLE_NAMES } from '../../project/names';
import { PAD_ROLES, PLAY_MODES, type PadSlot } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { PropertyBreak, PropertyLink, PropertyRow } from '../controls/PropertyList';
import { RenameSheet } from '../controls/RenameSheet';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Slider } from '../controls/Slider';
import { ParameterRow } from '../mixer/ParameterRow';
import { useOpenProject } from '../studio/useOpenProject';
import { useDragAudition } from './useDragAudition';

const PLAY_MODE_NAMES = { oneShot: 'One-shot', gate: 'Gate', loop: 'Loop' } as const;
const PLAY_MODE_CHOICES = PLAY_MODES.map((value) => ({ value, label: PLAY_MODE_NAMES[value] }));
const ROLE_CHOICES = PAD_ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));
const CHOKE_CHOICES = Array.from({ length: PAD_COUNT + 1 }, (_, value) => ({
  value,
  label: value === 0 ? 'Off' : `${value}`,
}));
const { gainDb, pitch, pan, attackMs, releaseMs } = PAD_PARAMETERS;

export function PadSettingRows({ pad }: Readonly<{ pad: PadSlot }>): ReactElement {
  const { session } = useRuntime();
  const auditionPad = useDragAudition(pad.id);
  const name = useOpenProject((project) => getSourceName(project, pad.id));
  const [openSheet, setOpenSheet] = useState<'role' | 'name'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const changePad = (changes: Parameters<typeof updatePad>[2]): void =>
    void session.applyEdit((project) => updatePad(project, pad.id, changes));
  return (
    <>
      {[gainDb, pitch, pan, attackMs, releaseMs].map(({ id, label }) =>
        // A warped pad's pitch is rendered into its audio, so it cannot be previewed or automated.
        pad.warp && id === pitch.id ? (
          <PropertyRow key={id} label={label}>
            <Slider definition={pitch} value={pad.pitch} onCommit={(value) => changePad({ pitch: value })} />
          </PropertyRow>
        ) : (
          <ParameterRow key={id} targetId={pad.id} param={id} label={label} onDrag={auditionPad} />
        ),
      )}
      <PropertyBreak />
      <PropertyRow label="Plays">
        <SegmentedControl
          label="Play mode"
          choices={PLAY_MODE_CHOICES}
          value={pad.playMode}
          onChange={(playMode) => changePad({ playMode })}
        />
      </PropertyRow>
      <PropertyRow label="Choke group">
        <SegmentedControl
          label="Choke group"
          choices={CHOKE_CHOICES}
          value={pad.chokeGroup}
          onChange={(chokeGroup) => changePad({ chokeGroup })}
        />
      </PropertyRow>
      <PropertyLink label="Role" value={ROLE_NAMES[pad.role]} onPress={() => setOpenSheet('role')} />
      <PropertyLink label="Name" value={name} onPress={() => setOpenSheet('name')} />
      {openSheet === 'role' && (
        <ChoiceSheet
          title="Role"
          status="For Idea Rec, Beat DNA and MIDI files"
          choices={ROLE_CHOICES}
          value={pad.role}
          onChange={(role) => changePad({ role })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'name' && (
        <RenameSheet
          overline={`Pad ${pad.index + 1}`}
          name={name}
          onSubmit={(text) => session.applyEdit((project) => renamePad(project, pad.id, text))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
