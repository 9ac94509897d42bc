import { screen } from '@testing-library/react-native';

import { generateClassRound } from '../../src/domain';
import {
  advanceTime,
  answerItem,
  findSeededRound,
  pressAndSettle,
  pressSystemBack,
  renderPractice,
} from '../helpers';

const UNPLAYED_CARD_LABEL = 'Name That Class, best score: Not played yet';

async function startScoringRound() {
  const { seed, items } = findSeededRound(generateClassRound);
  const app = await renderPractice('', { seed });
  await pressAndSettle(/^Name That Class/);
  await pressAndSettle('Start');
  await answerItem(items[0], 'correct');
  return app;
}

describe('leaving a round', () => {
  it('requests confirmation on the system back action', async () => {
    const app = await renderPractice('which-clasp');

    await pressSystemBack();

    expect(await screen.findByText('Leave this round?')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/practice/which-clasp');
  });

  it('keeps the answers on Keep going', async () => {
    await startScoringRound();
    await pressAndSettle('Leave round');

    await pressAndSettle('Keep going');

    expect(screen.getByLabelText('1 correct')).toBeOnTheScreen();
  });

  it('discards the round on Leave', async () => {
    await startScoringRound();
    await pressAndSettle('Leave round');

    await pressAndSettle('Leave');
    await advanceTime(60_000);

    expect(screen.getByLabelText(UNPLAYED_CARD_LABEL)).toBeOnTheScreen();
  });

  it('discards the round when the app is closed', async () => {
    const app = await startScoringRound();

    await app.restartApp('/practice');

    expect(await screen.findByLabelText(UNPLAYED_CARD_LABEL)).toBeOnTheScreen();
  });
});
