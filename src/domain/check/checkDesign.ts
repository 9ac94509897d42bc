import { err, ok, type Result } from 'neverthrow';

import type { Dentition } from '../dentition/dentition';
import { DEFAULT_NOTATION, type Notation } from '../dentition/notation';
import type { Component } from '../framework/components';
import type { ClassificationError } from '../kennedy/classifyArch';
import { listRemainingPositions } from '../kennedy/spans';
import { createCheckContext } from './checkContext';
import { SEVERITIES, type Finding } from './findings';
import { checkClaspDistribution } from './rules/claspDistributionRules';
import { checkClaspTypes } from './rules/claspTypeRules';
import { checkConnectors } from './rules/connectorRules';
import { checkIndirectRetainers } from './rules/indirectRetainerRules';
import { checkMeshwork } from './rules/meshworkRules';
import { checkRests } from './rules/restRules';
import { checkUndercuts } from './rules/undercutRules';
import { RULE_IDS } from './ruleTable';
import { suppressFindings } from './suppression';

const RULE_GROUPS = [
  checkConnectors,
  checkMeshwork,
  checkRests,
  checkIndirectRetainers,
  checkClaspDistribution,
  checkClaspTypes,
  checkUndercuts,
];

function compareFindings(first: Finding, second: Finding): number {
  return (
    SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity) ||
    RULE_IDS.indexOf(first.ruleId) - RULE_IDS.indexOf(second.ruleId)
  );
}

/** Returns every rule violation, most severe first, including those that `checkDesign` suppresses. */
export function collectFindings(
  dentition: Dentition,
  components: readonly Component[],
  notation: Notation,
): Finding[] {
  const context = createCheckContext(dentition, components, notation);
  if (context.analysis.spans.length === 0) return [];
  return RULE_GROUPS.flatMap((checkGroup) => checkGroup(context)).sort(compareFindings);
}

/** Returns one finding for each mistake, most severe first. A dentition without a span has none. */
export function checkDesign(
  dentition: Dentition,
  components: readonly Component[],
  notation: Notation = DEFAULT_NOTATION,
): Result<Finding[], ClassificationError> {
  if (listRemainingPositions(dentition).length === 0) return err({ type: 'completeEdentulism' });
  return ok(suppressFindings(collectFindings(dentition, components, notation)));
}
