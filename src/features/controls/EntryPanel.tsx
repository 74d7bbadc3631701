// The panel of a sheet with one text field, which refuses text that does not parse.
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { TIMINGS } from '../../theme/motion';
import { SheetPanel } from './BottomSheet';
import { useOverlay } from './Overlay';
import { PropertyRow } from './PropertyList';
import { TextField } from './TextField';

type EntryPanelProps<Value> = Readonly<{
  overline?: string;
  title: string;
  status?: string;
  graphic?: ReactNode;
  fieldLabel: string;
  submitLabel: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Returns undefined to refuse the text and show `errorMessage`. */
  parseText: (text: string) => Value | undefined;
  errorMessage: string;
  inputProps: Pick<TextInputProps, 'keyboardType' | 'maxLength' | 'autoCapitalize'>;
  onSubmit: (value: Value) => void;
}>;

export function EntryPanel<Value>({
  fieldLabel,
  submitLabel,
  text,
  onChangeText,
  parseText,
  errorMessage,
  inputProps,
  onSubmit,
  ...header
}: EntryPanelProps<Value>): ReactElement {
  const { dismiss } = useOverlay();
  const input = useRef<TextInput>(null);
  const [wasRefused, setWasRefused] = useState(false);
  const value = parseText(text);

  useEffect(() => {
    // Android opens no keyboard for a field that takes focus before its modal is on screen.
    const timer = setTimeout(() => input.current?.focus(), TIMINGS.sheetIn.duration);
    return () => clearTimeout(timer);
  }, []);

  function submitText(): void {
    if (value === undefined) setWasRefused(true);
    else dismiss(() => onSubmit(value));
  }

  return (
    <SheetPanel {...header} footer={{ label: submitLabel, icon: 'check', onPress: submitText }}>
      <PropertyRow label={fieldLabel}>
        <TextField
          ref={input}
          selectTextOnFocus
          submitBehavior="submit"
          label={fieldLabel}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={submitText}
          error={wasRefused && value === undefined ? errorMessage : undefined}
          {...inputProps}
        />
      </PropertyRow>
    </SheetPanel>
  );
}
