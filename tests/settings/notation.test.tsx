import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp, selectOption, type RenderedApp } from '../helpers';
import { fillDisk, freeDisk } from '../helpers/databaseFaults';

function renderSettings(): Promise<RenderedApp> {
  return renderApp({ disclaimerAccepted: true, initialUrl: '/settings' });
}

async function selectNotation(name: string): Promise<void> {
  await selectOption(name);
  await advanceTime(0);
}

describe('tooth notation', () => {
  it.each([
    ['FDI', 'Upper right canine: 13'],
    ['Universal', 'Upper right canine: 6'],
    ['Palmer', 'Upper right canine: UR3'],
  ])('previews %s as "%s"', async (notation, expectedPreview) => {
    await renderSettings();

    await selectNotation(notation);

    expect(screen.getByText(expectedPreview)).toBeOnTheScreen();
  });

  it('persists across a restart', async () => {
    const app = await renderSettings();
    await selectNotation('Palmer');

    await app.restartApp('/settings');

    expect(screen.getByRole('radio', { name: 'Palmer' })).toBeChecked();
  });

  it('stays selected, with a message, when the save fails', async () => {
    const app = await renderSettings();
    await fillDisk(app.services.database);

    await selectNotation('Palmer');

    expect(screen.getByRole('radio', { name: 'Palmer' })).toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/Your settings could not be saved/);
  });

  it('is saved by Retry once the disk has free space', async () => {
    const app = await renderSettings();
    await fillDisk(app.services.database);
    await selectNotation('Palmer');
    await freeDisk(app.services.database);

    await pressButton('Retry');

    await app.restartApp('/settings');
    expect(screen.getByRole('radio', { name: 'Palmer' })).toBeChecked();
  });
});
