// Keeps controls that are too tall for a GestureExclusionArea out of the system's gesture insets.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import type { HorizontalInsets } from '../../platform/AppWindow';
import { useRuntime } from '../../runtime/RuntimeContext';

/**
 * Returns how far the gesture insets reach into `view` from each side. `view` must keep its own frame when the
 * result is applied, and `viewWidth` is its laid-out width.
 */
export function useGestureOverlap(view: RefObject<View | null>, viewWidth: number): HorizontalInsets {
  const { appWindow } = useRuntime().ports;
  const windowWidth = useWindowDimensions().width;
  const [left, setLeft] = useState(0);
  const [right, setRight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (viewWidth === 0) return;
      void appWindow.getGestureInsets().then((insets) =>
        view.current?.measureInWindow((x) => {
          setLeft(Math.max(0, insets.left - x));
          setRight(Math.max(0, x + viewWidth - (windowWidth - insets.right)));
        }),
      );
    }, [appWindow, view, viewWidth, windowWidth]),
  );
  return { left, right };
}
