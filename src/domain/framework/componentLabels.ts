import { formatToothList, formatToothRange, type Notation } from '../dentition/notation';
import type { Arch } from '../dentition/teeth';
import { CLASP_TABLE } from './claspTable';
import type { Component, ComponentSource, ComponentType, MinorConnectorType } from './components';
import { MAJOR_CONNECTOR_TABLE } from './majorConnectorTable';
import { REST_TABLE } from './restTable';

export const COMPONENT_TYPE_LABELS: Record<ComponentType, string> = {
  majorConnector: 'Major connector',
  minorConnector: 'Minor connector',
  rest: 'Rest',
  clasp: 'Clasp',
  indirectRetainer: 'Indirect retainer',
  meshwork: 'Meshwork',
};

export const COMPONENT_SOURCE_LABELS: Record<ComponentSource, string> = {
  auto: 'Generated',
  manual: 'Placed by hand',
};

export const MINOR_CONNECTOR_LABELS: Record<MinorConnectorType, string> = {
  mesial: 'Mesial',
  distal: 'Distal',
  lingual: 'Lingual',
  embrasure: 'Embrasure',
};

/** Examples: "RPI", "Mesial rest", "Lingual bar" and "Distal minor connector". */
export function getComponentLabel(component: Component): string {
  switch (component.type) {
    case 'majorConnector':
      return MAJOR_CONNECTOR_TABLE[component.detail].label;
    case 'minorConnector':
      return `${MINOR_CONNECTOR_LABELS[component.detail]} minor connector`;
    case 'rest':
      return REST_TABLE[component.detail].label;
    case 'clasp':
      return CLASP_TABLE[component.detail].label;
    case 'indirectRetainer':
    case 'meshwork':
      return COMPONENT_TYPE_LABELS[component.type];
  }
}

/** Examples: "RPI on 35", "Meshwork over 36–37" and "Lingual bar". */
export function formatComponentTitle(arch: Arch, component: Component, notation: Notation): string {
  const label = getComponentLabel(component);
  if (component.type === 'majorConnector') return label;
  return component.type === 'meshwork'
    ? `${label} over ${formatToothRange(arch, component.toothPositions, notation)}`
    : `${label} on ${formatToothList(arch, component.toothPositions, notation)}`;
}
