import { createDesign } from '../../src/domain';
import { pressControl, recordAnnouncements } from '../helpers';
import { buildAddEdit, buildBlankDesign, buildDesign } from '../helpers/designBuilders';
import {
  getToothElement,
  getToothState,
  performToothAction,
  renderDesigner,
} from '../helpers/designer';

it('toggles a tooth', async () => {
  await renderDesigner(createDesign('mandibular'));
  await performToothAction(36, 'activate');
  expect(getToothState(36)).toBe('missing');
});

it('announces the new class', async () => {
  await renderDesigner(createDesign('mandibular'));
  const announcements = await recordAnnouncements(() => performToothAction(36, 'activate'));
  expect(announcements).toEqual(['Class III, 0 modifications']);
});

it('announces the trim notice and the new class of one tap together', async () => {
  await renderDesigner(buildDesign({ missing: [36] }, buildAddEdit('rest', 'cingulum', 43)));
  const announcements = await recordAnnouncements(() => performToothAction(43, 'activate'));
  expect(announcements).toEqual([
    expect.stringMatching(/^Removed .+\. Class III, modification 1$/),
  ]);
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
  const announcements = await recordAnnouncements(() => performToothAction(35, 'activate'));
  expect(announcements).toEqual(['35 is present. Meshwork goes over a space.']);
});
