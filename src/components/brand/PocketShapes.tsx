import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { MARK } from './markShapes';

/** The pocket itself, for drawing inside an Svg. */
export function PocketShapes({ cloth, thread }: { cloth: string; thread: string }): ReactNode {
  return (
    <G>
      <Path d={MARK.pocket} fill={cloth} />
      <Path d={MARK.keyhole} fill={thread} />
      <G fill="none" stroke={thread} strokeWidth={MARK.threadWidth} strokeLinecap="round">
        <Path d={MARK.hem} />
        <Path d={MARK.stitches} strokeDasharray={MARK.stitchPattern} />
      </G>
    </G>
  );
}
