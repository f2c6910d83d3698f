import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CheckFilesSetting } from '../../components/sync/CheckFilesSetting';
import { EraseSyncedSetting } from '../../components/sync/EraseSyncedSetting';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { SyncProblems } from '../../components/sync/SyncProblems';
import { SyncStatusCard } from '../../components/sync/SyncStatusCard';
import { SyncSwitch } from '../../components/sync/SyncSwitch';
import { Screen } from '../../components/ui/layout/Screen';
import { Section } from '../../components/ui/layout/Section';
import { SettingRow } from '../../components/ui/layout/SettingRow';
import { Text } from '../../components/ui/text/Text';
import { useApp } from '../../contexts/AppContext';
import { useIsPro } from '../../hooks/useIsPro';
import { useSetting } from '../../hooks/useSetting';
import { DEFAULT_IDLE_SPACE_DAYS } from '../../sync/wire';

export default function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useApp();
  const isOn = useSetting('syncEnabled');
  const isPro = useIsPro();
  const hasSpace = useStore(sync, (status) => status.hasSpace);

  return (
    <Screen title={t('sync.title')} onBack={router.back}>
      <SyncSwitch />
      <SyncStatusCard />
      <SyncNotices />
      {isOn && <SyncProblems />}
      <Section title={t('sync.devices')}>
        {hasSpace && (
          <SettingRow
            icon={LifeBuoy}
            hue="green"
            title={t('rescue.title')}
            description={t('rescue.description')}
            onPress={() => router.navigate('/rescue-code')}
          />
        )}
        {isOn && isPro && (
          <SettingRow
            icon={QrCode}
            hue="violet"
            title={t('linkCode.title')}
            description={t('linkCode.description')}
            onPress={() => router.navigate('/link-code')}
          />
        )}
        <SettingRow
          icon={ScanLine}
          hue="teal"
          title={t('welcome.link')}
          description={t('link.description')}
          onPress={() => router.navigate('/link-and-merge')}
        />
      </Section>
      {isOn && isPro && <CheckFilesSetting />}
      {hasSpace && (
        <Section title={t('settings.danger')}>
          <SettingRow
            danger
            icon={Unplug}
            title={t('cutOff.title')}
            description={t('cutOff.description')}
            onPress={() => router.navigate('/cut-off')}
          />
          <EraseSyncedSetting />
        </Section>
      )}
      <Text variant="caption" tone="muted">
        {t('sync.idle', { days: DEFAULT_IDLE_SPACE_DAYS })}
      </Text>
    </Screen>
  );
}
