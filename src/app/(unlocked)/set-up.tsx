import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { BiometricOffer } from '../../components/onboarding/BiometricOffer';
import { SetUpReceipt } from '../../components/onboarding/SetUpReceipt';
import { useApp } from '../../contexts/AppContext';

export default function SetUpScreen(): ReactNode {
  const hasSensor = useStore(useApp().biometrics, ({ status }) => status === 'ready');
  const [hasAnswered, setAnswered] = useState(false);

  return hasSensor && !hasAnswered ? (
    <BiometricOffer onAnswered={() => setAnswered(true)} />
  ) : (
    <SetUpReceipt />
  );
}
