// The count-in setting, which notes and audio share.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';

const COUNT_IN_CHOICES = [
  { value: 0, label: 'Off' },
  { value: 1, label: '1 bar' },
  { value: 2, label: '2 bars' },
] as const;

export function CountInRow({ isDisabled }: Readonly<{ isDisabled?: boolean }>): ReactElement {
  const { settings } = useRuntime();
  const countInBars = useStore(settings.store, (state) => state.countInBars);
  return (
    <PropertyRow label="Count-in">
      <SegmentedControl
        label="Count-in"
        choices={COUNT_IN_CHOICES}
        value={countInBars}
        isDisabled={isDisabled}
        onChange={(value) => settings.update({ countInBars: value })}
      />
    </PropertyRow>
  );
}
