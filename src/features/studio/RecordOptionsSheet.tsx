// How notes and pad hits are recorded: count-in and quantize.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { BottomSheet } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Switch } from '../controls/Switch';

const COUNT_IN_CHOICES = [
  { value: 0, label: 'Off' },
  { value: 1, label: '1 bar' },
  { value: 2, label: '2 bars' },
] as const;

export function RecordOptionsSheet({ onClose }: Readonly<{ onClose: () => void }>): ReactElement {
  const { settings } = useRuntime();
  const { countInBars, isRecordQuantized } = useStore(settings.store);
  return (
    <BottomSheet
      overline="Notes and pad hits"
      title="Recording"
      status="Adds to the pattern"
      graphic={<Icon name="record" size={44} color="accent" />}
      footer={{ label: 'Done', note: 'For every project', icon: 'check' }}
      onClose={onClose}
    >
      <PropertyRow label="Count-in">
        <SegmentedControl
          label="Count-in"
          choices={COUNT_IN_CHOICES}
          value={countInBars}
          onChange={(value) => settings.update({ countInBars: value })}
        />
      </PropertyRow>
      <PropertyRow label="Timing">
        <Switch
          label="Quantize"
          note={isRecordQuantized ? 'Moves to the nearest step' : 'Stays as you played it'}
          value={isRecordQuantized}
          onChange={(value) => settings.update({ isRecordQuantized: value })}
        />
      </PropertyRow>
    </BottomSheet>
  );
}
