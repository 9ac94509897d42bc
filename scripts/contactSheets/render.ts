// Usage: npm run contact-sheets -- [name pattern, such as "clasps-dark"]

import { chromium } from '@playwright/test';
import { chunk } from 'es-toolkit/array';

import { chromiumLaunchOptions } from '../../e2e/helpers/chromium';
import { buildScene, getCloseUpViewBox, renderSceneToSvg } from '../../src/chart/scene';
import { darkPalette, lightPalette, type Palette } from '../../src/ui/tokens';
import { SHEETS, type Cell } from './sheets';

const OUTPUT_DIRECTORY = 'artifacts/contact-sheets';
const PALETTES = { light: lightPalette, dark: darkPalette };
const COLUMN_COUNT = 4;
const CELLS_PER_PAGE = 12;
const PAGE_WIDTH_PIXELS = 2800;
const CLOSE_UP_ASPECT_RATIO = 1.15;

function renderCell({ caption, design, closeUpPositions }: Cell, palette: Palette, index: number) {
  const { dentition, components } = design;
  const scene = buildScene(dentition, components, {
    notation: closeUpPositions ? undefined : 'FDI',
    showUndercuts: true,
  });
  const viewBox =
    closeUpPositions && getCloseUpViewBox(dentition.arch, closeUpPositions, CLOSE_UP_ASPECT_RATIO);
  return `<div>${renderSceneToSvg(scene, { palette, idPrefix: `cell${index}`, viewBox })}${caption}</div>`;
}

function renderPage(cells: readonly Cell[], palette: Palette) {
  return `<body style="display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, 1fr); gap: 12px;
    font: 22px sans-serif; text-align: center; background: ${palette.surface}; color: ${palette.text}">
    ${cells.map((cell, index) => renderCell(cell, palette, index)).join('')}</body>`;
}

async function renderSheets(namePattern: string) {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage({ viewport: { width: PAGE_WIDTH_PIXELS, height: 600 } });
  for (const [sheetName, listCells] of Object.entries(SHEETS)) {
    for (const [paletteName, palette] of Object.entries(PALETTES)) {
      const name = `${sheetName}-${paletteName}`;
      if (!new RegExp(namePattern).test(name)) continue;
      for (const [pageIndex, cells] of chunk(listCells(), CELLS_PER_PAGE).entries()) {
        const path = `${OUTPUT_DIRECTORY}/${name}-${pageIndex + 1}.png`;
        await page.setContent(renderPage(cells, palette));
        await page.screenshot({ path, fullPage: true });
        console.log(path);
      }
    }
  }
  await browser.close();
}

void renderSheets(process.argv[2] ?? '');
