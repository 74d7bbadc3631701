// The app's window.

export type HorizontalInsets = Readonly<{ left: number; right: number }>;

export type AppWindow = Readonly<{
  setKeepAwake(isOn: boolean): void;
  /**
   * Keeps the system's edge gestures out of a horizontal band, in points from the window's top. A height of 0 clears
   * it. Android honours the lowest 200 points of the band; iOS defers its edge gestures on the whole screen.
   */
  setGestureExclusion(top: number, height: number): void;
  /** The widths, in points, of the window's edges in which a swipe belongs to the system. */
  getGestureInsets(): Promise<HorizontalInsets>;
}>;
