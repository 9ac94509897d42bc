import { screen } from '@testing-library/react-native';

import type { Design } from '../../src/domain';
import { pressControl } from '../helpers';
import {
  buildAddEdit,
  buildBlankDesign,
  buildDesign,
  buildRemoveEdit,
  editDesign,
} from '../helpers/designBuilders';
import {
  CLASS_I_MISSING_TEETH,
  getToothElement,
  getToothState,
  renderDesigner,
} from '../helpers/designer';

const DESIGN_WITHOUT_INDIRECT_RETAINER = buildDesign(
  { missing: CLASS_I_MISSING_TEETH, undercuts: { 35: 'MB', 45: 'MB' } },
  buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
);

async function openCheck(design: Design) {
  const app = await renderDesigner(design);
  await pressControl('button', /^Check/);
  return app;
}

it('has nothing to check without a framework', async () => {
  await openCheck(buildBlankDesign({ missing: [36] }));
  expect(screen.getByRole('heading', { name: 'Nothing to check yet' })).toBeOnTheScreen();
});

it('reports no issues after the last fix', async () => {
  await openCheck(DESIGN_WITHOUT_INDIRECT_RETAINER);
  await pressControl('button', 'Add an indirect retainer on 43 and 33');
  expect(screen.getByRole('heading', { name: 'No issues found' })).toBeOnTheScreen();
});

it('undoes a fix in one step', async () => {
  await openCheck(DESIGN_WITHOUT_INDIRECT_RETAINER);
  await pressControl('button', 'Add an indirect retainer on 43 and 33');
  await pressControl('button', 'Undo');
  expect(getToothState(43)).toBe('present');
});

it("does not apply the next finding's fix on a double tap", async () => {
  await openCheck(
    editDesign(buildBlankDesign({ missing: [36] }), buildAddEdit('rest', 'mesial', 37)),
  );
  await pressControl('button', /^Add a lingual bar/);
  await pressControl('button', /^Add meshwork/);
  expect(getToothState(36)).toBe('missing');
});

it('opens the undercut editor for a fix that needs input', async () => {
  await openCheck(buildDesign({ missing: CLASS_I_MISSING_TEETH }));
  await pressControl('button', 'Set the undercut on 35');
  expect(screen.getByRole('heading', { name: 'Undercut on 35' })).toBeOnTheScreen();
});

it("keeps the selected finding's tooth and fix on screen after it closes", async () => {
  await openCheck(DESIGN_WITHOUT_INDIRECT_RETAINER);
  await pressControl('button', 'No indirect retainer, tooth 43');
  await pressControl('button', 'Close');
  expect(getToothElement(43)).toBeSelected();
  expect(screen.getByText('Add an indirect retainer on 43 and 33.')).toBeOnTheScreen();
});

it('links a finding to its guide page', async () => {
  const app = await openCheck(DESIGN_WITHOUT_INDIRECT_RETAINER);
  await pressControl('button', 'Learn more: No indirect retainer');
  expect(app.getPathname()).toBe('/guide/rule/indirect-retainer-missing');
});
