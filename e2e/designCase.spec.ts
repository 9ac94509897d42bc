import { MODEL_PLACEMENTS } from '../tests/helpers/designCaseFixtures';
import { expect, restartApp, tapButton, tapOption, test } from './helpers';
import { applyPlacements, openDesignCase, submitDesign } from './helpers/designCase';

test('a design built by touch earns full marks and is kept as a case', async ({ page }) => {
  await openDesignCase(page);
  await tapButton(page, 'Start');
  await expect(page.getByRole('heading', { name: 'Which Kennedy class?' })).toBeVisible();
  await tapOption(page, 'Class I');
  await tapButton(page, 'Continue to design');
  await applyPlacements(page, MODEL_PLACEMENTS);

  await submitDesign(page);
  await expect(page.getByRole('img', { name: 'Score: 12 of 12' })).toBeVisible();

  await tapButton(page, 'Export PDF');
  await expect(page.getByRole('heading', { name: 'Export PDF' })).toBeVisible();

  await restartApp(page);
  await expect(page.getByRole('button', { name: /^Design a Case: Class I,/ })).toHaveCount(1);
});
