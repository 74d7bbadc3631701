// The rows that choose how auto-chop cuts.
import type { ReactElement } from 'react';
import { defineInteger, definePercent } from '../../core/parameterBuilders';
import { DEFAULT_SENSITIVITY } from '../../library/onsets';
import { PAD_COUNT } from '../../project/limits';
import { PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Slider } from '../controls/Slider';
import { TextButton } from '../controls/TextButton';
import type { Slices } from './useSlices';

const MODE_CHOICES = [
  { value: 'transient', label: 'Transient' },
  { value: 'equal', label: 'Equal' },
] as const;
const SENSITIVITY = definePercent('sensitivity', 'Sensitivity', DEFAULT_SENSITIVITY);
const SLICE_COUNT = defineInteger('sliceCount', 'Slices', 'none', [1, PAD_COUNT], 8);

type ChopRowsProps = Readonly<{ slices: Slices; isBusy: boolean; onChopIntoNewKit?: () => void }>;

export function ChopRows({
  slices: { settings, changeSettings },
  isBusy,
  onChopIntoNewKit,
}: ChopRowsProps): ReactElement {
  return (
    <>
      <PropertyRow label="Auto-chop">
        <SegmentedControl
          label="Auto-chop"
          choices={MODE_CHOICES}
          value={settings.mode}
          onChange={(mode) => changeSettings({ mode })}
        />
      </PropertyRow>
      {settings.mode === 'equal' ? (
        <PropertyRow key="equal" label="Slices">
          <Slider
            definition={SLICE_COUNT}
            value={settings.sliceCount}
            onCommit={(sliceCount) => changeSettings({ sliceCount })}
          />
        </PropertyRow>
      ) : (
        <PropertyRow key="transient" label="Sensitivity">
          <Slider
            definition={SENSITIVITY}
            value={settings.sensitivity}
            onCommit={(sensitivity) => changeSettings({ sensitivity })}
          />
        </PropertyRow>
      )}
      {onChopIntoNewKit && (
        <PropertyRow>
          <TextButton icon="add" label="Chop into a new kit" isDisabled={isBusy} onPress={onChopIntoNewKit} />
        </PropertyRow>
      )}
    </>
  );
}
