import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { formatTopicList, PRACTICE_MODES, selectWeakestTopics } from '../../../domain';
import { Banner, LargeTitleHeader, ListGroup, ListRow, Screen, SectionHeader } from '../../../ui';
import { EXERCISE_TITLE } from '../designCase/exerciseTitle';
import { usePracticeScores, useRankedTopics } from '../useStoredProgress';
import { ExerciseCard } from './ExerciseCard';

export function PracticeHubScreen(): ReactElement {
  const { result: scores, retryRead } = usePracticeScores();
  const weakestTopics = selectWeakestTopics(useRankedTopics().result?.unwrapOr([]) ?? []);
  return (
    <Screen scrollable hasTabBar header={<LargeTitleHeader title="Practice" />}>
      {scores?.isErr() && (
        <Banner
          message="Your best scores could not be loaded. You can still practise."
          action={{ label: 'Retry', onPress: retryRead }}
        />
      )}
      {PRACTICE_MODES.map((mode) => (
        <ExerciseCard key={mode} mode={mode} scores={scores?.unwrapOr(undefined)} />
      ))}
      <SectionHeader title="Prepare for the practical exam" />
      <ListGroup>
        <ListRow
          icon={ClipboardPen}
          title={EXERCISE_TITLE}
          description="Design from a blank chart and have it marked."
          showChevron
          onPress={() => router.navigate('/practice/design-case')}
        />
        <ListRow
          icon={Target}
          title="Weak topics"
          description={
            weakestTopics.length > 0
              ? `Work on ${formatTopicList(weakestTopics)}.`
              : 'See where you lose marks and practise there.'
          }
          showChevron
          onPress={() => router.navigate('/practice/weak-topics')}
        />
        <ListRow
          icon={BookOpen}
          title="Guide"
          description="Classes, clasps, rests and connectors, illustrated."
          showChevron
          onPress={() => router.navigate('/guide')}
        />
      </ListGroup>
    </Screen>
  );
}
