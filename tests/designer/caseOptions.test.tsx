import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressControl } from '../helpers';
import { buildAddEdit, buildDesign } from '../helpers/designBuilders';
import { CLASS_I_MISSING_TEETH, renderDesigner } from '../helpers/designer';

async function openCaseOptions(design = buildDesign({ missing: CLASS_I_MISSING_TEETH })) {
  await renderDesigner(design);
  await pressControl('button', 'Case options');
}

it('renames the case', async () => {
  await openCaseOptions();
  await pressControl('button', 'Rename');
  await fireEventAsync.changeText(await screen.findByLabelText('Case name'), 'Mock exam');
  await pressControl('button', 'Save name');
  expect(await screen.findByRole('heading', { name: 'Mock exam' })).toBeOnTheScreen();
});

it('generates a lingual plate when the condition is switched on', async () => {
  await openCaseOptions();
  await pressControl('switch', 'Lingual plate needed');
  await pressControl('button', 'Components');
  expect(await screen.findByRole('button', { name: 'Lingual plate, Generated' })).toBeOnTheScreen();
});

it("opens a component's editor from the component list", async () => {
  await openCaseOptions(buildDesign({ missing: [36] }, buildAddEdit('rest', 'cingulum', 43)));
  await pressControl('button', 'Components');
  await pressControl('button', 'Cingulum rest on 43, Placed by hand');
  expect(await screen.findByRole('heading', { name: 'Cingulum rest on 43' })).toBeOnTheScreen();
});

it('clears the framework after confirmation', async () => {
  await openCaseOptions();
  await pressControl('button', 'Clear framework');
  await pressControl('button', 'Clear');
  expect(
    await screen.findByRole('button', { name: 'Check: Nothing to check yet' }),
  ).toBeOnTheScreen();
});
