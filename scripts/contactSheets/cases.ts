import type { DentitionOptions } from '../../tests/helpers/designBuilders';

/** Maxillary FDI numbers. The sheets also draw each case on the mandible. */
export const CASES: readonly DentitionOptions[] = [
  { missing: [18, 17, 16, 26, 27, 28], undercuts: { 15: 'MB', 25: 'MB' } },
  { missing: [18, 16, 15, 25, 26, 27, 28], undercuts: { 14: 'MB', 17: 'DB', 24: 'MB' } },
  { missing: [18, 25, 26, 28], undercuts: { 24: 'MB', 27: 'DB', 16: 'MB', 17: 'DB' } },
  { missing: [12, 11, 21, 22] },
  { missing: [18, 16, 25, 26, 27, 28], undercuts: { 17: 'ML', 15: 'DB', 24: 'DB' } },
  { remaining: [13, 12, 11, 21, 22, 23], undercuts: { 13: 'MB', 23: 'ML' } },
  { missing: [26, 27], undercuts: { 25: 'DL' } },
  { missing: [14, 13, 12, 11, 21, 22, 23, 24] },
  { missing: [16, 14, 12, 21, 23, 25] },
  { missing: [13, 12, 11] },
  { missing: [15, 13, 12, 11, 21, 22, 23] },
  { missing: [17, 16, 26, 27], usedAsAbutments: [18, 28], undercuts: { 18: 'MB', 28: 'DL' } },
  { remaining: [17, 16, 15, 14] },
  { remaining: [13] },
  { remaining: [13, 23] },
  { remaining: [17, 27] },
  { missing: [17, 16, 14, 24, 26, 27], undercuts: { 15: 'MB', 25: 'DB' } },
  { missing: [22] },
  { missing: [16] },
  { missing: [14, 24] },
  {
    missing: [17, 16, 11, 21, 26, 27],
    undercuts: { 15: 'MB', 25: 'MB' },
    conditions: ['shallowVestibule'],
  },
  {
    missing: [17, 16, 15, 25, 26, 27],
    undercuts: { 14: 'MB', 24: 'MB' },
    conditions: ['palatalTorus', 'lingualPlateNeeded'],
  },
  { missing: [16, 15, 25], conditions: ['palatalTorus', 'lingualPlateNeeded'] },
  { missing: [11, 24, 25, 26, 27], conditions: ['palatalTorus', 'lingualPlateNeeded'] },
];
