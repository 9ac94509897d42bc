import { DESIGN_TOPICS } from '../check/ruleTable';
import { formatList } from '../dentition/notation';

/** The exercises that keep a best score. */
export const PRACTICE_MODES = ['approveReturn', 'whichClasp', 'nameClass'] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];

/** The topics whose accuracy is tracked, which are also the marking stages of a whole design. */
export const PRACTICE_TOPICS = ['classification', ...DESIGN_TOPICS] as const;
export type PracticeTopic = (typeof PRACTICE_TOPICS)[number];

export const TOPIC_LABELS: Record<PracticeTopic, string> = {
  classification: 'Classification',
  support: 'Support',
  retention: 'Retention',
  indirectRetention: 'Indirect retention',
  connectors: 'Connectors',
  bases: 'Bases',
};

/** For use inside a sentence. Example: "support and indirect retention". */
export function formatTopicList(topics: readonly PracticeTopic[]): string {
  return formatList(topics.map((topic) => TOPIC_LABELS[topic].toLowerCase()));
}
