import {
  generateClaspRound,
  generateClassRound,
  generateReviewRound,
  generateTopicRound,
} from '../src/domain';
import { buildTopicResults, findSeededRound } from '../tests/helpers/practiceAnswers';
import {
  answerItem,
  dismissFeedback,
  expect,
  getCenterPoint,
  getQuestionChart,
  launchApp,
  playItems,
  skipInputLock,
  startTouch,
  swipeElement,
  tapButton,
  test,
} from './helpers';

const HUB_SCENARIO = { disclaimerAccepted: true, initialUrl: '/practice' };

test.beforeEach(({ page }) => page.clock.install());

test('plays Approve or Return to its summary with swipes', async ({ page }) => {
  const { seed, items } = findSeededRound(generateReviewRound);
  await launchApp(page, { ...HUB_SCENARIO, seed });
  await tapButton(page, /^Approve or Return/);
  await getQuestionChart(page).waitFor();
  await skipInputLock(page);

  for (const { correctAnswer } of items) {
    const offsetX = correctAnswer === 'approve' ? 160 : -160;
    await swipeElement(getQuestionChart(page), { x: offsetX, y: 0 });
    await expect(page.getByText(`Correct to ${correctAnswer}`)).toBeVisible();
    await dismissFeedback(page);
  }

  await expect(page.getByLabel('Score: 10 of 10')).toBeVisible();
});

test('moves the card with the finger', async ({ page }) => {
  await launchApp(page, { ...HUB_SCENARIO, initialUrl: '/practice/approve-or-return' });
  const chart = getQuestionChart(page);
  const startPoint = await getCenterPoint(chart);
  await skipInputLock(page);
  const touch = await startTouch(page, startPoint);

  await touch.moveBy({ x: -70, y: 0 });

  await expect.poll(async () => startPoint.x - (await getCenterPoint(chart)).x).toBeGreaterThan(45);
});

test('plays Which Clasp? to its summary and opens a miss in the Designer', async ({ page }) => {
  const { seed, items } = findSeededRound(generateClaspRound);
  await launchApp(page, { ...HUB_SCENARIO, seed });
  await tapButton(page, /^Which Clasp/);
  await playItems(page, items.slice(0, 1), 'wrong');
  await playItems(page, items.slice(1), 'correct');
  await expect(page.getByLabel('Score: 9 of 10')).toBeVisible();

  await tapButton(page, 'Open in Designer, question 1');

  await expect(page.getByRole('heading', { name: /^Practice: / })).toBeVisible();
});

test('plays Name That Class for 60 seconds and updates the hub', async ({ page }) => {
  const { seed, items } = findSeededRound(generateClassRound);
  await launchApp(page, { ...HUB_SCENARIO, seed });
  await tapButton(page, /^Name That Class/);
  await tapButton(page, 'Start');
  for (const item of items.slice(0, 3)) await answerItem(page, item, 'correct');

  await page.clock.fastForward(60_000);

  await expect(page.getByText('New best')).toBeVisible();
  await tapButton(page, 'Done');
  await expect(page.getByLabel('Name That Class, best score: 3')).toBeVisible();
});

test('plays a weak-topic round to its summary', async ({ page }) => {
  const { seed, items } = findSeededRound((random) =>
    generateTopicRound(random, ['retention', 'classification']),
  );
  const topicResults = [
    ...buildTopicResults('retention', 0, 1),
    ...buildTopicResults('classification', 1, 2),
  ];
  await launchApp(page, { ...HUB_SCENARIO, seed, topicResults });
  await tapButton(page, 'Weak topics');
  await tapButton(page, 'Practise weak topics');

  await playItems(page, items, 'correct');

  await expect(page.getByLabel('Score: 10 of 10')).toBeVisible();
  await tapButton(page, 'Done');
  await expect(page.getByText('No weak topics')).toBeVisible();
});
