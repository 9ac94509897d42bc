import { listComponentPositions } from '../../framework/components';
import { listFindingRemarks } from './findingRemarks';
import type { GradingContext } from './gradingContext';
import type { Remark } from './marks';

export function listBaseRemarks(context: GradingContext): Remark[] {
  const remarks = listFindingRemarks(context, 'bases');
  if (remarks.length > 0) return remarks;
  return [
    {
      mark: 'best',
      title: 'Every space has meshwork',
      reason: 'The lattice anchors the acrylic base and the replacement teeth.',
      toothPositions: listComponentPositions(context.components, 'meshwork'),
    },
  ];
}
