export const DESIGN_TOPICS = [
  'support',
  'retention',
  'indirectRetention',
  'connectors',
  'bases',
] as const;
export type DesignTopic = (typeof DESIGN_TOPICS)[number];

interface RuleDefinition {
  readonly title: string;
  readonly topic: DesignTopic;
}

/** Key order is significant: of two equally severe findings on a tooth, the earlier rule is shown. */
export const RULE_TABLE = {
  'major-connector-missing': { title: 'No major connector', topic: 'connectors' },
  'meshwork-missing': { title: 'Space without meshwork', topic: 'bases' },
  'minor-connector-missing': { title: 'No minor connector', topic: 'connectors' },
  'clasp-without-rest': { title: 'Clasp without a rest', topic: 'support' },
  'abutment-without-rest': { title: 'Abutment without a rest', topic: 'support' },
  'indirect-retainer-missing': { title: 'No indirect retainer', topic: 'indirectRetention' },
  'indirect-retainer-ineffective': {
    title: 'Indirect retainer has no leverage',
    topic: 'indirectRetention',
  },
  'cross-arch-retention-missing': { title: 'No clasp on one side', topic: 'retention' },
  'extension-rigid-clasp': { title: 'Rigid clasp at a free end', topic: 'retention' },
  'mesial-rest-required': { title: 'Mesial rest needed', topic: 'support' },
  'ring-clasp-not-molar': { title: 'Ring clasp is not on a molar', topic: 'retention' },
  'bar-clasp-soft-tissue': { title: 'No room for a bar clasp', topic: 'retention' },
  'clasp-undercut-mismatch': { title: 'Clasp does not suit the undercut', topic: 'retention' },
  'lingual-bar-clearance': { title: 'Lingual plate needed', topic: 'connectors' },
  'torus-coverage': { title: 'Connector covers the torus', topic: 'connectors' },
  'plate-without-terminal-rests': { title: 'Plate without an end rest', topic: 'support' },
  'undercut-not-set': { title: 'No undercut recorded', topic: 'retention' },
  'cast-clasp-depth-exceeded': { title: 'Undercut deep for a cast arm', topic: 'retention' },
  'extension-distal-rest': { title: 'Distal rest at a free end', topic: 'support' },
  'posterior-retainer-missing': { title: 'No clasp on a molar', topic: 'retention' },
  'incisor-clasp': { title: 'Clasp on an incisor', topic: 'retention' },
  'indirect-retainer-on-incisor': {
    title: 'Indirect retainer on an incisor',
    topic: 'indirectRetention',
  },
  'clasp-anterior-to-fulcrum': { title: 'Clasp in front of the fulcrum line', topic: 'retention' },
  'palatal-strap-insufficient': { title: 'Single strap may flex', topic: 'connectors' },
  'horseshoe-flexure': { title: 'Horseshoe may flex', topic: 'connectors' },
  'insufficient-abutments': { title: 'Too few abutments', topic: 'support' },
  'class-4-anterior-support': { title: 'Plan the anterior support', topic: 'support' },
  'retention-not-opposed': { title: 'Retention is not opposed', topic: 'retention' },
  'bounded-rest-opposite-span': { title: 'Rest away from the space', topic: 'support' },
  'clasp-count-excessive': { title: 'More clasps than needed', topic: 'retention' },
  'clasp-in-esthetic-zone': { title: 'Clasp may show', topic: 'retention' },
  'stress-release-not-indicated': { title: 'Stress release not needed', topic: 'retention' },
  'indirect-retainer-not-indicated': {
    title: 'Indirect retainer not needed',
    topic: 'indirectRetention',
  },
  'wire-undercut-depth': { title: 'Undercut shallow for wire', topic: 'retention' },
} as const satisfies Record<string, RuleDefinition>;

export type RuleId = keyof typeof RULE_TABLE;
export const RULE_IDS = Object.keys(RULE_TABLE) as readonly RuleId[];
