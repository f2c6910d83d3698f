import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { createVault } from '../../actions/createVault';
import { SetPasswordStep } from '../../components/onboarding/SetPasswordStep';
import { useApp } from '../../contexts/AppContext';

export default function SetPasswordScreen(): ReactNode {
  const app = useApp();
  return (
    <SetPasswordStep onBack={router.back} onCreate={(password) => createVault(app, password)} />
  );
}
