import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../ui/feedback/Notice';

/** Says that the safe settings stand in for the user's own. */
export function SettingsNotice(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useApp();
  const problem = useSetting('settingsProblem');
  const reset = useTask(() => settings.update({ settingsProblem: 'lost' }));

  if (problem === null) return null;
  if (problem === 'unread') {
    const action = { label: t('settings.reset'), onPress: reset.run };
    return <Notice tone="warning" message={t('settings.unread')} action={action} />;
  }
  return (
    <Notice
      tone="warning"
      message={t('settings.lost')}
      action={{ label: t('tabs.settings'), onPress: () => router.navigate('/settings') }}
      onDismiss={() => settings.record({ settingsProblem: null })}
    />
  );
}
