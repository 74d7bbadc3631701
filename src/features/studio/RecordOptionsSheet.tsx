// How notes and pad hits are recorded: count-in and quantize.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { BottomSheet } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { PropertyRow } from '../controls/PropertyList';
import { Switch } from '../controls/Switch';
import { CountInRow } from './CountInRow';

export function RecordOptionsSheet({ onClose }: Readonly<{ onClose: () => void }>): ReactElement {
  const { settings } = useRuntime();
  const { isRecordQuantized } = useStore(settings.store);
  return (
    <BottomSheet
      overline="Notes and pad hits"
      title="Recording"
      status="Adds to the pattern"
      graphic={<Icon name="record" size={44} color="accent" />}
      footer={{ label: 'Done', note: 'For every project', icon: 'check' }}
      onClose={onClose}
    >
      <CountInRow />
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
