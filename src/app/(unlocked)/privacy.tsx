import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiagnosticsSetting } from '../../components/privacy/DiagnosticsSetting';
import { LegalLinks } from '../../components/privacy/LegalLinks';
import { PrivacyFacts } from '../../components/privacy/PrivacyFacts';
import { Screen } from '../../components/ui/layout/Screen';
import { Text } from '../../components/ui/text/Text';

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('privacy.title')} onBack={router.back}>
      <Text tone="secondary">{t('privacy.intro')}</Text>
      <DiagnosticsSetting />
      <PrivacyFacts />
      <LegalLinks />
    </Screen>
  );
}
