// "Open with Tactus": packages go to Projects and everything else to the Library.
import { createSerialQueue } from '../core/serialQueue';
import { formatCount } from '../core/text';
import type { PickedFile } from '../platform/FilePicker';
import type { Packages } from './export/createPackages';
import type { Importer } from './library/createImporter';
import type { ServiceContext } from './ServiceContext';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** Starts with the files that launched the app. Returns the function that unsubscribes. */
export function importIncomingFiles(
  { fileSystem, incomingFiles, messages }: ServiceContext,
  { importer, packages }: Readonly<{ importer: Importer; packages: Packages }>,
): () => void {
  const enqueue = createSerialQueue();

  /** By content, because messaging apps rename attachments. */
  async function isPackage({ path }: PickedFile): Promise<boolean> {
    if (!(await fileSystem.exists(path))) return false;
    return (
      String.fromCharCode(...(await fileSystem.readBytes(path, 0, ZIP_SIGNATURE.length))) === ZIP_SIGNATURE
    );
  }

  async function importWaitingFiles(): Promise<void> {
    const audioFiles: PickedFile[] = [];
    for (const file of await incomingFiles.takeFiles()) {
      if (await isPackage(file)) await messages.reportRejection(packages.importPickedPackage(file));
      else audioFiles.push(file);
    }
    const samples = await importer.importAndReport(audioFiles);
    if (samples.length > 0)
      messages.showToast(`${formatCount(samples.length, 'sound')} added to the Library.`);
  }

  function handleArrival(): void {
    void messages.reportRejection(enqueue(importWaitingFiles), 'That file could not be opened.');
  }

  const unsubscribe = incomingFiles.subscribe(handleArrival);
  handleArrival();
  return unsubscribe;
}
