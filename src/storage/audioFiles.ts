// Puts finished WAV files into the audio directory under the hash of their content, so equal audio is stored once.
import type { FileSystem } from '../platform/FileSystem';
import { deleteIfPresent } from './files';
import { AUDIO_DIRECTORY, getAudioPath } from './layout';

const HASH_DIGITS_IN_NAME = 32;

/** `isNew` is false when the audio was there already. */
export type StoredAudio = Readonly<{ path: string; isNew: boolean }>;

export async function hasHash(fileSystem: FileSystem, path: string, sha256: string): Promise<boolean> {
  return (await fileSystem.exists(path)) && (await fileSystem.hashFile(path)) === sha256;
}

/** Moves the file, unless the audio is stored already. Call it inside sweeper.protectAudio. */
export async function storeAudioFile(
  fileSystem: FileSystem,
  sourcePath: string,
  knownSha256?: string,
  namePrefix = '',
): Promise<StoredAudio> {
  const sha256 = knownSha256 ?? (await fileSystem.hashFile(sourcePath));
  const path = getAudioPath(namePrefix + sha256.slice(0, HASH_DIGITS_IN_NAME));
  if (await hasHash(fileSystem, path, sha256)) return { path, isNew: false };
  await fileSystem.makeDirectory(AUDIO_DIRECTORY);
  // A file with this name and another hash is a damaged copy of the same audio.
  await deleteIfPresent(fileSystem, path);
  await fileSystem.moveFile(sourcePath, path);
  return { path, isNew: true };
}
