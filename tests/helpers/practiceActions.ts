import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { InitialData } from '../../dev/initialData';
import type { PracticeItem } from '../../src/domain';
import { pressButton } from './controls';
import { advanceTime } from './deviceEvents';
import { listAnswerControls, type Outcome } from './practiceAnswers';
import { renderApp, type RenderedApp } from './renderApp';
import { createTestServices } from './testServices';

/** Longer than a card's exit animation and than the input lock after each step of a round. */
const SETTLE_DURATION_MS = 1000;

/** Opens `/practice/<route>` past the disclaimer, ready for input. */
export async function renderPractice(
  route: string,
  { seed, ...initialData }: InitialData & { seed?: number } = {},
): Promise<RenderedApp> {
  const app = await renderApp({
    ...initialData,
    disclaimerAccepted: true,
    services: createTestServices({ seed }),
    initialUrl: `/practice/${route}`,
  });
  await advanceTime(SETTLE_DURATION_MS);
  return app;
}

export async function pressAndSettle(name: string | RegExp): Promise<void> {
  await pressButton(name, SETTLE_DURATION_MS);
}

/** Reaches the Practice tab from a fresh install. */
export async function openPracticeTab(seed: number): Promise<RenderedApp> {
  const app = await renderApp({ services: createTestServices({ seed }) });
  await pressAndSettle('I understand');
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Practice' }));
  return app;
}

export async function answerItem(item: PracticeItem, outcome: Outcome): Promise<void> {
  for (const { role, name } of listAnswerControls(item, outcome)) {
    await fireEventAsync.press(screen.getByRole(role, { name }));
  }
}

/** Answers each item and dismisses its feedback. */
export async function playItems(items: readonly PracticeItem[], outcome: Outcome): Promise<void> {
  for (const item of items) {
    await answerItem(item, outcome);
    await advanceTime(SETTLE_DURATION_MS);
    await pressAndSettle(/^(Next|See results)$/);
  }
}

interface Swipe {
  readonly translationX: number;
  readonly velocityX?: number;
  readonly state?: State;
}

export async function swipeCard({ state = State.END, ...motion }: Swipe): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('review-card-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state, velocityX: 0, ...motion },
    ]);
  });
  await advanceTime(SETTLE_DURATION_MS);
}
