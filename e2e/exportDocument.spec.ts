import type { Page } from '@playwright/test';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { createDesign, type DentalCase, type Notation } from '../src/domain';
import { buildExportDocument } from '../src/features/export/document/buildExportDocument';
import { editedDesignArbitrary, PROPERTY_SEED } from '../tests/helpers/arbitraries';
import {
  buildExportCase,
  CROWDED_DESIGN,
  DESIGN_WITH_FINDINGS,
  LONGEST_CASE_NAME,
  SPECIAL_CASE_NAMES,
  USUAL_DESIGN,
} from '../tests/helpers/exportCases';
import { expect, test } from './helpers';

const DISCLAIMER =
  'For educational use only. Confirm every design with a qualified instructor or dentist before any clinical use.';

const DOCUMENTS: [string, DentalCase, Notation, number][] = [
  ['an empty case', buildExportCase(createDesign('maxillary')), 'FDI', 1],
  ['a usual case', buildExportCase(USUAL_DESIGN), 'FDI', 1],
  ['a case with open findings in Palmer', buildExportCase(DESIGN_WITH_FINDINGS), 'Palmer', 1],
  ['a 60-character name', buildExportCase(DESIGN_WITH_FINDINGS, LONGEST_CASE_NAME), 'FDI', 1],
  ['the most crowded case', buildExportCase(CROWDED_DESIGN), 'Universal', 2],
  ['a name of 60 wide letters', buildExportCase(CROWDED_DESIGN, 'W'.repeat(60)), 'Palmer', 2],
  ['a name of 60 emoji', buildExportCase(CROWDED_DESIGN, '🦷'.repeat(60)), 'Palmer', 2],
];

function loadDocument(page: Page, dentalCase: DentalCase, notation: Notation = 'FDI') {
  return page.setContent(buildExportDocument(dentalCase, notation).html);
}

async function countPrintedPages(page: Page) {
  const pdf = await page.pdf({ format: 'A4' });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** Returns the text of each element that leaves its page's margins or overflows its table cell. */
function findOverflows(page: Page) {
  return page.getByRole('article').evaluateAll((articles) =>
    articles.flatMap((article) => {
      const tolerancePixels = 1;
      const pageBox = article.getBoundingClientRect();
      const { paddingRight, paddingBottom } = getComputedStyle(article);
      const maxRight = pageBox.right - parseFloat(paddingRight) + tolerancePixels;
      const maxBottom = pageBox.bottom - parseFloat(paddingBottom) + tolerancePixels;
      return [...article.querySelectorAll(':scope > *, h1, p, li, th, td, .label')]
        .filter((element) => {
          const { right, bottom } = element.getBoundingClientRect();
          return (
            right > maxRight || bottom > maxBottom || element.scrollWidth > element.clientWidth
          );
        })
        .map((element) => element.textContent);
    }),
  );
}

function createFontFace(fontPath: string, weightRange: string) {
  const font = readFileSync(require.resolve(`@expo-google-fonts/inter/${fontPath}`), 'base64');
  return `@font-face { font-family: Inter; font-weight: ${weightRange}; src: url(data:font/ttf;base64,${font}); }`;
}

/** Inter stands in for the phones' system fonts. It is about 10% wider than Helvetica. */
async function applyWideFont(page: Page) {
  await page.addStyleTag({
    content: `${createFontFace('400Regular/Inter_400Regular.ttf', '400')}
      ${createFontFace('700Bold/Inter_700Bold.ttf', '600 700')}
      body { font-family: Inter !important; }`,
  });
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
}

for (const [description, dentalCase, notation, expectedPageCount] of DOCUMENTS) {
  test.describe(description, () => {
    test.beforeEach(({ page }) => loadDocument(page, dentalCase, notation));

    test(`has a printed page count of ${expectedPageCount}`, async ({ page }) => {
      expect(await countPrintedPages(page)).toBe(expectedPageCount);
    });

    test('has the disclaimer on every page', async ({ page }) => {
      await expect(page.getByRole('article').filter({ hasText: DISCLAIMER })).toHaveCount(
        expectedPageCount,
      );
    });

    test('overflows no page in a wide font', async ({ page }) => {
      await applyWideFont(page);

      expect(await findOverflows(page)).toEqual([]);
    });
  });
}

test('seeded random designs overflow no page in a wide font', async ({ page }) => {
  const designs = fc.sample(editedDesignArbitrary, { seed: PROPERTY_SEED, numRuns: 60 });
  const documents = designs.map((design) => buildExportDocument(buildExportCase(design), 'Palmer'));
  await page.setContent(documents.map(({ html }) => html).join(''));

  await applyWideFont(page);

  expect(await findOverflows(page)).toEqual([]);
});

for (const name of [...SPECIAL_CASE_NAMES, 'Two  spaces']) {
  test(`the name "${name}" appears as typed`, async ({ page }) => {
    await loadDocument(page, buildExportCase(USUAL_DESIGN, name));

    expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(name);
  });
}

test('an Arabic name runs from right to left', async ({ page }) => {
  await loadDocument(page, buildExportCase(USUAL_DESIGN, 'حالة ١'));

  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('direction', 'rtl');
});
