import type { Locator, Page } from '@playwright/test';

import type { PracticeItem } from '../../src/domain';
import { listAnswerControls, type Outcome } from '../../tests/helpers/practiceAnswers';

/** Longer than the input lock that follows each step of a round. */
const INPUT_LOCK_MS = 1000;

export function getQuestionChart(page: Page): Locator {
  return page.getByRole('img', { name: /arch, missing/ });
}

/** Requires `page.clock.install()`. */
export async function skipInputLock(page: Page): Promise<void> {
  await page.clock.fastForward(INPUT_LOCK_MS);
}

export async function answerItem(page: Page, item: PracticeItem, outcome: Outcome): Promise<void> {
  for (const { role, name } of listAnswerControls(item, outcome)) {
    await page.getByRole(role, { name, exact: true }).tap();
  }
}

export async function dismissFeedback(page: Page): Promise<void> {
  const nextButton = page.getByRole('button', { name: /^(Next|See results)$/ });
  await nextButton.waitFor();
  await skipInputLock(page);
  await nextButton.tap();
  await skipInputLock(page);
}

export async function playItems(
  page: Page,
  items: readonly PracticeItem[],
  outcome: Outcome,
): Promise<void> {
  for (const item of items) {
    await answerItem(page, item, outcome);
    await dismissFeedback(page);
  }
}
