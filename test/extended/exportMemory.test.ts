import { createMemoryFileStore } from '../../dev/storage/createMemoryFileStore';
import { addTrack } from '../../src/project/edits/tracks';
import { createTestStudio } from '../support/createTestRuntime';
import { startExport } from '../support/exportFixtures';
import { addTestClip, enableSteps } from '../support/projectFixtures';

const BARS_PER_MINUTE = 30;

/** Returns the engine's peak memory. The stems, which reach 5 GB, are counted and dropped. */
async function exportSixteenStems(minuteCount: number) {
  const disk = createMemoryFileStore(1e12);
  let droppedBytes = 0;
  const writeBytes: typeof disk.writeBytes = (path, offset, bytes) => {
    if (path.startsWith('temporary/')) droppedBytes += bytes.length;
    else disk.writeBytes(path, offset, bytes);
  };
  const runtime = await createTestStudio({ fileStore: { ...disk, writeBytes } });
  runtime.session.applyEdit((project) => {
    for (const pad of project.kits[0]!.pads) {
      addTrack(project, 1, pad.id);
      enableSteps(project, pad.index, [pad.index]);
    }
    addTestClip(project, { lengthBars: minuteCount * BARS_PER_MINUTE });
  });
  expect((await startExport(runtime, { stems: true, bitDepth: 16, sampleRate: 44100 })).state).toBe('done');
  expect(droppedBytes).toBeGreaterThan(17 * minuteCount * 60 * 44100 * 4);
  return runtime.host.wasm.getMemoryBytes();
}

test('a 30-minute song with 16 stems needs at most 10% more memory than a 3-minute one', async () => {
  expect(await exportSixteenStems(30)).toBeLessThanOrEqual(1.1 * (await exportSixteenStems(3)));
});
