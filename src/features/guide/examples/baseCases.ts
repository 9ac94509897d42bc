import type { ExampleDefinition } from './buildExample';

// Surveyed cases whose generated frameworks have no finding.

export const LOWER_CLASS_I: ExampleDefinition = {
  missing: [47, 46, 36, 37],
  undercuts: { 45: 'MB', 35: 'MB' },
};

export const LOWER_CLASS_III: ExampleDefinition = {
  missing: [46, 36],
  undercuts: { 47: 'DB', 45: 'MB', 35: 'MB', 37: 'DB' },
};

export const UPPER_CLASS_I: ExampleDefinition = {
  missing: [17, 16, 26, 27],
  undercuts: { 15: 'MB', 25: 'MB' },
};

export const UPPER_CLASS_II: ExampleDefinition = {
  missing: [26, 27],
  undercuts: { 17: 'DB', 16: 'MB', 25: 'MB' },
};

export const UPPER_CLASS_III: ExampleDefinition = {
  missing: [16, 26],
  undercuts: { 17: 'DB', 15: 'MB', 25: 'MB', 27: 'DB' },
};

export const UPPER_CLASS_IV: ExampleDefinition = {
  missing: [12, 11, 21, 22],
  undercuts: { 17: 'DB', 16: 'MB', 26: 'MB', 27: 'DB' },
};
