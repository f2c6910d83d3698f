import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../i18n/formatDates';
import { SummaryCard } from '../ui/layout/SummaryCard';

interface BackupSummaryProps {
  count: number;
  exportedAt: string;
  size?: string;
  children?: ReactNode;
}

export function BackupSummary({
  count,
  exportedAt,
  size,
  children,
}: BackupSummaryProps): ReactNode {
  const { t, i18n } = useTranslation();

  return (
    <SummaryCard
      icon={Archive}
      label={t('backup.summary', { date: formatDateTime(exportedAt, i18n.language) })}
      figure={t('list.count', { count })}
      pill={size}
    >
      {children}
    </SummaryCard>
  );
}
