import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const TONE_ICONS = {
  error: OctagonAlert,
  warning: TriangleAlert,
  tip: Lightbulb,
  success: CircleCheck,
};
