// Files that other apps hand over with "Open with Tactus".
import type { PickedFile } from './FilePicker';

export type IncomingFiles = Readonly<{
  /** Returns each file once, including those that launched the app. */
  takeFiles(): Promise<readonly PickedFile[]>;
  /** `listener` runs when takeFiles has something new. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}>;
