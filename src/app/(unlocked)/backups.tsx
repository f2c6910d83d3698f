import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AutoBackupSetting } from '../../components/autoBackup/AutoBackupSetting';
import { Screen } from '../../components/ui/layout/Screen';
import { Section } from '../../components/ui/layout/Section';
import { SettingRow } from '../../components/ui/layout/SettingRow';

export default function BackupsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.backups')} onBack={router.back}>
      <Section title={t('settings.backUp')}>
        <AutoBackupSetting />
        <SettingRow
          icon={FileUp}
          hue="green"
          title={t('exportBackup.title')}
          description={t('exportBackup.description')}
          onPress={() => router.navigate('/export')}
        />
        <SettingRow
          icon={FileCheck}
          hue="amber"
          title={t('checkBackup.title')}
          description={t('checkBackup.description')}
          onPress={() => router.navigate('/check-backup')}
        />
      </Section>
      <Section title={t('settings.import')}>
        <SettingRow
          icon={FileDown}
          hue="teal"
          title={t('importBackup.title')}
          description={t('importBackup.description')}
          onPress={() => router.navigate('/import-backup')}
        />
        <SettingRow
          icon={Import}
          hue="violet"
          title={t('list.importFromApp')}
          description={t('importFromApp.description')}
          onPress={() => router.navigate('/import-from-app')}
        />
      </Section>
    </Screen>
  );
}
