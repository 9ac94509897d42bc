import { gradeDesign, type Design, type DesignTopic } from '../../src/domain';
import type { DentitionOptions } from './designBuilders';

/** Generates RPI on 45 and 35, and an indirect retainer on 43 and 33. */
export const CLASS_I_CASE: DentitionOptions = {
  missing: [36, 37, 38, 46, 47, 48],
  undercuts: { 34: 'MB', 35: 'MB', 45: 'MB' },
};

/** Generates RPI on 35, an embrasure clasp on 47 and 46, and an indirect retainer on 43. */
export const CLASS_II_CASE: DentitionOptions = {
  missing: [36, 37, 38, 48],
  undercuts: { 34: 'DB', 35: 'MB', 46: 'MB', 47: 'DB' },
};

/** Generates Akers on 17, 14, 24 and 27. */
export const CLASS_III_CASE: DentitionOptions = {
  missing: [15, 16, 18, 25, 26, 28],
  undercuts: { 17: 'DB', 14: 'MB', 24: 'MB', 27: 'DB' },
};

/** Generates an embrasure clasp on the molars of each side. */
export const CLASS_IV_CASE: DentitionOptions = {
  missing: [11, 12, 21, 22, 18, 28],
  undercuts: { 17: 'DB', 16: 'MB', 26: 'MB', 27: 'DB' },
};

/** Returns the mark of each stage below `best`. Example: { retention: 'needsWork' }. */
export function getLoweredMarks(design: Design) {
  const loweredStages = gradeDesign(design, 'FDI').filter(({ mark }) => mark !== 'best');
  return Object.fromEntries(loweredStages.map(({ topic, mark }) => [topic, mark]));
}

export function listStageRemarks(design: Design, topic: DesignTopic) {
  return gradeDesign(design, 'FDI').flatMap((stage) =>
    stage.topic === topic ? stage.remarks : [],
  );
}
