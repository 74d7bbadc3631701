// The note that each finger holds, so that its note-off reaches the sound and pitch that it started.
import type { Performance } from '../../runtime/performance/createPerformance';
import type { LiveNote } from '../../runtime/performance/noteRecorder';

export type HeldKeys = Readonly<{
  /** A finger that moves to another pitch starts it before the old one ends, which a legato sound glides between. */
  pressKey(touchId: number, note: LiveNote): void;
  releaseKey(touchId: number): void;
  releaseAllKeys(): void;
}>;

export function createHeldKeys(performance: Performance, onChange: (pitches: number[]) => void): HeldKeys {
  const notesByTouch = new Map<number, LiveNote>();
  const isHeld = (note: LiveNote): boolean =>
    [...notesByTouch.values()].some(
      ({ sourceId, pitch }) => sourceId === note.sourceId && pitch === note.pitch,
    );

  function finishChange(releasedNote: LiveNote | undefined): void {
    if (releasedNote && !isHeld(releasedNote)) performance.noteOff(releasedNote.sourceId, releasedNote.pitch);
    onChange([...notesByTouch.values()].map(({ pitch }) => pitch));
  }

  function releaseKey(touchId: number): void {
    const note = notesByTouch.get(touchId);
    notesByTouch.delete(touchId);
    finishChange(note);
  }

  return {
    releaseKey,
    pressKey(touchId, note) {
      const previousNote = notesByTouch.get(touchId);
      if (previousNote?.pitch === note.pitch) return;
      notesByTouch.set(touchId, note);
      performance.noteOn(note.sourceId, note.pitch, note.velocity);
      finishChange(previousNote);
    },
    releaseAllKeys: () => [...notesByTouch.keys()].forEach(releaseKey),
  };
}
