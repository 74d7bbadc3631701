// The transport, and the link that keeps the engine playing the audible project.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EngineEvent, PlayOptions, TransportMode, TransportPhase } from '../../audio/AudioEngine';
import { buildRenderGraph } from '../../audio/graph/buildRenderGraph';
import { addMonitorNode } from '../../audio/graph/monitorNode';
import { findById } from '../../core/arrays';
import { convertSecondsToTicks } from '../../core/ticks';
import { getPatternTicks } from '../../project/lookups';
import type { Effect, Pattern, Project } from '../../project/schema';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';
import { reportUnreadableAudio } from './unreadableAudio';

export type PlaybackState = Readonly<{
  phase: TransportPhase;
  mode: TransportMode;
  /** The pattern that sounds in pattern mode, or that would. */
  playingPatternId: string | undefined;
  /** The selected pattern while it waits for its beat or bar. */
  queuedPatternId: string | undefined;
  /** Where the song starts on the next play. */
  startTick: number;
  isMetronomeOn: boolean;
}>;

export type Playback = Readonly<{
  store: StoreApi<PlaybackState>;
  play(options?: Pick<PlayOptions, 'countInBars' | 'runsPastEnd'>): void;
  /** The song's next play starts where this one did. */
  stop(): void;
  togglePlayback(): void;
  /** Moves the song's start position, and playback with it. */
  seek(tick: number): void;
  setMode(mode: TransportMode): void;
  setMetronome(isOn: boolean): void;
  /** Plays the open input through these effects; `undefined` stops monitoring. */
  setMonitor(effects: readonly Effect[] | undefined): void;
  /** The position that the listener heard `ageSeconds` ago, within the song or the playing pattern. */
  getHeardTick(ageSeconds?: number): number;
  dispose(): void;
}>;

export function createPlayback(
  { audioEngine, messages, settings }: ServiceContext,
  session: Session,
): Playback {
  const store = createStore<PlaybackState>(() => ({
    phase: 'stopped',
    mode: 'pattern',
    playingPatternId: undefined,
    queuedPatternId: undefined,
    startTick: 0,
    isMetronomeOn: false,
  }));
  const getProject = (): Project | undefined => session.audibleProject.getState().project;
  const getSelectedPattern = (): Pattern | undefined =>
    getProject()?.patterns[session.selection.getState().patternSlot - 1];
  const getPlayingPattern = (): Pattern | undefined =>
    findById(getProject()?.patterns ?? [], store.getState().playingPatternId);
  const isRunning = (): boolean => store.getState().phase !== 'stopped';
  let monitorEffects: readonly Effect[] | undefined;
  let playOptions: Parameters<Playback['play']>[0];

  function play(options: typeof playOptions = {}): void {
    if (!getProject()) return;
    const { mode, startTick } = store.getState();
    playOptions = options;
    store.setState({
      phase: 'starting',
      playingPatternId: getSelectedPattern()?.id,
      queuedPatternId: undefined,
    });
    audioEngine.play({ ...options, mode, startTick: mode === 'song' ? startTick : 0 });
  }

  function markStopped(): void {
    store.setState({
      phase: 'stopped',
      playingPatternId: getSelectedPattern()?.id,
      queuedPatternId: undefined,
    });
  }

  function stop(): void {
    audioEngine.stop();
    markStopped();
  }

  function followSelectedPattern(): void {
    const pattern = getSelectedPattern();
    if (!pattern) return;
    const { mode, playingPatternId } = store.getState();
    audioEngine.schedulePattern(pattern.id, (getPlayingPattern() ?? pattern).launchQuantize);
    const isQueued = isRunning() && mode === 'pattern' && pattern.id !== playingPatternId;
    store.setState(
      isQueued
        ? { queuedPatternId: pattern.id }
        : { playingPatternId: pattern.id, queuedPatternId: undefined },
    );
  }

  function sendGraph(project: Project | undefined): void {
    const graph = project && buildRenderGraph(project);
    audioEngine.setGraph(graph && monitorEffects ? addMonitorNode(graph, monitorEffects) : graph);
  }

  function followProject(project: Project | undefined, previous: Project | undefined): void {
    const isOtherProject = project?.id !== previous?.id;
    if (isOtherProject) {
      audioEngine.stop();
      audioEngine.setGraph(undefined);
      store.setState({ phase: 'stopped', mode: 'pattern', startTick: 0, playingPatternId: undefined });
    }
    sendGraph(project);
    if (isOtherProject) followSelectedPattern();
  }

  function handleEngineEvent(event: EngineEvent): void {
    if (event.type === 'reset') markStopped();
    if (event.type !== 'transport') return;
    const selectedId = getSelectedPattern()?.id;
    const playingPatternId = event.phase === 'stopped' ? selectedId : event.patternId;
    const queuedPatternId = playingPatternId === selectedId ? undefined : selectedId;
    const state = store.getState();
    if (state.phase !== event.phase || state.playingPatternId !== playingPatternId) {
      store.setState({ phase: event.phase, playingPatternId, queuedPatternId });
    }
  }

  function getHeardTick(ageSeconds = 0): number {
    const project = getProject();
    const { mode, startTick } = store.getState();
    if (!project || !isRunning()) return mode === 'song' ? startTick : 0;
    const { phase, positionTick, latencySeconds } = audioEngine.pollStatus();
    const tick = positionTick - convertSecondsToTicks(latencySeconds + ageSeconds, project.tempo);
    const pattern = getPlayingPattern();
    // Just after a wrap, what is heard is still the end of the previous pass.
    if (mode === 'pattern')
      return tick < 0 && phase === 'playing' && pattern ? tick + getPatternTicks(pattern) : tick;
    const { loopEnabled, loopStartTick, loopEndTick } = project;
    return loopEnabled &&
      tick < loopStartTick &&
      positionTick >= loopStartTick &&
      positionTick < loopEndTick &&
      startTick >= loopStartTick
      ? tick + loopEndTick - loopStartTick
      : tick;
  }

  const subscriptions = [
    audioEngine.subscribe(handleEngineEvent),
    reportUnreadableAudio(audioEngine, messages, getProject),
    session.audibleProject.subscribe((state, previous) => followProject(state.project, previous.project)),
    session.selection.subscribe(
      (state, previous) => state.patternSlot !== previous.patternSlot && followSelectedPattern(),
    ),
    settings.store.subscribe(({ isMetronomeOn }, previous) => {
      if (isMetronomeOn === previous.isMetronomeOn) return;
      audioEngine.setMetronome(isMetronomeOn);
      store.setState({ isMetronomeOn });
    }),
  ];

  return {
    store,
    play,
    stop,
    getHeardTick,
    togglePlayback: () => (isRunning() ? stop() : play()),
    seek(tick) {
      store.setState({ startTick: Math.max(0, tick) });
      if (isRunning() && store.getState().mode === 'song') play({ runsPastEnd: playOptions?.runsPastEnd });
    },
    setMode(mode) {
      if (mode === store.getState().mode) return;
      store.setState({ mode });
      if (isRunning()) play();
    },
    setMetronome: (isOn) => settings.update({ isMetronomeOn: isOn }),
    setMonitor(effects) {
      monitorEffects = effects;
      sendGraph(getProject());
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
