import type { ReactNode } from 'react';

import { Icon, type IconComponent } from './Icon';
import { type Tone, wash } from '../../../constants/colors';
import { useTheme } from '../../../contexts/ThemeContext';
import { Column } from '../layout/Column';

interface IconDiscProps {
  icon: IconComponent;
  tone: Tone;
  size: number;
}

/** The round emblem at the top of a dialog or an empty state. */
export function IconDisc({ icon, tone, size }: IconDiscProps): ReactNode {
  const color = useTheme().colors[tone];
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: wash(color) };

  return (
    <Column align="center" justify="center" style={disc}>
      <Icon icon={icon} size={Math.round(size * 0.44)} color={color} />
    </Column>
  );
}
