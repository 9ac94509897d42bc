import { countBy, uniqBy } from 'es-toolkit/array';

import {
  generateSamples,
  hasRepeatedArch,
  listShares,
} from '../../../tests/helpers/practiceSamples';
import { checkDesign } from '../check/checkDesign';
import type { Severity } from '../check/findings';
import { getTooth } from '../dentition/dentition';
import { findClasp, type ClaspType } from '../framework/components';
import { buildMinorConnectors, planAttachments } from '../framework/minorConnectors';
import { createManualClasp } from '../framework/placement';
import { planClaspRests } from '../framework/restPlan';
import { analyzeArch, getAbutment } from '../kennedy/analyzeArch';
import { explainAnswer } from './explainAnswer';
import type { ClaspItem } from './items';
import { generateClaspRound } from './rounds';

function listDistractors({ options, correctAnswer }: ClaspItem): ClaspType[] {
  return options.filter((option) => option !== correctAnswer);
}

/** Checks `claspType` as a complete assembly, with its rests and minor connectors. */
function findSeverity({ design, position }: ClaspItem, claspType: ClaspType): Severity | undefined {
  const analysis = analyzeArch(design.dentition);
  const clasp = createManualClasp(analysis, position, claspType);
  const assembly = [clasp, ...planClaspRests(analysis, clasp)];
  const components = [...assembly, ...buildMinorConnectors(planAttachments(analysis, assembly))];
  const findings = checkDesign(design.dentition, components)._unsafeUnwrap();
  return findings.find((finding) => finding.component === clasp)?.severity;
}

/** Items with equal keys pose the same clinical question, so they get the same explanations. */
function getSituationKey({ design: { dentition }, position, options }: ClaspItem): string {
  return JSON.stringify([
    getAbutment(analyzeArch(dentition), position),
    getTooth(dentition, position).undercutLocation,
    dentition.clinicalConditions.shallowVestibule,
    [...options].sort(),
  ]);
}

describe('2,000 Which Clasp? items', () => {
  const rounds = generateSamples(200, generateClaspRound);
  const items = rounds.flat();
  const distinctItems = uniqBy(items, getSituationKey);

  it('come in rounds of 10', () => {
    expect(new Set(rounds.map((round) => round.length))).toEqual(new Set([10]));
  });

  it('have four different options', () => {
    expect(new Set(items.map(({ options }) => new Set(options).size))).toEqual(new Set([4]));
  });

  it('have the generated clasp as the answer', () => {
    const mismatches = items.filter(
      ({ design, position, correctAnswer }) =>
        findClasp(design.components, position)?.detail !== correctAnswer,
    );

    expect(mismatches).toEqual([]);
  });

  it('have only distractors that are errors in the check', () => {
    const severities = items.flatMap((item) =>
      listDistractors(item).map((distractor) => findSeverity(item, distractor)),
    );

    expect(new Set(severities)).toEqual(new Set(['error']));
  });

  it('have an objection for each distractor', () => {
    const objections = distinctItems.flatMap((item) =>
      listDistractors(item).map((answer) => explainAnswer({ ...item, answer }, 'FDI').objection),
    );

    expect(objections).not.toContain(undefined);
  });

  it('raise no objection to the right answer', () => {
    const objections = distinctItems.map(
      (item) => explainAnswer({ ...item, answer: item.correctAnswer }, 'FDI').objection,
    );

    expect(new Set(objections)).toEqual(new Set([undefined]));
  });

  it.each<[ClaspType, ClaspType]>([
    ['rpa', 'reverseRpa'],
    ['reverseRpa', 'rpa'],
    ['modifiedTBar', 'rpi'],
    ['combination', 'reverseRpa'],
    ['akers', 'embrasure'],
    ['reverseAkers', 'embrasure'],
  ])('never offer %s against the answer %s', (nearSynonym, answer) => {
    const distractors = items
      .filter(({ correctAnswer }) => correctAnswer === answer)
      .flatMap(listDistractors);

    expect(distractors).not.toContain(nearSynonym);
  });

  it('ask about no lingual undercut on a terminal abutment', () => {
    const locations = items
      .filter(
        ({ design, position }) =>
          getAbutment(analyzeArch(design.dentition), position).role === 'terminal',
      )
      .map(({ design, position }) => getTooth(design.dentition, position).undercutLocation);

    expect(new Set(locations)).toEqual(new Set(['MB', 'DB']));
  });

  it('have the same answer at most 3 times in a round', () => {
    const answerCounts = rounds.flatMap((round) =>
      Object.values(countBy(round, ({ correctAnswer }) => correctAnswer)),
    );

    expect(Math.max(...answerCounts)).toBe(3);
  });

  it('put the answer at each of the four indexes equally often', () => {
    const indexes = items.map(({ options, correctAnswer }) => options.indexOf(correctAnswer));

    expect(listShares(indexes)).toEqual(Array(4).fill(expect.closeTo(0.25, 1)));
  });

  it('repeat no arch within a round', () => {
    expect(rounds.filter(hasRepeatedArch)).toEqual([]);
  });
});
