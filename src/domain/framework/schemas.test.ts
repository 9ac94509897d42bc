import { caseNameSchema, componentSchema } from './schemas';

it('trims a case name', () => {
  expect(caseNameSchema.parse('  Émile  ')).toBe('Émile');
});

it('counts an emoji as one character', () => {
  expect(caseNameSchema.safeParse('🦷'.repeat(60)).success).toBe(true);
});

it.each([
  ['   ', 'Enter a name for the case.'],
  ['a'.repeat(61), 'Use 60 characters or fewer.'],
])('rejects the case name "%s"', (name, expectedMessage) => {
  expect(caseNameSchema.safeParse(name).error.issues[0].message).toBe(expectedMessage);
});

it.each([
  ['clasp', 'lingualBar', [4]],
  ['clasp', 'embrasure', [2, 4]],
  ['clasp', 'akers', []],
  ['rest', 'mesial', [17]],
  ['meshwork', 'lattice', [3, 5]],
])('rejects a %s with detail %s on positions %j', (type, detail, toothPositions) => {
  const result = componentSchema.safeParse({ type, detail, toothPositions, source: 'manual' });

  expect(result.success).toBe(false);
});
