import {
  buildAddEdit,
  buildBlankDesign,
  buildDesign,
  buildRemoveEdit,
  buildToggleEdit,
  buildUndercutEdit,
  editDesign,
  summarizeComponents,
} from '../../../tests/helpers/designBuilders';
import { applyEdit } from './applyEdit';

const MANUAL_EDIT = buildAddEdit('majorConnector', 'lingualPlate');

describe('changing a tooth', () => {
  it('adds nothing to a design without a framework', () => {
    const design = editDesign(buildBlankDesign({ missing: [36] }), buildToggleEdit(35));

    expect(design.components).toEqual([]);
  });

  it('regenerates a generated framework', () => {
    const design = buildDesign({ missing: [36] }, buildToggleEdit(35));

    expect(design).toEqual(buildDesign({ missing: [35, 36] }));
  });

  it('regenerates after the arch passes through having no span', () => {
    const design = buildDesign({ missing: [36] }, buildToggleEdit(36), buildToggleEdit(35));

    expect(design).toEqual(buildDesign({ missing: [35] }));
  });

  it('keeps every possible component of an edited design', () => {
    const design = buildDesign({ missing: [36] }, MANUAL_EDIT);

    expect(editDesign(design, buildToggleEdit(41)).components).toEqual(design.components);
  });

  it('reports the components removed from an extracted tooth', () => {
    const result = applyEdit(buildDesign({ missing: [36] }, MANUAL_EDIT), buildToggleEdit(35));

    expect(result._unsafeUnwrap().notice).toBe(
      'Removed the minor connector, rest and clasp on 35.',
    );
  });

  it('names both teeth of a removed embrasure clasp', () => {
    const result = applyEdit(buildDesign({ missing: [36] }, MANUAL_EDIT), buildToggleEdit(46));

    expect(result._unsafeUnwrap().notice).toBe(
      'Removed the minor connector and rest on 46, and the clasp on 47 and 46.',
    );
  });

  it('splits meshwork around a restored tooth', () => {
    const design = buildDesign({ missing: [34, 35, 36] }, MANUAL_EDIT, buildToggleEdit(35));

    expect(summarizeComponents(design, 'meshwork')).toEqual(['lattice 34', 'lattice 36']);
  });

  it('reports trimmed meshwork', () => {
    const result = applyEdit(buildDesign({ missing: [35, 36] }, MANUAL_EDIT), buildToggleEdit(35));

    expect(result._unsafeUnwrap().notice).toBe('Removed the meshwork on 35.');
  });

  it('keeps the other tooth of a bilateral indirect retainer', () => {
    const design = buildDesign({ missing: [36, 37, 46, 47] }, MANUAL_EDIT, buildToggleEdit(43));

    expect(summarizeComponents(design, 'indirectRetainer')).toEqual(['auxiliaryRest 33']);
  });
});

describe('changing an undercut in an edited design', () => {
  it('re-selects a generated clasp', () => {
    const design = buildDesign({ missing: [36, 37] }, MANUAL_EDIT, buildUndercutEdit(35, 'MB'));

    expect(summarizeComponents(design, 'clasp')).toContain('rpi 35');
  });

  it('keeps a manual clasp', () => {
    const design = buildDesign(
      { missing: [36, 37] },
      buildAddEdit('clasp', 'combination', 35),
      buildUndercutEdit(35, 'MB'),
    );

    expect(summarizeComponents(design, 'clasp')).toContain('combination 35');
  });

  it('adds the rest that the new clasp needs', () => {
    const design = buildDesign({ missing: [36] }, MANUAL_EDIT, buildUndercutEdit(35, 'DB'));

    expect(summarizeComponents(design, 'rest')).toContain('mesial 35');
  });

  it('removes the rest that only the previous clasp needed', () => {
    const design = buildDesign(
      { missing: [36], undercuts: { 35: 'DB' } },
      MANUAL_EDIT,
      buildUndercutEdit(35, 'MB'),
    );

    expect(summarizeComponents(design, 'rest')).not.toContain('mesial 35');
  });

  it('moves the rest of a tooth that has become a terminal abutment', () => {
    const design = buildDesign(
      { missing: [36], undercuts: { 35: 'MB' } },
      MANUAL_EDIT,
      buildToggleEdit(37),
      buildUndercutEdit(35, 'DB'),
    );

    expect(summarizeComponents(design, 'rest')).toEqual(['mesial 47', 'distal 46', 'mesial 35']);
  });

  it('does not restore a deleted rest', () => {
    const design = buildDesign(
      { missing: [36, 37] },
      buildRemoveEdit('rest', 'mesial', 35),
      buildUndercutEdit(35, 'MB'),
    );

    expect(summarizeComponents(design, 'rest')).not.toContain('mesial 35');
  });

  it('returns to the embrasure clasp when the undercuts allow it again', () => {
    const design = buildDesign(
      { missing: [36, 37], undercuts: { 46: 'DB', 47: 'DB' } },
      MANUAL_EDIT,
      buildUndercutEdit(46, 'MB'),
    );

    expect(summarizeComponents(design, 'clasp')).toEqual(['embrasure 47 46', 'akers 35']);
  });
});

it('refuses an undercut on a missing tooth', () => {
  const result = applyEdit(buildDesign({ missing: [36] }), buildUndercutEdit(36, 'MB'));

  expect(result._unsafeUnwrapErr().reason).toBe('36 is missing, so it has no undercut.');
});
