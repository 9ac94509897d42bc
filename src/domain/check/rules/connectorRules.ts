import { differenceBy } from 'es-toolkit/array';

import { findMajorConnector, type MajorConnector } from '../../framework/components';
import { planMajorConnector } from '../../framework/generateFramework';
import { MAJOR_CONNECTOR_TABLE } from '../../framework/majorConnectorTable';
import {
  buildMinorConnectors,
  getAttachmentKey,
  listAttachments,
  listRequiredAttachments,
} from '../../framework/minorConnectors';
import { hasDistalExtension, type ArchAnalysis } from '../../kennedy/analyzeArch';
import type { CheckContext } from '../checkContext';
import type { Finding } from '../findings';
import { createAddEdit, createEditFix } from '../fixActions';

type Diagnosis = Pick<Finding, 'ruleId' | 'severity' | 'message'>;

/** The first matching rule wins, so `torus-coverage` suppresses `palatal-strap-insufficient`. */
function diagnoseMajorConnector(
  analysis: ArchAnalysis,
  connector: MajorConnector | undefined,
): Diagnosis | null {
  const { lingualPlateNeeded, palatalTorus } = analysis.dentition.clinicalConditions;
  if (!connector) {
    return {
      ruleId: 'major-connector-missing',
      severity: 'error',
      message: 'Nothing joins the two sides into one rigid casting that shares the load.',
    };
  }
  if (connector.detail === 'lingualBar' && lingualPlateNeeded) {
    return {
      ruleId: 'lingual-bar-clearance',
      severity: 'error',
      message:
        'This case needs a plate. A bar takes 8 mm of clear depth below the gum margins and does not brace the incisors.',
    };
  }
  if ((connector.detail === 'palatalStrap' || connector.detail === 'fullPalate') && palatalTorus) {
    return {
      ruleId: 'torus-coverage',
      severity: 'error',
      message: 'The connector would rock on the torus and ulcerate the thin mucosa over it.',
    };
  }
  if (connector.detail === 'palatalStrap' && analysis.kennedyClass !== 'III') {
    return {
      ruleId: 'palatal-strap-insufficient',
      severity: analysis.kennedyClass === 'II' ? 'tip' : 'warning',
      message: `A Class ${analysis.kennedyClass} saddle twists the connector, and one strap has to be bulky to resist that.`,
    };
  }
  if (connector.detail === 'horseshoe' && hasDistalExtension(analysis) && !palatalTorus) {
    return {
      ruleId: 'horseshoe-flexure',
      severity: 'warning',
      message:
        'The open ends of a horseshoe spread under a free-end load and strain the abutments.',
    };
  }
  return null;
}

function checkMajorConnector({ analysis, components }: CheckContext): Finding[] {
  const connector = findMajorConnector(components);
  const diagnosis = diagnoseMajorConnector(analysis, connector);
  if (!diagnosis) return [];
  const replacement = planMajorConnector(analysis);
  const label = `${connector ? 'Use' : 'Add'} ${MAJOR_CONNECTOR_TABLE[replacement.detail].phrase}`;
  return [
    {
      ...diagnosis,
      toothPosition: null,
      component: connector,
      ...createEditFix(label, [createAddEdit(replacement)]),
    },
  ];
}

/** A lingual plate touches its teeth, so it joins their rests and clasps by itself. */
function checkMinorConnectors(context: CheckContext): Finding[] {
  const { analysis, components, platedPositions, formatTeeth } = context;
  const missingAttachments = differenceBy(
    listRequiredAttachments(analysis, components),
    listAttachments(components),
    getAttachmentKey,
  ).filter(({ position }) => !platedPositions.includes(position));
  const missingConnectors = buildMinorConnectors(missingAttachments);
  return missingConnectors.map(({ toothPositions }) => {
    const [position] = toothPositions;
    const teeth = formatTeeth(toothPositions);
    const edits = missingConnectors
      .filter((connector) => connector.toothPositions.includes(position))
      .map((connector) => createAddEdit({ ...connector, source: 'auto' }));
    return {
      ruleId: 'minor-connector-missing',
      severity: 'error',
      toothPosition: position,
      message: `A rest or clasp on ${teeth} is not joined to the framework, so it cannot carry any load.`,
      ...createEditFix(`Join ${teeth} with a minor connector`, edits),
    };
  });
}

export function checkConnectors(context: CheckContext): Finding[] {
  return [...checkMajorConnector(context), ...checkMinorConnectors(context)];
}
