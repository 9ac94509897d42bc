import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

import type { Mark } from '../../../../domain';
import type { IconComponent, Tone } from '../../../../ui';

export const MARK_STYLES = {
  best: { tone: 'success', icon: CircleCheck },
  acceptable: { tone: 'tip', icon: Lightbulb },
  needsWork: { tone: 'error', icon: CircleX },
} as const satisfies Record<Mark, { tone: Tone; icon: IconComponent }>;
