/** Markup that is never split across pages. */
export interface Block {
  readonly html: string;
  /** An upper bound, margins included. */
  readonly heightPoints: number;
}

export interface Section {
  /** A section without rows is omitted. */
  readonly rows: readonly Block[];
  /** The height that `wrapRows` adds, on each page that holds some of the rows. */
  readonly wrapperHeightPoints: number;
  readonly wrapRows: (rowsHtml: string) => string;
}

export function createBlockSection(blocks: readonly Block[]): Section {
  return { rows: blocks, wrapperHeightPoints: 0, wrapRows: (rowsHtml) => rowsHtml };
}

/**
 * Distributes the rows over pages, in order, and returns the markup of each page. WebKit repeats
 * neither footers nor margin boxes, so pagination cannot be left to the print engine.
 */
export function paginateSections(sections: readonly Section[], pageHeightPoints: number): string[] {
  const pages: string[] = [];
  let pageHtml = '';
  let usedPoints = 0;

  for (const { rows, wrapperHeightPoints, wrapRows } of sections) {
    if (rows.length === 0) continue;
    let rowsHtml = '';
    usedPoints += wrapperHeightPoints;
    for (const row of rows) {
      if (usedPoints + row.heightPoints > pageHeightPoints) {
        pages.push(rowsHtml === '' ? pageHtml : pageHtml + wrapRows(rowsHtml));
        pageHtml = '';
        rowsHtml = '';
        usedPoints = wrapperHeightPoints;
      }
      rowsHtml += row.html;
      usedPoints += row.heightPoints;
    }
    pageHtml += wrapRows(rowsHtml);
  }
  return [...pages, pageHtml];
}
