import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '../helpers';

it('acceptance check 1: a fresh install shows the disclaimer, then the empty Cases tab', async () => {
  await renderApp();
  expect(screen.getByText('For educational use only')).toBeOnTheScreen();

  await fireEventAsync.press(screen.getByRole('button', { name: 'I understand' }));

  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Cases' })).toBeSelected();
});
