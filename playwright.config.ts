import { defineConfig } from '@playwright/test';

import type { CaptureOptions } from './e2e/helpers/fixtures';
import { previewConfig, VIEWPORTS } from './e2e/helpers/previewConfig';

const COLOR_SCHEMES = ['light', 'dark'] as const;

// With reduced motion, a capture never shows a transition in progress.
const contextOptions = { reducedMotion: 'reduce' } as const;

const screenshotProjects = COLOR_SCHEMES.flatMap((colorScheme) =>
  Object.entries(VIEWPORTS).map(([viewportName, viewport]) => ({
    name: `${colorScheme}-${viewportName}`,
    testDir: 'e2e/screenshots',
    use: {
      colorScheme,
      viewport,
      contextOptions,
      deviceScaleFactor: viewport === VIEWPORTS.tablet ? 1 : 2,
    },
  })),
);

export default defineConfig<CaptureOptions>({
  ...previewConfig,
  fullyParallel: true,
  workers: process.env.CI ? 2 : '50%',
  projects: [
    {
      name: 'flows',
      testDir: 'e2e',
      testIgnore: 'screenshots/**',
      use: { screenshot: 'only-on-failure' },
    },
    {
      name: 'accessibility',
      testDir: 'e2e/screenshots',
      use: { captureMode: 'accessibility', contextOptions },
    },
    ...screenshotProjects,
  ],
});
