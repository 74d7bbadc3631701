// Menu items that zoom a canvas, for those who cannot pinch.
import { useRef, type RefObject } from 'react';
import type { MenuAction } from './ActionList';

export const ZOOM_STEP = 2;

/** A canvas exposes it with useImperativeHandle. */
export type ZoomHandle = Readonly<{ zoomBy: (scale: number) => void }>;

type ZoomMenu = Readonly<{ zoomRef: RefObject<ZoomHandle | null>; zoomItems: readonly MenuAction[] }>;

export function useZoomMenu(): ZoomMenu {
  const zoomRef = useRef<ZoomHandle>(null);
  return {
    zoomRef,
    zoomItems: [
      { icon: 'add', label: 'Zoom in', note: 'Or pinch', onPress: () => zoomRef.current?.zoomBy(ZOOM_STEP) },
      { icon: 'subtract', label: 'Zoom out', onPress: () => zoomRef.current?.zoomBy(1 / ZOOM_STEP) },
    ],
  };
}
