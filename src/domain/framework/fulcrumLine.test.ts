import {
  buildBlankDesign,
  buildDesign,
  getFdiNumber,
  parseFdiNumber,
} from '../../../tests/helpers/designBuilders';
import { getToothFrame } from '../dentition/archCoordinates';
import { analyzeArch } from '../kennedy/analyzeArch';
import { findFulcrumLine, getDistanceInFront } from './fulcrumLine';

function findDesignFulcrum({ dentition, components }) {
  return findFulcrumLine(analyzeArch(dentition), components);
}

it.each([
  ['both terminal abutments in Class I', [46, 47, 35, 36, 37], [45, 34]],
  ['the most posterior opposite rest in Class II', [45, 36, 37], [46, 35]],
])('passes through %s', (_, missing, expectedTeeth) => {
  const { ends } = findDesignFulcrum(buildDesign({ missing }));

  expect(ends.map(({ position }) => getFdiNumber('mandibular', position))).toEqual(expectedTeeth);
});

it.each([
  ['Class III', { missing: [36] }],
  ['Class IV', { missing: [31, 41] }],
  ['a single remaining tooth', { remaining: [33] }],
])('is absent for %s', (_, options) => {
  expect(findDesignFulcrum(buildDesign(options))).toBeNull();
});

it('passes through the centre of an abutment without a rest', () => {
  const { ends } = findDesignFulcrum(buildBlankDesign({ missing: [46, 47, 36, 37] }));

  expect(ends[0].point).toEqual(getToothFrame('mandibular', parseFdiNumber(45)).center);
});

it.each([
  ['maxillary', [16, 17, 26, 27]],
  ['mandibular', [46, 47, 36, 37]],
])('has the %s incisors in front of it', (arch, missing) => {
  const line = findDesignFulcrum(buildDesign({ missing }));

  expect(getDistanceInFront(line, getToothFrame(arch, 8).center)).toBeGreaterThan(10);
});
