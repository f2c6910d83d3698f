import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { BiometricOffer } from '../../components/onboarding/BiometricOffer';
import { SetUpReceipt } from '../../components/onboarding/SetUpReceipt';
import { StartAgainReceipt } from '../../components/startAgain/StartAgainReceipt';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';

export default function SetUpScreen(): ReactNode {
  const { biometrics, presence } = useApp();
  const isPasswordFresh = useStore(presence, (state) => state.isPasswordFresh);
  const hasSensor = useStore(biometrics, ({ status }) => status === 'ready');
  const [hasAnswered, setAnswered] = useState(false);
  const startingAgain = useSetting('startingAgain');

  if (startingAgain) return <StartAgainReceipt {...startingAgain} />;
  return hasSensor && isPasswordFresh && !hasAnswered ? (
    <BiometricOffer onAnswered={() => setAnswered(true)} />
  ) : (
    <SetUpReceipt />
  );
}
