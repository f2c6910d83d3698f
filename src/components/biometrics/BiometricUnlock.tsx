import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useBiometricUnlock } from './useBiometricUnlock';
import { useApp } from '../../contexts/AppContext';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

/** A button that also prompts by itself: once a lock, and never after the user locked on purpose. */
export function BiometricUnlock(): ReactNode {
  const { t } = useTranslation();
  const { presence, session } = useApp();
  const isActive = useStore(presence, (state) => state.isActive);
  const { button, isLockedOut } = useBiometricUnlock();
  const owesPrompt = useRef(session.getState().lockedBy === 'app');
  const prompt = useEffectEvent(button.onPress);

  useEffect(() => {
    if (!isActive || !owesPrompt.current) return;
    owesPrompt.current = false;
    prompt();
  }, [isActive]);

  return (
    <>
      <Button {...button} variant="secondary" size="large" />
      {isLockedOut && <Notice announced tone="warning" message={t('biometrics.lockedOut')} />}
    </>
  );
}
