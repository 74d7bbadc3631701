// A sheet that asks for the exact value of a parameter.
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { ParameterDefinition } from '../../core/parameters';
import { EntryPanel } from './EntryPanel';
import { Overlay } from './Overlay';
import { describeTypedRange, formatTypedValue, parseTypedValue } from './parameterText';

/** Only this iOS keypad has a minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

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
