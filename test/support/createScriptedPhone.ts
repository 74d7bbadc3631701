// A runtime with the real engine and the audio lifecycle, on a scripted audio device.
import { createNodeAudioEngine } from '../../dev/engine/createNodeAudioEngine';
import { createStandInPorts } from '../../dev/standIns/createStandInPorts';
import { createMemoryFileStore } from '../../dev/storage/createMemoryFileStore';
import { createScriptedAudioDevice } from './createScriptedAudioDevice';
import { copyFileStore, createTestStudio } from './createTestRuntime';
import { createAudioLifecycle } from '../../src/audio/lifecycle/createAudioLifecycle';
import { toggleStep } from '../../src/project/edits/steps';
import { createRuntime } from '../../src/runtime/createRuntime';

export const flushPromises = () => new Promise(setImmediate);
let initialFiles = createMemoryFileStore();
let initialItems;
let runtime;

// The factory kit is synthesized once for all tests.
beforeAll(async () => {
  const studio = await createTestStudio();
  await studio.saveNow();
  initialFiles = studio.fileStore;
  initialItems = studio.storedItems;
});
afterEach(() => runtime.dispose());

export async function createScriptedPhone() {
  const fileStore = copyFileStore(initialFiles);
  const host = createNodeAudioEngine(fileStore);
  const ports = { ...createStandInPorts(fileStore, new Map(initialItems)), audioEngine: host.audioEngine };
  const device = createScriptedAudioDevice(({ bufferFrameCount }) =>
    host.wasm.setOutputLatency(bufferFrameCount / 48000),
  );
  runtime = createRuntime({ ...ports, ...createAudioLifecycle(device, ports) });
  await runtime.start();
  await flushPromises();

  async function runAction(action) {
    await action();
    await flushPromises();
  }
  async function renderSeconds(seconds) {
    for (let frames = 0; frames < seconds * 48000; frames += 4800)
      await runAction(() => host.renderFrames(4800));
  }
  return {
    ...runtime,
    ports,
    lifecyclePorts: runtime.ports,
    state: device.state,
    runAction,
    renderSeconds,
    emitEvents: (...events) => runAction(() => events.forEach(device.emitEvent)),
    play: () => runAction(runtime.playback.play),
    tapPad: () => runAction(() => runtime.performance.input.noteOn(36, 100)),
    lockScreen: () => runAction(() => ports.appLifecycle.emitState('background')),
    getPhase: () => runtime.playback.store.getState().phase,
    listMessageTexts: () => runtime.messages.store.getState().messages.map(({ text }) => text),
    async startTake() {
      runtime.settings.update({ countInBars: 0 });
      await runtime.input.openInput('microphone');
      const recording = runtime.recorder.recordTakes();
      await renderSeconds(1);
      return { recording };
    },
    startExport() {
      const [track] = runtime.session.getProject().patterns[0].tracks;
      runtime.session.applyEdit((project) => toggleStep(project, 1, track.id, 0));
      return runtime.exports.startExport(runtime.exports.getDefaultOptions());
    },
  };
}
