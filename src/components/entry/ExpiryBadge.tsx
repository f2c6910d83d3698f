import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useToday';
import type { Entry } from '../../vault/model/entry';
import { expiryWarningOf } from '../../vault/rowWords';
import { Badge } from '../ui/feedback/Badge';

const TONES = { soon: 'warning', expired: 'danger' } as const;

export function ExpiryBadge({ entry }: { entry: Entry }): ReactNode {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const warning = expiryWarningOf(entry, { t, language: i18n.language, today });

  return warning && <Badge tone={TONES[warning.status]} label={warning.label} />;
}
