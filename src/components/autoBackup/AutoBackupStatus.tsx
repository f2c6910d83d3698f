import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OldPasswordNotice } from './OldPasswordNotice';
import { problemWords } from './problemWords';
import { StatusCard } from './StatusCard';
import { TurnOffSetting } from './TurnOffSetting';
import { backUpNow } from '../../actions/autoBackup';
import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';
import { Column } from '../ui/layout/Column';
import { Screen } from '../ui/layout/Screen';
import { Section } from '../ui/layout/Section';
import { SettingRow } from '../ui/layout/SettingRow';
import { Text } from '../ui/text/Text';

export function AutoBackupStatus({ onChangeFolder }: { onChangeFolder: () => void }): ReactNode {
  const { t } = useTranslation();
  const { keepsAll, problem } = useStore(useApp().autoBackup);
  const footer = problem === 'setUpAgain' ? undefined : <BackUpNow />;

  return (
    <Screen title={t('autoBackup.title')} onBack={router.back} footer={footer}>
      {problem && (
        <Notice
          tone="warning"
          message={problemWords(t, problem)}
          action={{ label: t('backupFolder.pick'), onPress: onChangeFolder }}
        />
      )}
      <StatusCard />
      {keepsAll && (
        <Notice
          tone="warning"
          message={`${t('autoBackup.keepsAll')}\n${t('autoBackup.bringBack')}`}
          action={{
            label: t('importBackup.title'),
            onPress: () => router.navigate('/import-backup'),
          }}
        />
      )}
      <OldPasswordNotice />
      <Column gap="sm">
        <SettingRow
          icon={FolderOpen}
          title={t('autoBackup.changeFolder')}

          onPress={onChangeFolder}
        />
        <TurnOffSetting />
      </Column>
      <Section title={t('autoBackup.keptTitle')}>
        <Text tone="muted">{t('autoBackup.kept')}</Text>
      </Section>
    </Screen>
  );
}

function BackUpNow(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const { bar, track } = useProgress(t('exportBackup.working'));
  const { run, busy } = useTask(async () => {
    const isSaved = await track((onProgress) => backUpNow(app, onProgress));
    if (!isSaved) showSnackbar(t('exportBackup.notSaved'), 'danger');
    else if (app.autoBackup.getState().keepsAll) showSnackbar(t('safety.incomplete'), 'warning');
    else showSnackbar(t('autoBackup.checked'));
  });

  return (
    <>
      {bar}
      <Button label={t('autoBackup.now')} busy={busy} onPress={run} />
    </>
  );
}
