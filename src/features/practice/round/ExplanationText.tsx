import type { ReactElement } from 'react';

import type { AnswerExplanation } from '../../../domain';
import { Text } from '../../../ui';

/** The paragraphs that justify the right answer and, for a clasp, refute the chosen one. */
export function ExplanationText({ explanation }: { explanation: AnswerExplanation }): ReactElement {
  const { reason, objection, answerLabel } = explanation;
  return (
    <>
      <Text variant="callout">{reason}</Text>
      {objection !== undefined && (
        <Text variant="callout">
          <Text variant="calloutStrong">Why not {answerLabel}? </Text>
          {objection}
        </Text>
      )}
    </>
  );
}
