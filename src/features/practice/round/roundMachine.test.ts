import { createActor, type Actor } from 'xstate';

import { createSeededRandom } from '../../../../tests/helpers/seededRandom';
import { generateClassRound } from '../../../domain';
import { DOUBLE_TAP_LOCK_MS } from './inputLock';
import { roundMachine } from './roundMachine';

type RoundActor = Actor<typeof roundMachine>;

const ITEMS = generateClassRound(createSeededRandom(1)).slice(0, 2);
const ANSWER = {
  type: 'ANSWER',
  answeredItem: { ...ITEMS[0], answer: ITEMS[0].correctAnswer },
} as const;
const NEXT = { type: 'NEXT' } as const;
const RESTART = { type: 'RESTART' } as const;

/** Starts a round of two items and sends each event once the input lock has expired. */
function startRound(...events: Parameters<RoundActor['send']>[0][]): RoundActor {
  const actor = createActor(roundMachine, { input: { generateItems: () => ITEMS } }).start();
  for (const event of events) {
    jest.advanceTimersByTime(DOUBLE_TAP_LOCK_MS);
    actor.send(event);
  }
  return actor;
}

beforeEach(() => jest.useFakeTimers());

describe('roundMachine', () => {
  it.each([
    ['question', 'the start', []],
    ['feedback', 'an answer', [ANSWER]],
    ['question', 'the first feedback', [ANSWER, NEXT]],
    ['summary', 'the last feedback', [ANSWER, NEXT, ANSWER, NEXT]],
  ])('is in %s after %s', (expectedState, _, events) => {
    expect(startRound(...events).getSnapshot().value).toEqual({ [expectedState]: 'locked' });
  });

  it('records one answer for an item', () => {
    expect(startRound(ANSWER, ANSWER).getSnapshot().context.answeredItems).toHaveLength(1);
  });

  it.each([
    ['skip the feedback', [ANSWER], NEXT, 'feedback'],
    ['answer the next item', [ANSWER, NEXT], ANSWER, 'question'],
    ['skip the summary', [ANSWER, NEXT, ANSWER, NEXT], RESTART, 'summary'],
  ])('does not let a double tap %s', (_, events, secondTap, expectedState) => {
    const actor = startRound(...events);

    actor.send(secondTap);

    expect(actor.getSnapshot().value).toEqual({ [expectedState]: 'locked' });
  });

  it('clears the answers on restart', () => {
    const actor = startRound(ANSWER, NEXT, ANSWER, NEXT, RESTART);

    expect(actor.getSnapshot().context.answeredItems).toEqual([]);
  });
});
