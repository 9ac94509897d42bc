import {
  buildAddEdit,
  buildBlankDesign,
  buildDesign,
  buildRemoveEdit,
  editDesign,
  parseFdiNumber,
  type DentitionOptions,
} from '../../../../tests/helpers/designBuilders';
import {
  CLASS_I_CASE,
  CLASS_II_CASE,
  CLASS_III_CASE,
  CLASS_IV_CASE,
  getLoweredMarks,
  listStageRemarks,
} from '../../../../tests/helpers/gradingFixtures';

const REMOVE_CLASS_I_RETAINER = buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33);

const REMOVE_EMBRASURE_ASSEMBLY = [
  buildRemoveEdit('clasp', 'embrasure', 47, 46),
  buildRemoveEdit('rest', 'mesial', 47),
  buildRemoveEdit('rest', 'distal', 46),
];

/** The generated Akers clasp on 13 carries the tip `clasp-in-esthetic-zone`. */
const CANINE_ABUTMENT_CASE: DentitionOptions = {
  missing: [14, 15, 18, 28],
  undercuts: { 13: 'MB', 16: 'DB', 26: 'MB', 27: 'DB' },
};

describe('one mistake', () => {
  it('marks a missing rest that is also the indirect retainer under support only', () => {
    const design = buildDesign(
      { missing: [36, 37, 38, 44, 45, 46, 48], undercuts: { 35: 'MB', 43: 'MB', 47: 'DB' } },
      buildRemoveEdit('rest', 'cingulum', 43),
    );

    expect(getLoweredMarks(design)).toEqual({ support: 'needsWork' });
  });

  it('marks a rest on the wrong half for a suitable clasp under support only', () => {
    const design = buildDesign(
      CLASS_III_CASE,
      buildRemoveEdit('rest', 'distal', 14),
      buildAddEdit('rest', 'mesial', 14),
    );

    expect(getLoweredMarks(design)).toEqual({ support: 'needsWork' });
  });

  it('marks an omitted clasp assembly at the end of a plate under retention only', () => {
    const design = buildDesign(
      { ...CLASS_II_CASE, conditions: ['lingualPlateNeeded'] },
      ...REMOVE_EMBRASURE_ASSEMBLY,
    );

    expect(getLoweredMarks(design)).toEqual({ retention: 'needsWork' });
  });

  it('asks for no rest under a clasp that has to be removed', () => {
    const design = buildDesign(CLASS_III_CASE, buildAddEdit('clasp', 'akers', 11));

    expect(getLoweredMarks(design)).toEqual({ retention: 'needsWork' });
  });

  it('reports a clasped incisor as such, not as an unsurveyed tooth', () => {
    const design = buildDesign(CLASS_III_CASE, buildAddEdit('clasp', 'akers', 11));

    expect(listStageRemarks(design, 'retention')[0].ruleId).toBe('incisor-clasp');
  });
});

describe('two independent mistakes', () => {
  it('marks a wrong clasp and a missing rest on the same tooth', () => {
    const design = buildDesign(
      CLASS_I_CASE,
      buildAddEdit('clasp', 'akers', 35),
      buildRemoveEdit('rest', 'mesial', 35),
    );

    expect(getLoweredMarks(design)).toEqual({ support: 'needsWork', retention: 'needsWork' });
  });

  it('marks a missing indirect retainer despite a missing rest', () => {
    const design = buildDesign(
      CLASS_I_CASE,
      REMOVE_CLASS_I_RETAINER,
      buildRemoveEdit('rest', 'mesial', 35),
    );

    expect(getLoweredMarks(design)).toEqual({
      support: 'needsWork',
      indirectRetention: 'needsWork',
    });
  });

  it('marks a missing indirect retainer when the rests form no fulcrum line', () => {
    const design = buildDesign(
      CLASS_II_CASE,
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43),
      ...REMOVE_EMBRASURE_ASSEMBLY,
    );

    expect(getLoweredMarks(design)).toEqual({
      retention: 'needsWork',
      indirectRetention: 'needsWork',
    });
  });
});

describe('support', () => {
  it('accepts a rest that nothing needs, below the best mark', () => {
    const design = buildDesign(CLASS_III_CASE, buildAddEdit('rest', 'cingulum', 13));

    expect(getLoweredMarks(design)).toEqual({ support: 'acceptable' });
  });
});

describe('retention', () => {
  it('ignores a tip that the case forces', () => {
    expect(getLoweredMarks(buildDesign(CANINE_ABUTMENT_CASE))).toEqual({});
  });

  it('gives the best mark to a bar that avoids a visible arm on a canine', () => {
    const design = buildDesign(CANINE_ABUTMENT_CASE, buildAddEdit('clasp', 'iBar', 13));

    expect(getLoweredMarks(design)).toEqual({});
  });

  it('names the first choice beside an accepted clasp', () => {
    const design = buildDesign(CLASS_I_CASE, buildAddEdit('clasp', 'rpa', 35));

    expect(listStageRemarks(design, 'retention')).toMatchObject([
      { mark: 'acceptable', reason: expect.stringMatching(/the first choice is an RPI.* on 35/) },
    ]);
  });

  it('names the unclasped tooth when the check passes too few clasps', () => {
    const design = buildDesign(CLASS_III_CASE, buildRemoveEdit('clasp', 'akers', 14));

    expect(listStageRemarks(design, 'retention')).toMatchObject([
      { mark: 'acceptable', title: 'Too little retention', toothPositions: [parseFdiNumber(14)] },
    ]);
  });

  it('names the terminal abutment when its neighbour is clasped instead', () => {
    const design = buildDesign(
      CLASS_II_CASE,
      buildRemoveEdit('clasp', 'rpi', 35),
      buildAddEdit('rest', 'mesial', 34),
      buildAddEdit('clasp', 'akers', 34),
    );

    expect(listStageRemarks(design, 'retention')).toMatchObject([
      {
        mark: 'acceptable',
        title: 'A better tooth to clasp',
        toothPositions: [parseFdiNumber(35)],
      },
    ]);
  });

  it('accepts an extra clasp that the check allows, below the best mark', () => {
    const design = buildDesign(
      CLASS_II_CASE,
      buildAddEdit('rest', 'mesial', 34),
      buildAddEdit('clasp', 'akers', 34),
    );

    expect(getLoweredMarks(design)).toEqual({ retention: 'acceptable' });
  });
});

describe('indirect retention', () => {
  it('counts plain rests on the selected teeth as the indirect retainer', () => {
    const design = buildDesign(
      CLASS_I_CASE,
      REMOVE_CLASS_I_RETAINER,
      buildAddEdit('rest', 'cingulum', 43),
      buildAddEdit('rest', 'cingulum', 33),
    );

    expect(getLoweredMarks(design)).toEqual({});
  });

  it('accepts a retainer with less leverage, below the best mark', () => {
    const design = buildDesign(
      CLASS_I_CASE,
      REMOVE_CLASS_I_RETAINER,
      buildAddEdit('indirectRetainer', 'auxiliaryRest', 44, 34),
    );

    expect(getLoweredMarks(design)).toEqual({ indirectRetention: 'acceptable' });
  });

  it.each([
    ['I', CLASS_I_CASE, 44],
    ['III', CLASS_III_CASE, 13],
    ['IV', CLASS_IV_CASE, 14],
  ])('accepts a needless retainer in Class %s, below the best mark', (_, options, fdiNumber) => {
    const design = buildDesign(
      options,
      buildAddEdit('indirectRetainer', 'auxiliaryRest', fdiNumber),
    );

    expect(getLoweredMarks(design)).toEqual({ indirectRetention: 'acceptable' });
  });

  it('gives nothing for omitting the retainer from a Class III design that has only rests', () => {
    const design = editDesign(
      buildBlankDesign(CLASS_III_CASE),
      ...[17, 27].map((fdiNumber) => buildAddEdit('rest', 'mesial', fdiNumber)),
      ...[14, 24].map((fdiNumber) => buildAddEdit('rest', 'distal', fdiNumber)),
    );

    expect(getLoweredMarks(design).indirectRetention).toBe('needsWork');
  });
});

describe('connectors', () => {
  it('accepts a plate where a bar fits, below the best mark', () => {
    const design = buildDesign(CLASS_I_CASE, buildAddEdit('majorConnector', 'lingualPlate'));

    expect(getLoweredMarks(design)).toEqual({ connectors: 'acceptable' });
  });

  it('accepts a minor connector that joins nothing, below the best mark', () => {
    const design = buildDesign(CLASS_I_CASE, buildAddEdit('minorConnector', 'lingual', 31));

    expect(getLoweredMarks(design)).toEqual({ connectors: 'acceptable' });
  });
});

describe('a remark', () => {
  it('acknowledges the auxiliary rest of a ring clasp', () => {
    const design = buildDesign(
      { ...CLASS_III_CASE, undercuts: { ...CLASS_III_CASE.undercuts, 17: 'MB' } },
      buildAddEdit('rest', 'distal', 17),
    );

    expect(listStageRemarks(design, 'support')[0].reason).toContain(
      'Many schools add this second rest',
    );
  });

  it('does not recommend a cast clasp in front of the fulcrum line in Class I', () => {
    const design = buildDesign(
      { ...CLASS_I_CASE, undercuts: { ...CLASS_I_CASE.undercuts, 33: ['DB', 0.5] } },
      buildRemoveEdit('clasp', 'rpi', 35),
      buildAddEdit('clasp', 'combination', 33),
    );

    expect(listStageRemarks(design, 'retention').map(({ title }) => title)).toEqual([
      'A better tooth to clasp',
    ]);
  });

  it('does not overstate the leverage of a retainer near the fulcrum line', () => {
    const design = buildDesign({
      missing: [35, 36, 37, 45, 46, 47],
      undercuts: { 34: 'MB', 44: 'MB' },
    });

    expect(listStageRemarks(design, 'indirectRetention')[0].title).toBe(
      'The best leverage available',
    );
  });
});
