import {
  extendCase,
  LOWER_CLASS_I,
  LOWER_CLASS_II,
  summarizeFindings,
  UPPER_CLASS_I,
  UPPER_CLASS_III,
  UPPER_CLASS_IV,
} from '../../../../tests/helpers/checkFixtures';
import { buildAddEdit, buildDesign } from '../../../../tests/helpers/designBuilders';

describe('extension-rigid-clasp', () => {
  it('reports an Akers into a mesial undercut', () => {
    const design = buildDesign(LOWER_CLASS_I, buildAddEdit('clasp', 'akers', 35));

    expect(summarizeFindings(design)).toEqual(['error extension-rigid-clasp 35']);
  });

  it('reports an Akers from a distal rest', () => {
    const design = buildDesign(
      { ...LOWER_CLASS_I, undercuts: { 45: 'MB' } },
      buildAddEdit('rest', 'distal', 35),
    );

    expect(summarizeFindings(design)).toEqual(['error extension-rigid-clasp 35']);
  });

  it('warns for a ring clasp', () => {
    const design = buildDesign(LOWER_CLASS_I, buildAddEdit('clasp', 'ring', 35));

    expect(summarizeFindings(design)).toEqual(['warning extension-rigid-clasp 35']);
  });

  it('accepts an Akers on a bounded abutment', () => {
    const design = buildDesign(LOWER_CLASS_II);

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('ring-clasp-not-molar', () => {
  it('reports a canine', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_IV, { missing: [12], undercuts: { 13: 'MB' } }),
      buildAddEdit('clasp', 'ring', 13),
    );

    expect(summarizeFindings(design)).toEqual(['error ring-clasp-not-molar 13']);
  });

  it('warns on a premolar', () => {
    const design = buildDesign(
      UPPER_CLASS_III,
      buildAddEdit('clasp', 'ring', 15),
      buildAddEdit('rest', 'mesial', 15),
    );

    expect(summarizeFindings(design)).toEqual(['warning ring-clasp-not-molar 15']);
  });

  it('accepts a molar', () => {
    const design = buildDesign(extendCase(UPPER_CLASS_III, { undercuts: { 17: 'MB' } }));

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('bar-clasp-soft-tissue', () => {
  it('reports an RPI in a shallow vestibule', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { conditions: ['shallowVestibule'] }),
      buildAddEdit('clasp', 'rpi', 35),
    );

    expect(summarizeFindings(design)).toEqual(['error bar-clasp-soft-tissue 35']);
  });

  it('accepts an RPA in a shallow vestibule', () => {
    const design = buildDesign(extendCase(LOWER_CLASS_I, { conditions: ['shallowVestibule'] }));

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('incisor-clasp', () => {
  it('warns when the side has a stronger tooth', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_IV, { undercuts: { 12: 'DB' } }),
      buildAddEdit('clasp', 'akers', 12),
    );

    expect(summarizeFindings(design)).toEqual(['warning incisor-clasp 12']);
  });

  it('accepts an incisor that is a terminal abutment', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { missing: [33, 34, 35], undercuts: { 32: 'MB' } }),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('clasp-anterior-to-fulcrum', () => {
  it('warns for a cast clasp in Class I', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { undercuts: { 33: 'DB' } }),
      buildAddEdit('clasp', 'akers', 33),
    );

    expect(summarizeFindings(design)).toEqual([
      'warning clasp-anterior-to-fulcrum 33',
      'tip clasp-count-excessive',
    ]);
  });

  it('does not warn for wrought wire', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { undercuts: { 33: ['DB', 0.5] } }),
      buildAddEdit('clasp', 'combination', 33),
    );

    expect(summarizeFindings(design)).toEqual(['tip clasp-count-excessive']);
  });
});

describe('clasp-in-esthetic-zone', () => {
  it('gives a tip for an Akers on a canine', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_III, { missing: [15, 14], undercuts: { 13: 'MB' } }),
    );

    expect(summarizeFindings(design)).toEqual(['tip clasp-in-esthetic-zone 13']);
  });

  it('accepts an I-bar on a canine', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_III, { missing: [15, 14], undercuts: { 13: 'MB' } }),
      buildAddEdit('clasp', 'iBar', 13),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('stress-release-not-indicated', () => {
  it('gives a tip for an RPI on a bounded abutment', () => {
    const design = buildDesign(
      UPPER_CLASS_III,
      buildAddEdit('clasp', 'rpi', 15),
      buildAddEdit('rest', 'mesial', 15),
    );

    expect(summarizeFindings(design)).toEqual(['tip stress-release-not-indicated 15']);
  });

  it('accepts an RPI on a terminal abutment', () => {
    const design = buildDesign(UPPER_CLASS_I);

    expect(summarizeFindings(design)).toEqual([]);
  });
});
