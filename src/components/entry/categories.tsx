import Feather from '@expo/vector-icons/Feather';

import type { Hue } from '../../constants/colors';
import type { Category } from '../../vault/model/entry';
import type { IconComponent } from '../ui/text/Icon';

function feather(name: keyof typeof Feather.glyphMap): IconComponent {
  return function CategoryIcon({ size, color }) {
    return <Feather name={name} size={size} color={color} />;
  };
}

export const CATEGORY_LOOKS: Record<Category, { icon: IconComponent; hue: Hue }> = {
  card: { icon: feather('credit-card'), hue: 'blue' },
  pin: { icon: feather('hash'), hue: 'violet' },
  wifi: { icon: feather('wifi'), hue: 'teal' },
  idDocument: { icon: feather('user'), hue: 'green' },
  recoveryCodes: { icon: feather('life-buoy'), hue: 'red' },
  note: { icon: feather('file-text'), hue: 'amber' },
  password: { icon: feather('key'), hue: 'pink' },
  other: { icon: feather('box'), hue: 'slate' },
};
