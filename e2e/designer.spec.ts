import type { Page } from '@playwright/test';

import { createDesign } from '../src/domain';
import { lightPalette } from '../src/ui/tokens';
import { CHART_TEST_ID } from '../tests/helpers/chartPoints';
import { buildDesign } from '../tests/helpers/designBuilders';
import {
  createFirstCase,
  expect,
  getCenterPoint,
  launchDesigner,
  longPressTooth,
  openListedCase,
  restartApp,
  tapButton,
  tapOption,
  tapTeeth,
  tapTooth,
  test,
  type Point,
} from './helpers';
import { VIEWPORTS } from './helpers/previewConfig';

/** Half the width of a premolar on the phone viewport. */
const CROWN_RADIUS_PIXELS = 16;
/** From the top edge of a sheet to the centre of its title. */
const SHEET_TITLE_OFFSET_PIXELS = 35;

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

function getTooth(page: Page, fdiNumber: number) {
  return page.getByRole('button', { name: new RegExp(`^${fdiNumber}, `) });
}

async function expectPointOnTooth(page: Page, point: Point, fdiNumber: number) {
  const center = await getCenterPoint(getTooth(page, fdiNumber));
  expect(Math.hypot(point.x - center.x, point.y - center.y)).toBeLessThan(CROWN_RADIUS_PIXELS);
}

function getStrokedPaths(page: Page, color: string) {
  return page.getByTestId(CHART_TEST_ID).locator(`path[stroke="${color}"]`);
}

function readChartPaths(page: Page) {
  return page
    .getByTestId(CHART_TEST_ID)
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
}

async function createClassIFramework(page: Page) {
  await createFirstCase(page, 'Mandibular');
  await tapTeeth(page, [36, 37, 46, 47]);
  await tapButton(page, 'Auto framework');
}

test('acceptance check 2: missing molars on both sides give Class I', async ({ page }) => {
  await createFirstCase(page, 'Mandibular');
  await tapTeeth(page, [36, 37, 46, 47]);
  await expect(getHeading(page, 'Class I, 0 modifications')).toBeVisible();
});

test('acceptance check 3: the left molars and a right premolar give Class II, modification 1', async ({
  page,
}) => {
  await createFirstCase(page, 'Mandibular');
  await tapTeeth(page, [36, 37, 38, 45]);
  await expect(getHeading(page, 'Class II, modification 1')).toBeVisible();
});

test('acceptance check 4: the four maxillary incisors give Class IV', async ({ page }) => {
  await createFirstCase(page, 'Maxillary');
  await tapTeeth(page, [12, 11, 21, 22]);
  await expect(getHeading(page, 'Class IV')).toBeVisible();
});

test('acceptance check 5: Auto framework draws every component and the fulcrum line', async ({
  page,
}) => {
  await createClassIFramework(page);

  const fulcrumLine = await getStrokedPaths(page, lightPalette.fulcrumLine).first().boundingBox();
  const { x, y, width } = fulcrumLine!;
  await expectPointOnTooth(page, { x, y }, 45);
  await expectPointOnTooth(page, { x: x + width, y }, 35);

  await tapButton(page, 'Case options');
  await tapButton(page, 'Components');
  for (const title of [
    'Mesial rest on 35',
    'Akers on 45',
    'Lingual bar',
    'Meshwork over 36–37',
    'Indirect retainer on 43 and 33',
  ]) {
    await expect(page.getByRole('button', { name: `${title}, Generated` })).toBeVisible();
  }
});

test('acceptance check 6: a deleted indirect retainer is an error that highlights its tooth', async ({
  page,
}) => {
  await createClassIFramework(page);
  await longPressTooth(page, 33, 'cingulum');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Check: 1 error, 2 warnings');

  await tapButton(page, 'No indirect retainer, tooth 43');

  const highlight = await getCenterPoint(getStrokedPaths(page, lightPalette.error).first());
  await expectPointOnTooth(page, highlight, 43);
});

test('acceptance check 7: a case keeps its class and components after a restart', async ({
  page,
}) => {
  await createClassIFramework(page);
  await page.getByText('Mandibular · Saved').waitFor();
  const expectedPaths = await readChartPaths(page);

  await restartApp(page);

  await expect(page.getByText('Class I, 0 modifications')).toBeVisible();
  await openListedCase(page);
  expect(await readChartPaths(page)).toEqual(expectedPaths);
});

test('builds a Class II, modification 1 design by hand, from blank to no issues', async ({
  page,
}) => {
  await launchDesigner(page, createDesign('mandibular'));
  await tapTeeth(page, [36, 37, 38, 46]);
  await expect(getHeading(page, 'Class II, modification 1')).toBeVisible();

  await tapButton(page, 'Survey undercuts');
  for (const location of ['Distobuccal', 'Mesiobuccal', 'Mesiobuccal']) {
    await tapOption(page, location);
    await tapButton(page, 'Next abutment');
  }
  await tapButton(page, 'Close');

  await tapOption(page, 'Rest');
  await tapTooth(page, 47, 'mesial');
  await tapTooth(page, 45, 'distal');
  await tapTooth(page, 35, 'mesial');
  await tapOption(page, 'Clasp');
  await tapTeeth(page, [47, 45]);
  await tapOption(page, 'RPI');
  await tapTooth(page, 35);
  await tapOption(page, 'Indirect retainer');
  await tapTooth(page, 43);
  await tapOption(page, 'Major connector');
  await tapOption(page, 'Lingual bar');
  await tapOption(page, 'Meshwork');
  await tapTeeth(page, [46, 36]);
  await tapButton(page, /^Check/);

  await expect(getHeading(page, 'No issues found')).toBeVisible();
});

for (const viewportName of ['small', 'phone'] as const) {
  test.describe(`${viewportName} viewport`, () => {
    test.use({ viewport: VIEWPORTS[viewportName] });

    test('keeps the chart in position through a class change, a tool change and a refusal', async ({
      page,
    }) => {
      await launchDesigner(page, createDesign('mandibular'));
      await tapTooth(page, 38);
      const expectedBox = await page.getByTestId(CHART_TEST_ID).boundingBox();

      await tapTeeth(page, [46, 47]);
      await tapButton(page, 'Auto framework');
      await tapOption(page, 'Clasp');
      await tapTooth(page, 46);
      await page.getByText('46 is missing.').waitFor();

      expect(await page.getByTestId(CHART_TEST_ID).boundingBox()).toEqual(expectedBox);
    });

    test('keeps the lowest tooth above an open sheet', async ({ page }) => {
      await launchDesigner(page, buildDesign({ missing: [36] }));

      await longPressTooth(page, 41, 'buccal');

      const sheetTitle = await getCenterPoint(getHeading(page, 'Undercut on 41'));
      const tooth = await getCenterPoint(getTooth(page, 41));
      expect(sheetTitle.y - tooth.y).toBeGreaterThan(
        SHEET_TITLE_OFFSET_PIXELS + CROWN_RADIUS_PIXELS,
      );
    });
  });
}
