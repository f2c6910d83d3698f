import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { changePassword, changePasswordAndCutOff } from '../../actions/changePassword';
import { MasterPasswordField } from '../../components/passwords/MasterPasswordField';
import { NewPasswordFields } from '../../components/passwords/NewPasswordFields';
import { useNewPassword } from '../../components/passwords/useNewPassword';
import { usePasswordInput } from '../../components/passwords/usePasswordInput';
import { SetAsideNotice } from '../../components/repair/SetAsideNotice';
import { CutOffWithPasswordSheet } from '../../components/rescue/CutOffWithPasswordSheet';
import { useLeaveBehindQuestion } from '../../components/rescue/useLeaveBehindQuestion';
import { useSyncFailure } from '../../components/sync/useSyncFailure';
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
  const question = useLeaveBehindQuestion();
  const [isAsking, setAsking] = useState(false);
  const [isChanged, setChanged] = useState(false);
  const cutsOff = useRef(false);

  const current = usePasswordInput(
    async (password) => {
      const outcome = cutsOff.current
        ? await changePasswordAndCutOff(app, password, next.password, question.ask)
        : await changePassword(app, password, next.password);
      if (outcome === 'done') showSnackbar(t('changePassword.done'));
      setChanged(outcome === 'done');
      return outcome !== 'wrongPassword';
    },
    useSyncFailure(t('common.notSaved')),
  );
  const { busy } = current.button;

  useStayWhile(busy);
  useEffect(() => {
    if (!isChanged || busy) return;
    if (cutsOff.current) router.replace('/rescue-code');
    else router.back();
  }, [busy, isChanged]);

  function submit(): void {
    if (!next.validate(current.value)) return;
    const asksFirst = app.sync.getState().hasSpace && current.value !== '';
    next.askIfWeak(() => (asksFirst ? setAsking(true) : change(false)));
  }

  function change(withCutOff: boolean): void {
    cutsOff.current = withCutOff;
    current.submit();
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
      {isAsking && <CutOffWithPasswordSheet onAnswer={change} onClose={() => setAsking(false)} />}
      {question.dialog}
    </Screen>
  );
}
