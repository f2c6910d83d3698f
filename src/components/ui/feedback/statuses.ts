import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '../../../constants/colors';
import type { IconComponent } from '../text/Icon';

export type Status = 'info' | 'success' | 'warning' | 'danger';

/** Each status has a shape as well as a colour. */
export const STATUSES: Record<Status, { icon: IconComponent; tone: Tone }> = {
  info: { icon: Info, tone: 'accent' },
  success: { icon: CircleCheck, tone: 'success' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  danger: { icon: CircleAlert, tone: 'danger' },
};
