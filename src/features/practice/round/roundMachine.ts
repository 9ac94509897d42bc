import { assign, setup } from 'xstate';

import type { AnsweredItem, PracticeItem } from '../../../domain';
import { DOUBLE_TAP_LOCK_STATE } from './inputLock';

interface RoundInput {
  readonly generateItems: () => readonly PracticeItem[];
}

interface RoundContext extends RoundInput {
  readonly items: readonly PracticeItem[];
  readonly answeredItems: readonly AnsweredItem[];
}

type RoundEvent =
  { type: 'ANSWER'; answeredItem: AnsweredItem } | { type: 'NEXT' } | { type: 'RESTART' };

/** An untimed round of any item kinds: idle → question ⇄ feedback → summary. */
export const roundMachine = setup({
  types: { input: {} as RoundInput, context: {} as RoundContext, events: {} as RoundEvent },
  guards: {
    hasUnansweredItem: ({ context }) => context.answeredItems.length < context.items.length,
  },
}).createMachine({
  id: 'round',
  context: ({ input }) => ({ ...input, items: [], answeredItems: [] }),
  initial: 'idle',
  states: {
    idle: {
      entry: assign(({ context }) => ({ items: context.generateItems(), answeredItems: [] })),
      always: 'question',
    },
    question: {
      initial: 'locked',
      states: {
        locked: DOUBLE_TAP_LOCK_STATE,
        ready: {
          on: {
            ANSWER: {
              target: '#round.feedback',
              actions: assign(({ context, event }) => ({
                answeredItems: [...context.answeredItems, event.answeredItem],
              })),
            },
          },
        },
      },
    },
    feedback: {
      initial: 'locked',
      states: {
        locked: DOUBLE_TAP_LOCK_STATE,
        ready: {
          on: {
            NEXT: [
              { guard: 'hasUnansweredItem', target: '#round.question' },
              { target: '#round.summary' },
            ],
          },
        },
      },
    },
    summary: {
      initial: 'locked',
      states: {
        locked: DOUBLE_TAP_LOCK_STATE,
        ready: { on: { RESTART: '#round.idle' } },
      },
    },
  },
});
