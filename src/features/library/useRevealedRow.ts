// Scrolls a list so that its selected row, which opens downwards, is wholly in view.
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { Sample } from '../../project/schema';

/** Returns the ref to give to the list. */
export function useRevealedRow(
  samples: readonly Sample[],
  selectedId: string | undefined,
): RefObject<FlashListRef<Sample> | null> {
  const listRef = useRef<FlashListRef<Sample>>(null);

  const revealRow = useEffectEvent((sampleId: string | undefined) => {
    const list = listRef.current;
    const index = samples.findIndex(({ id }) => id === sampleId);
    const layout = index < 0 ? undefined : list?.getLayout(index);
    if (!list || !layout) return;
    const top = list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
    if (top < 0) void list.scrollToIndex({ index, viewPosition: 0, animated: true });
    else if (top + layout.height > list.getWindowSize().height)
      void list.scrollToIndex({ index, viewPosition: 1, animated: true });
  });

  useEffect(() => {
    // The list measures the opened row after this commit.
    const frameId = requestAnimationFrame(() => revealRow(selectedId));
    return () => cancelAnimationFrame(frameId);
  }, [selectedId]);

  return listRef;
}
