import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { changePassword } from '../../actions/changePassword';
import { MasterPasswordField } from '../../components/passwords/MasterPasswordField';
import { NewPasswordFields } from '../../components/passwords/NewPasswordFields';
import { useNewPassword } from '../../components/passwords/useNewPassword';
import { usePasswordInput } from '../../components/passwords/usePasswordInput';
import { SetAsideNotice } from '../../components/repair/SetAsideNotice';
import { Notice } from '../../components/ui/feedback/Notice';
import { useSnackbar } from '../../components/ui/feedback/Snackbar';
import { Button } from '../../components/ui/inputs/Button';
import { Screen } from '../../components/ui/layout/Screen';
import { useApp } from '../../contexts/AppContext';
import { useStayWhile } from '../../hooks/useStayWhile';

export default function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const next = useNewPassword();
  const [isChanged, setChanged] = useState(false);

  const current = usePasswordInput(async (password) => {
    const isRight = await changePassword(app, password, next.password);
    if (isRight) showSnackbar(t('changePassword.done'));
    setChanged(isRight);
    return isRight;
  });
  const { busy } = current.button;

  useStayWhile(busy);
  useEffect(() => {
    if (isChanged && !busy) router.back();
  }, [busy, isChanged]);

  function submit(): void {
    if (next.validate(current.value)) next.askIfWeak(current.submit);
  }

  return (
    <Screen
      title={t('changePassword.title')}
      onBack={router.back}
      footer={<Button label={t('changePassword.submit')} {...current.button} onPress={submit} />}
    >
      <MasterPasswordField label={t('changePassword.current')} input={current} onSubmit={submit} />
      <NewPasswordFields label={t('changePassword.new')} input={next} onSubmit={submit} />
      <Notice message={t('changePassword.backups')} />
      <SetAsideNotice />
    </Screen>
  );
}
