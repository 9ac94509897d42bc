import { expect, launchApp, setFaults, test } from '../helpers';

test.beforeEach(async ({ page }) => {
  await launchApp(page, { disclaimerAccepted: true, initialUrl: '/settings' });
});

test('notation', async ({ page, captureScreen }) => {
  await expect(page.getByRole('radio', { name: 'FDI' })).toBeChecked();
  await captureScreen('settings');

  await setFaults(page, { databaseWrite: 'error' });
  await page.getByRole('radio', { name: 'Palmer' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('settings-save-failed');
});

test('data actions', async ({ page, captureScreen }) => {
  await page.getByRole('button', { name: 'Reset practice scores' }).tap();
  await captureScreen('settings-reset-confirm');
  await page.getByRole('button', { name: 'Reset scores' }).tap();
  await expect(page.getByText('Practice scores reset.')).toBeVisible();
  await captureScreen('settings-reset-done');

  await setFaults(page, { databaseWrite: 'error' });
  await page.getByRole('button', { name: 'Delete all cases' }).tap();
  await captureScreen('settings-delete-confirm');
  await page.getByRole('button', { name: 'Delete all' }).tap();
  await expect(page.getByText('Your cases could not be deleted.')).toBeVisible();
  await captureScreen('settings-delete-failed');
});

test('about', async ({ page, captureScreen }) => {
  await page.getByRole('button', { name: 'About and disclaimer' }).tap();
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await captureScreen('settings-about');
});
