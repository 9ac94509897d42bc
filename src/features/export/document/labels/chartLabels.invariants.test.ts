import fc from 'fast-check';

import { editedDesignArbitrary, PROPERTY_SEED } from '../../../../../tests/helpers/arbitraries';
import { CROWDED_DESIGN } from '../../../../../tests/helpers/exportCases';
import { buildScene, getToothNumberBox, type Box } from '../../../../chart/scene';
import { getSideLabelBox } from '../../../../chart/scene/overlays/labels';
import { SIDES, TOOTH_POSITIONS, type Design, type Point } from '../../../../domain';
import { estimateTextWidth } from '../textMetrics';
import { listChartLabels, type ChartLabel } from './chartLabels';
import { getFigureViewBox, LABEL_LINES } from './labelSlots';

const ASCENT_EM = 0.95;
const DESCENT_EM = 0.25;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

function getTextBox(label: ChartLabel): Box {
  const { textOrigin, textAnchor } = label.slot;
  const { title, detail } = LABEL_LINES;
  const width = Math.max(
    estimateTextWidth(label.title, title.fontSize),
    estimateTextWidth(label.detail, detail.fontSize),
  );
  const top = textOrigin.y + title.baselineOffset - title.fontSize * ASCENT_EM;
  const bottom = textOrigin.y + detail.baselineOffset + detail.fontSize * DESCENT_EM;
  const left = textOrigin.x - width * ANCHOR_FRACTIONS[textAnchor];
  return { x: left, y: top, width, height: bottom - top };
}

function buildLayout({ dentition, components }: Design) {
  const { arch } = dentition;
  // Palmer has the longest tooth ranges.
  const scene = buildScene(dentition, components, { notation: 'Palmer' });
  const labels = listChartLabels(scene, components, 'Palmer');
  return {
    viewBox: getFigureViewBox(scene.viewBox),
    textBoxes: labels.map(getTextBox),
    leaders: labels.map(({ slot, target }) => [...slot.waypoints, target]),
    numberBoxes: [
      ...TOOTH_POSITIONS.map((position) => getToothNumberBox(arch, position)),
      ...SIDES.map((side) => getSideLabelBox(arch, side)),
    ],
  };
}

function areBoxesOverlapping(first: Box, second: Box) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function getOrientation(a: Point, b: Point, c: Point) {
  return Math.sign((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));
}

function listSegments(polyline: Point[]) {
  return polyline.slice(1).map((end, index) => [polyline[index], end]);
}

function arePolylinesCrossing(first: Point[], second: Point[]) {
  return listSegments(first).some(([a, b]) =>
    listSegments(second).some(
      ([c, d]) =>
        getOrientation(a, b, c) !== getOrientation(a, b, d) &&
        getOrientation(c, d, a) !== getOrientation(c, d, b),
    ),
  );
}

function getBoxOutline({ x, y, width, height }: Box): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
    { x, y },
  ];
}

function isCrossingBox(polyline: Point[], box: Box) {
  return arePolylinesCrossing(polyline, getBoxOutline(box));
}

function findCollisions<First extends object, Second extends object>(
  firstItems: First[],
  secondItems: Second[],
  isColliding: (first: First, second: Second) => boolean,
) {
  return firstItems.flatMap((first) =>
    secondItems
      .filter((second) => !Object.is(first, second) && isColliding(first, second))
      .map((second) => [first, second]),
  );
}

const DESIGNS = fc.sample(editedDesignArbitrary, { seed: PROPERTY_SEED, numRuns: 400 });
const LAYOUTS = [CROWDED_DESIGN, ...DESIGNS].map(buildLayout);

it('overlaps no label with another label, a tooth number or a side letter', () => {
  const collisions = LAYOUTS.flatMap(({ textBoxes, numberBoxes }) =>
    findCollisions(textBoxes, [...textBoxes, ...numberBoxes], areBoxesOverlapping),
  );

  expect(collisions).toEqual([]);
});

it('draws no leader across a tooth number, a side letter or a label', () => {
  const collisions = LAYOUTS.flatMap(({ leaders, textBoxes, numberBoxes }) =>
    findCollisions(leaders, [...numberBoxes, ...textBoxes], isCrossingBox),
  );

  expect(collisions).toEqual([]);
});

it('draws no leader across another leader', () => {
  const collisions = LAYOUTS.flatMap(({ leaders }) =>
    findCollisions(leaders, leaders, arePolylinesCrossing),
  );

  expect(collisions).toEqual([]);
});

it('draws no label across the edge of the figure', () => {
  const collisions = LAYOUTS.flatMap(({ textBoxes, viewBox }) =>
    findCollisions([getBoxOutline(viewBox)], textBoxes, isCrossingBox),
  );

  expect(collisions).toEqual([]);
});
