import type { ReactNode } from 'react';

import { CARD_FACES } from '../../constants/colors';
import type { CardColor } from '../../vault/model/cardColors';
import { Column } from '../ui/layout/Column';

interface SwatchProps {
  color: CardColor;
  size: number;
  children?: ReactNode;
}

export function Swatch({ color, size, children }: SwatchProps): ReactNode {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: CARD_FACES[color],
  };

  return (
    <Column align="center" justify="center" style={disc}>
      {children}
    </Column>
  );
}
