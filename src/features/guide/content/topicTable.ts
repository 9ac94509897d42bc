interface TopicDefinition {
  readonly title: string;
  readonly summary: string;
}

/** Each key is the last segment of the page's path. */
export const TOPIC_TABLE = {
  'fulcrum-line': { title: 'Fulcrum line', summary: 'Lift a saddle and see what stops it' },
  undercut: { title: 'Undercut', summary: 'Match the clasp to the depth' },
  classes: { title: 'Kennedy classes', summary: 'Four patterns of missing teeth' },
  applegate: { title: 'Applegate’s rules', summary: 'How to classify any arch' },
  rests: { title: 'Rests', summary: 'Support from the teeth' },
  clasps: { title: 'Clasps', summary: 'Each type and when to use it' },
  'major-connectors': { title: 'Major connectors', summary: 'Joining the two sides' },
  'minor-connectors': {
    title: 'Minor connectors and meshwork',
    summary: 'Joining everything else',
  },
  'clasp-choice': { title: 'Choosing a clasp', summary: 'Four questions to ask' },
  'clasp-placement': { title: 'Where to put clasps', summary: 'How many, and on which teeth' },
  glossary: { title: 'Glossary', summary: 'The terms in plain words' },
} as const satisfies Record<string, TopicDefinition>;

export type TopicId = keyof typeof TOPIC_TABLE;
export const TOPIC_IDS = Object.keys(TOPIC_TABLE) as readonly TopicId[];

export const RELATED_TOPICS: Record<TopicId, readonly TopicId[]> = {
  'fulcrum-line': ['rests', 'clasp-placement'],
  undercut: ['clasp-choice', 'clasps'],
  classes: ['applegate', 'clasp-placement'],
  applegate: ['classes'],
  rests: ['fulcrum-line', 'minor-connectors'],
  clasps: ['clasp-choice', 'undercut'],
  'major-connectors': ['minor-connectors'],
  'minor-connectors': ['major-connectors', 'rests'],
  'clasp-choice': ['undercut', 'clasp-placement'],
  'clasp-placement': ['clasp-choice', 'fulcrum-line'],
  glossary: [],
};
