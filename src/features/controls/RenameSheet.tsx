// A sheet that asks for a name.
import { useState, type ReactElement, type ReactNode } from 'react';
import { MAXIMUM_NAME_LENGTH } from '../../project/limits';
import { ConfirmDialog } from './ConfirmDialog';
import { EntryPanel } from './EntryPanel';
import { Icon } from './Icon';
import { Overlay, useOverlay } from './Overlay';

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
