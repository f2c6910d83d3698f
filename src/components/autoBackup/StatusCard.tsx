import FolderSync from 'lucide-react-native/icons/folder-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SetUpRows } from './SetUpRows';
import { useApp } from '../../contexts/AppContext';
import { formatDateTime } from '../../i18n/formatDates';
import type { BadgeProps } from '../ui/feedback/Badge';
import { Column } from '../ui/layout/Column';
import { SummaryCard } from '../ui/layout/SummaryCard';

export function StatusCard(): ReactNode {
  const { t, i18n } = useTranslation();
  const { last, problem } = useStore(useApp().autoBackup);
  const date = last && formatDateTime(last.exportedAt, i18n.language);
  const pill: BadgeProps = problem
    ? { label: t('autoBackup.stopped'), tone: 'warning' }
    : { label: t('common.on'), tone: 'success' };

  return (
    <SummaryCard
      icon={FolderSync}
      label={date ? t('backup.summary', { date }) : t('autoBackup.title')}
      figure={last ? t('list.count', { count: last.entryCount }) : t('backup.never')}
      pill={pill}
    >
      <Column gap="lg">
        <SetUpRows />
      </Column>
    </SummaryCard>
  );
}
