import {
  COMPONENT_SOURCE_LABELS,
  COMPONENT_TYPE_LABELS,
  findMajorConnector,
  formatToothRange,
  getComponentLabel,
  type Arch,
  type Component,
  type ComponentSource,
  type Design,
  type Notation,
} from '../../../../domain';
import { lightPalette } from '../../../../ui/tokens';
import { BODY_TEXT } from '../pageLayout';
import type { Block, Section } from '../pagination';
import { countWrappedLines, estimateTextWidth } from '../textMetrics';
import { createTableRow, createTableSection, type TableColumn } from './table';
import { listToothRows, type CellEntry, type CellName, type ToothRow } from './toothRows';

const TOOTH_COLUMN: TableColumn = { title: 'Tooth', widthPoints: 46 };
const CELL_COLUMNS: readonly (TableColumn & { readonly name: CellName })[] = [
  { name: 'role', title: 'Role', widthPoints: 85 },
  { name: 'undercut', title: 'Undercut', widthPoints: 103 },
  { name: 'rest', title: 'Rest', widthPoints: 76 },
  { name: 'claspOrBase', title: 'Clasp or base', widthPoints: 90 },
  { name: 'minorConnector', title: 'Minor connector', widthPoints: 87 },
];

/** The markers differ in shape and fill, so that they are distinct in greyscale. */
const SOURCE_MARKERS: Record<ComponentSource, string> = {
  auto: `<circle cx="3" cy="3" r="2" fill="none" stroke="${lightPalette.textSecondary}" stroke-width="0.7"/>`,
  manual: `<rect x="0.7" y="0.7" width="4.6" height="4.6" fill="${lightPalette.text}"/>`,
};

const MARKER_SIZE_POINTS = 5.5;
const MARKER_GAP_POINTS = 2;
const ENTRY_GAP_POINTS = 6;
const TABLE_FOOTER_HEIGHT_POINTS = 15;

export const TOOTH_TABLE_CSS = `
tbody th { white-space: nowrap; }
.entries { display: flex; flex-wrap: wrap; column-gap: ${ENTRY_GAP_POINTS}pt; }
.marker { width: ${MARKER_SIZE_POINTS}pt; height: ${MARKER_SIZE_POINTS}pt; margin-right: ${MARKER_GAP_POINTS}pt; }
.table-footer { display: flex; align-items: flex-end; gap: 10pt; height: ${TABLE_FOOTER_HEIGHT_POINTS}pt; }
.major-connector { display: flex; flex-grow: 1; gap: ${ENTRY_GAP_POINTS}pt; }`;

function renderMarker(source: ComponentSource): string {
  return `<svg class="marker" viewBox="0 0 6 6" role="img" aria-label="${COMPONENT_SOURCE_LABELS[source]}">${SOURCE_MARKERS[source]}</svg>`;
}

function renderEntry({ text, source }: CellEntry): string {
  return `<span>${source ? renderMarker(source) : ''}${text}</span>`;
}

function estimateEntryWidth({ text, source }: CellEntry): number {
  const markerWidth = source ? MARKER_SIZE_POINTS + MARKER_GAP_POINTS : 0;
  return markerWidth + estimateTextWidth(text, BODY_TEXT.fontSize);
}

function buildRow(arch: Arch, { positions, cells }: ToothRow, notation: Notation): Block {
  const cellsHtml = CELL_COLUMNS.map(
    ({ name }) => `<td><div class="entries">${cells[name].map(renderEntry).join('')}</div></td>`,
  );
  const lineCounts = CELL_COLUMNS.map(({ name, widthPoints }) =>
    countWrappedLines(cells[name].map(estimateEntryWidth), ENTRY_GAP_POINTS, widthPoints),
  );
  return createTableRow(
    `<th scope="row">${formatToothRange(arch, positions, notation)}</th>${cellsHtml.join('')}`,
    Math.max(...lineCounts),
  );
}

/** Names the major connector, which belongs to no tooth, and explains the source markers. */
function renderTableFooter(components: readonly Component[]): string {
  const connector = findMajorConnector(components);
  const connectorEntry = connector
    ? { text: getComponentLabel(connector), source: connector.source }
    : { text: 'None' };
  return `<div class="table-footer">
<p class="major-connector"><b>${COMPONENT_TYPE_LABELS.majorConnector}</b>${renderEntry(connectorEntry)}</p>
<p class="secondary" aria-hidden="true">${renderMarker('auto')}${COMPONENT_SOURCE_LABELS.auto}</p>
<p class="secondary" aria-hidden="true">${renderMarker('manual')}${COMPONENT_SOURCE_LABELS.manual}</p>
</div>`;
}

export function buildToothTableSection(design: Design, notation: Notation): Section {
  const rows = listToothRows(design, notation).map((row) =>
    buildRow(design.dentition.arch, row, notation),
  );
  const table = createTableSection([TOOTH_COLUMN, ...CELL_COLUMNS], rows);
  return {
    rows,
    wrapperHeightPoints: table.wrapperHeightPoints + TABLE_FOOTER_HEIGHT_POINTS,
    wrapRows: (rowsHtml) => table.wrapRows(rowsHtml) + renderTableFooter(design.components),
  };
}
