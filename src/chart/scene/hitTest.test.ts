import { buildDesign, parseFdiNumber } from '../../../tests/helpers/designBuilders';
import { ARCHES, createDentition, getToothPoint, TOOTH_POSITIONS } from '../../domain';
import { buildScene } from './buildScene';
import { getBoxCenter } from './geometry/points';
import { hitTestScene } from './hitTest';
import { getToothNumberBox } from './overlays/labels';

function buildClassOneScene() {
  const { dentition, components } = buildDesign({
    missing: [36, 37, 46, 47],
    undercuts: { 35: 'MB', 45: 'MB' },
  });
  return buildScene(dentition, components);
}

function hitTestCrown(fdiNumber: number, distal: number, buccal: number) {
  return hitTestScene(
    buildClassOneScene(),
    getToothPoint('mandibular', parseFdiNumber(fdiNumber), distal, buccal),
  );
}

describe.each(ARCHES)('on the %s arch', (arch) => {
  const scene = buildScene(createDentition(arch), []);

  it.each([-0.9, 0, 0.9])('assigns distal coordinate %d of each crown to its tooth', (distal) => {
    const hits = TOOTH_POSITIONS.map((position) =>
      hitTestScene(scene, getToothPoint(arch, position, distal, 0)),
    );

    expect(hits.map((hit) => hit.position)).toEqual(TOOTH_POSITIONS);
  });

  it('assigns each number to its tooth', () => {
    const hits = TOOTH_POSITIONS.map((position) =>
      hitTestScene(scene, getBoxCenter(getToothNumberBox(arch, position))),
    );

    expect(hits.map((hit) => hit.position)).toEqual(TOOTH_POSITIONS);
  });
});

it.each([
  [-0.5, 0.5, 'mesial', 'buccal'],
  [0.5, -0.5, 'distal', 'lingual'],
])('reports crown point (%d, %d) as %s and %s', (distal, buccal, half, face) => {
  expect(hitTestCrown(44, distal, buccal)).toMatchObject({ half, face, isArchCenter: false });
});

it.each([
  ['rest', 35, -0.9, 0],
  ['clasp', 35, 0, 1],
  ['minorConnector', 35, 1.2, 0],
  ['indirectRetainer', 33, 0, -0.6],
  ['meshwork', 36, 0, 0],
  ['majorConnector', 31, 0, -2.7],
])('finds the %s at tooth %i', (expectedType, fdiNumber, distal, buccal) => {
  expect(hitTestCrown(fdiNumber, distal, buccal).component?.type).toBe(expectedType);
});

it.each([
  [-0.6, -0.3, 'mesial'],
  [-0.3, -0.6, 'lingual'],
])('reports the surface nearest to crown point (%d, %d) as %s', (distal, buccal, expected) => {
  expect(hitTestCrown(43, distal, buccal).surface).toBe(expected);
});

it('finds no component on a bare tooth', () => {
  expect(hitTestCrown(31, 0, 0).component).toBeNull();
});

it('reports the middle of the arch', () => {
  expect(hitTestScene(buildClassOneScene(), { x: 0, y: -30 }).isArchCenter).toBe(true);
});
