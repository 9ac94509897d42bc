import type { Page } from '@playwright/test';

import { createDesign, type Design } from '../../src/domain';
import { CROWDED_DESIGN, LONGEST_CASE_NAME, USUAL_DESIGN } from '../../tests/helpers/exportCases';
import { expect, launchDesigner, setFaults, tapButton, test } from '../helpers';

async function launchExportScreen(page: Page, design: Design, name?: string) {
  await launchDesigner(page, design, name);
  await tapButton(page, 'Export');
  await page.getByTitle('PDF preview').contentFrame().getByText('Classification').waitFor();
}

test('usual case', async ({ page, captureScreen }) => {
  await launchExportScreen(page, USUAL_DESIGN);
  await captureScreen('export');

  await tapButton(page, 'Save to files');
  await expect(page.getByText(/^Saved as/)).toBeVisible();
  await captureScreen('export-saved');
});

test('failure and retry', async ({ page, captureScreen }) => {
  await launchExportScreen(page, USUAL_DESIGN);
  await setFaults(page, { savePdf: 'error' });
  await tapButton(page, 'Save to files');
  await expect(page.getByText('The PDF could not be saved.')).toBeVisible();
  await captureScreen('export-save-failed');

  await setFaults(page, { createPdf: 'error' });
  await tapButton(page, 'Share');
  await expect(page.getByText('The PDF could not be created.')).toBeVisible();
  await captureScreen('export-failed');

  await setFaults(page, { createPdf: 'pending' });
  await tapButton(page, 'Retry');
  await expect(page.getByRole('button', { name: 'Share' })).toBeDisabled();
  await captureScreen('export-pending');
});

test('empty case', async ({ page, captureScreen }) => {
  await launchExportScreen(page, createDesign('mandibular'));
  await captureScreen('export-empty');
});

test('two pages and a long name', async ({ page, captureScreen }) => {
  await launchExportScreen(page, CROWDED_DESIGN, LONGEST_CASE_NAME);
  await captureScreen('export-two-pages');
});
