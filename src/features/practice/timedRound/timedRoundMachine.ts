import { assign, setup } from 'xstate';

import type { Answered, ClassAnswer, ClassItem } from '../../../domain';
import type { Clock } from '../../../services';
import { INPUT_LOCKED_TAG } from '../round/inputLock';

export const TIME_LIMIT_SECONDS = 60;

const MS_PER_SECOND = 1000;

/** The deadline arrives while the student is still tapping where the summary's buttons appear. */
const SUMMARY_LOCK_MS = 1000;

interface TimedRoundInput {
  readonly clock: Clock;
  readonly generateItems: () => readonly ClassItem[];
}

interface TimedRoundContext extends TimedRoundInput {
  readonly items: readonly ClassItem[];
  readonly answeredItems: readonly Answered<ClassItem>[];
  readonly startWallTimeMs: number;
  readonly startMonotonicTimeMs: number;
  readonly elapsedMs: number;
}

type TimedRoundEvent =
  | { type: 'START' }
  | { type: 'ANSWER'; itemIndex: number; answer: ClassAnswer }
  | { type: 'APP_RESUMED' };

/**
 * Timers pause in the background, the monotonic clock stops during sleep, and the wall clock can be
 * set back. Each under-reports, so the elapsed time is the largest reading.
 */
function measureElapsedMs(context: TimedRoundContext): number {
  return Math.max(
    context.elapsedMs,
    context.clock.getWallTimeMs() - context.startWallTimeMs,
    context.clock.getMonotonicTimeMs() - context.startMonotonicTimeMs,
  );
}

export function getRemainingSeconds(elapsedMs: number): number {
  return TIME_LIMIT_SECONDS - Math.floor(elapsedMs / MS_PER_SECOND);
}

/** Name That Class: idle → running → summary. */
export const timedRoundMachine = setup({
  types: {
    input: {} as TimedRoundInput,
    context: {} as TimedRoundContext,
    events: {} as TimedRoundEvent,
  },
  actions: {
    startRound: assign(({ context }) => ({
      items: context.generateItems(),
      answeredItems: [],
      startWallTimeMs: context.clock.getWallTimeMs(),
      startMonotonicTimeMs: context.clock.getMonotonicTimeMs(),
      elapsedMs: 0,
    })),
    updateElapsedTime: assign(({ context }) => ({ elapsedMs: measureElapsedMs(context) })),
  },
  guards: {
    isRoundOver: ({ context }) =>
      getRemainingSeconds(context.elapsedMs) <= 0 ||
      context.answeredItems.length === context.items.length,
  },
  delays: {
    untilNextSecond: ({ context }) =>
      Math.ceil(MS_PER_SECOND - (context.elapsedMs % MS_PER_SECOND)),
  },
}).createMachine({
  id: 'timedRound',
  context: ({ input }) => ({
    ...input,
    items: [],
    answeredItems: [],
    startWallTimeMs: 0,
    startMonotonicTimeMs: 0,
    elapsedMs: 0,
  }),
  initial: 'idle',
  states: {
    idle: { on: { START: { target: 'running', actions: 'startRound' } } },
    running: {
      entry: 'updateElapsedTime',
      always: { guard: 'isRoundOver', target: 'summary' },
      after: { untilNextSecond: { target: 'running', reenter: true } },
      on: {
        APP_RESUMED: { target: 'running', reenter: true },
        ANSWER: [
          {
            // A repeated tap carries the index of the item that is already answered.
            guard: ({ context, event }) =>
              event.itemIndex === context.answeredItems.length &&
              getRemainingSeconds(measureElapsedMs(context)) > 0,
            actions: assign(({ context, event: { itemIndex, answer } }) => ({
              answeredItems: [...context.answeredItems, { ...context.items[itemIndex], answer }],
            })),
          },
          { actions: 'updateElapsedTime' },
        ],
      },
    },
    summary: {
      initial: 'locked',
      states: {
        locked: { tags: INPUT_LOCKED_TAG, after: { [SUMMARY_LOCK_MS]: 'ready' } },
        ready: { on: { START: { target: '#timedRound.running', actions: 'startRound' } } },
      },
    },
  },
});
