import { buildDesign, summarizeComponents } from '../../../tests/helpers/designBuilders';

const CLASS_I_MISSING = [36, 37, 46, 47];

it.each([{ missing: [] }, { remaining: [] }])('generates nothing for %j', (options) => {
  expect(buildDesign(options).components).toEqual([]);
});

describe('rests', () => {
  it.each([
    ['mesially on terminal abutments', { missing: CLASS_I_MISSING }, ['mesial 45', 'mesial 35']],
    [
      'next to bounded spans',
      { missing: [46, 35] },
      ['mesial 47', 'distal 45', 'distal 34', 'mesial 36'],
    ],
    [
      'on the cingulum of anterior abutments',
      { remaining: [13, 12, 11, 21, 22, 23] },
      ['cingulum 13', 'cingulum 23'],
    ],
    [
      'on both halves of a lone-standing tooth',
      { missing: [46, 44, 36, 37] },
      ['mesial 47', 'distal 45', 'mesial 45', 'cingulum 43', 'mesial 35'],
    ],
    [
      'on the opposite half too for a reverse Akers',
      { missing: [46, 36, 37], undercuts: { 45: 'DB' } },
      ['mesial 47', 'distal 45', 'mesial 45', 'mesial 35'],
    ],
  ])('are placed %s', (_, options, expectedRests) => {
    expect(summarizeComponents(buildDesign(options), 'rest')).toEqual(expectedRests);
  });
});

describe('clasped teeth', () => {
  it.each([
    ['only terminal abutments in Class I', [...CLASS_I_MISSING, 44], ['akers 45', 'akers 35']],
    ['the molars opposite a Class II extension', [36, 37], ['embrasure 47 46', 'akers 35']],
    [
      'the outermost two of three abutments',
      [46, 44, 36, 37],
      ['akers 47', 'akers 43', 'akers 35'],
    ],
    [
      'molars, not anterior abutments, in Class IV',
      [11, 21],
      ['embrasure 17 16', 'embrasure 26 27'],
    ],
    ['the first molar when the second is missing', [47, 36, 37], ['akers 46', 'akers 35']],
    [
      'an added molar beside two clasps in Class II',
      [44, 36, 37],
      ['embrasure 47 46', 'akers 45', 'akers 43', 'akers 35'],
    ],
    [
      'no added molar beside two clasps in Class III',
      [44],
      ['akers 45', 'akers 43', 'embrasure 36 37'],
    ],
  ])('are %s', (_, missing, expectedClasps) => {
    expect(summarizeComponents(buildDesign({ missing }), 'clasp')).toEqual(expectedClasps);
  });

  it.each([
    [{ 46: 'MB', 47: 'DL' }, 'embrasure 47 46'],
    [{ 46: 'MB', 47: 'ML' }, 'ring 47'],
    [{ 46: 'DB' }, 'akers 46'],
  ])('with molar undercuts %j get %s', (undercuts, expectedClasp) => {
    const design = buildDesign({ missing: [36, 37], undercuts });

    expect(summarizeComponents(design, 'clasp')).toEqual([expectedClasp, 'akers 35']);
  });
});

describe('clasp type', () => {
  it.each([
    [35, 'MB', 'rpi'],
    [35, 'DB', 'reverseRpa'],
    [35, 'ML', 'combination'],
    [35, 'DL', 'reverseAkers'],
    [47, 'MB', 'ring'],
    [47, 'ML', 'ring'],
    [47, 'DB', 'akers'],
    [45, 'MB', 'akers'],
    [45, 'DL', 'reverseAkers'],
  ])('on %i with undercut %s is %s', (fdiNumber, location, expectedType) => {
    const design = buildDesign({ missing: [46, 36, 37], undercuts: { [fdiNumber]: location } });

    expect(summarizeComponents(design, 'clasp')).toContain(`${expectedType} ${fdiNumber}`);
  });

  it('is RPA instead of RPI with a shallow vestibule', () => {
    const design = buildDesign({
      missing: CLASS_I_MISSING,
      undercuts: { 35: 'MB', 45: 'MB' },
      conditions: ['shallowVestibule'],
    });

    expect(summarizeComponents(design, 'clasp')).toEqual(['rpa 45', 'rpa 35']);
  });
});

describe('major connector', () => {
  it.each([
    [{ missing: [36] }, 'lingualBar'],
    [{ missing: [36], conditions: ['lingualPlateNeeded'] }, 'lingualPlate'],
    [{ missing: [26] }, 'palatalStrap'],
    [{ missing: [26], conditions: ['palatalTorus'] }, 'anteriorPosteriorStrap'],
    [{ missing: [26, 27] }, 'anteriorPosteriorStrap'],
    [{ missing: [11, 21] }, 'anteriorPosteriorStrap'],
    [{ remaining: [14, 13, 12, 11, 21, 22, 23] }, 'anteriorPosteriorStrap'],
    [{ remaining: [13, 12, 11, 21, 22, 23] }, 'fullPalate'],
    [{ remaining: [13, 11, 21, 23], conditions: ['palatalTorus'] }, 'anteriorPosteriorStrap'],
  ])('for %j is %s', (options, expectedType) => {
    expect(summarizeComponents(buildDesign(options), 'majorConnector')).toEqual([expectedType]);
  });
});

describe('indirect retainer', () => {
  it.each([
    ['is one component on both canines in Class I', { missing: CLASS_I_MISSING }, '43 33'],
    ['is opposite the extension in Class II', { missing: [15, 16, 25, 26, 27] }, '13'],
    ['skips a side that has only incisors', { remaining: [44, 43, 42, 41, 31, 32, 33] }, '43'],
    [
      'uses incisors when no other tooth is in front',
      { remaining: [43, 42, 41, 31, 32, 33] },
      '41 31',
    ],
  ])('%s', (_, options, expectedTeeth) => {
    expect(summarizeComponents(buildDesign(options), 'indirectRetainer')).toEqual([
      `auxiliaryRest ${expectedTeeth}`,
    ]);
  });

  it('is absent in Class III', () => {
    expect(summarizeComponents(buildDesign({ missing: [36] }), 'indirectRetainer')).toEqual([]);
  });
});

it('covers every saddle with meshwork', () => {
  expect(summarizeComponents(buildDesign({ missing: [45, 36, 37] }), 'meshwork')).toEqual([
    'lattice 45',
    'lattice 36 37',
  ]);
});

it('joins two rests in one embrasure with one minor connector', () => {
  expect(summarizeComponents(buildDesign({ missing: [36] }), 'minorConnector')).toEqual([
    'embrasure 47 46',
    'distal 35',
    'mesial 37',
  ]);
});
