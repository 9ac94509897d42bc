import { minBy } from 'es-toolkit/array';
import { capitalize } from 'es-toolkit/string';

import { listComponentAnchors, type ComponentAnchor, type Scene } from '../../../../chart/scene';
import {
  COMPONENT_TYPE_LABELS,
  formatList,
  formatToothRange,
  getComponentLabel,
  listRestSeats,
  MINOR_CONNECTOR_LABELS,
  REST_SURFACES,
  REST_TABLE,
  TOOTH_POSITIONS,
  TYPES_BY_PROMINENCE,
  type Arch,
  type Component,
  type Notation,
  type Point,
  type RestSeat,
} from '../../../../domain';
import { getToothSlot, MAJOR_CONNECTOR_SLOTS, type LabelSlot } from './labelSlots';

interface LabelText {
  readonly title: string;
  readonly detail: string;
}

export interface ChartLabel extends LabelText {
  readonly slot: LabelSlot;
  /** Where the leader ends, on the component that `title` names. */
  readonly target: Point;
}

function describeSeats(seats: readonly RestSeat[]): string {
  if (seats.length === 0) return 'No rest';
  if (seats.length === 1) return REST_TABLE[seats[0].surface].label;
  return `${formatSurfaces(seats)} rests`;
}

function formatSurfaces(seats: readonly RestSeat[]): string {
  const surfaces = REST_SURFACES.filter((surface) =>
    seats.some((seat) => seat.surface === surface),
  );
  return capitalize(formatList(surfaces));
}

function describeComponent(
  arch: Arch,
  component: Component,
  toothSeats: readonly RestSeat[],
  notation: Notation,
): LabelText {
  const label = getComponentLabel(component);
  const typeLabel = COMPONENT_TYPE_LABELS[component.type];
  const isIndirectRetainer = toothSeats.some((seat) => seat.isIndirectRetainer);
  switch (component.type) {
    case 'majorConnector':
      return { title: label, detail: typeLabel };
    case 'minorConnector':
      return { title: typeLabel, detail: MINOR_CONNECTOR_LABELS[component.detail] };
    case 'meshwork':
      return { title: label, detail: formatToothRange(arch, component.toothPositions, notation) };
    case 'clasp':
      return {
        title: label,
        detail: isIndirectRetainer ? 'Rest as indirect retainer' : describeSeats(toothSeats),
      };
    case 'rest':
    case 'indirectRetainer':
      return isIndirectRetainer
        ? { title: COMPONENT_TYPE_LABELS.indirectRetainer, detail: describeSeats(toothSeats) }
        : { title: typeLabel, detail: formatSurfaces(toothSeats) };
  }
}

/** Labels the most prominent component of each tooth, then the major connector. */
export function listChartLabels(
  scene: Scene,
  components: readonly Component[],
  notation: Notation,
): ChartLabel[] {
  const { arch } = scene;
  const anchors = listComponentAnchors(scene);
  const seats = listRestSeats(components);

  function createLabel({ component, position, point }: ComponentAnchor): ChartLabel {
    const toothSeats = seats.filter((seat) => seat.position === position);
    return {
      ...describeComponent(arch, component, toothSeats, notation),
      slot: position === null ? MAJOR_CONNECTOR_SLOTS[arch] : getToothSlot(arch, position),
      target: point,
    };
  }

  return [...TOOTH_POSITIONS, null].flatMap((position) => {
    const anchor = minBy(
      anchors.filter((candidate) => candidate.position === position),
      ({ component }) => TYPES_BY_PROMINENCE.indexOf(component.type),
    );
    return anchor ? createLabel(anchor) : [];
  });
}
