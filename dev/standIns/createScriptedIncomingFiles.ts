// The IncomingFiles stand-in.
import { createEmitter } from '../../src/core/emitter';
import type { PickedFile } from '../../src/platform/FilePicker';
import type { IncomingFiles } from '../../src/platform/IncomingFiles';

export type ScriptedIncomingFiles = IncomingFiles & Readonly<{ deliverFiles(...files: PickedFile[]): void }>;

export function createScriptedIncomingFiles(): ScriptedIncomingFiles {
  const arrivals = createEmitter<undefined>();
  const waitingFiles: PickedFile[] = [];
  return {
    subscribe: arrivals.subscribe,
    takeFiles: async () => waitingFiles.splice(0),
    deliverFiles(...files) {
      waitingFiles.push(...files);
      arrivals.emitEvent(undefined);
    },
  };
}
