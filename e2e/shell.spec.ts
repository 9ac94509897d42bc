import { expect, launchApp, restartApp, swipeElement, test } from './helpers';

test('acceptance check 1: a fresh install shows the disclaimer, then the empty Cases tab', async ({
  page,
}) => {
  await launchApp(page);
  await expect(page.getByText('For educational use only')).toBeVisible();

  await page.getByRole('button', { name: 'I understand' }).tap();

  await expect(page.getByText('No cases yet')).toBeVisible();
});

test('a deep link opens after the disclaimer is accepted', async ({ page }) => {
  await launchApp(page, { initialUrl: '/about' });

  await page.getByRole('button', { name: 'I understand' }).tap();

  await expect(page.getByText('Not reviewed by a clinician')).toBeVisible();
});

test('the notation persists across a restart', async ({ page }) => {
  await launchApp(page, { disclaimerAccepted: true, initialUrl: '/settings' });
  await page.getByRole('radio', { name: 'Universal' }).tap();

  await restartApp(page, '/settings');

  await expect(page.getByRole('radio', { name: 'Universal' })).toBeChecked();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await launchApp(page, { disclaimerAccepted: true });
  await page.getByRole('button', { name: 'New case' }).first().tap();
  const sheetTitle = page.getByRole('heading', { name: 'New case' });
  // A trial tap waits for the end of the enter transition.
  await sheetTitle.tap({ trial: true });

  await swipeElement(sheetTitle, { x: 0, y: 160 });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a dialog ignores a tap that immediately follows the tap that opened it', async ({ page }) => {
  await page.clock.install({ time: 0 });
  await launchApp(page, { disclaimerAccepted: true, initialUrl: '/settings' });
  const deleteRow = page.getByRole('button', { name: 'Delete all cases' });
  await deleteRow.waitFor();
  await page.clock.pauseAt('1970-01-01T01:00:00Z');
  await deleteRow.tap();
  const confirmButton = page.getByRole('button', { name: 'Delete all', exact: true });

  await confirmButton.tap({ force: true });

  await expect(page.getByRole('alertdialog')).toBeVisible();
});
