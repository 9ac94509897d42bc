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

describe('clasp-undercut-mismatch', () => {
  it('reports a clasp that does not reach the undercut', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { undercuts: { 35: 'DB' } }),
      buildAddEdit('clasp', 'rpi', 35),
    );

    expect(summarizeFindings(design)).toEqual(['error clasp-undercut-mismatch 35']);
  });

  it('reports a distal I-bar on a terminal abutment', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { undercuts: { 35: 'DB' } }),
      buildAddEdit('clasp', 'iBar', 35),
    );

    expect(summarizeFindings(design)).toEqual(['error clasp-undercut-mismatch 35']);
  });

  it('reports a clasp that lacks its required rest', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_III, { undercuts: { 15: 'DB' } }),
      buildRemoveEdit('rest', 'mesial', 15),
    );

    expect(summarizeFindings(design)).toEqual(['error clasp-undercut-mismatch 15']);
  });

  it('accepts a distal I-bar on a bounded abutment', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_III, { undercuts: { 15: 'DB' } }),
      buildAddEdit('clasp', 'iBar', 15),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('undercut-not-set', () => {
  it('warns for a clasped tooth', () => {
    const design = buildDesign({ ...LOWER_CLASS_I, undercuts: { 45: 'MB' } });

    expect(summarizeFindings(design)).toEqual(['warning undercut-not-set 35']);
  });

  it('accepts an unsurveyed abutment without a clasp', () => {
    const design = buildDesign(UPPER_CLASS_IV);

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('cast-clasp-depth-exceeded', () => {
  it('warns at 0.75 mm', () => {
    const design = buildDesign(extendCase(UPPER_CLASS_III, { undercuts: { 17: ['DB', 0.75] } }));

    expect(summarizeFindings(design)).toEqual(['warning cast-clasp-depth-exceeded 17']);
  });

  it('gives a tip at 0.50 mm on a premolar', () => {
    const design = buildDesign(extendCase(UPPER_CLASS_III, { undercuts: { 15: ['MB', 0.5] } }));

    expect(summarizeFindings(design)).toEqual(['tip cast-clasp-depth-exceeded 15']);
  });

  it('accepts 0.50 mm on a molar', () => {
    const design = buildDesign(extendCase(UPPER_CLASS_III, { undercuts: { 17: ['DB', 0.5] } }));

    expect(summarizeFindings(design)).toEqual([]);
  });

  it('accepts wrought wire at 0.75 mm', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_III, { undercuts: { 15: ['MB', 0.75] } }),
      buildAddEdit('clasp', 'combination', 15),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('wire-undercut-depth', () => {
  it('gives a tip at 0.25 mm', () => {
    const design = buildDesign(LOWER_CLASS_I, buildAddEdit('clasp', 'combination', 35));

    expect(summarizeFindings(design)).toEqual(['tip wire-undercut-depth 35']);
  });

  it('accepts 0.50 mm', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { undercuts: { 35: ['MB', 0.5] } }),
      buildAddEdit('clasp', 'combination', 35),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});
