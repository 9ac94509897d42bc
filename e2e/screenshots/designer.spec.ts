import { createDesign } from '../../src/domain';
import {
  buildAddEdit,
  buildBlankDesign,
  buildDesign,
  buildRemoveEdit,
} from '../../tests/helpers/designBuilders';
import {
  launchDesigner,
  longPressTooth,
  setFaults,
  tapArchCenter,
  tapButton,
  tapOption,
  tapTooth,
  test,
} from '../helpers';

const MAXILLARY_DESIGN = buildDesign({
  missing: [18, 16, 15, 25, 26, 27, 28],
  replaced: [27],
  undercuts: { 17: 'DB', 14: 'MB', 24: 'MB' },
});

const FLAWED_DESIGN = buildDesign(
  { missing: [36, 37, 46, 47], undercuts: { 45: 'MB' } },
  buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
);

test('both molar options', async ({ page, captureScreen }) => {
  await launchDesigner(page, buildDesign({ missing: [37, 46, 47] }));
  await captureScreen('designer-molar-options-mixed');
});

test('Teeth tool', async ({ page, captureScreen }) => {
  await launchDesigner(page, createDesign('mandibular'));
  await captureScreen('designer-new');
  await tapButton(page, 'Auto framework');
  await captureScreen('designer-no-space');
  for (const fdiNumber of [36, 37, 46, 47]) await tapTooth(page, fdiNumber);
  await captureScreen('designer-molar-options');
  await tapButton(page, 'Why?');
  await captureScreen('designer-why');
  await tapButton(page, 'Close');
  await tapButton(page, /^Check/);
  await captureScreen('designer-check-empty');
  await tapButton(page, 'Case options');
  await tapButton(page, 'Components');
  await page.getByRole('heading', { name: 'Components', exact: true }).waitFor();
  await captureScreen('designer-components-empty');
});

test('component tools', async ({ page, captureScreen }) => {
  await launchDesigner(page, buildBlankDesign({ missing: [18, 15, 16, 24, 25, 28] }));
  await tapOption(page, 'Rest');
  await tapTooth(page, 14, 'distal');
  await captureScreen('designer-tool-rest');
  await tapOption(page, 'Clasp');
  await captureScreen('designer-tool-clasp');
  await tapOption(page, 'RPI');
  await tapTooth(page, 12);
  await captureScreen('designer-refusal');
  await tapOption(page, 'Major connector');
  await tapOption(page, 'Palatal strap');
  await captureScreen('designer-tool-major-connector');
  await tapOption(page, 'Indirect retainer');
  await captureScreen('designer-tool-indirect-retainer');
  await tapOption(page, 'Minor connector');
  await captureScreen('designer-tool-minor-connector');
  await tapOption(page, 'Meshwork');
  await captureScreen('designer-tool-meshwork');
});

test('component editors', async ({ page, captureScreen }) => {
  await launchDesigner(page, MAXILLARY_DESIGN);
  await captureScreen('designer');
  await tapButton(page, /^Check/);
  await captureScreen('designer-check-passed');
  await longPressTooth(page, 24, 'buccal');
  await captureScreen('designer-editor-clasp');
  await tapTooth(page, 14, 'distal');
  await captureScreen('designer-editor-rest');
  await tapTooth(page, 26);
  await captureScreen('designer-editor-meshwork');
  await tapArchCenter(page, 'maxillary');
  await captureScreen('designer-editor-major-connector');
});

test('design check and undercut editor', async ({ page, captureScreen }) => {
  await launchDesigner(page, FLAWED_DESIGN, 'Free-end saddles');
  await tapButton(page, /^Check/);
  await tapButton(page, 'No indirect retainer, tooth 43');
  await captureScreen('designer-check');
  await tapButton(page, 'Set the undercut on 35');
  await captureScreen('designer-undercut-unset');
  await tapOption(page, 'Mesiobuccal');
  await page.getByText(/Saved$/).waitFor();
  await captureScreen('designer-undercut');
});

test('case options', async ({ page, captureScreen }) => {
  const design = buildDesign({ missing: [35, 36, 45, 46] }, buildAddEdit('rest', 'cingulum', 43));
  await launchDesigner(page, design, 'Second-year prosthodontics seminar with two bounded saddles');
  await longPressTooth(page, 34, 'buccal');
  await captureScreen('designer-editor-unsurveyed');
  await tapButton(page, 'Close');
  await tapButton(page, 'Case options');
  await captureScreen('designer-options');
  await tapButton(page, 'Clear framework');
  await captureScreen('designer-clear-dialog');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Components');
  await page.getByRole('heading', { name: 'Rests' }).waitFor();
  await captureScreen('designer-components');
  await tapButton(page, 'Close');
  await tapButton(page, 'Auto framework');
  await captureScreen('designer-replace-edits');
});

test('trim notice and save failure', async ({ page, captureScreen }) => {
  await launchDesigner(page, FLAWED_DESIGN);
  await tapTooth(page, 35);
  await captureScreen('designer-trim-notice');
  await setFaults(page, { databaseWrite: 'error' });
  await tapTooth(page, 31);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('designer-save-failure');
});

test('undercuts on the lower incisors', async ({ page, captureScreen }) => {
  const design = buildDesign({
    missing: [34, 35, 36, 37, 44, 45, 46, 47],
    undercuts: { 43: 'MB', 42: 'MB', 41: 'MB', 31: 'DB', 32: 'DB', 33: 'MB' },
  });
  await launchDesigner(page, design);
  await page.getByRole('switch', { name: 'Undercuts' }).tap();
  await captureScreen('designer-undercut-overlay');
});

test('complete edentulism', async ({ page, captureScreen }) => {
  await launchDesigner(page, buildBlankDesign({ arch: 'maxillary', remaining: [] }));
  await captureScreen('designer-edentulous');
});
