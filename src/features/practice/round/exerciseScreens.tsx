import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { generateClaspRound, generateReviewRound, generateTopicRound } from '../../../domain';
import { EXERCISES } from '../exercises';
import { parseTopicsParameter } from '../topics/topicRoundRoute';
import { RoundScreen } from './RoundScreen';

export function ApproveOrReturnScreen(): ReactElement {
  const { title } = EXERCISES.approveReturn;
  return <RoundScreen title={title} mode="approveReturn" generateItems={generateReviewRound} />;
}

export function WhichClaspScreen(): ReactElement {
  const { title } = EXERCISES.whichClasp;
  return <RoundScreen title={title} mode="whichClasp" generateItems={generateClaspRound} />;
}

export function TopicRoundScreen(): ReactElement {
  const topics = parseTopicsParameter(useLocalSearchParams().topics);
  return (
    <RoundScreen
      title="Topic round"
      generateItems={(random) => generateTopicRound(random, topics)}
    />
  );
}
