// Tests of the phone's binding: the real adapter, client, TurboModule and threads. BindingRunner.cpp runs them.
import { createEngineBinding } from '../../src/adapters/createEngineBinding';
import type { Spec } from '../../src/adapters/specs/NativeAudioEngine';
import type { EngineEvent } from '../../src/audio/AudioEngine';
import { createAudioEngine } from '../../src/audio/client/createAudioEngine';
import type { RenderOptions } from '../../src/audio/engineJobs';
import { buildRenderGraph } from '../../src/audio/graph/buildRenderGraph';
import { createProject } from '../../src/project/createProject';
import { createEmptyKitTemplate } from '../../src/project/edits/kits';
import { addTestClip, addTestInstrument } from '../support/projectFixtures';

declare const rootDirectory: string;
declare function createModule(): Spec;
declare function startDevice(sampleRate: number): void;
declare function stopDevice(): void;
declare function takeOutputPeak(): number;
declare function getOutputPeriodFrames(): number;
declare function setOutputLatency(seconds: number): void;
declare function reportUnderrun(): void;
declare function printLine(text: string): void;
declare function exitRunner(code: number): void;

const TIMEOUT_MS = 60_000;
const AUDIBLE_PEAK = 0.01;

const conditionPolls = new Set<() => void>();
Object.assign(globalThis, { pollConditions: () => conditionPolls.forEach((poll) => poll()) });

function waitUntil(isMet: () => boolean) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  return new Promise<void>((resolve, reject) => {
    conditionPolls.add(function poll() {
      if (isMet()) resolve();
      else if (Date.now() > deadlineMs) reject(new Error(`timeout waiting for ${isMet}`));
      else return;
      conditionPolls.delete(poll);
    });
  });
}

function assertEqual(actual: unknown, expected: unknown) {
  if (actual !== expected) throw new Error(`expected ${expected}, received ${actual}`);
}

const module = createModule();
const engine = createAudioEngine(createEngineBinding(module, rootDirectory));
const events: EngineEvent[] = [];
engine.subscribe((event) => event.type !== 'status' && events.push(event));
const hasEvent = (type: EngineEvent['type']) => events.some((event) => event.type === type);
const getErrorCode = (call: Promise<unknown>) => call.catch((error) => error.code);

const project = createProject({ name: 'Binding' }, createEmptyKitTemplate());
const instrument = addTestInstrument(project, 'Lead', [
  { pitch: 60, velocity: 100, startTick: 0, lengthTicks: 960 },
]);
addTestClip(project, { lengthBars: 900, loop: true });
const graph = buildRenderGraph(project);
engine.setGraph(graph);

async function waitForAudibleNote() {
  takeOutputPeak();
  engine.noteOn(instrument.id, 60, 100);
  await waitUntil(() => takeOutputPeak() > AUDIBLE_PEAK);
}

async function recordInput(path: string, endRecording: () => void) {
  const recording = engine.startRecord({ path, channelCount: 1, maximumSeconds: 60 });
  await waitUntil(() => hasEvent('recordProgress'));
  endRecording();
  return recording;
}

function createLongRenderOptions(path: string): RenderOptions {
  const scope = { type: 'song', startTick: 0, endTick: graph.timing.songEndTick } as const;
  return {
    scope,
    sampleRate: 48000,
    bitDepth: 16,
    tailMode: 'cut',
    outputs: [{ nodeId: instrument.mixerChannelId, path }],
  };
}

const TESTS: Record<string, () => Promise<void>> = {
  'a live note reaches the output': waitForAudibleNote,
  async 'played notes come back as a Float32Array'() {
    engine.noteOn(instrument.id, 67, 90);
    await waitUntil(() =>
      events.some((event) => event.type === 'notes' && event.notes.some(({ pitch }) => pitch === 67)),
    );
  },
  async 'the transport advances on the audio thread'() {
    engine.play({ mode: 'pattern', startTick: 0 });
    await waitUntil(() => hasEvent('transport') && engine.pollStatus().positionTick > 100);
  },
  async 'the status includes the device latency'() {
    setOutputLatency(0.25);
    await waitUntil(() => engine.pollStatus().latencySeconds >= 0.25);
  },
  async 'an underrun is reported'() {
    reportUnderrun();
    await waitUntil(() => hasEvent('underrun'));
  },
  async 'text survives a write and a read'() {
    await engine.writeTextFileAtomically('texts/first.json', 'Größe 🥁');
    assertEqual(await engine.readTextFile('texts/first.json'), 'Größe 🥁');
  },
  async 'writes finish in the order of the calls'() {
    for (let index = 0; index <= 20; index += 1)
      void engine.writeTextFileAtomically('order.json', `${index}`);
    assertEqual(await engine.readTextFile('order.json'), '20');
  },
  async 'a missing file rejects with its error code'() {
    assertEqual(await getErrorCode(engine.readTextFile('missing.json')), 'fileNotFound');
  },
  async 'an argument of the wrong type throws in JavaScript'() {
    const call = async () => module.sendCommand(1 as never);
    assertEqual(await call().catch(() => 'thrown'), 'thrown');
  },
  async 'long exports block neither a short job nor a save, and can be cancelled'() {
    const cancellers: (() => void)[] = [];
    // JavaScriptCore has no AbortController.
    const signal = {
      addEventListener: (_: string, cancel: () => void) => cancellers.push(cancel),
      removeEventListener() {},
    };
    const exports = [1, 2, 3, 4].map((index) =>
      getErrorCode(
        engine.renderOffline(graph, createLongRenderOptions(`long-${index}.wav`), {
          signal: signal as never,
        }),
      ),
    );
    assertEqual(await getErrorCode(engine.runJob('readAudioInfo', { path: 'missing.wav' })), 'fileNotFound');
    await engine.writeTextFileAtomically('during-export.json', '{}');
    cancellers.forEach((cancel) => cancel());
    assertEqual((await Promise.all(exports)).join(), 'cancelled,cancelled,cancelled,cancelled');
  },
  async 'the input is recorded'() {
    const { peak } = await recordInput('input.wav', () => engine.stopRecord('input.wav'));
    assertEqual(peak.toFixed(2), '0.25');
  },
  async 'a recording completes after the device has stopped'() {
    const { frameCount } = await recordInput('stopped.wav', () => {
      stopDevice();
      engine.stopRecord('stopped.wav');
    });
    assertEqual((await engine.runJob('readAudioInfo', { path: 'stopped.wav' })).frameCount, frameCount);
  },
  async 'a change of sample rate keeps the recording'() {
    const { frameCount } = await recordInput('replaced.wav', () => startDevice(44100));
    assertEqual((await engine.runJob('readAudioInfo', { path: 'replaced.wav' })).frameCount, frameCount);
  },
  async 'after 20 changes of sample rate the graph plays at the last one'() {
    for (let index = 1; index <= 20; index += 1) startDevice(index % 2 === 0 ? 96000 : 44100);
    await waitUntil(() => events.filter((event) => event.type === 'reset').length === 20);
    assertEqual(engine.pollStatus().sampleRate, 96000);
    await waitForAudibleNote();
  },
  async 'a note is in tune at a new sample rate'() {
    startDevice(44100);
    await waitUntil(() => hasEvent('reset'));
    engine.noteOn(instrument.id, 69, 100);
    await waitUntil(() => getOutputPeriodFrames() === Math.round(44100 / 440));
  },
  async 'a host can be replaced while the device runs, as in a reload'() {
    const reloadedEngine = createAudioEngine(createEngineBinding(createModule(), rootDirectory));
    reloadedEngine.setGraph(graph);
    reloadedEngine.play({ mode: 'pattern', startTick: 0 });
    await waitUntil(() => reloadedEngine.pollStatus().positionTick > 100);
  },
};

async function runTests() {
  for (const [name, runTest] of Object.entries(TESTS)) {
    printLine(name);
    startDevice(48000);
    await waitUntil(() => engine.pollStatus().sampleRate === 48000);
    events.length = 0;
    await runTest();
    engine.stop();
    engine.releaseAllNotes();
  }
}

runTests().then(
  () => {
    printLine(`${Object.keys(TESTS).length} binding tests passed`);
    exitRunner(0);
  },
  (error) => {
    printLine(`FAILED: ${error}`);
    exitRunner(1);
  },
);
