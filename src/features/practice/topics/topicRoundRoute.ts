import { router } from 'expo-router';
import { z } from 'zod';

import { PRACTICE_TOPICS, type PracticeTopic } from '../../../domain';

const topicsParameterSchema = z
  .string()
  .transform((parameter) => parameter.split(','))
  .pipe(z.array(z.enum(PRACTICE_TOPICS)));

export function openTopicRound(topics: readonly PracticeTopic[]): void {
  router.navigate({ pathname: '/practice/topic-round', params: { topics: topics.join(',') } });
}

/** A deep link with a missing or invalid parameter gets a round on every topic. */
export function parseTopicsParameter(parameter: unknown): readonly PracticeTopic[] {
  return topicsParameterSchema.safeParse(parameter).data ?? PRACTICE_TOPICS;
}
