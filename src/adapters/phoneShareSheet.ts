// ShareSheet over react-native-share and the document picker's save dialog.
import { CachesDirectoryPath, copyFile, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { getFileName } from '../core/paths';
import type { ShareSheet } from '../platform/ShareSheet';
import { catchCancellation } from './pickerErrors';
import { encodeFileUri, resolvePath } from './storageRoot';

/** react-native-share's Android file provider exposes only the cache. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/** The receiving app reads the copies after the sheet has closed, so they stay until the next share. */
async function copyToShareDirectory(paths: readonly string[]): Promise<string[]> {
  if (await exists(SHARE_DIRECTORY)) await unlink(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
  return Promise.all(
    paths.map(async (path) => {
      const copyPath = `${SHARE_DIRECTORY}/${getFileName(path)}`;
      await copyFile(resolvePath(path), copyPath);
      return copyPath;
    }),
  );
}

export const phoneShareSheet: ShareSheet = {
  async shareFiles(paths, mimeType) {
    const urls = (await copyToShareDirectory(paths)).map(encodeFileUri);
    // On Android `urls` always sends several files, which fewer apps accept than one.
    const files = urls.length === 1 ? { url: urls[0] } : { urls };
    const { success } = await Share.open({ ...files, type: mimeType, failOnCancel: false });
    return success ? 'completed' : 'cancelled';
  },
  async saveFile(path, mimeType) {
    const sourceUris = [encodeFileUri(resolvePath(path))];
    const results = await catchCancellation(
      saveDocuments({ sourceUris, mimeType, fileName: getFileName(path), copy: true }),
    );
    if (results?.[0].error) throw new Error(`saveDocuments failed for '${path}': ${results[0].error}`);
    return results ? 'completed' : 'cancelled';
  },
};
