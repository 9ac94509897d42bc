import type { Arch } from '../dentition/teeth';
import type { ComponentDescription } from './claspTable';
import { MAJOR_CONNECTOR_TYPES, type MajorConnectorType } from './components';

interface MajorConnectorDefinition extends ComponentDescription {
  /** The name inside a sentence, with its indefinite article. */
  readonly phrase: string;
  readonly arch: Arch;
}

export const MAJOR_CONNECTOR_TABLE: Record<MajorConnectorType, MajorConnectorDefinition> = {
  lingualBar: {
    label: 'Lingual bar',
    phrase: 'a lingual bar',
    arch: 'mandibular',
    description: 'A rigid half-pear bar runs below the gum margins and covers the least tissue.',
    useWhen: 'There is at least 8 mm between the gum margins and the floor of the mouth.',
    avoidWhen: 'The floor of the mouth is high, there are lingual tori, or the incisors are weak.',
  },
  lingualPlate: {
    label: 'Lingual plate',
    phrase: 'a lingual plate',
    arch: 'mandibular',
    description:
      'A thin plate rises onto the lingual surfaces of the teeth, with a rest at each end.',
    useWhen: 'There is no room for a bar, or weak incisors need bracing.',
    avoidWhen: 'A bar would fit: the plate covers the gum margins and holds plaque.',
  },
  palatalStrap: {
    label: 'Palatal strap',
    phrase: 'a palatal strap',
    arch: 'maxillary',
    description: 'One thin strap, at least 8 mm wide, crosses the palate.',
    useWhen: 'Teeth support every saddle, as in Class III.',
    avoidWhen: 'There is a free end, a space across the midline, or a palatal torus.',
  },
  anteriorPosteriorStrap: {
    label: 'Anterior-posterior strap',
    phrase: 'an anterior-posterior strap',
    arch: 'maxillary',
    description:
      'Two straps form a closed frame, which is very rigid and leaves the mid-palate open.',
    useWhen: 'The case is Class I, II or IV, or a palatal torus must stay uncovered.',
    avoidWhen: 'So few teeth remain that the whole palate has to share the load.',
  },
  fullPalate: {
    label: 'Full palate',
    phrase: 'a full palate',
    arch: 'maxillary',
    description: 'A plate covers the hard palate, which then shares the load with the ridges.',
    useWhen: 'A Class I arch has lost its premolars and molars on both sides.',
    avoidWhen:
      'There is a palatal torus, or the teeth give enough support for a smaller connector.',
  },
  horseshoe: {
    label: 'Horseshoe',
    phrase: 'a horseshoe',
    arch: 'maxillary',
    description: 'A U-shaped band follows the teeth and leaves the back of the palate open.',
    useWhen: 'A large torus reaches the soft palate, or only front teeth are replaced.',
    avoidWhen: 'There is a free end: the open ends flex apart under load.',
  },
};

export function listArchMajorConnectors(arch: Arch): MajorConnectorType[] {
  return MAJOR_CONNECTOR_TYPES.filter((type) => MAJOR_CONNECTOR_TABLE[type].arch === arch);
}
