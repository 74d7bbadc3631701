// Where the storage root is on the phone. The location changes between iOS updates, so it is never stored.
import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

export const STORAGE_ROOT = `${DocumentDirectoryPath}/Tactus`;

export function resolvePath(path: string): string {
  return path === '' ? STORAGE_ROOT : `${STORAGE_ROOT}/${path}`;
}

/** File names hold users' text, in which "#", "?" and "%" must not be read as parts of a URI. */
export function encodeFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** The option applies to iOS; Android's manifest turns cloud backup off. */
export function createStorageRoot(): Promise<void> {
  return mkdir(STORAGE_ROOT, { NSURLIsExcludedFromBackupKey: true });
}
