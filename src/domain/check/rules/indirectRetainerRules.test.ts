import {
  LOWER_CLASS_I,
  summarizeFindings,
  UPPER_CLASS_III,
  UPPER_CLASS_IV,
} from '../../../../tests/helpers/checkFixtures';
import {
  buildAddEdit,
  buildDesign,
  buildRemoveEdit,
} from '../../../../tests/helpers/designBuilders';

describe('indirect-retainer-missing', () => {
  it('names the first tooth that should carry it', () => {
    const design = buildDesign(
      LOWER_CLASS_I,
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
    );

    expect(summarizeFindings(design)).toEqual(['error indirect-retainer-missing 43']);
  });

  it('reports a rest less than 5 mm in front of the line', () => {
    const design = buildDesign(
      LOWER_CLASS_I,
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
      buildAddEdit('rest', 'distal', 34),
    );

    expect(summarizeFindings(design)).toEqual(['error indirect-retainer-missing 43']);
  });

  it('accepts another rest at least 5 mm in front of the line', () => {
    const design = buildDesign(
      LOWER_CLASS_I,
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
      buildAddEdit('rest', 'mesial', 34),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });

  it('gives a tip when no tooth can be selected', () => {
    const design = buildDesign({ remaining: [43, 33], undercuts: { 43: 'MB', 33: 'MB' } });

    expect(summarizeFindings(design)).toEqual([
      'warning insufficient-abutments',
      'tip indirect-retainer-missing',
    ]);
  });
});

describe('indirect-retainer-ineffective', () => {
  it('reports a retainer on the fulcrum line', () => {
    const design = buildDesign(
      LOWER_CLASS_I,
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
      buildAddEdit('indirectRetainer', 'auxiliaryRest', 35),
    );

    expect(summarizeFindings(design)).toEqual(['error indirect-retainer-ineffective 35']);
  });

  it('reports a retainer behind the fulcrum line', () => {
    const design = buildDesign(
      { missing: [45, 36, 37], undercuts: { 46: 'DB', 44: 'MB', 35: 'MB' } },
      buildAddEdit('indirectRetainer', 'auxiliaryRest', 47),
    );

    expect(summarizeFindings(design)).toEqual(['error indirect-retainer-ineffective 47']);
  });

  it('accepts a retainer on a first premolar', () => {
    const design = buildDesign(
      LOWER_CLASS_I,
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
      buildAddEdit('indirectRetainer', 'auxiliaryRest', 44),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('indirect-retainer-on-incisor', () => {
  it('warns when a canine could serve', () => {
    const design = buildDesign(
      LOWER_CLASS_I,
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
      buildAddEdit('indirectRetainer', 'auxiliaryRest', 41),
    );

    expect(summarizeFindings(design)).toEqual(['warning indirect-retainer-on-incisor 41']);
  });

  it('accepts an incisor when no other tooth is in front', () => {
    const design = buildDesign(
      { remaining: [43, 42, 41, 31, 32, 33], undercuts: { 43: 'MB', 33: 'MB' } },
      buildAddEdit('indirectRetainer', 'auxiliaryRest', 42),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('indirect-retainer-not-indicated', () => {
  it('gives a tip in Class III', () => {
    const design = buildDesign(
      UPPER_CLASS_III,
      buildAddEdit('indirectRetainer', 'auxiliaryRest', 13),
    );

    expect(summarizeFindings(design)).toEqual(['tip indirect-retainer-not-indicated 13']);
  });

  it('accepts a posterior retainer in Class IV', () => {
    const design = buildDesign(
      UPPER_CLASS_IV,
      buildAddEdit('indirectRetainer', 'auxiliaryRest', 17),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});
