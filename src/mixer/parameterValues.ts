// Reads and writes any parameter of a project by its address.
import { findById } from '../core/arrays';
import { readPlainItems } from '../core/drafts';
import { constrainValue } from '../core/parameters';
import { MORPH_PARAMETER } from '../instruments/soundParameters';
import { findEffectOwner, findPad, requireEntity } from '../project/lookups';
import type { MixerStrip, ParameterAddress, Project } from '../project/schema';
import { findParameterDefinition } from './parameterTargets';

type ValueHolder = Record<string, unknown>;

/** Returns the object that stores the parameter under the key `param`. `plain` is searched in place of a draft. */
function findValueHolder(
  project: Project,
  { targetId, param }: ParameterAddress,
  plain = project,
): ValueHolder | undefined {
  const findStrip = (id: string): MixerStrip | undefined =>
    findById(plain.strips, id) && findById(project.strips, id);
  const strip = findStrip(targetId);
  if (strip) return strip;
  const instrument = findById(plain.instruments, targetId) && findById(project.instruments, targetId);
  if (instrument) return param === MORPH_PARAMETER.id ? instrument : instrument.params;
  if (findPad(plain, targetId)) return findPad(project, targetId);
  const ownerId = findEffectOwner(plain, targetId)?.id ?? '';
  return findById((findStrip(ownerId) ?? findPad(project, ownerId))?.effects ?? [], targetId)?.params;
}

/** Returns the value in the parameter's own unit, or undefined when `address` names no parameter. */
export function getParameterValue(project: Project, address: ParameterAddress): number | undefined {
  const definition = findParameterDefinition(project, address);
  const value = definition && findValueHolder(project, address)?.[address.param];
  return typeof value === 'number' ? value : definition?.defaultValue;
}

/** Constrains `value` to the parameter's range. Throws a UserError when `address` names no parameter. */
export function setParameterValue(project: Project, address: ParameterAddress, value: number): void {
  // A drag calls this at every frame, so the lists that hold parameters are searched as plain data.
  const plain = {
    strips: readPlainItems(project.strips),
    instruments: readPlainItems(project.instruments),
    kits: readPlainItems(project.kits),
  } as Project;
  const definition = requireEntity(findParameterDefinition(plain, address), 'control');
  requireEntity(findValueHolder(project, address, plain), 'control')[address.param] = constrainValue(
    definition,
    value,
  );
}

export function isSameAddress(first: ParameterAddress, second: ParameterAddress): boolean {
  return first.targetId === second.targetId && first.param === second.param;
}
