import { screen } from '@testing-library/react-native';

import { generateClassRound, generateReviewRound } from '../../src/domain';
import {
  advanceTime,
  answerItem,
  changeAppState,
  findSeededRound,
  openPracticeTab,
  pressAndSettle,
  swipeCard,
} from '../helpers';

/** Leaves the round one second in, with two right answers and a wrong one. */
async function startTimedChallenge() {
  const { seed, items } = findSeededRound(generateClassRound);
  const app = await openPracticeTab(seed);
  await pressAndSettle(/^Name That Class/);
  await pressAndSettle('Start');
  await answerItem(items[0], 'correct');
  await answerItem(items[1], 'wrong');
  await answerItem(items[2], 'correct');
  return app;
}

describe('acceptance check 10: timed challenge', () => {
  it('shows the correct count at 60 seconds and updates the best on the hub', async () => {
    await startTimedChallenge();
    await advanceTime(58_999);
    expect(screen.getByRole('timer')).toHaveTextContent('0:01');

    await advanceTime(1);

    expect(screen.getByLabelText('Score: 2 of 3')).toBeOnTheScreen();
    expect(await screen.findByText('New best')).toBeOnTheScreen();
    await advanceTime(1000);
    await pressAndSettle('Done');
    expect(screen.getByLabelText('Name That Class, best score: 2')).toBeOnTheScreen();
  });

  it('ends on return from a background period past the deadline', async () => {
    const { services } = await startTimedChallenge();
    await changeAppState('background');
    services.clock.advanceWithoutTimers(90_000);

    await changeAppState('active');

    expect(screen.getByLabelText('Score: 2 of 3')).toBeOnTheScreen();
  });

  it('ends at 60 seconds although the clock is set back', async () => {
    const { services } = await startTimedChallenge();
    services.clock.shiftWallTime(-3_600_000);

    await advanceTime(59_000);

    expect(screen.getByLabelText('Score: 2 of 3')).toBeOnTheScreen();
  });
});

it('acceptance check 11: a left swipe on a flawed card is right and shows the correction', async () => {
  const { seed } = findSeededRound(
    generateReviewRound,
    ([first]) => first.topic === 'indirectRetention',
  );
  await openPracticeTab(seed);
  await pressAndSettle(/^Approve or Return/);
  expect(screen.queryByRole('img', { name: /Indirect retainer on/ })).toBeNull();

  await swipeCard({ translationX: -200 });

  expect(screen.getByRole('heading', { name: 'Correct to return' })).toBeOnTheScreen();
  expect(screen.getByText('No indirect retainer')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Corrected' })).toBeChecked();
  expect(screen.getByRole('img', { name: /Indirect retainer on/ })).toBeOnTheScreen();
});
