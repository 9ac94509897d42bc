import { createTable, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/**
 * The adapter erases a database for which it finds no migration path, so this list must reach back
 * to schema version 1. Steps spell out their names: a released step must not follow `schema`.
 */
export const migrations = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [
        createTable({
          name: 'topic_results',
          columns: [
            { name: 'topic', type: 'string' },
            { name: 'recent_results', type: 'string' },
          ],
        }),
      ],
    },
  ],
});
