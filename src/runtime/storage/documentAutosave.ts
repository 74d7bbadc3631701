// An autosave that keeps a message on screen for as long as a document is not saved.
import { describeError } from '../errorMessages';
import type { Messages } from '../messages';
import { createAutosave, type Autosave } from './autosave';

export type DocumentAutosaveOptions<Document> = Readonly<{
  /** The subject of "... is not saved". */
  getName(document: Document): string;
  saveDocument(document: Document): Promise<void>;
}>;

export function createDocumentAutosave<Document>(
  messages: Messages,
  { getName, saveDocument }: DocumentAutosaveOptions<Document>,
): Autosave<Document> {
  const dismissFailure = (key: string): void => messages.dismiss(`unsaved-${key}`);
  const autosave = createAutosave({
    saveDocument,
    onSaved: dismissFailure,
    onFailed(key, document, error) {
      const cause = describeError(error, 'The phone refused the write. Keep Tactus open.');
      messages.showFailure(`unsaved-${key}`, `${getName(document)} is not saved. ${cause}`, {
        label: 'Try again',
        run: () => void autosave.flush(),
      });
    },
  });
  return {
    ...autosave,
    discard(key) {
      autosave.discard(key);
      dismissFailure(key);
    },
  };
}
