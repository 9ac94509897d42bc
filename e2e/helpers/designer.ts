import type { Page } from '@playwright/test';

import type { Design } from '../../src/domain';
import { CHART_TEST_ID } from '../../tests/helpers/chartPoints';
import { launchApp } from './app';
import { tapButton, tapOption } from './controls';

const CASE_NAME = 'Clinic seminar 4';

export async function openListedCase(page: Page, name = CASE_NAME): Promise<void> {
  await tapButton(page, new RegExp(`^${name},`));
  await page.getByTestId(CHART_TEST_ID).waitFor();
}

/** Launches the app with one stored case, and opens that case. */
export async function launchDesigner(page: Page, design: Design, name = CASE_NAME): Promise<void> {
  await launchApp(page, { disclaimerAccepted: true, cases: [{ name, design }] });
  await openListedCase(page, name);
}

/** Accepts the disclaimer of a fresh install, and creates a case. */
export async function createFirstCase(page: Page, arch: 'Maxillary' | 'Mandibular'): Promise<void> {
  await launchApp(page);
  await tapButton(page, 'I understand');
  await page.getByRole('button', { name: 'New case' }).last().tap();
  await page.getByRole('textbox', { name: 'Case name' }).fill(CASE_NAME);
  await tapOption(page, arch);
  await tapButton(page, 'Create case');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
