// Reads and writes any parameter of a project by its address.
import { findById } from '../core/arrays';
import { constrainValue } from '../core/parameters';
import { MORPH_PARAMETER } from '../instruments/soundParameters';
import { findEffect, findPad, requireEntity } from '../project/lookups';
import type { ParameterAddress, Project } from '../project/schema';
import { findParameterDefinition } from './parameterTargets';

type ValueHolder = Record<string, unknown>;

/** Returns the object that stores the parameter under the key `param`. */
function findValueHolder(project: Project, { targetId, param }: ParameterAddress): ValueHolder | undefined {
  const strip = findById(project.strips, targetId);
  if (strip) return strip;
  const instrument = findById(project.instruments, targetId);
  if (instrument) return param === MORPH_PARAMETER.id ? instrument : instrument.params;
  return findPad(project, targetId) ?? findEffect(project, targetId)?.params;
}

/** Returns the value in the parameter's own unit, or undefined when `address` names no parameter. */
export function getParameterValue(project: Project, address: ParameterAddress): number | undefined {
  const definition = findParameterDefinition(project, address);
  const value = definition && findValueHolder(project, address)?.[address.param];
  return typeof value === 'number' ? value : definition?.defaultValue;
}

/** Constrains `value` to the parameter's range. Throws a UserError when `address` names no parameter. */
export function setParameterValue(project: Project, address: ParameterAddress, value: number): void {
  const definition = requireEntity(findParameterDefinition(project, address), 'control');
  requireEntity(findValueHolder(project, address), 'control')[address.param] = constrainValue(
    definition,
    value,
  );
}

export function isSameAddress(first: ParameterAddress, second: ParameterAddress): boolean {
  return first.targetId === second.targetId && first.param === second.param;
}
