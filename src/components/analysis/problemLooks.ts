import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '../../constants/colors';
import type { Problem } from '../../passwords/analysis';
import type { IconComponent } from '../ui/text/Icon';

export const PROBLEM_LOOKS: Record<Problem, { icon: IconComponent; tone: Tone }> = {
  weak: { icon: TriangleAlert, tone: 'danger' },
  reused: { icon: Repeat, tone: 'warning' },
  old: { icon: Clock, tone: 'accent' },
};
