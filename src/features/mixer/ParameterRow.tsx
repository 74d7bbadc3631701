// A project parameter as a labelled row, with a slider or a choice.
import type { ReactElement } from 'react';
import type { ParameterAddress } from '../../project/schema';
import { ChoiceControl } from '../controls/ChoiceControl';
import { PropertyRow } from '../controls/PropertyList';
import { Slider } from '../controls/Slider';
import { useParameter } from '../studio/useParameter';

type ParameterRowProps = ParameterAddress &
  Readonly<{
    label: string;
    /** Called after each dragged value has become audible. */
    onDrag?: () => void;
  }>;

export function ParameterRow({ label, onDrag, ...address }: ParameterRowProps): ReactElement {
  const control = useParameter(address);

  function previewValue(value: number): void {
    control.onPreview?.(value);
    onDrag?.();
  }

  return (
    <PropertyRow label={label}>
      {control.definition.choices ? (
        <ChoiceControl {...control} label={label} />
      ) : (
        <Slider {...control} label={label} onPreview={previewValue} />
      )}
    </PropertyRow>
  );
}
