import { extendCase, LOWER_CLASS_II, UPPER_CLASS_I } from '../../../tests/helpers/checkFixtures';
import {
  buildAddEdit,
  buildComponent,
  buildDesign,
  parseFdiNumber,
} from '../../../tests/helpers/designBuilders';
import { findClasp, findMajorConnector } from '../framework/components';
import { assessAlternatives, assessComponent } from './assessComponent';

function assessClasps(fdiNumber, location) {
  const design = buildDesign(extendCase(LOWER_CLASS_II, { undercuts: { [fdiNumber]: location } }));
  const position = parseFdiNumber(fdiNumber);
  return assessAlternatives(design, findClasp(design.components, position), position, 'FDI');
}

function listDetails(assessments, suitability) {
  return assessments
    .filter((assessment) => assessment.suitability === suitability)
    .map((assessment) => assessment.component.detail);
}

describe.each([
  [35, 'MB', 'rpi', ['combination', 'rpa', 'iBar']],
  [35, 'DB', 'reverseRpa', ['reverseAkers', 'modifiedTBar']],
  [35, 'ML', 'combination', []],
  [35, 'DL', 'reverseAkers', []],
  [47, 'ML', 'ring', ['reverseAkers']],
  [45, 'ML', 'akers', ['combination']],
  [45, 'MB', 'akers', ['combination', 'rpi', 'rpa', 'iBar']],
  [45, 'DL', 'reverseAkers', ['embrasure']],
  [45, 'DB', 'reverseAkers', ['embrasure', 'reverseRpa', 'iBar', 'modifiedTBar']],
])('on %i with undercut %s', (fdiNumber, location, expectedBest, expectedAcceptable) => {
  it(`rates ${expectedBest} as the best clasp`, () => {
    expect(listDetails(assessClasps(fdiNumber, location), 'best')).toEqual([expectedBest]);
  });

  it('rates the accepted alternatives as acceptable', () => {
    expect(listDetails(assessClasps(fdiNumber, location), 'acceptable')).toEqual(
      expectedAcceptable,
    );
  });
});

it('returns the reason why a clasp is unsuitable', () => {
  const rpi = assessClasps(35, 'DB').find(({ component }) => component.detail === 'rpi');

  expect(rpi.reason).toBe(
    'The undercut on 35 is distobuccal, but here an RPI clasp needs a mesiobuccal one.',
  );
});

it('names the rest that an acceptable clasp still needs', () => {
  const reverseAkers = assessClasps(47, 'ML').find(
    ({ component }) => component.detail === 'reverseAkers',
  );

  expect(reverseAkers.reason).toContain('It needs a distal rest on 47.');
});

it('rates each rest surface of a terminal abutment', () => {
  const rest = buildComponent('rest', 'mesial', 35);

  const assessments = assessAlternatives(
    buildDesign(LOWER_CLASS_II),
    rest,
    parseFdiNumber(35),
    'FDI',
  );

  expect(assessments.map(({ suitability }) => suitability)).toEqual([
    'best',
    'unsuitable',
    'impossible',
  ]);
});

it('rates a rest as unsuitable when the clasp needs the other surface instead', () => {
  const rest = buildComponent('rest', 'distal', 45);

  const assessments = assessAlternatives(
    buildDesign(LOWER_CLASS_II),
    rest,
    parseFdiNumber(45),
    'FDI',
  );

  expect(listDetails(assessments, 'unsuitable')).toEqual(['mesial']);
});

it('rates flexible major connectors as unsuitable in Class I', () => {
  const design = buildDesign(UPPER_CLASS_I);

  const assessments = assessAlternatives(design, findMajorConnector(design.components), 1, 'FDI');

  expect(listDetails(assessments, 'unsuitable')).toEqual(['palatalStrap', 'horseshoe']);
});

it.each([
  ['an Akers on a terminal abutment', 35, 'akers'],
  ['a reverse Akers that lacks its second rest', 47, 'reverseAkers'],
])('does not blame the correct mesial rest under %s', (_, fdiNumber, claspType) => {
  const design = buildDesign(
    extendCase(LOWER_CLASS_II, { undercuts: { 47: 'MB' } }),
    buildAddEdit('clasp', claspType, fdiNumber),
  );

  const assessment = assessComponent(design, buildComponent('rest', 'mesial', fdiNumber), 'FDI');

  expect(assessment.suitability).toBe('best');
});

it('rates giving up the second rest of a reverse Akers as unsuitable', () => {
  const design = buildDesign(extendCase(LOWER_CLASS_II, { undercuts: { 45: 'DB' } }));
  const rest = buildComponent('rest', 'mesial', 45);

  const assessments = assessAlternatives(design, rest, parseFdiNumber(45), 'FDI');

  expect(listDetails(assessments, 'unsuitable')).toEqual(['distal']);
});
