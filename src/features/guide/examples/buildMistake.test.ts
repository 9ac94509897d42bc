import { summarizeFindings } from '../../../../tests/helpers/checkFixtures';
import { RULE_IDS } from '../../../domain';
import { buildMistake } from './buildMistake';

describe('buildMistake', () => {
  it.each(RULE_IDS)('builds a design whose first finding is %s', (ruleId) => {
    const { example } = buildMistake(ruleId, 'FDI');

    expect(summarizeFindings(example)[0]).toContain(ruleId);
  });

  it('leaves no finding in any corrected design', () => {
    const correctedExamples = RULE_IDS.flatMap(
      (ruleId) => buildMistake(ruleId, 'FDI').correctedExample ?? [],
    );

    expect(correctedExamples.flatMap(summarizeFindings)).toEqual([]);
  });

  it('has no corrected design when the fix is advice', () => {
    expect(buildMistake('insufficient-abutments', 'FDI').correctedExample).toBeNull();
  });

  it('writes the finding in the given notation', () => {
    expect(buildMistake('clasp-without-rest', 'Palmer').finding.fix).toBe(
      'Add a distal rest on UL5.',
    );
  });
});
