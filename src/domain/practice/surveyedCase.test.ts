import { buildDentition } from '../../../tests/helpers/designBuilders';
import { generateSamples } from '../../../tests/helpers/practiceSamples';
import { listActiveConditions } from '../dentition/dentition';
import { isIncisor } from '../dentition/teeth';
import { listRestSeats } from '../framework/restSeats';
import { analyzeArch } from '../kennedy/analyzeArch';
import { KENNEDY_CLASSES } from '../kennedy/classifyArch';
import { listDesignFindings } from './flaws';
import { generateSurveyedCase, listClinicalNotes } from './surveyedCase';

describe('generateSurveyedCase', () => {
  const designs = generateSamples(2000, (random) => generateSurveyedCase(random));

  it.each(KENNEDY_CLASSES)('returns Class %s on request', (kennedyClass) => {
    const requested = generateSamples(100, (random) =>
      generateSurveyedCase(random, { kennedyClass }),
    );

    const classes = requested.map(({ dentition }) => analyzeArch(dentition).kennedyClass);
    expect(new Set(classes)).toEqual(new Set([kennedyClass]));
  });

  it('puts a requested condition in the arch that can have it', () => {
    const requested = generateSamples(50, (random) =>
      generateSurveyedCase(random, { condition: 'palatalTorus' }),
    );

    const conditions = requested.map(({ dentition }) => listActiveConditions(dentition).join());
    expect(new Set(conditions)).toEqual(new Set(['palatalTorus']));
  });

  it('has no error or warning', () => {
    const findings = designs.flatMap((design) => listDesignFindings(design));

    expect(findings.filter(({ severity }) => severity !== 'tip')).toEqual([]);
  });

  it('records an undercut on every canine, premolar and molar', () => {
    const unsurveyedTeeth = designs
      .flatMap(({ dentition }) => dentition.teeth)
      .filter(({ missing, undercutLocation }) => !missing && undercutLocation === 'none');

    expect(unsurveyedTeeth.filter(({ position }) => !isIncisor(position))).toEqual([]);
  });

  it('has no lone-standing abutment', () => {
    const abutments = designs.flatMap(({ dentition }) => analyzeArch(dentition).abutments);

    expect(abutments.filter(({ spanFacingHalves }) => spanFacingHalves.length > 1)).toEqual([]);
  });

  it('puts no rest on a mandibular incisor', () => {
    const seats = designs
      .filter(({ dentition }) => dentition.arch === 'mandibular')
      .flatMap(({ components }) => listRestSeats(components));

    expect(seats.filter(({ position }) => isIncisor(position))).toEqual([]);
  });

  it('gives about a quarter of the cases a clinical condition', () => {
    const conditions = designs.flatMap(({ dentition }) => listActiveConditions(dentition));

    expect(conditions.length / designs.length).toBeCloseTo(0.25, 1);
  });
});

describe('listClinicalNotes', () => {
  it('states the measurement instead of the connector that it calls for', () => {
    const dentition = buildDentition({ missing: [36], conditions: ['lingualPlateNeeded'] });

    expect(listClinicalNotes(dentition)).toEqual(['Floor of mouth 5 mm deep']);
  });
});
