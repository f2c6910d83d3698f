import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { SettingRow } from '../ui/layout/SettingRow';

export function RateSetting(): ReactNode {
  const { t } = useTranslation();
  const { config, review } = useServices();
  const { presence } = useApp();
  const showSnackbar = useSnackbar();

  const rate = useTask(async () => {
    const hasOpened = await presence
      .withSystemUi(() => review.request(config.storePage))
      .catch(() => false);
    if (!hasOpened) showSnackbar(t('about.notOpened'), 'warning');
  });

  return (
    <SettingRow
      icon={Star}
      hue="amber"
      title={t('about.rate')}
      description={t(config.storePage ? 'about.rateDescription' : 'about.noStorePage')}
      onPress={rate.run}
    />
  );
}
