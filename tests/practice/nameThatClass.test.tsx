import { screen } from '@testing-library/react-native';

import { generateClassRound, type ClassItem } from '../../src/domain';
import { findSeededRound, pressAndSettle, renderPractice, selectOption } from '../helpers';

async function startRoundWith(expected: ClassItem['correctAnswer']) {
  const { seed } = findSeededRound(
    generateClassRound,
    ([{ correctAnswer }]) =>
      correctAnswer.kennedyClass === expected.kennedyClass &&
      correctAnswer.modificationCount === expected.modificationCount,
  );
  await renderPractice('name-that-class', { seed });
  await pressAndSettle('Start');
}

describe('Name That Class', () => {
  it('does not score the right class with the wrong modification count', async () => {
    await startRoundWith({ kennedyClass: 'II', modificationCount: 1 });
    await selectOption('Class II');

    await pressAndSettle('Submit');

    expect(screen.getByLabelText('0 correct')).toBeOnTheScreen();
    expect(screen.getByText('That was Class II, modification 1')).toBeOnTheScreen();
  });

  it('disables the stepper for Class IV', async () => {
    await startRoundWith({ kennedyClass: 'IV', modificationCount: 0 });

    await selectOption('Class IV');

    expect(screen.getByRole('button', { name: 'Increase modifications' })).toBeDisabled();
  });

  it('scores Class IV although the stepper was raised before it was selected', async () => {
    await startRoundWith({ kennedyClass: 'IV', modificationCount: 0 });
    await pressAndSettle('Increase modifications');
    await selectOption('Class IV');

    await pressAndSettle('Submit');

    expect(screen.getByLabelText('1 correct')).toBeOnTheScreen();
  });

  it('disables Submit until a class is selected for the next arch', async () => {
    await startRoundWith({ kennedyClass: 'IV', modificationCount: 0 });
    await selectOption('Class IV');

    await pressAndSettle('Submit');

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });
});
