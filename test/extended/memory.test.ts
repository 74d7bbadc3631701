// The engine's memory does not grow with the length of a clip or a take.
import { createTestStudio } from '../support/createTestRuntime';
import { createEngineRig } from '../support/createEngineRig';
import { addTestClip } from '../support/projectFixtures';
import { createSine } from '../support/signals';
import { connectInput, runAudio } from '../support/simulatedInput';

function measureClipMemory(minutes: number) {
  const rig = createEngineRig();
  const sample = rig.addAudio([createSine(220, minutes * 60, 0.5, 16000)], 16000);
  rig.editProject((project) =>
    addTestClip(project, { kind: 'audio', refId: sample.id, lengthBars: minutes * 30 }),
  );
  rig.startPlaying({ mode: 'song' });
  for (let minute = 0; minute < minutes; minute += 1) rig.renderSeconds(60, 2048);
  return rig.host.wasm.getMemoryBytes();
}

test('a 30-minute clip takes within 10% of the memory of a 3-minute one', () => {
  expect(measureClipMemory(30) / measureClipMemory(3)).toBeLessThanOrEqual(1.1);
});

test('memory stays flat through a 30-minute take, and recording continues in a new take', async () => {
  const runtime = await createTestStudio();
  runtime.settings.update({ countInBars: 0 });
  runtime.playback.setMode('song');
  connectInput(runtime, [createSine(220, 1)]);
  const recording = runtime.recorder.recordTakes();
  const runMinutes = async (count: number) => {
    for (let minute = 0; minute < count; minute += 1) await runAudio(runtime, 60, 4800);
    return 'wasm' in runtime.host ? runtime.host.wasm.getMemoryBytes() : NaN;
  };
  const [earlyBytes, lateBytes] = [await runMinutes(1), await runMinutes(28)];
  await runMinutes(2);
  runtime.recorder.stopRecording();
  await Promise.all([recording, runAudio(runtime, 0.1)]);

  const { takes, samples } = runtime.session.getProject();
  const getEndSeconds = ({ sampleId, startTick, offsetMs }) =>
    startTick / 1920 + (samples.find(({ id }) => id === sampleId)!.durationMs - offsetMs) / 1000;
  expect(lateBytes).toBe(earlyBytes);
  expect(takes).toHaveLength(2);
  expect(takes[1]!.startTick / 1920).toBeLessThanOrEqual(getEndSeconds(takes[0]));
  expect(getEndSeconds(takes[1])).toBeCloseTo(31 * 60, 0);
});
