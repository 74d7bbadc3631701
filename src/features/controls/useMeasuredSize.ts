// The laid-out size of a view.
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export type Size = Readonly<{ width: number; height: number }>;

/** Returns the size, 0 x 0 until the first layout, and the view's `onLayout` handler. */
export function useMeasuredSize(): readonly [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports a width of 0; keeping the last size avoids a second layout on return.
    if (width === 0) return;
    setSize((previous) =>
      previous.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
