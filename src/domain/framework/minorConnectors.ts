import { uniqBy } from 'es-toolkit/array';

import { findNeighborPosition, getFacingHalf } from '../dentition/teeth';
import { getAbutment, type ArchAnalysis } from '../kennedy/analyzeArch';
import { getClaspLayout } from './claspLayout';
import {
  createComponent,
  filterComponents,
  type Component,
  type MinorConnector,
  type MinorConnectorType,
} from './components';
import { listRestSeats } from './restSeats';

/** One tooth surface that a minor connector joins. An embrasure connector has two attachments. */
export interface Attachment {
  readonly position: number;
  readonly surface: Exclude<MinorConnectorType, 'embrasure'>;
  /** The minor connector that provides the attachment, or the component that needs it. */
  readonly component: Component;
}

export function getAttachmentKey({ position, surface }: Omit<Attachment, 'component'>): string {
  return `${position}:${surface}`;
}

/** Returns the attachments that the minor connectors among `components` provide. */
export function listAttachments(components: readonly Component[]): Attachment[] {
  return filterComponents(components, 'minorConnector').flatMap((component): Attachment[] => {
    const [first, second] = component.toothPositions;
    if (component.detail !== 'embrasure') {
      return [{ position: first, surface: component.detail, component }];
    }
    return [
      { position: first, surface: getFacingHalf(first, second), component },
      { position: second, surface: getFacingHalf(second, first), component },
    ];
  });
}

/** Returns the attachments without which a rest or clasp is not joined to the framework. */
export function listRequiredAttachments(
  analysis: ArchAnalysis,
  components: readonly Component[],
): Attachment[] {
  const seats = listRestSeats(components);
  const restAttachments = seats.map(({ position, surface, component }): Attachment => ({
    position,
    surface: surface === 'cingulum' ? 'lingual' : surface,
    component,
  }));
  const claspAttachments = filterComponents(components, 'clasp').flatMap((clasp) =>
    clasp.toothPositions.map((position) => ({
      position,
      surface: getClaspLayout(analysis, seats, clasp, position).originHalf,
      component: clasp,
    })),
  );
  return [...restAttachments, ...claspAttachments];
}

/** Returns the required attachments, plus a proximal plate where a clasped tooth faces a span. */
export function planAttachments(
  analysis: ArchAnalysis,
  components: readonly Component[],
): Attachment[] {
  const proximalPlates = filterComponents(components, 'clasp').flatMap((clasp) =>
    clasp.toothPositions.flatMap((position) =>
      getAbutment(analysis, position).spanFacingHalves.map((surface) => ({
        position,
        surface,
        component: clasp,
      })),
    ),
  );
  return [...listRequiredAttachments(analysis, components), ...proximalPlates];
}

function findFacingAttachment(
  attachments: readonly Attachment[],
  { position, surface }: Attachment,
): Attachment | undefined {
  if (surface === 'lingual') return undefined;
  const neighborPosition = findNeighborPosition(position, surface);
  return attachments.find(
    (other) =>
      other.position === neighborPosition &&
      other.surface === getFacingHalf(other.position, position),
  );
}

/** Creates one connector for each surface, and one embrasure connector for two facing surfaces. */
export function buildMinorConnectors(attachments: readonly Attachment[]): MinorConnector[] {
  const uniqueAttachments = uniqBy(attachments, getAttachmentKey);
  return uniqueAttachments.flatMap((attachment) => {
    const { position, surface, component } = attachment;
    const facing = findFacingAttachment(uniqueAttachments, attachment);
    if (!facing) return createComponent('minorConnector', [position], surface, component.source);
    if (facing.position < position) return [];
    const source = facing.component.source === 'manual' ? 'manual' : component.source;
    return createComponent('minorConnector', [position, facing.position], 'embrasure', source);
  });
}
