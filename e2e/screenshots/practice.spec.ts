import {
  generateClaspRound,
  generateClassRound,
  generateReviewRound,
  generateTopicRound,
} from '../../src/domain';
import { buildTopicResults, findSeededRound } from '../../tests/helpers/practiceAnswers';
import {
  answerItem,
  dismissFeedback,
  expect,
  getCenterPoint,
  getQuestionChart,
  launchApp,
  playItems,
  setFaults,
  skipInputLock,
  startTouch,
  tapButton,
  tapOption,
  test,
} from '../helpers';

const HUB_SCENARIO = { disclaimerAccepted: true, initialUrl: '/practice' };

test.beforeEach(({ page }) => page.clock.install());

test('hub and weak topics before any round', async ({ page, captureScreen }) => {
  await launchApp(page, HUB_SCENARIO);
  await expect(page.getByText('Not played yet')).toHaveCount(3);
  await captureScreen('practice-hub-new');
  await tapButton(page, 'Weak topics');
  await captureScreen('practice-topics-empty');
});

test('weak topics that do not load', async ({ page, captureScreen }) => {
  await launchApp(page, HUB_SCENARIO);
  await expect(page.getByText('Not played yet')).toHaveCount(3);
  await setFaults(page, { databaseRead: 'error' });
  await tapButton(page, 'Weak topics');
  await captureScreen('practice-topics-error');
  await tapButton(page, 'Back');
  await setFaults(page, { databaseRead: 'pending' });
  await tapButton(page, 'Weak topics');
  await captureScreen('practice-topics-loading');
});

test('hub whose scores do not load', async ({ page, captureScreen }) => {
  await launchApp(page, { disclaimerAccepted: true });
  await expect(page.getByText('No cases yet')).toBeVisible();
  await setFaults(page, { databaseRead: 'error' });
  await page.getByRole('tab', { name: 'Practice' }).tap();
  await captureScreen('practice-hub-error');
});

test('hub and weak topics with results', async ({ page, captureScreen }) => {
  await launchApp(page, {
    ...HUB_SCENARIO,
    rounds: [
      { mode: 'approveReturn', score: 8 },
      { mode: 'whichClasp', score: 9 },
      { mode: 'nameClass', score: 14 },
    ],
    topicResults: [
      ...buildTopicResults('classification', 18, 20),
      ...buildTopicResults('support', 7, 8),
      ...buildTopicResults('retention', 16, 20),
      ...buildTopicResults('indirectRetention', 2, 6),
      ...buildTopicResults('connectors', 5, 9),
    ],
  });
  await expect(page.getByText('8 / 10')).toBeVisible();
  await captureScreen('practice-hub');
  await page.getByRole('button', { name: 'Guide' }).scrollIntoViewIfNeeded();
  await captureScreen('practice-hub-exam');
  await tapButton(page, 'Weak topics');
  await captureScreen('practice-topics');
});

test('no weak topic', async ({ page, captureScreen }) => {
  await launchApp(page, { ...HUB_SCENARIO, topicResults: buildTopicResults('retention', 9, 10) });
  await tapButton(page, 'Weak topics');
  await captureScreen('practice-topics-none');
});

test('Approve or Return', async ({ page, captureScreen }) => {
  const { seed, items } = findSeededRound(
    generateReviewRound,
    ([first, second]) => first.topic === 'indirectRetention' && second.correctAnswer === 'approve',
  );
  await launchApp(page, { ...HUB_SCENARIO, seed });
  await tapButton(page, /^Approve or Return/);
  await captureScreen('practice-review');
  await skipInputLock(page);
  const touch = await startTouch(page, await getCenterPoint(getQuestionChart(page)));
  await touch.moveBy({ x: -70, y: 0 });
  await captureScreen('practice-review-swipe');
  await touch.moveBy({ x: -70, y: 0 });
  await touch.release();
  await expect(page.getByText('Correct to return')).toBeVisible();
  await captureScreen('practice-review-corrected');
  await tapOption(page, 'As shown');
  await captureScreen('practice-review-flaw');
  await dismissFeedback(page);
  await answerItem(page, items[1], 'wrong');
  await captureScreen('practice-review-wrong');
  await tapButton(page, 'Leave round');
  await captureScreen('practice-leave');
});

test('Which Clasp?', async ({ page, captureScreen }) => {
  const { seed, items } = findSeededRound(
    generateClaspRound,
    ([first, second]) => first.correctAnswer === 'rpi' && second.correctAnswer === 'rpa',
  );
  await launchApp(page, { ...HUB_SCENARIO, seed });
  await tapButton(page, /^Which Clasp/);
  await captureScreen('practice-clasp');
  await answerItem(page, items[0], 'correct');
  await captureScreen('practice-clasp-correct');
  await dismissFeedback(page);
  await captureScreen('practice-clasp-condition');
  await answerItem(page, items[1], 'wrong');
  await captureScreen('practice-clasp-wrong');
  await dismissFeedback(page);
  await playItems(page, items.slice(2), 'correct');
  await captureScreen('practice-summary');
  await page.getByRole('button', { name: /^Open in Designer/ }).scrollIntoViewIfNeeded();
  await captureScreen('practice-summary-miss');
});

test('leaving Name That Class', async ({ page, captureScreen }) => {
  await launchApp(page, HUB_SCENARIO);
  await tapButton(page, /^Name That Class/);
  await tapButton(page, 'Start');
  await tapButton(page, 'Leave round');
  await captureScreen('practice-class-leave');
});

test('Name That Class', async ({ page, captureScreen }) => {
  const { seed, items } = findSeededRound(generateClassRound);
  await launchApp(page, { ...HUB_SCENARIO, seed, rounds: [{ mode: 'nameClass', score: 14 }] });
  await tapButton(page, /^Name That Class/);
  await captureScreen('practice-class-start');
  await tapButton(page, 'Start');
  await captureScreen('practice-class-first');
  await answerItem(page, items[0], 'correct');
  await page.clock.fastForward(15_000);
  await tapOption(page, `Class ${items[1].correctAnswer.kennedyClass}`);
  await captureScreen('practice-class');
  await answerItem(page, items[1], 'wrong');
  await tapOption(page, 'Class IV');
  const remainingSeconds = Number((await page.getByRole('timer').innerText()).slice(-2));
  await page.clock.fastForward((remainingSeconds - 9) * 1000);
  await captureScreen('practice-class-deadline');
  await setFaults(page, { databaseWrite: 'error' });
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('practice-summary-unsaved');
  await setFaults(page, {});
  await tapButton(page, 'Play again');
  await page.clock.fastForward(60_000);
  await captureScreen('practice-summary-no-answers');
});

test('topic round', async ({ page, captureScreen }) => {
  const { seed, items } = findSeededRound((random) =>
    generateTopicRound(random, ['classification']),
  );
  await launchApp(page, {
    ...HUB_SCENARIO,
    seed,
    initialUrl: '/practice/topic-round?topics=classification',
  });
  await expect(getQuestionChart(page)).toBeVisible();
  await captureScreen('practice-topic-round');
  await answerItem(page, items[0], 'wrong');
  await captureScreen('practice-topic-round-feedback');
});
