import { screen } from '@testing-library/react-native';

import { generateClaspRound } from '../../src/domain';
import { findSeededRound, playItems, pressAndSettle, renderPractice } from '../helpers';

const { seed, items } = findSeededRound(
  generateClaspRound,
  ([first]) => first.correctAnswer === 'rpi' && first.options.includes('akers'),
);

describe('Which Clasp?', () => {
  it('states the abutment in the chosen notation, with its undercut and its role', async () => {
    await renderPractice('which-clasp', { seed, notation: 'Palmer' });

    expect(screen.getByText(/^Which clasp for [UL][RL]\d\?$/)).toBeOnTheScreen();
    expect(screen.getByText('Mesiobuccal undercut · 0.25 mm')).toBeOnTheScreen();
    expect(screen.getByText(/^Class II? · Free-end abutment$/)).toBeOnTheScreen();
  });

  it('draws the clasp only after the answer', async () => {
    await renderPractice('which-clasp', { seed });
    expect(screen.queryByRole('img', { name: /RPI on/ })).toBeNull();

    await pressAndSettle('RPI');

    expect(screen.getByRole('img', { name: /RPI on/ })).toBeOnTheScreen();
  });

  it('marks the correct option after a wrong answer', async () => {
    await renderPractice('which-clasp', { seed });

    await pressAndSettle('Akers');

    expect(screen.getByLabelText('RPI, correct answer')).toBeOnTheScreen();
  });

  it('explains why the selected option is wrong', async () => {
    await renderPractice('which-clasp', { seed });

    await pressAndSettle('Akers');

    expect(screen.getByText(/^Why not Akers\? When the free-end saddle sinks/)).toBeOnTheScreen();
  });

  it('plays to the summary and starts a new round from it', async () => {
    await renderPractice('which-clasp', { seed });
    await playItems(items, 'correct');
    expect(screen.getByRole('heading', { name: 'Perfect round' })).toBeOnTheScreen();

    await pressAndSettle('Play again');

    expect(screen.getByLabelText('Question 1 of 10, 0 correct')).toBeOnTheScreen();
  });
});
