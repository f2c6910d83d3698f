import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FreePlanCounter } from './FreePlanCounter';
import { ReadFailure } from './ReadFailure';
import { useIsShort } from './useIsShort';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsPro } from '../../hooks/useIsPro';
import { AutoBackupNotice } from '../autoBackup/AutoBackupNotice';
import { BackupReminder } from '../backup/BackupReminder';
import { PasswordChangeNotice } from '../passwords/PasswordChangeNotice';
import { DamageNotice } from '../repair/DamageNotice';
import { SettingsNotice } from '../settings/SettingsNotice';
import { SyncLine } from '../sync/SyncLine';
import { SyncNotices } from '../sync/SyncNotices';
import { Column } from '../ui/layout/Column';

/** What stands above the entries: anything that needs attention, and the free plan's counter. */
export function ListNotices(): ReactNode {
  const { space } = useTheme();
  const { sync, vault } = useApp();
  const isPro = useIsPro();
  const isShort = useIsShort();
  const asksAboutCutOff = useStore(sync, ({ suggestedCutOff }) => suggestedCutOff !== null);
  const hasFailed = useStore(vault, ({ status }) => status === 'failed');

  return (
    <Column gap="sm" style={{ paddingVertical: space.xs }}>
      {hasFailed && <ReadFailure onRetry={vault.reload} />}
      <DamageNotice />
      <SettingsNotice />
      <PasswordChangeNotice />
      <AutoBackupNotice />
      <SyncNotices />
      {/* It waits for that answer, so that a rescued vault's entries are in sight. */}
      {!asksAboutCutOff && <BackupReminder />}
      <SyncLine />
      {!isPro && !isShort && <FreePlanCounter />}
    </Column>
  );
}
