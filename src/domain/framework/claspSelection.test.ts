import { buildDentition, parseFdiNumber } from '../../../tests/helpers/designBuilders';
import { analyzeArch } from '../kennedy/analyzeArch';
import { selectClasp } from './claspSelection';

it.each([
  ['an unsurveyed terminal abutment', 35, { missing: [36, 37] }, 'releases or flexes'],
  [
    'a terminal abutment whose saddle crosses the midline',
    43,
    { remaining: [47, 46, 45, 44, 43], undercuts: { 43: 'MB' } },
    'may not release it',
  ],
  [
    'a bounded abutment in Class I',
    43,
    { missing: [47, 46, 44, 36, 37], undercuts: { 43: 'MB' } },
    'better left unclasped',
  ],
  [
    'a premolar that borders no span',
    44,
    { missing: [36], undercuts: { 44: 'MB' } },
    'borders no space',
  ],
  [
    'a premolar in front of the fulcrum line in Class II',
    45,
    { missing: [46, 36, 37], undercuts: { 45: 'MB' } },
    'Many schools use wrought wire',
  ],
])('adapts the reason to %s', (_, fdiNumber, options, expectedText) => {
  const analysis = analyzeArch(buildDentition(options));

  expect(selectClasp(analysis, parseFdiNumber(fdiNumber)).reason).toContain(expectedText);
});
