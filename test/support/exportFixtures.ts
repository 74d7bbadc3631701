// Runs exports and reads their files.
import { readWholeFile } from '../../dev/storage/wholeFiles';
import type { ExportOptions } from '../../src/export/exportPlan';
import type { TestRuntime } from './createTestRuntime';

export function startExport({ exports }: TestRuntime, options: Partial<ExportOptions> = {}) {
  return exports.startExport({ ...exports.getDefaultOptions(), ...options });
}

/** Throws unless the export succeeds. The mix comes first. */
export async function exportFiles(runtime: TestRuntime, options: Partial<ExportOptions> = {}) {
  const job = await startExport(runtime, options);
  if (job.state !== 'done')
    throw new Error(`The export ended as ${JSON.stringify({ ...job, plan: undefined })}`);
  return job.files.map((file) => ({ ...file, bytes: readWholeFile(runtime.fileStore, file.path) }));
}

export async function exportMix(runtime: TestRuntime, options: Partial<ExportOptions> = {}) {
  return (await exportFiles(runtime, options))[0]!.bytes;
}
