// Real touch events, with any number of fingers, through the DevTools protocol.
import type { CDPSession, Locator, Page } from 'playwright-core';

const LONG_PRESS_MS = 650;
/** A finger that lifts while moving starts a fling, and Chromium then swallows the next tap. */
const REST_MS = 120;
const MOVE_COUNT = 10;

export type Point = Readonly<{ x: number; y: number }>;
/** A locator stands for its centre. */
export type TouchTarget = Locator | Point;

export type Touch = Readonly<{
  /** Puts one finger on each target and leaves them down. */
  press(...targets: TouchTarget[]): Promise<void>;
  /** Moves each finger that is down by its offset, in several events. */
  moveBy(...offsets: Point[]): Promise<void>;
  release(): Promise<void>;
  tap(target: TouchTarget): Promise<void>;
  doubleTap(target: TouchTarget): Promise<void>;
  longPress(target: TouchTarget): Promise<void>;
  drag(target: TouchTarget, offset: Point): Promise<void>;
  /** Two fingers start `spread` either side of the target and end at `spread` times `scale`. */
  pinch(target: TouchTarget, spread: Point, scale: number): Promise<void>;
}>;

/** Returns the point at a fraction of the locator's width and height, once it has stopped moving. */
export async function getPoint(locator: Locator, xRatio = 0.5, yRatio = 0.5): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: box.x + box.width * xRatio, y: box.y + box.height * yRatio };
}

function resolveTarget(target: TouchTarget): Promise<Point> | Point {
  return 'x' in target ? target : getPoint(target);
}

export function createTouch(page: Page, devTools: CDPSession): Touch {
  let fingers: Point[] = [];

  async function dispatch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    fingers = points;
    await devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  const touch: Touch = {
    async press(...targets) {
      await dispatch('touchStart', [...fingers, ...(await Promise.all(targets.map(resolveTarget)))]);
    },
    async moveBy(...offsets) {
      for (let count = 0; count < MOVE_COUNT; count += 1) {
        const points = fingers.map(({ x, y }, index) => ({
          x: x + (offsets[index]?.x ?? 0) / MOVE_COUNT,
          y: y + (offsets[index]?.y ?? 0) / MOVE_COUNT,
        }));
        await dispatch('touchMove', points);
      }
      await page.waitForTimeout(REST_MS);
    },
    release: () => dispatch('touchEnd', []),
    async tap(target) {
      const { x, y } = await resolveTarget(target);
      await page.touchscreen.tap(x, y);
    },
    async doubleTap(target) {
      const point = await resolveTarget(target);
      await touch.tap(point);
      await touch.tap(point);
    },
    async longPress(target) {
      await touch.press(target);
      await page.waitForTimeout(LONG_PRESS_MS);
      await touch.release();
    },
    async drag(target, offset) {
      await touch.press(target);
      await touch.moveBy(offset);
      await touch.release();
    },
    async pinch(target, spread, scale) {
      const { x, y } = await resolveTarget(target);
      const offset = { x: spread.x * (scale - 1), y: spread.y * (scale - 1) };
      await touch.press({ x: x - spread.x, y: y - spread.y }, { x: x + spread.x, y: y + spread.y });
      await touch.moveBy({ x: -offset.x, y: -offset.y }, offset);
      await touch.release();
    },
  };
  return touch;
}
