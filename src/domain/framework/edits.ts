import { z } from 'zod';

import { CLINICAL_CONDITIONS } from '../dentition/dentition';
import { UNDERCUT_DEPTHS, UNDERCUT_LOCATIONS } from '../dentition/undercuts';
import { MOLAR_OPTION_TYPES } from '../kennedy/molarOptions';
import { componentSchema, positionSchema } from './schemas';

export const designEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('toggleTooth'), position: positionSchema }),
  z.object({
    type: z.literal('setMolarOption'),
    position: positionSchema,
    option: z.enum(MOLAR_OPTION_TYPES),
    enabled: z.boolean(),
  }),
  z
    .object({
      type: z.literal('setUndercut'),
      position: positionSchema,
      location: z.enum(UNDERCUT_LOCATIONS),
      depth: z.literal(UNDERCUT_DEPTHS),
    })
    .refine(
      ({ location, depth }) => (location === 'none') === (depth === 0),
      'depth must be 0 if and only if location is "none"',
    ),
  z.object({
    type: z.literal('setClinicalCondition'),
    condition: z.enum(CLINICAL_CONDITIONS),
    enabled: z.boolean(),
  }),
  z.object({ type: z.literal('generateFramework') }),
  z.object({ type: z.literal('clearFramework') }),
  z.object({ type: z.literal('addComponent'), component: componentSchema }),
  z.object({ type: z.literal('removeComponent'), component: componentSchema }),
  z.object({
    type: z.literal('replaceComponent'),
    component: componentSchema,
    replacement: componentSchema,
  }),
]);

export type DesignEdit = z.infer<typeof designEditSchema>;
