import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackSetting } from '../../components/about/FeedbackSetting';
import { RateSetting } from '../../components/about/RateSetting';
import { LegalLinks } from '../../components/privacy/LegalLinks';
import { Column } from '../../components/ui/layout/Column';
import { Screen } from '../../components/ui/layout/Screen';
import { SettingRow } from '../../components/ui/layout/SettingRow';
import { Text } from '../../components/ui/text/Text';
import { useServices } from '../../contexts/AppContext';

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { version } = useServices().config;

  return (
    <Screen title={t('about.section')} onBack={router.back}>
      <Column gap="sm">
        <RateSetting />
        <FeedbackSetting />
        <SettingRow
          icon={Scale}
          hue="slate"
          title={t('about.licences')}
          description={t('about.licencesDescription')}
          onPress={() => router.navigate('/licences')}
        />
      </Column>
      <LegalLinks />
      <Text variant="mono" tone="muted" align="center">
        {t('about.version', { version })}
      </Text>
    </Screen>
  );
}
