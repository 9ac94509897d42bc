import { getToothPoint, type Point } from '../dentition/archCoordinates';
import { isAnterior, type Arch, type ToothHalf } from '../dentition/teeth';
import {
  filterComponents,
  type Component,
  type IndirectRetainer,
  type Rest,
  type RestSurface,
} from './components';

/** A surface on which the framework rests. A rest that is also the indirect retainer is one seat. */
export interface RestSeat {
  readonly position: number;
  readonly surface: RestSurface;
  /** The rest, or the indirect retainer when the tooth has no rest. */
  readonly component: Rest | IndirectRetainer;
  readonly isIndirectRetainer: boolean;
}

/** Seat centres as [distal, buccal] crown coordinates. */
const SEAT_COORDINATES: Record<RestSurface, readonly [number, number]> = {
  mesial: [-0.68, 0],
  distal: [0.68, 0],
  cingulum: [0, -0.6],
};

export function getRestPoint(arch: Arch, position: number, surface: RestSurface): Point {
  return getToothPoint(arch, position, ...SEAT_COORDINATES[surface]);
}

/** An anterior tooth has no occlusal surface, so a cingulum rest stands in for either half. */
export function getRestSurface(position: number, half: ToothHalf): RestSurface {
  return isAnterior(position) ? 'cingulum' : half;
}

export function listRestSeats(components: readonly Component[]): RestSeat[] {
  const seats: RestSeat[] = filterComponents(components, 'rest').map((rest) => ({
    position: rest.toothPositions[0],
    surface: rest.detail,
    component: rest,
    isIndirectRetainer: false,
  }));
  for (const retainer of filterComponents(components, 'indirectRetainer')) {
    for (const position of retainer.toothPositions) {
      const surface = getRestSurface(position, 'mesial');
      const toothSeats = seats.filter((seat) => seat.position === position);
      const sharedSeat = toothSeats.find((seat) => seat.surface === surface) ?? toothSeats.at(0);
      if (sharedSeat) {
        seats[seats.indexOf(sharedSeat)] = { ...sharedSeat, isIndirectRetainer: true };
      } else {
        seats.push({ position, surface, component: retainer, isIndirectRetainer: true });
      }
    }
  }
  return seats;
}

/** Without `surface`, any seat on the tooth matches. */
export function hasRestSeat(
  seats: readonly RestSeat[],
  position: number,
  surface?: RestSurface,
): boolean {
  return seats.some(
    (seat) => seat.position === position && (surface === undefined || seat.surface === surface),
  );
}
