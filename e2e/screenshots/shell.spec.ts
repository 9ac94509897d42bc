import { createDesign } from '../../src/domain';
import { expect, launchApp, setFaults, test } from '../helpers';

test('disclaimer', async ({ page, captureScreen }) => {
  await launchApp(page);
  await expect(page.getByRole('button', { name: 'I understand' })).toBeInViewport({ ratio: 1 });
  await captureScreen('disclaimer');
});

test('disclaimer whose acceptance is not stored', async ({ page, captureScreen }) => {
  await launchApp(page, { faults: { databaseWrite: 'error' } });
  await page.getByRole('button', { name: 'I understand' }).tap();
  await expect(page.getByText('Your answer could not be saved.')).toBeVisible();
  await captureScreen('disclaimer-save-failed');
});

test('database error', async ({ page, captureScreen }) => {
  await launchApp(page, { faults: { databaseRead: 'error' } });
  await expect(page.getByText('Your data could not be opened')).toBeVisible();
  await captureScreen('shell-database-error');
});

test('render error', async ({ page, captureScreen }) => {
  const cases = [{ name: 'Seminar 4', design: createDesign('maxillary') }];
  await launchApp(page, { disclaimerAccepted: true, cases });
  await setFaults(page, { renderPreview: 'error' });
  await page.getByRole('button', { name: /^Seminar 4,/ }).tap();
  await page.getByRole('button', { name: 'Export' }).tap();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('shell-render-error');
});

test('root error', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true, faults: { renderRoot: 'error' } });
  await expect(page.getByText('The app has stopped')).toBeVisible();
  await captureScreen('shell-root-error');
});

test('unknown route', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true, initialUrl: '/unknown/route' });
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen('shell-not-found');
});
