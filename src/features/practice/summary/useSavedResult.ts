import { useMachine } from '@xstate/react';
import { assign, fromPromise, setup } from 'xstate';

import type { PracticeMode, TopicResult } from '../../../domain';
import { useServices, type Services } from '../../../services';
import { recordRound, recordTopicResults, type RecordedRound } from '../../../storage';

interface PracticeResult {
  readonly topicResults: readonly TopicResult[];
  /** Absent for an exercise that keeps no best score. */
  readonly round?: { readonly mode: PracticeMode; readonly score: number };
}

interface SaveInput extends PracticeResult {
  readonly services: Services;
}

interface SaveContext extends SaveInput {
  readonly recordedRound?: RecordedRound;
}

const saveScore = fromPromise(async ({ input: { services, round } }: { input: SaveInput }) => {
  const playedAt = services.clock.getWallTimeMs();
  return round && recordRound(services.database, { ...round, playedAt });
});

const saveTopicResults = fromPromise(async ({ input }: { input: SaveInput }) =>
  recordTopicResults(input.services.database, input.topicResults),
);

/** A retry resumes at the write that failed, so that no attempt is counted twice. */
const saveResultMachine = setup({
  types: { input: {} as SaveInput, context: {} as SaveContext, events: {} as { type: 'RETRY' } },
  actors: { saveScore, saveTopicResults },
}).createMachine({
  context: ({ input }) => input,
  initial: 'savingScore',
  states: {
    savingScore: {
      invoke: {
        src: 'saveScore',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output?.isErr() ?? false, target: 'scoreFailed' },
          {
            target: 'savingTopics',
            actions: assign(({ event }) => ({ recordedRound: event.output?.unwrapOr(undefined) })),
          },
        ],
      },
    },
    savingTopics: {
      invoke: {
        src: 'saveTopicResults',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output.isErr(), target: 'topicsFailed' },
          { target: 'saved' },
        ],
      },
    },
    scoreFailed: { tags: 'failed', on: { RETRY: 'savingScore' } },
    topicsFailed: { tags: 'failed', on: { RETRY: 'savingTopics' } },
    saved: {},
  },
});

interface SavedResult {
  /** Set once the score is stored. */
  readonly recordedRound?: RecordedRound;
  readonly hasSaveFailed: boolean;
  readonly retrySave: () => void;
}

/** Saves `result` once, when the calling component mounts. */
export function useSavedResult(result: PracticeResult): SavedResult {
  const services = useServices();
  const [snapshot, send] = useMachine(saveResultMachine, { input: { ...result, services } });
  return {
    recordedRound: snapshot.context.recordedRound,
    hasSaveFailed: snapshot.hasTag('failed'),
    retrySave: () => send({ type: 'RETRY' }),
  };
}
