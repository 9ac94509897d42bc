import { createHighlights, type ToothHighlight } from '../../chart';
import { assignSpanRoles, findEdentulousSpans, type PracticeItem } from '../../domain';

/** Marks the teeth that explain the right answer: the flaw, the abutment or the deciding spans. */
export function listAnswerHighlights(item: PracticeItem): ToothHighlight[] {
  switch (item.mode) {
    case 'approveReturn':
      return item.correctAnswer === 'return'
        ? createHighlights(item.flawedCase.toothPositions, 'error')
        : [];
    case 'whichClasp':
      return createHighlights([item.position], 'primary');
    case 'nameClass': {
      const { decidingSpans } = assignSpanRoles(findEdentulousSpans(item.design.dentition));
      return decidingSpans.flatMap((span) => createHighlights(span.positions, 'primary'));
    }
  }
}
