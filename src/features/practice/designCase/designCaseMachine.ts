import { assign, raise, setup } from 'xstate';

import {
  createBlankDesign,
  generateSurveyedCase,
  isClassAnswerCorrect,
  listAttemptTopicResults,
  type Attempt,
  type ClassAnswer,
  type Design,
  type KennedyClass,
  type RandomSource,
  type TopicResult,
} from '../../../domain';
import { createHistory, pushHistory, redoHistory, undoHistory, type History } from '../../cases';
import { DOUBLE_TAP_LOCK_STATE } from '../round/inputLock';

interface DesignCaseInput {
  readonly random: RandomSource;
  /** Null requests a case of any class. */
  readonly requestedClass: KennedyClass | null;
}

interface DesignCaseContext {
  readonly requestedClass: KennedyClass | null;
  readonly modelDesign: Design;
  readonly classAnswer: ClassAnswer | null;
  readonly history: History<Design>;
  readonly submissionCount: number;
  /** The results of the first submission. Later ones follow the feedback, so they do not count. */
  readonly topicResults: readonly TopicResult[] | null;
}

type DesignCaseEvent =
  | { type: 'CLASSIFY'; classAnswer: ClassAnswer | null }
  | { type: 'RECLASSIFY' }
  | { type: 'EDIT'; design: Design }
  | { type: 'UNDO' }
  | { type: 'REDO' }
  | { type: 'SUBMIT' }
  | { type: 'OPEN_COMPARISON' }
  | { type: 'CLOSE_COMPARISON' }
  | { type: 'RETRY'; keepsDesign: boolean };

export function getAttempt({ history, classAnswer, requestedClass }: DesignCaseContext): Attempt {
  return { design: history.present, classAnswer, isClassGiven: requestedClass !== null };
}

/** The attempts at one case: classifying ⇄ designing → results ⇄ comparison. */
export const designCaseMachine = setup({
  types: {
    input: {} as DesignCaseInput,
    context: {} as DesignCaseContext,
    events: {} as DesignCaseEvent | { type: 'LOCK_INPUT' },
  },
  actions: { lockInput: raise({ type: 'LOCK_INPUT' }) },
  guards: {
    isClassAnswerWrong: ({ context: { classAnswer, modelDesign } }) =>
      classAnswer !== null && !isClassAnswerCorrect(modelDesign.dentition, classAnswer),
  },
}).createMachine({
  context: ({ input: { random, requestedClass } }) => {
    const modelDesign = generateSurveyedCase(random, { kennedyClass: requestedClass ?? undefined });
    return {
      requestedClass,
      modelDesign,
      classAnswer: null,
      history: createHistory(createBlankDesign(modelDesign.dentition)),
      submissionCount: 0,
      topicResults: null,
    };
  },
  type: 'parallel',
  states: {
    input: {
      initial: 'ready',
      on: { LOCK_INPUT: '.locked' },
      states: {
        ready: {},
        locked: DOUBLE_TAP_LOCK_STATE,
      },
    },
    step: {
      initial: 'classifying',
      states: {
        classifying: {
          entry: 'lockInput',
          on: {
            CLASSIFY: {
              target: 'designing',
              actions: assign(({ event }) => ({ classAnswer: event.classAnswer })),
            },
          },
        },
        designing: {
          entry: 'lockInput',
          on: {
            RECLASSIFY: 'classifying',
            EDIT: {
              actions: assign(({ context, event }) => ({
                history: pushHistory(context.history, event.design),
              })),
            },
            UNDO: { actions: assign(({ context }) => ({ history: undoHistory(context.history) })) },
            REDO: { actions: assign(({ context }) => ({ history: redoHistory(context.history) })) },
            SUBMIT: {
              target: 'results',
              actions: assign(({ context }) => ({
                submissionCount: context.submissionCount + 1,
                topicResults: context.topicResults ?? listAttemptTopicResults(getAttempt(context)),
              })),
            },
          },
        },
        results: {
          entry: 'lockInput',
          on: {
            OPEN_COMPARISON: 'comparison',
            RETRY: {
              target: 'retrying',
              actions: assign(({ context, event }) => ({
                history: event.keepsDesign
                  ? context.history
                  : pushHistory(context.history, createBlankDesign(context.modelDesign.dentition)),
              })),
            },
          },
        },
        comparison: { entry: 'lockInput', on: { CLOSE_COMPARISON: 'results' } },
        retrying: {
          always: [{ guard: 'isClassAnswerWrong', target: 'classifying' }, { target: 'designing' }],
        },
      },
    },
  },
});
