// Lengths are points (1/72 inch) on the paper. The stylesheet and the pagination share them.

/** A4. */
export const PAPER_SIZE = { width: 595, height: 842 } as const;

/** About 2% shorter than the paper, because a full-height page is followed by a blank one. */
export const PAGE_HEIGHT_POINTS = 825;

export const PAGE_MARGINS = { top: 32, side: 36, bottom: 10 } as const;
export const FOOTER_HEIGHT_POINTS = 20;

export const CONTENT_WIDTH_POINTS = PAPER_SIZE.width - 2 * PAGE_MARGINS.side;
export const CONTENT_HEIGHT_POINTS =
  PAGE_HEIGHT_POINTS - PAGE_MARGINS.top - PAGE_MARGINS.bottom - FOOTER_HEIGHT_POINTS;

export const SECTION_GAP_POINTS = 10;
export const COLUMN_GAP_POINTS = 6;

export interface TextStyle {
  readonly fontSize: number;
  readonly lineHeight: number;
}

export const BODY_TEXT: TextStyle = { fontSize: 8.5, lineHeight: 11 };
export const SMALL_TEXT: TextStyle = { fontSize: 7.5, lineHeight: 11 };

export function formatTextStyle({ fontSize, lineHeight }: TextStyle): string {
  return `font-size: ${fontSize}pt; line-height: ${lineHeight}pt;`;
}
