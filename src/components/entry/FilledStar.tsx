import Star from 'lucide-react-native/icons/star';

import type { IconComponent } from '../ui/text/Icon';

export const FilledStar: IconComponent = ({ size, color }) => (
  <Star size={size} color={color} fill={color} />
);
