import { createDesign } from '../../src/domain';
import { buildBlankDesign, buildDesign } from '../../tests/helpers/designBuilders';
import {
  buildExampleCases,
  expect,
  getCenterPoint,
  launchApp,
  setFaults,
  startTouch,
  tapButton,
  tapTooth,
  test,
} from '../helpers';

const UNUSUAL_CASES = [
  { name: 'حالة ١', design: createDesign('maxillary') },
  { name: '下顎 症例 🦷', design: buildBlankDesign({ arch: 'mandibular', remaining: [] }) },
  { name: 'Damaged case', design: createDesign('maxillary'), isUnreadable: true },
  {
    name: 'Prosthodontics practical, second attempt with the lone molar',
    design: buildDesign({ missing: [16, 17, 14, 12, 22, 24, 26] }),
  },
];

test('empty list and New case sheet', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true, faults: { databaseWrite: 'error' } });
  await expect(page.getByText('No cases yet')).toBeVisible();
  await captureScreen('cases-empty');

  await tapButton(page, 'New case');
  await captureScreen('cases-new');

  await tapButton(page, 'Create case');
  await captureScreen('cases-new-invalid-name');

  await page.getByLabel('Case name').fill('Free-end saddles');
  await page.getByRole('radio', { name: 'Mandibular' }).tap();
  await tapButton(page, 'Create case');
  await captureScreen('cases-new-save-error');
});

test('case limit', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true, cases: buildExampleCases(500) });
  await tapButton(page, 'New case');
  await page.getByLabel('Case name').fill('One more');
  await tapButton(page, 'Create case');
  await expect(page.getByText('Delete old cases to save more.')).toBeVisible();
  await captureScreen('cases-limit');
});

test('list, search and case actions', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true, cases: buildExampleCases() });
  const row = page.getByRole('button', { name: /^Free-end saddles,/ });
  await expect(row.locator('svg').first()).toBeVisible();
  await captureScreen('cases-list');

  const touch = await startTouch(page, await getCenterPoint(row));
  await touch.moveBy({ x: -120, y: 0 });
  await captureScreen('cases-swipe');
  await touch.release();
  await captureScreen('cases-delete-confirmation');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Options for Free-end saddles');
  await captureScreen('cases-menu');

  await tapButton(page, 'Rename');
  await page.getByLabel('Case name').fill('Two free ends');
  await captureScreen('cases-rename');

  await tapButton(page, 'Close');
  await captureScreen('cases-discard-confirmation');
  await tapButton(page, 'Discard');
  await expect(page.getByLabel('Case name')).toBeHidden();

  await page.getByRole('searchbox').fill('torus');
  await captureScreen('cases-no-results');
});

test('unusual and unreadable cases', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true, cases: UNUSUAL_CASES });
  await expect(page.getByText('Unreadable')).toBeVisible();
  await captureScreen('cases-unusual');

  await tapButton(page, /^Damaged case,/);
  await captureScreen('case-unreadable');
});

test('unknown case', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true, initialUrl: '/case/unknown' });
  await expect(page.getByText('Case not found')).toBeVisible();
  await captureScreen('case-not-found');
});

test('failed writes', async ({ page, captureScreen }) => {
  await launchApp(page, {
    disclaimerAccepted: true,
    cases: buildExampleCases(),
    faults: { databaseWrite: 'error' },
  });
  await tapButton(page, /^Clinic seminar 4,/);
  await tapTooth(page, 11);
  await tapButton(page, 'Back');
  await expect(page.getByText('Unsaved changes')).toBeVisible();
  await captureScreen('cases-save-error');

  await tapButton(page, 'Options for Clinic seminar 4');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete case');
  await captureScreen('cases-delete-error');
});

test('pending list', async ({ page, captureScreen }) => {
  await launchApp(page);
  await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible();
  await setFaults(page, { databaseRead: 'pending' });
  await tapButton(page, 'I understand');
  await expect(page.getByText('Loading cases')).toBeVisible();
  await captureScreen('cases-loading');
});

test('failed and pending reads', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true, cases: buildExampleCases(2) });
  await tapButton(page, 'Options for Clinic seminar 4');
  await setFaults(page, { databaseRead: 'error' });
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete case');
  await expect(page.getByText('Case deleted.')).toBeVisible();
  await expect(page.getByText('Case deleted.')).toBeHidden();
  await captureScreen('cases-read-error');

  await setFaults(page, {});
  await tapButton(page, 'Retry');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await setFaults(page, { databaseRead: 'error' });
  await tapButton(page, /^Free-end saddles,/);
  await captureScreen('case-read-error');

  await tapButton(page, 'Back');
  await setFaults(page, { databaseRead: 'pending' });
  await tapButton(page, /^Free-end saddles,/);
  await captureScreen('case-loading');
});
