// A sheet that picks one value from a list, and closes.
import type { ReactElement, ReactNode } from 'react';
import { ActionRow } from './ActionList';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { useOverlay } from './Overlay';
import type { Choice } from './SegmentedControl';

type ChoiceListProps<Value> = Readonly<{
  choices: readonly (Choice<Value> & Readonly<{ note?: string; trailing?: ReactNode }>)[];
  value: Value | undefined;
  /** Called after the sheet has closed. */
  onChange: (value: Value) => void;
}>;

function ChoiceList<Value extends string | number>({
  choices,
  value,
  onChange,
}: ChoiceListProps<Value>): ReactElement {
  const { dismiss } = useOverlay();
  return (
    <>
      {choices.map(({ value: choiceValue, ...row }) => (
        <ActionRow
          key={choiceValue}
          {...row}
          isSelected={choiceValue === value}
          onPress={() => dismiss(() => onChange(choiceValue))}
        />
      ))}
    </>
  );
}

export function ChoiceSheet<Value extends string | number>({
  choices,
  value,
  onChange,
  ...sheet
}: Omit<BottomSheetProps, 'children'> & ChoiceListProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheet}>
      <ChoiceList choices={choices} value={value} onChange={onChange} />
    </BottomSheet>
  );
}
