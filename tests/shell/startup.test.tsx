import { fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTime, createTestServices, renderApp } from '../helpers';
import { executeSql } from '../helpers/databaseFaults';

const ERROR_TITLE = 'Your data could not be opened';

describe('start-up', () => {
  it('shows an error screen when the first query fails', async () => {
    const services = createTestServices();
    await executeSql(services.database, 'drop table settings');

    await renderApp({ services });

    expect(screen.getByRole('heading', { name: ERROR_TITLE })).toBeOnTheScreen();
  });

  it('shows the error screen when the first query is pending after 10 seconds', async () => {
    const services = createTestServices();
    jest.spyOn(services.database.adapter.underlyingAdapter, 'unsafeQueryRaw').mockImplementation();
    await renderApp({ services });

    await advanceTime(10_000);

    expect(screen.getByRole('heading', { name: ERROR_TITLE })).toBeOnTheScreen();
  });

  it('continues on Retry once the database is readable', async () => {
    const services = createTestServices();
    await executeSql(services.database, 'alter table settings rename to renamed_settings');
    await renderApp({ services });
    await executeSql(services.database, 'alter table renamed_settings rename to settings');

    await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });
});
