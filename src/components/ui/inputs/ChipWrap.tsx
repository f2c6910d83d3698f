import type { ReactNode } from 'react';

import { useTheme } from '../../../contexts/ThemeContext';
import type { ColumnProps } from '../layout/Column';
import { Row } from '../layout/Row';

/** Chips on as many lines as they need. */
export function ChipWrap(props: Omit<ColumnProps, 'style'>): ReactNode {
  const { space } = useTheme();
  return <Row wrap {...props} style={{ columnGap: space.sm }} />;
}
