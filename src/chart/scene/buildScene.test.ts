import { buildDentition, buildDesign } from '../../../tests/helpers/designBuilders';
import { createDentition } from '../../domain';
import { listComponentAnchors } from './anchors';
import { buildScene, listShapeGroups, type Scene } from './buildScene';
import { createHighlights } from './overlays/markers';

function listTexts(scene: Scene) {
  return listShapeGroups(scene)
    .flat()
    .flatMap((shape) => ('text' in shape ? shape.text : []));
}

function listPaths(scene: Scene) {
  return listShapeGroups(scene)
    .flat()
    .filter((shape) => 'path' in shape);
}

it.each([
  ['FDI', 'R L 48 47 46 45 44 43 42 41 31 32 33 34 35 36 37 38'],
  ['Universal', 'R L 32 31 30 29 28 27 26 25 24 23 22 21 20 19 18 17'],
  ['Palmer', 'R L 8 7 6 5 4 3 2 1 1 2 3 4 5 6 7 8'],
] as const)('numbers the teeth in %s notation', (notation, expectedText) => {
  const scene = buildScene(createDentition('mandibular'), [], { notation });

  expect(listTexts(scene).join(' ')).toBe(expectedText);
});

it('has no text without a notation', () => {
  expect(listTexts(buildScene(createDentition('maxillary'), []))).toEqual([]);
});

it('dashes only the missing teeth that no meshwork covers', () => {
  const { dentition, components } = buildDesign({ missing: [36, 37, 38] });

  const paths = listPaths(buildScene(dentition, components));

  expect(paths.filter((shape) => shape.stroke === 'missingToothOutline')).toHaveLength(1);
});

it('fades a third molar until it is an abutment', () => {
  const paths = listPaths(
    buildScene(buildDentition({ missing: [36, 37], usedAsAbutments: [38] }), []),
  );

  expect(
    paths.filter((shape) => shape.stroke === 'toothOutline' && shape.fillOpacity),
  ).toHaveLength(1);
});

it.each([
  [[36, 37, 46, 47], true],
  [[36], false],
])('with %j missing, has a fulcrum line: %s', (missing, expected) => {
  const { dentition, components } = buildDesign({ missing });

  const paths = listPaths(buildScene(dentition, components, { showFulcrumLine: true }));

  expect(paths.some((shape) => shape.stroke === 'fulcrumLine')).toBe(expected);
});

it('writes the depth of each undercut', () => {
  const dentition = buildDentition({ missing: [36], undercuts: { 35: 'MB', 37: ['DL', 0.5] } });

  expect(listTexts(buildScene(dentition, [], { showUndercutDepths: true }))).toEqual([
    '0.25',
    '0.50',
  ]);
});

it('draws one ring around each run of adjacent highlighted teeth', () => {
  const highlights = createHighlights([2, 3, 4, 13], 'primary');

  const paths = listPaths(buildScene(createDentition('mandibular'), [], { highlights }));

  expect(paths.filter((shape) => shape.stroke === 'primary')).toHaveLength(2);
});

it('draws a thumbnail with ten paths', () => {
  const { dentition, components } = buildDesign({ missing: [36, 37, 38, 45] });

  expect(listPaths(buildScene(dentition, components, { isThumbnail: true }))).toHaveLength(10);
});

it('omits the teeth outside the visible box', () => {
  const visibleBox = { x: -1, y: -1, width: 2, height: 2 };

  const paths = listPaths(buildScene(createDentition('maxillary'), [], { visibleBox }));

  expect(paths.filter((shape) => shape.fill === 'enamelGradient')).toHaveLength(2);
});

it('anchors an embrasure clasp on both of its teeth', () => {
  const { dentition, components } = buildDesign({ missing: [36, 37] });

  const anchors = listComponentAnchors(buildScene(dentition, components));

  expect(
    anchors.filter(({ component }) => component.type === 'clasp').map(({ position }) => position),
  ).toEqual([2, 3, 13]);
});
