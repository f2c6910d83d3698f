import InfinitySign from 'lucide-react-native/icons/infinity';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_PLAN_ENTRIES } from '../../vault/model/limits';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

const LOOKS = {
  entries: { icon: InfinitySign, hue: 'blue' },
  sync: { icon: RefreshCw, hue: 'violet' },
  analysis: { icon: ShieldCheck, hue: 'green' },
} as const;

/** One thing that the paid plan adds. */
export function Benefit({ name }: { name: keyof typeof LOOKS }): ReactNode {
  const { t } = useTranslation();

  return (
    <Row accessible gap="md">
      <IconTile {...LOOKS[name]} />
      <Column grow>
        <Text variant="subtitle">{t(`paywall.${name}.title`)}</Text>
        <Text tone="muted">{t(`paywall.${name}.message`, { limit: FREE_PLAN_ENTRIES })}</Text>
      </Column>
    </Row>
  );
}
