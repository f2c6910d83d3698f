import type { ComponentProps, ReactNode } from 'react';

import { makeStyles } from '../../contexts/ThemeContext';
import { Touchable } from '../ui/inputs/Touchable';
import { Column } from '../ui/layout/Column';
import { useHasLargeText } from '../ui/text/useHasLargeText';

interface TileProps extends ComponentProps<typeof Touchable> {
  onLongPress?: () => void;
  /** Names the long press in a screen reader's list of actions. */
  longPressLabel?: string;
}

/** One place in the strip of files. */
export function Tile({ style, longPressLabel, ...props }: TileProps): ReactNode {
  const styles = useStyles();
  const width = useHasLargeText() ? '50%' : '33.3%';

  return (
    <Column style={[styles.cell, { width }]}>
      <Touchable
        {...props}
        accessibilityActions={props.onLongPress && [{ name: 'longpress', label: longPressLabel }]}
        onAccessibilityAction={props.onLongPress}
        style={[styles.tile, style]}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  cell: { padding: space.xs },
  tile: {
    flexGrow: 1,
    minHeight: 3 * space.xxl,
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
