import { memoize } from 'es-toolkit/function';

import {
  applyEdits,
  createComponent,
  createDentition,
  generateDesign,
  getPosition,
  setClinicalCondition,
  TOOTH_TYPES,
  updateTeeth,
  type ClinicalCondition,
  type ComponentOfType,
  type ComponentType,
  type Dentition,
  type Design,
  type DesignEdit,
  type GaugeDepth,
  type UndercutZone,
} from '../../../domain';

/** Describes a drawn case. Every tooth is given by its FDI number. */
export interface ExampleDefinition {
  /** Third molars are missing too, unless `thirdMolarAbutments` lists them. */
  readonly missing: readonly number[];
  readonly thirdMolarAbutments?: readonly number[];
  readonly undercuts?: Readonly<Record<number, UndercutZone>>;
  /** Depths of the teeth in `undercuts`. The default is 0.25 mm. */
  readonly depths?: Readonly<Record<number, GaugeDepth>>;
  readonly condition?: ClinicalCondition;
  /** Applied to the generated framework. */
  readonly edits?: readonly DesignEdit[];
  /** The teeth of a close-up. Without them, the drawing shows the whole arch. */
  readonly closeUp?: readonly number[];
}

export interface Example extends Design {
  readonly closeUpPositions?: readonly number[];
}

const RIGHT_QUADRANTS = [1, 4];
const MIN_MANDIBULAR_FDI_NUMBER = 31;
const THIRD_MOLAR_POSITIONS = [1, 16];

export function convertFdiToPosition(fdiNumber: number): number {
  const side = RIGHT_QUADRANTS.includes(Math.floor(fdiNumber / 10)) ? 'right' : 'left';
  return getPosition(side, TOOTH_TYPES[(fdiNumber % 10) - 1]);
}

type ComponentEditFactory = <Type extends ComponentType>(
  type: Type,
  detail: ComponentOfType<Type>['detail'],
  ...fdiNumbers: number[]
) => DesignEdit;

function createEditFactory(editType: 'addComponent' | 'removeComponent'): ComponentEditFactory {
  return (type, detail, ...fdiNumbers) => ({
    type: editType,
    component: createComponent(type, fdiNumbers.map(convertFdiToPosition), detail, 'manual'),
  });
}

export const createAddition = createEditFactory('addComponent');
export const createRemoval = createEditFactory('removeComponent');

function buildDentition(definition: ExampleDefinition): Dentition {
  const { missing, thirdMolarAbutments = [], undercuts = {}, depths = {}, condition } = definition;
  const arch = missing[0] < MIN_MANDIBULAR_FDI_NUMBER ? 'maxillary' : 'mandibular';
  const missingPositions = [...THIRD_MOLAR_POSITIONS, ...missing.map(convertFdiToPosition)];
  let dentition = updateTeeth(createDentition(arch), missingPositions, { missing: true });
  dentition = updateTeeth(dentition, thirdMolarAbutments.map(convertFdiToPosition), {
    missing: false,
    usedAsAbutment: true,
  });
  for (const fdiNumber of Object.keys(undercuts).map(Number)) {
    dentition = updateTeeth(dentition, [convertFdiToPosition(fdiNumber)], {
      undercutLocation: undercuts[fdiNumber],
      undercutDepth: depths[fdiNumber] ?? 0.25,
    });
  }
  return condition ? setClinicalCondition(dentition, condition, true) : dentition;
}

/** Runs on first use, not at module load, and returns the same reference for each `definition`. */
export const buildExample = memoize((definition: ExampleDefinition): Example => {
  const result = applyEdits(generateDesign(buildDentition(definition)), definition.edits ?? []);
  if (result.isErr()) {
    throw new Error(`definition.edits must be applicable, but: ${result.error.reason}`);
  }
  return {
    ...result.value.design,
    closeUpPositions: definition.closeUp?.map(convertFdiToPosition),
  };
});
