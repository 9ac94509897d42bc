import { Q, type Database } from '@nozbe/watermelondb';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import { PRACTICE_TOPICS, type PracticeTopic, type TopicResult } from '../domain';
import { jsonColumnSchema } from './columnSchemas';
import {
  observeTable,
  readValidRows,
  replaceRows,
  runWriter,
  type ResultListener,
  type StorageError,
  type Unsubscribe,
} from './rows';
import { TABLES } from './schema';

const MAX_RESULTS_PER_TOPIC = 20;

interface TopicHistory {
  readonly topic: PracticeTopic;
  /** Whether each of the latest answers was correct, oldest first. */
  readonly recentResults: readonly boolean[];
}

const topicRowSchema = z
  .object({
    topic: z.enum(PRACTICE_TOPICS),
    recent_results: jsonColumnSchema.pipe(z.array(z.boolean()).min(1)),
  })
  .transform((row) => ({ topic: row.topic, recentResults: row.recent_results }));

/** Omits a topic that was never asked or whose row is invalid. */
export function listTopicHistories(database: Database): ResultAsync<TopicHistory[], StorageError> {
  return readValidRows(database, TABLES.topicResults, topicRowSchema);
}

export function observeTopicHistories(
  database: Database,
  listener: ResultListener<TopicHistory[]>,
): Unsubscribe {
  return observeTable(database, TABLES.topicResults, listTopicHistories, listener);
}

/** Appends `results`, given oldest first, and keeps the latest `MAX_RESULTS_PER_TOPIC` per topic. */
export function recordTopicResults(
  database: Database,
  results: readonly TopicResult[],
): ResultAsync<void, StorageError> {
  const topics = [...new Set(results.map((result) => result.topic))];
  return runWriter(database, () =>
    listTopicHistories(database).andThen((histories) => {
      const newRows = topics.map((topic) => {
        const allResults = [
          ...(histories.find((history) => history.topic === topic)?.recentResults ?? []),
          ...results.filter((result) => result.topic === topic).map((result) => result.correct),
        ];
        return { topic, recent_results: JSON.stringify(allResults.slice(-MAX_RESULTS_PER_TOPIC)) };
      });
      const where = [Q.where('topic', Q.oneOf(topics))];
      return replaceRows(database, [{ table: TABLES.topicResults, where, newRows }]);
    }),
  );
}
