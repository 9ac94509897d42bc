import {
  applyEdits,
  createComponent,
  createDentition,
  filterComponents,
  formatToothNumber,
  generateDesign,
  setClinicalCondition,
  sortPositions,
  TOOTH_POSITIONS,
  updateTeeth,
  type Arch,
  type ClinicalCondition,
  type ComponentOfType,
  type ComponentType,
  type Dentition,
  type Design,
  type DesignEdit,
  type GaugeDepth,
  type UndercutZone,
} from '../../src/domain';

/** Every tooth is given by its FDI number. */
export interface DentitionOptions {
  /** Defaults to the arch of the first tooth in `missing` or `remaining`. */
  arch?: Arch;
  missing?: number[];
  /** Marks every other tooth as missing. */
  remaining?: number[];
  replaced?: number[];
  usedAsAbutments?: number[];
  /** The depth defaults to 0.25 mm. */
  undercuts?: Record<number, UndercutZone | [UndercutZone, GaugeDepth]>;
  conditions?: ClinicalCondition[];
}

export function parseFdiNumber(fdiNumber: number) {
  const quadrant = Math.floor(fdiNumber / 10);
  return quadrant === 1 || quadrant === 4 ? 9 - (fdiNumber % 10) : 8 + (fdiNumber % 10);
}

export function getFdiNumber(arch: Arch, position: number) {
  return Number(formatToothNumber(arch, position, 'FDI'));
}

export function buildDentition(options: DentitionOptions) {
  const { missing = [], remaining, replaced = [], usedAsAbutments = [] } = options;
  const arch = options.arch ?? ((remaining ?? missing)[0] < 30 ? 'maxillary' : 'mandibular');
  const missingPositions = remaining
    ? TOOTH_POSITIONS.filter((position) => !remaining.map(parseFdiNumber).includes(position))
    : missing.map(parseFdiNumber);
  let dentition = updateTeeth(createDentition(arch), missingPositions, { missing: true });
  dentition = updateTeeth(dentition, replaced.map(parseFdiNumber), { replacementPlanned: true });
  dentition = updateTeeth(dentition, usedAsAbutments.map(parseFdiNumber), { usedAsAbutment: true });
  for (const [fdiNumber, undercut] of Object.entries(options.undercuts ?? {})) {
    const [undercutLocation, undercutDepth] = Array.isArray(undercut)
      ? undercut
      : ([undercut, 0.25] as const);
    dentition = updateTeeth(dentition, [parseFdiNumber(Number(fdiNumber))], {
      undercutLocation,
      undercutDepth,
    });
  }
  for (const condition of options.conditions ?? []) {
    dentition = setClinicalCondition(dentition, condition, true);
  }
  return dentition;
}

export function mirrorDentition(dentition: Dentition): Dentition {
  const teeth = dentition.teeth.map((tooth) => ({ ...tooth, position: 17 - tooth.position }));
  return { ...dentition, teeth: teeth.reverse() };
}

/** Throws if an edit is refused. */
export function editDesign(design: Design, ...edits: DesignEdit[]) {
  const result = applyEdits(design, edits);
  if (result.isErr()) throw new Error(`edit refused: ${result.error.reason}`);
  return result.value.design;
}

/** Returns the generated design for `options`, after `edits`. */
export function buildDesign(options: DentitionOptions, ...edits: DesignEdit[]) {
  return editDesign(generateDesign(buildDentition(options)), ...edits);
}

export function buildBlankDesign(options: DentitionOptions): Design {
  return { dentition: buildDentition(options), components: [], frameworkStatus: 'none' };
}

export function buildComponent<Type extends ComponentType>(
  type: Type,
  detail: ComponentOfType<Type>['detail'],
  ...fdiNumbers: number[]
) {
  return createComponent(type, sortPositions(fdiNumbers.map(parseFdiNumber)), detail, 'manual');
}

export function buildAddEdit(...args: Parameters<typeof buildComponent>): DesignEdit {
  return { type: 'addComponent', component: buildComponent(...args) };
}

export function buildRemoveEdit(...args: Parameters<typeof buildComponent>): DesignEdit {
  return { type: 'removeComponent', component: buildComponent(...args) };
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
