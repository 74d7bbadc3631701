import { createSilentAudioEngine } from '../../../dev/standIns/createSilentAudioEngine';
import { createMemoryFileStore } from '../../../dev/storage/createMemoryFileStore';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { suggestBufferOnUnderrun } from '../bufferSuggestion';

test('settings survive a restart', async () => {
  const runtime = await createTestRuntime({ engine: 'silent' });
  runtime.settings.update({ exportBitDepth: 16 });
  await runtime.saveNow();
  expect((await runtime.restart()).settings.store.getState().exportBitDepth).toBe(16);
});

test('an invalid stored setting falls back to its default and spares the others', async () => {
  const storedItems = new Map([['settings', '{"bufferFrameCount":3,"exportBitDepth":16}']]);
  const { settings } = await createTestRuntime({ engine: 'silent', storedItems });
  expect(settings.store.getState()).toMatchObject({ bufferFrameCount: 256, exportBitDepth: 16 });
});

test('a burst of underruns suggests a larger buffer once', async () => {
  const { settings, messages } = await createTestRuntime({ engine: 'silent' });
  const audioEngine = createSilentAudioEngine(createMemoryFileStore());
  const shownLabels: unknown[] = [];
  messages.store.subscribe((state) => shownLabels.push(state.messages[0]?.action?.label));
  suggestBufferOnUnderrun(audioEngine, settings, messages);
  for (let count = 0; count < 5; count += 1) audioEngine.emitEvent({ type: 'underrun' });
  expect(shownLabels).toEqual(['Use 512']);
});
