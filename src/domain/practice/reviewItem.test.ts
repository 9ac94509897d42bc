import { generateSamples, hasRepeatedArch } from '../../../tests/helpers/practiceSamples';
import { CLINICAL_CONDITIONS, getTooth } from '../dentition/dentition';
import { filterComponents } from '../framework/components';
import { listDesignFindings } from './flaws';
import type { ReviewItem } from './items';
import { generateReviewRound } from './rounds';

function listFlawedItems(items: readonly ReviewItem[]): ReviewItem[] {
  return items.filter(({ correctAnswer }) => correctAnswer === 'return');
}

function getFlawedShare(items: readonly ReviewItem[]): number {
  return listFlawedItems(items).length / items.length;
}

describe('2,000 Approve or Return cards', () => {
  const rounds = generateSamples(200, generateReviewRound);
  const items = rounds.flat();
  const correctItems = items.filter(({ correctAnswer }) => correctAnswer === 'approve');

  it('come in rounds of 10', () => {
    expect(new Set(rounds.map((round) => round.length))).toEqual(new Set([10]));
  });

  it('have 4 to 6 flaws in a round', () => {
    expect(new Set(rounds.map((round) => listFlawedItems(round).length))).toEqual(
      new Set([4, 5, 6]),
    );
  });

  it('have no finding at all when the answer is Approve', () => {
    expect(correctItems.flatMap(({ design }) => listDesignFindings(design))).toEqual([]);
  });

  it('have exactly one finding, an error, when the answer is Return', () => {
    const severities = listFlawedItems(items).map(({ design }) =>
      listDesignFindings(design)
        .map(({ severity }) => severity)
        .join(),
    );

    expect(new Set(severities)).toEqual(new Set(['error']));
  });

  it('show 13 kinds of flaw', () => {
    const ruleIds = listFlawedItems(items).map(
      ({ design }) => listDesignFindings(design)[0].ruleId,
    );

    expect(new Set(ruleIds).size).toBe(13);
  });

  it('have an undercut on every clasped tooth', () => {
    const locations = items.flatMap(({ design: { dentition, components } }) =>
      filterComponents(components, 'clasp')
        .flatMap((clasp) => clasp.toothPositions)
        .map((position) => getTooth(dentition, position).undercutLocation),
    );

    expect(new Set(locations)).toEqual(new Set(['MB', 'DB', 'ML', 'DL']));
  });

  it('repeat no arch within a round', () => {
    expect(rounds.filter(hasRepeatedArch)).toEqual([]);
  });

  it.each([0, 4, 9])('are flawed about half the time at index %d', (itemIndex) => {
    const flawedShare = getFlawedShare(rounds.map((round) => round[itemIndex]));

    expect(Math.abs(flawedShare - 0.5)).toBeLessThan(0.12);
  });

  it.each(CLINICAL_CONDITIONS)('are flawed about half the time with %s', (condition) => {
    const flawedShare = getFlawedShare(
      items.filter(({ design }) => design.dentition.clinicalConditions[condition]),
    );

    expect(Math.abs(flawedShare - 0.5)).toBeLessThan(0.12);
  });

  it('count towards no topic when the answer is Approve', () => {
    expect(new Set(correctItems.map(({ topic }) => topic))).toEqual(new Set([null]));
  });
});
