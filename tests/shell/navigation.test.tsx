import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '../helpers';

describe('navigation', () => {
  it('selects the pressed tab', async () => {
    const app = await renderApp({ disclaimerAccepted: true });

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Settings' }));

    expect(app.getPathname()).toBe('/settings');
  });

  it('goes back from a deep-linked screen to the Cases tab', async () => {
    const app = await renderApp({ disclaimerAccepted: true, initialUrl: '/about' });

    await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));

    expect(app.getPathname()).toBe('/');
  });

  it('links from an unknown route to the Cases tab', async () => {
    await renderApp({ disclaimerAccepted: true, initialUrl: '/unknown/route' });

    await fireEventAsync.press(screen.getByRole('button', { name: 'Go to Cases' }));

    expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
  });
});
