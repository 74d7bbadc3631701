// How the pads answer a finger: the rate of note repeat, and velocity.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { NOTE_RATES, TICKS_BY_NOTE_RATE, type NoteRate } from '../../core/ticks';
import { useRuntime } from '../../runtime/RuntimeContext';
import { BottomSheet } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { PropertyBreak, PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Switch } from '../controls/Switch';

const RATE_ROWS = [
  { label: 'Repeat', rates: NOTE_RATES.filter((rate) => !rate.endsWith('T')) },
  { label: 'Triplets', rates: NOTE_RATES.filter((rate) => rate.endsWith('T')) },
];

export function PlayOptionsSheet({ onClose }: Readonly<{ onClose: () => void }>): ReactElement {
  const { settings, performance } = useRuntime();
  const { noteRepeatRate, isPadVelocityFixed } = useStore(settings.store);

  function chooseRate(rate: NoteRate): void {
    settings.update({ noteRepeatRate: rate });
    performance.setNoteRepeat(TICKS_BY_NOTE_RATE[rate]);
  }

  return (
    <BottomSheet
      graphic={<Icon name="repeat" size={48} />}
      overline="Pads"
      title="Repeat and velocity"
      footer={{ label: 'Done', icon: 'check' }}
      onClose={onClose}
    >
      {RATE_ROWS.map(({ label, rates }) => (
        <PropertyRow key={label} label={label}>
          <SegmentedControl
            label={label}
            choices={rates.map((rate) => ({ value: rate, label: rate }))}
            value={rates.find((rate) => rate === noteRepeatRate)}
            onChange={chooseRate}
          />
        </PropertyRow>
      ))}
      <PropertyBreak />
      <PropertyRow label="Velocity">
        <Switch
          label="Follow the finger"
          note="Higher on a pad is louder"
          value={!isPadVelocityFixed}
          onChange={(followsTouch) => settings.update({ isPadVelocityFixed: !followsTouch })}
        />
      </PropertyRow>
    </BottomSheet>
  );
}
