import { isAnterior } from '../dentition/teeth';
import type { ArchAnalysis } from '../kennedy/analyzeArch';
import type { MajorConnectorType } from './components';

interface MajorConnectorSelection {
  readonly connectorType: MajorConnectorType;
  readonly reason: string;
}

const SELECTIONS = {
  mandibular: {
    connectorType: 'lingualBar',
    reason:
      'The floor of the mouth leaves room for a bar, which is rigid and keeps the gum margins uncovered.',
  },
  lingualPlateNeeded: {
    connectorType: 'lingualPlate',
    reason:
      'A shallow floor of the mouth, tori or weak incisors rule out a bar. A plate rises onto the teeth and braces them, so it is rigid with little depth.',
  },
  palatalTorus: {
    connectorType: 'anteriorPosteriorStrap',
    reason:
      'The two straps form a rigid frame around the torus and leave its thin mucosa uncovered.',
  },
  toothSupported: {
    connectorType: 'palatalStrap',
    reason: 'Teeth support every saddle in Class III, so one strap is rigid enough.',
  },
  anteriorSpan: {
    connectorType: 'anteriorPosteriorStrap',
    reason: 'A closed frame ties the front saddle rigidly to the clasps at the back.',
  },
  distalExtension: {
    connectorType: 'anteriorPosteriorStrap',
    reason:
      'A free-end saddle twists the framework. The closed frame resists that while leaving the mid-palate open.',
  },
  anteriorTeethOnly: {
    connectorType: 'fullPalate',
    reason: 'No premolar or molar is left to carry the load, so the whole palate has to share it.',
  },
} as const satisfies Record<string, MajorConnectorSelection>;

export function selectMajorConnector(analysis: ArchAnalysis): MajorConnectorSelection {
  const { dentition, kennedyClass, remainingPositions } = analysis;
  const { lingualPlateNeeded, palatalTorus } = dentition.clinicalConditions;
  if (dentition.arch === 'mandibular') {
    return lingualPlateNeeded ? SELECTIONS.lingualPlateNeeded : SELECTIONS.mandibular;
  }
  if (palatalTorus) return SELECTIONS.palatalTorus;
  if (kennedyClass === 'III') return SELECTIONS.toothSupported;
  if (kennedyClass === 'IV') return SELECTIONS.anteriorSpan;
  return remainingPositions.every(isAnterior)
    ? SELECTIONS.anteriorTeethOnly
    : SELECTIONS.distalExtension;
}
