import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColumnProps } from './Column';
import { Row } from './Row';
import { TAB_BAR_HEIGHT, useTabBarLift } from './useTabBarClearance';
import { makeStyles } from '../../../contexts/ThemeContext';

/** The floating shape of the tab bar, and of any bar that takes its place. */
export function Capsule(props: Omit<ColumnProps, 'style'>): ReactNode {
  const styles = useStyles();
  const bottom = useTabBarLift();

  return (
    <View style={[styles.dock, { bottom }]}>
      <Row gap="md" {...props} style={styles.capsule} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  dock: { position: 'absolute', start: 0, end: 0, alignItems: 'center', pointerEvents: 'box-none' },
  capsule: {
    maxWidth: '100%',
    minHeight: TAB_BAR_HEIGHT,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
