import fc from 'fast-check';

import {
  analyzeArch,
  applyEdit,
  ARCHES,
  CLASP_TYPES,
  CLINICAL_CONDITIONS,
  createComponent,
  createManualClasp,
  createManualMeshwork,
  createTooth,
  GAUGE_DEPTHS,
  generateDesign,
  getToothType,
  listMolarOptions,
  MAJOR_CONNECTOR_TYPES,
  REST_SURFACES,
  TOOTH_POSITIONS,
  UNDERCUT_ZONES,
  type Component,
  type Dentition,
  type Design,
  type DesignEdit,
  type ToothState,
} from '../../src/domain';

/** Pass to `fc.assert`, so that every run replays the same cases. */
export const PROPERTY_SEED = 20270110;

const positionArbitrary = fc.constantFrom(...TOOTH_POSITIONS);

const undercutArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constant({ location: 'none', depth: 0 } as const) },
  {
    weight: 4,
    arbitrary: fc.record({
      location: fc.constantFrom(...UNDERCUT_ZONES),
      depth: fc.constantFrom(...GAUGE_DEPTHS),
    }),
  },
);

function createToothArbitrary(position: number, missingPercent: number) {
  return fc
    .tuple(fc.nat(99), undercutArbitrary, fc.boolean())
    .map(([percentile, undercut, isOptionEnabled]): ToothState => {
      const toothType = getToothType(position);
      if (percentile < missingPercent) {
        const replacementPlanned = isOptionEnabled && toothType === 'secondMolar';
        return { ...createTooth(position), missing: true, replacementPlanned };
      }
      return {
        ...createTooth(position),
        undercutLocation: undercut.location,
        undercutDepth: undercut.depth,
        usedAsAbutment: isOptionEnabled && toothType === 'thirdMolar',
      };
    });
}

/** Any dentition, with undercuts, molar options and clinical conditions. */
const dentitionArbitrary: fc.Arbitrary<Dentition> = fc.noBias(
  fc.constantFrom(15, 30, 50, 80).chain((missingPercent) =>
    fc.record(
      {
        arch: fc.constantFrom(...ARCHES),
        teeth: fc.tuple(
          ...TOOTH_POSITIONS.map((position) => createToothArbitrary(position, missingPercent)),
        ),
        clinicalConditions: fc.record(
          {
            lingualPlateNeeded: fc.boolean(),
            palatalTorus: fc.boolean(),
            shallowVestibule: fc.boolean(),
          },
          { noNullPrototype: true },
        ),
      },
      { noNullPrototype: true },
    ),
  ),
);

export const classifiableDentitionArbitrary = dentitionArbitrary.filter(
  (dentition) => analyzeArch(dentition).spans.length > 0,
);

type EditFactory = (design: Design) => DesignEdit;

function listCandidateComponents(design: Design, position: number): Component[] {
  const analysis = analyzeArch(design.dentition);
  return [
    ...CLASP_TYPES.map((claspType) => createManualClasp(analysis, position, claspType)),
    ...REST_SURFACES.map((surface) => createComponent('rest', [position], surface, 'manual')),
    ...MAJOR_CONNECTOR_TYPES.map((type) => createComponent('majorConnector', [], type, 'manual')),
    ...(['mesial', 'distal', 'lingual'] as const).map((surface) =>
      createComponent('minorConnector', [position], surface, 'manual'),
    ),
    createComponent('indirectRetainer', [position], 'auxiliaryRest', 'manual'),
    createManualMeshwork(analysis, position),
  ];
}

const additionArbitrary = fc
  .tuple(positionArbitrary, fc.nat())
  .map(([position, index]): EditFactory => (design) => {
    const candidates = listCandidateComponents(design, position);
    return { type: 'addComponent', component: candidates[index % candidates.length] };
  });

const removalArbitrary = fc.nat().map(
  (index): EditFactory =>
    ({ components }) =>
      components.length === 0
        ? { type: 'generateFramework' }
        : { type: 'removeComponent', component: components[index % components.length] },
);

const molarOptionArbitrary = fc.nat().map((index): EditFactory => ({ dentition }) => {
  const options = listMolarOptions(dentition, 'FDI');
  if (options.length === 0) return { type: 'clearFramework' };
  const { option, position, enabled } = options[index % options.length];
  return { type: 'setMolarOption', option, position, enabled: !enabled };
});

const dentitionEditArbitrary: fc.Arbitrary<DesignEdit> = fc.oneof(
  positionArbitrary.map((position) => ({ type: 'toggleTooth', position }) as const),
  fc
    .tuple(positionArbitrary, undercutArbitrary)
    .map(([position, undercut]) => ({ type: 'setUndercut', position, ...undercut }) as const),
  fc
    .tuple(fc.constantFrom(...CLINICAL_CONDITIONS), fc.boolean())
    .map(([condition, enabled]) => ({ type: 'setClinicalCondition', condition, enabled }) as const),
);

/** Creates a well-formed edit for a given design. The edit may be refused. */
export const editFactoryArbitrary: fc.Arbitrary<EditFactory> = fc.noBias(
  fc.oneof(
    { weight: 14, arbitrary: additionArbitrary },
    { weight: 5, arbitrary: removalArbitrary },
    { weight: 1, arbitrary: molarOptionArbitrary },
    { weight: 6, arbitrary: dentitionEditArbitrary.map((edit) => () => edit) },
  ),
);

/** A generated design after any sequence of edits. Refused edits are skipped. */
export const editedDesignArbitrary: fc.Arbitrary<Design> = fc
  .tuple(dentitionArbitrary, fc.array(editFactoryArbitrary, { maxLength: 24, size: 'max' }))
  .map(([dentition, editFactories]) =>
    editFactories.reduce(
      (design, createEdit) => applyEdit(design, createEdit(design)).unwrapOr({ design }).design,
      generateDesign(dentition),
    ),
  );
