import {
  buildBlankDesign,
  buildDesign,
  buildRemoveEdit,
  parseFdiNumber,
} from '../../../tests/helpers/designBuilders';
import { filterComponents } from '../framework/components';
import { explainAnswer } from './explainAnswer';
import type { FlawedCase } from './flaws';

const CLASS_I_CASE = { missing: [36, 37, 46, 47], undercuts: { 35: 'MB', 45: 'MB' } } as const;

function buildCaseWithoutRest(): FlawedCase {
  const correctDesign = buildDesign(CLASS_I_CASE);
  const [correctComponent] = filterComponents(correctDesign.components, 'rest');
  return {
    ruleId: 'clasp-without-rest',
    correctDesign,
    flawedDesign: buildDesign(CLASS_I_CASE, buildRemoveEdit('rest', 'mesial', 45)),
    correctComponent,
    toothPositions: correctComponent.toothPositions,
  };
}

describe('explainAnswer', () => {
  it('names the flaw of a card, its effect and its fix', () => {
    const flawedCase = buildCaseWithoutRest();

    const explanation = explainAnswer(
      {
        mode: 'approveReturn',
        topic: 'support',
        design: flawedCase.flawedDesign,
        flawedCase,
        correctAnswer: 'return',
        answer: 'approve',
      },
      'FDI',
    );

    expect(explanation).toEqual({
      answerLabel: 'Approve',
      title: 'Clasp without a rest',
      reason: expect.stringMatching(/^Without a rest, .* Add a mesial rest on 45\.$/),
    });
  });

  it('explains one component of a correct card', () => {
    const flawedCase = buildCaseWithoutRest();

    const explanation = explainAnswer(
      {
        mode: 'approveReturn',
        topic: null,
        design: flawedCase.correctDesign,
        flawedCase,
        correctAnswer: 'approve',
        answer: 'return',
      },
      'FDI',
    );

    expect(explanation).toEqual({
      answerLabel: 'Return',
      title: 'This design has no flaw',
      reason: expect.stringMatching(/^Mesial rest: 45 borders a free end\./),
    });
  });

  it('gives the reason for the right clasp and against the chosen one', () => {
    const explanation = explainAnswer(
      {
        mode: 'whichClasp',
        topic: 'retention',
        design: buildDesign(CLASS_I_CASE),
        position: parseFdiNumber(35),
        options: ['akers', 'rpi', 'reverseAkers', 'embrasure'],
        correctAnswer: 'rpi',
        answer: 'akers',
      },
      'Universal',
    );

    expect(explanation).toEqual({
      answerLabel: 'Akers',
      title: 'RPI on 20',
      reason: expect.stringContaining('mesiobuccal on a free-end abutment'),
      objection: expect.stringContaining('an Akers clasp cannot release, so it levers 20'),
    });
  });

  it('names the space that decides the class', () => {
    const explanation = explainAnswer(
      {
        mode: 'nameClass',
        topic: 'classification',
        design: buildBlankDesign({ missing: [35, 36] }),
        correctAnswer: { kennedyClass: 'III', modificationCount: 0 },
        answer: { kennedyClass: 'II', modificationCount: 1 },
      },
      'FDI',
    );

    expect(explanation).toEqual({
      answerLabel: 'Class II, modification 1',
      title: 'Class III, 0 modifications',
      reason: expect.stringContaining('The bounded space at 35–36 decides the class.'),
    });
  });
});
