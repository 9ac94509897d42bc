import type { Page } from '@playwright/test';

import { runFeatureTour, type TourDriver } from '../tests/helpers/featureTour';
import { expect, launchApp, restartApp, skipInputLock, tapTooth, test } from './helpers';

function createTourDriver(page: Page): TourDriver {
  return {
    async pressControl(role, name) {
      const sheet = page.getByRole('dialog');
      const topWindow = (await sheet.getByRole('button').count()) > 0 ? sheet : page;
      await topWindow.getByRole(role, { name, exact: true }).first().tap();
      await skipInputLock(page);
    },
    typeText: (fieldLabel, text) => page.getByLabel(fieldLabel, { exact: true }).fill(text),
    async tapTooth(fdiNumber) {
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await tapTooth(page, fdiNumber);
    },
    advanceTime: (durationMs) => page.clock.fastForward(durationMs),
    restartApp: () => restartApp(page),
    expectText: (text) =>
      expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible(),
  };
}

test('acceptance check 12: every feature works from a fresh install with the network cut', async ({
  page,
}) => {
  test.slow();
  const failedUrls: string[] = [];
  page.on('requestfailed', (request) => failedUrls.push(request.url()));
  await page.clock.install();
  await launchApp(page);

  await runFeatureTour(createTourDriver(page));

  expect(failedUrls).toEqual([]);
});
