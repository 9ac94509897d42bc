import type { Page } from '@playwright/test';

import type { Arch } from '../../src/domain';
import {
  CHART_TEST_ID,
  getArchCenterViewPoint,
  getSurfaceViewPoint,
  type ToothSurface,
} from '../../tests/helpers/chartPoints';
import { getBoundingBox, longPressPoint, type Point } from './touch';

async function getScreenPoint(
  page: Page,
  getViewPoint: (chartWidth: number) => Point,
): Promise<Point> {
  const chart = page.getByTestId(CHART_TEST_ID).filter({ visible: true }).last();
  const box = await getBoundingBox(chart);
  const { x, y } = getViewPoint(box.width);
  return { x: box.x + x, y: box.y + y };
}

export async function tapTooth(
  page: Page,
  fdiNumber: number,
  surface?: ToothSurface,
): Promise<void> {
  const { x, y } = await getScreenPoint(page, (width) =>
    getSurfaceViewPoint(width, fdiNumber, surface),
  );
  await page.touchscreen.tap(x, y);
}

export async function tapTeeth(page: Page, fdiNumbers: readonly number[]): Promise<void> {
  for (const fdiNumber of fdiNumbers) await tapTooth(page, fdiNumber);
}

export async function longPressTooth(
  page: Page,
  fdiNumber: number,
  surface?: ToothSurface,
): Promise<void> {
  const point = await getScreenPoint(page, (width) =>
    getSurfaceViewPoint(width, fdiNumber, surface),
  );
  await longPressPoint(page, point);
}

export async function tapArchCenter(page: Page, arch: Arch): Promise<void> {
  const { x, y } = await getScreenPoint(page, (width) => getArchCenterViewPoint(width, arch));
  await page.touchscreen.tap(x, y);
}
