import { sortBy } from 'es-toolkit/array';
import { capitalize } from 'es-toolkit/string';

import {
  ABUTMENT_ROLE_LABELS,
  analyzeArch,
  filterComponents,
  formatComponentTitle,
  formatUndercutDepth,
  getAbutment,
  getComponentLabel,
  getTooth,
  listAttachments,
  listRestSeats,
  listToothComponents,
  MINOR_CONNECTOR_LABELS,
  MINOR_CONNECTOR_TYPES,
  REST_SURFACES,
  UNDERCUT_LABELS,
  type AbutmentRole,
  type Arch,
  type ArchAnalysis,
  type Component,
  type ComponentSource,
  type Design,
  type Notation,
  type Span,
  type ToothState,
} from '../../../../domain';

export interface CellEntry {
  readonly text: string;
  /** Present when the entry is a component. */
  readonly source?: ComponentSource;
}

export type CellName = 'role' | 'undercut' | 'rest' | 'claspOrBase' | 'minorConnector';

export interface ToothRow {
  /** One present tooth, or the teeth under one saddle. */
  readonly positions: readonly number[];
  readonly cells: Readonly<Record<CellName, readonly CellEntry[]>>;
}

const SADDLE_LABELS: Record<Span['kind'], string> = {
  distalExtension: 'Free-end saddle',
  bounded: 'Bounded saddle',
};

function createComponentEntry(component: Component): CellEntry {
  return { text: getComponentLabel(component), source: component.source };
}

function listRoleEntries(role: AbutmentRole, toothComponents: readonly Component[]): CellEntry[] {
  const retainers = filterComponents(toothComponents, 'indirectRetainer').map(createComponentEntry);
  if (role === 'auxiliary' && retainers.length > 0) return retainers;
  return [{ text: ABUTMENT_ROLE_LABELS[role] }, ...retainers];
}

function listUndercutEntries(
  { undercutLocation, undercutDepth }: ToothState,
  isClasped: boolean,
): CellEntry[] {
  if (undercutLocation === 'none') return isClasped ? [{ text: 'Not recorded' }] : [];
  return [{ text: `${UNDERCUT_LABELS[undercutLocation]}, ${formatUndercutDepth(undercutDepth)}` }];
}

function listRestEntries(components: readonly Component[], position: number): CellEntry[] {
  const seats = listRestSeats(components).filter((seat) => seat.position === position);
  return sortBy(seats, [({ surface }) => REST_SURFACES.indexOf(surface)]).map(
    ({ surface, component }) => ({ text: capitalize(surface), source: component.source }),
  );
}

function listMinorConnectorEntries(
  components: readonly Component[],
  position: number,
): CellEntry[] {
  const attachments = listAttachments(components).filter(
    (attachment) => attachment.position === position,
  );
  return sortBy(attachments, [({ surface }) => MINOR_CONNECTOR_TYPES.indexOf(surface)]).map(
    ({ surface, component: { detail, source } }) => {
      const label = MINOR_CONNECTOR_LABELS[surface];
      return { text: detail === 'embrasure' ? `${label} embrasure` : label, source };
    },
  );
}

function createToothRow(
  analysis: ArchAnalysis,
  components: readonly Component[],
  position: number,
): ToothRow {
  const toothComponents = listToothComponents(components, position);
  const clasps = filterComponents(toothComponents, 'clasp');
  return {
    positions: [position],
    cells: {
      role: listRoleEntries(getAbutment(analysis, position).role, toothComponents),
      undercut: listUndercutEntries(getTooth(analysis.dentition, position), clasps.length > 0),
      rest: listRestEntries(toothComponents, position),
      claspOrBase: clasps.map(createComponentEntry),
      minorConnector: listMinorConnectorEntries(toothComponents, position),
    },
  };
}

function createSaddleRow(
  arch: Arch,
  components: readonly Component[],
  { kind, saddlePositions }: Span,
  notation: Notation,
): ToothRow {
  const meshworks = filterComponents(components, 'meshwork')
    .filter(({ toothPositions }) => saddlePositions.includes(toothPositions[0]))
    .map((meshwork) =>
      meshwork.toothPositions.length === saddlePositions.length
        ? createComponentEntry(meshwork)
        : { text: formatComponentTitle(arch, meshwork, notation), source: meshwork.source },
    );
  return {
    positions: saddlePositions,
    cells: {
      role: [{ text: SADDLE_LABELS[kind] }],
      undercut: [],
      rest: [],
      claspOrBase: meshworks.length > 0 ? meshworks : [{ text: 'No meshwork' }],
      minorConnector: [],
    },
  };
}

/** Returns a row for each saddle, each abutment and each tooth with a component, in chart order. */
export function listToothRows({ dentition, components }: Design, notation: Notation): ToothRow[] {
  const analysis = analyzeArch(dentition);
  const listedPositions = new Set([
    ...analysis.abutments.map(({ position }) => position),
    ...components.flatMap(({ toothPositions }) => toothPositions),
  ]);
  return [
    ...analysis.remainingPositions
      .filter((position) => listedPositions.has(position))
      .map((position) => createToothRow(analysis, components, position)),
    ...analysis.spans.map((span) => createSaddleRow(dentition.arch, components, span, notation)),
  ].sort((first, second) => first.positions[0] - second.positions[0]);
}
