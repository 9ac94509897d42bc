import { fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { generateReviewRound } from '../../src/domain';
import {
  advanceTime,
  answerItem,
  findSeededRound,
  playItems,
  pressAndSettle,
  recordAnnouncements,
  renderPractice,
  swipeCard,
} from '../helpers';

const { seed, items } = findSeededRound(
  generateReviewRound,
  ([first]) =>
    first.correctAnswer === 'return' && first.flawedCase.ruleId === 'lingual-bar-clearance',
);

function renderFlawedCard() {
  return renderPractice('approve-or-return', { seed });
}

describe('Approve or Return', () => {
  it('states the clinical finding and the connector on the card', async () => {
    await renderFlawedCard();

    expect(screen.getByText('Floor of mouth 5 mm deep')).toBeOnTheScreen();
    expect(screen.getByText('Mandibular · Lingual bar')).toBeOnTheScreen();
  });

  it.each([
    ['a long drag to the right', { translationX: 150 }, 'Not quite: return it'],
    ['a short flick to the left', { translationX: -30, velocityX: -1200 }, 'Correct to return'],
  ])('answers on %s', async (_, swipe, expectedHeadline) => {
    await renderFlawedCard();

    await swipeCard(swipe);

    expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
  });

  it.each([
    ['a short drag', { translationX: 40 }],
    ['a drag that is flicked back', { translationX: 150, velocityX: -3000 }],
    ['a drag that the system cancels', { translationX: 150, state: State.CANCELLED }],
  ])('does not answer on %s', async (_, swipe) => {
    await renderFlawedCard();

    await swipeCard(swipe);

    expect(screen.getByRole('button', { name: 'Approve' })).toBeOnTheScreen();
  });

  it('switches from the missed flaw to the corrected design', async () => {
    await renderFlawedCard();
    await pressAndSettle('Approve');
    expect(screen.getByRole('img', { name: /Lingual bar/ })).toBeOnTheScreen();

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Corrected' }));

    expect(screen.getByRole('img', { name: /Lingual plate/ })).toBeOnTheScreen();
  });

  it('announces the feedback', async () => {
    await renderFlawedCard();

    const announcements = await recordAnnouncements(() => pressAndSettle('Return'));

    expect(announcements).toEqual([
      expect.stringMatching(/^Correct to return\. Lingual plate needed\./),
    ]);
  });

  it.each([
    ['Return', 'success'],
    ['Approve', 'error'],
  ])('answers %s with the %s haptic', async (verdict, expectedFeedback) => {
    const { services } = await renderFlawedCard();

    await pressAndSettle(verdict);

    expect(services.haptics.playedFeedback).toEqual([expectedFeedback]);
  });

  it('keeps the feedback when the second tap of a double tap lands on Next', async () => {
    await renderFlawedCard();
    await answerItem(items[0], 'correct');

    await fireEventAsync.press(screen.getByRole('button', { name: 'Next' }));
    await advanceTime(1000);

    expect(screen.getByLabelText('Question 1 of 10, 1 correct')).toBeOnTheScreen();
  });

  it('links the feedback to the guide page of its rule', async () => {
    const app = await renderFlawedCard();
    await pressAndSettle('Return');

    await pressAndSettle('Learn more');

    expect(app.getPathname()).toBe('/guide/rule/lingual-bar-clearance');
  });

  it('plays to a summary whose score survives a restart', async () => {
    const app = await renderFlawedCard();
    await playItems(items.slice(0, 1), 'wrong');
    await playItems(items.slice(1), 'correct');
    expect(screen.getByRole('heading', { name: 'Lingual plate needed' })).toBeOnTheScreen();

    await app.restartApp('/practice');

    expect(await screen.findByLabelText('Approve or Return, best score: 9 / 10')).toBeOnTheScreen();
  });
});
