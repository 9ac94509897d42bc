import { countBodies } from '../../../../tests/helpers/chartGeometry';
import {
  buildAddEdit,
  buildComponent,
  buildDentition,
  buildDesign,
  buildRemoveEdit,
} from '../../../../tests/helpers/designBuilders';
import {
  CLASP_TYPES,
  MAJOR_CONNECTOR_TABLE,
  MAJOR_CONNECTOR_TYPES,
  type ComponentType,
  type Design,
} from '../../../domain';
import { buildScene } from '../buildScene';

function listParts(
  { dentition, components }: Pick<Design, 'dentition' | 'components'>,
  type?: ComponentType,
) {
  return buildScene(dentition, components).parts.filter(
    (part) => !type || part.component.type === type,
  );
}

it('gives each clasp type its own shape on one abutment', () => {
  const dentition = buildDentition({ missing: [36, 37], undercuts: { 35: 'MB' } });

  const drawings = CLASP_TYPES.map((type) => {
    const clasp = buildComponent('clasp', type, ...(type === 'embrasure' ? [34, 35] : [35]));
    return JSON.stringify(buildScene(dentition, [clasp]).framework);
  });

  expect(new Set(drawings).size).toBe(10);
});

it('gives each major connector its own shape', () => {
  const drawings = MAJOR_CONNECTOR_TYPES.map((type) => {
    const { arch } = MAJOR_CONNECTOR_TABLE[type];
    const design = buildDesign({ arch, missing: [26, 27] }, buildAddEdit('majorConnector', type));
    return listParts(design, 'majorConnector')[0].geometry.paths.casting;
  });

  expect(new Set(drawings).size).toBe(6);
});

it.each([
  ['akers', 2],
  ['combination', 2],
  ['iBar', 2],
  ['rpi', 1],
  ['rpa', 1],
  ['ring', 1],
] as const)('draws %s with %i arms', (claspType, expectedCount) => {
  const design = buildDesign({ missing: [36, 37] }, buildAddEdit('clasp', claspType, 35));

  expect(listParts(design, 'clasp').at(-1)?.geometry.outlines).toHaveLength(expectedCount);
});

it('separates a rest from the casting when its minor connector is deleted', () => {
  const design = buildDesign(
    { missing: [36, 37], undercuts: { 35: 'MB' } },
    buildRemoveEdit('minorConnector', 'mesial', 35),
  );

  expect(countBodies(listParts(design))).toBe(2);
});

it('separates a rest from a lingual plate when its minor connector is deleted', () => {
  const design = buildDesign(
    { missing: [36, 37, 46, 47], conditions: ['lingualPlateNeeded'] },
    buildRemoveEdit('minorConnector', 'lingual', 33),
  );

  expect(countBodies(listParts(design))).toBe(2);
});

it('separates the rest and both arms from the saddle when the proximal plate is deleted', () => {
  const design = buildDesign(
    { missing: [35, 36] },
    buildRemoveEdit('minorConnector', 'mesial', 37),
  );

  expect(countBodies(listParts(design))).toBe(4);
});

it('keeps a bar clasp joined to the casting when the meshwork is deleted', () => {
  const design = buildDesign(
    { missing: [36, 37], undercuts: { 35: 'MB' } },
    buildRemoveEdit('meshwork', 'lattice', 36, 37),
  );

  expect(countBodies(listParts(design))).toBe(1);
});
