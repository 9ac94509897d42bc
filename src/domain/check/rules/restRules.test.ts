import {
  extendCase,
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

describe('clasp-without-rest', () => {
  it('reports a clasped tooth without a rest', () => {
    const design = buildDesign(LOWER_CLASS_I, buildRemoveEdit('rest', 'mesial', 35));

    expect(summarizeFindings(design)).toEqual(['error clasp-without-rest 35']);
  });

  it('accepts a cingulum rest under a clasp', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { missing: [34, 35], undercuts: { 33: 'MB' } }),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('abutment-without-rest', () => {
  it('reports a canine', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_IV, { missing: [12] }),
      buildRemoveEdit('rest', 'cingulum', 13),
    );

    expect(summarizeFindings(design)).toEqual(['error abutment-without-rest 13']);
  });

  it('gives a tip for an incisor', () => {
    const design = buildDesign(UPPER_CLASS_IV, buildRemoveEdit('rest', 'cingulum', 12));

    expect(summarizeFindings(design)).toEqual(['tip abutment-without-rest 12']);
  });

  it('gives a tip for a lone-standing tooth', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { missing: [34, 32] }),
      buildRemoveEdit('rest', 'cingulum', 33),
    );

    expect(summarizeFindings(design)).toEqual(['tip abutment-without-rest 33']);
  });

  it('accepts rested abutments', () => {
    const design = buildDesign(UPPER_CLASS_IV);

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('mesial-rest-required', () => {
  it('reports an RPI with a distal rest only', () => {
    const design = buildDesign(
      LOWER_CLASS_I,
      buildAddEdit('rest', 'distal', 35),
      buildRemoveEdit('rest', 'mesial', 35),
    );

    expect(summarizeFindings(design)).toEqual(['error mesial-rest-required 35']);
  });

  it('accepts an RPA with a mesial rest', () => {
    const design = buildDesign(LOWER_CLASS_I, buildAddEdit('clasp', 'rpa', 35));

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('plate-without-terminal-rests', () => {
  it('reports an end tooth without a rest', () => {
    const design = buildDesign(
      { missing: [36, 37], undercuts: { 46: 'MB', 35: 'MB' }, conditions: ['lingualPlateNeeded'] },
      buildAddEdit('clasp', 'reverseAkers', 46),
      buildRemoveEdit('rest', 'mesial', 47),
    );

    expect(summarizeFindings(design)).toEqual(['error plate-without-terminal-rests 47']);
  });

  it('accepts a plate with a rest at each end', () => {
    const design = buildDesign(extendCase(LOWER_CLASS_I, { conditions: ['lingualPlateNeeded'] }));

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('extension-distal-rest', () => {
  it('warns beside an RPI', () => {
    const design = buildDesign(LOWER_CLASS_I, buildAddEdit('rest', 'distal', 35));

    expect(summarizeFindings(design)).toEqual(['warning extension-distal-rest 35']);
  });

  it('accepts a distal rest with a combination clasp', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { undercuts: { 35: ['MB', 0.5] } }),
      buildAddEdit('clasp', 'combination', 35),
      buildAddEdit('rest', 'distal', 35),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });

  it('accepts a distal rest with a modified T-bar', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { undercuts: { 35: 'DB' } }),
      buildAddEdit('clasp', 'modifiedTBar', 35),
      buildAddEdit('rest', 'distal', 35),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('bounded-rest-opposite-span', () => {
  it('gives a tip when the only rest faces away from the span', () => {
    const design = buildDesign(
      UPPER_CLASS_III,
      buildAddEdit('clasp', 'iBar', 15),
      buildAddEdit('rest', 'mesial', 15),
      buildRemoveEdit('rest', 'distal', 15),
    );

    expect(summarizeFindings(design)).toEqual(['tip bounded-rest-opposite-span 15']);
  });

  it('accepts a second rest away from the span', () => {
    const design = buildDesign(UPPER_CLASS_III, buildAddEdit('rest', 'mesial', 15));

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('insufficient-abutments', () => {
  it('warns with two teeth', () => {
    const design = buildDesign({ remaining: [17, 27], undercuts: { 17: 'DB', 27: 'DB' } });

    expect(summarizeFindings(design)).toEqual([
      'warning insufficient-abutments',
      'tip class-4-anterior-support',
    ]);
  });

  it('warns with teeth on one side only', () => {
    const design = buildDesign({
      remaining: [17, 16, 15, 14, 13],
      undercuts: { 17: 'DB', 16: 'MB', 13: 'MB' },
    });

    expect(summarizeFindings(design)).toEqual(['warning insufficient-abutments']);
  });

  it('accepts three teeth on two sides', () => {
    const design = buildDesign({ remaining: [45, 43, 35], undercuts: { 45: 'MB', 35: 'MB' } });

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('class-4-anterior-support', () => {
  it('gives a tip when the span includes a canine', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_IV, { missing: [12, 13], undercuts: { 14: 'DB' } }),
    );

    expect(summarizeFindings(design)).toEqual(['tip class-4-anterior-support']);
  });

  it('accepts a span of four incisors', () => {
    const design = buildDesign(extendCase(UPPER_CLASS_IV, { missing: [12, 22] }));

    expect(summarizeFindings(design)).toEqual([]);
  });
});
