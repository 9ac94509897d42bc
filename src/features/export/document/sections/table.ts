import { lightPalette } from '../../../../ui/tokens';
import {
  BODY_TEXT,
  COLUMN_GAP_POINTS,
  CONTENT_WIDTH_POINTS,
  SECTION_GAP_POINTS,
} from '../pageLayout';
import type { Block, Section } from '../pagination';

const CELL_PADDING_POINTS = 2.25;
/** An upper bound: a border is rounded up to one device pixel. */
const ROW_BORDER_POINTS = 1;

export const TABLE_CSS = `
table { width: 100%; margin-top: ${SECTION_GAP_POINTS}pt; border-spacing: 0; table-layout: fixed; }
th, td {
  padding: ${CELL_PADDING_POINTS}pt ${COLUMN_GAP_POINTS}pt ${CELL_PADDING_POINTS}pt 0;
  border-bottom: 0.5pt solid ${lightPalette.border};
  text-align: left;
  vertical-align: top;
}
thead th { border-color: ${lightPalette.borderStrong}; white-space: nowrap; }`;

export interface TableColumn {
  readonly title: string;
  /** The width of the text, without the gap to the next column. */
  readonly widthPoints: number;
}

function getRowHeight(lineCount: number): number {
  return lineCount * BODY_TEXT.lineHeight + 2 * CELL_PADDING_POINTS + ROW_BORDER_POINTS;
}

function renderColumnHeader({ title, widthPoints }: TableColumn): string {
  const widthPercent = ((widthPoints + COLUMN_GAP_POINTS) / CONTENT_WIDTH_POINTS) * 100;
  return `<th scope="col" style="width: ${widthPercent.toFixed(2)}%">${title}</th>`;
}

export function createTableRow(cellsHtml: string, lineCount: number): Block {
  return { html: `<tr>${cellsHtml}</tr>`, heightPoints: getRowHeight(lineCount) };
}

/** The column headers repeat on each page that the table reaches. */
export function createTableSection(
  columns: readonly TableColumn[],
  rows: readonly Block[],
): Section {
  const headersHtml = columns.map(renderColumnHeader).join('');
  return {
    rows,
    wrapperHeightPoints: SECTION_GAP_POINTS + getRowHeight(1),
    wrapRows: (rowsHtml) =>
      `<table><thead><tr>${headersHtml}</tr></thead><tbody>${rowsHtml}</tbody></table>`,
  };
}
