import {
  extendCase,
  LOWER_CLASS_I,
  LOWER_CLASS_II,
  summarizeFindings,
  UPPER_CLASS_III,
  UPPER_CLASS_IV,
} from '../../../../tests/helpers/checkFixtures';
import {
  buildAddEdit,
  buildDesign,
  buildRemoveEdit,
} from '../../../../tests/helpers/designBuilders';

describe('cross-arch-retention-missing', () => {
  it('reports a side without a clasp', () => {
    const design = buildDesign(LOWER_CLASS_I, buildRemoveEdit('clasp', 'rpi', 35));

    expect(summarizeFindings(design)).toEqual(['error cross-arch-retention-missing 35']);
  });

  it('accepts one clasp on a side', () => {
    const design = buildDesign(UPPER_CLASS_III, buildRemoveEdit('clasp', 'akers', 15));

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('posterior-retainer-missing', () => {
  it('warns in Class II', () => {
    const design = buildDesign(LOWER_CLASS_II, buildRemoveEdit('clasp', 'akers', 47));

    expect(summarizeFindings(design)).toEqual(['warning posterior-retainer-missing 47']);
  });

  it('accepts an unclasped molar in Class III', () => {
    const design = buildDesign(UPPER_CLASS_III, buildRemoveEdit('clasp', 'akers', 17));

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('retention-not-opposed', () => {
  it('gives a tip for buccal against lingual retention', () => {
    const design = buildDesign(extendCase(LOWER_CLASS_I, { undercuts: { 35: 'DL' } }));

    expect(summarizeFindings(design)).toEqual(['tip retention-not-opposed']);
  });

  it('does not count a lingual undercut that the clasp cannot enter', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { undercuts: { 35: 'DL' } }),
      buildAddEdit('clasp', 'rpi', 35),
    );

    expect(summarizeFindings(design)).toEqual(['error clasp-undercut-mismatch 35']);
  });

  it('accepts lingual retention on both sides', () => {
    const design = buildDesign(extendCase(LOWER_CLASS_I, { undercuts: { 45: 'DL', 35: 'DL' } }));

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('clasp-count-excessive', () => {
  it('gives a tip for five clasps', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_III, { undercuts: { 14: 'DB' } }),
      buildAddEdit('rest', 'mesial', 14),
      buildAddEdit('clasp', 'akers', 14),
    );

    expect(summarizeFindings(design)).toEqual(['tip clasp-count-excessive']);
  });

  it('counts an embrasure clasp as one assembly', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_IV, { undercuts: { 14: 'DB' } }),
      buildAddEdit('rest', 'mesial', 14),
      buildAddEdit('clasp', 'akers', 14),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});
