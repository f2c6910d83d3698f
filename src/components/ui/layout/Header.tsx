import type { ReactNode } from 'react';

import type { ColumnProps } from './Column';
import { Divider } from './Divider';
import { Row } from './Row';
import { useIsSideways } from './useIsSideways';
import { TOUCH_TARGET } from '../../../constants/layout';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';

/** The bar at the top of a screen, with its hairline. */
export function Header({ style, ...props }: ColumnProps): ReactNode {
  const { isWide } = useTheme();
  const styles = useStyles();
  const isSideways = useIsSideways();

  return (
    <>
      <Row style={[styles.bar, isWide && !isSideways && styles.tall, style]} {...props} />
      <Divider />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: {
    minHeight: TOUCH_TARGET + 2 * space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  // Room for a tab's two lines, so that panes side by side share one hairline.
  tall: { minHeight: 92 },
}));
