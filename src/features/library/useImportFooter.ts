// The footer action that imports audio files, and shows progress and Cancel while it runs.
import { useStore } from 'zustand';
import type { Sample } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ActionFooterProps } from '../controls/ActionFooter';

type ImportFooter = Readonly<{ footer: ActionFooterProps; isImporting: boolean }>;

export function useImportFooter(
  folderId: string | undefined,
  onImported: (firstSample: Sample) => void,
): ImportFooter {
  const { importer } = useRuntime();
  const progressText = useStore(
    importer.store,
    ({ progress }) =>
      progress &&
      `File ${progress.fileIndex + 1} of ${progress.fileCount} · ${Math.round(progress.ratio * 100)}%`,
  );

  async function importAudio(): Promise<void> {
    const [firstSample] = await importer.pickAndImportAudio({ allowsMultiple: true, folderId });
    if (firstSample) onImported(firstSample);
  }

  const isImporting = progressText !== undefined;
  return {
    isImporting,
    footer: isImporting
      ? {
          label: 'Cancel import',
          note: progressText,
          icon: 'close',
          isOutlined: true,
          onPress: importer.cancelImport,
        }
      : {
          label: 'Import audio',
          note: 'WAV MP3 FLAC OGG M4A',
          icon: 'import',
          onPress: () => void importAudio(),
        },
  };
}
