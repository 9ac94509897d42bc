import { buildDentition } from '../../../tests/helpers/designBuilders';
import { listApplegateSteps } from './applegateRules';

it.each([
  [2, { missing: [18, 26] }, 'Ignored: 18.'],
  [2, { missing: [26] }, null],
  [3, { missing: [36, 37], usedAsAbutments: [38] }, 'Counted: 38. Ignored: 48.'],
  [4, { missing: [37, 47], replaced: [37] }, 'Counted: 37. Ignored: 47.'],
  [4, { missing: [36, 37] }, 'Ignored: 37. The base still covers the ridge at 37.'],
  [5, { missing: [36, 37, 45] }, '36–37: a free end on one side is Class II.'],
  [6, { missing: [36, 37, 45] }, 'Also missing: 45.'],
  [7, { missing: [36, 37, 45, 44, 41] }, '2 spaces give modification 2.'],
  [8, { missing: [11, 21] }, 'The space across the midline is the only one.'],
  [
    8,
    { missing: [11, 21, 25] },
    'A space crosses the midline, but it is not the only one, so this is not Class IV.',
  ],
])('states the outcome of rule %i for %j', (ruleNumber, options, expectedOutcome) => {
  const steps = listApplegateSteps(buildDentition(options), 'FDI');

  expect(steps[ruleNumber - 1].outcome).toBe(expectedOutcome);
});
