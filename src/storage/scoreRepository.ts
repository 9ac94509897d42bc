import { Q, type Database } from '@nozbe/watermelondb';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import { PRACTICE_MODES, type PracticeMode } from '../domain';
import {
  deleteRows,
  observeTable,
  readValidRows,
  replaceRows,
  runWriter,
  type ResultListener,
  type StorageError,
  type Unsubscribe,
} from './rows';
import { TABLES } from './schema';

export interface PracticeScore {
  readonly mode: PracticeMode;
  readonly best: number;
  readonly attempts: number;
  /** Milliseconds since the Unix epoch. */
  readonly lastPlayedAt: number;
}

export interface RecordedRound extends PracticeScore {
  /** True if the round scored more than every earlier round, and more than 0. */
  readonly isNewBest: boolean;
}

interface FinishedRound {
  readonly mode: PracticeMode;
  readonly score: number;
  readonly playedAt: number;
}

const scoreRowSchema = z
  .object({
    mode: z.enum(PRACTICE_MODES),
    best: z.int().nonnegative(),
    attempts: z.int().positive(),
    last_played_at: z.number(),
  })
  .transform(({ last_played_at: lastPlayedAt, ...score }) => ({ ...score, lastPlayedAt }));

/** Omits a mode that was never played or whose row is invalid. */
export function listScores(database: Database): ResultAsync<PracticeScore[], StorageError> {
  return readValidRows(database, TABLES.practiceScores, scoreRowSchema);
}

export function observeScores(
  database: Database,
  listener: ResultListener<PracticeScore[]>,
): Unsubscribe {
  return observeTable(database, TABLES.practiceScores, listScores, listener);
}

export function recordRound(
  database: Database,
  { mode, score, playedAt }: FinishedRound,
): ResultAsync<RecordedRound, StorageError> {
  return runWriter(database, () =>
    listScores(database).andThen((scores) => {
      const previousScore = scores.find((candidate) => candidate.mode === mode);
      const previousBest = previousScore?.best ?? 0;
      const best = Math.max(previousBest, score);
      const attempts = (previousScore?.attempts ?? 0) + 1;
      const isNewBest = score > previousBest;
      return replaceRows(database, [
        {
          table: TABLES.practiceScores,
          where: [Q.where('mode', mode)],
          newRows: [{ mode, best, attempts, last_played_at: playedAt }],
        },
      ]).map(() => ({ mode, best, attempts, lastPlayedAt: playedAt, isNewBest }));
    }),
  );
}

/** Deletes the scores and the topic results in one transaction. */
export function resetPracticeScores(database: Database): ResultAsync<void, StorageError> {
  return deleteRows(database, [TABLES.practiceScores, TABLES.topicResults]);
}
