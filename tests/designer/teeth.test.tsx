import { screen } from '@testing-library/react-native';

import { createDesign } from '../../src/domain';
import { pressControl, tapArchCenter, tapTooth } from '../helpers';
import { buildAddEdit, buildBlankDesign, buildDesign } from '../helpers/designBuilders';
import { CLASS_I_MISSING_TEETH, getToothState, renderDesigner } from '../helpers/designer';

const EDITED_DESIGN = buildDesign({ missing: [36] }, buildAddEdit('rest', 'cingulum', 43));

describe('Teeth tool', () => {
  it('restores a missing tooth', async () => {
    await renderDesigner(buildBlankDesign({ missing: [36] }));
    await tapTooth(36);
    expect(getToothState(36)).toBe('present');
  });

  it('ignores a tap in the centre of the arch', async () => {
    await renderDesigner(createDesign('maxillary'));
    await tapArchCenter('maxillary');
    expect(screen.getByText('16 of 16 teeth present')).toBeOnTheScreen();
  });

  it('reports the components removed with a tooth of an edited design', async () => {
    await renderDesigner(EDITED_DESIGN);
    await tapTooth(43);
    expect(screen.getByText('Removed the minor connector and rest on 43.')).toBeOnTheScreen();
  });

  it('disables the framework once the last tooth is missing', async () => {
    await renderDesigner(buildDesign({ remaining: [33] }));
    await tapTooth(33);
    expect(screen.getByText('Complete edentulism – not an RPD case')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Auto framework' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Clasp' })).toBeDisabled();
  });
});

describe('Kennedy panel', () => {
  it('names the ignored molars that would change the class', async () => {
    await renderDesigner(buildBlankDesign({ missing: CLASS_I_MISSING_TEETH }));
    expect(screen.getByText('48 and 38 ignored')).toBeOnTheScreen();
  });

  it('counts a second molar after Replace', async () => {
    await renderDesigner(buildBlankDesign({ missing: [37, 46, 47] }));
    await pressControl('switch', 'Replace 37');
    expect(screen.getByRole('heading', { name: 'Class I, 0 modifications' })).toBeOnTheScreen();
  });

  it('counts a third molar after Use as abutment', async () => {
    await renderDesigner(buildBlankDesign({ missing: CLASS_I_MISSING_TEETH }));
    await pressControl('switch', 'Use 38 as abutment');
    expect(screen.getByRole('heading', { name: 'Class II, modification 1' })).toBeOnTheScreen();
  });

  it("applies Applegate's rules in the chosen notation", async () => {
    await renderDesigner(buildBlankDesign({ missing: [36, 37, 45] }), { notation: 'Palmer' });
    await pressControl('button', 'Why?');
    expect(await screen.findByText('Also missing: LR5.')).toBeOnTheScreen();
  });
});

describe('Auto framework', () => {
  it('shows a hint when no tooth is missing', async () => {
    await renderDesigner(createDesign('mandibular'));
    await pressControl('button', 'Auto framework');
    expect(screen.getByText(/^Mark the teeth to replace first/)).toBeOnTheScreen();
  });

  it('regenerates after a change to the teeth', async () => {
    await renderDesigner(buildDesign({ missing: [36] }));
    await tapTooth(35);
    expect(getToothState(34)).toBe('present, Akers, Distal rest, Distal minor connector');
  });

  it('replaces manual edits after confirmation', async () => {
    await renderDesigner(EDITED_DESIGN);
    await pressControl('button', 'Auto framework');
    await pressControl('button', 'Replace');
    expect(getToothState(43)).toBe('present');
  });

  it('keeps manual edits when the confirmation is cancelled', async () => {
    await renderDesigner(EDITED_DESIGN);
    await pressControl('button', 'Auto framework');
    await pressControl('button', 'Keep my edits');
    expect(getToothState(43)).toBe('present, Cingulum rest, Lingual minor connector');
  });
});
