import type { Page } from '@playwright/test';

import { expect, getCenterPoint, launchApp, startTouch, test } from './helpers';

/** Drags the handle up and returns the pixels by which it has risen while the finger is still down. */
async function measureSaddleRise(page: Page, expectedOutcome: string) {
  const handle = page.getByTestId('saddle-handle');
  const seatedPoint = await getCenterPoint(handle);
  const touch = await startTouch(page, seatedPoint);
  await touch.moveBy({ x: 0, y: -60 });
  await expect(page.getByText(expectedOutcome)).toBeVisible();
  return seatedPoint.y - (await getCenterPoint(handle)).y;
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { disclaimerAccepted: true, initialUrl: '/guide' });
  await page.getByRole('button', { name: 'Fulcrum line' }).tap();
});

test('a dragged saddle rises without an indirect retainer', async ({ page }) => {
  const risePixels = await measureSaddleRise(page, 'The saddle lifts');

  expect(risePixels).toBeGreaterThan(8);
});

test('a dragged saddle stays down with an indirect retainer', async ({ page }) => {
  await page.getByRole('switch', { name: 'Indirect retainer' }).tap();

  const risePixels = await measureSaddleRise(page, 'The saddle stays down');

  expect(risePixels).toBeLessThan(3);
});
