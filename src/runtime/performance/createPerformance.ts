// Live play of pads and instruments, and its recording into the playing pattern.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EngineEvent } from '../../audio/AudioEngine';
import { createId } from '../../core/ids';
import { findPad } from '../../project/lookups';
import type { Playback, PlaybackState } from '../playback/createPlayback';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';
import { createLiveInput, type InputTarget, type LiveInput, type SourceControls } from './liveInput';
import { createNoteEraser } from './noteEraser';
import { createNoteRecorder } from './noteRecorder';
import { createPatternClock } from './patternClock';

export type PerformanceState = Readonly<{
  inputTarget: InputTarget;
  /** Also true during the count-in. */
  isRecording: boolean;
  isErasing: boolean;
  /** 0 while note repeat is off. */
  noteRepeatTicks: number;
}>;

export type Performance = SourceControls &
  Readonly<{
    store: StoreApi<PerformanceState>;
    /** For controllers, which name no source. */
    input: LiveInput;
    setInputTarget(target: InputTarget): void;
    /** Pads held from now on repeat on this grid; 0 turns note repeat off. */
    setNoteRepeat(rateTicks: number): void;
    /** While on, a held pad or key is silent and erases its notes as the playing pattern reaches them. */
    setErasing(isErasing: boolean): void;
    /** Ends every live note, and clears sustain, bend, modulation and latched arpeggios. */
    releaseAllNotes(): void;
    /** Overdubs the playing pattern, or starts the selected one after the count-in. The pass is one undo step. */
    startRecording(): void;
    /** The pattern plays on. Stopping the transport also ends the recording. */
    stopRecording(): void;
    dispose(): void;
  }>;

export function createPerformance(
  { audioEngine, settings }: ServiceContext,
  session: Session,
  playback: Playback,
): Performance {
  const store = createStore<PerformanceState>(() => ({
    inputTarget: { kind: 'kit' },
    isRecording: false,
    isErasing: false,
    noteRepeatTicks: 0,
  }));
  let passId = createId();
  const clock = createPatternClock(session, playback);
  const recorder = createNoteRecorder(session, clock, () => passId);
  const eraser = createNoteEraser(session, clock, () => passId);
  /** For each source whose pedal is down, the pitches that only the pedal holds. */
  const sustainedPitches = new Map<string, Set<number>>();

  function noteOn(sourceId: string, pitch: number, velocity: number, ageSeconds?: number): void {
    const { isRecording, isErasing, noteRepeatTicks } = store.getState();
    if (velocity === 0) return noteOff(sourceId, pitch, ageSeconds);
    if (isErasing) return eraser.pressKey(sourceId, pitch);
    audioEngine.noteOn(sourceId, pitch, velocity);
    sustainedPitches.get(sourceId)?.delete(pitch);
    if (!isRecording) return;
    const pad = findPad(session.getProject(), sourceId);
    // An empty pad is silent, and the engine reports a repeating pad's hits.
    if (pad && (pad.sampleId === undefined || noteRepeatTicks > 0)) return;
    recorder.endNote(sourceId, pitch, ageSeconds);
    recorder.beginNote(
      { sourceId, pitch, velocity },
      settings.store.getState().isRecordQuantized,
      ageSeconds,
    );
  }

  function noteOff(sourceId: string, pitch: number, ageSeconds?: number): void {
    audioEngine.noteOff(sourceId, pitch);
    eraser.releaseKey(sourceId, pitch);
    const pitches = sustainedPitches.get(sourceId);
    if (pitches) pitches.add(pitch);
    else recorder.endNote(sourceId, pitch, ageSeconds);
  }

  function setSustain(sourceId: string, isDown: boolean): void {
    audioEngine.setSustain(sourceId, isDown);
    const pitches = sustainedPitches.get(sourceId) ?? new Set<number>();
    if (isDown) return void sustainedPitches.set(sourceId, pitches);
    sustainedPitches.delete(sourceId);
    pitches.forEach((pitch) => recorder.endNote(sourceId, pitch));
  }

  function stopRecording(): void {
    if (!store.getState().isRecording) return;
    store.setState({ isRecording: false });
    recorder.writeAllNotes();
  }

  function handleEngineEvent(event: EngineEvent): void {
    const { isRecording, noteRepeatTicks } = store.getState();
    if (event.type === 'status') {
      clock.followStatus(event.status);
      recorder.writeDueNotes();
      eraser.eraseReachedNotes();
    } else if (event.type === 'notes' && isRecording && noteRepeatTicks > 0) {
      for (const note of event.notes) {
        if (note.origin === 'repeat' && note.velocity > 0) recorder.addRepeatedHit(note, noteRepeatTicks);
      }
    }
  }

  function followPlayback(state: PlaybackState, previous: PlaybackState): void {
    const hasEnded = state.phase === 'stopped' || state.mode !== 'pattern';
    if (!hasEnded && state.playingPatternId === previous.playingPatternId) return;
    if (hasEnded) stopRecording();
    else recorder.writeAllNotes();
    eraser.releaseAllKeys();
    clock.resetClock();
  }

  const controls: SourceControls = { noteOn, noteOff, setSustain, setExpression: audioEngine.setExpression };
  const subscriptions = [audioEngine.subscribe(handleEngineEvent), playback.store.subscribe(followPlayback)];

  return {
    ...controls,
    store,
    stopRecording,
    input: createLiveInput(session, controls, () => store.getState().inputTarget),
    setInputTarget: (inputTarget) => store.setState({ inputTarget }),
    setNoteRepeat(noteRepeatTicks) {
      audioEngine.setNoteRepeat(noteRepeatTicks);
      store.setState({ noteRepeatTicks });
    },
    setErasing(isErasing) {
      if (!store.getState().isRecording) passId = createId();
      eraser.releaseAllKeys();
      store.setState({ isErasing });
    },
    releaseAllNotes() {
      audioEngine.releaseAllNotes();
      sustainedPitches.clear();
      eraser.releaseAllKeys();
      recorder.writeAllNotes();
    },
    startRecording() {
      if (!clock.getPattern()) {
        playback.stop();
        playback.setMode('pattern');
        playback.play({ countInBars: settings.store.getState().countInBars });
      }
      passId = createId();
      store.setState({ isRecording: clock.getPattern() !== undefined });
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
