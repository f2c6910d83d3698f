import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { KeepCodeStep } from '../../components/rescue/KeepCodeStep';
import { RescuePasswordStep } from '../../components/rescue/RescuePasswordStep';
import { RescueReceipt } from '../../components/rescue/RescueReceipt';
import { useApp } from '../../contexts/AppContext';

const STEPS = 3;

export default function RescueCodeScreen(): ReactNode {
  const { sync } = useApp();
  const code = useStore(sync, (status) => status.rescueCode);
  const [isKept, setKept] = useState(false);
  const place = { steps: STEPS, onBack: router.back };

  useEffect(() => () => sync.setRescueCode(null), [sync]);

  if (isKept) return <RescueReceipt steps={STEPS} />;
  if (!code) return <RescuePasswordStep step={1} {...place} />;
  return <KeepCodeStep step={2} {...place} code={code} onKept={() => setKept(true)} />;
}
