import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { MARK } from './markShapes';
import { PocketShapes } from './PocketShapes';
import { useTheme } from '../../contexts/ThemeContext';

const DISC_MARGIN = 5;

interface MarkProps {
  size: number;
  /** A disc, where the default is a rounded square like the app's icon. */
  round?: boolean;
}

export function Mark({ size, round }: MarkProps): ReactNode {
  const { primary, onPrimary } = useTheme().colors;
  // A disc has no corners, so it must be larger to give the pocket the same room.
  const margin = round ? DISC_MARGIN : 0;
  const side = MARK.size + 2 * margin;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-margin} ${-margin} ${side} ${side}`}>
        <Rect
          x={-margin}
          y={-margin}
          width={side}
          height={side}
          rx={round ? side / 2 : MARK.cornerRadius}
          fill={primary}
        />
        <PocketShapes cloth={onPrimary} thread={primary} />
      </Svg>
    </View>
  );
}
