import { act, screen } from '@testing-library/react-native';

import { pressControl, tapTooth } from '../helpers';
import { buildAddEdit, buildDesign } from '../helpers/designBuilders';
import { getToothElement, getToothState, renderDesigner } from '../helpers/designer';

async function undoToothRemoval() {
  await renderDesigner(buildDesign({ missing: [36] }, buildAddEdit('rest', 'cingulum', 43)));
  await tapTooth(43);
  await pressControl('button', 'Undo');
}

it('restores a tooth and its components in one undo step', async () => {
  await undoToothRemoval();
  expect(getToothState(43)).toBe('present, Cingulum rest, Lingual minor connector');
});

it('hides the notice of an undone edit', async () => {
  await undoToothRemoval();
  expect(screen.queryByText(/^Removed/)).toBeNull();
});

it('redoes an undone edit', async () => {
  await undoToothRemoval();
  await pressControl('button', 'Redo');
  expect(getToothState(43)).toBe('missing');
});

it('keeps both of two taps that arrive before the next render', async () => {
  await renderDesigner(buildDesign({ missing: [36] }));
  await act(async () => {
    getToothElement(44).props.onAccessibilityTap();
    getToothElement(45).props.onAccessibilityTap();
  });
  expect([getToothState(44), getToothState(45)]).toEqual([
    'missing, Meshwork',
    'missing, Meshwork',
  ]);
});
