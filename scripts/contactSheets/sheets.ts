import fc from 'fast-check';

import {
  analyzeArch,
  applyEdits,
  ARCHES,
  CLASP_TYPES,
  createManualClasp,
  filterComponents,
  generateDesign,
  listReachableZones,
  listRequiredRests,
  MAJOR_CONNECTOR_TABLE,
  MAJOR_CONNECTOR_TYPES,
  type Arch,
  type Design,
} from '../../src/domain';
import {
  classifiableDentitionArbitrary,
  editedDesignArbitrary,
  PROPERTY_SEED,
} from '../../tests/helpers/arbitraries';
import {
  buildAddEdit,
  buildBlankDesign,
  buildDentition,
  buildDesign,
  buildUndercutEdit,
  editDesign,
  getFdiNumber,
  parseFdiNumber,
  type DentitionOptions,
} from '../../tests/helpers/designBuilders';
import { CASES } from './cases';

export interface Cell {
  readonly caption: string;
  readonly design: Design;
  readonly closeUpPositions?: readonly number[];
}

const RANDOM_SAMPLE = { seed: PROPERTY_SEED, numRuns: 24 };

/** One abutment of each tooth group, by FDI number. */
const CLASPED_TEETH = [
  { tooth: 16, missing: [15, 14] },
  { tooth: 35, missing: [36, 37] },
  { tooth: 23, missing: [24, 25] },
  { tooth: 42, missing: [43, 44, 45] },
];

function createCaseCell(arch: Arch, options: DentitionOptions): Cell {
  const numbers = (options.missing ?? options.remaining ?? []).map((number) =>
    getFdiNumber(arch, parseFdiNumber(number)),
  );
  return {
    caption: `${options.missing ? 'missing' : 'remaining'} ${numbers.join(' ')}`,
    design: generateDesign(buildDentition({ ...options, arch })),
  };
}

function listClaspCells(): Cell[] {
  return CLASPED_TEETH.flatMap(({ tooth, missing }) =>
    CLASP_TYPES.flatMap((claspType) => {
      const design = buildDesign({ missing });
      const analysis = analyzeArch(design.dentition);
      const clasp = createManualClasp(analysis, parseFdiNumber(tooth), claspType);
      const [zone] = listReachableZones(analysis, clasp, parseFdiNumber(tooth));
      const surveyedDesign = editDesign(design, buildUndercutEdit(tooth, zone));
      const result = applyEdits(
        surveyedDesign,
        [...listRequiredRests(analysis, clasp), clasp].map((component) => ({
          type: 'addComponent',
          component,
        })),
      );
      if (result.isErr()) return [];
      return {
        caption: `${claspType} on ${tooth}`,
        design: result.value.design,
        closeUpPositions: clasp.toothPositions,
      };
    }),
  );
}

function listConnectorCells(): Cell[] {
  return MAJOR_CONNECTOR_TYPES.flatMap((type) => {
    const { arch } = MAJOR_CONNECTOR_TABLE[type];
    const designs = [
      ...[0, 1, 2, 3, 8].map((index) => createCaseCell(arch, CASES[index]).design),
      buildBlankDesign({ ...CASES[2], arch }),
    ];
    return designs.map((design) => ({
      caption: type,
      design: editDesign(design, buildAddEdit('majorConnector', type)),
    }));
  });
}

function listFlawCells(): Cell[] {
  return ARCHES.flatMap((arch, index) => {
    const { design } = createCaseCell(arch, CASES[index + 1]);
    return (['minorConnector', 'meshwork', 'majorConnector'] as const)
      .flatMap((type) => filterComponents(design.components, type))
      .map((component) => ({
        caption: `without ${component.detail} ${component.type}`,
        design: editDesign(design, { type: 'removeComponent', component }),
      }));
  });
}

function createNumberedCell(design: Design, index: number): Cell {
  return { caption: `sample ${index}`, design };
}

export const SHEETS: Record<string, () => Cell[]> = {
  generated: () => ARCHES.flatMap((arch) => CASES.map((options) => createCaseCell(arch, options))),
  clasps: listClaspCells,
  connectors: listConnectorCells,
  flaws: listFlawCells,
  random: () =>
    fc
      .sample(classifiableDentitionArbitrary.map(generateDesign), RANDOM_SAMPLE)
      .map(createNumberedCell),
  edited: () => fc.sample(editedDesignArbitrary, RANDOM_SAMPLE).map(createNumberedCell),
};
