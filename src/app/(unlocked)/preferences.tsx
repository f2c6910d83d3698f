import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSetting } from '../../components/settings/LanguageSetting';
import { LastFourSetting } from '../../components/settings/LastFourSetting';
import { RemindersSetting } from '../../components/settings/RemindersSetting';
import { ThemeSetting } from '../../components/settings/ThemeSetting';
import { Column } from '../../components/ui/layout/Column';
import { Screen } from '../../components/ui/layout/Screen';

export default function PreferencesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.preferences')} onBack={router.back}>
      <Column gap="sm">
        <ThemeSetting />
        <LanguageSetting />
        <RemindersSetting />
        <LastFourSetting />
      </Column>
    </Screen>
  );
}
