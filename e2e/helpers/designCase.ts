import type { Page } from '@playwright/test';

import { DESIGN_CASE_SEED, type Placement } from '../../tests/helpers/designCaseFixtures';
import { launchApp } from './app';
import { tapTooth } from './chart';
import { tapButton, tapOption } from './controls';

export async function openDesignCase(page: Page): Promise<void> {
  await launchApp(page, {
    disclaimerAccepted: true,
    seed: DESIGN_CASE_SEED,
    initialUrl: '/practice',
  });
  await tapButton(page, 'Design a Case');
}

export async function applyPlacements(page: Page, placements: readonly Placement[]): Promise<void> {
  for (const { options, fdiNumbers } of placements) {
    for (const option of options) await tapOption(page, option);
    for (const fdiNumber of fdiNumbers) await tapTooth(page, fdiNumber, 'mesial');
  }
}

export async function submitDesign(page: Page): Promise<void> {
  await tapButton(page, 'Submit design');
  await tapButton(page, 'Submit');
}
