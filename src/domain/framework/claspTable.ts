import type { ToothHalf } from '../dentition/teeth';
import type { ClaspType } from './components';

/** A tooth half, absolute or relative to the span or to an embrasure clasp's shared embrasure. */
export type RelativeHalf =
  ToothHalf | 'spanAdjacent' | 'spanOpposite' | 'embrasureAdjacent' | 'embrasureOpposite';

export interface ComponentDescription {
  readonly label: string;
  readonly description: string;
  readonly useWhen: string;
  readonly avoidWhen: string;
}

export interface ClaspDefinition extends ComponentDescription {
  /** The name inside a sentence, with its indefinite article. */
  readonly phrase: string;
  readonly retentiveArm: 'circumferential' | 'bar' | 'wroughtWire';
  /** True for the RPI family, whose proximal plate replaces the reciprocal arm. */
  readonly isStressReleasing: boolean;
  readonly requiredRest: RelativeHalf | 'any';
  readonly reachedHalf: RelativeHalf | 'any';
  readonly isBuccalOnly: boolean;
}

export const CLASP_TABLE: Record<ClaspType, ClaspDefinition> = {
  akers: {
    label: 'Akers',
    phrase: 'an Akers clasp',
    retentiveArm: 'circumferential',
    isStressReleasing: false,
    requiredRest: 'spanAdjacent',
    reachedHalf: 'spanOpposite',
    isBuccalOnly: false,
    description:
      'Two cast arms leave the rest beside the space. One tapers into the far undercut while the other braces the tooth.',
    useWhen: 'A bounded abutment has its undercut on the half away from the space.',
    avoidWhen: 'The tooth borders a free end: the rigid arm levers it as the saddle sinks.',
  },
  reverseAkers: {
    label: 'Reverse Akers',
    phrase: 'a reverse Akers clasp',
    retentiveArm: 'circumferential',
    isStressReleasing: false,
    requiredRest: 'spanOpposite',
    reachedHalf: 'spanAdjacent',
    isBuccalOnly: false,
    description:
      'The cast arms start at a rest on the far half of the tooth and run back towards the space.',
    useWhen: 'The undercut lies next to the space, where an Akers arm cannot reach it.',
    avoidWhen: 'The bite leaves no room for metal to cross between the teeth.',
  },
  combination: {
    label: 'Combination',
    phrase: 'a combination clasp',
    retentiveArm: 'wroughtWire',
    isStressReleasing: false,
    requiredRest: 'any',
    reachedHalf: 'spanOpposite',
    isBuccalOnly: false,
    description:
      'A flexible wrought wire enters the undercut away from the space, and a cast arm braces the other side.',
    useWhen:
      'A free-end abutment has a mesial undercut, or the undercut is too deep for a cast arm.',
    avoidWhen: 'The undercut is next to the space, or so shallow that the wire barely grips.',
  },
  ring: {
    label: 'Ring',
    phrase: 'a ring clasp',
    retentiveArm: 'circumferential',
    isStressReleasing: false,
    requiredRest: 'mesial',
    reachedHalf: 'mesial',
    isBuccalOnly: false,
    description:
      'One long cast arm leaves the mesial rest, circles the tooth and ends in a mesial undercut.',
    useWhen: 'A molar has tilted forward, so that its undercut is mesial.',
    avoidWhen: 'The tooth is not a molar, or it borders a free end.',
  },
  embrasure: {
    label: 'Embrasure',
    phrase: 'an embrasure clasp',
    retentiveArm: 'circumferential',
    isStressReleasing: false,
    requiredRest: 'embrasureAdjacent',
    reachedHalf: 'embrasureOpposite',
    isBuccalOnly: false,
    description:
      'Two cast clasps stand back to back. They cross between two back teeth, with a rest on each.',
    useWhen: 'A side of the arch needs retention but has no space among its back teeth.',
    avoidWhen: 'An undercut faces the shared embrasure, or one of the teeth borders a free end.',
  },
  rpi: {
    label: 'RPI',
    phrase: 'an RPI clasp',
    retentiveArm: 'bar',
    isStressReleasing: true,
    requiredRest: 'mesial',
    reachedHalf: 'mesial',
    isBuccalOnly: true,
    description:
      'A mesial rest, a proximal plate and an I-bar. The plate and the bar release the tooth as the saddle sinks.',
    useWhen: 'A free-end abutment has a mesiobuccal undercut.',
    avoidWhen: 'The vestibule is shallow, or the tissue below the tooth is undercut.',
  },
  rpa: {
    label: 'RPA',
    phrase: 'an RPA clasp',
    retentiveArm: 'circumferential',
    isStressReleasing: true,
    requiredRest: 'mesial',
    reachedHalf: 'mesial',
    isBuccalOnly: true,
    description:
      'A mesial rest, a proximal plate and an Akers arm that runs from the plate to the mesiobuccal undercut.',
    useWhen: 'An RPI would suit the tooth, but the soft tissue rules out a bar.',
    avoidWhen: 'The undercut is lingual or distal, or the tooth cannot take a mesial rest.',
  },
  reverseRpa: {
    label: 'RPA (reverse arm)',
    phrase: 'an RPA with a reverse arm',
    retentiveArm: 'circumferential',
    isStressReleasing: true,
    requiredRest: 'mesial',
    reachedHalf: 'distal',
    isBuccalOnly: true,
    description:
      'An RPA whose arm starts at the mesial rest and runs back to the distobuccal undercut.',
    useWhen: 'A free-end abutment has a distobuccal undercut.',
    avoidWhen: 'The bite leaves no room for the arm to cross between the teeth.',
  },
  iBar: {
    label: 'I-bar',
    phrase: 'an I-bar',
    retentiveArm: 'bar',
    isStressReleasing: false,
    requiredRest: 'any',
    reachedHalf: 'any',
    isBuccalOnly: true,
    description:
      'A bar leaves the meshwork, crosses the gum and touches the tooth at one point in a buccal undercut.',
    useWhen: 'The undercut is buccal and little metal should show.',
    avoidWhen:
      'The vestibule is shallow, the tissue is undercut, or a free-end abutment has only a distal undercut.',
  },
  modifiedTBar: {
    label: 'Modified T-bar',
    phrase: 'a modified T-bar',
    retentiveArm: 'bar',
    isStressReleasing: false,
    requiredRest: 'any',
    reachedHalf: 'spanAdjacent',
    isBuccalOnly: true,
    description:
      'A bar rises from the gum to the middle of the tooth, then turns back into the undercut beside the space.',
    useWhen: 'A buccal undercut lies next to the space, also on a free-end abutment.',
    avoidWhen: 'The vestibule is shallow, or the tissue below the tooth is undercut.',
  },
};

export function isBarClasp(claspType: ClaspType): boolean {
  return CLASP_TABLE[claspType].retentiveArm === 'bar';
}

export function isCastClasp(claspType: ClaspType): boolean {
  return CLASP_TABLE[claspType].retentiveArm !== 'wroughtWire';
}

/** True for a clasp that neither releases nor flexes when a distal extension sinks. */
export function isRigidClasp(claspType: ClaspType): boolean {
  return claspType === 'akers' || claspType === 'ring' || claspType === 'embrasure';
}
