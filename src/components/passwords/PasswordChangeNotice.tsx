import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { Notice } from '../ui/feedback/Notice';

/** Says how a change of password ended that the user did not see end. */
export function PasswordChangeNotice(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useApp();
  const outcome = useSetting('passwordChange');
  if (!outcome) return null;

  return (
    <Notice
      announced
      message={t(`changePassword.outcomes.${outcome}`)}
      onDismiss={() => settings.record({ passwordChange: null })}
    />
  );
}
