import { subHours } from 'date-fns/subHours';

import { buildDesign, type DentitionOptions } from '../../tests/helpers/designBuilders';

const EXAMPLES: { name: string; ageHours: number; teeth: DentitionOptions }[] = [
  {
    name: 'Clinic seminar 4',
    ageHours: 0,
    teeth: { missing: [15, 16, 18, 25, 26, 27, 28], undercuts: { 24: 'MB' } },
  },
  {
    name: 'Free-end saddles',
    ageHours: 24,
    teeth: { missing: [36, 37, 38, 46, 47, 48], undercuts: { 35: 'MB', 45: 'MB' } },
  },
  {
    name: 'Tilted molar',
    ageHours: 96,
    teeth: { missing: [36, 37, 38, 45, 46, 48], undercuts: { 35: 'MB', 47: 'ML' } },
  },
  { name: 'Mock exam, question 2', ageHours: 552, teeth: { missing: [15, 16, 18, 28] } },
  { name: 'Sports injury', ageHours: 900, teeth: { missing: [11, 12, 18, 21, 22, 28] } },
];

/** Returns cases newest first. From the sixth on, the examples repeat with a number appended. */
export function buildExampleCases(caseCount = EXAMPLES.length) {
  return Array.from({ length: caseCount }, (_, index) => {
    const { name, ageHours, teeth } = EXAMPLES[index % EXAMPLES.length];
    const repeatIndex = Math.floor(index / EXAMPLES.length);
    return {
      name: repeatIndex === 0 ? name : `${name} (${repeatIndex})`,
      design: buildDesign(teeth),
      createdAt: subHours(Date.now(), ageHours + repeatIndex * 1000).getTime(),
    };
  });
}
