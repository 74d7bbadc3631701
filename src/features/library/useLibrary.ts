// React's access to the library, and the samples that a list shows.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { memoizeByInputs } from '../../core/memoize';
import { filterSamples, sortByName, type SampleFilter } from '../../library/queries';
import type { Library } from '../../library/schema';
import type { Sample } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Sorting thousands of names blocks Hermes for several frames, so the order is kept until a name changes. */
const listIndicesByName = memoizeByInputs(
  (samples: readonly Sample[]) => samples.map(({ name }) => name),
  (samples) =>
    sortByName(samples.map(({ id, name }, index) => ({ id, name, index }))).map(({ index }) => index),
);

export function useLibrary(): Library {
  return useStore(useRuntime().library.store, (state) => state.library);
}

/** In the order of their names. A keystroke only filters. */
export function useFilteredSamples({ query, folderId, isFavoritesOnly }: SampleFilter): Sample[] {
  const { samples } = useLibrary();
  const sorted = useMemo(
    () => listIndicesByName(samples).map((index) => samples[index] as Sample),
    [samples],
  );
  return useMemo(
    () => filterSamples(sorted, { query, folderId, isFavoritesOnly }),
    [sorted, query, folderId, isFavoritesOnly],
  );
}
