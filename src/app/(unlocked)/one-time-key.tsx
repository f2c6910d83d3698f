import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryGone } from '../../components/entry/EntryGone';
import { LockOnClose } from '../../components/handOver/LockOnClose';
import { Notice } from '../../components/ui/feedback/Notice';
import { Column } from '../../components/ui/layout/Column';
import { Screen } from '../../components/ui/layout/Screen';
import { QrCode } from '../../components/ui/text/QrCode';
import { Text } from '../../components/ui/text/Text';
import { useEntry } from '../../hooks/useEntry';
import { setUpCodeOf } from '../../vault/values/oneTimeKey';

export default function OneTimeKeyScreen(): ReactNode {
  const { t } = useTranslation();
  const { entryId, fieldId } = useLocalSearchParams<{ entryId: string; fieldId: string }>();
  const entry = useEntry(entryId);
  const field = entry?.fields.find(({ id }) => id === fieldId);
  const code = entry && field && setUpCodeOf(entry, field);
  if (!code) return <EntryGone />;

  return (
    <Screen title={t('oneTime.setUp')} onBack={router.back} footer={<LockOnClose />}>
      <Notice tone="warning" message={t('oneTime.setUpWarning')} />
      <Column grow gap="lg" align="center" justify="center">
        <QrCode value={code} label={t('oneTime.qrCode')} />
        <Text tone="muted" align="center">
          {t('oneTime.setUpHint')}
        </Text>
      </Column>
    </Screen>
  );
}
