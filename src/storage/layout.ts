// The directories under the storage root. docs/storage.md describes their contents.

export const AUDIO_DIRECTORY = 'audio';
export const PROJECTS_DIRECTORY = 'projects';
export const LIBRARY_DIRECTORY = 'library';
export const DELETED_DIRECTORY = 'deleted';
/** The journals of recordings that are not yet takes. */
export const RECORDINGS_DIRECTORY = 'recordings';
/** Idea Rec's recording and draft, until the idea is accepted or replaced. */
export const IDEA_DIRECTORY = 'idea';
export const EXPORTS_DIRECTORY = 'exports';
/** Peaks and stretched audio, which can be computed again. */
export const CACHE_DIRECTORY = 'cache';
export const DERIVED_AUDIO_DIRECTORY = `${CACHE_DIRECTORY}/derived`;
/** Emptied at every start. */
export const TEMPORARY_DIRECTORY = 'temporary';

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

/** `fileId` has only letters, digits, "-" and "_". */
export function getAudioPath(fileId: string): string {
  return `${AUDIO_DIRECTORY}/${fileId}.wav`;
}

/** Storage usage counts the audio files whose id has this prefix as recordings. */
export const RECORDING_FILE_PREFIX = 'take-';
