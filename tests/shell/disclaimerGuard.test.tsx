import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../helpers';
import { fillDisk } from '../helpers/databaseFaults';

describe('disclaimer guard', () => {
  it.each(['/settings', '/case/abc', '/unknown/route'])(
    'offers only "I understand" for a deep link to %s',
    async (initialUrl) => {
      await renderApp({ initialUrl });

      expect(screen.getByRole('button')).toHaveAccessibleName('I understand');
    },
  );

  it('opens the deep link after acceptance', async () => {
    await renderApp({ initialUrl: '/settings' });

    await pressButton('I understand');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('does not show an accepted disclaimer after a restart', async () => {
    const app = await renderApp();
    await pressButton('I understand');

    await app.restartApp();

    expect(screen.getByRole('heading', { name: 'Cases' })).toBeOnTheScreen();
  });

  it('opens the app with a message when the acceptance cannot be saved', async () => {
    const app = await renderApp();
    await fillDisk(app.services.database);

    await pressButton('I understand');

    expect(screen.getByRole('heading', { name: 'Cases' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });
});
