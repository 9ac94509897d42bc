import { differenceBy } from 'es-toolkit/array';

import { getComponentLabel } from '../../framework/componentLabels';
import { findMajorConnector, type MajorConnector } from '../../framework/components';
import { selectMajorConnector } from '../../framework/majorConnectorSelection';
import { MAJOR_CONNECTOR_TABLE } from '../../framework/majorConnectorTable';
import {
  getAttachmentKey,
  listAttachments,
  planAttachments,
} from '../../framework/minorConnectors';
import { getAbutment } from '../../kennedy/analyzeArch';
import { isNearlyBlank } from './completeness';
import { listFindingRemarks } from './findingRemarks';
import type { GradingContext } from './gradingContext';
import type { Remark } from './marks';

const NOTHING_TO_JOIN_REMARK: Remark = {
  mark: 'needsWork',
  title: 'Too little to join',
  reason:
    'Connectors are marked on how they join the rests and clasps into one casting, and most of those are missing.',
  toothPositions: [],
};

function createMajorConnectorRemark(
  { analysis }: GradingContext,
  connector: MajorConnector,
): Remark {
  const { connectorType, reason } = selectMajorConnector(analysis);
  const title = getComponentLabel(connector);
  if (connector.detail === connectorType)
    return { mark: 'best', title, reason, toothPositions: [] };
  return {
    mark: 'acceptable',
    title,
    reason: `It works here, but the first choice is ${MAJOR_CONNECTOR_TABLE[connectorType].phrase}. ${reason}`,
    toothPositions: [],
  };
}

/** A connector that faces a span is a proximal plate, which is useful without a rest or clasp. */
function listUnusedConnectorRemarks({ analysis, components }: GradingContext): Remark[] {
  return differenceBy(
    listAttachments(components),
    planAttachments(analysis, components),
    getAttachmentKey,
  )
    .filter(({ position, surface }) =>
      getAbutment(analysis, position).spanFacingHalves.every((half) => half !== surface),
    )
    .map(({ position }) => ({
      mark: 'acceptable',
      title: 'Minor connector joins nothing',
      reason: 'It carries no rest or clasp, so it only crosses the gum margin and holds plaque.',
      toothPositions: [position],
    }));
}

export function listConnectorRemarks(context: GradingContext): Remark[] {
  const connector = findMajorConnector(context.components);
  const remarks = listFindingRemarks(context, 'connectors');
  if (!connector) return remarks;
  const hasFinding = context.findings.some(({ component }) => component === connector);
  return [
    ...remarks,
    ...(isNearlyBlank(context) ? [NOTHING_TO_JOIN_REMARK] : []),
    ...(hasFinding ? [] : [createMajorConnectorRemark(context, connector)]),
    ...listUnusedConnectorRemarks(context),
  ];
}
