// The visible part of the timeline, in shared values: scrolling, flings, zoom and following the playhead.
import { useEffect } from 'react';
import { useAnimatedReaction, useDerivedValue, useSharedValue, withDecay } from 'react-native-reanimated';
import type { Point } from '../controls/pinch';
import type { ReadableValue } from '../controls/ReadableValue';
import type { Playhead } from '../studio/Playhead';
import {
  constrainViewport,
  getMaximumScrollY,
  getMaximumStartBar,
  getVisibleBarCount,
  type TimelineFrame,
  type Viewport,
} from './timelineGeometry';

const INITIAL_POINTS_PER_BAR = 36;

/** Its functions are worklets. Each one ends a running fling. */
export type ViewportControl = Readonly<{
  viewport: ReadableValue<Viewport>;
  setViewport: (viewport: Viewport) => void;
  /** Moves the content by `offset`, as a finger does. */
  scrollBy: (offset: Point) => void;
  /** `velocity` is in points a second. */
  startFling: (velocity: Point) => void;
  /** Scrolls only if `bar` is off screen. */
  revealBar: (bar: number) => void;
}>;

export function useTimelineViewport(
  frame: TimelineFrame,
  playhead: Playhead,
  isTouched: ReadableValue<boolean>,
): ViewportControl {
  const startBar = useSharedValue(0);
  const pointsPerBar = useSharedValue(INITIAL_POINTS_PER_BAR);
  const scrollY = useSharedValue(0);
  const viewport = useDerivedValue(() => ({
    startBar: startBar.get(),
    pointsPerBar: pointsPerBar.get(),
    scrollY: scrollY.get(),
  }));

  const setViewport = (requested: Viewport): void => {
    'worklet';
    const next = constrainViewport(frame, requested);
    startBar.set(next.startBar);
    pointsPerBar.set(next.pointsPerBar);
    scrollY.set(next.scrollY);
  };
  const scrollBy = ({ x, y }: Point): void => {
    'worklet';
    setViewport({
      startBar: startBar.get() - x / pointsPerBar.get(),
      pointsPerBar: pointsPerBar.get(),
      scrollY: scrollY.get() - y,
    });
  };
  const startFling = ({ x, y }: Point): void => {
    'worklet';
    // withDecay stops at a fixed speed in its own unit, so the speed in points is scaled to bars by velocityFactor.
    startBar.set(
      withDecay({
        velocity: -x,
        velocityFactor: 1 / pointsPerBar.get(),
        clamp: [0, getMaximumStartBar(frame, pointsPerBar.get())],
      }),
    );
    scrollY.set(withDecay({ velocity: -y, clamp: [0, getMaximumScrollY(frame)] }));
  };
  const isBarVisible = (bar: number): boolean => {
    'worklet';
    return bar >= startBar.get() && bar < startBar.get() + getVisibleBarCount(frame, pointsPerBar.get());
  };
  const revealBar = (bar: number): void => {
    'worklet';
    if (!isBarVisible(bar))
      setViewport({ startBar: bar, pointsPerBar: pointsPerBar.get(), scrollY: scrollY.get() });
  };

  // The view turns a page when the playhead leaves it. Once the user has scrolled away, it stays there.
  useAnimatedReaction(
    () => playhead.get(),
    (tick, previousTick) => {
      if (tick === undefined || isTouched.get()) return;
      if (typeof previousTick !== 'number' || isBarVisible(previousTick / frame.ticksPerBar))
        revealBar(tick / frame.ticksPerBar);
    },
  );

  useEffect(() => {
    if (frame.width === 0) return;
    const next = constrainViewport(frame, {
      startBar: startBar.get(),
      pointsPerBar: pointsPerBar.get(),
      scrollY: scrollY.get(),
    });
    startBar.set(next.startBar);
    pointsPerBar.set(next.pointsPerBar);
    scrollY.set(next.scrollY);
  }, [frame, startBar, pointsPerBar, scrollY]);

  return { viewport, setViewport, scrollBy, startFling, revealBar };
}
