import type { Page } from 'playwright-core';
import type { Point } from '../../src/engine/geometry/types';

const STEP_COUNT = 8;
/** A finger that lifts while moving starts a fling, and Chromium then swallows the next tap. */
const REST_BEFORE_RELEASE_MS = 120;

export function waitForFrame(page: Page): Promise<unknown> {
  return page.evaluate('new Promise(requestAnimationFrame)');
}

/** Returns points along the straight line between `from` and `to`, both included. */
export function createLinePath(from: Point, to: Point): Point[] {
  return Array.from({ length: STEP_COUNT + 1 }, (_, index) => ({
    x: from.x + ((to.x - from.x) * index) / STEP_COUNT,
    y: from.y + ((to.y - from.y) * index) / STEP_COUNT,
  }));
}

/** Moves one finger along each of `paths`, which have equal lengths. `beforeRelease` runs with the fingers still down. */
export async function dragFingers(
  page: Page,
  paths: Point[][],
  beforeRelease?: () => Promise<unknown>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const index of paths[0].keys()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map((path, id) => ({ ...path[index], id })),
    });
    await waitForFrame(page);
  }
  await page.waitForTimeout(REST_BEFORE_RELEASE_MS);
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
