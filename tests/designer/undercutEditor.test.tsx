import { screen } from '@testing-library/react-native';

import { longPressTooth, pressControl, tapTooth } from '../helpers';
import { buildAddEdit, buildBlankDesign, buildDesign } from '../helpers/designBuilders';
import { CLASS_I_MISSING_TEETH, getToothState, renderDesigner } from '../helpers/designer';

const SURVEYED_DESIGN = buildBlankDesign({ missing: [36], undercuts: { 35: ['MB', 0.5] } });

async function openSurvey(design = SURVEYED_DESIGN) {
  await renderDesigner(design);
  await pressControl('button', 'Survey undercuts');
}

it('updates a generated clasp in an edited design', async () => {
  await openSurvey(
    buildDesign({ missing: CLASS_I_MISSING_TEETH }, buildAddEdit('rest', 'mesial', 34)),
  );
  await pressControl('radio', 'Mesiobuccal');
  expect(screen.getByText('RPI · Best choice')).toBeOnTheScreen();
});

it.each([
  ['Distolingual', 'present, Distolingual undercut, 0.50 mm'],
  ['0.75 mm', 'present, Mesiobuccal undercut, 0.75 mm'],
  ['None', 'present'],
])('records the option %s', async (option, expectedState) => {
  await openSurvey();
  await pressControl('radio', option);
  expect(getToothState(35)).toBe(expectedState);
});

it('steps to the next abutment without closing', async () => {
  await openSurvey();
  await pressControl('button', 'Next abutment');
  expect(screen.getByRole('heading', { name: 'Undercut on 37' })).toBeOnTheScreen();
});

it('moves to any present tooth that is tapped', async () => {
  await openSurvey();
  await tapTooth(46);
  expect(screen.getByRole('heading', { name: 'Undercut on 46' })).toBeOnTheScreen();
});

it('opens on a long press on a bare tooth, and names the clasp for it', async () => {
  await renderDesigner(SURVEYED_DESIGN);
  await longPressTooth(35);
  expect(screen.getByText('If you clasp this tooth: Akers')).toBeOnTheScreen();
});

it('leaves the undercut overlay on', async () => {
  await openSurvey();
  await pressControl('button', 'Close');
  expect(screen.getByRole('switch', { name: 'Undercuts' })).toBeChecked();
});
