// Copies a project under new ids, for Duplicate and for import.
import { createId } from '../core/ids';
import type { SlicedTask } from '../core/slicing';
import { DELAY_RETURN_ID, MASTER_STRIP_ID, REVERB_RETURN_ID, type Project } from './schema';

const FIXED_IDS = [MASTER_STRIP_ID, REVERB_RETURN_ID, DELAY_RETURN_ID];

/** A presetId is a label, not a reference into the project. */
function isIdField(key: string): boolean {
  return key === 'id' || key === 'routeTo' || (key.endsWith('Id') && key !== 'presetId');
}

export function* copyProject(project: Project): SlicedTask<Project> {
  const newIds = new Map(FIXED_IDS.map((id) => [id, id]));

  function copyText(key: string, text: string): string {
    if (!isIdField(key)) return text;
    const newId = newIds.get(text) ?? createId();
    newIds.set(text, newId);
    return newId;
  }

  function* copyContainer(container: object): SlicedTask<unknown> {
    const copy: Record<string, unknown> = {};
    for (const [key, value] of Object.entries(container) as [string, unknown][]) {
      if (typeof value === 'object' && value !== null) copy[key] = yield* copyContainer(value);
      else copy[key] = typeof value === 'string' ? copyText(key, value) : value;
    }
    yield;
    return Array.isArray(container) ? Object.values(copy) : copy;
  }

  return (yield* copyContainer(project)) as Project;
}
