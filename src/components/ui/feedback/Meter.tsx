import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { Tone } from '../../../constants/colors';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';

export interface MeterSegment {
  /** The share of the whole track, from 0 to 1. */
  fraction: number;
  tone: Tone;
}

interface MeterProps extends AccessibilityProps {
  /** Says in words what the bar shows. */
  label: string;
  segments: readonly MeterSegment[];
}

export function Meter({ label, segments, ...accessibility }: MeterProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View accessible role="img" aria-label={label} style={styles.track} {...accessibility}>
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map(({ fraction, tone }, index) => (
          <View
            key={index}
            style={[styles.segment, { width: `${fraction * 100}%`, backgroundColor: colors[tone] }]}
          />
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  track: {
    flexDirection: 'row',
    gap: space.xxs,
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  segment: { flexShrink: 1, minWidth: 8, borderRadius: radius.round },
}));
