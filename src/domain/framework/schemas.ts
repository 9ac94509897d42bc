import { z } from 'zod';

import { CLINICAL_CONDITIONS, type Dentition } from '../dentition/dentition';
import { ARCHES, TOOTH_COUNT } from '../dentition/teeth';
import { UNDERCUT_DEPTHS, UNDERCUT_LOCATIONS } from '../dentition/undercuts';
import {
  CLASP_TYPES,
  COMPONENT_SOURCES,
  MAJOR_CONNECTOR_TYPES,
  MINOR_CONNECTOR_TYPES,
  REST_SURFACES,
  type Component,
} from './components';
import { FRAMEWORK_STATUSES, type DentalCase, type Design } from './design';

export const MAX_CASE_NAME_LENGTH = 60;

/** Trims the name. Length is counted in code points, so that an emoji is one character. */
export const caseNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name for the case.')
  .refine(
    (name) => [...name.normalize('NFC')].length <= MAX_CASE_NAME_LENGTH,
    `Use ${MAX_CASE_NAME_LENGTH} characters or fewer.`,
  );

export const positionSchema = z.int().min(1).max(TOOTH_COUNT);

const toothStateSchema = z.object({
  position: positionSchema,
  missing: z.boolean(),
  undercutLocation: z.enum(UNDERCUT_LOCATIONS),
  undercutDepth: z.literal(UNDERCUT_DEPTHS),
  replacementPlanned: z.boolean(),
  usedAsAbutment: z.boolean(),
});

const dentitionSchema: z.ZodType<Dentition> = z.object({
  arch: z.enum(ARCHES),
  teeth: z
    .array(toothStateSchema)
    .length(TOOTH_COUNT)
    .refine(
      (teeth) => teeth.every((tooth, index) => tooth.position === index + 1),
      `teeth must hold positions 1..${TOOTH_COUNT} in ascending order`,
    ),
  clinicalConditions: z.record(z.enum(CLINICAL_CONDITIONS), z.boolean()),
});

function hasValidPositions({ type, detail, toothPositions }: Component): boolean {
  const count = toothPositions.length;
  const [first, second] = toothPositions;
  const isConsecutive = toothPositions.every((position, index) => position === first + index);
  if (type === 'meshwork') return count > 0 && isConsecutive;
  if (detail === 'embrasure') return count === 2 && isConsecutive;
  if (type === 'indirectRetainer') return count === 1 || (count === 2 && first < second);
  return count === (type === 'majorConnector' ? 0 : 1);
}

const baseComponentSchema = z.object({
  toothPositions: z.array(positionSchema),
  source: z.enum(COMPONENT_SOURCES),
});

export const componentSchema: z.ZodType<Component> = z
  .discriminatedUnion('type', [
    baseComponentSchema.extend({
      type: z.literal('majorConnector'),
      detail: z.enum(MAJOR_CONNECTOR_TYPES),
    }),
    baseComponentSchema.extend({
      type: z.literal('minorConnector'),
      detail: z.enum(MINOR_CONNECTOR_TYPES),
    }),
    baseComponentSchema.extend({ type: z.literal('rest'), detail: z.enum(REST_SURFACES) }),
    baseComponentSchema.extend({ type: z.literal('clasp'), detail: z.enum(CLASP_TYPES) }),
    baseComponentSchema.extend({
      type: z.literal('indirectRetainer'),
      detail: z.literal('auxiliaryRest'),
    }),
    baseComponentSchema.extend({ type: z.literal('meshwork'), detail: z.literal('lattice') }),
  ])
  .refine(hasValidPositions, 'toothPositions does not fit the component type and detail');

export const designSchema: z.ZodType<Design> = z.object({
  dentition: dentitionSchema,
  components: z.array(componentSchema),
  frameworkStatus: z.enum(FRAMEWORK_STATUSES),
});

export const dentalCaseSchema: z.ZodType<DentalCase> = z.object({
  id: z.string().min(1),
  name: caseNameSchema,
  createdAt: z.number(),
  updatedAt: z.number(),
  design: designSchema,
});
