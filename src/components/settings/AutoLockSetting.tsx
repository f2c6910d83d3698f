import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSetting } from './ChoiceSetting';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { AUTO_LOCK_DELAYS } from '../../security/autoLock';

export function AutoLockSetting(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useApp();
  const chosen = useSetting('autoLockSeconds');

  return (
    <ChoiceSetting
      icon={Timer}
      title={t('autoLock.title')}
      description={t('autoLock.description')}
      choices={AUTO_LOCK_DELAYS.map((value) => ({ value, label: t(`autoLock.${value}`) }))}
      chosen={chosen}
      onChoose={(autoLockSeconds) => settings.update({ autoLockSeconds })}
    />
  );
}
