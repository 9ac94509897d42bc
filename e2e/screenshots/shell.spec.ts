import { expect, launchApp, test } from '../helpers';

test('disclaimer', async ({ page, captureScreen }) => {
  await launchApp(page);
  await expect(page.getByRole('button', { name: 'I understand' })).toBeInViewport({ ratio: 1 });
  await captureScreen('disclaimer');
});

test('database error', async ({ page, captureScreen }) => {
  await launchApp(page, { faults: { databaseRead: 'error' } });
  await expect(page.getByText('Your data could not be opened')).toBeVisible();
  await captureScreen('shell-database-error');
});

test('render error', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true });
  await captureScreen('shell-tabs');
  await page.getByRole('button', { name: 'New case' }).first().tap();
  await captureScreen('shell-sheet');
});

test('unknown route', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true, initialUrl: '/unknown/route' });
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen('shell-not-found');
});
