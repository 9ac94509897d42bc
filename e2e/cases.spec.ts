import type { Locator, Page } from '@playwright/test';

import {
  buildExampleCases,
  expect,
  getCenterPoint,
  launchApp,
  restartApp,
  swipeElement,
  tapButton,
  test,
} from './helpers';

function getCaseRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: `${name}, ` });
}

test('acceptance check 8: a case that is swiped and confirmed stays deleted after a restart', async ({
  page,
}) => {
  await launchApp(page);
  await tapButton(page, 'I understand');
  await tapButton(page, 'New case');
  await page.getByLabel('Case name').fill('Mistake');
  await tapButton(page, 'Create case');
  await tapButton(page, 'Back');

  await swipeElement(getCaseRow(page, 'Mistake'), { x: -160, y: 0 });
  await tapButton(page, 'Delete case');
  await expect(page.getByText('No cases yet')).toBeVisible();

  await restartApp(page);
  await expect(page.getByText('No cases yet')).toBeVisible();
});

test('a swipe with a mouse asks to delete the case without opening it', async ({ page }) => {
  await launchApp(page, { disclaimerAccepted: true, cases: buildExampleCases() });
  const { x, y } = await getCenterPoint(getCaseRow(page, 'Tilted molar'));

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 160, y, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('alertdialog', { name: 'Delete this case?' })).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a vertical swipe on a row scrolls the list', async ({ page }) => {
  await launchApp(page, { disclaimerAccepted: true, cases: buildExampleCases(15) });

  await swipeElement(getCaseRow(page, 'Sports injury'), { x: -10, y: -400 });

  await expect(getCaseRow(page, 'Clinic seminar 4')).not.toBeInViewport();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('the duplicate of a case far down the list appears in view at the top', async ({ page }) => {
  await launchApp(page, { disclaimerAccepted: true, cases: buildExampleCases(15) });
  await getCaseRow(page, 'Tilted molar').hover();
  await page.mouse.wheel(0, 3000);
  await tapButton(page, 'Options for Sports injury (2)');

  await tapButton(page, 'Duplicate');

  await expect(getCaseRow(page, 'Sports injury (2) copy')).toBeInViewport();
  await expect(getCaseRow(page, 'Clinic seminar 4')).toBeInViewport();
});

test('a search in a scrolled list shows its first match', async ({ page }) => {
  await launchApp(page, { disclaimerAccepted: true, cases: buildExampleCases(40) });
  await getCaseRow(page, 'Tilted molar').hover();
  await page.mouse.wheel(0, 6000);
  await expect(getCaseRow(page, 'Sports injury (7)')).toBeInViewport();

  await page.getByRole('searchbox').fill('molar');

  await expect(getCaseRow(page, 'Tilted molar')).toBeInViewport();
});
