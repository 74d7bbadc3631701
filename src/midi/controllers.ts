// The MIDI controller numbers that have a fixed meaning in the app.

export const CONTROLLERS = { modulation: 1, sustain: 64, allSoundOff: 120, resetControllers: 121 } as const;
export const MAXIMUM_CONTROLLER_VALUE = 127;

/** Controllers from 120 up are channel mode messages, not controls. */
export function isLearnableController(controller: number): boolean {
  return controller !== CONTROLLERS.sustain && controller < CONTROLLERS.allSoundOff;
}

/** All Sound Off, All Notes Off, and the mode changes that imply it. */
export function endsAllNotes(controller: number): boolean {
  const firstNotesOffController = 123;
  return controller === CONTROLLERS.allSoundOff || controller >= firstNotesOffController;
}
