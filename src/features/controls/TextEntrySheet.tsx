// Sheets with one field: a name, or the exact value of a parameter.
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import type { ParameterDefinition } from '../../core/parameters';
import { MAXIMUM_NAME_LENGTH } from '../../project/limits';
import { TIMINGS } from '../../theme/motion';
import { SheetPanel } from './BottomSheet';
import { ConfirmDialog } from './ConfirmDialog';
import { Icon } from './Icon';
import { Overlay, useOverlay } from './Overlay';
import { describeTypedRange, formatTypedValue, parseTypedValue } from './parameterText';
import { PropertyRow } from './PropertyList';
import { TextField } from './TextField';

/** Only this iOS keypad has a minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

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

function EntryPanel<Value>({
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

function DiscardNameDialog({ name, onClose }: Readonly<{ name: string; onClose: () => void }>): ReactElement {
  const { dismiss } = useOverlay();
  return (
    <ConfirmDialog
      title="Discard this name?"
      graphic={<Icon name="edit" size={40} />}
      message={`“${name}” has not been saved.`}
      confirmLabel="Discard"
      cancelLabel="Go back"
      onConfirm={() => dismiss()}
      onClose={onClose}
    />
  );
}

type RenameSheetProps = Readonly<{
  overline?: string;
  title?: string;
  submitLabel?: string;
  graphic?: ReactNode;
  name: string;
  /** Receives a trimmed name that is not empty, after `onClose`. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}>;

export function RenameSheet({
  title = 'Rename',
  submitLabel = 'Save',
  name,
  onClose,
  ...panel
}: RenameSheetProps): ReactElement {
  const [text, setText] = useState(name);
  const [isConfirming, setIsConfirming] = useState(false);
  const typedName = text.trim();
  const hasUnsavedName = typedName !== '' && typedName !== name;
  return (
    <Overlay onClose={onClose} onDismissBlocked={hasUnsavedName ? () => setIsConfirming(true) : undefined}>
      <EntryPanel
        {...panel}
        title={title}
        submitLabel={submitLabel}
        fieldLabel="Name"
        text={text}
        onChangeText={setText}
        parseText={(entry) => entry.trim() || undefined}
        errorMessage="Enter a name."
        inputProps={{ maxLength: MAXIMUM_NAME_LENGTH, autoCapitalize: 'words' }}
      />
      {isConfirming && <DiscardNameDialog name={typedName} onClose={() => setIsConfirming(false)} />}
    </Overlay>
  );
}

/** How a value is typed. `parse` returns undefined for text that is not a value in `range`. */
export type Notation = Readonly<{
  format: (value: number) => string;
  parse: (text: string) => number | undefined;
  range: string;
}>;

function getDecimalNotation(definition: ParameterDefinition): Notation {
  return {
    format: (value) => formatTypedValue(definition, value),
    parse: (text) => parseTypedValue(definition, text),
    range: describeTypedRange(definition),
  };
}

type NumberEntrySheetProps = Readonly<{
  notation?: Notation;
  definition: ParameterDefinition;
  value: number;
  onSubmit: (value: number) => void;
  onClose: () => void;
}>;

export function NumberEntrySheet({
  definition,
  notation: { format, parse, range } = getDecimalNotation(definition),
  value,
  onSubmit,
  onClose,
}: NumberEntrySheetProps): ReactElement {
  const [text, setText] = useState(format(value));
  return (
    <Overlay onClose={onClose}>
      <EntryPanel
        title={definition.label}
        status={range}
        submitLabel="Set"
        fieldLabel="Value"
        text={text}
        onChangeText={setText}
        parseText={parse}
        errorMessage={`Enter a number from ${range}.`}
        inputProps={{ keyboardType: definition.minimum < 0 ? SIGNED_KEYBOARD : 'decimal-pad' }}
        onSubmit={onSubmit}
      />
    </Overlay>
  );
}
