import {
  generateSamples,
  hasRepeatedArch,
  listShares,
} from '../../../tests/helpers/practiceSamples';
import { getTooth, updateTeeth } from '../dentition/dentition';
import { getPosition, SIDES } from '../dentition/teeth';
import { formatKennedyLabel, getKennedyLabel } from '../kennedy/classifyArch';
import { generateClassRound } from './rounds';

const SECOND_MOLARS = SIDES.map((side) => getPosition(side, 'secondMolar'));

describe('3,850 Name That Class items', () => {
  const rounds = generateSamples(50, generateClassRound);
  const items = rounds.flat();

  it.each([
    ['both second molars', SECOND_MOLARS],
    ['the right second molar', [SECOND_MOLARS[0]]],
    ['the left second molar', [SECOND_MOLARS[1]]],
    ['neither second molar', []],
  ])('agree with the classifier on replacing %s', (_, replacedPositions) => {
    const mismatches = items.filter(({ design, correctAnswer }) => {
      const unreplaced = updateTeeth(design.dentition, SECOND_MOLARS, {
        replacementPlanned: false,
      });
      const dentition = updateTeeth(unreplaced, replacedPositions, { replacementPlanned: true });
      return getKennedyLabel(dentition) !== formatKennedyLabel(correctAnswer);
    });

    expect(mismatches).toEqual([]);
  });

  it('have no third molars', () => {
    const thirdMolars = items.flatMap(({ design }) =>
      SIDES.map((side) => getTooth(design.dentition, getPosition(side, 'thirdMolar'))),
    );

    expect(thirdMolars.filter(({ missing }) => !missing)).toEqual([]);
  });

  it('give each of the four classes at least 15%', () => {
    const shares = listShares(items.map(({ correctAnswer }) => correctAnswer.kennedyClass));

    expect(shares.map((share) => share >= 0.15)).toEqual([true, true, true, true]);
  });

  it('include all four classes in the first 11 of a round', () => {
    const classCounts = rounds.map(
      (round) => new Set(round.slice(0, 11).map((item) => item.correctAnswer.kennedyClass)).size,
    );

    expect(new Set(classCounts)).toEqual(new Set([4]));
  });

  it('use every modification count that the stepper offers, and no other', () => {
    const counts = items.map(({ correctAnswer }) => correctAnswer.modificationCount);

    expect(new Set(counts)).toEqual(new Set([0, 1, 2, 3, 4]));
  });

  it('repeat no arch within a round', () => {
    expect(rounds.filter(hasRepeatedArch)).toEqual([]);
  });
});
