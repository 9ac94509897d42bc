import { screen } from '@testing-library/react-native';

import { longPressTooth, pressControl, tapTooth } from '../helpers';
import { buildDesign } from '../helpers/designBuilders';
import { CLASS_I_MISSING_TEETH, getToothState, renderDesigner } from '../helpers/designer';

const DESIGN = buildDesign({ missing: CLASS_I_MISSING_TEETH, undercuts: { 35: 'MB' } });

it('opens on a long press', async () => {
  await renderDesigner(DESIGN);
  await longPressTooth(35, 'buccal');

  expect(screen.getByText('RPI · Best choice')).toBeOnTheScreen();
});

it('names the acceptable alternatives', async () => {
  await renderDesigner(DESIGN);
  await longPressTooth(35, 'buccal');

  expect(screen.getByText('Also acceptable: Combination, RPA and I-bar.')).toBeOnTheScreen();
});

it('changes the clasp type, also to an unsuitable one', async () => {
  await renderDesigner(DESIGN);
  await longPressTooth(35, 'buccal');
  await pressControl('radio', 'Akers, Not suitable');
  expect(screen.getByRole('heading', { name: 'Akers on 35' })).toBeOnTheScreen();
});

it('moves a rest to the other surface', async () => {
  await renderDesigner(DESIGN);
  await longPressTooth(35, 'mesial');
  await pressControl('radio', /^Distal rest/);
  expect(screen.getByRole('heading', { name: 'Distal rest on 35' })).toBeOnTheScreen();
});

it('updates after an undo while it is open', async () => {
  await renderDesigner(DESIGN);
  await longPressTooth(35, 'buccal');
  await pressControl('radio', 'RPA, Acceptable');
  await pressControl('button', 'Undo');
  expect(screen.getByRole('heading', { name: 'RPI on 35' })).toBeOnTheScreen();
});

it('returns from the undercut editor with the regenerated clasp', async () => {
  await renderDesigner(DESIGN);
  await longPressTooth(45, 'buccal');
  await pressControl('button', 'Set the undercut');
  await pressControl('radio', 'Mesiobuccal');
  await pressControl('button', 'Close');
  expect(screen.getByRole('heading', { name: 'RPI on 45' })).toBeOnTheScreen();
});

it('closes on a tap on a bare tooth, without applying the tool', async () => {
  await renderDesigner(DESIGN);
  await longPressTooth(36);
  await tapTooth(41, 'buccal');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  expect(getToothState(41)).toBe('present');
});
