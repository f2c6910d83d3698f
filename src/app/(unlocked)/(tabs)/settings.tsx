import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSection } from '../../../components/about/AboutSection';
import { DiagnosticsSetting } from '../../../components/about/DiagnosticsSetting';
import { AutoBackupSetting } from '../../../components/autoBackup/AutoBackupSetting';
import { BackupSettings } from '../../../components/backup/BackupSettings';
import { BiometricSetting } from '../../../components/biometrics/BiometricSetting';
import { StorageSetting } from '../../../components/files/StorageSetting';
import { RecentlyDeletedSetting } from '../../../components/history/RecentlyDeletedSetting';
import { PlanSection } from '../../../components/plan/PlanSection';
import { SafetyCard } from '../../../components/safety/SafetyCard';
import { AutoLockSetting } from '../../../components/settings/AutoLockSetting';
import { DeleteVaultSetting } from '../../../components/settings/DeleteVaultSetting';
import { LanguageSetting } from '../../../components/settings/LanguageSetting';
import { LastFourSetting } from '../../../components/settings/LastFourSetting';
import { RemindersSetting } from '../../../components/settings/RemindersSetting';
import { ThemeSetting } from '../../../components/settings/ThemeSetting';
import { SyncSetting } from '../../../components/sync/SyncSetting';
import { Section } from '../../../components/ui/layout/Section';
import { SettingRow } from '../../../components/ui/layout/SettingRow';
import { TabScreen } from '../../../components/ui/layout/TabScreen';
import { LockButton } from '../../../components/unlock/LockButton';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <TabScreen
      title={t('tabs.settings')}
      subtitle={t('settings.subtitle')}
      actions={<LockButton />}
    >
      <SafetyCard />
      <Section title={t('settings.security')}>
        <BiometricSetting />
        <AutoLockSetting />
        <SettingRow
          icon={KeyRound}
          title={t('changePassword.title')}
          description={t('changePassword.description')}
          onPress={() => router.navigate('/change-password')}
        />
      </Section>
      <Section title={t('settings.data')}>
        <SyncSetting />
        <AutoBackupSetting />
        <BackupSettings />
        <StorageSetting />
        <RecentlyDeletedSetting />
      </Section>
      <Section title={t('settings.preferences')}>
        <ThemeSetting />
        <LanguageSetting />
        <LastFourSetting />
        <RemindersSetting />
        <DiagnosticsSetting />
      </Section>
      <PlanSection />
      <AboutSection />
      <Section title={t('settings.danger')}>
        <DeleteVaultSetting />
      </Section>
    </TabScreen>
  );
}
