import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { MARK } from './markShapes';
import { useTheme } from '../../contexts/ThemeContext';

interface MarkProps {
  size: number;
  /** A disc, where the default is a rounded square like the app's icon. */
  round?: boolean;
}

export function Mark({ size, round }: MarkProps): ReactNode {
  const { primary, onPrimary } = useTheme().colors;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
        <Rect
          width={MARK.size}
          height={MARK.size}
          rx={round ? MARK.size / 2 : MARK.cornerRadius}
          fill={primary}
        />
        <Path d={MARK.pocket} fill={onPrimary} />
        <Path d={MARK.keyhole} fill={primary} />
        <G fill="none" stroke={primary} strokeWidth={MARK.threadWidth} strokeLinecap="round">
          <Path d={MARK.hem} />
          <Path d={MARK.stitches} strokeDasharray={MARK.stitchPattern} />
        </G>
      </Svg>
    </View>
  );
}
