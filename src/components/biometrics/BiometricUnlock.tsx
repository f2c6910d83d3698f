import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useBiometricButton } from './useBiometricButton';
import { useApp } from '../../contexts/AppContext';
import { Button } from '../ui/inputs/Button';

/** A button that also prompts by itself: once a lock, and never after the user locked on purpose. */
export function BiometricUnlock(): ReactNode {
  const { presence, session } = useApp();
  const isActive = useStore(presence, (state) => state.isActive);
  const button = useBiometricButton();
  const owesPrompt = useRef(session.getState().lockedBy === 'app');
  const prompt = useEffectEvent(button.onPress);

  useEffect(() => {
    if (!isActive || !owesPrompt.current) return;
    owesPrompt.current = false;
    prompt();
  }, [isActive]);

  return <Button {...button} variant="secondary" size="large" />;
}
