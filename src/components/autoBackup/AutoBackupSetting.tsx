import { router } from 'expo-router';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { problemWords } from './problemWords';
import { useApp } from '../../contexts/AppContext';
import { SettingRow } from '../ui/layout/SettingRow';

export function AutoBackupSetting(): ReactNode {
  const { t } = useTranslation();
  const { isOn, problem } = useStore(useApp().autoBackup);
  const onOrOff = t(isOn ? 'common.on' : 'common.off');

  return (
    <SettingRow
      icon={FolderSync}
      hue={problem ? 'amber' : 'green'}
      title={t('autoBackup.title')}
      description={problem ? problemWords(t, problem) : t('autoBackup.description')}
      value={problem ? t('autoBackup.stopped') : onOrOff}
      onPress={() => router.navigate('/automatic-backups')}
    />
  );
}
