// A tick count that keeps rising while the playing pattern loops, so that a note can span the pattern's end.
import type { EngineStatus } from '../../audio/AudioEngine';
import { findById } from '../../core/arrays';
import { wrapNumber } from '../../core/numbers';
import { getPatternTicks } from '../../project/lookups';
import type { Pattern } from '../../project/schema';
import type { Playback } from '../playback/createPlayback';
import type { Session } from '../session/createSession';

/** Clock tick 0 is the start of the pattern's first pass. The count-in is below it. */
export type PatternClock = Readonly<{
  /** Undefined unless the transport runs in pattern mode. */
  getPattern(): Pattern | undefined;
  /** Where the engine was rendering at the latest status. */
  getEngineTick(): number;
  /** What the listener heard `ageSeconds` ago. */
  getHeardTick(ageSeconds?: number): number;
  /** Returns the position within the pattern. */
  convertToPatternTick(clockTick: number): number;
  followStatus(status: EngineStatus): void;
  resetClock(): void;
}>;

export function createPatternClock(session: Session, playback: Playback): PatternClock {
  let passStartTick = 0;
  let positionTick: number | undefined;

  function getPattern(): Pattern | undefined {
    const { phase, mode, playingPatternId } = playback.store.getState();
    if (phase === 'stopped' || mode !== 'pattern') return undefined;
    return findById(session.store.getState().project?.patterns ?? [], playingPatternId);
  }

  function wrapTick(tick: number): number {
    const pattern = getPattern();
    return pattern ? wrapNumber(tick, getPatternTicks(pattern)) : tick;
  }

  const getEngineTick = (): number => passStartTick + (positionTick ?? 0);

  return {
    getPattern,
    getEngineTick,
    getHeardTick(ageSeconds) {
      // This call polls the engine, and so updates positionTick.
      const heardTick = playback.getHeardTick(ageSeconds);
      return getEngineTick() - wrapTick((positionTick ?? 0) - heardTick);
    },
    convertToPatternTick: (clockTick) => wrapTick(clockTick - passStartTick),
    followStatus(status) {
      const pattern = getPattern();
      if (!pattern || status.phase === 'stopped') return;
      if (status.phase === 'starting') passStartTick = 0;
      else if (status.positionTick < (positionTick ?? 0)) passStartTick += getPatternTicks(pattern);
      positionTick = status.positionTick;
    },
    resetClock() {
      passStartTick = 0;
      positionTick = undefined;
    },
  };
}
