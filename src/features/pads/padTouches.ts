// The pad that each finger holds: its note, its selection and its long press.
import { DEFAULT_VELOCITY } from '../../project/defaults';
import type { PadSlot } from '../../project/schema';
import type { Runtime } from '../../runtime/createRuntime';
import { ROOT_PITCH } from '../../sequencer/trackEvents';

/** Longer than other long presses, since a drummer's finger often rests on a pad. */
const OPTIONS_HOLD_MS = 550;
/** Points. Further than a finger rolls while it holds a note. */
const OPTIONS_SLIDE_DISTANCE = 32;

/** In points. */
type Position = Readonly<{ x: number; y: number }>;

export type PadTouches = Readonly<{
  pressPad(touchId: number, pad: PadSlot, velocity?: number): void;
  moveTouch(touchId: number, position: Position): void;
  /** A lifted finger opens an empty pad's options; a cancelled one does not. */
  releasePad(touchId: number, isLifted?: boolean): void;
  releaseAllPads(): void;
}>;

/** `showSlideHint` names the held pad whose options a slide would open, or undefined for none. */
export function createPadTouches(
  { performance, padRecorder, session, settings, ports }: Runtime,
  showOptions: (padId: string) => void,
  showSlideHint: (padId: string | undefined) => void,
): PadTouches {
  const padsByTouch = new Map<number, PadSlot>();
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let slide: { touchId: number; padId: string; origin?: Position } | undefined;

  function cancelHold(): void {
    clearTimeout(holdTimer);
    if (slide) showSlideHint(undefined);
    slide = undefined;
  }

  function isPerforming(): boolean {
    const { isRecording, isErasing, noteRepeatTicks } = performance.store.getState();
    return isRecording || isErasing || noteRepeatTicks > 0 || padRecorder.store.getState().kind !== undefined;
  }

  function releasePad(touchId: number, isLifted = false): void {
    const pad = padsByTouch.get(touchId);
    if (!pad) return;
    cancelHold();
    padsByTouch.delete(touchId);
    if ([...padsByTouch.values()].some(({ id }) => id === pad.id)) return;
    performance.noteOff(pad.id, ROOT_PITCH);
    if (isLifted && pad.sampleId === undefined && padsByTouch.size === 0 && !isPerforming())
      showOptions(pad.id);
  }

  function releaseAllPads(): void {
    [...padsByTouch.keys()].forEach((touchId) => releasePad(touchId));
  }

  function openOptions(padId: string): void {
    releaseAllPads();
    ports.haptics.playHaptic('impact');
    showOptions(padId);
  }

  /** A gate or loop pad is held to play it, so it keeps sounding and waits for a slide. */
  function finishHold(touchId: number, pad: PadSlot): void {
    if (pad.playMode === 'oneShot' || pad.sampleId === undefined) return openOptions(pad.id);
    slide = { touchId, padId: pad.id };
    showSlideHint(pad.id);
  }

  return {
    moveTouch(touchId, { x, y }) {
      if (slide?.touchId !== touchId) return;
      slide.origin ??= { x, y };
      if (Math.hypot(x - slide.origin.x, y - slide.origin.y) >= OPTIONS_SLIDE_DISTANCE)
        openOptions(slide.padId);
    },
    releasePad,
    releaseAllPads,
    pressPad(touchId, pad, velocity = DEFAULT_VELOCITY) {
      const { isPadVelocityFixed } = settings.store.getState();
      performance.noteOn(pad.id, ROOT_PITCH, isPadVelocityFixed ? DEFAULT_VELOCITY : velocity);
      padsByTouch.set(touchId, pad);
      session.select({ padId: pad.id });
      cancelHold();
      if (padsByTouch.size === 1 && !isPerforming())
        holdTimer = setTimeout(() => finishHold(touchId, pad), OPTIONS_HOLD_MS);
    },
  };
}
