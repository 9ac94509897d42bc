import { screen } from '@testing-library/react-native';

import { createFirstCase, tapTeeth } from '../helpers/designer';

it('acceptance check 2: missing molars on both sides give Class I', async () => {
  await createFirstCase('Mandibular');

  await tapTeeth([36, 37, 46, 47]);

  expect(screen.getByRole('heading', { name: 'Class I, 0 modifications' })).toBeOnTheScreen();
});

it('acceptance check 3: the left molars and a right premolar give Class II, modification 1', async () => {
  await createFirstCase('Mandibular');

  await tapTeeth([36, 37, 38, 45]);

  expect(screen.getByRole('heading', { name: 'Class II, modification 1' })).toBeOnTheScreen();
});

it('acceptance check 4: the four maxillary incisors give Class IV without a modification count', async () => {
  await createFirstCase('Maxillary');

  await tapTeeth([12, 11, 21, 22]);

  expect(screen.getByRole('heading', { name: 'Class IV' })).toBeOnTheScreen();
});
