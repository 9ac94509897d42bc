import { fireEventAsync, screen } from '@testing-library/react-native';

import { generateTopicRound } from '../../src/domain';
import {
  buildTopicResults,
  executeSql,
  findSeededRound,
  playItems,
  pressAndSettle,
  renderPractice,
} from '../helpers';

describe('weak topics', () => {
  it('offers a mixed round before any result', async () => {
    await renderPractice('weak-topics');

    await pressAndSettle('Start a mixed round');

    expect(screen.getByLabelText('Question 1 of 10, 0 correct')).toBeOnTheScreen();
  });

  it('starts a mixed round for a link with an unknown topic', async () => {
    await renderPractice('topic-round?topics=occlusion');

    expect(screen.getByLabelText('Question 1 of 10, 0 correct')).toBeOnTheScreen();
  });

  it('reads the results again on Retry', async () => {
    const topicResults = buildTopicResults('support', 1, 4);
    const { services } = await renderPractice('', { topicResults });
    await executeSql(services.database, 'alter table topic_results rename to unavailable');
    await pressAndSettle('Weak topics');
    await executeSql(services.database, 'alter table unavailable rename to topic_results');

    await pressAndSettle('Retry');

    expect(screen.getByLabelText('Support, Needs work · 1 of 4 correct')).toBeOnTheScreen();
  });

  it('has no weak topic left after a perfect round on the weakest ones', async () => {
    const { seed, items } = findSeededRound((random) =>
      generateTopicRound(random, ['retention', 'classification']),
    );
    const topicResults = [
      ...buildTopicResults('classification', 1, 2),
      ...buildTopicResults('retention', 0, 1),
      ...buildTopicResults('bases', 3, 3),
    ];
    await renderPractice('weak-topics', { seed, topicResults });

    await pressAndSettle('Practise weak topics');
    await playItems(items, 'correct');
    await pressAndSettle('Done');

    expect(screen.getByRole('heading', { name: 'No weak topics' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Retention, On track · 5 of 6 correct')).toBeOnTheScreen();
  });

  it('are cleared from the hub when the practice scores are reset', async () => {
    await renderPractice('', { topicResults: buildTopicResults('support', 1, 4) });
    expect(screen.getByText('Work on support.')).toBeOnTheScreen();
    await fireEventAsync.press(screen.getByRole('tab', { name: 'Settings' }));

    await pressAndSettle('Reset practice scores');
    await pressAndSettle('Reset scores');

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Practice' }));
    expect(screen.getByText('See where you lose marks and practise there.')).toBeOnTheScreen();
  });
});
