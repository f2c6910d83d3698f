import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FreePlanCounter } from './FreePlanCounter';
import { ReadFailure } from './ReadFailure';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsPro } from '../../hooks/useIsPro';
import { BackupReminder } from '../backup/BackupReminder';
import { SyncNotices } from '../sync/SyncNotices';
import { Notice } from '../ui/feedback/Notice';
import { Column } from '../ui/layout/Column';

/** What stands above the entries: anything that needs attention, and the free plan's counter. */
export function ListNotices(): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { vault } = useApp();
  const isPro = useIsPro();
  const hasFailed = useStore(vault, ({ status }) => status === 'failed');
  const damaged = useStore(vault, ({ damagedIds }) => damagedIds.length);

  return (
    <Column gap="sm" style={{ paddingVertical: space.xs }}>
      {hasFailed && <ReadFailure onRetry={vault.reload} />}
      {damaged > 0 && <Notice tone="warning" message={t('list.damaged', { count: damaged })} />}
      <SyncNotices />
      <BackupReminder />
      {!isPro && <FreePlanCounter />}
    </Column>
  );
}
