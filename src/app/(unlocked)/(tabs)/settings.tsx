import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileLock from 'lucide-react-native/icons/file-lock';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BiometricSetting } from '../../../components/biometrics/BiometricSetting';
import { StorageSetting } from '../../../components/files/StorageSetting';
import { RecentlyDeletedSetting } from '../../../components/history/RecentlyDeletedSetting';
import { PlanSettings } from '../../../components/plan/PlanSettings';
import { SafetyCard } from '../../../components/safety/SafetyCard';
import { AutoLockSetting } from '../../../components/settings/AutoLockSetting';
import { DeleteVaultSetting } from '../../../components/settings/DeleteVaultSetting';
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
        <SettingRow
          icon={FileLock}
          hue="green"
          title={t('settings.backups')}
          description={t('settings.backupsDescription')}
          onPress={() => router.navigate('/backups')}
        />
        <StorageSetting />
        <RecentlyDeletedSetting />
      </Section>
      <Section title={t('settings.app')}>
        <SettingRow
          icon={SlidersHorizontal}
          hue="violet"
          title={t('settings.preferences')}
          description={t('settings.preferencesDescription')}
          onPress={() => router.navigate('/preferences')}
        />
        <SettingRow
          icon={EyeOff}
          hue="teal"
          title={t('privacy.title')}
          description={t('privacy.description')}
          onPress={() => router.navigate('/privacy')}
        />
        <PlanSettings />
        <SettingRow
          icon={Info}
          hue="slate"
          title={t('about.section')}
          description={t('about.description')}
          onPress={() => router.navigate('/about')}
        />
      </Section>
      <Section title={t('settings.danger')}>
        <DeleteVaultSetting />
      </Section>
    </TabScreen>
  );
}
