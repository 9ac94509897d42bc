import { groupBy, uniq } from 'es-toolkit/array';

import { getTooth, type Dentition } from '../dentition/dentition';
import { formatList, formatToothRange, type Notation } from '../dentition/notation';
import { ARCH_LABELS, sortAnteriorFirst } from '../dentition/teeth';
import { formatUndercutDepth } from '../dentition/undercuts';
import { getComponentLabel } from '../framework/componentLabels';
import { filterComponents, type Clasp } from '../framework/components';
import type { Design } from '../framework/design';

/** Example: "Mandibular · Lingual bar". */
export function formatDesignSubtitle({ dentition, components }: Design): string {
  const connectorLabels = filterComponents(components, 'majorConnector').map(getComponentLabel);
  return [ARCH_LABELS[dentition.arch], ...connectorLabels].join(' · ');
}

interface ClaspSummary {
  /** Example: "RPI on 45 and 35". */
  readonly title: string;
  /** Example: "MB · 0.25 mm". */
  readonly undercuts: string;
}

function formatClaspUndercuts(dentition: Dentition, { toothPositions }: Clasp): string {
  const teeth = sortAnteriorFirst(toothPositions).map((position) => getTooth(dentition, position));
  const locations = teeth.map((tooth) => tooth.undercutLocation);
  const depths = uniq(teeth.map((tooth) => formatUndercutDepth(tooth.undercutDepth)));
  return `${locations.join(', ')} · ${depths.join(', ')}`;
}

/** Lists the clasps of a card. Clasps of one type in equal undercuts share an entry. */
export function summarizeClasps(
  { dentition, components }: Design,
  notation: Notation,
): ClaspSummary[] {
  const groups = groupBy(
    filterComponents(components, 'clasp'),
    (clasp) => `${clasp.detail}:${formatClaspUndercuts(dentition, clasp)}`,
  );
  return Object.values(groups).map((clasps) => {
    const teeth = clasps.map((clasp) =>
      formatToothRange(dentition.arch, clasp.toothPositions, notation),
    );
    return {
      title: `${getComponentLabel(clasps[0])} on ${formatList(teeth)}`,
      undercuts: formatClaspUndercuts(dentition, clasps[0]),
    };
  });
}
