// The document picker reports a cancelled dialog as an error.
import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** Resolves with undefined when the user cancels the dialog. */
export function catchCancellation<Result>(dialog: Promise<Result>): Promise<Result | undefined> {
  return dialog.catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  });
}
