import { generateSamples } from '../../../tests/helpers/practiceSamples';
import { DESIGN_TOPICS, RULE_TABLE } from '../check/ruleTable';
import { FLAW_RULE_IDS, generateFlawedCase, listDesignFindings } from './flaws';

describe.each(FLAW_RULE_IDS)('generateFlawedCase for %s', (ruleId) => {
  const flawedCases = generateSamples(40, (random) => generateFlawedCase(random, ruleId));

  it('has that error as its only finding', () => {
    for (const { flawedDesign } of flawedCases) {
      expect(listDesignFindings(flawedDesign)).toMatchObject([{ ruleId, severity: 'error' }]);
    }
  });

  it('has the same dentition with and without the flaw', () => {
    for (const { flawedDesign, correctDesign } of flawedCases) {
      expect(flawedDesign.dentition).toEqual(correctDesign.dentition);
    }
  });
});

describe('FLAW_RULE_IDS', () => {
  it('covers every design topic', () => {
    const topics = FLAW_RULE_IDS.map((ruleId) => RULE_TABLE[ruleId].topic);

    expect(new Set(topics)).toEqual(new Set(DESIGN_TOPICS));
  });
});
