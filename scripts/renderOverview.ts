import { chromium } from '@playwright/test';
import { range } from 'es-toolkit/math';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromiumLaunchOptions } from '../e2e/helpers/chromium';
import { SCREENSHOT_DIRECTORY, VIEWPORTS } from '../e2e/helpers/previewConfig';
import { darkPalette, lightPalette } from '../src/ui/tokens';

const OUTPUT_PATH = path.resolve(__dirname, '../docs/images/overview.png');
const IMAGE_SIZE_PX = { width: 1800, height: 956 };
/** Quantizing each channel to this many levels shrinks the PNG without visible banding. */
const CHANNEL_LEVEL_COUNT = 64;
const PALETTES = { light: lightPalette, dark: darkPalette };

interface Screenshot {
  name: string;
  colorScheme: keyof typeof PALETTES;
}

const SCREENSHOTS: readonly Screenshot[] = [
  { name: 'designer', colorScheme: 'light' },
  { name: 'designer-check', colorScheme: 'light' },
  { name: 'practice-clasp-correct', colorScheme: 'light' },
  { name: 'designer-undercut', colorScheme: 'dark' },
];

// The padding stands for the status bar.
const STYLESHEET = `
  body {
    display: flex;
    align-items: center;
    justify-content: space-evenly;
    height: 100vh;
    margin: 0;
    background: #dedcd6;
  }
  img {
    width: ${VIEWPORTS.phone.width}px;
    padding-top: 16px;
    border-radius: 36px;
    filter: url(#quantize);
  }
`;

function createQuantizationFilter(): string {
  const levels = range(CHANNEL_LEVEL_COUNT).map((level) => level / (CHANNEL_LEVEL_COUNT - 1));
  const transferFunctions = ['R', 'G', 'B'].map(
    (channel) => `<feFunc${channel} type="discrete" tableValues="${levels.join(' ')}"/>`,
  );
  return `<svg style="position: absolute"><filter id="quantize" color-interpolation-filters="sRGB">
    <feComponentTransfer>${transferFunctions.join('')}</feComponentTransfer>
  </filter></svg>`;
}

function createPhoneFrame({ name, colorScheme }: Screenshot): string {
  const { background } = PALETTES[colorScheme];
  const screenshotPath = path.join(SCREENSHOT_DIRECTORY, `${colorScheme}-phone`, `${name}.png`);
  const source = `data:image/png;base64,${readFileSync(screenshotPath, 'base64')}`;
  return `<img src="${source}" style="background: ${background}">`;
}

async function renderOverview(): Promise<void> {
  const frames = SCREENSHOTS.map(createPhoneFrame);
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage({ viewport: IMAGE_SIZE_PX });
  await page.setContent(
    `<style>${STYLESHEET}</style>${createQuantizationFilter()}${frames.join('')}`,
  );
  await page.screenshot({ path: OUTPUT_PATH });
  await browser.close();
}

void renderOverview();
