import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FreePlanCounter } from './FreePlanCounter';
import { useStores } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { BackupReminder } from '../backup/BackupReminder';
import { SyncNotices } from '../sync/SyncNotices';
import { Column } from '../ui/Column';
import { Notice } from '../ui/Notice';

/** What stands above the entries: anything that needs attention, and the free plan's counter. */
export function ListNotices(): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { plan, vault } = useStores();
  const isPro = useStore(plan, (state) => state.isPro);
  const hasFailed = useStore(vault, ({ status }) => status === 'failed');
  const damaged = useStore(vault, ({ damagedIds }) => damagedIds.length);

  return (
    <Column gap="sm" style={{ paddingVertical: space.xs }}>
      {hasFailed && (
        <Notice
          tone="danger"
          message={t('list.failed')}
          action={{ label: t('common.retry'), onPress: vault.reload }}
        />
      )}
      {damaged > 0 && <Notice tone="warning" message={t('list.damaged', { count: damaged })} />}
      <SyncNotices />
      <BackupReminder />
      {!isPro && <FreePlanCounter />}
    </Column>
  );
}
