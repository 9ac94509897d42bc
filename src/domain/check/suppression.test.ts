import {
  extendCase,
  LOWER_CLASS_I,
  LOWER_CLASS_II,
  summarizeFindings,
  UPPER_CLASS_II,
  UPPER_CLASS_IV,
} from '../../../tests/helpers/checkFixtures';
import { buildDesign, buildRemoveEdit } from '../../../tests/helpers/designBuilders';

describe('a tooth', () => {
  it('shows only its most severe finding', () => {
    const design = buildDesign(
      { ...LOWER_CLASS_I, undercuts: { 45: 'MB' } },
      buildRemoveEdit('rest', 'mesial', 35),
    );

    expect(summarizeFindings(design)).toEqual(['error clasp-without-rest 35']);
  });

  it('shows the earlier rule of two equally severe findings', () => {
    const design = buildDesign(
      LOWER_CLASS_I,
      buildRemoveEdit('rest', 'mesial', 35),
      buildRemoveEdit('minorConnector', 'distal', 35),
    );

    expect(summarizeFindings(design)).toEqual(['error minor-connector-missing 35']);
  });
});

describe('a missing clasp', () => {
  it('suppresses the posterior retainer rule on a side without any', () => {
    const design = buildDesign(UPPER_CLASS_II, buildRemoveEdit('clasp', 'embrasure', 17, 16));

    expect(summarizeFindings(design)).toEqual(['error cross-arch-retention-missing 17']);
  });

  it('suppresses the opposed retention rule', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_II, { undercuts: { 45: 'ML' } }),
      buildRemoveEdit('clasp', 'akers', 47),
    );

    expect(summarizeFindings(design)).toEqual(['warning posterior-retainer-missing 47']);
  });
});

describe('a missing rest', () => {
  it('suppresses the indirect retainer rules', () => {
    const design = buildDesign(
      LOWER_CLASS_I,
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
      buildRemoveEdit('rest', 'mesial', 35),
    );

    expect(summarizeFindings(design)).toEqual(['error clasp-without-rest 35']);
  });

  it('suppresses the Class IV support tip', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_IV, { missing: [12, 13], undercuts: { 14: 'DB' } }),
      buildRemoveEdit('rest', 'cingulum', 22),
    );

    expect(summarizeFindings(design)).toEqual(['tip abutment-without-rest 22']);
  });

  it('suppresses the Class IV support tip when only the clasp requires it', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_IV, { missing: [12, 13], undercuts: { 14: 'MB' } }),
      buildRemoveEdit('rest', 'distal', 14),
    );

    expect(summarizeFindings(design)).toEqual(['error clasp-undercut-mismatch 14']);
  });

  it('does not hide an error when it is only a tip', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { missing: [41] }),
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
      buildRemoveEdit('rest', 'cingulum', 42),
      buildRemoveEdit('rest', 'cingulum', 31),
    );

    expect(summarizeFindings(design)).toEqual([
      'error indirect-retainer-missing 43',
      'tip abutment-without-rest 42',
      'tip abutment-without-rest 31',
    ]);
  });
});
