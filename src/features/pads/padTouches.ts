// The pad that each finger holds: its note, its selection and its long press.
import { DEFAULT_VELOCITY } from '../../project/defaults';
import type { PadSlot } from '../../project/schema';
import type { Runtime } from '../../runtime/createRuntime';
import { ROOT_PITCH } from '../../sequencer/trackEvents';

/** Longer than other long presses, since a drummer's finger often rests on a pad. */
const OPTIONS_HOLD_MS = 550;

export type PadTouches = Readonly<{
  pressPad(touchId: number, pad: PadSlot, velocity?: number): void;
  /** A lifted finger opens an empty pad's options; a cancelled one does not. */
  releasePad(touchId: number, isLifted?: boolean): void;
  releaseAllPads(): void;
}>;

export function createPadTouches(
  { performance, padRecorder, session, settings, ports }: Runtime,
  showOptions: (padId: string) => void,
): PadTouches {
  const padsByTouch = new Map<number, PadSlot>();
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function isPerforming(): boolean {
    const { isRecording, isErasing, noteRepeatTicks } = performance.store.getState();
    return isRecording || isErasing || noteRepeatTicks > 0 || padRecorder.store.getState().kind !== undefined;
  }

  function releasePad(touchId: number, isLifted = false): void {
    const pad = padsByTouch.get(touchId);
    if (!pad) return;
    clearTimeout(holdTimer);
    padsByTouch.delete(touchId);
    if ([...padsByTouch.values()].some(({ id }) => id === pad.id)) return;
    performance.noteOff(pad.id, ROOT_PITCH);
    if (isLifted && pad.sampleId === undefined && padsByTouch.size === 0 && !isPerforming())
      showOptions(pad.id);
  }

  function releaseAllPads(): void {
    [...padsByTouch.keys()].forEach((touchId) => releasePad(touchId));
  }

  function finishHold(padId: string): void {
    releaseAllPads();
    ports.haptics.playHaptic('impact');
    showOptions(padId);
  }

  return {
    releasePad,
    releaseAllPads,
    pressPad(touchId, pad, velocity = DEFAULT_VELOCITY) {
      const { isPadVelocityFixed } = settings.store.getState();
      performance.noteOn(pad.id, ROOT_PITCH, isPadVelocityFixed ? DEFAULT_VELOCITY : velocity);
      padsByTouch.set(touchId, pad);
      session.select({ padId: pad.id });
      clearTimeout(holdTimer);
      if (padsByTouch.size === 1 && pad.playMode === 'oneShot' && !isPerforming())
        holdTimer = setTimeout(() => finishHold(pad.id), OPTIONS_HOLD_MS);
    },
  };
}
