import { DISCLAIMER_MESSAGE, DISCLAIMER_TITLE } from '../../../disclaimer/disclaimerText';
import { FOOTER_HEIGHT_POINTS, formatTextStyle, SMALL_TEXT } from '../pageLayout';

export const FOOTER_CSS = `
footer {
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  height: ${FOOTER_HEIGHT_POINTS}pt;
  margin-top: auto;
  ${formatTextStyle(SMALL_TEXT)}
}`;

export function renderFooter(pageNumber: number, pageCount: number): string {
  return `<footer class="secondary">
<p><b>${DISCLAIMER_TITLE}.</b> ${DISCLAIMER_MESSAGE}</p>
<p>Page ${pageNumber} of ${pageCount}</p>
</footer>`;
}
