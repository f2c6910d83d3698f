import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Swatch } from './Swatch';
import type { CardColor } from '../../vault/model/cardColors';
import { Row } from '../ui/layout/Row';
import { ProseText } from '../ui/text/ProseText';

export function ColorValue({ color }: { color: CardColor }): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="sm">
      <Swatch color={color} size={18} />
      <ProseText>{t(`colors.${color}`)}</ProseText>
    </Row>
  );
}
