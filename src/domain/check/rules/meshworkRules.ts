import { listComponentPositions } from '../../framework/components';
import { planMeshwork } from '../../framework/generateFramework';
import type { CheckContext } from '../checkContext';
import type { Finding } from '../findings';
import { createAddEdit, createEditFix } from '../fixActions';

export function checkMeshwork(context: CheckContext): Finding[] {
  const { analysis, components, formatRange, formatTeeth } = context;
  const coveredPositions = listComponentPositions(components, 'meshwork');
  return analysis.spans.flatMap((span): Finding | [] => {
    const uncovered = span.positions.filter((position) => !coveredPositions.includes(position));
    if (uncovered.length === 0) return [];
    const teeth =
      uncovered.length === span.positions.length ? formatRange(uncovered) : formatTeeth(uncovered);
    return {
      ruleId: 'meshwork-missing',
      severity: 'error',
      toothPosition: uncovered[0],
      message: `Nothing holds the acrylic base and the replacement ${uncovered.length === 1 ? 'tooth' : 'teeth'} at ${teeth}.`,
      ...createEditFix(`Add meshwork over ${formatRange(span.saddlePositions)}`, [
        createAddEdit(planMeshwork(span)),
      ]),
    };
  });
}
