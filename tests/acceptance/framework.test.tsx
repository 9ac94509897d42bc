import { screen } from '@testing-library/react-native';

import { advanceTime, longPressTooth, pressControl } from '../helpers';
import {
  AUTOSAVE_DELAY_MS,
  CLASS_I_MISSING_TEETH,
  createFirstCase,
  getToothElement,
  openListedCase,
  tapTeeth,
} from '../helpers/designer';

const CLASS_I_COMPONENTS = [
  'Mesial rest on 45',
  'Mesial rest on 35',
  'Akers on 45',
  'Akers on 35',
  'Indirect retainer on 43 and 33',
  'Lingual bar',
  'Distal minor connector on 45',
  'Mesial minor connector on 45',
  'Lingual minor connector on 43',
  'Lingual minor connector on 33',
  'Distal minor connector on 35',
  'Mesial minor connector on 35',
  'Meshwork over 46–47',
  'Meshwork over 36–37',
].map((title) => `${title}, Generated`);

async function createClassIFramework() {
  const app = await createFirstCase('Mandibular');
  await tapTeeth(CLASS_I_MISSING_TEETH);
  await pressControl('button', 'Auto framework');
  return app;
}

async function readComponentList() {
  await pressControl('button', 'Case options');
  await pressControl('button', 'Components');
  const rows = await screen.findAllByLabelText(/, (Generated|Placed by hand)$/);
  return rows.map((row) => row.props.accessibilityLabel);
}

it('acceptance check 5: Auto framework adds rests, clasps, a lingual bar, meshwork and an indirect retainer', async () => {
  await createClassIFramework();

  expect(await readComponentList()).toEqual(CLASS_I_COMPONENTS);
});

it('acceptance check 5: the fulcrum line joins both distal abutments', async () => {
  await createClassIFramework();

  expect(
    screen.getAllByLabelText(/on the fulcrum line/).map((tooth) => tooth.props['aria-label']),
  ).toEqual([expect.stringMatching(/^45, /), expect.stringMatching(/^35, /)]);
});

it('acceptance check 6: a deleted indirect retainer is an error that highlights its tooth', async () => {
  await createClassIFramework();
  await longPressTooth(33, 'cingulum');
  await pressControl('button', 'Delete');
  await pressControl('button', 'Check: 1 error, 2 warnings');

  await pressControl('button', 'No indirect retainer, tooth 43');

  expect(screen.getByRole('heading', { name: '1 error' })).toBeOnTheScreen();
  expect(getToothElement(43)).toBeSelected();
});

it('acceptance check 7: a case keeps its class and components after a force-quit', async () => {
  const app = await createClassIFramework();
  await advanceTime(AUTOSAVE_DELAY_MS);
  await screen.findByText('Mandibular · Saved');

  await app.restartApp();

  expect(await screen.findByText('Class I, 0 modifications')).toBeOnTheScreen();
  await openListedCase();
  expect(await readComponentList()).toEqual(CLASS_I_COMPONENTS);
});
