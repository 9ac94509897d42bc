import type { Page } from '@playwright/test';

import { FLAWED_PLACEMENTS, MODEL_PLACEMENTS } from '../../tests/helpers/designCaseFixtures';
import { longPressTooth, setFaults, tapButton, tapOption, test } from '../helpers';
import { applyPlacements, openDesignCase, submitDesign } from '../helpers/designCase';

async function scrollToHeading(page: Page, name: string | RegExp) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('an attempt with mistakes', async ({ page, captureScreen }) => {
  test.slow();
  await openDesignCase(page);
  await captureScreen('design-case-picker');
  await tapButton(page, 'Start');
  await tapOption(page, 'Class II');
  await captureScreen('design-case-classification');
  await tapButton(page, 'Continue to design');
  await captureScreen('design-case-editor-blank');
  await tapButton(page, /^Case notes/);
  await captureScreen('design-case-notes');
  await closeSheet(page);
  await applyPlacements(page, FLAWED_PLACEMENTS);
  await captureScreen('design-case-editor');
  await longPressTooth(page, 35, 'buccal');
  await captureScreen('design-case-component');
  await page.getByRole('button', { name: 'Close' }).last().tap();
  await tapButton(page, 'Submit design');
  await captureScreen('design-case-submit-dialog');
  await tapButton(page, 'Submit');
  await captureScreen('design-case-results');
  await scrollToHeading(page, /^Retention/);
  await captureScreen('design-case-results-stages');
  await tapButton(page, /^No room for a bar clasp/);
  await captureScreen('design-case-remark');
  await closeSheet(page);
  await tapButton(page, 'Model answer');
  await captureScreen('design-case-comparison');
  await tapOption(page, 'Your design');
  await captureScreen('design-case-comparison-own');
  await scrollToHeading(page, 'Retention');
  await captureScreen('design-case-comparison-reasons');
  await tapButton(page, 'Back');
  await tapButton(page, 'Try again');
  await captureScreen('design-case-retry');
  await closeSheet(page);
  await tapButton(page, 'Close');
  await captureScreen('design-case-leave-dialog');
});

test('full marks, saved after a failure', async ({ page, captureScreen }) => {
  await openDesignCase(page);
  await tapButton(page, 'Start');
  await tapOption(page, 'Class I');
  await tapButton(page, 'Continue to design');
  await applyPlacements(page, MODEL_PLACEMENTS);
  await submitDesign(page);
  await captureScreen('design-case-full-marks');
  await tapButton(page, 'Next case');
  await captureScreen('design-case-next-dialog');
  await tapButton(page, 'Cancel');
  await setFaults(page, { databaseWrite: 'error' });
  await scrollToHeading(page, 'Keep your design');
  await tapButton(page, 'Save as a case');
  await captureScreen('design-case-save-failed');
  await setFaults(page, {});
  await tapButton(page, 'Save as a case');
  await captureScreen('design-case-saved');
});

test('a requested class', async ({ page, captureScreen }) => {
  await openDesignCase(page);
  await tapOption(page, 'Class III');
  await tapButton(page, 'Start');
  await captureScreen('design-case-modifications');
});

test('a blank Class IV design whose results are not stored', async ({ page, captureScreen }) => {
  await openDesignCase(page);
  await tapOption(page, 'Class IV');
  await tapButton(page, 'Start');
  await captureScreen('design-case-class-4');
  await tapButton(page, 'Continue to design');
  await setFaults(page, { databaseWrite: 'error' });
  await submitDesign(page);
  await captureScreen('design-case-results-blank');
});
