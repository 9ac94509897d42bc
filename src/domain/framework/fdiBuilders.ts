import {
  createPartialDentition,
  setClinicalCondition,
  updateTeeth,
  type ClinicalCondition,
  type Dentition,
} from '../dentition/dentition';
import { parseFdiNumber } from '../dentition/notation';
import { sortPositions, type Arch } from '../dentition/teeth';
import type { GaugeDepth, UndercutZone } from '../dentition/undercuts';
import { applyEdits } from './applyEdit';
import { createComponent, type ComponentOfType, type ComponentType } from './components';
import type { Design } from './design';
import type { DesignEdit } from './edits';

// Builds cases that are written in the source code. Every tooth is given by its FDI number.

const DEFAULT_DEPTH_MM = 0.25;

export interface DentitionDefinition {
  readonly missing: readonly number[];
  readonly usedAsAbutments?: readonly number[];
  readonly undercuts?: Readonly<Record<number, UndercutZone | readonly [UndercutZone, GaugeDepth]>>;
  readonly conditions?: readonly ClinicalCondition[];
}

type ComponentArguments<Type extends ComponentType> = [
  type: Type,
  detail: ComponentOfType<Type>['detail'],
  ...fdiNumbers: number[],
];

export function buildDentitionFromFdi(arch: Arch, definition: DentitionDefinition): Dentition {
  const { missing, usedAsAbutments = [], undercuts = {}, conditions = [] } = definition;
  let dentition = createPartialDentition(arch, missing.map(parseFdiNumber));
  dentition = updateTeeth(dentition, usedAsAbutments.map(parseFdiNumber), { usedAsAbutment: true });
  for (const [fdiNumber, undercut] of Object.entries(undercuts)) {
    const [undercutLocation, undercutDepth] =
      typeof undercut === 'string' ? ([undercut, DEFAULT_DEPTH_MM] as const) : undercut;
    dentition = updateTeeth(dentition, [parseFdiNumber(Number(fdiNumber))], {
      undercutLocation,
      undercutDepth,
    });
  }
  for (const condition of conditions) {
    dentition = setClinicalCondition(dentition, condition, true);
  }
  return dentition;
}

export function buildComponent<Type extends ComponentType>(
  ...[type, detail, ...fdiNumbers]: ComponentArguments<Type>
): ComponentOfType<Type> {
  return createComponent(type, sortPositions(fdiNumbers.map(parseFdiNumber)), detail, 'manual');
}

export function buildAddEdit<Type extends ComponentType>(
  ...componentArguments: ComponentArguments<Type>
): DesignEdit {
  return { type: 'addComponent', component: buildComponent(...componentArguments) };
}

export function buildRemoveEdit<Type extends ComponentType>(
  ...componentArguments: ComponentArguments<Type>
): DesignEdit {
  return { type: 'removeComponent', component: buildComponent(...componentArguments) };
}

/** Throws if an edit is refused. For user input, call `applyEdits`. */
export function editDesign(design: Design, ...edits: readonly DesignEdit[]): Design {
  const result = applyEdits(design, edits);
  if (result.isErr()) throw new Error(`applyEdits refused one of edits: ${result.error.reason}`);
  return result.value.design;
}
