import {
  buildAddEdit,
  buildBlankDesign,
  buildDesign,
  editDesign,
  getFdiNumber,
  parseFdiNumber,
} from '../../../../../tests/helpers/designBuilders';
import { USUAL_DESIGN } from '../../../../../tests/helpers/exportCases';
import { createDesign, type Design } from '../../../../domain';
import { listToothRows } from './toothRows';

function findCells(design: Design, fdiNumber: number) {
  const position = parseFdiNumber(fdiNumber);
  return listToothRows(design, 'FDI').find(({ positions }) => positions.includes(position))?.cells;
}

it('lists saddles and the teeth that carry components in chart order', () => {
  const rows = listToothRows(USUAL_DESIGN, 'FDI');

  expect(
    rows.map(({ positions }) => positions.map((position) => getFdiNumber('maxillary', position))),
  ).toEqual([[17], [16, 15], [14], [13], [24], [25, 26, 27]]);
});

it('lists no row for a full dentition', () => {
  expect(listToothRows(createDesign('maxillary'), 'FDI')).toEqual([]);
});

it('describes every component of a terminal abutment', () => {
  expect(findCells(USUAL_DESIGN, 24)).toEqual({
    role: [{ text: 'Free-end abutment' }],
    undercut: [{ text: 'Mesiobuccal, 0.25 mm' }],
    rest: [{ text: 'Mesial', source: 'auto' }],
    claspOrBase: [{ text: 'RPI', source: 'auto' }],
    minorConnector: [
      { text: 'Mesial', source: 'auto' },
      { text: 'Distal', source: 'auto' },
    ],
  });
});

it('lists an abutment that has no component', () => {
  const design = buildBlankDesign({ missing: [36] });

  expect(findCells(design, 35)?.role).toEqual([{ text: 'Bounded abutment' }]);
});

it('gives an abutment that is also the indirect retainer both roles', () => {
  const design = buildDesign({ missing: [47, 46, 42, 41, 31, 32, 36, 37] });

  expect(findCells(design, 33)?.role).toEqual([
    { text: 'Bounded abutment' },
    { text: 'Indirect retainer', source: 'auto' },
  ]);
});

it('reports that a clasped tooth has no recorded undercut', () => {
  expect(findCells(buildDesign({ missing: [36] }), 35)?.undercut).toEqual([
    { text: 'Not recorded' },
  ]);
});

it.each([
  [46, 'Distal embrasure'],
  [47, 'Mesial embrasure'],
])('names the surface of an embrasure connector on %i', (fdiNumber, expectedText) => {
  const design = buildDesign({ missing: [36, 37] });

  expect(findCells(design, fdiNumber)?.minorConnector).toEqual([
    { text: expectedText, source: 'auto' },
  ]);
});

it('reports a saddle without meshwork', () => {
  expect(findCells(buildBlankDesign({ missing: [36] }), 36)?.claspOrBase).toEqual([
    { text: 'No meshwork' },
  ]);
});

it('names the teeth under meshwork that covers part of a saddle', () => {
  const design = editDesign(
    buildBlankDesign({ missing: [35, 36] }),
    buildAddEdit('meshwork', 'lattice', 36),
  );

  expect(findCells(design, 36)?.claspOrBase).toEqual([
    { text: 'Meshwork over 36', source: 'manual' },
  ]);
});
