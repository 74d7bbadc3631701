// The preview's EngineBinding: one engine instance in an AudioWorklet and one in a Worker.
import { transfer, wrap, type Remote } from 'comlink';
import engineUrl from '../../.cache/engine/engine.wasm?url';
import type { EngineBinding, EngineNotification } from '../../src/audio/EngineBinding';
import type { WorkletReply, WorkletRequest } from './audioWorklet';
import workletUrl from './audioWorklet?worker&url';
import type { OpenServices } from './fileWorker';

export type FileWorker = Awaited<ReturnType<Remote<OpenServices>>>;

export type PreviewEngine = Readonly<{ binding: EngineBinding; worker: FileWorker; node: AudioWorkletNode }>;

/** A browser starts audio only after a gesture. */
function resumeOnGesture(context: AudioContext): void {
  for (const type of ['pointerdown', 'pointerup', 'keydown'])
    window.addEventListener(type, () => void context.resume(), true);
}

export async function createPreviewEngine(): Promise<PreviewEngine> {
  const context = new AudioContext({ latencyHint: 'interactive', sampleRate: 48000 });
  const [moduleBytes] = await Promise.all([
    fetch(engineUrl).then((response) => response.arrayBuffer()),
    context.audioWorklet.addModule(workletUrl),
  ]);
  const fileChannel = new MessageChannel();
  const jobChannel = new MessageChannel();
  const openServices = wrap<OpenServices>(
    new Worker(new URL('./fileWorker.ts', import.meta.url), { type: 'module' }),
  );
  const worker = await openServices(
    await WebAssembly.compile(moduleBytes),
    transfer(fileChannel.port1, [fileChannel.port1]),
    transfer(jobChannel.port1, [jobChannel.port1]),
  );

  const node = new AudioWorkletNode(context, 'tactus-engine', { outputChannelCount: [2] });
  const postRequest = (request: WorkletRequest, ports: MessagePort[] = []): void =>
    node.port.postMessage(request, ports);
  postRequest({ type: 'start', moduleBytes, filePort: fileChannel.port2 }, [fileChannel.port2]);
  node.connect(context.destination);
  resumeOnGesture(context);
  setInterval(
    () => postRequest({ type: 'outputLatency', seconds: context.baseLatency + context.outputLatency }),
    1000,
  );

  let notify: ((notification: EngineNotification) => void) | undefined;
  let status: Float64Array = new Float64Array();
  jobChannel.port2.onmessage = ({ data }: MessageEvent<EngineNotification>) => notify?.(data);
  node.port.onmessage = ({ data }: MessageEvent<WorkletReply>) => {
    if (data.type === 'status') status = data.values;
    else notify?.(data.notification);
  };

  const binding: EngineBinding = {
    sendCommand: (json) => postRequest({ type: 'command', json }),
    sendEvent: (...args) => postRequest({ type: 'event', args }),
    startJob: (jobId, json) => void worker.startJob(jobId, json),
    cancelJob: (jobId) => void worker.cancelJob(jobId),
    readStatus: () => status,
    setNotificationListener(listener) {
      notify = listener;
    },
    readTextFile: (path) => worker.readTextFile(path),
    writeTextFileAtomically: (path, text) => worker.writeTextFileAtomically(path, text),
  };
  return { binding, worker, node };
}
