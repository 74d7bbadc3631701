// The specification's AudioEngine fake. It renders silence, emits timed meter events and writes small WAV files.
import type { AudioEngine, EngineEvent, EngineStatus, TransportPhase } from '../../src/audio/AudioEngine';
import { EngineError } from '../../src/audio/EngineError';
import type { AudioFileInfo, JobControls } from '../../src/audio/engineJobs';
import { createEmitter } from '../../src/core/emitter';
import { convertSecondsToTicks } from '../../src/core/ticks';
import type { FileStore } from '../storage/FileStore';
import { encodeWav } from '../storage/wavBytes';
import { readWholeFile, writeFileWithParents, writeWholeFile } from '../storage/wholeFiles';

const SILENT_FILE: AudioFileInfo = { frameCount: 480, channelCount: 2, sampleRate: 48000 };
const METER_INTERVAL_MS = 50;

/** `emitEvent` plays the device's part, as with an underrun. */
export type SilentAudioEngine = AudioEngine & Readonly<{ emitEvent(event: EngineEvent): void }>;

function ignoreCall(): void {
  // A silent engine has no voices, so notes and their settings change nothing.
}

function runFileOperation<Result>(
  fallbackCode: 'readFailed' | 'writeFailed',
  operation: () => Result,
): Result {
  try {
    return operation();
  } catch (error) {
    const { code, message } = error as Error & { code?: string };
    if (code === 'ENOSPC') throw new EngineError('storageFull', message);
    throw new EngineError(code === 'ENOENT' ? 'fileNotFound' : fallbackCode, message);
  }
}

export function createSilentAudioEngine(fileStore: FileStore): SilentAudioEngine {
  const { emitEvent, subscribe } = createEmitter<EngineEvent>();
  const recordingEnds = new Map<string, () => void>();
  let phase: TransportPhase = 'stopped';
  let patternId: string | undefined;
  let positionTick = 0;
  let tempoBpm = 120;
  let meterTimer: ReturnType<typeof setInterval> | undefined;

  function pollStatus(): EngineStatus {
    const status: EngineStatus = {
      phase,
      positionTick,
      latencySeconds: 0,
      sampleRate: SILENT_FILE.sampleRate,
      activeVoiceCount: 0,
      inputLatencySeconds: 0,
      inputPeak: 0,
      previewSeconds: undefined,
      meters: new Map(),
      effectReadouts: new Map(),
      spectrumDb: [],
    };
    emitEvent({ type: 'status', status });
    return status;
  }

  function advanceTransport(): void {
    positionTick += convertSecondsToTicks(METER_INTERVAL_MS / 1000, tempoBpm);
    pollStatus();
  }

  function setPhase(nextPhase: TransportPhase): void {
    phase = nextPhase;
    clearInterval(meterTimer);
    if (phase === 'playing') meterTimer = setInterval(advanceTransport, METER_INTERVAL_MS);
    emitEvent({ type: 'transport', phase, patternId, positionTick });
  }

  function writeSilence(paths: readonly string[], sampleRate: number, controls: JobControls = {}): void {
    controls.onProgress?.(0);
    if (controls.signal?.aborted) throw new EngineError('cancelled', 'The job was cancelled');
    const silence = new Float32Array(SILENT_FILE.frameCount);
    for (const path of paths) {
      runFileOperation('writeFailed', () =>
        writeFileWithParents(fileStore, path, encodeWav([silence, silence], sampleRate)),
      );
    }
    controls.onProgress?.(1);
  }

  return {
    emitEvent,
    pollStatus,
    setGraph(graph) {
      tempoBpm = graph?.timing.tempoBpm ?? tempoBpm;
    },
    setTempo(nextTempoBpm) {
      tempoBpm = nextTempoBpm;
    },
    play({ startTick }) {
      positionTick = startTick;
      setPhase('playing');
    },
    stop: () => setPhase('stopped'),
    schedulePattern(nextPatternId) {
      patternId = nextPatternId;
      setPhase(phase);
    },
    retryDerivedAudio: ignoreCall,
    setDerivedAudioSpaceCheck: ignoreCall,
    setMetronome: ignoreCall,
    triggerPad: ignoreCall,
    releasePad: ignoreCall,
    noteOn: ignoreCall,
    noteOff: ignoreCall,
    setNoteRepeat: ignoreCall,
    setSustain: ignoreCall,
    setExpression: ignoreCall,
    releaseAllNotes: ignoreCall,
    playPreview: () => emitEvent({ type: 'previewEnded' }),
    stopPreview: ignoreCall,
    setInputChannels: ignoreCall,
    async startRecord({ path }) {
      await new Promise<void>((resolve) => recordingEnds.set(path, resolve));
      recordingEnds.delete(path);
      writeSilence([path], SILENT_FILE.sampleRate);
      return { ...SILENT_FILE, path, peak: 0 };
    },
    markRecord: ignoreCall,
    stopRecord: (path) => recordingEnds.get(path)?.(),
    isRecording: () => recordingEnds.size > 0,
    resetClipIndicators: ignoreCall,
    setSpectrumTap: ignoreCall,
    subscribe,
    async renderOffline(_graph, { outputs, sampleRate }, controls) {
      writeSilence(
        outputs.map(({ path }) => path),
        sampleRate,
        controls,
      );
      return {
        faultCount: 0,
        frameCount: SILENT_FILE.frameCount,
        outputs: outputs.map(() => ({ peak: 0, clippedSampleCount: 0 })),
      };
    },
    listEvents: async () => [],
    async runJob(_type, request, controls) {
      writeSilence(
        'outputPath' in request ? [String(request.outputPath)] : [],
        SILENT_FILE.sampleRate,
        controls,
      );
      return {
        ...SILENT_FILE,
        values: new Float32Array('binCount' in request ? 2 * Number(request.binCount) : 0),
      };
    },
    readTextFile: async (path) =>
      runFileOperation('readFailed', () => new TextDecoder().decode(readWholeFile(fileStore, path))),
    writeTextFileAtomically: async (path, text) =>
      runFileOperation('writeFailed', () => {
        writeWholeFile(fileStore, `${path}.tmp`, new TextEncoder().encode(text));
        fileStore.renamePath(`${path}.tmp`, path);
      }),
  };
}
