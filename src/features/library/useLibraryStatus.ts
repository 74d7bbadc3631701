// The line under the Library's title: how many samples it has, and their size.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { formatByteCount } from '../../core/byteSizes';
import { formatCount } from '../../core/text';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useLibrary } from './useLibrary';

export function useLibraryStatus(): string {
  const { library, importer } = useRuntime();
  const isFocused = useIsFocused();
  const sampleCount = useLibrary().samples.length;
  const isImporting = useStore(importer.store, ({ progress }) => progress !== undefined);
  const [byteCount, setByteCount] = useState<number>();

  // Measuring lists the whole audio directory, so it waits for the end of an import.
  useEffect(() => {
    if (!isFocused || isImporting || sampleCount === 0) return;
    library.measureSampleBytes().then(setByteCount, () => setByteCount(undefined));
  }, [library, isFocused, isImporting, sampleCount]);

  if (sampleCount === 0) return 'No samples yet';
  const countText = formatCount(sampleCount, 'sample');
  return byteCount === undefined ? countText : `${countText} · ${formatByteCount(byteCount)}`;
}
