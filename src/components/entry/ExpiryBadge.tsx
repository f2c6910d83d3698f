import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import type { Entry } from '../../vault/model/entry';
import { expiryOf } from '../../vault/values/expiry';
import { Badge } from '../ui/feedback/Badge';

export function ExpiryBadge({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const status = expiryOf(entry, useServices().clock.now())?.status;

  if (status === 'soon')
    return <Badge tone="warning" icon={CalendarClock} label={t('expiry.soon')} />;
  if (status === 'expired')
    return <Badge tone="danger" icon={CalendarX} label={t('expiry.expired')} />;
  return null;
}
