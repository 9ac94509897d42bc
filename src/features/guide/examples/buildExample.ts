import { memoize } from 'es-toolkit/function';

import {
  buildDentitionFromFdi,
  editDesign,
  generateDesign,
  getFdiArch,
  getTooth,
  parseFdiNumber,
  THIRD_MOLAR_POSITIONS,
  updateTeeth,
  type Dentition,
  type DentitionDefinition,
  type Design,
  type DesignEdit,
} from '../../../domain';

/** A case that the guide draws. Third molars are missing too, unless they are in `usedAsAbutments`. */
export interface ExampleDefinition extends DentitionDefinition {
  /** Applied to the generated framework. */
  readonly edits?: readonly DesignEdit[];
  /** FDI numbers of the teeth in a close-up. Without them, the drawing shows the whole arch. */
  readonly closeUp?: readonly number[];
}

export interface Example extends Design {
  readonly closeUpPositions?: readonly number[];
}

function removeUnusedThirdMolars(dentition: Dentition): Dentition {
  const positions = THIRD_MOLAR_POSITIONS.filter(
    (position) => !getTooth(dentition, position).usedAsAbutment,
  );
  return updateTeeth(dentition, positions, { missing: true });
}

/** Runs on first use, not at module load, and returns the same reference for each `definition`. */
export const buildExample = memoize((definition: ExampleDefinition): Example => {
  const { missing, edits = [], closeUp } = definition;
  const dentition = buildDentitionFromFdi(getFdiArch(missing[0]), definition);
  const design = editDesign(generateDesign(removeUnusedThirdMolars(dentition)), ...edits);
  return { ...design, closeUpPositions: closeUp?.map(parseFdiNumber) };
});
