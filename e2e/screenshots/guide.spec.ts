import type { Page } from '@playwright/test';

import { expect, launchApp, test } from '../helpers';

/** The path below /guide, the page's title, and a text further down that a second picture shows. */
const PAGES: [path: string, title: string, lowerText?: string][] = [
  ['', 'Guide', 'Know the parts'],
  ['/classes', 'Kennedy classes'],
  ['/applegate', 'Applegate’s rules'],
  ['/rests', 'Rests'],
  ['/clasps', 'Clasps'],
  ['/major-connectors', 'Major connectors'],
  ['/minor-connectors', 'Minor connectors and meshwork'],
  ['/clasp-choice', 'Choosing a clasp', 'The first choice for each situation'],
  ['/clasp-placement', 'Where to put clasps'],
  ['/clasp/rpi', 'RPI'],
  ['/rest/cingulum', 'Cingulum rest'],
  ['/connector/lingualPlate', 'Lingual plate'],
  ['/rule/extension-rigid-clasp', 'Rigid clasp at a free end'],
  ['/rule/indirect-retainer-missing', 'No indirect retainer'],
  ['/rule/class-4-anterior-support', 'Plan the anterior support'],
  ['/unknown', 'Page not found'],
];

async function launchGuide(page: Page, path: string) {
  await launchApp(page, { disclaimerAccepted: true, initialUrl: `/guide${path}` });
}

async function scrollToText(page: Page, text: string) {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

for (const [path, title, lowerText] of PAGES) {
  const screenName = `guide${path.replaceAll('/', '-')}`;
  test(screenName, async ({ page, captureScreen }) => {
    await launchGuide(page, path);
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await captureScreen(screenName);
    if (lowerText) {
      await scrollToText(page, lowerText);
      await captureScreen(`${screenName}-scrolled`);
    }
  });
}

test('guide-fulcrum-line', async ({ page, captureScreen }) => {
  await launchGuide(page, '/fulcrum-line');
  await expect(page.getByText('The denture is seated')).toBeVisible();
  await captureScreen('guide-fulcrum-seated');
  await page.getByRole('radio', { name: 'Soft pull' }).tap();
  await captureScreen('guide-fulcrum-lifted');
  await page.getByRole('switch', { name: 'Indirect retainer' }).tap();
  await captureScreen('guide-fulcrum-held');
  await page.getByRole('radio', { name: 'Hard pull' }).tap();
  await captureScreen('guide-fulcrum-released');
  await scrollToText(page, 'The same denture from above');
  await captureScreen('guide-fulcrum-scrolled');
});

test('guide-undercut', async ({ page, captureScreen }) => {
  await launchGuide(page, '/undercut');
  await expect(page.getByText('Suits this depth')).toBeVisible();
  await captureScreen('guide-undercut-premolar');
  await page.getByRole('radio', { name: 'Molar 37' }).tap();
  await page.getByRole('radio', { name: '0.75 mm' }).tap();
  await captureScreen('guide-undercut-molar');
});

test('guide-glossary', async ({ page, captureScreen }) => {
  await launchGuide(page, '/glossary');
  await expect(page.getByText('Abutment', { exact: true })).toBeVisible();
  await captureScreen('guide-glossary');
  await page.getByRole('searchbox', { name: 'Search terms' }).fill('veneer');
  await captureScreen('guide-glossary-no-results');
});
