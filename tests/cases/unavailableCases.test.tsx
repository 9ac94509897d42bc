import { screen } from '@testing-library/react-native';

import {
  createTestServices,
  executeSql,
  pressButton,
  renderApp,
  storeCase,
  type RenderedApp,
} from '../helpers';

/** Stores the case "Exam", runs `statement` on the database and launches the app. */
async function renderAppAfterSql(statement: string): Promise<RenderedApp> {
  const services = createTestServices();
  await storeCase(services.database, { name: 'Exam' });
  await executeSql(services.database, statement);
  return renderApp({ services, disclaimerAccepted: true });
}

describe('an invalid stored case', () => {
  it.each([
    ['case row', `update cases set arch = 'upper'`, /^Exam, Unreadable/],
    ['tooth row', `update tooth_states set missing = 'yes'`, /^Exam, Unreadable/],
    ['name', 'update cases set name = null', /^Unnamed case, Unreadable/],
  ])('is listed as unreadable if its %s is invalid', async (_part, statement, expectedLabel) => {
    await renderAppAfterSql(statement);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('can be deleted from its own screen', async () => {
    await renderAppAfterSql('delete from tooth_states');
    await pressButton(/^Exam,/);
    await pressButton('Delete this case');

    await pressButton('Delete case');

    expect(screen.getByRole('heading', { name: 'No cases yet' })).toBeOnTheScreen();
  });
});

describe('an unknown case ID', () => {
  it('shows a screen that leads back to Cases', async () => {
    const app = await renderApp({ disclaimerAccepted: true, initialUrl: '/case/unknown' });
    expect(screen.getByRole('heading', { name: 'Case not found' })).toBeOnTheScreen();

    await pressButton('Go to Cases');

    expect(app.getPathname()).toBe('/');
  });
});

describe('Retry after a read error', () => {
  it('loads the list', async () => {
    const app = await renderAppAfterSql('alter table cases rename to renamed_table');
    await executeSql(app.services.database, 'alter table renamed_table rename to cases');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: /^Exam,/ })).toBeOnTheScreen();
  });

  it('opens the case', async () => {
    const app = await renderAppAfterSql('alter table components rename to renamed_table');
    await pressButton(/^Exam,/);
    await executeSql(app.services.database, 'alter table renamed_table rename to components');

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Exam' })).toBeOnTheScreen();
  });
});
