// The two ways in which a file enters the app: the document picker and "Open with Tactus".
import { moveFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createId } from '../core/ids';
import type { FilePicker, PickedFile } from '../platform/FilePicker';
import type { IncomingFiles } from '../platform/IncomingFiles';
import { TEMPORARY_DIRECTORY } from '../storage/layout';
import { phoneFileSystem } from './phoneFileSystem';
import { catchCancellation } from './pickerErrors';
import NativeMediaFiles from './specs/NativeMediaFiles';
import { decodeFileUri, resolvePath } from './storageRoot';

/** Some Android providers label Ogg and M4A audio as these other types. Android has no type for a package. */
const PICKER_TYPES =
  Platform.OS === 'ios'
    ? { audio: [types.audio], package: ['app.tactus.studio.package', types.zip] }
    : {
        audio: [types.audio, 'application/ogg', 'application/octet-stream', 'video/mp4'],
        package: [types.allFiles],
      };

type ExternalFile = Readonly<{ uri: string; name: string | null; size?: number | null }>;

/** The copy gets a name of our own, so that another app's text never becomes part of a path. */
async function copyToTemporaryDirectory({ uri, name, size }: ExternalFile): Promise<PickedFile> {
  const fileName = createId();
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
  await phoneFileSystem.makeDirectory(TEMPORARY_DIRECTORY);
  if (copy.status === 'success') await moveFile(decodeFileUri(copy.localUri), resolvePath(path));
  // On Android the library refuses an empty file, whose message should say that it is empty.
  else if (size === 0) await phoneFileSystem.writeBytes(path, new Uint8Array());
  else console.warn(`keepLocalCopy failed: ${copy.copyError}`);
  return { path, name: name ?? 'Untitled' };
}

export const phoneFilePicker: FilePicker = {
  async pickFiles({ kind, allowsMultiple }) {
    const files = await catchCancellation(
      pick({ type: PICKER_TYPES[kind], allowMultiSelection: allowsMultiple }),
    );
    return Promise.all((files ?? []).map(copyToTemporaryDirectory));
  },
};

export const phoneIncomingFiles: IncomingFiles = {
  takeFiles: async () =>
    Promise.all((await NativeMediaFiles.takeIncomingFiles()).map(copyToTemporaryDirectory)),
  subscribe(listener) {
    const subscription = NativeMediaFiles.onFilesArrived(listener);
    return () => subscription.remove();
  },
};
