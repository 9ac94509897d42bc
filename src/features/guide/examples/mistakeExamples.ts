import { buildAddEdit, buildRemoveEdit, type RuleId } from '../../../domain';
import { LOWER_CLASS_I, UPPER_CLASS_I, UPPER_CLASS_III, UPPER_CLASS_IV } from './baseCases';
import type { ExampleDefinition } from './buildExample';

const TERMINAL_PREMOLAR: ExampleDefinition = { ...LOWER_CLASS_I, closeUp: [35] };
const BOUNDED_PREMOLAR: ExampleDefinition = { ...UPPER_CLASS_III, closeUp: [25] };
const INDIRECT_RETAINER_REMOVAL = buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33);

/** For each rule, a design whose first finding is of that rule. */
export const MISTAKE_EXAMPLES: Record<RuleId, ExampleDefinition> = {
  'major-connector-missing': {
    ...LOWER_CLASS_I,
    edits: [buildRemoveEdit('majorConnector', 'lingualBar')],
  },
  'meshwork-missing': { ...LOWER_CLASS_I, edits: [buildRemoveEdit('meshwork', 'lattice', 36, 37)] },
  'minor-connector-missing': {
    ...TERMINAL_PREMOLAR,
    edits: [buildRemoveEdit('minorConnector', 'mesial', 35)],
  },
  'clasp-without-rest': { ...BOUNDED_PREMOLAR, edits: [buildRemoveEdit('rest', 'distal', 25)] },
  'abutment-without-rest': {
    ...UPPER_CLASS_IV,
    edits: [buildRemoveEdit('rest', 'cingulum', 23)],
    closeUp: [23],
  },
  'indirect-retainer-missing': { ...LOWER_CLASS_I, edits: [INDIRECT_RETAINER_REMOVAL] },
  'indirect-retainer-ineffective': {
    ...LOWER_CLASS_I,
    edits: [INDIRECT_RETAINER_REMOVAL, buildAddEdit('indirectRetainer', 'auxiliaryRest', 35)],
  },
  'cross-arch-retention-missing': {
    ...LOWER_CLASS_I,
    edits: [buildRemoveEdit('clasp', 'rpi', 35)],
  },
  'extension-rigid-clasp': {
    ...TERMINAL_PREMOLAR,
    edits: [
      buildAddEdit('rest', 'distal', 35),
      buildRemoveEdit('rest', 'mesial', 35),
      buildAddEdit('clasp', 'akers', 35),
    ],
  },
  'mesial-rest-required': {
    ...TERMINAL_PREMOLAR,
    edits: [buildAddEdit('rest', 'distal', 35), buildRemoveEdit('rest', 'mesial', 35)],
  },
  'ring-clasp-not-molar': {
    ...BOUNDED_PREMOLAR,
    edits: [buildAddEdit('rest', 'mesial', 25), buildAddEdit('clasp', 'ring', 25)],
  },
  'bar-clasp-soft-tissue': {
    ...TERMINAL_PREMOLAR,
    conditions: ['shallowVestibule'],
    edits: [buildAddEdit('clasp', 'rpi', 35)],
  },
  'clasp-undercut-mismatch': {
    ...BOUNDED_PREMOLAR,
    undercuts: { ...UPPER_CLASS_III.undercuts, 25: 'DB' },
    edits: [buildAddEdit('clasp', 'akers', 25), buildRemoveEdit('rest', 'mesial', 25)],
  },
  'lingual-bar-clearance': {
    ...LOWER_CLASS_I,
    conditions: ['lingualPlateNeeded'],
    edits: [buildAddEdit('majorConnector', 'lingualBar')],
  },
  'torus-coverage': {
    ...UPPER_CLASS_I,
    conditions: ['palatalTorus'],
    edits: [buildAddEdit('majorConnector', 'fullPalate')],
  },
  'plate-without-terminal-rests': {
    missing: [36, 37],
    undercuts: { 46: 'MB', 35: 'MB' },
    conditions: ['lingualPlateNeeded'],
    edits: [buildAddEdit('clasp', 'reverseAkers', 46), buildRemoveEdit('rest', 'mesial', 47)],
    closeUp: [47],
  },
  'undercut-not-set': { ...BOUNDED_PREMOLAR, undercuts: { 17: 'DB', 15: 'MB', 27: 'DB' } },
  'cast-clasp-depth-exceeded': {
    ...BOUNDED_PREMOLAR,
    undercuts: { ...UPPER_CLASS_III.undercuts, 25: ['MB', 0.75] },
  },
  'extension-distal-rest': { ...TERMINAL_PREMOLAR, edits: [buildAddEdit('rest', 'distal', 35)] },
  'posterior-retainer-missing': {
    missing: [46, 36, 37],
    undercuts: { 47: 'DB', 45: 'MB', 35: 'MB' },
    edits: [buildRemoveEdit('clasp', 'akers', 47)],
  },
  'incisor-clasp': {
    missing: [11, 21],
    undercuts: { ...UPPER_CLASS_IV.undercuts, 22: 'DB' },
    edits: [buildAddEdit('clasp', 'akers', 22)],
    closeUp: [22],
  },
  'indirect-retainer-on-incisor': {
    ...LOWER_CLASS_I,
    edits: [INDIRECT_RETAINER_REMOVAL, buildAddEdit('indirectRetainer', 'auxiliaryRest', 41)],
  },
  'clasp-anterior-to-fulcrum': {
    ...LOWER_CLASS_I,
    undercuts: { ...LOWER_CLASS_I.undercuts, 33: 'DB' },
    edits: [buildAddEdit('clasp', 'akers', 33)],
  },
  'palatal-strap-insufficient': {
    ...UPPER_CLASS_I,
    edits: [buildAddEdit('majorConnector', 'palatalStrap')],
  },
  'horseshoe-flexure': { ...UPPER_CLASS_I, edits: [buildAddEdit('majorConnector', 'horseshoe')] },
  'insufficient-abutments': {
    missing: [47, 46, 45, 44, 42, 41, 31, 32, 34, 35, 36, 37],
    undercuts: { 43: 'MB', 33: 'MB' },
  },
  'class-4-anterior-support': {
    missing: [13, 12, 11, 21, 22, 23],
    undercuts: { ...UPPER_CLASS_IV.undercuts, 14: 'DB', 24: 'DB' },
  },
  'retention-not-opposed': { ...LOWER_CLASS_I, undercuts: { 45: 'MB', 35: 'DL' } },
  'bounded-rest-opposite-span': {
    ...BOUNDED_PREMOLAR,
    edits: [
      buildAddEdit('clasp', 'iBar', 25),
      buildAddEdit('rest', 'mesial', 25),
      buildRemoveEdit('rest', 'distal', 25),
    ],
  },
  'clasp-count-excessive': {
    ...UPPER_CLASS_III,
    undercuts: { ...UPPER_CLASS_III.undercuts, 14: 'DB' },
    edits: [buildAddEdit('rest', 'mesial', 14), buildAddEdit('clasp', 'akers', 14)],
  },
  'clasp-in-esthetic-zone': {
    missing: [16, 24, 25, 26],
    undercuts: { 17: 'DB', 15: 'MB', 23: 'MB', 27: 'DB' },
    closeUp: [23],
  },
  'stress-release-not-indicated': {
    ...BOUNDED_PREMOLAR,
    edits: [buildAddEdit('rest', 'mesial', 25), buildAddEdit('clasp', 'rpi', 25)],
  },
  'indirect-retainer-not-indicated': {
    ...UPPER_CLASS_III,
    edits: [buildAddEdit('indirectRetainer', 'auxiliaryRest', 13)],
  },
  'wire-undercut-depth': {
    ...TERMINAL_PREMOLAR,
    edits: [buildAddEdit('clasp', 'combination', 35)],
  },
};
