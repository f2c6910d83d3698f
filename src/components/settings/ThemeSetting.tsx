import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSetting } from './ChoiceSetting';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { THEMES } from '../../store/settings';

export function ThemeSetting(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useApp();
  const chosen = useSetting('theme');

  return (
    <ChoiceSetting
      icon={SunMoon}
      hue="violet"
      title={t('theme.title')}
      description={t('theme.description')}
      choices={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
      chosen={chosen}
      onChoose={(theme) => settings.update({ theme })}
    />
  );
}
