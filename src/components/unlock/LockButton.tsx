import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { lockAndRequirePassword, lockVault } from '../../actions/lock';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { IconButton } from '../ui/inputs/IconButton';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

/** With biometrics on there are two ways to lock, so the button asks which. */
export function LockButton(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const biometricEnabled = useSetting('biometricEnabled');
  const [isAsking, setAsking] = useState(false);
  const showSnackbar = useSnackbar();
  const requirePassword = useTask(
    () => lockAndRequirePassword(app),
    () => showSnackbar(t('lock.keyStays'), 'danger'),
  );
  const lock = (): void => lockVault(app);

  return (
    <>
      <IconButton
        icon={Lock}
        label={t('lock.title')}
        onPress={biometricEnabled ? () => setAsking(true) : lock}
      />
      {isAsking && (
        <Sheet title={t('lock.title')} onClose={() => setAsking(false)}>
          <SheetOption
            icon={Lock}
            label={t('lock.now')}
            description={t('lock.nowDescription')}
            onPress={lock}
          />
          <SheetOption
            icon={ShieldAlert}
            label={t('lock.requirePassword')}
            description={t('lock.requirePasswordDescription')}
            onPress={requirePassword.run}
          />
        </Sheet>
      )}
    </>
  );
}
