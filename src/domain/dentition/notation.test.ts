import { formatToothList, formatToothName, formatToothNumber, formatToothRange } from './notation';

describe('formatToothNumber', () => {
  it.each([
    ['maxillary', 1, 'FDI', '18'],
    ['maxillary', 9, 'FDI', '21'],
    ['mandibular', 8, 'FDI', '41'],
    ['mandibular', 16, 'FDI', '38'],
    ['maxillary', 1, 'Universal', '1'],
    ['maxillary', 16, 'Universal', '16'],
    ['mandibular', 1, 'Universal', '32'],
    ['mandibular', 16, 'Universal', '17'],
    ['maxillary', 3, 'Palmer', 'UR6'],
    ['mandibular', 13, 'Palmer', 'LL5'],
  ] as const)('formats %s position %i in %s as %s', (arch, position, notation, expected) => {
    expect(formatToothNumber(arch, position, notation)).toBe(expected);
  });

  it('throws for a position outside the arch', () => {
    expect(() => formatToothNumber('maxillary', 17, 'FDI')).toThrow(
      'position must be in 1..16, received 17',
    );
  });
});

describe('formatToothRange', () => {
  it.each([
    ['maxillary', [3, 4], 'FDI', '15–16'],
    ['maxillary', [13], 'FDI', '25'],
    ['maxillary', [7, 8, 9, 10], 'FDI', '12–22'],
    ['mandibular', [2, 3], 'Universal', '30–31'],
    ['mandibular', [2, 3], 'Palmer', 'LR6–LR7'],
    ['maxillary', [7, 8, 9], 'Palmer', 'UR2–UL1'],
  ] as const)('formats %s positions %j in %s as %s', (arch, positions, notation, expected) => {
    expect(formatToothRange(arch, positions, notation)).toBe(expected);
  });
});

it('formats a tooth list with a final "and"', () => {
  expect(formatToothList('mandibular', [4, 6, 11], 'FDI')).toBe('45, 43 and 33');
});

it('formats the anatomical name of a tooth', () => {
  expect(formatToothName('mandibular', 2)).toBe('Lower right second molar');
});
