// Plays one MIDI device's keys, pedal and wheels, and remembers what the device holds.
import { findById } from '../../core/arrays';
import { CONTROLLERS, endsAllNotes, MAXIMUM_CONTROLLER_VALUE } from '../../midi/controllers';
import { DRUM_CHANNEL, findDrumPad } from '../../midi/generalMidiDrums';
import type { MidiInputEvent } from '../../midi/MidiPort';
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import type { Performance } from '../performance/createPerformance';
import type { Session } from '../session/createSession';

const BEND_RANGE_SEMITONES = 2;
const SUSTAIN_THRESHOLD = 64;

export type DevicePlayer = Readonly<{
  playEvent(event: MidiInputEvent): void;
  /** Releases this device's keys, pedal and wheels. */
  releaseControls(): void;
}>;

export function createDevicePlayer(session: Session, performance: Performance): DevicePlayer {
  const { input } = performance;
  /** By channel and pitch. */
  const noteReleases = new Map<string, (ageSeconds?: number) => void>();
  let isSustained = false;
  let bend = 0;
  let modulation = 0;

  function findDrumPadId(channel: number, pitch: number): string | undefined {
    if (channel !== DRUM_CHANNEL) return undefined;
    const kit = findById(session.store.getState().project?.kits ?? [], session.selection.getState().kitId);
    return findDrumPad(kit?.pads ?? [], pitch)?.id;
  }

  function releaseNote(channel: number, pitch: number, ageSeconds: number): void {
    noteReleases.get(`${channel} ${pitch}`)?.(ageSeconds);
    noteReleases.delete(`${channel} ${pitch}`);
  }

  function pressNote(channel: number, pitch: number, velocity: number, ageSeconds: number): void {
    releaseNote(channel, pitch, ageSeconds);
    const padId = findDrumPadId(channel, pitch);
    if (padId === undefined) input.noteOn(pitch, velocity, ageSeconds);
    else performance.noteOn(padId, ROOT_PITCH, velocity, ageSeconds);
    noteReleases.set(`${channel} ${pitch}`, (releaseAgeSeconds) =>
      padId === undefined
        ? input.noteOff(pitch, releaseAgeSeconds)
        : performance.noteOff(padId, ROOT_PITCH, releaseAgeSeconds),
    );
  }

  function setSustain(isDown: boolean): void {
    if (isDown !== isSustained) input.setSustain(isDown);
    isSustained = isDown;
  }

  function setWheels(nextBend: number, nextModulation: number): void {
    if (nextBend === bend && nextModulation === modulation) return;
    bend = nextBend;
    modulation = nextModulation;
    input.setExpression(bend * BEND_RANGE_SEMITONES, modulation);
  }

  function resetControllers(): void {
    setSustain(false);
    setWheels(0, 0);
  }

  function releaseControls(): void {
    noteReleases.forEach((release) => release());
    noteReleases.clear();
    resetControllers();
  }

  function changeControl(controller: number, value: number): void {
    if (controller === CONTROLLERS.sustain) setSustain(value >= SUSTAIN_THRESHOLD);
    if (controller === CONTROLLERS.modulation) setWheels(bend, value / MAXIMUM_CONTROLLER_VALUE);
    if (controller === CONTROLLERS.resetControllers) resetControllers();
    if (endsAllNotes(controller)) {
      releaseControls();
      performance.releaseAllNotes();
    }
  }

  return {
    releaseControls,
    playEvent(event) {
      switch (event.type) {
        case 'noteOn':
          return pressNote(event.channel, event.pitch, event.velocity, event.ageSeconds);
        case 'noteOff':
          return releaseNote(event.channel, event.pitch, event.ageSeconds);
        case 'controlChange':
          return changeControl(event.controller, event.value);
        case 'pitchBend':
          return setWheels(event.bend, modulation);
      }
    },
  };
}
