import { AccessibilityInfo } from 'react-native';

import { createDesign } from '../../src/domain';
import { buildBlankDesign, buildDesign } from '../helpers/designBuilders';
import {
  getToothElement,
  getToothState,
  performToothAction,
  pressControl,
  renderDesigner,
} from '../helpers/designer';

it('toggles a tooth and announces the new class', async () => {
  await renderDesigner(createDesign('mandibular'));
  await performToothAction(36, 'activate');
  expect(getToothState(36)).toBe('missing');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Class III, 0 modifications',
  );
});

it('offers an action for each free surface, each component and the undercut', async () => {
  await renderDesigner(buildDesign({ missing: [36] }));
  await pressControl('radio', 'Rest');
  const actions: { name: string }[] = getToothElement(35).props.accessibilityActions;
  expect(actions.map(({ name }) => name)).toEqual([
    'activate',
    'Add: Mesial rest',
    'Edit: Akers on 35',
    'Edit: Distal rest on 35',
    'Edit: Distal minor connector on 35',
    'Set the undercut',
  ]);
});

it('places a rest on a chosen surface', async () => {
  await renderDesigner(buildBlankDesign({ missing: [36] }));
  await pressControl('radio', 'Rest');
  await performToothAction(35, 'Add: Distal rest');
  expect(getToothState(35)).toBe('present, Distal rest, Distal minor connector');
});

it('edits a component', async () => {
  await renderDesigner(buildDesign({ missing: [36] }));
  await performToothAction(35, 'Edit: Akers on 35');
  await pressControl('radio', 'Combination');
  expect(getToothState(35)).toBe('present, Combination, Distal rest, Distal minor connector');
});

it('announces a refusal', async () => {
  await renderDesigner(buildBlankDesign({ missing: [36] }));
  await pressControl('radio', 'Meshwork');
  await performToothAction(35, 'activate');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '35 is present. Meshwork goes over a space.',
  );
});
