import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import { chromiumLaunchOptions } from './chromium';

const previewAddress = `127.0.0.1:${process.env.PREVIEW_PORT ?? 8090}`;

export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../artifacts/screenshots');

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

/** Serves the output of `npm run preview:export` to Chromium, emulating a touch phone. */
export const previewConfig = {
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://${previewAddress}`,
    launchOptions: chromiumLaunchOptions,
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
  },
  webServer: {
    command: `npx serve dev/dist --single --no-clipboard --no-port-switching --listen tcp://${previewAddress}`,
    cwd: path.resolve(__dirname, '../..'),
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://${previewAddress}`,
  },
} satisfies PlaywrightTestConfig;
