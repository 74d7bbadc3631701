// The AudioOutput stand-in, for an engine that needs no device.
import { createEmitter, type Emitter } from '../../src/core/emitter';
import type { AudioDemand, AudioOutput, AudioOutputEvent } from '../../src/platform/AudioOutput';

export type ScriptedAudioOutput = AudioOutput &
  Emitter<AudioOutputEvent> &
  Readonly<{ state: { demand?: AudioDemand } }>;

export function createScriptedAudioOutput(): ScriptedAudioOutput {
  const state: ScriptedAudioOutput['state'] = {};
  return {
    ...createEmitter<AudioOutputEvent>(),
    state,
    setDemand(demand) {
      state.demand = demand;
    },
  };
}
