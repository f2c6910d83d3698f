import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryGone } from '../../components/entry/EntryGone';
import { LockOnClose } from '../../components/handOver/LockOnClose';
import { Notice } from '../../components/ui/feedback/Notice';
import { Column } from '../../components/ui/layout/Column';
import { Screen } from '../../components/ui/layout/Screen';
import { QrCode } from '../../components/ui/text/QrCode';
import { SecretText } from '../../components/ui/text/SecretText';
import { Text } from '../../components/ui/text/Text';
import { useEntry } from '../../hooks/useEntry';
import { fieldWithRole } from '../../vault/model/roles';
import { passwordInWifiCode, wifiCodeOf } from '../../vault/values/wifiCode';

export default function WifiCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = useEntry(entryId);
  const code = entry && wifiCodeOf(entry);
  if (!code) return <EntryGone />;

  const networkName = fieldWithRole(entry, 'wifiName')?.value ?? '';
  return (
    <Screen title={t('wifi.title')} onBack={router.back} footer={<LockOnClose />}>
      {passwordInWifiCode(entry) === undefined && (
        <Notice tone="warning" message={t('wifi.noPassword')} />
      )}
      <Column grow gap="lg" align="center" justify="center">
        <QrCode value={code} label={t('wifi.title')} />
        <SecretText size="large" align="center">
          {networkName}
        </SecretText>
        <Text tone="muted" align="center">
          {t('wifi.hint')}
        </Text>
      </Column>
    </Screen>
  );
}
