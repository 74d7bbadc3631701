// Decides when changed documents are written, and keeps each one in memory until its write has succeeded.
import { createSerialQueue } from '../../core/serialQueue';

const IDLE_DELAY_MS = 1000;
const MAXIMUM_DELAY_MS = 30_000;
const RETRY_DELAY_MS = 10_000;

export type AutosaveOptions<Document> = Readonly<{
  saveDocument(document: Document): Promise<void>;
  onSaved(key: string): void;
  onFailed(key: string, document: Document, error: unknown): void;
}>;

export type Autosave<Document> = Readonly<{
  scheduleSave(key: string, document: Document): void;
  /** Writes every unsaved document now. Never rejects; resolves with whether all were written. */
  flush(): Promise<boolean>;
  getUnsaved(key: string): Document | undefined;
  listUnsaved(): Document[];
  discard(key: string): void;
  /** Android stops timers in the background, so every change is then written at once. */
  setBackgrounded(isBackgrounded: boolean): void;
  stopTimers(): void;
}>;

export function createAutosave<Document>(options: AutosaveOptions<Document>): Autosave<Document> {
  const unsavedDocuments = new Map<string, Document>();
  const enqueue = createSerialQueue();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let savesAtOnce = false;

  function stopTimers(): void {
    clearTimeout(idleTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = undefined;
  }

  async function saveUnsavedDocuments(): Promise<boolean> {
    let hasFailed = false;
    for (const key of [...unsavedDocuments.keys()]) {
      const document = unsavedDocuments.get(key);
      if (document === undefined) continue;
      try {
        await options.saveDocument(document);
        if (unsavedDocuments.get(key) === document) unsavedDocuments.delete(key);
        options.onSaved(key);
      } catch (error) {
        hasFailed = true;
        options.onFailed(key, document, error);
      }
    }
    if (hasFailed) deadlineTimer ??= setTimeout(flush, RETRY_DELAY_MS);
    return !hasFailed;
  }

  function flush(): Promise<boolean> {
    stopTimers();
    return enqueue(saveUnsavedDocuments);
  }

  return {
    flush,
    stopTimers,
    scheduleSave(key, document) {
      unsavedDocuments.set(key, document);
      clearTimeout(idleTimer);
      idleTimer = setTimeout(flush, IDLE_DELAY_MS);
      deadlineTimer ??= setTimeout(flush, MAXIMUM_DELAY_MS);
      if (savesAtOnce) void flush();
    },
    getUnsaved: (key) => unsavedDocuments.get(key),
    listUnsaved: () => [...unsavedDocuments.values()],
    discard(key) {
      unsavedDocuments.delete(key);
    },
    setBackgrounded(isBackgrounded) {
      savesAtOnce = isBackgrounded;
      if (isBackgrounded) void flush();
    },
  };
}
