import { checkDesign, type Design } from '../../src/domain';
import { getFdiNumber, type DentitionOptions } from './designBuilders';

// Surveyed cases whose generated designs have no finding.

export const LOWER_CLASS_I: DentitionOptions = {
  missing: [47, 46, 36, 37],
  undercuts: { 45: 'MB', 35: 'MB' },
};

export const LOWER_CLASS_II: DentitionOptions = {
  missing: [46, 36, 37],
  undercuts: { 47: 'DB', 45: 'MB', 35: 'MB' },
};

export const UPPER_CLASS_I: DentitionOptions = {
  missing: [17, 16, 26, 27],
  undercuts: { 15: 'MB', 25: 'MB' },
};

export const UPPER_CLASS_II: DentitionOptions = {
  missing: [26, 27],
  undercuts: { 17: 'DB', 16: 'MB', 25: 'MB' },
};

export const UPPER_CLASS_III: DentitionOptions = {
  missing: [16, 26],
  undercuts: { 17: 'DB', 15: 'MB', 25: 'MB', 27: 'DB' },
};

export const UPPER_CLASS_IV: DentitionOptions = {
  missing: [11, 21],
  undercuts: { 17: 'DB', 16: 'MB', 26: 'MB', 27: 'DB' },
};

/** Merges further missing teeth, undercuts and conditions into `base`. */
export function extendCase(base: DentitionOptions, additions: DentitionOptions): DentitionOptions {
  return {
    ...base,
    ...additions,
    missing: [...(base.missing ?? []), ...(additions.missing ?? [])],
    undercuts: { ...base.undercuts, ...additions.undercuts },
  };
}

/** Example: ['error clasp-without-rest 35', 'warning horseshoe-flexure']. */
export function summarizeFindings({ dentition, components }: Design) {
  return checkDesign(dentition, components)
    ._unsafeUnwrap()
    .map(({ severity, ruleId, toothPosition }) =>
      toothPosition === null
        ? `${severity} ${ruleId}`
        : `${severity} ${ruleId} ${getFdiNumber(dentition.arch, toothPosition)}`,
    );
}
