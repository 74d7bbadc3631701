// React's access to the library, and the samples that a list shows.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { filterSamples, sortByName, type SampleFilter } from '../../library/queries';
import type { Library } from '../../library/schema';
import type { Sample } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useLibrary(): Library {
  return useStore(useRuntime().library.store, (state) => state.library);
}

/** Sorts once for each change of the library, so that a keystroke only filters. */
export function useFilteredSamples({ query, folderId, isFavoritesOnly }: SampleFilter): Sample[] {
  const { samples } = useLibrary();
  const sorted = useMemo(() => sortByName(samples), [samples]);
  return useMemo(
    () => filterSamples(sorted, { query, folderId, isFavoritesOnly }),
    [sorted, query, folderId, isFavoritesOnly],
  );
}
