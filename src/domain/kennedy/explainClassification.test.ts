import { buildDentition } from '../../../tests/helpers/designBuilders';
import { explainClassification } from './explainClassification';

it.each([
  [
    [36, 37, 46, 47],
    'The free-end spaces at 46–47 and 36–37 decide the class. There is no other space.',
  ],
  [
    [15, 16, 25, 26, 27],
    'The free-end space at 25–27 decides the class. The space at 15–16 is the modification.',
  ],
  [
    [14, 21, 26],
    'The bounded space at 26 decides the class. The 2 other spaces are the modifications.',
  ],
  [
    [12, 11, 21, 22],
    'The only space, at 12–22, crosses the midline. Class IV has no modifications.',
  ],
  [[17], 'Molars that are not replaced do not count, so there is no space to classify.'],
])('explains missing teeth %j', (missing, expectedText) => {
  expect(explainClassification(buildDentition({ missing }), 'FDI')).toBe(expectedText);
});

it('uses the given notation', () => {
  expect(explainClassification(buildDentition({ missing: [46] }), 'Palmer')).toBe(
    'The bounded space at LR6 decides the class. There is no other space.',
  );
});

it('says why an anterior span on one side is not Class IV', () => {
  expect(explainClassification(buildDentition({ missing: [11, 12, 13] }), 'FDI')).toBe(
    'The only space, at 11–13, is bounded. Unlike Class IV, it does not cross the midline.',
  );
});

it('says why a standing third molar leaves the arch edentulous', () => {
  expect(explainClassification(buildDentition({ remaining: [38] }), 'FDI')).toBe(
    'A third molar counts only as an abutment. Without one, this arch needs a complete denture.',
  );
});
