import { assign, setup } from 'xstate';

import type { KennedyClass } from '../../../domain';
import { DOUBLE_TAP_LOCK_STATE } from '../round/inputLock';

interface CaseSelectionContext {
  /** Null requests a case of any class. */
  readonly requestedClass: KennedyClass | null;
}

type CaseSelectionEvent =
  | { type: 'SELECT_CLASS'; requestedClass: KennedyClass | null }
  | { type: 'START' }
  | { type: 'NEXT_CASE' };

/** selecting ⇄ started. Each entry into `started` runs a new `designCaseMachine`. */
export const caseSelectionMachine = setup({
  types: { context: {} as CaseSelectionContext, events: {} as CaseSelectionEvent },
}).createMachine({
  context: { requestedClass: null },
  initial: 'selecting',
  states: {
    selecting: {
      initial: 'locked',
      states: {
        locked: DOUBLE_TAP_LOCK_STATE,
        ready: {},
      },
      on: {
        SELECT_CLASS: {
          actions: assign(({ event }) => ({ requestedClass: event.requestedClass })),
        },
        START: 'started',
      },
    },
    started: { on: { NEXT_CASE: 'selecting' } },
  },
});
