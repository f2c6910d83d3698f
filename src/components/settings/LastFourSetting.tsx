import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';

export function LastFourSetting(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useApp();
  const isOn = useSetting('showsLastFour');
  const choose = useTask((showsLastFour: boolean) => settings.update({ showsLastFour }));

  return (
    <SettingSwitch
      icon={CreditCard}
      title={t('lastFour.title')}
      description={t('lastFour.description')}
      value={isOn}
      onChange={choose.run}
    />
  );
}
