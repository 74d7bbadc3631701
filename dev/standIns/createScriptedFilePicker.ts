// The FilePicker stand-in: each pick returns the files queued for it, or cancels.
import { createId } from '../../src/core/ids';
import type { FilePicker } from '../../src/platform/FilePicker';
import type { FileStore } from '../storage/FileStore';
import { writeFileWithParents } from '../storage/wholeFiles';

export type ScriptedFile = Readonly<{ name: string; bytes: Uint8Array }>;
export type ScriptedFilePicker = FilePicker & Readonly<{ queueFiles(...files: ScriptedFile[]): void }>;

export function createScriptedFilePicker(fileStore: FileStore): ScriptedFilePicker {
  const queuedPicks: ScriptedFile[][] = [];
  return {
    queueFiles(...files) {
      queuedPicks.push(files);
    },
    async pickFiles({ allowsMultiple }) {
      const files = queuedPicks.shift() ?? [];
      return files.slice(0, allowsMultiple ? undefined : 1).map(({ name, bytes }) => {
        const path = `temporary/${createId()}`;
        writeFileWithParents(fileStore, path, bytes);
        return { path, name };
      });
    },
  };
}
