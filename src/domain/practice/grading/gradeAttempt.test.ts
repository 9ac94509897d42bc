import {
  buildAddEdit,
  buildBlankDesign,
  buildDesign,
} from '../../../../tests/helpers/designBuilders';
import { CLASS_I_CASE } from '../../../../tests/helpers/gradingFixtures';
import { gradeAttempt, listAttemptTopicResults, type Attempt } from './gradeAttempt';

function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    design: buildDesign(CLASS_I_CASE),
    classAnswer: { kennedyClass: 'I', modificationCount: 0 },
    isClassGiven: false,
    ...overrides,
  };
}

const ACCEPTABLE_DESIGN = buildDesign(CLASS_I_CASE, buildAddEdit('clasp', 'rpa', 35));

describe('gradeAttempt', () => {
  it('scores 12 of 12 for the right class and the generated design', () => {
    expect(gradeAttempt(buildAttempt(), 'FDI')).toMatchObject({ score: 12, maxScore: 12 });
  });

  it('deducts one mark for an acceptable stage', () => {
    expect(gradeAttempt(buildAttempt({ design: ACCEPTABLE_DESIGN }), 'FDI').score).toBe(11);
  });

  it('scores only the classification of a blank design', () => {
    const attempt = buildAttempt({ design: buildBlankDesign(CLASS_I_CASE) });

    expect(gradeAttempt(attempt, 'FDI').score).toBe(2);
  });

  it('gives nothing for the right class with a wrong modification count', () => {
    const attempt = buildAttempt({ classAnswer: { kennedyClass: 'I', modificationCount: 1 } });

    expect(gradeAttempt(attempt, 'FDI').stages[0]).toMatchObject({
      mark: 'needsWork',
      remarks: [{ title: 'This is Class I, 0 modifications' }],
    });
  });

  it('scores out of 10 when there was nothing to classify', () => {
    expect(gradeAttempt(buildAttempt({ classAnswer: null }), 'FDI').maxScore).toBe(10);
  });

  it('writes its reasons in the given notation', () => {
    const { remarks } = gradeAttempt(buildAttempt(), 'Palmer').stages[3];

    expect(remarks[0].reason).toContain('LR3 and LL3');
  });
});

describe('listAttemptTopicResults', () => {
  it('counts an acceptable stage as correct', () => {
    const results = listAttemptTopicResults(buildAttempt({ design: ACCEPTABLE_DESIGN }));

    expect(results).toContainEqual({ topic: 'retention', correct: true });
  });

  it('omits classification when the class was given', () => {
    const results = listAttemptTopicResults(buildAttempt({ isClassGiven: true }));

    expect(results.map(({ topic }) => topic)).not.toContain('classification');
  });
});
