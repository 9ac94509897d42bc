import type { ReactElement } from 'react';

import {
  assignSpanRoles,
  CLINICAL_CONDITION_TABLE,
  findEdentulousSpans,
  formatToothRange,
  listActiveConditions,
  type Dentition,
  type Notation,
  type Span,
} from '../../../domain';
import { Badge } from '../../../ui';
import { ScrollRow } from '../editor/ScrollRow';

const SPAN_KIND_LABELS: Record<Span['kind'], string> = {
  distalExtension: 'Free end',
  bounded: 'Bounded',
};

interface CaseFactsRowProps {
  dentition: Dentition;
  notation: Notation;
}

/** Lists the spans, those that decide the class first, and the clinical conditions. */
export function CaseFactsRow({ dentition, notation }: CaseFactsRowProps): ReactElement {
  const spans = findEdentulousSpans(dentition);
  const { decidingSpans, modificationSpans } = assignSpanRoles(spans);
  const presentCount = dentition.teeth.filter(({ missing }) => !missing).length;
  return (
    <ScrollRow tabIndex={0}>
      {spans.length === 0 && (
        <Badge label={`${presentCount} of ${dentition.teeth.length} teeth present`} />
      )}
      {[...decidingSpans, ...modificationSpans].map((span) => (
        <Badge
          key={span.positions[0]}
          tone={decidingSpans.includes(span) ? 'primary' : 'neutral'}
          label={`${SPAN_KIND_LABELS[span.kind]} ${formatToothRange(dentition.arch, span.positions, notation)}`}
        />
      ))}
      {listActiveConditions(dentition).map((condition) => (
        <Badge key={condition} tone="warning" label={CLINICAL_CONDITION_TABLE[condition].label} />
      ))}
    </ScrollRow>
  );
}
