import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackSetting } from './FeedbackSetting';
import { RateSetting } from './RateSetting';
import { useServices } from '../../contexts/AppContext';
import { Section } from '../ui/layout/Section';
import { SettingRow } from '../ui/layout/SettingRow';
import { Text } from '../ui/text/Text';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { version } = useServices().config;

  return (
    <Section title={t('about.section')}>
      <RateSetting />
      <FeedbackSetting />
      <SettingRow
        icon={Scale}
        hue="slate"
        title={t('about.licences')}
        description={t('about.licencesDescription')}
        onPress={() => router.navigate('/licences')}
      />
      <Text variant="mono" tone="muted" align="center">
        {t('about.version', { version })}
      </Text>
    </Section>
  );
}
