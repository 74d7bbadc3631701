// React's access to the library, and the samples that a list shows.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { searchByName, sortByName } from '../../library/queries';
import type { Library } from '../../library/schema';
import type { Sample } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';

/** A search looks in every folder. A `folderId` of undefined is the top level. */
export type SampleFilter = Readonly<{ query: string; folderId?: string; isFavoritesOnly?: boolean }>;

export function useLibrary(): Library {
  return useStore(useRuntime().library.store, (state) => state.library);
}

/** Sorts once for each change of the library, so that a keystroke only filters. */
export function useFilteredSamples({ query, folderId, isFavoritesOnly }: SampleFilter): Sample[] {
  const { samples } = useLibrary();
  const sorted = useMemo(() => sortByName(samples), [samples]);
  return useMemo(() => {
    const candidates = isFavoritesOnly ? sorted.filter((sample) => sample.favorite) : sorted;
    if (query.trim() !== '') return searchByName(candidates, query);
    return isFavoritesOnly ? candidates : candidates.filter((sample) => sample.folderId === folderId);
  }, [sorted, query, folderId, isFavoritesOnly]);
}
