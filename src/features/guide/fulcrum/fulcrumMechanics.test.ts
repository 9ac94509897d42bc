import type { Point } from '../../../domain';
import { CINGULUM_REST_POINT, getMechanics } from './fulcrumMechanics';

const SADDLE_END = { x: 33, y: 8 };
const BAR_FRONT = { x: -15, y: 16 };
const CLASP_TIP = { x: 1.9, y: 5.4 };
/** From the seated clasp tip up to the survey line. */
const CLASP_RELEASE_RISE_MM = 2.2;

const SOFT_PULL_LEVEL = 1;
const HARD_PULL_LEVEL = 2;

/** Returns the millimetres by which `point` moves away from the tissue. */
function calculateRise(point: Point, hasIndirectRetainer: boolean, pullLevel: number) {
  const { pivot, outcomes } = getMechanics(hasIndirectRetainer);
  const angle = (outcomes[pullLevel].liftDegrees * Math.PI) / 180;
  return (point.x - pivot.x) * Math.sin(angle) + (point.y - pivot.y) * (1 - Math.cos(angle));
}

describe('without an indirect retainer', () => {
  it('lifts the saddle under a soft pull', () => {
    expect(calculateRise(SADDLE_END, false, SOFT_PULL_LEVEL)).toBeGreaterThan(4);
  });

  it('moves the front of the bar towards the tissue', () => {
    expect(calculateRise(BAR_FRONT, false, SOFT_PULL_LEVEL)).toBeLessThan(-2);
  });

  it('leaves the clasp tip in its undercut under a hard pull', () => {
    expect(calculateRise(CLASP_TIP, false, HARD_PULL_LEVEL)).toBeLessThan(0.5);
  });
});

describe('with an indirect retainer', () => {
  it('keeps the saddle down under a soft pull', () => {
    expect(calculateRise(SADDLE_END, true, SOFT_PULL_LEVEL)).toBeLessThan(0.5);
  });

  it('keeps the retainer in its seat under a hard pull', () => {
    expect(calculateRise(CINGULUM_REST_POINT, true, HARD_PULL_LEVEL)).toBe(0);
  });

  it('lifts the clasp tip over the survey line under a hard pull', () => {
    expect(calculateRise(CLASP_TIP, true, HARD_PULL_LEVEL)).toBeGreaterThan(CLASP_RELEASE_RISE_MM);
  });
});
