import { ok } from 'neverthrow';

import { executeSql } from '../../tests/helpers/databaseFaults';
import { openTestDatabase } from '../../tests/helpers/testDatabase';
import { loadSettings, updateSettings } from './settingsRepository';

describe('settings repository', () => {
  it('returns the defaults on a fresh install', async () => {
    expect(await loadSettings(openTestDatabase())).toEqual(
      ok({ notation: 'FDI', disclaimerAccepted: false }),
    );
  });

  it('keeps the settings that an update omits', async () => {
    const database = openTestDatabase();
    await updateSettings(database, { disclaimerAccepted: true });

    await updateSettings(database, { notation: 'Palmer' });

    expect(await loadSettings(database)).toEqual(
      ok({ notation: 'Palmer', disclaimerAccepted: true }),
    );
  });

  it('replaces only an invalid setting with its default', async () => {
    const database = openTestDatabase();
    await updateSettings(database, { disclaimerAccepted: true });
    await executeSql(database, `update settings set notation = 'Haderup'`);

    expect(await loadSettings(database)).toEqual(ok({ notation: 'FDI', disclaimerAccepted: true }));
  });
});
