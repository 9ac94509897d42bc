import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromiumLaunchOptions } from '../e2e/helpers/chromium';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const IMAGE_SIZE_PX = 1024;

const SHADOW_STYLE = 'filter: drop-shadow(0 12px 14px rgb(3 38 42 / 0.35));';
/** Keeps the artwork inside the 66 dp circle that every launcher mask shows of a 108 dp layer. */
const SAFE_ZONE_STYLE = 'transform: scale(0.64);';

function createLayer(svgName: string, style = ''): string {
  const svgBase64 = readFileSync(path.join(ASSET_DIRECTORY, `${svgName}.svg`), 'base64');
  const layerStyle = `position: fixed; inset: 0; width: 100%; ${style}`;
  return `<img src="data:image/svg+xml;base64,${svgBase64}" style="${layerStyle}">`;
}

const LAYERS_BY_IMAGE_NAME = {
  icon: [createLayer('background'), createLayer('logo', SHADOW_STYLE)],
  // iOS supplies the background of a dark icon.
  'icon-dark': [createLayer('logo')],
  'adaptive-background': [createLayer('background')],
  'adaptive-foreground': [createLayer('logo', SAFE_ZONE_STYLE + SHADOW_STYLE)],
  'adaptive-monochrome': [createLayer('logo', `${SAFE_ZONE_STYLE} filter: brightness(0);`)],
  // Android masks a splash image to a circle. The disc suits the light and the dark background.
  splash: [
    createLayer('background', 'border-radius: 50%;'),
    createLayer('logo', `transform: scale(0.92); ${SHADOW_STYLE}`),
  ],
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [imageName, layers] of Object.entries(LAYERS_BY_IMAGE_NAME)) {
    await page.setContent(layers.join(''));
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${imageName}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
