import SQLite from 'better-sqlite3';
import { ok } from 'neverthrow';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildDentition } from '../../tests/helpers/designBuilders';
import { loadStoredCase } from '../../tests/helpers/storedCases';
import { createDatabasePath, openTestDatabase } from '../../tests/helpers/testDatabase';
import { createComponent } from '../domain';
import { listScores, listTopicHistories, loadSettings, recordTopicResults } from '.';

const FIXTURE_PATH = path.resolve(__dirname, '../../tests/fixtures/schemaVersion1.sql');

function createVersion1File(): string {
  const databasePath = createDatabasePath();
  new SQLite(databasePath).exec(readFileSync(FIXTURE_PATH, 'utf8')).close();
  return databasePath;
}

/** Opens the file as the app does, then returns the SQL of its tables and indices. */
async function readDefinitionsAfterOpening(databasePath: string): Promise<unknown[]> {
  await loadSettings(openTestDatabase(databasePath));
  const connection = new SQLite(databasePath);
  const definitions = connection.prepare('select sql from sqlite_master order by name').all();
  connection.close();
  return definitions;
}

describe('a schema version 1 database', () => {
  it('preserves every field of its case', async () => {
    const database = openTestDatabase(createVersion1File());

    expect(await loadStoredCase(database, 'fixtureCase00001')).toEqual({
      id: 'fixtureCase00001',
      name: 'Émile 下顎',
      createdAt: 1798761600000,
      updatedAt: 1798848000000,
      design: {
        frameworkStatus: 'edited',
        dentition: buildDentition({
          missing: [36, 37, 38, 46, 47],
          replaced: [37, 47],
          usedAsAbutments: [48],
          undercuts: { 35: 'MB', 48: ['ML', 0.5] },
          conditions: ['lingualPlateNeeded'],
        }),
        components: [
          createComponent('majorConnector', [], 'lingualPlate', 'auto'),
          createComponent('minorConnector', [1], 'mesial', 'auto'),
          createComponent('minorConnector', [4], 'distal', 'auto'),
          createComponent('minorConnector', [6], 'lingual', 'auto'),
          createComponent('minorConnector', [11], 'lingual', 'manual'),
          createComponent('minorConnector', [13], 'distal', 'auto'),
          createComponent('minorConnector', [13], 'mesial', 'auto'),
          createComponent('rest', [1], 'mesial', 'auto'),
          createComponent('rest', [4], 'distal', 'auto'),
          createComponent('rest', [11], 'cingulum', 'manual'),
          createComponent('rest', [13], 'mesial', 'auto'),
          createComponent('clasp', [1], 'ring', 'auto'),
          createComponent('clasp', [4], 'akers', 'auto'),
          createComponent('clasp', [13], 'rpi', 'auto'),
          createComponent('indirectRetainer', [6], 'auxiliaryRest', 'auto'),
          createComponent('meshwork', [2, 3], 'lattice', 'auto'),
          createComponent('meshwork', [14, 15], 'lattice', 'auto'),
        ],
      },
    });
  });

  it('keeps its scores', async () => {
    expect(await listScores(openTestDatabase(createVersion1File()))).toEqual(
      ok([{ mode: 'nameClass', best: 14, attempts: 3, lastPlayedAt: 1798934400000 }]),
    );
  });

  it('keeps its settings', async () => {
    expect(await loadSettings(openTestDatabase(createVersion1File()))).toEqual(
      ok({ notation: 'Palmer', disclaimerAccepted: true }),
    );
  });

  it('accepts topic results', async () => {
    const database = openTestDatabase(createVersion1File());

    await recordTopicResults(database, [{ topic: 'support', correct: true }]);

    expect(await listTopicHistories(database)).toEqual(
      ok([{ topic: 'support', recentResults: [true] }]),
    );
  });

  it('migrates to the tables and indices of a fresh install', async () => {
    expect(await readDefinitionsAfterOpening(createVersion1File())).toEqual(
      await readDefinitionsAfterOpening(createDatabasePath()),
    );
  });
});
