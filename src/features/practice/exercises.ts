import { ROUND_ITEM_COUNT, type PracticeMode } from '../../domain';

interface Exercise {
  readonly title: string;
  readonly description: string;
  readonly href: string;
}

export const EXERCISES: Record<PracticeMode, Exercise> = {
  approveReturn: {
    title: 'Approve or Return',
    description: 'Judge a design as an instructor would.',
    href: '/practice/approve-or-return',
  },
  whichClasp: {
    title: 'Which Clasp?',
    description: 'Match the clasp to the undercut.',
    href: '/practice/which-clasp',
  },
  nameClass: {
    title: 'Name That Class',
    description: 'Classify as many arches as you can in 60 seconds.',
    href: '/practice/name-that-class',
  },
};

/** Examples: "8 / 10", and "14" for the timed exercise, which has no fixed item count. */
export function formatScore(mode: PracticeMode | undefined, score: number): string {
  return mode === 'nameClass' ? String(score) : `${score} / ${ROUND_ITEM_COUNT}`;
}
