import type { Page } from '@playwright/test';

import type { Faults, Scenario } from '../../dev/scenario';

/** Storing a scenario of 500 cases takes longer than the default action timeout. */
const LAUNCH_TIMEOUT_MS = 120_000;

interface LaunchOptions extends Scenario {
  readonly initialUrl?: string;
}

/** Loads the app on its stored data, waits for its fonts, and then cuts the network. */
export async function restartApp(page: Page, initialUrl = '/'): Promise<void> {
  await page.context().setOffline(false);
  await page.goto(initialUrl);
  await page.waitForFunction(() => window.previewState && document.fonts.size > 0, null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  await page.context().setOffline(true);
}

/** Starts the app offline. Without options, this is a fresh install with a random seed of 1. */
export async function launchApp(
  page: Page,
  { initialUrl, ...scenario }: LaunchOptions = {},
): Promise<{ caseIds: string[] }> {
  const initScript = await page.addInitScript((initialScenario) => {
    window.previewScenario = { seed: 1, ...initialScenario };
  }, scenario);
  await restartApp(page, initialUrl);
  await initScript.dispose();
  return page.evaluate(() => ({ caseIds: window.previewState!.caseIds }));
}

/** Replaces the active faults. Pass `{}` to make every operation succeed again. */
export async function setFaults(page: Page, faults: Faults): Promise<void> {
  await page.evaluate((activeFaults) => {
    window.previewState!.faults = activeFaults;
  }, faults);
}
