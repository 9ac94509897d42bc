import type { ReactElement } from 'react';

import {
  formatList,
  getComponentLabel,
  SUITABILITY_LABELS,
  type Assessment,
  type Suitability,
} from '../../../domain';
import { Text } from '../../../ui';
import { TONE_ICONS } from '../editor/toneIcons';
import { ReasonCard } from './ReasonCard';

export const SUITABILITY_TONES: Record<Suitability, keyof typeof TONE_ICONS> = {
  best: 'success',
  acceptable: 'tip',
  unsuitable: 'error',
  impossible: 'error',
};

const ALTERNATIVE_GROUPS = [
  { suitability: 'best', prefix: SUITABILITY_LABELS.best },
  { suitability: 'acceptable', prefix: 'Also acceptable' },
] as const;

interface AssessmentCardProps {
  assessment: Assessment;
  /** May include `assessment` itself. */
  alternatives: readonly Assessment[];
}

/** Example: "Best choice: RPI. Also acceptable: RPA and I-bar." Empty when there is none. */
function formatAlternatives({ assessment, alternatives }: AssessmentCardProps): string {
  const others = alternatives.filter(
    ({ component }) => component.detail !== assessment.component.detail,
  );
  const sentences = ALTERNATIVE_GROUPS.flatMap(({ suitability, prefix }) => {
    const labels = others
      .filter((other) => other.suitability === suitability)
      .map(({ component }) => getComponentLabel(component));
    return labels.length > 0 ? [`${prefix}: ${formatList(labels)}.`] : [];
  });
  return sentences.join(' ');
}

export function AssessmentCard(props: AssessmentCardProps): ReactElement {
  const { component, suitability, reason } = props.assessment;
  const tone = SUITABILITY_TONES[suitability];
  const alternativesText = formatAlternatives(props);
  return (
    <ReasonCard
      tone={tone}
      icon={TONE_ICONS[tone]}
      title={`${getComponentLabel(component)} · ${SUITABILITY_LABELS[suitability]}`}
      text={reason}
    >
      {alternativesText !== '' && <Text variant="calloutStrong">{alternativesText}</Text>}
    </ReasonCard>
  );
}
