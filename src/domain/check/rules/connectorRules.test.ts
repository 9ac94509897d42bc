import {
  extendCase,
  LOWER_CLASS_I,
  summarizeFindings,
  UPPER_CLASS_I,
  UPPER_CLASS_II,
  UPPER_CLASS_III,
  UPPER_CLASS_IV,
} from '../../../../tests/helpers/checkFixtures';
import {
  buildAddEdit,
  buildDesign,
  buildRemoveEdit,
} from '../../../../tests/helpers/designBuilders';

describe('major-connector-missing', () => {
  it('reports a design without a major connector', () => {
    const design = buildDesign(LOWER_CLASS_I, buildRemoveEdit('majorConnector', 'lingualBar'));

    expect(summarizeFindings(design)).toEqual(['error major-connector-missing']);
  });

  it('accepts a connector other than the generated one', () => {
    const design = buildDesign(LOWER_CLASS_I, buildAddEdit('majorConnector', 'lingualPlate'));

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('minor-connector-missing', () => {
  it('reports an unjoined rest', () => {
    const design = buildDesign(LOWER_CLASS_I, buildRemoveEdit('minorConnector', 'mesial', 35));

    expect(summarizeFindings(design)).toEqual(['error minor-connector-missing 35']);
  });

  it('reports an unjoined clasp', () => {
    const design = buildDesign(LOWER_CLASS_I, buildRemoveEdit('minorConnector', 'distal', 35));

    expect(summarizeFindings(design)).toEqual(['error minor-connector-missing 35']);
  });

  it('reports an embrasure once', () => {
    const design = buildDesign(
      UPPER_CLASS_II,
      buildRemoveEdit('minorConnector', 'embrasure', 17, 16),
    );

    expect(summarizeFindings(design)).toEqual(['error minor-connector-missing 17']);
  });

  it('accepts a rest that a lingual plate joins', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { conditions: ['lingualPlateNeeded'] }),
      buildRemoveEdit('minorConnector', 'lingual', 33),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('lingual-bar-clearance', () => {
  it('reports a bar when a plate is needed', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { conditions: ['lingualPlateNeeded'] }),
      buildAddEdit('majorConnector', 'lingualBar'),
    );

    expect(summarizeFindings(design)).toEqual(['error lingual-bar-clearance']);
  });

  it('accepts a bar without the condition', () => {
    const design = buildDesign(LOWER_CLASS_I);

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('torus-coverage', () => {
  it('reports a full palate over a torus', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_I, { conditions: ['palatalTorus'] }),
      buildAddEdit('majorConnector', 'fullPalate'),
    );

    expect(summarizeFindings(design)).toEqual(['error torus-coverage']);
  });

  it('reports a strap over a torus without a second finding for its rigidity', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_I, { conditions: ['palatalTorus'] }),
      buildAddEdit('majorConnector', 'palatalStrap'),
    );

    expect(summarizeFindings(design)).toEqual(['error torus-coverage']);
  });

  it('accepts a full palate without a torus', () => {
    const design = buildDesign(UPPER_CLASS_I, buildAddEdit('majorConnector', 'fullPalate'));

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('palatal-strap-insufficient', () => {
  it('warns in Class I', () => {
    const design = buildDesign(UPPER_CLASS_I, buildAddEdit('majorConnector', 'palatalStrap'));

    expect(summarizeFindings(design)).toEqual(['warning palatal-strap-insufficient']);
  });

  it('warns in Class IV', () => {
    const design = buildDesign(UPPER_CLASS_IV, buildAddEdit('majorConnector', 'palatalStrap'));

    expect(summarizeFindings(design)).toEqual(['warning palatal-strap-insufficient']);
  });

  it('gives a tip in Class II', () => {
    const design = buildDesign(UPPER_CLASS_II, buildAddEdit('majorConnector', 'palatalStrap'));

    expect(summarizeFindings(design)).toEqual(['tip palatal-strap-insufficient']);
  });

  it('accepts a strap in Class III', () => {
    const design = buildDesign(UPPER_CLASS_III);

    expect(summarizeFindings(design)).toEqual([]);
  });
});

describe('horseshoe-flexure', () => {
  it('warns with a distal extension', () => {
    const design = buildDesign(UPPER_CLASS_II, buildAddEdit('majorConnector', 'horseshoe'));

    expect(summarizeFindings(design)).toEqual(['warning horseshoe-flexure']);
  });

  it('accepts a horseshoe around a torus', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_II, { conditions: ['palatalTorus'] }),
      buildAddEdit('majorConnector', 'horseshoe'),
    );

    expect(summarizeFindings(design)).toEqual([]);
  });

  it('accepts a horseshoe in Class IV', () => {
    const design = buildDesign(UPPER_CLASS_IV, buildAddEdit('majorConnector', 'horseshoe'));

    expect(summarizeFindings(design)).toEqual([]);
  });
});
