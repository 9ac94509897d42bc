import { summarizeFindings } from '../../../../tests/helpers/checkFixtures';
import {
  APPLEGATE_RULES,
  getKennedyLabel,
  KENNEDY_CLASSES,
  listApplegateSteps,
} from '../../../domain';
import { buildExample } from './buildExample';
import { APPLEGATE_EXAMPLES, CLASS_EXAMPLES, MODIFICATION_EXAMPLE } from './classExamples';

describe('CLASS_EXAMPLES', () => {
  it.each([
    ['I', 'Class I, 0 modifications'],
    ['II', 'Class II, 0 modifications'],
    ['III', 'Class III, 0 modifications'],
    ['IV', 'Class IV'],
  ] as const)('classifies example %s as "%s"', (kennedyClass, expectedLabel) => {
    const { dentition } = buildExample(CLASS_EXAMPLES[kennedyClass]);

    expect(getKennedyLabel(dentition)).toBe(expectedLabel);
  });

  it.each(KENNEDY_CLASSES)('has no finding in the Class %s framework', (kennedyClass) => {
    expect(summarizeFindings(buildExample(CLASS_EXAMPLES[kennedyClass]))).toEqual([]);
  });
});

describe('MODIFICATION_EXAMPLE', () => {
  it('has one modification', () => {
    const { dentition } = buildExample(MODIFICATION_EXAMPLE);

    expect(getKennedyLabel(dentition)).toBe('Class II, modification 1');
  });
});

describe('APPLEGATE_EXAMPLES', () => {
  it('has one example for each rule', () => {
    expect(APPLEGATE_EXAMPLES).toHaveLength(APPLEGATE_RULES.length);
  });

  it.each([
    [1, 'Mark any tooth that will be extracted as missing.'],
    [2, 'Ignored: 48 and 38.'],
    [3, 'Counted: 38.'],
    [4, 'Ignored: 27.'],
    [5, '36–37: a free end on one side is Class II.'],
    [6, 'Also missing: 11–21.'],
    [7, '2 spaces give modification 2.'],
    [8, 'A space crosses the midline, but it is not the only one, so this is not Class IV.'],
  ])('gives rule %i the outcome "%s"', (ruleNumber, expectedOutcome) => {
    const { dentition } = buildExample(APPLEGATE_EXAMPLES[ruleNumber - 1]);

    expect(listApplegateSteps(dentition, 'FDI')[ruleNumber - 1].outcome).toBe(expectedOutcome);
  });
});
