import type { ComponentDescription } from './claspTable';
import type { RestSurface } from './components';

export const REST_TABLE: Record<RestSurface, ComponentDescription> = {
  mesial: {
    label: 'Mesial rest',
    description:
      'A spoon-shaped seat in the mesial marginal ridge sends biting force down the long axis of the tooth.',
    useWhen: 'A back tooth borders a free end, or has a bounded space in front of it.',
    avoidWhen: 'It would be the only rest and a bounded space lies behind the tooth.',
  },
  distal: {
    label: 'Distal rest',
    description:
      'A spoon-shaped seat in the distal marginal ridge sends biting force down the long axis of the tooth.',
    useWhen: 'A back tooth has a bounded space behind it.',
    avoidWhen: 'The tooth borders a free end: the sinking saddle would tip it backwards.',
  },
  cingulum: {
    label: 'Cingulum rest',
    description:
      'A chevron-shaped seat on the lingual surface loads a front tooth close to its root, out of sight.',
    useWhen: 'A front tooth, best of all a canine, is an abutment or an indirect retainer.',
    avoidWhen: 'The tooth is an incisor and a canine or premolar could do the job.',
  },
};
