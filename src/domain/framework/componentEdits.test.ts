import {
  buildAddEdit,
  buildBlankDesign,
  buildComponent,
  buildDesign,
  buildRemoveEdit,
  editDesign,
  summarizeComponents,
} from '../../../tests/helpers/designBuilders';
import { applyEdit } from './applyEdit';

const CLASS_I = { missing: [36, 37, 46, 47], undercuts: { 35: 'MB', 45: 'MB' } } as const;

describe('adding a component', () => {
  it('adds the minor connector that it needs', () => {
    const design = editDesign(buildBlankDesign(CLASS_I), buildAddEdit('rest', 'cingulum', 33));

    expect(summarizeComponents(design, 'minorConnector')).toEqual(['lingual 33']);
  });

  it('marks the framework as edited', () => {
    expect(buildDesign(CLASS_I, buildAddEdit('rest', 'mesial', 34)).frameworkStatus).toBe('edited');
  });

  it('returns the same design when the component is already there', () => {
    const design = buildDesign(CLASS_I);

    expect(editDesign(design, buildAddEdit('clasp', 'rpi', 35))).toBe(design);
  });

  it('replaces the clasp on the same tooth', () => {
    const design = buildDesign(CLASS_I, buildAddEdit('clasp', 'rpa', 35));

    expect(summarizeComponents(design, 'clasp')).toEqual(['rpi 45', 'rpa 35']);
  });

  it('replaces the major connector', () => {
    const design = buildDesign(CLASS_I, buildAddEdit('majorConnector', 'lingualPlate'));

    expect(summarizeComponents(design, 'majorConnector')).toEqual(['lingualPlate']);
  });

  it('does not restore a minor connector that was deleted elsewhere', () => {
    const design = buildDesign(
      CLASS_I,
      buildRemoveEdit('minorConnector', 'mesial', 45),
      buildAddEdit('rest', 'mesial', 34),
    );

    expect(summarizeComponents(design, 'minorConnector')).not.toContain('mesial 45');
  });

  it.each([
    [buildAddEdit('clasp', 'akers', 36), '36 is missing. Only meshwork goes over a space.'],
    [buildAddEdit('rest', 'mesial', 36), '36 is missing. Only meshwork goes over a space.'],
    [buildAddEdit('rest', 'mesial', 38), '38 is a third molar that is not used as an abutment.'],
    [buildAddEdit('rest', 'mesial', 33), '33 has no occlusal surface. It takes a cingulum rest.'],
    [buildAddEdit('rest', 'cingulum', 34), '34 has no cingulum. It takes a mesial or distal rest.'],
    [buildAddEdit('meshwork', 'lattice', 35), '35 is present. Meshwork goes over a space.'],
    [buildAddEdit('majorConnector', 'horseshoe'), 'Horseshoe is for the maxillary arch.'],
    [
      buildAddEdit('clasp', 'embrasure', 35, 36),
      'An embrasure clasp needs two neighbouring back teeth.',
    ],
    [
      buildAddEdit('clasp', 'iBar', 34),
      'A bar clasp starts from a saddle, and 34 is not beside a space.',
    ],
    [buildAddEdit('clasp', 'akers', 34, 35), 'That change is not valid.'],
  ])('refuses %j', (edit, expectedReason) => {
    expect(applyEdit(buildDesign(CLASS_I), edit)._unsafeUnwrapErr().reason).toBe(expectedReason);
  });
});

describe('removing a component', () => {
  it('removes the minor connectors that only it needed', () => {
    const design = buildDesign(
      CLASS_I,
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
    );

    expect(summarizeComponents(design, 'minorConnector')).toEqual([
      'distal 45',
      'mesial 45',
      'distal 35',
      'mesial 35',
    ]);
  });

  it('marks the framework as edited', () => {
    const design = buildDesign(CLASS_I, buildRemoveEdit('majorConnector', 'lingualBar'));

    expect(design.frameworkStatus).toBe('edited');
  });

  it('removes the indirect retainer with the rest that served as it', () => {
    const design = buildDesign(
      { missing: [36, 37, 46, 47, 42] },
      buildRemoveEdit('rest', 'cingulum', 43),
    );

    expect(summarizeComponents(design, 'indirectRetainer')).toEqual(['auxiliaryRest 33']);
  });
});

it('moves the minor connector with a replaced rest', () => {
  const design = editDesign(buildBlankDesign(CLASS_I), buildAddEdit('rest', 'mesial', 35), {
    type: 'replaceComponent',
    component: buildComponent('rest', 'mesial', 35),
    replacement: buildComponent('rest', 'distal', 35),
  });

  expect(summarizeComponents(design, 'minorConnector')).toEqual(['distal 35']);
});
