import { buildDentition } from '../../../tests/helpers/designBuilders';
import { listMolarOptions } from './molarOptions';

it.each([
  [{ missing: [35] }, []],
  [{ missing: [36, 37, 38] }, []],
  [{ missing: [37] }, ['Replace 37']],
  [{ missing: [37], replaced: [37] }, ['Replace 37', 'Use 38 as abutment']],
  [{ missing: [37, 46, 47] }, ['Replace 37', 'Use 48 as abutment']],
  [{ missing: [35], usedAsAbutments: [38] }, ['Use 38 as abutment']],
  [{ remaining: [38] }, ['Use 38 as abutment']],
])('offers for %j the options %j', (options, expectedLabels) => {
  const molarOptions = listMolarOptions(buildDentition(options), 'FDI');

  expect(molarOptions.map((option) => option.label)).toEqual(expectedLabels);
});

it('states the class that an option would give', () => {
  const [option] = listMolarOptions(buildDentition({ missing: [37, 46, 47] }), 'FDI');

  expect(option.description).toBe(
    '37 is not replaced, so it is ignored. Replacing it gives Class I, 0 modifications.',
  );
});
