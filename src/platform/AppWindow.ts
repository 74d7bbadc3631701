// The app's window.

export type AppWindow = Readonly<{
  setKeepAwake(isOn: boolean): void;
  /**
   * Keeps the system's edge gestures out of a horizontal band, in points from the window's top. A height of 0 clears
   * it. Android honours the lowest 200 points of the band; iOS defers its edge gestures on the whole screen.
   */
  setGestureExclusion(top: number, height: number): void;
}>;
