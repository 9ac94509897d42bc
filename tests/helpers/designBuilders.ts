import { difference } from 'es-toolkit/array';

import {
  buildDentitionFromFdi,
  createBlankDesign,
  editDesign,
  filterComponents,
  formatToothNumber,
  generateDesign,
  getFdiArch,
  parseFdiNumber,
  TOOTH_POSITIONS,
  updateTeeth,
  type Arch,
  type ComponentType,
  type Dentition,
  type DentitionDefinition,
  type Design,
  type DesignEdit,
  type UndercutZone,
} from '../../src/domain';

export {
  buildAddEdit,
  buildComponent,
  buildRemoveEdit,
  editDesign,
  parseFdiNumber,
} from '../../src/domain';

/** Every tooth is given by its FDI number. */
export interface DentitionOptions extends Partial<DentitionDefinition> {
  /** Defaults to the arch of the first tooth in `missing` or `remaining`. */
  arch?: Arch;
  /** Marks every other tooth as missing. */
  remaining?: number[];
  replaced?: number[];
}

export function getFdiNumber(arch: Arch, position: number) {
  return Number(formatToothNumber(arch, position, 'FDI'));
}

export function buildDentition(options: DentitionOptions) {
  const { missing = [], remaining, replaced = [] } = options;
  const arch = options.arch ?? getFdiArch((remaining ?? missing)[0]);
  let dentition = buildDentitionFromFdi(arch, { ...options, missing });
  if (remaining) {
    const missingPositions = difference(TOOTH_POSITIONS, remaining.map(parseFdiNumber));
    dentition = updateTeeth(dentition, missingPositions, { missing: true });
  }
  return updateTeeth(dentition, replaced.map(parseFdiNumber), { replacementPlanned: true });
}

export function mirrorDentition(dentition: Dentition): Dentition {
  const teeth = dentition.teeth.map((tooth) => ({ ...tooth, position: 17 - tooth.position }));
  return { ...dentition, teeth: teeth.reverse() };
}

/** Returns the generated design for `options`, after `edits`. */
export function buildDesign(options: DentitionOptions, ...edits: DesignEdit[]) {
  return editDesign(generateDesign(buildDentition(options)), ...edits);
}

export function buildBlankDesign(options: DentitionOptions): Design {
  return createBlankDesign(buildDentition(options));
}

export function buildToggleEdit(fdiNumber: number): DesignEdit {
  return { type: 'toggleTooth', position: parseFdiNumber(fdiNumber) };
}

export function buildUndercutEdit(fdiNumber: number, location: UndercutZone): DesignEdit {
  return { type: 'setUndercut', position: parseFdiNumber(fdiNumber), location, depth: 0.25 };
}

/** Example: ['rpi 45', 'embrasure 36 37']. */
export function summarizeComponents({ dentition, components }: Design, type: ComponentType) {
  return filterComponents(components, type).map(({ detail, toothPositions }) =>
    [detail, ...toothPositions.map((position) => getFdiNumber(dentition.arch, position))].join(' '),
  );
}
