// Runs random actions while the real engine plays, and checks what must hold whatever the user does.
import { cloneData } from '../../src/core/drafts';
import { createRandomSource } from '../../src/core/random';
import { projectSchema } from '../../src/project/schema';
import { repairProject } from '../../src/project/validation';
import { createTestStudio, type TestRuntime } from './createTestRuntime';
import { measurePeak } from './signals';
import { settlePromises } from './simulatedInput';
import { createRandomAction } from './stressActions';

const FRAMES_PER_ACTION = 1024;
const LONGEST_RELEASE_SECONDS = 20;

export function expectValidProject({ session }: TestRuntime) {
  const project = projectSchema.parse(cloneData(session.getProject()));
  Array.from(repairProject(project));
  expect(project).toEqual(cloneData(session.getProject()));
}

export function expectNoStuckNote({ playback, host, ports }: TestRuntime) {
  playback.stop();
  const countVoices = () => ports.audioEngine.pollStatus().activeVoiceCount;
  for (let second = 0; second < LONGEST_RELEASE_SECONDS && (second === 0 || countVoices() > 0); second += 1)
    host.renderFrames(48000);
  expect(countVoices()).toBe(0);
}

/** Each round is a new project. Returns the engine's memory in bytes after each round. */
export async function runStress(seed: number, roundCount: number, actionsPerRound: number) {
  const runtime = await createTestStudio();
  const { host, playback, ports, projects } = runtime;
  const random = createRandomSource(seed);
  const memoryBytes: number[] = [];
  for (let round = 0; round < roundCount; round += 1) {
    const projectId = await projects.createProject({ name: `Round ${round}` });
    const runAction = createRandomAction(runtime, random);
    for (let index = 0; index < actionsPerRound; index += 1) {
      if (playback.store.getState().phase === 'stopped') playback.play();
      runAction();
      expect(measurePeak(host.renderFrames(FRAMES_PER_ACTION)[0])).toBeLessThan(Infinity);
      ports.audioEngine.pollStatus();
      expectValidProject(runtime);
      await settlePromises();
    }
    runtime.performance.releaseAllNotes();
    expectNoStuckNote(runtime);
    await projects.deleteProject(projectId);
    memoryBytes.push(host.wasm.getMemoryBytes());
  }
  return memoryBytes;
}
