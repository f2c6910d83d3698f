import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useToday';
import type { Entry } from '../../vault/model/entry';
import { expiryWarningOf } from '../../vault/rowWords';
import { Badge } from '../ui/feedback/Badge';

const TONES = { soon: 'warning', expired: 'danger' } as const;

interface ExpiryBadgeProps {
  entry: Entry;
  /** For where the date already stands beside it. */
  isUndated?: boolean;
}

export function ExpiryBadge({ entry, isUndated }: ExpiryBadgeProps): ReactNode {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const warning = expiryWarningOf(entry, { t, language: i18n.language, today });
  if (!warning) return null;

  const { status, label } = warning;
  return <Badge tone={TONES[status]} label={isUndated ? t(`expiry.${status}`) : label} />;
}
