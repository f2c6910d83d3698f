import type { ReactNode } from 'react';

import { Icon, type IconComponent } from './Icon';
import { type Hue, wash } from '../../../constants/colors';
import { useTheme } from '../../../contexts/ThemeContext';
import { Column } from '../layout/Column';

interface IconTileProps {
  icon: IconComponent;
  hue?: Hue;
  size?: number;
}

/** The app's recurring motif: an outline icon on a wash of its own hue. */
export function IconTile({ icon, hue = 'blue', size = 44 }: IconTileProps): ReactNode {
  const color = useTheme().hues[hue];
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.27,
    backgroundColor: wash(color),
  };

  return (
    <Column align="center" justify="center" style={tile}>
      <Icon icon={icon} size={size / 2} color={color} />
    </Column>
  );
}
