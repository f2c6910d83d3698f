import type { ReactNode } from 'react';

import { useTheme } from '../../../contexts/ThemeContext';
import { Row } from '../layout/Row';

/** Chips on as many lines as they need. */
export function ChipWrap({ children }: { children: ReactNode }): ReactNode {
  const { space } = useTheme();
  return (
    <Row wrap style={{ columnGap: space.sm }}>
      {children}
    </Row>
  );
}
