import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MasterPasswordDialog } from './MasterPasswordDialog';
import { usePasswordInput } from './usePasswordInput';
import { checkPassword } from '../../actions/checkPassword';
import { useApp } from '../../contexts/AppContext';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';

export function PracticeDialog({ onForgotten }: { onForgotten: () => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();

  const input = usePasswordInput(async (password) => {
    const isRight = await checkPassword(app, password);
    if (isRight) showSnackbar(t('practice.passed'));
    return isRight;
  });

  return (
    <MasterPasswordDialog
      icon={KeyRound}
      title={t('practice.title')}
      message={t('practice.message')}
      confirmLabel={t('practice.check')}
      cancelLabel={t('common.later')}
      input={input}
      onCancel={app.practice.postpone}
    >
      <Button label={t('unlock.forgot')} variant="text" size="small" onPress={onForgotten} />
    </MasterPasswordDialog>
  );
}
