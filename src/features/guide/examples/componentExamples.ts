import {
  buildAddEdit,
  type CLASP_SELECTION_TABLE,
  type ClaspType,
  type MajorConnectorType,
  type RestSurface,
} from '../../../domain';
import {
  LOWER_CLASS_I,
  LOWER_CLASS_III,
  UPPER_CLASS_I,
  UPPER_CLASS_II,
  UPPER_CLASS_III,
  UPPER_CLASS_IV,
} from './baseCases';
import type { ExampleDefinition } from './buildExample';

/** The row for an unsurveyed tooth is a default, not a choice to teach. */
export type ClaspSituation = Exclude<keyof typeof CLASP_SELECTION_TABLE, 'unsurveyed'>;

export const SITUATION_EXAMPLES: Record<ClaspSituation, ExampleDefinition> = {
  terminalMB: { ...LOWER_CLASS_I, closeUp: [35] },
  terminalMBShallowVestibule: { ...LOWER_CLASS_I, conditions: ['shallowVestibule'], closeUp: [35] },
  terminalDB: { ...LOWER_CLASS_I, undercuts: { 45: 'DB', 35: 'DB' }, closeUp: [35] },
  terminalML: {
    ...LOWER_CLASS_I,
    undercuts: { 45: ['ML', 0.5], 35: ['ML', 0.5] },
    closeUp: [35],
  },
  terminalDL: { ...LOWER_CLASS_I, undercuts: { 45: 'DL', 35: 'DL' }, closeUp: [35] },
  molarMesial: {
    ...LOWER_CLASS_III,
    undercuts: { ...LOWER_CLASS_III.undercuts, 47: 'ML', 37: 'ML' },
    closeUp: [37],
  },
  spanOpposite: { ...LOWER_CLASS_III, closeUp: [37] },
  spanAdjacent: {
    ...LOWER_CLASS_III,
    undercuts: { ...LOWER_CLASS_III.undercuts, 35: 'DB' },
    closeUp: [35],
  },
};

export const CLASP_EXAMPLES: Record<ClaspType, ExampleDefinition> = {
  akers: SITUATION_EXAMPLES.spanOpposite,
  reverseAkers: SITUATION_EXAMPLES.spanAdjacent,
  combination: {
    ...SITUATION_EXAMPLES.terminalMB,
    undercuts: { 45: 'MB', 35: ['MB', 0.5] },
    edits: [buildAddEdit('clasp', 'combination', 35)],
  },
  ring: SITUATION_EXAMPLES.molarMesial,
  embrasure: { ...UPPER_CLASS_II, closeUp: [17, 16] },
  rpi: SITUATION_EXAMPLES.terminalMB,
  rpa: SITUATION_EXAMPLES.terminalMBShallowVestibule,
  reverseRpa: SITUATION_EXAMPLES.terminalDB,
  iBar: { ...LOWER_CLASS_III, edits: [buildAddEdit('clasp', 'iBar', 35)], closeUp: [35] },
  modifiedTBar: {
    ...SITUATION_EXAMPLES.terminalDB,
    edits: [buildAddEdit('clasp', 'modifiedTBar', 35)],
  },
};

export const REST_EXAMPLES: Record<RestSurface, ExampleDefinition> = {
  mesial: SITUATION_EXAMPLES.terminalMB,
  distal: { ...UPPER_CLASS_III, closeUp: [25] },
  cingulum: { ...UPPER_CLASS_IV, closeUp: [23] },
};

export const MAJOR_CONNECTOR_EXAMPLES: Record<MajorConnectorType, ExampleDefinition> = {
  lingualBar: LOWER_CLASS_I,
  lingualPlate: { ...LOWER_CLASS_I, conditions: ['lingualPlateNeeded'] },
  palatalStrap: UPPER_CLASS_III,
  anteriorPosteriorStrap: UPPER_CLASS_I,
  fullPalate: { missing: [17, 16, 15, 14, 24, 25, 26, 27], undercuts: { 13: 'MB', 23: 'MB' } },
  horseshoe: { ...UPPER_CLASS_IV, edits: [buildAddEdit('majorConnector', 'horseshoe')] },
};

export const MESHWORK_EXAMPLE: ExampleDefinition = {
  ...SITUATION_EXAMPLES.spanAdjacent,
  closeUp: [35, 36],
};
