// Selectors for components below a ProjectGate, where a project is always open.
import { useRef } from 'react';
import type { Project } from '../../project/schema';
import { useSession } from '../../runtime/RuntimeContext';

export function useOpenProject<Value>(selector: (project: Project) => Value): Value {
  return useSession(({ project }) => {
    if (!project) throw new Error('useOpenProject was called outside a ProjectGate.');
    return selector(project);
  });
}

/** For a selector that builds a small nested value: renders again only when that value's content changes. */
export function useDerivedProjectData<Value>(selector: (project: Project) => Value): Value {
  const cache = useRef<Readonly<{ json: string; value: Value }>>(undefined);
  return useOpenProject((project) => {
    const value = selector(project);
    const json = JSON.stringify(value);
    if (!cache.current || cache.current.json !== json) cache.current = { json, value };
    return cache.current.value;
  });
}
