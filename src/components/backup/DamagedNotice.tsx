import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/feedback/Notice';

export function DamagedNotice({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return count > 0 && <Notice tone="warning" message={t('exportBackup.damaged', { count })} />;
}
