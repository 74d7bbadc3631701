// The one implementation of AudioEngine, over any EngineBinding.
import { createEmitter } from '../../core/emitter';
import { LAUNCH_QUANTIZE_MODES } from '../../project/schema';
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import { INPUT_CHANNELS, type AudioEngine, type EngineEvent } from '../AudioEngine';
import type { EngineBinding, EngineNotification } from '../EngineBinding';
import type { RenderGraph } from '../RenderGraph';
import { decodePlayedNotes, decodeStatus } from './decodeStatus';
import { createDerivedAudioWriter } from './derivedAudioWriter';
import { diffGraphs, EMPTY_GRAPH } from './graphDiff';
import { createHandleTable } from './handleTable';
import { createJobClient } from './jobClient';
import { createOfflineClient } from './offlineClient';
import { REALTIME_EVENTS, TRANSPORT_PHASES, type Notification } from './protocol';
import { createRecordClient } from './recordClient';

export function createAudioEngine(binding: EngineBinding): AudioEngine {
  const { emitEvent, subscribe } = createEmitter<EngineEvent>();
  const jobs = createJobClient(binding);
  const { handleEnd: handleRecordEnd, ...recordCalls } = createRecordClient(sendCommand);
  const derivedAudio = createDerivedAudioWriter(jobs.startJob, {
    onWritten: () => sendCommand({ type: 'retryFiles' }),
    onFailed: ({ sourcePath }, { code }) => emitEvent({ type: 'fileError', path: sourcePath, code }),
  });
  /** The latest call of each kind whose effect lasts, to repeat on an engine that replaces this one. */
  const replayCalls = new Map<string, () => void>();
  let handles = createHandleTable();
  let graph = EMPTY_GRAPH;
  let transportEventCount = 0;
  let previewId = 0;

  function sendCommand(command: object): void {
    binding.sendCommand(JSON.stringify(command));
  }

  function sendEvent(type: keyof typeof REALTIME_EVENTS, id = '', first = 0, second = 0): void {
    binding.sendEvent(REALTIME_EVENTS[type], handles.getHandle(id), first, second);
  }

  function runAndRecordCall(kind: string, call: () => void): void {
    replayCalls.set(kind, call);
    call();
  }

  function setGraph(next: RenderGraph = EMPTY_GRAPH): void {
    const { update, moves } = diffGraphs(graph, next, handles);
    if (update) sendCommand({ type: 'updateGraph', ...update });
    for (const { id, position, value } of moves) sendEvent('setParameter', id, position, value);
    if (next.derivedAudio !== graph.derivedAudio) derivedAudio.followGraph(next.derivedAudio);
    graph = next;
  }

  function restoreEngine(): void {
    const lostGraph = graph;
    graph = EMPTY_GRAPH;
    handles = createHandleTable();
    transportEventCount = 0;
    setGraph(lostGraph);
    replayCalls.forEach((call) => call());
    emitEvent({ type: 'previewEnded' });
    emitEvent({ type: 'reset' });
  }

  function handleNotification({ json, values = new Float32Array() }: EngineNotification): void {
    const notification = JSON.parse(json) as Notification;
    switch (notification.type) {
      case 'transport': {
        // A report from before the latest play or stop would undo it on screen.
        if (notification.eventCount !== transportEventCount) return;
        const phase = TRANSPORT_PHASES[notification.phase] ?? 'stopped';
        const patternId = handles.getOwner(notification.patternHandle)?.documentId;
        return emitEvent({ type: 'transport', phase, patternId, positionTick: notification.positionTick });
      }
      case 'notesPlayed':
        return emitEvent({ type: 'notes', notes: decodePlayedNotes(values, handles) });
      case 'previewEnded':
        return notification.previewId === previewId ? emitEvent({ type: 'previewEnded' }) : undefined;
      case 'fileError':
        // Derived audio is absent until it is written, and its writer reports a failure.
        return graph.derivedAudio.some(({ path }) => path === notification.path)
          ? undefined
          : emitEvent(notification);
      case 'recordEnded':
        handleRecordEnd(notification);
        return emitEvent({ type: 'recordEnded' });
      case 'recordMarker':
      case 'recordProgress':
      case 'underrun':
        return emitEvent(notification);
      case 'engineReset':
        return restoreEngine();
      case 'commandFailed':
        throw new Error(`The engine refused a command: ${notification.message}`);
      default:
        return jobs.handleNotification(notification, values);
    }
  }

  binding.setNotificationListener(handleNotification);

  return {
    ...createOfflineClient(binding, jobs.startJob, derivedAudio),
    ...recordCalls,
    setGraph,
    retryDerivedAudio: derivedAudio.retryFiles,
    setDerivedAudioSpaceCheck: derivedAudio.setSpaceCheck,
    play({ mode, startTick, countInBars = 0, runsPastEnd = false }) {
      transportEventCount += 1;
      binding.sendEvent(
        REALTIME_EVENTS[mode === 'song' ? 'playSong' : 'playPattern'],
        Number(runsPastEnd),
        startTick,
        countInBars,
      );
    },
    stop() {
      transportEventCount += 1;
      sendEvent('stop');
    },
    setTempo: (tempoBpm) => sendEvent('setTempo', '', tempoBpm),
    schedulePattern: (patternId, quantize) =>
      runAndRecordCall('pattern', () =>
        sendEvent('schedulePattern', patternId, LAUNCH_QUANTIZE_MODES.indexOf(quantize)),
      ),
    setMetronome: (isEnabled) =>
      runAndRecordCall('metronome', () => sendEvent('setMetronome', '', Number(isEnabled))),
    triggerPad: (padId, velocity) => sendEvent('playNote', padId, ROOT_PITCH, velocity),
    releasePad: (padId) => sendEvent('playNote', padId, ROOT_PITCH, 0),
    noteOn: (sourceId, pitch, velocity) => sendEvent('playNote', sourceId, pitch, velocity),
    noteOff: (sourceId, pitch) => sendEvent('playNote', sourceId, pitch, 0),
    setNoteRepeat: (rateTicks) => runAndRecordCall('repeat', () => sendEvent('setNoteRepeat', '', rateTicks)),
    setSustain: (sourceId, isDown) => sendEvent('setSustain', sourceId, Number(isDown)),
    setExpression: (sourceId, pitchBendSemitones, modulation) =>
      sendEvent('setExpression', sourceId, pitchBendSemitones, modulation),
    releaseAllNotes: () => sendEvent('releaseAllNotes'),
    playPreview: (options) => sendCommand({ type: 'setPreview', previewId: (previewId += 1), ...options }),
    stopPreview: () => sendCommand({ type: 'setPreview' }),
    setInputChannels: (channels) =>
      runAndRecordCall('inputChannels', () =>
        sendEvent('setInputChannels', '', INPUT_CHANNELS.indexOf(channels)),
      ),
    pollStatus() {
      const status = decodeStatus(binding.readStatus(), handles);
      emitEvent({ type: 'status', status });
      return status;
    },
    resetClipIndicators: () => sendEvent('resetClipIndicators'),
    setSpectrumTap: (effectId) =>
      runAndRecordCall('spectrum', () => sendCommand({ type: 'setSpectrumTap', effectId })),
    subscribe,
  };
}
