import type { Locator, Page } from '@playwright/test';

import { getBoxCenter, type Box } from '../../src/chart/scene';

const LONG_PRESS_DURATION_MS = 800;
const SWIPE_STEP_COUNT = 12;
/** A release in motion starts a fling, and Chromium drops the click of the tap that ends a fling. */
const SWIPE_RELEASE_DELAY_MS = 150;

/** A position or an offset in CSS pixels of the viewport. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

interface ActiveTouch {
  moveBy(offset: Point): Promise<void>;
  release(): Promise<void>;
}

export async function getBoundingBox(locator: Locator): Promise<Box> {
  // This also waits until the element has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} has no bounding box because it is not visible.`);
  }
  return box;
}

export async function getCenterPoint(locator: Locator): Promise<Point> {
  return getBoxCenter(await getBoundingBox(locator));
}

/** Starts a touch through the DevTools protocol, because Playwright's touchscreen can only tap. */
export async function startTouch(page: Page, startPoint: Point): Promise<ActiveTouch> {
  const session = await page.context().newCDPSession(page);
  let point = startPoint;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  return {
    async moveBy(offset) {
      for (let step = 0; step < SWIPE_STEP_COUNT; step += 1) {
        point = {
          x: point.x + offset.x / SWIPE_STEP_COUNT,
          y: point.y + offset.y / SWIPE_STEP_COUNT,
        };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function swipeElement(locator: Locator, offset: Point): Promise<void> {
  const touch = await startTouch(locator.page(), await getCenterPoint(locator));
  await touch.moveBy(offset);
  await locator.page().waitForTimeout(SWIPE_RELEASE_DELAY_MS);
  await touch.release();
}

export async function longPressPoint(page: Page, point: Point): Promise<void> {
  const touch = await startTouch(page, point);
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await touch.release();
}
