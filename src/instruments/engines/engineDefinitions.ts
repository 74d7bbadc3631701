// The definition of every synth engine.
import type { SynthEngine } from '../../project/schema';
import type { EngineDefinition } from './engineDefinition';

export const ENGINE_DEFINITIONS: Readonly<Partial<Record<SynthEngine, EngineDefinition>>> = {};
