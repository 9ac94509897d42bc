import { Q } from '@nozbe/watermelondb';

import type { DentalCase, Notation, PracticeMode, TopicResult } from '../src/domain';
import {
  insertCase,
  recordRound,
  recordTopicResults,
  updateSettings,
  type Database,
} from '../src/storage';

interface InitialCase extends Pick<DentalCase, 'name' | 'design'> {
  readonly createdAt?: number;
  /** Stores the case without its tooth rows. */
  readonly isUnreadable?: boolean;
}

export interface InitialData {
  readonly disclaimerAccepted?: boolean;
  readonly notation?: Notation;
  readonly cases?: readonly InitialCase[];
  readonly rounds?: readonly { mode: PracticeMode; score: number }[];
  readonly topicResults?: readonly TopicResult[];
}

/** Stores `initialData` through the app's repositories, and returns the IDs of its cases. */
export async function storeInitialData(
  database: Database,
  { cases = [], rounds = [], topicResults, ...settings }: InitialData,
): Promise<string[]> {
  if (settings.disclaimerAccepted || settings.notation) {
    (await updateSettings(database, settings))._unsafeUnwrap();
  }
  for (const round of rounds) {
    (await recordRound(database, { ...round, playedAt: Date.now() }))._unsafeUnwrap();
  }
  if (topicResults) (await recordTopicResults(database, topicResults))._unsafeUnwrap();
  const caseIds: string[] = [];
  for (const initialCase of cases) {
    const result = await insertCase(database, { createdAt: Date.now(), ...initialCase });
    if (result.isErr()) {
      throw new Error(
        `insertCase failed for "${initialCase.name}": ${JSON.stringify(result.error)}`,
      );
    }
    if (initialCase.isUnreadable) {
      const toothQuery = database.get('tooth_states').query(Q.where('case_id', result.value.id));
      await database.write(() => toothQuery.destroyAllPermanently());
    }
    caseIds.push(result.value.id);
  }
  return caseIds;
}
