import { rankTopics, type TopicAccuracy } from '../../domain';
import { useStoredQuery, type StoredQuery } from '../../services';
import { observeScores, observeTopicHistories, type PracticeScore } from '../../storage';

export function usePracticeScores(): StoredQuery<PracticeScore[]> {
  return useStoredQuery(observeScores);
}

/** The topics that have been asked, weakest first. */
export function useRankedTopics(): StoredQuery<TopicAccuracy[]> {
  const { result, retryRead } = useStoredQuery(observeTopicHistories);
  return { result: result?.map(rankTopics), retryRead };
}
