import { appSchema, tableSchema } from '@nozbe/watermelondb';

export const TABLES = {
  cases: 'cases',
  toothStates: 'tooth_states',
  components: 'components',
  practiceScores: 'practice_scores',
  settings: 'settings',
  topicResults: 'topic_results',
} as const;
export type Table = (typeof TABLES)[keyof typeof TABLES];

export const schema = appSchema({
  version: 2,
  tables: [
    tableSchema({
      name: TABLES.cases,
      columns: [
        // Every save replaces the row and its `id`, so `case_id` is what identifies the case.
        { name: 'case_id', type: 'string', isIndexed: true },
        { name: 'name', type: 'string' },
        { name: 'arch', type: 'string' },
        { name: 'created_at', type: 'number' },
        { name: 'updated_at', type: 'number' },
        { name: 'kennedy_class', type: 'string' },
        { name: 'modifications', type: 'number' },
        { name: 'is_edentulous', type: 'boolean' },
        { name: 'framework_status', type: 'string' },
        { name: 'clinical_conditions', type: 'string' },
      ],
    }),
    tableSchema({
      name: TABLES.toothStates,
      columns: [
        { name: 'case_id', type: 'string', isIndexed: true },
        { name: 'position', type: 'number' },
        { name: 'missing', type: 'boolean' },
        { name: 'undercut_location', type: 'string' },
        { name: 'undercut_depth', type: 'number' },
        { name: 'replacement_planned', type: 'boolean' },
        { name: 'used_as_abutment', type: 'boolean' },
      ],
    }),
    tableSchema({
      name: TABLES.components,
      columns: [
        { name: 'case_id', type: 'string', isIndexed: true },
        { name: 'sort_index', type: 'number' },
        { name: 'type', type: 'string' },
        { name: 'tooth_positions', type: 'string' },
        { name: 'detail', type: 'string' },
        { name: 'source', type: 'string' },
      ],
    }),
    tableSchema({
      name: TABLES.practiceScores,
      columns: [
        { name: 'mode', type: 'string' },
        { name: 'best', type: 'number' },
        { name: 'attempts', type: 'number' },
        { name: 'last_played_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: TABLES.settings,
      columns: [
        { name: 'notation', type: 'string' },
        { name: 'disclaimer_accepted', type: 'boolean' },
      ],
    }),
    tableSchema({
      name: TABLES.topicResults,
      columns: [
        { name: 'topic', type: 'string' },
        { name: 'recent_results', type: 'string' },
      ],
    }),
  ],
});
