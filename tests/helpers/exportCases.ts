import type { DentalCase, Design } from '../../src/domain';
import { buildAddEdit, buildDesign, buildRemoveEdit } from './designBuilders';

/** Noon local time, so that the formatted date is the same in every time zone. */
const EDITED_AT = new Date(2027, 0, 10, 12).getTime();

export const SPECIAL_CASE_NAMES = [
  '<b>A & B</b>',
  '../a/b:c',
  'Émile',
  '下顎 症例',
  'حالة ١',
  '🦷',
];

export const LONGEST_CASE_NAME = 'Removable prosthodontics practical, Wednesday group, case 12';

export function buildExportCase(design: Design, name = 'Clinic seminar 4'): DentalCase {
  return { id: 'case-1', name, createdAt: EDITED_AT, updatedAt: EDITED_AT, design };
}

/** Class II, modification 1, as generated and without findings. */
export const USUAL_DESIGN = buildDesign({
  missing: [18, 16, 15, 25, 26, 27, 28],
  replaced: [27],
  undercuts: { 17: 'DB', 14: 'MB', 24: 'MB' },
});

/** Class I, modification 1, with a clinical condition, manual edits and three findings. */
export const DESIGN_WITH_FINDINGS = buildDesign(
  {
    missing: [47, 46, 41, 31, 36, 37],
    undercuts: { 45: 'MB' },
    conditions: ['shallowVestibule'],
  },
  buildAddEdit('clasp', 'combination', 45),
  buildRemoveEdit('meshwork', 'lattice', 41, 31),
);

const CROWDED_POSTERIOR_TEETH = [48, 47, 46, 44, 34, 35];
const CROWDED_TEETH = [...CROWDED_POSTERIOR_TEETH, 43, 42, 41, 31, 32, 33];

/** Every remaining tooth has a clasp with the longest label, an indirect retainer and a finding. */
export const CROWDED_DESIGN = buildDesign(
  {
    missing: [45, 36, 37],
    usedAsAbutments: [48],
    undercuts: Object.fromEntries(CROWDED_TEETH.map((tooth) => [tooth, ['ML', 0.75]])),
    conditions: ['lingualPlateNeeded', 'shallowVestibule'],
  },
  { type: 'clearFramework' },
  buildAddEdit('majorConnector', 'lingualBar'),
  buildAddEdit('meshwork', 'lattice', 45),
  buildAddEdit('meshwork', 'lattice', 36, 37),
  ...CROWDED_POSTERIOR_TEETH.flatMap((tooth) => [
    buildAddEdit('rest', 'mesial', tooth),
    buildAddEdit('rest', 'distal', tooth),
  ]),
  ...CROWDED_TEETH.flatMap((tooth) => [
    buildAddEdit('clasp', 'reverseRpa', tooth),
    buildAddEdit('indirectRetainer', 'auxiliaryRest', tooth),
  ]),
);
