import { createActor } from 'xstate';

import { createSeededRandom } from '../../../../tests/helpers/seededRandom';
import { generateClassRound } from '../../../domain';
import { timedRoundMachine } from './timedRoundMachine';

const ITEMS = generateClassRound(createSeededRandom(1)).slice(0, 2);
const FIRST_ANSWER = { type: 'ANSWER', itemIndex: 0, answer: ITEMS[0].correctAnswer } as const;

/** Both clocks follow the fake timers. A test moves either one further through `offsetsMs`. */
function startTimedRound() {
  const offsetsMs = { wall: 0, monotonic: 0 };
  const clock = {
    getWallTimeMs: () => jest.now() + offsetsMs.wall,
    getMonotonicTimeMs: () => jest.now() + offsetsMs.monotonic,
  };
  const actor = createActor(timedRoundMachine, { input: { clock, generateItems: () => ITEMS } });
  actor.start().send({ type: 'START' });
  return { actor, offsetsMs };
}

beforeEach(() => jest.useFakeTimers());

describe('timedRoundMachine', () => {
  it.each([
    [59_999, 'running'],
    [60_000, { summary: 'locked' }],
  ])('after %d ms is in %j', (elapsedMs, expectedState) => {
    const { actor } = startTimedRound();

    jest.advanceTimersByTime(elapsedMs);

    expect(actor.getSnapshot().value).toEqual(expectedState);
  });

  it('counts device sleep, which only the wall clock measures', () => {
    const { actor, offsetsMs } = startTimedRound();
    offsetsMs.wall = 25_000;

    actor.send({ type: 'APP_RESUMED' });

    expect(actor.getSnapshot().context.elapsedMs).toBe(25_000);
  });

  it('does not regain slept time when the wall clock is then set back', () => {
    const { actor, offsetsMs } = startTimedRound();
    offsetsMs.wall = 25_000;
    actor.send({ type: 'APP_RESUMED' });
    offsetsMs.wall = 0;

    actor.send({ type: 'APP_RESUMED' });

    expect(actor.getSnapshot().context.elapsedMs).toBe(25_000);
  });

  it.each(['wall', 'monotonic'] as const)(
    'ends without counting an answer that is late by the %s clock',
    (clockName) => {
      const { actor, offsetsMs } = startTimedRound();
      offsetsMs[clockName] = 60_000;

      actor.send(FIRST_ANSWER);

      expect(actor.getSnapshot()).toMatchObject({
        value: { summary: 'locked' },
        context: { answeredItems: [] },
      });
    },
  );

  it('counts a repeated answer once', () => {
    const { actor } = startTimedRound();
    actor.send(FIRST_ANSWER);

    actor.send(FIRST_ANSWER);

    expect(actor.getSnapshot().context.answeredItems).toHaveLength(1);
  });

  it('ends when no item is left', () => {
    const { actor } = startTimedRound();
    actor.send(FIRST_ANSWER);

    actor.send({ ...FIRST_ANSWER, itemIndex: 1 });

    expect(actor.getSnapshot().value).toEqual({ summary: 'locked' });
  });

  it('restarts with the full time and no answers', () => {
    const { actor } = startTimedRound();
    actor.send(FIRST_ANSWER);
    jest.advanceTimersByTime(61_000);

    actor.send({ type: 'START' });

    expect(actor.getSnapshot()).toMatchObject({
      value: 'running',
      context: { elapsedMs: 0, answeredItems: [] },
    });
  });
});
