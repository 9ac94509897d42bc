import { lightPalette } from '../../../../ui/tokens';
import { SECTION_GAP_POINTS } from '../pageLayout';
import type { Block } from '../pagination';

const MIN_HEIGHT_POINTS = 56;

export const COMMENTS_CSS = `
.comments {
  flex-grow: 1;
  min-height: ${MIN_HEIGHT_POINTS}pt;
  margin-top: ${SECTION_GAP_POINTS}pt;
  padding: 6pt 9pt;
  border: 0.5pt solid ${lightPalette.borderStrong};
  border-radius: 6pt;
}`;

/** Grows to fill the rest of the last page. */
export const COMMENTS_BLOCK: Block = {
  html: '<section class="comments"><h2>Instructor’s comments</h2></section>',
  heightPoints: SECTION_GAP_POINTS + MIN_HEIGHT_POINTS,
};
