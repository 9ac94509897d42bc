import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import path from 'node:path';

import { listUndersizedControls } from './controlSizes';
import { SCREENSHOT_DIRECTORY } from './previewConfig';

/** Covers layout callbacks and the release of the pressed state after the last tap. */
const CAPTURE_DELAY_MS = 250;

export interface CaptureOptions {
  captureMode: 'screenshot' | 'accessibility';
}

interface Fixtures {
  pageErrorGuard: void;
  /** Writes `<name>.png`, or in the accessibility project runs axe-core on the same state. */
  captureScreen: (name: string) => Promise<void>;
}

/** Runs in the page. `reportError` fails the test even if the caller catches the error. */
function forbidNetworkApis(): void {
  for (const apiName of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Reflect.set(window, apiName, function rejectNetworkCall(): never {
      const error = new Error(`${apiName} was called, but the app must not use the network.`);
      reportError(error);
      throw error;
    });
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // The export preview is a sandboxed frame without scripts, in which axe-core cannot run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

export const test = baseTest.extend<CaptureOptions & Fixtures>({
  captureMode: ['screenshot', { option: true }],

  pageErrorGuard: [
    async ({ page }, runTest) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      await page.addInitScript(forbidNetworkApis);
      await runTest();
      expect(pageErrors, 'uncaught errors and network calls').toEqual([]);
    },
    { auto: true },
  ],

  captureScreen: async ({ page, captureMode }, runTest, { project }) => {
    await runTest(async (name) => {
      await page.waitForTimeout(CAPTURE_DELAY_MS);
      if (captureMode === 'accessibility') {
        expect.soft(await findSeriousViolations(page), `violations on ${name}`).toEqual([]);
        expect.soft(await listUndersizedControls(page), `small controls on ${name}`).toEqual([]);
      } else {
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`),
        });
      }
    });
  },
});
