import type { Point } from '../../../domain';
import type { Note } from '../content/notes';

/** The index is the pull level. During a drag, the pull takes the values in between. */
export const PULL_LABELS = ['Seated', 'Soft pull', 'Hard pull'] as const;
export const MAX_PULL_LEVEL = PULL_LABELS.length - 1;

/** Side-view coordinates of the rest on the fulcrum line, and of the indirect retainer. */
export const MESIAL_REST_POINT: Point = { x: 0.9, y: 1.6 };
export const CINGULUM_REST_POINT: Point = { x: -10.9, y: 6 };

export interface PullOutcome extends Note {
  readonly tone: 'primary' | 'error' | 'success' | 'tip';
  /** Rotation about the pivot. A positive angle lifts the saddle. */
  readonly liftDegrees: number;
  /** Pressure of the lingual bar on the floor of the mouth, in 0..1. */
  readonly tissuePressure: number;
}

interface Mechanics {
  readonly pivot: Point;
  /** Indexed by pull level. */
  readonly outcomes: readonly PullOutcome[];
}

const SEATED_OUTCOME: PullOutcome = {
  title: 'The denture is seated',
  text: 'Drag the saddle up, as sticky food would. Then switch on the indirect retainer and compare what happens.',
  tone: 'primary',
  liftDegrees: 0,
  tissuePressure: 0,
};

const WITHOUT_RETAINER: Mechanics = {
  pivot: MESIAL_REST_POINT,
  outcomes: [
    SEATED_OUTCOME,
    {
      title: 'The saddle lifts',
      text: 'The denture turns about the fulcrum line with its clasps still on, and the bar in front presses into the tissue.',
      tone: 'error',
      liftDegrees: 8,
      tissuePressure: 0.7,
    },
    {
      title: 'The bar digs in',
      text: 'The clasps are too close to the line to resist. Only the soft tissue under the bar stops the denture turning.',
      tone: 'error',
      liftDegrees: 11,
      tissuePressure: 1,
    },
  ],
};

const WITH_RETAINER: Mechanics = {
  pivot: CINGULUM_REST_POINT,
  outcomes: [
    SEATED_OUTCOME,
    {
      title: 'The saddle stays down',
      text: 'The rest on the canine cannot sink, so the saddle can rise only by lifting the clasps, and they hold.',
      tone: 'success',
      liftDegrees: 0.6,
      tissuePressure: 0,
    },
    {
      title: 'The clasp has to come off',
      text: 'The denture now turns about the indirect retainer. It takes enough force to pull the clasps out of their undercuts.',
      tone: 'tip',
      liftDegrees: 11,
      tissuePressure: 0,
    },
  ],
};

export function getMechanics(hasIndirectRetainer: boolean): Mechanics {
  return hasIndirectRetainer ? WITH_RETAINER : WITHOUT_RETAINER;
}
